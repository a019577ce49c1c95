paths:
  /groups/{groupId}/invites:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listInvites
      summary: List a group's pending invites, newest first (admin).
      responses:
        '200':
          description: The invites.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Invite' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createInvite
      summary: Email an invite, or create a share link (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteInput' }
      responses:
        '201':
          description: The new invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Failure' }
  /invites/{inviteId}:
    parameters:
      - { name: inviteId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    delete:
      operationId: revokeInvite
      summary: Revoke an invite (admin).
      responses:
        '204': { description: The invite is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /invite-tokens/{token}:
    parameters:
      - $ref: '#/components/parameters/InviteToken'
    get:
      operationId: previewInvite
      summary: Describe an invite without using it. Fails with `invite_expired` or `invite_used`.
      security: []
      responses:
        '200':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePreview' }
        default: { $ref: '#/components/responses/Failure' }
  /invite-tokens/{token}/accept:
    parameters:
      - $ref: '#/components/parameters/InviteToken'
    post:
      operationId: acceptInvite
      summary: Join the invite's group. An active member keeps their roles.
      responses:
        '200':
          description: The caller is a member.
          content:
            application/json:
              schema:
                type: object
                required: [groupId]
                properties:
                  groupId: { $ref: '#/components/schemas/Id' }
        default: { $ref: '#/components/responses/Failure' }
  /me/invites:
    get:
      operationId: listReceivedInvites
      summary: List the pending email invites to the caller's address, one per group.
      responses:
        '200':
          description: The invites.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/InvitePreview' } }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    InviteToken:
      { name: token, in: path, required: true, schema: { $ref: '#/components/schemas/Token' } }
  schemas:
    InviteKind:
      type: string
      enum: [email, link]
    InviteInput:
      description: The `email` kind needs `email`.
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/InviteKind' }
        email: { $ref: '#/components/schemas/EmailAddress' }
        expiresInDays: { type: integer, minimum: 1, maximum: 30, description: 7 when absent. }
    Invite:
      type: object
      required: [id, kind, token, url, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/InviteKind' }
        email: { type: string }
        token: { type: string }
        url: { type: string, description: 'The app address followed by `/invite/{token}`.' }
        expiresAt: { type: string, format: date-time }
    InvitePreview:
      type: object
      required: [token, groupName, inviterName]
      properties:
        token: { type: string }
        groupName: { type: string }
        inviterName: { type: string }
        email: { type: string, description: The only address that can accept an email invite. }
