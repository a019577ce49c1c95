paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Store photos and return their storage keys, in order.
      description: >-
        Each file is a JPEG or PNG of at most 10 MB with a long edge of at most 2048 px. It is
        stored as an upright JPEG without metadata. An upload that is not attached to anything
        within a day is deleted.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [files]
              properties:
                files:
                  type: array
                  minItems: 1
                  maxItems: 20
                  items: { type: string, format: binary }
      responses:
        '201':
          description: The uploads.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Upload' } }
        default: { $ref: '#/components/responses/Failure' }
  /media/{key}:
    parameters:
      - { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/StorageKey' } }
    get:
      operationId: getMedia
      summary: Read a photo as its uploader, or as someone who can see what it is attached to.
      parameters:
        - { name: size, in: query, schema: { $ref: '#/components/schemas/MediaSize' } }
      responses:
        '200':
          description: The photo, at full size by default. It is privately cacheable.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    StorageKey:
      description: Identifies an upload. A newly attached key must be the caller's own upload.
      type: string
      format: uuid
    MediaSize:
      description: A thumbnail has a short edge of at most 480 px.
      type: string
      enum: [full, thumbnail]
    AvatarUrl:
      description: A path on this server. Reading it needs a session.
      type: string
      example: /media/7d3f5c0e-6a41-4b8e-9d57-2f0c1b9a8e64?size=thumbnail
    Upload:
      type: object
      required: [storageKey, width, height]
      properties:
        storageKey: { $ref: '#/components/schemas/StorageKey' }
        width: { type: integer }
        height: { type: integer }
