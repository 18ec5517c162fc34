openapi: 3.0.3
info:
  title: Leadline API
  version: 1.0.0
  description: |
    Charts, routing, weather, accounts and sync for the Leadline app.

    Operations may carry these extensions, which the server enforces:
    `x-premium` requires an active trial or subscription;
    `x-max-body-bytes` replaces the default request body limit of 64 KiB;
    `x-cpu-bound` makes the handler wait for a free core;
    `x-streaming` removes the request timeout, for WebSocket connections;
    `x-handler-validates` skips schema validation, because the handler checks its own input.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports whether this replica can reach its database.
      responses:
        "200":
          description: The replica is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string }
        default: { $ref: "#/components/responses/Error" }
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      description: A user's session. A WebSocket client offers the subprotocols `bearer` and the token instead.
    deviceToken:
      type: http
      scheme: bearer
      description: A registered chartplotter's credential.
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: "Stable identifier of the cause, such as `invalid_input`." }
        message: { type: string, description: Technical description. }
        field: { type: string, description: "Path of the invalid input, such as `start.lat`." }
    Position:
      type: object
      required: [lat, lon]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
