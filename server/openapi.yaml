# Code generated from openapi/*.yaml by `go generate ./openapi`. DO NOT EDIT.
components:
  responses:
    Error:
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
      description: The request failed.
    SignedIn:
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Session'
      description: A new session.
  schemas:
    Account:
      properties:
        createdAt:
          format: date-time
          type: string
        email:
          type: string
        hasPassword:
          type: boolean
        id:
          format: uuid
          type: string
        needsCurrentPassword:
          description: False without a password, and for an hour after a sign-in by
            e-mail.
          type: boolean
      required:
      - id
      - email
      - createdAt
      - hasPassword
      - needsCurrentPassword
      type: object
    Autoroute:
      properties:
        coarseChartLengthM:
          description: Length that is charted only at a scale smaller than 1:150,000,
            which omits small hazards.
          format: double
          type: number
        depthProfile:
          $ref: '#/components/schemas/DepthProfile'
        durationS:
          format: double
          type: number
        lengthM:
          description: Length of `points`, without the unchecked stretches.
          format: double
          type: number
        points:
          description: 2 to 500 points. Every leg is in safe water, so an end that
            was moved appears at its new position.
          items:
            $ref: '#/components/schemas/Position'
          type: array
        shallowestM:
          format: double
          type: number
        spans:
          items:
            $ref: '#/components/schemas/OverheadSpan'
          type: array
        uncheckedStretches:
          items:
            $ref: '#/components/schemas/UncheckedStretch'
          type: array
      required:
      - points
      - lengthM
      - durationS
      - depthProfile
      - shallowestM
      - spans
      - uncheckedStretches
      - coarseChartLengthM
      type: object
    AutorouteRequest:
      properties:
        airDraftM:
          description: Absent or 0 means no height limit.
          format: double
          maximum: 200
          minimum: 0
          type: number
        destination:
          $ref: '#/components/schemas/Position'
        safetyM:
          format: double
          maximum: 1000
          minimum: 0
          type: number
        speedKn:
          format: double
          maximum: 200
          minimum: 0.1
          type: number
        start:
          $ref: '#/components/schemas/Position'
        via:
          items:
            $ref: '#/components/schemas/Position'
          maxItems: 20
          type: array
      required:
      - start
      - destination
      - safetyM
      - speedKn
      type: object
    ChartSummary:
      properties:
        attribution:
          type: string
        detailedBounds:
          description: West, south, east, north of each cell of scale 1:150,000 or
            larger.
          items:
            items:
              format: double
              type: number
            maxItems: 4
            minItems: 4
            type: array
          type: array
        initialView:
          description: A view of the most detailed chart.
          properties:
            center:
              $ref: '#/components/schemas/Position'
            zoom:
              format: double
              type: number
          required:
          - center
          - zoom
          type: object
        isSample:
          description: The chart is generated sample data.
          type: boolean
        maxZoom:
          type: integer
        minZoom:
          type: integer
        packId:
          description: Changes with the content. Empty before the first import.
          type: string
      required:
      - packId
      - isSample
      - attribution
      - minZoom
      - maxZoom
      - detailedBounds
      - initialView
      type: object
    DepthProfile:
      description: A step function of at most 500 samples. Each holds until the next;
        the last is at the route's end.
      items:
        $ref: '#/components/schemas/DepthSample'
      type: array
    DepthSample:
      properties:
        depthM:
          description: Least charted depth, negative where it dries. Absent on land
            and where the depth is unknown.
          format: double
          type: number
        distanceM:
          format: double
          type: number
      required:
      - distanceM
      type: object
    Device:
      properties:
        compatible:
          description: The model is supported and its software is 20.0 or later.
          type: boolean
        gpxLimits:
          $ref: '#/components/schemas/GpxLimits'
        id:
          format: uuid
          type: string
        isModelSupported:
          type: boolean
        lastSyncAt:
          format: date-time
          type: string
        model:
          type: string
        registeredAt:
          format: date-time
          type: string
        serial:
          type: string
        softwareVersion:
          type: string
        token:
          description: The bearer token with which the device calls `/sync`. Present
            only in the reply that issues it.
          type: string
        userId:
          format: uuid
          type: string
      required:
      - id
      - userId
      - serial
      - model
      - softwareVersion
      - registeredAt
      - compatible
      - isModelSupported
      - gpxLimits
      type: object
    DeviceFamily:
      properties:
        gpxLimits:
          $ref: '#/components/schemas/GpxLimits'
        name:
          type: string
        supportsSync:
          type: boolean
      required:
      - name
      - supportsSync
      - gpxLimits
      type: object
    DeviceRegistration:
      properties:
        model:
          example: HDS-9 Live
          maxLength: 60
          minLength: 1
          type: string
        serial:
          maxLength: 40
          minLength: 1
          type: string
        softwareVersion:
          example: '20.1'
          maxLength: 40
          minLength: 1
          type: string
      required:
      - serial
      - model
      - softwareVersion
      type: object
    Entitlement:
      properties:
        periodEndsAt:
          format: date-time
          type: string
        status:
          description: '`cancelled` follows a refund. Turning renewal off leaves it
            `active` until `periodEndsAt`.'
          enum:
          - active
          - expired
          - cancelled
          type: string
        tier:
          enum:
          - free
          - trial
          - premium
          type: string
        trialEndsAt:
          format: date-time
          type: string
        trialStartedAt:
          format: date-time
          type: string
        userId:
          format: uuid
          type: string
        willRenew:
          type: boolean
      required:
      - userId
      - tier
      - status
      - willRenew
      type: object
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
    ForecastFrame:
      description: |
        Nodes run row by row from the north-west corner to the south-east corner.
        `values` is in knots, metres or millimetres an hour. Only the wind layer has `directionsDeg`.
      properties:
        directionsDeg:
          $ref: '#/components/schemas/ForecastValues'
        time:
          format: date-time
          type: string
        values:
          $ref: '#/components/schemas/ForecastValues'
      required:
      - time
      - values
      type: object
    ForecastOrigin:
      properties:
        isOutdated:
          description: The run is more than 18 hours old.
          type: boolean
        isSample:
          description: The values are invented by the development server.
          type: boolean
        modelRunAt:
          description: Reference time of the oldest model run in use.
          format: date-time
          type: string
      required:
      - modelRunAt
      - isOutdated
      - isSample
      type: object
    ForecastSeries:
      description: Each array holds one value an hour from `startTime`.
      properties:
        gustKn:
          $ref: '#/components/schemas/ForecastValues'
        waveM:
          $ref: '#/components/schemas/ForecastValues'
        waveSourceDistanceM:
          format: double
          nullable: true
          type: number
        windDirDeg:
          $ref: '#/components/schemas/ForecastValues'
        windKn:
          $ref: '#/components/schemas/ForecastValues'
      required:
      - windKn
      - gustKn
      - windDirDeg
      - waveM
      - waveSourceDistanceM
      type: object
    ForecastValues:
      description: Null is an unknown value.
      items:
        format: double
        nullable: true
        type: number
      type: array
    GpxLimits:
      description: What a chartplotter can hold. Name lengths count characters.
      properties:
        routeNameLength:
          type: integer
        routePointCount:
          type: integer
        trackNameLength:
          type: integer
        trackPointCount:
          type: integer
        waypointNameLength:
          type: integer
      required:
      - waypointNameLength
      - routeNameLength
      - trackNameLength
      - routePointCount
      - trackPointCount
      type: object
    GridForecast:
      properties:
        frames:
          description: Times without any value are left out.
          items:
            $ref: '#/components/schemas/ForecastFrame'
          type: array
        origin:
          $ref: '#/components/schemas/ForecastOrigin'
      required:
      - origin
      - frames
      type: object
    OverheadSpan:
      properties:
        clearanceM:
          description: Vertical clearance, when closed for an opening bridge. Absent
            when not charted.
          format: double
          type: number
        distanceM:
          format: double
          type: number
        isOpening:
          type: boolean
        kind:
          description: An overhead pipeline or conveyor counts as a bridge.
          enum:
          - bridge
          - cable
          type: string
        name:
          type: string
        openClearanceM:
          description: Vertical clearance of an opening bridge when open, if limited.
          format: double
          type: number
        position:
          $ref: '#/components/schemas/Position'
      required:
      - kind
      - position
      - distanceM
      - isOpening
      type: object
    Place:
      properties:
        hours:
          type: string
          x-go-type-skip-optional-pointer: true
        id:
          type: string
        info:
          type: string
          x-go-type-skip-optional-pointer: true
        kind:
          description: A POI category (`ramp` to `other`) or the kind of a place name
            (`water` to `port`).
          enum:
          - ramp
          - fuel
          - marina
          - harbour
          - beach
          - shop
          - other
          - water
          - island
          - land
          - town
          - port
          type: string
          x-go-type: string
        lat:
          format: double
          type: number
        lon:
          format: double
          type: number
        name:
          type: string
        phone:
          type: string
          x-go-type-skip-optional-pointer: true
        website:
          description: An http or https URL.
          type: string
          x-go-type-skip-optional-pointer: true
      required:
      - id
      - kind
      - name
      - lat
      - lon
      type: object
    PlaceList:
      properties:
        isTruncated:
          description: More than `limit` places match.
          type: boolean
        places:
          items:
            $ref: '#/components/schemas/Place'
          type: array
      required:
      - places
      - isTruncated
      type: object
    PointForecast:
      properties:
        origin:
          $ref: '#/components/schemas/ForecastOrigin'
        points:
          items:
            $ref: '#/components/schemas/WeatherPoint'
          type: array
        waveSourceDistanceM:
          description: Set when an inshore position takes its waves from the nearest
            sea node, at most 40 km away.
          format: double
          nullable: true
          type: number
      required:
      - origin
      - waveSourceDistanceM
      - points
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
    ProductList:
      properties:
        privacyUrl:
          type: string
        productIds:
          items:
            type: string
          type: array
        termsUrl:
          type: string
      required:
      - productIds
      - termsUrl
      - privacyUrl
      type: object
    RegionBounds:
      description: West, south, east, north in degrees. West exceeds east when the
        box crosses longitude 180.
      items:
        format: double
        maximum: 180
        minimum: -180
        type: number
      maxItems: 4
      minItems: 4
      type: array
    RegionCatalog:
      properties:
        places:
          items:
            $ref: '#/components/schemas/Place'
          type: array
        structures:
          items:
            $ref: '#/components/schemas/Structure'
          type: array
      required:
      - places
      - structures
      type: object
    RegionManifest:
      properties:
        blocks:
          items:
            properties:
              maxZoom:
                type: integer
              sha256:
                type: string
              sizeBytes:
                format: int64
                type: integer
              tileSet:
                type: string
              x:
                type: integer
              'y':
                type: integer
              z:
                type: integer
            required:
            - tileSet
            - z
            - x
            - 'y'
            - maxZoom
            - sha256
            - sizeBytes
            type: object
          type: array
        catalog:
          properties:
            sha256:
              type: string
            sizeBytes:
              format: int64
              type: integer
          required:
          - sha256
          - sizeBytes
          type: object
        hasDetailedChart:
          description: A cell of scale 1:150,000 or larger touches the region.
          type: boolean
        sizeBytes:
          description: The blocks and the catalog together.
          format: int64
          type: integer
      required:
      - sizeBytes
      - hasDetailedChart
      - blocks
      - catalog
      type: object
      x-go-type: region.Manifest
      x-go-type-import:
        path: leadline/server/internal/region
    RouteCheck:
      properties:
        coarseChartLengthM:
          format: double
          type: number
        depthProfile:
          $ref: '#/components/schemas/DepthProfile'
        lengthM:
          format: double
          type: number
        shallowestM:
          description: Absent when no part of the route has a charted depth.
          format: double
          type: number
        spans:
          items:
            $ref: '#/components/schemas/OverheadSpan'
          type: array
        unsafeStretches:
          items:
            $ref: '#/components/schemas/UnsafeStretch'
          type: array
      required:
      - lengthM
      - depthProfile
      - spans
      - unsafeStretches
      - coarseChartLengthM
      type: object
    RouteCheckRequest:
      properties:
        airDraftM:
          description: Absent or 0 means no height limit.
          format: double
          maximum: 200
          minimum: 0
          type: number
        points:
          items:
            $ref: '#/components/schemas/Position'
          maxItems: 500
          minItems: 2
          type: array
        safetyM:
          format: double
          maximum: 1000
          minimum: 0
          type: number
      required:
      - points
      - safetyM
      type: object
    RouteForecast:
      properties:
        origin:
          $ref: '#/components/schemas/ForecastOrigin'
        series:
          description: One for each requested position.
          items:
            $ref: '#/components/schemas/ForecastSeries'
          type: array
        startTime:
          format: date-time
          type: string
      required:
      - origin
      - startTime
      - series
      type: object
    RouteRefusal:
      properties:
        code:
          description: |
            `outside_coverage`: a point has no safe water within 250 m and no detailed chart.
            `start_unsafe`, `destination_unsafe`, `via_unsafe`: that point has no safe water within 250 m.
            `disconnected`: no safe water joins the points.
            `air_draft`: a route exists, but only under a span that is too low or of unknown clearance.
            `too_long`: the route exceeds the limit on distance, points or search effort.
          enum:
          - outside_coverage
          - start_unsafe
          - destination_unsafe
          - via_unsafe
          - disconnected
          - air_draft
          - too_long
          type: string
        field:
          description: 'The point at fault: `start`, `destination` or `via.N`.'
          type: string
        message:
          description: Always `no safe route`.
          type: string
      required:
      - code
      - message
      type: object
    Session:
      properties:
        account:
          $ref: '#/components/schemas/Account'
        isNewAccount:
          type: boolean
        token:
          type: string
        wasPasswordRevoked:
          description: This was the first proof of the address, and it removed a password
            set before.
          type: boolean
      required:
      - token
      - account
      - isNewAccount
      - wasPasswordRevoked
      type: object
    StoreId:
      enum:
      - apple
      - google
      type: string
    Structure:
      description: Depths are in metres below chart datum; a negative depth dries.
      properties:
        bottom:
          description: '`rock`, `gravel`, `sand`, `mud`, `coral` or `shell`.'
          type: string
        depthM:
          description: The top of a rise, wreck or drop-off, the bottom of a hole,
            or the authorised minimum depth over a reef. Absent when it is not charted.
          format: double
          type: number
        id:
          type: string
        isInterpolated:
          description: Whether `depthM` is interpolated instead of sounded.
          type: boolean
        kind:
          $ref: '#/components/schemas/StructureKind'
        lat:
          format: double
          type: number
        leastDepthM:
          description: The least depth that the chart allows within 50 m. Absent beside
            a hazard of unknown depth.
          format: double
          type: number
        lon:
          format: double
          type: number
        name:
          description: The charted name.
          type: string
        nearName:
          description: The nearest charted name for structure that has none.
          type: string
        score:
          description: Higher ranks first.
          format: double
          type: number
        surroundingDepthM:
          description: The typical depth around it, or the foot of a drop-off. Always
            interpolated.
          format: double
          type: number
        widthM:
          description: The horizontal extent of a drop-off's slope.
          format: double
          type: number
      required:
      - id
      - kind
      - lat
      - lon
      - surroundingDepthM
      - isInterpolated
      - score
      type: object
      x-go-type: structure.Structure
      x-go-type-import:
        path: leadline/server/internal/structure
    StructureKind:
      enum:
      - ledge
      - shoal
      - hump
      - hole
      - dropOff
      - wreck
      - reef
      type: string
      x-enum-varnames:
      - StructureKindLedge
      - StructureKindShoal
      - StructureKindHump
      - StructureKindHole
      - StructureKindDropOff
      - StructureKindWreck
      - StructureKindReef
    SyncItem:
      properties:
        content:
          additionalProperties: true
          description: The item's fields, absent when `deleted`. docs/sync.md lists
            them. Unknown fields are kept.
          type: object
        deleted:
          type: boolean
        id:
          description: A UUID, or `settings` for the one settings document.
          type: string
        isConflictCopy:
          type: boolean
        kind:
          enum:
          - waypoint
          - route
          - track
          - settings
          type: string
        revision:
          description: In a push, the revision that the change is based on; 0 for
            a new item.
          format: int64
          type: integer
        updatedAt:
          format: date-time
          type: string
      required:
      - kind
      - id
      - revision
      - updatedAt
      type: object
    SyncNotice:
      properties:
        cursor:
          description: The newest cursor, when known. A client that has it need not
            pull.
          type: string
      type: object
    SyncPage:
      properties:
        cursor:
          type: string
        hasMore:
          type: boolean
        items:
          items:
            $ref: '#/components/schemas/SyncItem'
          type: array
      required:
      - items
      - cursor
      - hasMore
      type: object
    SyncPush:
      properties:
        items:
          items:
            $ref: '#/components/schemas/SyncItem'
          maxItems: 2000
          type: array
        retryId:
          description: |
            A random id that a client keeps until its pushes are acknowledged. A later edit that arrives with
            the same id follows the client's own earlier one, so a lost reply causes no conflict copy.
          format: uuid
          type: string
        since:
          description: The client's pull cursor, which the reply may advance.
          type: string
      required:
      - items
      type: object
      x-go-type: record.Push
      x-go-type-import:
        path: leadline/server/internal/record
    SyncPushReply:
      properties:
        cursor:
          description: Present when the pushed items are the only changes after `since`.
          type: string
        results:
          items:
            $ref: '#/components/schemas/SyncResult'
          type: array
      required:
      - results
      type: object
    SyncResult:
      properties:
        conflictCopyId:
          description: The id under which the losing side of a conflict was kept.
          type: string
        current:
          $ref: '#/components/schemas/SyncItem'
        error:
          $ref: '#/components/schemas/Error'
        revision:
          format: int64
          type: integer
        status:
          description: |
            `accepted`: the server holds this content at `revision`. `superseded`: it holds `current` instead.
            `rejected`: nothing changed, for the reason in `error`.
          enum:
          - accepted
          - superseded
          - rejected
          type: string
      required:
      - status
      type: object
    TrafficUpdate:
      properties:
        feed:
          description: '`none`: no feed is configured. `down`: it is unreachable or
            silent.'
          enum:
          - live
          - down
          - none
          type: string
        isComplete:
          description: '`vessels` replaces all earlier ones; otherwise it holds changes.'
          type: boolean
        isOverLimit:
          description: The view holds more than 5,000 vessels, and none is sent.
          type: boolean
        isSample:
          description: The vessels come from a development stand-in.
          type: boolean
        sentAtMs:
          description: Server time in Unix milliseconds.
          format: int64
          type: integer
        vessels:
          items:
            $ref: '#/components/schemas/TrafficVessel'
          type: array
      required:
      - feed
      - isSample
      - isComplete
      - isOverLimit
      - sentAtMs
      - vessels
      type: object
    TrafficVessel:
      properties:
        callSign:
          type: string
        courseDeg:
          format: double
          type: number
        destination:
          type: string
        headingDeg:
          type: integer
        lat:
          format: double
          type: number
        lengthM:
          type: integer
        lon:
          format: double
          type: number
        mmsi:
          type: integer
        name:
          type: string
        reportedAtMs:
          description: Server time at which the position arrived.
          format: int64
          type: integer
        shipType:
          description: ITU-R M.1371 type of ship and cargo.
          type: integer
        speedKn:
          format: double
          type: number
      required:
      - mmsi
      - lat
      - lon
      - reportedAtMs
      type: object
    TrafficView:
      properties:
        bounds:
          description: West, south, east, north. West exceeds east across longitude
            180.
          items:
            format: double
            type: number
          maxItems: 4
          minItems: 4
          type: array
      required:
      - bounds
      type: object
    UncheckedStretch:
      description: The line from a requested point outside safe water to the point
        of the route that replaces it.
      properties:
        distanceM:
          format: double
          type: number
        from:
          $ref: '#/components/schemas/Position'
        stop:
          enum:
          - start
          - via
          - destination
          type: string
        to:
          $ref: '#/components/schemas/Position'
        viaIndex:
          type: integer
      required:
      - stop
      - from
      - to
      - distanceM
      type: object
    UnsafeStretch:
      description: A straight part of one leg.
      properties:
        endDistanceM:
          format: double
          type: number
        from:
          $ref: '#/components/schemas/Position'
        leastDepthM:
          format: double
          type: number
        legIndex:
          type: integer
        reason:
          enum:
          - land
          - shallow
          - hazard
          - uncharted
          - low_span
          type: string
        startDistanceM:
          format: double
          type: number
        to:
          $ref: '#/components/schemas/Position'
      required:
      - legIndex
      - from
      - to
      - startDistanceM
      - endDistanceM
      - reason
      type: object
    Water:
      properties:
        bbox:
          items:
            format: double
            type: number
          maxItems: 4
          minItems: 4
          type: array
        lat:
          format: double
          type: number
        lon:
          format: double
          type: number
        name:
          type: string
        ramps:
          items:
            $ref: '#/components/schemas/Place'
          type: array
        structureCount:
          type: integer
        structures:
          description: The best five.
          items:
            $ref: '#/components/schemas/Structure'
          type: array
      required:
      - name
      - lat
      - lon
      - bbox
      - ramps
      - structureCount
      - structures
      type: object
    WeatherLayer:
      enum:
      - wind
      - waves
      - rain
      type: string
    WeatherPoint:
      properties:
        fetchedAt:
          description: The time of the reply, or `modelRunAt` when the run is outdated,
            so that it never looks fresh.
          format: date-time
          type: string
        gustKn:
          format: double
          nullable: true
          type: number
        lat:
          format: double
          type: number
        lon:
          format: double
          type: number
        precipitationMm:
          description: Amount in one hour.
          format: double
          nullable: true
          type: number
        pressureHpa:
          format: double
          nullable: true
          type: number
        tempC:
          format: double
          nullable: true
          type: number
        time:
          format: date-time
          type: string
        waveM:
          description: Significant wave height.
          format: double
          nullable: true
          type: number
        wavePeriodS:
          format: double
          nullable: true
          type: number
        windDirDeg:
          description: True direction from which the wind blows.
          format: double
          type: number
        windKn:
          format: double
          type: number
      required:
      - lat
      - lon
      - time
      - windKn
      - gustKn
      - windDirDeg
      - waveM
      - wavePeriodS
      - tempC
      - pressureHpa
      - precipitationMm
      - fetchedAt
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
    `x-cpu-bound` makes the handler wait for a free core;
    `x-streaming` removes the request timeout, for WebSocket connections;
    `x-handler-validates` skips schema validation, because the handler checks its own input.
  title: Leadline API
  version: 1.0.0
openapi: 3.0.3
paths:
  /account:
    delete:
      operationId: deleteAccount
      responses:
        '204':
          description: The account is gone.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Deletes the caller's account and every row that belongs to it.
    get:
      operationId: getAccount
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: The account.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Returns the caller's account.
  /account/password:
    put:
      description: Fails with 403 `wrong_password`.
      operationId: changePassword
      requestBody:
        content:
          application/json:
            schema:
              properties:
                currentPassword:
                  description: Required while `needsCurrentPassword` is true.
                  type: string
                newPassword:
                  type: string
              required:
              - newPassword
              type: object
        required: true
      responses:
        '204':
          description: The password is set.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Sets the password and revokes the account's other sessions.
  /auth/link:
    post:
      description: Fails with 429 `rate_limited` or 503 `mail_unavailable`.
      operationId: sendSignInLink
      requestBody:
        content:
          application/json:
            schema:
              properties:
                email:
                  type: string
              required:
              - email
              type: object
        required: true
      responses:
        '204':
          description: The mail server accepted the message.
        default:
          $ref: '#/components/responses/Error'
      summary: E-mails a sign-in link and a six-digit code, which replace any earlier
        ones.
  /auth/login:
    post:
      description: Fails with 401 `wrong_password` or 429 `rate_limited`.
      operationId: logIn
      requestBody:
        content:
          application/json:
            schema:
              properties:
                email:
                  type: string
                password:
                  description: 8 characters to 72 bytes.
                  type: string
              required:
              - email
              - password
              type: object
        required: true
      responses:
        '200':
          $ref: '#/components/responses/SignedIn'
        default:
          $ref: '#/components/responses/Error'
      summary: Signs in with a password, and creates the account when the address
        is new.
  /auth/logout:
    post:
      operationId: logOut
      responses:
        '204':
          description: The token no longer works.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Revokes the caller's session.
  /auth/open:
    get:
      operationId: openSignInLink
      parameters:
      - in: query
        name: email
        required: true
        schema:
          maxLength: 254
          type: string
      - in: query
        name: token
        required: true
        schema:
          maxLength: 64
          type: string
      responses:
        '200':
          content:
            text/html:
              schema:
                type: string
          description: A page with a link to the app.
        default:
          $ref: '#/components/responses/Error'
      summary: The page behind an e-mailed link. It opens the app and does not consume
        the token.
  /auth/verify:
    post:
      description: Fails with 401 `wrong_code`, 401 `code_expired` (also used or out
        of attempts) or 429 `rate_limited`.
      operationId: verifySignIn
      requestBody:
        content:
          application/json:
            schema:
              properties:
                code:
                  description: The six digits, or the link's `token`.
                  maxLength: 64
                  type: string
                email:
                  type: string
              required:
              - email
              - code
              type: object
        required: true
      responses:
        '200':
          $ref: '#/components/responses/SignedIn'
        default:
          $ref: '#/components/responses/Error'
      summary: Signs in with an e-mailed code or link token, and creates the account
        when the address is new.
  /billing/notifications/apple:
    post:
      operationId: receiveAppleNotification
      requestBody:
        content:
          application/json:
            schema:
              properties:
                signedPayload:
                  type: string
              required:
              - signedPayload
              type: object
        required: true
      responses:
        '200':
          description: The notification was applied or needs no action.
        default:
          $ref: '#/components/responses/Error'
      summary: Receives an App Store Server Notification, version 2. Its signature
        authenticates it.
  /billing/notifications/google:
    post:
      operationId: receiveGoogleNotification
      requestBody:
        content:
          application/json:
            schema:
              properties:
                message:
                  properties:
                    data:
                      format: byte
                      type: string
                  required:
                  - data
                  type: object
              required:
              - message
              type: object
        required: true
      responses:
        '200':
          description: The notification was applied or needs no action.
        default:
          $ref: '#/components/responses/Error'
      summary: Receives a Play real-time developer notification. The OIDC bearer token
        of the Pub/Sub push authenticates it.
  /billing/products:
    get:
      description: Fails with 503 `store_not_configured`, so that the app never takes
        a payment that the server cannot verify.
      operationId: listProducts
      parameters:
      - in: query
        name: store
        required: true
        schema:
          $ref: '#/components/schemas/StoreId'
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProductList'
          description: The products, in display order, and the documents that the
            stores require beside them.
        default:
          $ref: '#/components/responses/Error'
      summary: Lists the subscriptions that grant Premium.
  /billing/purchases:
    post:
      description: Fails with 409 `purchase_owned` when the purchase was recorded
        for another account, 422 `purchase_invalid`, 422 `purchase_pending`, 503 `store_not_configured`
        or 503 `store_unavailable`.
      operationId: submitPurchase
      requestBody:
        content:
          application/json:
            schema:
              properties:
                receipt:
                  description: Apple's signed transaction (JWS), or Google's purchase
                    token.
                  maxLength: 16384
                  minLength: 1
                  type: string
                store:
                  $ref: '#/components/schemas/StoreId'
              required:
              - store
              - receipt
              type: object
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: The caller's entitlement.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Verifies a store purchase and binds it to the caller. Repeating the
        call changes nothing.
  /charts:
    get:
      operationId: getCharts
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartSummary'
          description: The current pack.
        default:
          $ref: '#/components/responses/Error'
      summary: Describes the current chart pack.
  /device-families:
    get:
      operationId: listDeviceFamilies
      responses:
        '200':
          content:
            application/json:
              schema:
                properties:
                  families:
                    items:
                      $ref: '#/components/schemas/DeviceFamily'
                    type: array
                required:
                - families
                type: object
          description: The families.
        default:
          $ref: '#/components/responses/Error'
      summary: Lists the chartplotter families that the server knows, with their GPX
        limits.
  /devices:
    get:
      operationId: listDevices
      responses:
        '200':
          content:
            application/json:
              schema:
                properties:
                  devices:
                    items:
                      $ref: '#/components/schemas/Device'
                    type: array
                required:
                - devices
                type: object
          description: The devices.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Lists the user's chartplotters, oldest first.
    post:
      description: A serial number that the user has registered already updates that
        device and keeps its token.
      operationId: registerDevice
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRegistration'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: The device. Only the first registration carries `token`.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Registers and activates a chartplotter, compatible or not.
  /devices/{deviceId}:
    delete:
      operationId: removeDevice
      responses:
        '204':
          description: The device is removed.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Removes a chartplotter and revokes its token.
    parameters:
    - in: path
      name: deviceId
      required: true
      schema:
        format: uuid
        type: string
  /devices/{deviceId}/syncs:
    parameters:
    - in: path
      name: deviceId
      required: true
      schema:
        format: uuid
        type: string
    post:
      operationId: recordLocalSync
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: The device with its new `lastSyncAt`.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Records that a phone has just synced with the chartplotter over the
        local network.
  /devices/{deviceId}/token:
    parameters:
    - in: path
      name: deviceId
      required: true
      schema:
        format: uuid
        type: string
    post:
      operationId: replaceDeviceToken
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: The device with its new `token`.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Revokes a chartplotter's token and issues a new one.
  /entitlement:
    get:
      operationId: getEntitlement
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: The entitlement.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Returns the caller's tier.
  /entitlement/trial:
    post:
      description: Fails with 409 `trial_used` after the trial, or 409 `already_premium`
        during a paid period.
      operationId: startTrial
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: The entitlement.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Starts the account's only 14-day trial. Repeating the call during the
        trial changes nothing.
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
  /places:
    get:
      operationId: findPlaces
      parameters:
      - description: Words of a name, or a category such as "ramp". Case and accents
          are ignored.
        in: query
        name: q
        schema:
          maxLength: 200
          type: string
      - description: With `lon`, the position whose nearer places rank higher. Defaults
          to the centre of `bbox`.
        in: query
        name: lat
        schema:
          format: double
          maximum: 90
          minimum: -90
          type: number
      - in: query
        name: lon
        schema:
          format: double
          maximum: 180
          minimum: -180
          type: number
      - description: West, south, east, north. West is greater than east for a box
          across longitude 180.
        explode: false
        in: query
        name: bbox
        schema:
          items:
            format: double
            maximum: 180
            minimum: -180
            type: number
          maxItems: 4
          minItems: 4
          type: array
      - description: Defaults to 20 with `q`, otherwise to 5000.
        in: query
        name: limit
        schema:
          maximum: 5000
          minimum: 1
          type: integer
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceList'
          description: The places, best first.
        default:
          $ref: '#/components/responses/Error'
      summary: Finds POIs and place names by text, by area, or both. One of `q` and
        `bbox` is required.
      x-cpu-bound: true
  /regions/blocks/{sha256}:
    get:
      operationId: getRegionBlock
      parameters:
      - in: path
        name: sha256
        required: true
        schema:
          pattern: ^[0-9a-f]{64}$
          type: string
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                format: binary
                type: string
          description: A PMTiles archive.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Returns one block of the current chart pack, or of the pack before
        it.
      x-premium: true
  /regions/catalog:
    get:
      operationId: getRegionCatalog
      parameters:
      - explode: false
        in: query
        name: bbox
        required: true
        schema:
          $ref: '#/components/schemas/RegionBounds'
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegionCatalog'
          description: The bytes that `catalog` of the region's manifest describes.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Returns the places and the fishing structure of an offline region.
      x-cpu-bound: true
      x-premium: true
  /regions/manifest:
    get:
      description: A region of more than 2 GB is refused with 422 `region_too_large`.
      operationId: getRegionManifest
      parameters:
      - explode: false
        in: query
        name: bbox
        required: true
        schema:
          $ref: '#/components/schemas/RegionBounds'
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegionManifest'
          description: The region in the current chart pack.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Lists the files of an offline region, with their exact sizes.
      x-cpu-bound: true
      x-premium: true
  /route:
    post:
      operationId: findRoute
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AutorouteRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Autoroute'
          description: The route.
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteRefusal'
          description: There is no safe route.
        default:
          $ref: '#/components/responses/Error'
      summary: Finds a short route that stays in water of at least the safety depth.
  /route/check:
    post:
      operationId: checkRoute
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RouteCheckRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteCheck'
          description: What the route crosses. It is safe when `unsafeStretches` is
            empty.
        default:
          $ref: '#/components/responses/Error'
      summary: Checks a drawn or imported route against the chart.
  /structures:
    get:
      operationId: listStructures
      parameters:
      - description: West, south, east, north in degrees. West exceeds east when the
          box crosses longitude 180.
        explode: false
        in: query
        name: bbox
        required: true
        schema:
          items:
            format: double
            maximum: 180
            minimum: -180
            type: number
          maxItems: 4
          minItems: 4
          type: array
      - explode: false
        in: query
        name: kinds
        schema:
          items:
            $ref: '#/components/schemas/StructureKind'
          maxItems: 7
          type: array
      - description: With `maxDepthM`, keeps structure whose range from `depthM` to
          `surroundingDepthM` overlaps this one.
        in: query
        name: minDepthM
        schema:
          format: double
          type: number
      - in: query
        name: maxDepthM
        schema:
          format: double
          type: number
      - in: query
        name: limit
        schema:
          default: 50
          maximum: 10000
          minimum: 1
          type: integer
      - description: To read a whole box, raise it by `limit` until it reaches `totalCount`.
        in: query
        name: offset
        schema:
          default: 0
          minimum: 0
          type: integer
      responses:
        '200':
          content:
            application/json:
              schema:
                properties:
                  structures:
                    items:
                      $ref: '#/components/schemas/Structure'
                    type: array
                  totalCount:
                    type: integer
                required:
                - structures
                - totalCount
                type: object
          description: One page of matches.
        default:
          $ref: '#/components/responses/Error'
      summary: Lists the fishing structure in a box, best first.
      x-cpu-bound: true
  /sync:
    get:
      description: Fails with 409 `cursor_ahead` when the database was restored to
        a state before the cursor.
      operationId: pullChanges
      parameters:
      - allowEmptyValue: true
        description: The `cursor` of an earlier reply. Empty or absent for the first
          pull.
        in: query
        name: since
        schema:
          type: string
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: At most 2,000 items, and about 1 MB unless one item is larger.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      - deviceToken: []
      summary: Returns one page of the caller's items that changed after a cursor,
        oldest change first.
    post:
      operationId: pushChanges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncPush'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPushReply'
          description: One result per item, in order.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      - deviceToken: []
      summary: Stores changed items. Repeating a push changes nothing, and an invalid
        item fails alone.
      x-handler-validates: true
      x-max-body-bytes: 33554432
      x-streaming: true
  /sync/live:
    get:
      operationId: watchChanges
      responses:
        '101':
          description: The connection is a WebSocket.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      - deviceToken: []
      summary: A WebSocket that sends a `SyncNotice` on connection and whenever the
        caller's items change.
      x-streaming: true
  /tiles/base/{z}/{x}/{y}:
    get:
      operationId: getBaseTile
      parameters:
      - in: path
        name: z
        required: true
        schema:
          maximum: 14
          minimum: 0
          type: integer
      - in: path
        name: x
        required: true
        schema:
          minimum: 0
          type: integer
      - in: path
        name: 'y'
        required: true
        schema:
          minimum: 0
          type: integer
      - description: The `packId` of `GET /charts`. While it is current, the reply
          is immutable.
        in: query
        name: pack
        schema:
          type: string
      responses:
        '200':
          content:
            application/vnd.mapbox-vector-tile:
              schema:
                format: binary
                type: string
          description: 'A Mapbox Vector Tile with `Content-Encoding: gzip`.'
        '304':
          description: The tile matches `If-None-Match`.
        default:
          $ref: '#/components/responses/Error'
      summary: Returns one base chart tile. docs/chart-format.md lists its layers.
      x-handler-validates: true
  /tiles/depth/{z}/{x}/{y}:
    get:
      operationId: getDepthTile
      parameters:
      - in: path
        name: z
        required: true
        schema:
          maximum: 22
          minimum: 0
          type: integer
      - in: path
        name: x
        required: true
        schema:
          maximum: 4194303
          minimum: 0
          type: integer
      - in: path
        name: 'y'
        required: true
        schema:
          maximum: 4194303
          minimum: 0
          type: integer
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                format: binary
                type: string
          description: The tile.
        '204':
          description: The tile adds no detail to its nearest ancestor, which the
            client enlarges instead.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Returns one tile of the interpolated depth surface. docs/layers.md
        describes the format.
      x-premium: true
  /traffic:
    get:
      description: |
        The client sends a `TrafficView` after connecting and whenever its view changes.
        The server sends `TrafficUpdate` messages, at least one every 15 seconds once it has a view.
        It closes with 1008 on an invalid message, 1013 on a user's ninth stream,
        4401 when the session ends and 4402 when Premium ends.
      operationId: streamTraffic
      responses:
        '101':
          description: The connection is now a WebSocket.
        default:
          $ref: '#/components/responses/Error'
      security:
      - sessionToken: []
      summary: Pushes the vessels in view over a WebSocket.
      x-premium: true
      x-streaming: true
  /waters:
    get:
      operationId: listWaters
      parameters:
      - in: query
        name: lat
        required: true
        schema:
          format: double
          maximum: 90
          minimum: -90
          type: number
      - in: query
        name: lon
        required: true
        schema:
          format: double
          maximum: 180
          minimum: -180
          type: number
      - in: query
        name: limit
        schema:
          default: 40
          maximum: 100
          minimum: 1
          type: integer
      responses:
        '200':
          content:
            application/json:
              schema:
                properties:
                  waters:
                    items:
                      $ref: '#/components/schemas/Water'
                    type: array
                required:
                - waters
                type: object
          description: The nearest waters.
        default:
          $ref: '#/components/responses/Error'
      summary: Lists the named bays and harbours that have detailed charts, nearest
        to a position first.
      x-cpu-bound: true
  /weather:
    get:
      description: Hours that the stored run does not reach are left out. With none
        left, the reply is 404 `no_forecast`.
      operationId: getWeather
      parameters:
      - in: query
        name: lat
        required: true
        schema:
          format: double
          maximum: 90
          minimum: -90
          type: number
      - in: query
        name: lon
        required: true
        schema:
          format: double
          maximum: 180
          minimum: -180
          type: number
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PointForecast'
          description: The forecast.
        default:
          $ref: '#/components/responses/Error'
      summary: Returns the hourly forecast at a position, from the current hour for
        five days.
      x-cpu-bound: true
  /weather/grid:
    get:
      description: |
        The box crosses longitude 180 when `west` is not less than `east`.
        With no value at any node, the reply is 404 `no_forecast`.
      operationId: getWeatherGrid
      parameters:
      - in: query
        name: layer
        required: true
        schema:
          $ref: '#/components/schemas/WeatherLayer'
      - in: query
        name: west
        required: true
        schema:
          format: double
          maximum: 180
          minimum: -180
          type: number
      - in: query
        name: south
        required: true
        schema:
          format: double
          maximum: 90
          minimum: -90
          type: number
      - in: query
        name: east
        required: true
        schema:
          format: double
          maximum: 180
          minimum: -180
          type: number
      - in: query
        name: north
        required: true
        schema:
          format: double
          maximum: 90
          minimum: -90
          type: number
      - in: query
        name: columnCount
        required: true
        schema:
          maximum: 32
          minimum: 2
          type: integer
      - in: query
        name: rowCount
        required: true
        schema:
          maximum: 32
          minimum: 2
          type: integer
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GridForecast'
          description: The forecast.
        default:
          $ref: '#/components/responses/Error'
      summary: Returns one quantity on a grid, every three hours for five days.
      x-cpu-bound: true
  /weather/route:
    post:
      description: With no wind at any position, the reply is 404 `no_forecast`.
      operationId: getRouteWeather
      requestBody:
        content:
          application/json:
            schema:
              properties:
                positions:
                  items:
                    $ref: '#/components/schemas/Position'
                  maxItems: 200
                  minItems: 1
                  type: array
              required:
              - positions
              type: object
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RouteForecast'
          description: The forecast.
        default:
          $ref: '#/components/responses/Error'
      summary: Returns five days of hourly wind and waves at each sample of a route.
      x-cpu-bound: true
