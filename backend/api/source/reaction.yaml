paths:
  /content/{targetType}/{targetId}/reactions/{emoji}:
    parameters:
      - $ref: '#/components/parameters/TargetType'
      - $ref: '#/components/parameters/TargetId'
      - { name: emoji, in: path, required: true, schema: { $ref: '#/components/schemas/Emoji' } }
    put:
      operationId: addReaction
      summary: React to a post, photo or comment. Repeating it changes nothing.
      responses:
        '204': { description: The reaction is stored. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeReaction
      summary: Remove the caller's reaction. Repeating it changes nothing.
      responses:
        '204': { description: The reaction is removed. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Emoji:
      type: string
      enum: ['👍', '❤️', '😂', '😮', '😢', '🎉']
      x-enum-varnames: [ThumbsUp, Heart, Laughing, Surprised, Sad, Party]
    ReactionCount:
      description: An item's counts are listed in the order in which each emoji was first used.
      type: object
      required: [emoji, count, hasReacted]
      properties:
        emoji: { $ref: '#/components/schemas/Emoji' }
        count: { type: integer }
        hasReacted: { type: boolean, description: Whether `count` includes the caller. }
