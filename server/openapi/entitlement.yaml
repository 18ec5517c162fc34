paths:
  /entitlement:
    get:
      operationId: getEntitlement
      summary: Returns the caller's tier.
      security: [{ sessionToken: [] }]
      responses:
        "200":
          description: The entitlement.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Entitlement" }
        default: { $ref: "#/components/responses/Error" }
  /entitlement/trial:
    post:
      operationId: startTrial
      summary: Starts the account's only 14-day trial. Repeating the call during the trial changes nothing.
      description: Fails with 409 `trial_used` after the trial, or 409 `already_premium` during a paid period.
      security: [{ sessionToken: [] }]
      responses:
        "200":
          description: The entitlement.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Entitlement" }
        default: { $ref: "#/components/responses/Error" }
components:
  schemas:
    Entitlement:
      type: object
      required: [userId, tier, status, willRenew]
      properties:
        userId: { type: string, format: uuid }
        tier: { type: string, enum: [free, trial, premium] }
        status:
          type: string
          enum: [active, expired, cancelled]
          description: "`cancelled` follows a refund. Turning renewal off leaves it `active` until `periodEndsAt`."
        trialStartedAt: { type: string, format: date-time }
        trialEndsAt: { type: string, format: date-time }
        periodEndsAt: { type: string, format: date-time }
        willRenew: { type: boolean }
