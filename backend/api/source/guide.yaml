paths:
  /groups/{groupId}/guides:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listGuides
      summary: List the guides of all of a group's properties with their steps, by kind and title.
      responses:
        '200':
          description: The guides.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Guide' } }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{propertyId}/guides:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    post:
      operationId: createGuide
      summary: Add a guide (admin, or admin of the property).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuideInput' }
      responses:
        '201':
          description: The new guide.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guide' }
        default: { $ref: '#/components/responses/Failure' }
  /guides/{guideId}:
    parameters:
      - $ref: '#/components/parameters/GuideId'
    put:
      operationId: updateGuide
      summary: Replace a guide (admin, or admin of the property). A stale `version` gets 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GuideUpdate' }
      responses:
        '200':
          description: The updated guide, whose guest link stays the same.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Guide' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteGuide
      summary: Delete a guide with its photos and guest link (admin, or admin of the property).
      responses:
        '204': { description: The guide is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /guides/{guideId}/guest-link:
    parameters:
      - $ref: '#/components/parameters/GuideId'
    get:
      operationId: getGuestLink
      summary: Read the address of a guide's guest page (admin, or admin of the property).
      responses:
        '200':
          description: The link, which stays the same until it is regenerated.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestLink' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: regenerateGuestLink
      summary: Give a guide a new public token (admin, or admin of the property).
      responses:
        '200':
          description: The new link. The old one no longer opens the guide or its photos.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestLink' }
        default: { $ref: '#/components/responses/Failure' }
  /guest/{publicToken}:
    parameters:
      - $ref: '#/components/parameters/PublicToken'
    get:
      operationId: getGuestPage
      summary: Read one guide's title, steps and photos as a page without scripts.
      security: []
      responses:
        '200':
          description: The guide.
          content:
            text/html:
              schema: { type: string }
        '404':
          description: A page that explains that the link no longer works.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
  /guest/{publicToken}/photos/{key}:
    parameters:
      - $ref: '#/components/parameters/PublicToken'
      - { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/StorageKey' } }
    get:
      operationId: getGuestPhoto
      summary: Read the photo of one of that guide's steps.
      security: []
      parameters:
        - { name: size, in: query, schema: { $ref: '#/components/schemas/MediaSize' } }
      responses:
        '200':
          description: The photo, at full size by default.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    GuideId:
      { name: guideId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    PublicToken: { name: publicToken, in: path, required: true, schema: { type: string } }
  schemas:
    GuideKind:
      type: string
      enum: [checkin, checkout, open, close, storm, custom]
    GuideStep:
      description: >-
        The client generates `id`, which is unique within the guide and stays the same when the step
        is edited or moved.
      type: object
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        text:
          type: string
          maxLength: 1000
          pattern: '[^\p{Z}\p{C}]'
          x-format-message: Write what to do in this step.
        photoKey: { $ref: '#/components/schemas/StorageKey' }
    GuideInput:
      type: object
      required: [kind, title, steps]
      properties:
        kind: { $ref: '#/components/schemas/GuideKind' }
        title: { $ref: '#/components/schemas/Name' }
        steps:
          description: In order.
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/GuideStep' }
    GuideUpdate:
      allOf:
        - $ref: '#/components/schemas/GuideInput'
        - type: object
          required: [version]
          properties:
            version: { type: integer, description: The version that the edit started from. }
    Guide:
      type: object
      required: [id, propertyId, kind, title, steps, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        propertyId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/GuideKind' }
        title: { type: string }
        steps: { type: array, items: { $ref: '#/components/schemas/GuideStep' } }
        version: { type: integer, description: Increases with every edit. }
    GuestLink:
      type: object
      required: [url]
      properties:
        url: { type: string }
