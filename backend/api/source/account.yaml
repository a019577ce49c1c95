paths:
  /me:
    get:
      operationId: getCurrentUser
      summary: Read the caller's profile.
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCurrentUser
      summary: Change the caller's display name.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [displayName]
              properties:
                displayName: { $ref: '#/components/schemas/Name' }
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/GroupId'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeMember
      summary: Remove a member (admin) or leave (anyone), cancelling the member's future bookings.
      responses:
        '200':
          description: The member is removed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberRemoval' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/members/{userId}/removal-preview:
    parameters:
      - $ref: '#/components/parameters/GroupId'
      - $ref: '#/components/parameters/UserId'
    get:
      operationId: previewMemberRemoval
      summary: Answer as `removeMember` would, `last_admin` included, without changing anything.
      responses:
        '200':
          description: What the removal would do.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberRemoval' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    MemberRemoval:
      type: object
      required: [cancelledBookingCount]
      properties:
        cancelledBookingCount: { type: integer }
