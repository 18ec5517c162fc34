paths:
  /weather:
    get:
      operationId: getWeather
      x-cpu-bound: true
      summary: Returns the hourly forecast at a position, from the current hour for five days.
      description: Hours that the stored run does not reach are left out. With none left, the reply is 404 `no_forecast`.
      parameters:
        - { name: lat, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: lon, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
      responses:
        "200":
          description: The forecast.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PointForecast" }
        default: { $ref: "#/components/responses/Error" }
  /weather/route:
    post:
      operationId: getRouteWeather
      x-cpu-bound: true
      summary: Returns five days of hourly wind and waves at each sample of a route.
      description: With no wind at any position, the reply is 404 `no_forecast`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [positions]
              properties:
                positions:
                  type: array
                  minItems: 1
                  maxItems: 200
                  items: { $ref: "#/components/schemas/Position" }
      responses:
        "200":
          description: The forecast.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RouteForecast" }
        default: { $ref: "#/components/responses/Error" }
  /weather/grid:
    get:
      operationId: getWeatherGrid
      x-cpu-bound: true
      summary: Returns one quantity on a grid, every three hours for five days.
      description: |
        The box crosses longitude 180 when `west` is not less than `east`.
        With no value at any node, the reply is 404 `no_forecast`.
      parameters:
        - { name: layer, in: query, required: true, schema: { $ref: "#/components/schemas/WeatherLayer" } }
        - { name: west, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
        - { name: south, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: east, in: query, required: true, schema: { type: number, format: double, minimum: -180, maximum: 180 } }
        - { name: north, in: query, required: true, schema: { type: number, format: double, minimum: -90, maximum: 90 } }
        - { name: columnCount, in: query, required: true, schema: { type: integer, minimum: 2, maximum: 32 } }
        - { name: rowCount, in: query, required: true, schema: { type: integer, minimum: 2, maximum: 32 } }
      responses:
        "200":
          description: The forecast.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/GridForecast" }
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    WeatherLayer:
      type: string
      enum: [wind, waves, rain]
    ForecastOrigin:
      type: object
      required: [modelRunAt, isOutdated, isSample]
      properties:
        modelRunAt: { type: string, format: date-time, description: Reference time of the oldest model run in use. }
        isOutdated: { type: boolean, description: The run is more than 18 hours old. }
        isSample: { type: boolean, description: The values are invented by the development server. }
    ForecastValues:
      type: array
      description: Null is an unknown value.
      items: { type: number, format: double, nullable: true }
    WeatherPoint:
      type: object
      required:
        [lat, lon, time, windKn, gustKn, windDirDeg, waveM, wavePeriodS, tempC, pressureHpa, precipitationMm, fetchedAt]
      properties:
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        time: { type: string, format: date-time }
        windKn: { type: number, format: double }
        gustKn: { type: number, format: double, nullable: true }
        windDirDeg: { type: number, format: double, description: True direction from which the wind blows. }
        waveM: { type: number, format: double, nullable: true, description: Significant wave height. }
        wavePeriodS: { type: number, format: double, nullable: true }
        tempC: { type: number, format: double, nullable: true }
        pressureHpa: { type: number, format: double, nullable: true }
        precipitationMm: { type: number, format: double, nullable: true, description: Amount in one hour. }
        fetchedAt:
          type: string
          format: date-time
          description: The time of the reply, or `modelRunAt` when the run is outdated, so that it never looks fresh.
    PointForecast:
      type: object
      required: [origin, waveSourceDistanceM, points]
      properties:
        origin: { $ref: "#/components/schemas/ForecastOrigin" }
        waveSourceDistanceM:
          type: number
          format: double
          nullable: true
          description: Set when an inshore position takes its waves from the nearest sea node, at most 40 km away.
        points: { type: array, items: { $ref: "#/components/schemas/WeatherPoint" } }
    RouteForecast:
      type: object
      required: [origin, startTime, series]
      properties:
        origin: { $ref: "#/components/schemas/ForecastOrigin" }
        startTime: { type: string, format: date-time }
        series:
          type: array
          description: One for each requested position.
          items: { $ref: "#/components/schemas/ForecastSeries" }
    ForecastSeries:
      type: object
      description: Each array holds one value an hour from `startTime`.
      required: [windKn, gustKn, windDirDeg, waveM, waveSourceDistanceM]
      properties:
        windKn: { $ref: "#/components/schemas/ForecastValues" }
        gustKn: { $ref: "#/components/schemas/ForecastValues" }
        windDirDeg: { $ref: "#/components/schemas/ForecastValues" }
        waveM: { $ref: "#/components/schemas/ForecastValues" }
        waveSourceDistanceM: { type: number, format: double, nullable: true }
    GridForecast:
      type: object
      required: [origin, frames]
      properties:
        origin: { $ref: "#/components/schemas/ForecastOrigin" }
        frames:
          type: array
          description: Times without any value are left out.
          items: { $ref: "#/components/schemas/ForecastFrame" }
    ForecastFrame:
      type: object
      description: |
        Nodes run row by row from the north-west corner to the south-east corner.
        `values` is in knots, metres or millimetres an hour. Only the wind layer has `directionsDeg`.
      required: [time, values]
      properties:
        time: { type: string, format: date-time }
        values: { $ref: "#/components/schemas/ForecastValues" }
        directionsDeg: { $ref: "#/components/schemas/ForecastValues" }
