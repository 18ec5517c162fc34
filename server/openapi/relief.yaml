paths:
  /tiles/depth/{z}/{x}/{y}:
    get:
      operationId: getDepthTile
      summary: Returns one tile of the interpolated depth surface. docs/layers.md describes the format.
      security: [{ sessionToken: [] }]
      x-premium: true
      parameters:
        - { name: z, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 22 } }
        - { name: x, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 4194303 } }
        - { name: "y", in: path, required: true, schema: { type: integer, minimum: 0, maximum: 4194303 } }
      responses:
        "200":
          description: The tile.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        "204":
          description: The tile adds no detail to its nearest ancestor, which the client enlarges instead.
        default: { $ref: "#/components/responses/Error" }
