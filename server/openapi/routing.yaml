paths:
  /route:
    post:
      operationId: findRoute
      summary: Finds a short route that stays in water of at least the safety depth.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/AutorouteRequest" }
      responses:
        "200":
          description: The route.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Autoroute" }
        "422":
          description: There is no safe route.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RouteRefusal" }
        default: { $ref: "#/components/responses/Error" }
  /route/check:
    post:
      operationId: checkRoute
      summary: Checks a drawn or imported route against the chart.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RouteCheckRequest" }
      responses:
        "200":
          description: What the route crosses. It is safe when `unsafeStretches` is empty.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RouteCheck" }
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    AutorouteRequest:
      type: object
      required: [start, destination, safetyM, speedKn]
      properties:
        start: { $ref: "#/components/schemas/Position" }
        destination: { $ref: "#/components/schemas/Position" }
        via:
          type: array
          maxItems: 20
          items: { $ref: "#/components/schemas/Position" }
        safetyM: { type: number, format: double, minimum: 0, maximum: 1000 }
        speedKn: { type: number, format: double, minimum: 0.1, maximum: 200 }
        airDraftM: { type: number, format: double, minimum: 0, maximum: 200, description: Absent or 0 means no height limit. }
    RouteCheckRequest:
      type: object
      required: [points, safetyM]
      properties:
        points:
          type: array
          minItems: 2
          maxItems: 500
          items: { $ref: "#/components/schemas/Position" }
        safetyM: { type: number, format: double, minimum: 0, maximum: 1000 }
        airDraftM: { type: number, format: double, minimum: 0, maximum: 200, description: Absent or 0 means no height limit. }
    Autoroute:
      type: object
      required: [points, lengthM, durationS, depthProfile, shallowestM, spans, uncheckedStretches, coarseChartLengthM]
      properties:
        points:
          type: array
          description: 2 to 500 points. Every leg is in safe water, so an end that was moved appears at its new position.
          items: { $ref: "#/components/schemas/Position" }
        lengthM: { type: number, format: double, description: "Length of `points`, without the unchecked stretches." }
        durationS: { type: number, format: double }
        depthProfile: { $ref: "#/components/schemas/DepthProfile" }
        shallowestM: { type: number, format: double }
        spans:
          type: array
          items: { $ref: "#/components/schemas/OverheadSpan" }
        uncheckedStretches:
          type: array
          items: { $ref: "#/components/schemas/UncheckedStretch" }
        coarseChartLengthM:
          type: number
          format: double
          description: Length that is charted only at a scale smaller than 1:150,000, which omits small hazards.
    RouteCheck:
      type: object
      required: [lengthM, depthProfile, spans, unsafeStretches, coarseChartLengthM]
      properties:
        lengthM: { type: number, format: double }
        depthProfile: { $ref: "#/components/schemas/DepthProfile" }
        shallowestM: { type: number, format: double, description: Absent when no part of the route has a charted depth. }
        spans:
          type: array
          items: { $ref: "#/components/schemas/OverheadSpan" }
        unsafeStretches:
          type: array
          items: { $ref: "#/components/schemas/UnsafeStretch" }
        coarseChartLengthM: { type: number, format: double }
    DepthProfile:
      type: array
      description: A step function of at most 500 samples. Each holds until the next; the last is at the route's end.
      items: { $ref: "#/components/schemas/DepthSample" }
    DepthSample:
      type: object
      required: [distanceM]
      properties:
        distanceM: { type: number, format: double }
        depthM:
          type: number
          format: double
          description: Least charted depth, negative where it dries. Absent on land and where the depth is unknown.
    OverheadSpan:
      type: object
      required: [kind, position, distanceM, isOpening]
      properties:
        kind: { type: string, enum: [bridge, cable], description: An overhead pipeline or conveyor counts as a bridge. }
        name: { type: string }
        position: { $ref: "#/components/schemas/Position" }
        distanceM: { type: number, format: double }
        clearanceM: { type: number, format: double, description: "Vertical clearance, when closed for an opening bridge. Absent when not charted." }
        openClearanceM: { type: number, format: double, description: "Vertical clearance of an opening bridge when open, if limited." }
        isOpening: { type: boolean }
    UncheckedStretch:
      type: object
      description: The line from a requested point outside safe water to the point of the route that replaces it.
      required: [stop, from, to, distanceM]
      properties:
        stop: { type: string, enum: [start, via, destination] }
        viaIndex: { type: integer }
        from: { $ref: "#/components/schemas/Position" }
        to: { $ref: "#/components/schemas/Position" }
        distanceM: { type: number, format: double }
    UnsafeStretch:
      type: object
      description: A straight part of one leg.
      required: [legIndex, from, to, startDistanceM, endDistanceM, reason]
      properties:
        legIndex: { type: integer }
        from: { $ref: "#/components/schemas/Position" }
        to: { $ref: "#/components/schemas/Position" }
        startDistanceM: { type: number, format: double }
        endDistanceM: { type: number, format: double }
        reason: { type: string, enum: [land, shallow, hazard, uncharted, low_span] }
        leastDepthM: { type: number, format: double }
    RouteRefusal:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum: [outside_coverage, start_unsafe, destination_unsafe, via_unsafe, disconnected, air_draft, too_long]
          description: |
            `outside_coverage`: a point has no safe water within 250 m and no detailed chart.
            `start_unsafe`, `destination_unsafe`, `via_unsafe`: that point has no safe water within 250 m.
            `disconnected`: no safe water joins the points.
            `air_draft`: a route exists, but only under a span that is too low or of unknown clearance.
            `too_long`: the route exceeds the limit on distance, points or search effort.
        message: { type: string, description: "Always `no safe route`." }
        field: { type: string, description: "The point at fault: `start`, `destination` or `via.N`." }
