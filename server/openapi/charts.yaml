paths:
  /charts:
    get:
      operationId: getCharts
      summary: Describes the current chart pack.
      responses:
        "200":
          description: The current pack.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ChartSummary" }
        default: { $ref: "#/components/responses/Error" }
  /tiles/base/{z}/{x}/{y}:
    get:
      operationId: getBaseTile
      summary: Returns one base chart tile. docs/chart-format.md lists its layers.
      x-handler-validates: true
      parameters:
        - { name: z, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 14 } }
        - { name: x, in: path, required: true, schema: { type: integer, minimum: 0 } }
        - { name: y, in: path, required: true, schema: { type: integer, minimum: 0 } }
        - name: pack
          in: query
          description: The `packId` of `GET /charts`. While it is current, the reply is immutable.
          schema: { type: string }
      responses:
        "200":
          description: "A Mapbox Vector Tile with `Content-Encoding: gzip`."
          content:
            application/vnd.mapbox-vector-tile:
              schema: { type: string, format: binary }
        "304": { description: The tile matches `If-None-Match`. }
        default: { $ref: "#/components/responses/Error" }
  /places:
    get:
      operationId: findPlaces
      x-cpu-bound: true
      summary: Finds POIs and place names by text, by area, or both. One of `q` and `bbox` is required.
      parameters:
        - name: q
          in: query
          description: Words of a name, or a category such as "ramp". Case and accents are ignored.
          schema: { type: string, maxLength: 200 }
        - name: lat
          in: query
          description: With `lon`, the position whose nearer places rank higher. Defaults to the centre of `bbox`.
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - { name: lon, in: query, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
        - name: bbox
          in: query
          description: West, south, east, north. West is greater than east for a box across longitude 180.
          explode: false
          schema:
            type: array
            minItems: 4
            maxItems: 4
            items: { type: number, format: double, minimum: -180, maximum: 180 }
        - name: limit
          in: query
          description: Defaults to 20 with `q`, otherwise to 5000.
          schema: { type: integer, minimum: 1, maximum: 5000 }
      responses:
        "200":
          description: The places, best first.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PlaceList" }
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    ChartSummary:
      type: object
      required: [packId, isSample, attribution, minZoom, maxZoom, detailedBounds, initialView]
      properties:
        packId: { type: string, description: Changes with the content. Empty before the first import. }
        isSample: { type: boolean, description: The chart is generated sample data. }
        attribution: { type: string }
        minZoom: { type: integer }
        maxZoom: { type: integer }
        detailedBounds:
          type: array
          description: West, south, east, north of each cell of scale 1:150,000 or larger.
          items:
            type: array
            minItems: 4
            maxItems: 4
            items: { type: number, format: double }
        initialView:
          type: object
          description: A view of the most detailed chart.
          required: [center, zoom]
          properties:
            center: { $ref: "#/components/schemas/Position" }
            zoom: { type: number, format: double }
    PlaceList:
      type: object
      required: [places, isTruncated]
      properties:
        places: { type: array, items: { $ref: "#/components/schemas/Place" } }
        isTruncated: { type: boolean, description: More than `limit` places match. }
    Place:
      type: object
      required: [id, kind, name, lat, lon]
      properties:
        id: { type: string }
        kind:
          type: string
          description: A POI category (`ramp` to `other`) or the kind of a place name (`water` to `port`).
          enum: [ramp, fuel, marina, harbour, beach, shop, other, water, island, land, town, port]
          x-go-type: string
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        info: { type: string, x-go-type-skip-optional-pointer: true }
        phone: { type: string, x-go-type-skip-optional-pointer: true }
        hours: { type: string, x-go-type-skip-optional-pointer: true }
        website: { type: string, x-go-type-skip-optional-pointer: true, description: An http or https URL. }
