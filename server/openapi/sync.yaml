paths:
  /sync:
    get:
      operationId: pullChanges
      summary: Returns one page of the caller's items that changed after a cursor, oldest change first.
      description: Fails with 409 `cursor_ahead` when the database was restored to a state before the cursor.
      security: [{ sessionToken: [] }, { deviceToken: [] }]
      parameters:
        - name: since
          in: query
          allowEmptyValue: true
          description: The `cursor` of an earlier reply. Empty or absent for the first pull.
          schema: { type: string }
      responses:
        "200":
          description: At most 2,000 items, and about 1 MB unless one item is larger.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SyncPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: pushChanges
      summary: Stores changed items. Repeating a push changes nothing, and an invalid item fails alone.
      security: [{ sessionToken: [] }, { deviceToken: [] }]
      x-max-body-bytes: 33554432
      x-handler-validates: true
      # The handler's timeout starts after the upload, which is slow for a long track.
      x-streaming: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SyncPush" }
      responses:
        "200":
          description: One result per item, in order.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SyncPushReply" }
        default: { $ref: "#/components/responses/Error" }
  /sync/live:
    get:
      operationId: watchChanges
      summary: A WebSocket that sends a `SyncNotice` on connection and whenever the caller's items change.
      security: [{ sessionToken: [] }, { deviceToken: [] }]
      x-streaming: true
      responses:
        "101": { description: The connection is a WebSocket. }
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    SyncItem:
      type: object
      required: [kind, id, revision, updatedAt]
      properties:
        kind: { type: string, enum: [waypoint, route, track, settings] }
        id: { type: string, description: "A UUID, or `settings` for the one settings document." }
        revision:
          type: integer
          format: int64
          description: In a push, the revision that the change is based on; 0 for a new item.
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
        isConflictCopy: { type: boolean }
        content:
          type: object
          additionalProperties: true
          description: The item's fields, absent when `deleted`. docs/sync.md lists them. Unknown fields are kept.
    SyncPage:
      type: object
      required: [items, cursor, hasMore]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/SyncItem" } }
        cursor: { type: string }
        hasMore: { type: boolean }
    SyncPush:
      type: object
      x-go-type: record.Push
      x-go-type-import: { path: leadline/server/internal/record }
      required: [items]
      properties:
        items: { type: array, maxItems: 2000, items: { $ref: "#/components/schemas/SyncItem" } }
        retryId:
          type: string
          format: uuid
          description: |
            A random id that a client keeps until its pushes are acknowledged. A later edit that arrives with
            the same id follows the client's own earlier one, so a lost reply causes no conflict copy.
        since: { type: string, description: "The client's pull cursor, which the reply may advance." }
    SyncPushReply:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: "#/components/schemas/SyncResult" } }
        cursor: { type: string, description: "Present when the pushed items are the only changes after `since`." }
    SyncResult:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [accepted, superseded, rejected]
          description: |
            `accepted`: the server holds this content at `revision`. `superseded`: it holds `current` instead.
            `rejected`: nothing changed, for the reason in `error`.
        revision: { type: integer, format: int64 }
        current: { $ref: "#/components/schemas/SyncItem" }
        conflictCopyId: { type: string, description: The id under which the losing side of a conflict was kept. }
        error: { $ref: "#/components/schemas/Error" }
    SyncNotice:
      type: object
      properties:
        cursor: { type: string, description: "The newest cursor, when known. A client that has it need not pull." }
