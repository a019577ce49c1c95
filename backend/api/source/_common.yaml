openapi: 3.0.3
info:
  title: Kinstay API
  version: 1.0.0
  description: >-
    A failure is an `Error` with one of these statuses: 401 no session, 403 missing role, 404 absent
    or in another group, 409 stale edit, 413 too large, 422 rule or validation, 429 rate limit, 503
    a service that the server depends on is unavailable.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the server can reach its database.
      security: []
      responses:
        '204': { description: The server is healthy. }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Failure:
      description: The request failed and nothing was stored.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A stable identifier such as `overlap`. }
        message: { type: string, description: Text for the user. }
        field: { type: string, description: The dot-separated path of the request field at fault. }
    Id:
      type: string
      format: uuid
    Name:
      description: One line of text. The server trims it and collapses white space.
      type: string
      maxLength: 100
      pattern: '[^\p{Z}\p{C}]'
      x-format-message: This can’t be empty.
    Date:
      description: A date on the property's calendar.
      type: string
      format: date
      pattern: '^(19|20|21)\d\d-'
      x-format-message: Choose a date between 1900 and 2199.
      x-go-type: civil.Date
      x-go-type-import: { path: cloud.google.com/go/civil }
    QueryDate:
      description: A `Date` in a query string, which the Go generator cannot bind to its date type.
      type: string
      format: date
      pattern: '^(19|20|21)\d\d-'
      x-format-message: Choose a date between 1900 and 2199.
    LocalDateTime:
      description: A wall-clock time at the property, without an offset.
      type: string
      pattern: '^(19|20|21)\d\d-\d\d-\d\dT\d\d:\d\d$'
      example: '2027-03-01T09:00'
      x-format-message: Choose a date and time between 1900 and 2199.
