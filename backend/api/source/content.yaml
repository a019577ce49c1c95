components:
  parameters:
    TargetType:
      name: targetType
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ContentType' }
    TargetId:
      { name: targetId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    PageCursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }
  schemas:
    ContentType:
      description: >-
        Content is visible to its audience, a group or a community. It is left out of every response
        and event once an admin has removed it, and for a user who reported it or blocked its
        author.
      type: string
      enum: [post, photo, comment]
    Author:
      description: All that a linked group learns about a person.
      type: object
      required: [id, displayName, groupName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        avatarUrl: { $ref: '#/components/schemas/AvatarUrl' }
        groupName: { type: string }
