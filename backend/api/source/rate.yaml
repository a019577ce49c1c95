paths:
  /currencies:
    get:
      operationId: listCurrencies
      summary: List the accepted currencies, the ten major ones first.
      responses:
        '200':
          description: The currency codes.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Currency' } }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{groupId}/rates:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listRates
      summary: List the rate and extras of each property that has a rate.
      responses:
        '200':
          description: The rates.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Rate' } }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{propertyId}/rate:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    put:
      operationId: setRate
      summary: Set the rate for new bookings (financial admin).
      description: A change of currency applies to the property's extras too, and converts nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RateInput' }
      responses:
        '204': { description: The rate is saved. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRate
      summary: Delete a rate and its extras (financial admin). Bookings keep their charges.
      responses:
        '204': { description: The property has no rate. }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{propertyId}/extras:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    post:
      operationId: createExtra
      summary: Add one of at most 20 extras to a property that has a rate (financial admin).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExtraInput' }
      responses:
        '201':
          description: The new extra.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Extra' }
        default: { $ref: '#/components/responses/Failure' }
  /extras/{extraId}:
    parameters:
      - { name: extraId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    put:
      operationId: updateExtra
      summary: Replace an extra's details (financial admin). Bookings that have it keep their copy.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExtraInput' }
      responses:
        '200':
          description: The updated extra.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Extra' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteExtra
      summary: Delete an extra (financial admin). Bookings that have it keep their copy.
      responses:
        '204': { description: The extra is deleted. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Amount:
      description: An exact decimal with as many fraction digits as its currency has.
      type: string
      pattern: '^-?\d+(\.\d+)?$'
      example: '450.00'
    AmountInput:
      description: An exact decimal that is a whole number of its currency's minor unit.
      type: string
      pattern: '^\d{1,9}(\.\d{1,9})?$'
      example: '12.5'
      x-format-message: Enter an amount from 0 to 999,999,999.
    Currency:
      description: An ISO 4217 code.
      type: string
      pattern: '^[A-Z]{3}$'
      x-format-message: Choose a currency.
    RateInput:
      type: object
      required: [nightly, currency]
      properties:
        nightly: { $ref: '#/components/schemas/AmountInput' }
        currency: { $ref: '#/components/schemas/Currency' }
    Rate:
      type: object
      required: [propertyId, nightly, currency, extras]
      properties:
        propertyId: { $ref: '#/components/schemas/Id' }
        nightly: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        extras: { type: array, items: { $ref: '#/components/schemas/Extra' } }
    ExtraUnit:
      type: string
      enum: [perStay, perNight]
    ExtraInput:
      description: '`price` is in the currency of the rate.'
      type: object
      required: [name, price, unit]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        price: { $ref: '#/components/schemas/AmountInput' }
        unit: { $ref: '#/components/schemas/ExtraUnit' }
    Extra:
      type: object
      required: [id, name, price, unit]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        price: { $ref: '#/components/schemas/Amount' }
        unit: { $ref: '#/components/schemas/ExtraUnit' }
    ExtraSelection:
      description: Without it, an edit at the same property keeps the booking's extras.
      type: array
      maxItems: 100
      items: { $ref: '#/components/schemas/ExtraQuantity' }
    ExtraQuantity:
      type: object
      required: [extraId, qty]
      properties:
        extraId: { $ref: '#/components/schemas/Id' }
        qty: { type: integer, minimum: 1, maximum: 99 }
    Estimate:
      description: >-
        The itemised cost of a booking, at the unit prices that it was made with. It is absent from
        lists, from a booking that is cancelled or has no price, and for a reader who is not the
        owner, an admin or a financial admin.
      type: object
      required: [amount, currency, nightCount, nightly, nightsAmount, extras]
      properties:
        amount: { $ref: '#/components/schemas/Amount' }
        currency: { $ref: '#/components/schemas/Currency' }
        nightCount: { type: integer }
        nightly: { $ref: '#/components/schemas/Amount' }
        nightsAmount: { $ref: '#/components/schemas/Amount' }
        extras: { type: array, items: { $ref: '#/components/schemas/EstimateExtra' } }
    EstimateExtra:
      type: object
      required: [extraId, name, price, unit, qty, amount]
      properties:
        extraId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        price: { $ref: '#/components/schemas/Amount' }
        unit: { $ref: '#/components/schemas/ExtraUnit' }
        qty: { type: integer }
        amount: { $ref: '#/components/schemas/Amount' }
