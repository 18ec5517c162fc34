# Code generated from openapi/*.yaml by `go generate ./openapi`. DO NOT EDIT.
components:
  responses:
    Error:
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
      description: The request failed.
  schemas:
    Error:
      properties:
        code:
          description: Stable identifier of the cause, such as `invalid_input`.
          type: string
        field:
          description: Path of the invalid input, such as `start.lat`.
          type: string
        message:
          description: Technical description.
          type: string
      required:
      - code
      - message
      type: object
    Position:
      properties:
        lat:
          format: double
          maximum: 90
          minimum: -90
          type: number
        lon:
          format: double
          maximum: 180
          minimum: -180
          type: number
      required:
      - lat
      - lon
      type: object
  securitySchemes:
    deviceToken:
      description: A registered chartplotter's credential.
      scheme: bearer
      type: http
    sessionToken:
      description: A user's session. A WebSocket client offers the subprotocols `bearer`
        and the token instead.
      scheme: bearer
      type: http
info:
  description: |
    Charts, routing, weather, accounts and sync for the Leadline app.

    Operations may carry these extensions, which the server enforces:
    `x-premium` requires an active trial or subscription;
    `x-max-body-bytes` replaces the default request body limit of 64 KiB;
    `x-streaming` removes the request timeout, for WebSocket connections;
    `x-handler-validates` skips schema validation, because the handler checks its own input.
  title: Leadline API
  version: 1.0.0
openapi: 3.0.3
paths:
  /healthz:
    get:
      operationId: getHealth
      responses:
        '200':
          content:
            application/json:
              schema:
                properties:
                  status:
                    type: string
                required:
                - status
                type: object
          description: The replica is ready.
        default:
          $ref: '#/components/responses/Error'
      summary: Reports whether this replica can reach its database.
