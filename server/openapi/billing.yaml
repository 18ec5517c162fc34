paths:
  /billing/products:
    get:
      operationId: listProducts
      summary: Lists the subscriptions that grant Premium.
      description: Fails with 503 `store_not_configured`, so that the app never takes a payment that the server cannot verify.
      parameters:
        - { name: store, in: query, required: true, schema: { $ref: "#/components/schemas/StoreId" } }
      responses:
        "200":
          description: The products, in display order, and the documents that the stores require beside them.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ProductList" }
        default: { $ref: "#/components/responses/Error" }
  /billing/purchases:
    post:
      operationId: submitPurchase
      summary: Verifies a store purchase and binds it to the caller. Repeating the call changes nothing.
      description: >-
        Fails with 409 `purchase_owned` when the purchase was recorded for another account, 422 `purchase_invalid`,
        422 `purchase_pending`, 503 `store_not_configured` or 503 `store_unavailable`.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [store, receipt]
              properties:
                store: { $ref: "#/components/schemas/StoreId" }
                receipt:
                  type: string
                  minLength: 1
                  maxLength: 16384
                  description: Apple's signed transaction (JWS), or Google's purchase token.
      responses:
        "200":
          description: The caller's entitlement.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Entitlement" }
        default: { $ref: "#/components/responses/Error" }
  /billing/notifications/apple:
    post:
      operationId: receiveAppleNotification
      summary: Receives an App Store Server Notification, version 2. Its signature authenticates it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [signedPayload]
              properties:
                signedPayload: { type: string }
      responses:
        "200": { description: The notification was applied or needs no action. }
        default: { $ref: "#/components/responses/Error" }
  /billing/notifications/google:
    post:
      operationId: receiveGoogleNotification
      summary: Receives a Play real-time developer notification. The OIDC bearer token of the Pub/Sub push authenticates it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [message]
              properties:
                message:
                  type: object
                  required: [data]
                  properties:
                    data: { type: string, format: byte }
      responses:
        "200": { description: The notification was applied or needs no action. }
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    StoreId:
      type: string
      enum: [apple, google]
    ProductList:
      type: object
      required: [productIds, termsUrl, privacyUrl]
      properties:
        productIds: { type: array, items: { type: string } }
        termsUrl: { type: string }
        privacyUrl: { type: string }
