paths:
  /groups/{groupId}/booking-rules:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listBookingRules
      summary: List the booking rules of all of a group's properties, by season start.
      responses:
        '200':
          description: The rules.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/BookingRule' } }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{propertyId}/booking-rules:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    post:
      operationId: createBookingRule
      summary: Add a booking rule (admin, or admin of the property).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingRuleInput' }
      responses:
        '201':
          description: The new rule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingRule' }
        default: { $ref: '#/components/responses/Failure' }
  /booking-rules/{ruleId}:
    parameters:
      - { name: ruleId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    get:
      operationId: getBookingRule
      summary: Read a booking rule with the nights that each person holds in its season.
      responses:
        '200':
          description: The rule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingRuleDetail' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateBookingRule
      summary: Replace a booking rule (admin, or admin of the property). A stale `version` gets 409.
      description: Existing bookings stay as they are, even those that the new rule would refuse.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingRuleUpdate' }
      responses:
        '200':
          description: The updated rule.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingRule' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteBookingRule
      summary: Delete a booking rule and keep its bookings (admin, or admin of the property).
      responses:
        '204': { description: The rule is deleted. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    BookingRuleInput:
      description: >-
        The season is the nights from `seasonStart` through `seasonEnd`, at most 366, and overlaps
        no other season of the property. `pickingGroups` is in picking order. `openAllAt` is not
        before any window's end; a rule without picking groups may omit it and is then always open.
      type: object
      required: [name, seasonStart, seasonEnd, pickingGroups]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        seasonStart: { $ref: '#/components/schemas/Date' }
        seasonEnd: { $ref: '#/components/schemas/Date' }
        maxNightsPerPerson: { type: integer, minimum: 1, maximum: 366 }
        openAllAt: { $ref: '#/components/schemas/LocalDateTime' }
        pickingGroups:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/PickingGroupInput' }
    BookingRuleUpdate:
      allOf:
        - $ref: '#/components/schemas/BookingRuleInput'
        - type: object
          required: [version]
          properties:
            version: { type: integer, description: The version that the edit started from. }
    PickingGroupInput:
      description: >-
        The window includes `windowStart` and excludes `windowEnd`. With the `id` of one of the
        rule's picking groups it replaces that group, whose members are notified again only if the
        window starts later. Otherwise it is a new group with a new ID.
      type: object
      required: [name, memberIds, windowStart, windowEnd]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        memberIds: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Id' } }
        windowStart: { $ref: '#/components/schemas/LocalDateTime' }
        windowEnd: { $ref: '#/components/schemas/LocalDateTime' }
    BookingRule:
      type: object
      required: [id, propertyId, name, seasonStart, seasonEnd, openToAll, pickingGroups, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        propertyId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        seasonStart: { $ref: '#/components/schemas/Date' }
        seasonEnd: { $ref: '#/components/schemas/Date' }
        maxNightsPerPerson: { type: integer }
        openAllAt: { $ref: '#/components/schemas/LocalDateTime' }
        openToAll: { type: boolean, description: True when booking needs no window any more. }
        pickingGroups: { type: array, items: { $ref: '#/components/schemas/PickingGroup' } }
        version: { type: integer, description: Increases with every change. }
    BookingRuleDetail:
      allOf:
        - $ref: '#/components/schemas/BookingRule'
        - type: object
          required: [memberNights]
          properties:
            memberNights:
              description: Those who hold nights in the season, former members included.
              type: array
              items: { $ref: '#/components/schemas/MemberNights' }
    PickingGroup:
      description: '`memberIds` can include people who have since left the group.'
      type: object
      required: [id, name, order, memberIds, windowStart, windowEnd, windowStatus]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        order: { type: integer, description: Starts at 1. }
        memberIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        windowStart: { $ref: '#/components/schemas/LocalDateTime' }
        windowEnd: { $ref: '#/components/schemas/LocalDateTime' }
        windowStatus: { type: string, enum: [upcoming, open, closed] }
    MemberNights:
      type: object
      required: [userId, displayName, nightCount]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        nightCount: { type: integer }
    SeasonUsage:
      description: >-
        A season in which a quoted booking has nights. `nightCount` is all that its owner would hold
        there after the save.
      type: object
      required: [ruleId, name, nightCount]
      properties:
        ruleId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        nightCount: { type: integer }
        maxNightsPerPerson: { type: integer }
