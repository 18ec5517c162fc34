paths:
  /auth/login:
    post:
      operationId: logIn
      summary: Signs in with a password, and creates the account when the address is new.
      description: Fails with 401 `wrong_password` or 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string }
                password: { type: string, description: 8 characters to 72 bytes. }
      responses:
        "200": { $ref: "#/components/responses/SignedIn" }
        default: { $ref: "#/components/responses/Error" }
  /auth/link:
    post:
      operationId: sendSignInLink
      summary: E-mails a sign-in link and a six-digit code, which replace any earlier ones.
      description: Fails with 429 `rate_limited` or 503 `mail_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string }
      responses:
        "204": { description: The mail server accepted the message. }
        default: { $ref: "#/components/responses/Error" }
  /auth/open:
    get:
      operationId: openSignInLink
      summary: The page behind an e-mailed link. It opens the app and does not consume the token.
      parameters:
        - { name: email, in: query, required: true, schema: { type: string, maxLength: 254 } }
        - { name: token, in: query, required: true, schema: { type: string, maxLength: 64 } }
      responses:
        "200":
          description: A page with a link to the app.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: "#/components/responses/Error" }
  /auth/verify:
    post:
      operationId: verifySignIn
      summary: Signs in with an e-mailed code or link token, and creates the account when the address is new.
      description: Fails with 401 `wrong_code`, 401 `code_expired` (also used or out of attempts) or 429 `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string }
                code: { type: string, maxLength: 64, description: "The six digits, or the link's `token`." }
      responses:
        "200": { $ref: "#/components/responses/SignedIn" }
        default: { $ref: "#/components/responses/Error" }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the caller's session.
      security: [{ sessionToken: [] }]
      responses:
        "204": { description: The token no longer works. }
        default: { $ref: "#/components/responses/Error" }
  /account:
    get:
      operationId: getAccount
      summary: Returns the caller's account.
      security: [{ sessionToken: [] }]
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Account" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteAccount
      summary: Deletes the caller's account and every row that belongs to it.
      security: [{ sessionToken: [] }]
      responses:
        "204": { description: The account is gone. }
        default: { $ref: "#/components/responses/Error" }
  /account/password:
    put:
      operationId: changePassword
      summary: Sets the password and revokes the account's other sessions.
      description: Fails with 403 `wrong_password`.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [newPassword]
              properties:
                currentPassword: { type: string, description: Required while `needsCurrentPassword` is true. }
                newPassword: { type: string }
      responses:
        "204": { description: The password is set. }
        default: { $ref: "#/components/responses/Error" }
components:
  responses:
    SignedIn:
      description: A new session.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Session" }
  schemas:
    Session:
      type: object
      required: [token, account, isNewAccount, wasPasswordRevoked]
      properties:
        token: { type: string }
        account: { $ref: "#/components/schemas/Account" }
        isNewAccount: { type: boolean }
        wasPasswordRevoked:
          type: boolean
          description: This was the first proof of the address, and it removed a password set before.
    Account:
      type: object
      required: [id, email, createdAt, hasPassword, needsCurrentPassword]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        createdAt: { type: string, format: date-time }
        hasPassword: { type: boolean }
        needsCurrentPassword:
          type: boolean
          description: False without a password, and for an hour after a sign-in by e-mail.
