paths:
  /groups/{groupId}/bookings:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listBookings
      summary: List confirmed bookings by check-in.
      description: >-
        Includes each booking that has a day, its check-out day included, from `from` through `to`.
        The range is at most two years.
      parameters:
        - {
            name: from,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/QueryDate' },
          }
        - {
            name: to,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/QueryDate' },
          }
      responses:
        '200':
          description: The bookings.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createBooking
      summary: Create a booking. Repeating the request with the same `id` returns the first result.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingCreation' }
      responses:
        '201':
          description: The confirmed booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/booking-quotes:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    post:
      operationId: quoteBooking
      summary: Run the checks of a save without storing anything.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingQuoteInput' }
      responses:
        '200':
          description: The result of the checks.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingQuote' }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{bookingId}:
    parameters:
      - { name: bookingId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    get:
      operationId: getBooking
      summary: Read a confirmed or cancelled booking.
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateBooking
      summary: Replace a booking's details (its owner or an admin). A stale `version` gets 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingUpdate' }
      responses:
        '200':
          description: The updated booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: cancelBooking
      summary: Cancel a booking (an admin, or its owner through the check-in day).
      responses:
        '200':
          description: The cancelled booking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    BookingInput:
      description: >-
        `userId` is the owner: by default the caller for a new booking, and unchanged for an edit.
        Only an admin names another member.
      type: object
      required: [propertyId, checkIn, checkOut, guests]
      properties:
        propertyId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        checkIn: { $ref: '#/components/schemas/Date' }
        checkOut: { $ref: '#/components/schemas/Date' }
        guests: { type: integer, minimum: 1, maximum: 99 }
        note: { type: string, maxLength: 500 }
        extras: { $ref: '#/components/schemas/ExtraSelection' }
    BookingCreation:
      allOf:
        - $ref: '#/components/schemas/BookingInput'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
    BookingUpdate:
      allOf:
        - $ref: '#/components/schemas/BookingInput'
        - type: object
          required: [version]
          properties:
            version: { type: integer, description: The version that the edit started from. }
    BookingQuoteInput:
      description: '`bookingId` makes it the quote for an edit of that booking.'
      allOf:
        - $ref: '#/components/schemas/BookingInput'
        - type: object
          properties:
            bookingId: { $ref: '#/components/schemas/Id' }
    BookingQuote:
      description: '`violation` is the 422 error that a save would get.'
      type: object
      properties:
        violation: { $ref: '#/components/schemas/Error' }
        estimate: { $ref: '#/components/schemas/Estimate' }
        seasons:
          type: array
          items: { $ref: '#/components/schemas/SeasonUsage' }
          x-go-type-skip-optional-pointer: true
    Booking:
      type: object
      required:
        [id, propertyId, userId, userDisplayName, checkIn, checkOut, guests, note, status, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        propertyId: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        userDisplayName: { type: string }
        checkIn: { $ref: '#/components/schemas/Date' }
        checkOut: { $ref: '#/components/schemas/Date' }
        guests: { type: integer }
        note: { type: string }
        estimate: { $ref: '#/components/schemas/Estimate' }
        status: { type: string, enum: [confirmed, cancelled] }
        version: { type: integer, description: Increases with every change. }
