paths:
  /groups/{groupId}/properties:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listProperties
      summary: List a group's properties, archived ones included, oldest first.
      responses:
        '200':
          description: The properties.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Property' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createProperty
      summary: Add a property (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PropertyInput' }
      responses:
        '201':
          description: The new property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{propertyId}:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    put:
      operationId: updateProperty
      summary: Replace a property's details (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PropertyInput' }
      responses:
        '200':
          description: The updated property.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Property' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteProperty
      summary: Delete a property without confirmed bookings (admin).
      responses:
        '204': { description: The property is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{propertyId}/archived:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    put:
      operationId: setPropertyArchived
      summary: Archive or restore a property (admin). It keeps its bookings and takes no new nights.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [archived]
              properties:
                archived: { type: boolean }
      responses:
        '204': { description: The state is saved. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    PropertyId:
      { name: propertyId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  schemas:
    PropertyInput:
      description: '`latitude` and `longitude` are both present or both absent.'
      type: object
      required: [name, color, timezone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        color: { type: string, pattern: '^#[0-9a-fA-F]{6}$', x-format-message: Choose a colour. }
        timezone: { type: string, maxLength: 100, description: An IANA time zone name. }
        latitude: { type: number, format: double, minimum: -90, maximum: 90 }
        longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Property:
      type: object
      required:
        [id, groupId, name, color, timezone, currentDate, utcOffsetMinutes, archived, hasBookings]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        groupId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        color: { type: string }
        timezone: { type: string }
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
        currentDate: { $ref: '#/components/schemas/Date' }
        utcOffsetMinutes:
          type: integer
          description: The current offset east of UTC, which tells a client when currentDate ends.
        archived: { type: boolean }
        hasBookings: { type: boolean, description: True when it can be archived but not deleted. }
