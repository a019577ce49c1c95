paths:
  /groups/{groupId}/balances:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listBalances
      summary: List members' balances by name.
      description: A former member is listed while a balance remains, or when `userId` names them.
      parameters:
        - $ref: '#/components/parameters/LedgerUserId'
      responses:
        '200':
          description: The members, and in `totals` the sum of their ledgers in each currency.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BalanceList' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/ledger-entries:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listLedgerEntries
      summary: List charges and payments, latest date first, 50 to a page.
      parameters:
        - $ref: '#/components/parameters/LedgerUserId'
        - { name: cursor, in: query, schema: { type: string } }
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createLedgerEntry
      summary: Record a payment or a manual charge (financial admin).
      description: Repeating the request with the same `id` returns the first result.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LedgerEntryCreation' }
      responses:
        '201':
          description: The entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerEntry' }
        default: { $ref: '#/components/responses/Failure' }
  /ledger-entries/{entryId}:
    parameters:
      - { name: entryId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: updateLedgerEntry
      summary: Correct an entry (financial admin). A booking's charge fails with `booking_charge`.
      description: A stale `version` fails with 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LedgerEntryUpdate' }
      responses:
        '200':
          description: The corrected entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerEntry' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteLedgerEntry
      summary: Delete an entry (financial admin). A booking's charge fails with `booking_charge`.
      responses:
        '204': { description: The entry is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/ledger-years:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listLedgerYears
      summary: List the years that have entries, latest first (financial admin).
      responses:
        '200':
          description: The years.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { type: integer } }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/ledger-export:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: exportLedger
      summary: Export a year's entries, earliest first (financial admin).
      parameters:
        - name: year
          in: query
          required: true
          schema: { type: integer, minimum: 1900, maximum: 2199 }
        - name: decimalComma
          in: query
          description: >-
            Writes `12,50` and separates fields with semicolons, as a spreadsheet expects in a region
            with a decimal comma.
          schema: { type: boolean }
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/payment-info:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: getPaymentInfo
      summary: Read the payment instructions, which are empty until they are set.
      responses:
        '200':
          description: The instructions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentInfo' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: setPaymentInfo
      summary: Replace the payment instructions (financial admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentInfo' }
      responses:
        '204': { description: The instructions are saved. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    LedgerUserId:
      name: userId
      in: query
      description: >-
        Selects one member's ledger; only a financial admin may name another member. Without it, a
        financial admin reads every ledger and any other member reads their own.
      schema: { $ref: '#/components/schemas/Id' }
  schemas:
    Balance:
      description: '`amount` is `charged` minus `paid`, and is negative for credit.'
      type: object
      required: [currency, amount, charged, paid]
      properties:
        currency: { $ref: '#/components/schemas/Currency' }
        amount: { $ref: '#/components/schemas/Amount' }
        charged: { $ref: '#/components/schemas/Amount' }
        paid: { $ref: '#/components/schemas/Amount' }
    MemberBalances:
      description: '`balances` has one item for each currency in which the member has entries.'
      type: object
      required: [userId, displayName, isFormerMember, balances]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        isFormerMember: { type: boolean }
        balances: { type: array, items: { $ref: '#/components/schemas/Balance' } }
    BalanceList:
      type: object
      required: [items, totals]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberBalances' } }
        totals: { type: array, items: { $ref: '#/components/schemas/Balance' } }
    LedgerEntryType:
      type: string
      enum: [charge, payment]
    LedgerEntryInput:
      description: '`userId` is a current or former member, and `amount` is more than zero.'
      type: object
      required: [userId, type, amount, currency, date]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/LedgerEntryType' }
        amount: { $ref: '#/components/schemas/AmountInput' }
        currency: { $ref: '#/components/schemas/Currency' }
        date: { $ref: '#/components/schemas/Date' }
        note: { type: string, maxLength: 200 }
    LedgerEntryCreation:
      allOf:
        - $ref: '#/components/schemas/LedgerEntryInput'
        - type: object
          required: [id]
          properties:
            id: { $ref: '#/components/schemas/Id' }
    LedgerEntryUpdate:
      allOf:
        - $ref: '#/components/schemas/LedgerEntryInput'
        - type: object
          required: [version]
          properties:
            version: { type: integer, description: The version that the edit started from. }
    LedgerEntry:
      description: A booking's charge has `booking`, and is dated on its check-in day.
      type: object
      required: [id, userId, userDisplayName, type, amount, currency, date, note, version]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        userDisplayName: { type: string }
        type: { $ref: '#/components/schemas/LedgerEntryType' }
        amount: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        date: { $ref: '#/components/schemas/Date' }
        note: { type: string }
        version: { type: integer }
        booking: { $ref: '#/components/schemas/ChargedBooking' }
    ChargedBooking:
      type: object
      required: [id, propertyId, checkIn, checkOut]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        propertyId: { $ref: '#/components/schemas/Id' }
        checkIn: { $ref: '#/components/schemas/Date' }
        checkOut: { $ref: '#/components/schemas/Date' }
    LedgerPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LedgerEntry' } }
        nextCursor: { type: string }
    PaymentInfo:
      type: object
      required: [instructions]
      properties:
        instructions: { type: string, maxLength: 2000 }
