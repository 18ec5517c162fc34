paths:
  /structures:
    get:
      operationId: listStructures
      x-cpu-bound: true
      summary: Lists the fishing structure in a box, best first.
      parameters:
        - name: bbox
          in: query
          required: true
          description: West, south, east, north in degrees. West exceeds east when the box crosses longitude 180.
          explode: false
          schema:
            type: array
            minItems: 4
            maxItems: 4
            items: { type: number, format: double, minimum: -180, maximum: 180 }
        - name: kinds
          in: query
          explode: false
          schema: { type: array, maxItems: 7, items: { $ref: "#/components/schemas/StructureKind" } }
        - name: minDepthM
          in: query
          description: With `maxDepthM`, keeps structure whose range from `depthM` to `surroundingDepthM` overlaps this one.
          schema: { type: number, format: double }
        - { name: maxDepthM, in: query, schema: { type: number, format: double } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 10000, default: 50 } }
        - name: offset
          in: query
          description: To read a whole box, raise it by `limit` until it reaches `totalCount`.
          schema: { type: integer, minimum: 0, default: 0 }
      responses:
        "200":
          description: One page of matches.
          content:
            application/json:
              schema:
                type: object
                required: [structures, totalCount]
                properties:
                  structures: { type: array, items: { $ref: "#/components/schemas/Structure" } }
                  totalCount: { type: integer }
        default: { $ref: "#/components/responses/Error" }
  /waters:
    get:
      operationId: listWaters
      x-cpu-bound: true
      summary: Lists the named bays and harbours that have detailed charts, nearest to a position first.
      parameters:
        - { name: lat, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - name: lon
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 40 } }
      responses:
        "200":
          description: The nearest waters.
          content:
            application/json:
              schema:
                type: object
                required: [waters]
                properties:
                  waters: { type: array, items: { $ref: "#/components/schemas/Water" } }
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    StructureKind:
      type: string
      enum: [ledge, shoal, hump, hole, dropOff, wreck, reef]
      x-enum-varnames:
        - StructureKindLedge
        - StructureKindShoal
        - StructureKindHump
        - StructureKindHole
        - StructureKindDropOff
        - StructureKindWreck
        - StructureKindReef
    Structure:
      type: object
      description: Depths are in metres below chart datum; a negative depth dries.
      x-go-type: structure.Structure
      x-go-type-import: { path: leadline/server/internal/structure }
      required: [id, kind, lat, lon, surroundingDepthM, isInterpolated, score]
      properties:
        id: { type: string }
        kind: { $ref: "#/components/schemas/StructureKind" }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        name: { type: string, description: The charted name. }
        nearName: { type: string, description: The nearest charted name for structure that has none. }
        depthM:
          type: number
          format: double
          description: >-
            The top of a rise, wreck or drop-off, the bottom of a hole, or the authorised minimum depth over a reef.
            Absent when it is not charted.
        surroundingDepthM:
          type: number
          format: double
          description: The typical depth around it, or the foot of a drop-off. Always interpolated.
        leastDepthM:
          type: number
          format: double
          description: The least depth that the chart allows within 50 m. Absent beside a hazard of unknown depth.
        widthM: { type: number, format: double, description: The horizontal extent of a drop-off's slope. }
        bottom: { type: string, description: "`rock`, `gravel`, `sand`, `mud`, `coral` or `shell`." }
        isInterpolated: { type: boolean, description: Whether `depthM` is interpolated instead of sounded. }
        score: { type: number, format: double, description: Higher ranks first. }
    Water:
      type: object
      required: [name, lat, lon, bbox, ramps, structureCount, structures]
      properties:
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        bbox: { type: array, minItems: 4, maxItems: 4, items: { type: number, format: double } }
        ramps: { type: array, items: { $ref: "#/components/schemas/Place" } }
        structureCount: { type: integer }
        structures:
          type: array
          description: The best five.
          items: { $ref: "#/components/schemas/Structure" }
