paths:
  /ws:
    get:
      operationId: openEventStream
      summary: Open a WebSocket that carries one JSON `RealtimeEvent` per message.
      description: >-
        Events are not replayed. The server closes the socket when the user's memberships change or
        events may have been lost, so a client reconnects and refetches after every close.
      security:
        - queryToken: []
      responses:
        '101':
          description: The socket is open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RealtimeEvent' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    queryToken: { type: apiKey, in: query, name: token }
  schemas:
    RealtimeEventType:
      type: string
      enum:
        - album.updated
        - booking.created
        - booking.updated
        - booking.cancelled
        - bookingRule.updated
        - comment.created
        - comment.updated
        - community.updated
        - contact.updated
        - group.updated
        - guide.updated
        - ledger.updated
        - member.updated
        - post.created
        - post.updated
        - property.updated
        - rate.updated
        - report.updated
        - turn.open
    RealtimeEvent:
      type: object
      required: [type, groupId]
      properties:
        type: { $ref: '#/components/schemas/RealtimeEventType' }
        groupId: { $ref: '#/components/schemas/Id' }
        bookingId: { $ref: '#/components/schemas/Id' }
        ruleId: { $ref: '#/components/schemas/Id' }
        targetId: { $ref: '#/components/schemas/Id' }
