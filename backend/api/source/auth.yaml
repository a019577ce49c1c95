paths:
  /auth/request:
    post:
      operationId: requestSignIn
      summary: Email a one-time code and link. The answer is the same for known and unknown addresses.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/EmailAddress' }
                inviteToken: { $ref: '#/components/schemas/Token' }
      responses:
        '204': { description: The email was sent. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifySignIn
      summary: Exchange `email` and `code`, or the emailed link's `token`, for a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email: { $ref: '#/components/schemas/EmailAddress' }
                code: { type: string, maxLength: 100 }
                token: { $ref: '#/components/schemas/Token' }
                inviteToken: { $ref: '#/components/schemas/Token' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/session:
    delete:
      operationId: signOut
      summary: Revoke the caller's session and close its sockets.
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    EmailAddress:
      description: The server trims and lower-cases it.
      type: string
      maxLength: 254
    Token:
      description: The secret part of an emailed or shared link.
      type: string
      maxLength: 100
    SignInResult:
      type: object
      required: [token, user]
      description: With an `inviteToken`, either `joinedGroupId` or `inviteError` is present.
      properties:
        token: { type: string, description: The bearer token. }
        user: { $ref: '#/components/schemas/User' }
        joinedGroupId: { $ref: '#/components/schemas/Id' }
        inviteError: { $ref: '#/components/schemas/Error' }
    User:
      type: object
      required: [id, email, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string, description: Empty until the user has chosen one. }
        avatarUrl: { $ref: '#/components/schemas/AvatarUrl' }
