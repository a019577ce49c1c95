paths:
  /me/notification-preferences:
    get:
      operationId: getNotificationSettings
      summary: Read the caller's preference for every event, and the properties that they follow.
      responses:
        '200':
          description: The settings, which apply in all of the caller's groups.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/Failure' }
  /me/notification-preferences/{event}:
    parameters:
      - name: event
        in: path
        required: true
        schema: { $ref: '#/components/schemas/NotificationEvent' }
    put:
      operationId: setNotificationPreference
      summary: Choose the channels on which the caller receives an event.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationChannels' }
      responses:
        '204': { description: The preference is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{propertyId}/followed:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    put:
      operationId: setPropertyFollowed
      summary: Choose whether the caller receives `newBooking` for other members' bookings here.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [followed]
              properties:
                followed: { type: boolean }
      responses:
        '204': { description: The choice is stored. }
        default: { $ref: '#/components/responses/Failure' }
  /devices:
    post:
      operationId: registerDevice
      summary: Set the push token of the caller's session.
      description: >-
        The token replaces the session's earlier one, leaves any other session, and is deleted with
        the session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Device' }
      responses:
        '204': { description: The device is registered. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    NotificationEvent:
      type: string
      enum: [newBooking, turnOpen, dayBefore, boardPost, comment]
    NotificationChannels:
      type: object
      required: [email, push]
      properties:
        email: { type: boolean }
        push: { type: boolean }
    NotificationPreference:
      allOf:
        - $ref: '#/components/schemas/NotificationChannels'
        - type: object
          required: [event]
          properties:
            event: { $ref: '#/components/schemas/NotificationEvent' }
    NotificationSettings:
      type: object
      required: [preferences, propertyIds, pushAvailable]
      properties:
        preferences: { type: array, items: { $ref: '#/components/schemas/NotificationPreference' } }
        propertyIds:
          description: The properties that the caller follows.
          type: array
          items: { $ref: '#/components/schemas/Id' }
        pushAvailable: { type: boolean, description: False when the server has no push sender. }
    Device:
      type: object
      required: [token, platform]
      properties:
        token:
          description: The APNs or FCM device token.
          type: string
          maxLength: 2000
          pattern: '^[!-~]+$'
        platform: { type: string, enum: [ios, android] }
