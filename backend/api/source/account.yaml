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
    delete:
      operationId: deleteAccount
      summary: Delete the caller's account, and any group that has no other member.
      description: Fails with `last_admin` when a group's other members would have no admin.
      responses:
        '204': { description: The account is deleted and its sessions are revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /me/deletion-preview:
    get:
      operationId: previewAccountDeletion
      summary: Describe what `deleteAccount` would do, or fail as it would.
      responses:
        '200':
          description: What the deletion would do.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountDeletionPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /me/avatar:
    put:
      operationId: setAvatar
      summary: Make an upload the caller's avatar, deleting the previous one.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [storageKey]
              properties:
                storageKey: { $ref: '#/components/schemas/StorageKey' }
      responses:
        '204': { description: The avatar is saved. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeAvatar
      summary: Delete the caller's avatar.
      responses:
        '204': { description: The caller has no avatar. }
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
    AccountDeletionPreview:
      type: object
      required: [cancelledBookingCount, deletedGroupNames]
      properties:
        cancelledBookingCount: { type: integer }
        deletedGroupNames: { type: array, items: { type: string } }
    MemberRemoval:
      type: object
      required: [cancelledBookingCount]
      properties:
        cancelledBookingCount: { type: integer }
