paths:
  /traffic:
    get:
      operationId: streamTraffic
      summary: Pushes the vessels in view over a WebSocket.
      description: |
        The client sends a `TrafficView` after connecting and whenever its view changes.
        The server sends `TrafficUpdate` messages, at least one every 15 seconds once it has a view.
        It closes with 1008 on an invalid message, 1013 on a user's ninth stream,
        4401 when the session ends and 4402 when Premium ends.
      security: [{ sessionToken: [] }]
      x-premium: true
      x-streaming: true
      responses:
        "101":
          description: The connection is now a WebSocket.
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    TrafficView:
      type: object
      required: [bounds]
      properties:
        bounds:
          type: array
          description: West, south, east, north. West exceeds east across longitude 180.
          minItems: 4
          maxItems: 4
          items: { type: number, format: double }
    TrafficUpdate:
      type: object
      required: [feed, isSample, isComplete, isOverLimit, sentAtMs, vessels]
      properties:
        feed:
          type: string
          enum: [live, down, none]
          description: "`none`: no feed is configured. `down`: it is unreachable or silent."
        isSample: { type: boolean, description: The vessels come from a development stand-in. }
        isComplete: { type: boolean, description: "`vessels` replaces all earlier ones; otherwise it holds changes." }
        isOverLimit: { type: boolean, description: "The view holds more than 5,000 vessels, and none is sent." }
        sentAtMs: { type: integer, format: int64, description: Server time in Unix milliseconds. }
        vessels:
          type: array
          items: { $ref: "#/components/schemas/TrafficVessel" }
    TrafficVessel:
      type: object
      required: [mmsi, lat, lon, reportedAtMs]
      properties:
        mmsi: { type: integer }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        reportedAtMs: { type: integer, format: int64, description: Server time at which the position arrived. }
        speedKn: { type: number, format: double }
        courseDeg: { type: number, format: double }
        headingDeg: { type: integer }
        name: { type: string }
        callSign: { type: string }
        destination: { type: string }
        shipType: { type: integer, description: ITU-R M.1371 type of ship and cargo. }
        lengthM: { type: integer }
