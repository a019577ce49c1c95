paths:
  /groups/{groupId}/community:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: getCommunity
      summary: Read the community that a group is in.
      responses:
        '200':
          description: '`community` is absent when the group is in none.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  community: { $ref: '#/components/schemas/Community' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCommunity
      summary: Start a community with this group as its first member (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommunityInput' }
      responses:
        '204': { description: The group is in the new community. }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCommunity
      summary: Rename the group's community (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommunityInput' }
      responses:
        '204': { description: The community is renamed. }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: joinCommunity
      summary: Join the community of an invite (admin). A group is in at most one.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token: { $ref: '#/components/schemas/Token' }
      responses:
        '204': { description: The group is in the community. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: leaveCommunity
      summary: Leave the community (admin). The group's community posts become family posts.
      responses:
        '204': { description: The group is in no community. }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/community/invite:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    put:
      operationId: createCommunityInvite
      summary: Create a link that lets other groups join for 7 days, replacing the last one (admin).
      responses:
        '200':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommunityInvite' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: revokeCommunityInvite
      summary: Revoke the group's link to its community (admin).
      responses:
        '204': { description: The link no longer works. }
        default: { $ref: '#/components/responses/Failure' }
  /community-invites/{token}:
    parameters:
      - $ref: '#/components/parameters/InviteToken'
    get:
      operationId: previewCommunityInvite
      summary: Describe a community invite without using it. Fails with `invite_expired`.
      responses:
        '200':
          description: The invite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommunityInvitePreview' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    CommunityInput:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    Community:
      description: '`invite` is the group’s unexpired link, and only its admins receive it.'
      type: object
      required: [id, name, otherGroupNames]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        otherGroupNames: { type: array, items: { type: string } }
        invite: { $ref: '#/components/schemas/CommunityInvite' }
    CommunityInvite:
      type: object
      required: [token, url, expiresAt]
      properties:
        token: { type: string }
        url: { type: string, description: 'The app address followed by `/community/{token}`.' }
        expiresAt: { type: string, format: date-time }
    CommunityInvitePreview:
      type: object
      required: [communityId, communityName, inviterGroupName]
      properties:
        communityId: { $ref: '#/components/schemas/Id' }
        communityName: { type: string }
        inviterGroupName: { type: string }
