paths:
  /groups:
    get:
      operationId: listGroups
      summary: List the caller's groups by name.
      responses:
        '200':
          description: The groups.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Group' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createGroup
      summary: Create a group with the caller as its admin.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupInput' }
      responses:
        '201':
          description: The new group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    patch:
      operationId: updateGroup
      summary: Rename a group (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupInput' }
      responses:
        '200':
          description: The renamed group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/members:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listMembers
      summary: List a group's active members by name.
      responses:
        '200':
          description: The members.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/members/{userId}/roles:
    parameters:
      - $ref: '#/components/parameters/GroupId'
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: setMemberRoles
      summary: Replace a member's roles (admin). Demoting the last admin fails with `last_admin`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberRoles' }
      responses:
        '204': { description: The roles are saved. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    GroupId:
      { name: groupId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    UserId: { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  schemas:
    Role:
      type: string
      enum: [admin, propertyAdmin, financialAdmin]
    GroupInput:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    Group:
      description: A group with the caller's own roles in it.
      type: object
      required: [id, name, roles, propertyAdminOf]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        propertyAdminOf: { type: array, items: { $ref: '#/components/schemas/Id' } }
    MemberRoles:
      description: The `propertyAdmin` role needs at least one property in `propertyAdminOf`.
      type: object
      required: [roles, propertyAdminOf]
      properties:
        roles: { type: array, maxItems: 3, items: { $ref: '#/components/schemas/Role' } }
        propertyAdminOf: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/Id' } }
    Member:
      type: object
      required: [userId, displayName, email, roles, propertyAdminOf]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        avatarUrl: { $ref: '#/components/schemas/AvatarUrl' }
        email: { type: string }
        roles: { type: array, items: { $ref: '#/components/schemas/Role' } }
        propertyAdminOf: { type: array, items: { $ref: '#/components/schemas/Id' } }
