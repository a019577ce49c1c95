paths:
  /groups/{groupId}/contacts:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listContacts
      summary: List the contacts of all of a group's properties, by name.
      responses:
        '200':
          description: The contacts.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Contact' } }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{propertyId}/contacts:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    post:
      operationId: createContact
      summary: Add a contact (admin, or admin of the property).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactInput' }
      responses:
        '201':
          description: The new contact.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Failure' }
  /contacts/{contactId}:
    parameters:
      - $ref: '#/components/parameters/ContactId'
    put:
      operationId: updateContact
      summary: Replace a contact's details (admin, or admin of the property).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactInput' }
      responses:
        '204': { description: The contact is updated. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteContact
      summary: Delete a contact and its visits (admin, or admin of the property).
      responses:
        '204': { description: The contact is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /contacts/{contactId}/visits:
    parameters:
      - $ref: '#/components/parameters/ContactId'
    get:
      operationId: listVisits
      summary: List a contact's visits, latest first, 50 to a page.
      parameters:
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { type: string }
      responses:
        '200':
          description: One page of visits.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createVisit
      summary: Record a visit (any member).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitInput' }
      responses:
        '201':
          description: The new visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: '#/components/responses/Failure' }
  /visits/{visitId}:
    parameters:
      - { name: visitId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: updateVisit
      summary: Replace a visit's date and note (its author, an admin, or admin of the property).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitInput' }
      responses:
        '204': { description: The visit is updated. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteVisit
      summary: Delete a visit (its author, an admin, or admin of the property).
      responses:
        '204': { description: The visit is deleted. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    ContactId:
      { name: contactId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
  schemas:
    ContactInput:
      type: object
      required: [name, trade, phone, notes]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        trade: { type: string, maxLength: 100 }
        phone:
          description: Empty, or one number in any usual notation with an optional extension.
          type: string
          maxLength: 100
        notes: { type: string, maxLength: 2000 }
    Contact:
      type: object
      required: [id, propertyId, name, trade, phone, notes, recentVisits]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        propertyId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        trade: { type: string }
        phone: { type: string, description: As it was typed. }
        phoneUri: { type: string, description: 'The `tel:` URI that dials a non-empty `phone`.' }
        notes: { type: string }
        recentVisits:
          description: The first 10 of `listVisits`.
          type: array
          items: { $ref: '#/components/schemas/Visit' }
    VisitInput:
      description: "`date` is not after the property's current date."
      type: object
      required: [date, note]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        note: { type: string, maxLength: 2000 }
    Visit:
      description: '`userId` and `displayName` are those of the person who recorded it.'
      type: object
      required: [id, contactId, date, userId, displayName, note]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        contactId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/Date' }
        userId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        note: { type: string }
    VisitPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Visit' } }
        nextCursor: { type: string }
