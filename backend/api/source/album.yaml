paths:
  /groups/{groupId}/albums:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listAlbums
      summary: List a group's albums by year, newest first.
      responses:
        '200':
          description: The albums.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Album' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createAlbum
      summary: Create an empty album.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlbumInput' }
      responses:
        '201':
          description: The new album.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Album' }
        default: { $ref: '#/components/responses/Failure' }
  /albums/{albumId}:
    parameters:
      - $ref: '#/components/parameters/AlbumId'
    get:
      operationId: getAlbum
      summary: Read an album.
      responses:
        '200':
          description: The album.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Album' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateAlbum
      summary: Change an album's title and year (its creator or an admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AlbumInput' }
      responses:
        '204': { description: The album is saved. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAlbum
      summary: Delete an album and its photos (an admin, or its creator if every photo is theirs).
      responses:
        '204': { description: The album is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /albums/{albumId}/photos:
    parameters:
      - $ref: '#/components/parameters/AlbumId'
    get:
      operationId: listPhotos
      summary: List the photos of an album that the caller can see, most recently added first.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of photos.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: addPhoto
      summary: Add an upload to an album. Repeating the request returns the first result.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoInput' }
      responses:
        '201':
          description: The photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getPhoto
      summary: Read a photo.
      responses:
        '200':
          description: The photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePhoto
      summary: Delete a photo (its uploader or an admin).
      responses:
        '204': { description: The photo is deleted. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    AlbumId:
      { name: albumId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    PhotoId:
      { name: photoId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  schemas:
    AlbumInput:
      type: object
      required: [title, year]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        year: { type: integer, minimum: 1850, maximum: 2199 }
    Album:
      description: The count and the cover leave out photos that the caller cannot see.
      type: object
      required: [id, title, year, photoCount, canEdit, canDelete]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        year: { type: integer }
        photoCount: { type: integer }
        coverKey: { $ref: '#/components/schemas/StorageKey' }
        canEdit: { type: boolean }
        canDelete: { type: boolean }
    PhotoInput:
      type: object
      required: [storageKey]
      properties:
        storageKey: { $ref: '#/components/schemas/StorageKey' }
        takenAt: { $ref: '#/components/schemas/LocalDateTime' }
    Photo:
      type: object
      required:
        [
          id,
          albumId,
          uploaderId,
          uploaderDisplayName,
          storageKey,
          width,
          height,
          createdAt,
          reactions,
          commentCount,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        albumId: { $ref: '#/components/schemas/Id' }
        uploaderId: { $ref: '#/components/schemas/Id' }
        uploaderDisplayName: { type: string }
        storageKey: { $ref: '#/components/schemas/StorageKey' }
        width: { type: integer }
        height: { type: integer }
        takenAt: { $ref: '#/components/schemas/LocalDateTime' }
        createdAt: { type: string, format: date-time }
        reactions: { type: array, items: { $ref: '#/components/schemas/ReactionCount' } }
        commentCount: { type: integer }
    PhotoPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        nextCursor: { type: string }
