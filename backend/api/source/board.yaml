paths:
  /groups/{groupId}/posts:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listPosts
      summary: List the posts of a group, or of its community, newest first.
      parameters:
        - name: audience
          in: query
          description: '`family` when absent.'
          schema: { $ref: '#/components/schemas/Audience' }
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createPost
      summary: Write a post. Repeating the request with the same `id` returns the first result, or 409 if `audience` differs.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostCreation' }
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{postId}:
    parameters:
      - { name: postId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    get:
      operationId: getPost
      summary: Read a post.
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updatePost
      summary: Replace a post's text and photos (its author).
      description: The audience is fixed, because the comments were written for it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '204': { description: The post is saved. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePost
      summary: Delete a post with its photos and comments (its author).
      responses:
        '204': { description: The post is deleted. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Audience:
      type: string
      enum: [family, community]
    PostInput:
      description: A post needs text or a photo.
      type: object
      required: [body]
      properties:
        body: { type: string, maxLength: 5000 }
        photoKeys: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/StorageKey' } }
    PostCreation:
      allOf:
        - $ref: '#/components/schemas/PostInput'
        - type: object
          required: [id, audience]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            audience: { $ref: '#/components/schemas/Audience' }
    Post:
      type: object
      required: [id, audience, author, body, photoKeys, reactions, commentCount, edited, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        audience: { $ref: '#/components/schemas/Audience' }
        author: { $ref: '#/components/schemas/Author' }
        body: { type: string }
        photoKeys: { type: array, items: { $ref: '#/components/schemas/StorageKey' } }
        reactions: { type: array, items: { $ref: '#/components/schemas/ReactionCount' } }
        commentCount: { type: integer }
        edited: { type: boolean }
        createdAt: { type: string, format: date-time }
    PostPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string }
