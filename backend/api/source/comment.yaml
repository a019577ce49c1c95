paths:
  /content/{targetType}/{targetId}/comments:
    parameters:
      - $ref: '#/components/parameters/TargetType'
      - $ref: '#/components/parameters/TargetId'
    get:
      operationId: listComments
      summary: List the comments and replies on a post or photo, oldest first.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of comments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createComment
      summary: Comment on a post or photo. Repeating the same `id` returns the first result.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentCreation' }
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Failure' }
  /comments/{commentId}:
    parameters:
      - { name: commentId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: updateComment
      summary: Replace a comment's text (its author).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentInput' }
      responses:
        '204': { description: The comment is saved. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteComment
      summary: Delete a comment and keep its replies (its author).
      responses:
        '204': { description: The comment is deleted. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    CommentInput:
      type: object
      required: [body]
      properties:
        body:
          type: string
          maxLength: 2000
          pattern: '[^\p{Z}\p{C}]'
          x-format-message: Write a comment first.
    CommentCreation:
      description: A reply to a reply joins the thread of `parentId`.
      allOf:
        - $ref: '#/components/schemas/CommentInput'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            parentId: { $ref: '#/components/schemas/Id' }
    Comment:
      description: A reply's `parentId` is its thread's first comment, which may no longer be listed.
      type: object
      required: [id, author, body, reactions, edited, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        parentId: { $ref: '#/components/schemas/Id' }
        author: { $ref: '#/components/schemas/Author' }
        body: { type: string }
        reactions: { type: array, items: { $ref: '#/components/schemas/ReactionCount' } }
        edited: { type: boolean }
        createdAt: { type: string, format: date-time }
    CommentPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string }
