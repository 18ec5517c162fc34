paths:
  /regions/manifest:
    get:
      operationId: getRegionManifest
      x-cpu-bound: true
      summary: Lists the files of an offline region, with their exact sizes.
      description: A region of more than 2 GB is refused with 422 `region_too_large`.
      security: [{ sessionToken: [] }]
      x-premium: true
      parameters:
        - { name: bbox, in: query, required: true, explode: false, schema: { $ref: "#/components/schemas/RegionBounds" } }
      responses:
        "200":
          description: The region in the current chart pack.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RegionManifest" }
        default: { $ref: "#/components/responses/Error" }
  /regions/catalog:
    get:
      operationId: getRegionCatalog
      x-cpu-bound: true
      summary: Returns the places and the fishing structure of an offline region.
      security: [{ sessionToken: [] }]
      x-premium: true
      parameters:
        - { name: bbox, in: query, required: true, explode: false, schema: { $ref: "#/components/schemas/RegionBounds" } }
      responses:
        "200":
          description: The bytes that `catalog` of the region's manifest describes.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RegionCatalog" }
        default: { $ref: "#/components/responses/Error" }
  /regions/blocks/{sha256}:
    get:
      operationId: getRegionBlock
      summary: Returns one block of the current chart pack, or of the pack before it.
      security: [{ sessionToken: [] }]
      x-premium: true
      parameters:
        - { name: sha256, in: path, required: true, schema: { type: string, pattern: "^[0-9a-f]{64}$" } }
      responses:
        "200":
          description: A PMTiles archive.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    RegionBounds:
      type: array
      description: West, south, east, north in degrees. West exceeds east when the box crosses longitude 180.
      minItems: 4
      maxItems: 4
      items: { type: number, format: double, minimum: -180, maximum: 180 }
    RegionManifest:
      type: object
      x-go-type: region.Manifest
      x-go-type-import: { path: leadline/server/internal/region }
      required: [sizeBytes, hasDetailedChart, blocks, catalog]
      properties:
        sizeBytes: { type: integer, format: int64, description: The blocks and the catalog together. }
        hasDetailedChart: { type: boolean, description: "A cell of scale 1:150,000 or larger touches the region." }
        blocks:
          type: array
          items:
            type: object
            required: [tileSet, z, x, "y", maxZoom, sha256, sizeBytes]
            properties:
              tileSet: { type: string }
              z: { type: integer }
              x: { type: integer }
              "y": { type: integer }
              maxZoom: { type: integer }
              sha256: { type: string }
              sizeBytes: { type: integer, format: int64 }
        catalog:
          type: object
          required: [sha256, sizeBytes]
          properties:
            sha256: { type: string }
            sizeBytes: { type: integer, format: int64 }
    RegionCatalog:
      type: object
      required: [places, structures]
      properties:
        places: { type: array, items: { $ref: "#/components/schemas/Place" } }
        structures: { type: array, items: { $ref: "#/components/schemas/Structure" } }
