paths:
  /device-families:
    get:
      operationId: listDeviceFamilies
      summary: Lists the chartplotter families that the server knows, with their GPX limits.
      responses:
        "200":
          description: The families.
          content:
            application/json:
              schema:
                type: object
                required: [families]
                properties:
                  families: { type: array, items: { $ref: "#/components/schemas/DeviceFamily" } }
        default: { $ref: "#/components/responses/Error" }
  /devices:
    get:
      operationId: listDevices
      summary: Lists the user's chartplotters, oldest first.
      security: [{ sessionToken: [] }]
      responses:
        "200":
          description: The devices.
          content:
            application/json:
              schema:
                type: object
                required: [devices]
                properties:
                  devices: { type: array, items: { $ref: "#/components/schemas/Device" } }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: registerDevice
      summary: Registers and activates a chartplotter, compatible or not.
      description: A serial number that the user has registered already updates that device and keeps its token.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/DeviceRegistration" }
      responses:
        "200":
          description: The device. Only the first registration carries `token`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Device" }
        default: { $ref: "#/components/responses/Error" }
  /devices/{deviceId}:
    parameters:
      - { name: deviceId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: removeDevice
      summary: Removes a chartplotter and revokes its token.
      security: [{ sessionToken: [] }]
      responses:
        "204": { description: The device is removed. }
        default: { $ref: "#/components/responses/Error" }
  /devices/{deviceId}/token:
    parameters:
      - { name: deviceId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: replaceDeviceToken
      summary: Revokes a chartplotter's token and issues a new one.
      security: [{ sessionToken: [] }]
      responses:
        "200":
          description: The device with its new `token`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Device" }
        default: { $ref: "#/components/responses/Error" }
  /devices/{deviceId}/syncs:
    parameters:
      - { name: deviceId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: recordLocalSync
      summary: Records that a phone has just synced with the chartplotter over the local network.
      security: [{ sessionToken: [] }]
      responses:
        "200":
          description: The device with its new `lastSyncAt`.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Device" }
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    DeviceRegistration:
      type: object
      required: [serial, model, softwareVersion]
      properties:
        serial: { type: string, minLength: 1, maxLength: 40 }
        model: { type: string, minLength: 1, maxLength: 60, example: HDS-9 Live }
        softwareVersion: { type: string, minLength: 1, maxLength: 40, example: "20.1" }
    Device:
      type: object
      required: [id, userId, serial, model, softwareVersion, registeredAt, compatible, isModelSupported, gpxLimits]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        serial: { type: string }
        model: { type: string }
        softwareVersion: { type: string }
        registeredAt: { type: string, format: date-time }
        lastSyncAt: { type: string, format: date-time }
        compatible: { type: boolean, description: The model is supported and its software is 20.0 or later. }
        isModelSupported: { type: boolean }
        gpxLimits: { $ref: "#/components/schemas/GpxLimits" }
        token:
          type: string
          description: The bearer token with which the device calls `/sync`. Present only in the reply that issues it.
    DeviceFamily:
      type: object
      required: [name, supportsSync, gpxLimits]
      properties:
        name: { type: string }
        supportsSync: { type: boolean }
        gpxLimits: { $ref: "#/components/schemas/GpxLimits" }
    GpxLimits:
      type: object
      description: What a chartplotter can hold. Name lengths count characters.
      required: [waypointNameLength, routeNameLength, trackNameLength, routePointCount, trackPointCount]
      properties:
        waypointNameLength: { type: integer }
        routeNameLength: { type: integer }
        trackNameLength: { type: integer }
        routePointCount: { type: integer }
        trackPointCount: { type: integer }
