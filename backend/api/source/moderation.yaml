paths:
  /content/{targetType}/{targetId}/reports:
    parameters:
      - $ref: '#/components/parameters/TargetType'
      - $ref: '#/components/parameters/TargetId'
    post:
      operationId: createReport
      summary: Report someone else's content to the admins of its author's group.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: The content is reported and hidden from the caller. }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/reports:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listReports
      summary: List a group's open reports, oldest first (admin).
      responses:
        '200':
          description: The reports.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{reportId}:
    parameters:
      - { name: reportId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    patch:
      operationId: resolveReport
      summary: Close every open report on the same content (admin). `removed` hides it for everyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [status]
              properties:
                status: { $ref: '#/components/schemas/ReportResolution' }
      responses:
        '204': { description: The reports are closed. }
        default: { $ref: '#/components/responses/Failure' }
  /blocks:
    get:
      operationId: listBlockedUsers
      summary: List the people whom the caller has blocked, by name.
      responses:
        '200':
          description: The blocked people.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
        default: { $ref: '#/components/responses/Failure' }
  /blocks/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: blockUser
      summary: Block a member of one of the caller's groups, or an author whom the caller can see.
      responses:
        '204': { description: The person is blocked. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unblockUser
      summary: Unblock a person.
      responses:
        '204': { description: The person is not blocked. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ReportInput:
      type: object
      required: [reason]
      properties:
        reason:
          type: string
          maxLength: 500
          pattern: '[^\p{Z}\p{C}]'
          x-format-message: Say what’s wrong, so that an admin can decide.
    ReportResolution:
      type: string
      enum: [kept, removed]
    Report:
      description: '`author`, `body` and `photoKeys` are those of the reported content.'
      type: object
      required: [id, targetType, author, body, photoKeys, reason, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/ContentType' }
        author: { $ref: '#/components/schemas/Author' }
        body: { type: string }
        photoKeys: { type: array, items: { $ref: '#/components/schemas/StorageKey' } }
        reason: { type: string }
        reporterName:
          type: string
          description: Absent for a reporter from another group, and when the caller is the `author`.
        createdAt: { type: string, format: date-time }
    BlockedUser:
      type: object
      required: [id, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
