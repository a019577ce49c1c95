paths:
  /groups/{groupId}/calendar-feed:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: getCalendarFeed
      summary: Read the address of the caller's personal feed of the group's bookings.
      responses:
        '200':
          description: The feed, whose address stays the same until it is regenerated.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: regenerateCalendarFeed
      summary: Give the caller's feed a new secret, which ends the old address.
      responses:
        '200':
          description: The feed at its new address.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CalendarFeed' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/calendar-feed/events:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listCalendarEvents
      summary: List the feed's events from a year ago on, for a phone that cannot subscribe to it.
      responses:
        '200':
          description: The events by start date.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/CalendarEvent' } }
        default: { $ref: '#/components/responses/Failure' }
  /calendar-feeds/{secret}/kinstay.ics:
    parameters:
      - { name: secret, in: path, required: true, schema: { type: string } }
    get:
      operationId: downloadCalendarFeed
      summary: Read every confirmed booking of a group as iCalendar.
      description: A regenerated secret, or that of a removed member, gets 404.
      security: []
      responses:
        '200':
          description: The calendar.
          content:
            text/calendar; charset=utf-8:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    CalendarFeed:
      type: object
      required: [url]
      properties:
        url: { type: string }
    CalendarEvent:
      description: An all-day event. `endDate` is exclusive, so it is the day after check-out.
      type: object
      required: [title, description, startDate, endDate]
      properties:
        title: { type: string }
        description: { type: string }
        startDate: { $ref: '#/components/schemas/Date' }
        endDate: { $ref: '#/components/schemas/Date' }
