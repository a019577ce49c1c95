paths:
  /properties/{propertyId}/weather:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    get:
      operationId: getWeather
      summary: Get a property's forecast, which the server caches for 30 minutes.
      description: >-
        Fails with 422 `location_missing` for a property without a location, and with 503 when the
        forecast source fails and no forecast is cached for the property's current location.
      responses:
        '200':
          description: The latest forecast.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Weather' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Weather:
      description: A forecast, with the location and time zone for which it was fetched.
      type: object
      required: [latitude, longitude, timezone, utcOffsets, fetchedAt, isStale, forecast]
      properties:
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
        timezone: { type: string }
        utcOffsets:
          description: >-
            The offset at `fetchedAt`, then the next one if there is any. An offline client finds
            the current hour of the forecast with them.
          type: array
          minItems: 1
          items: { $ref: '#/components/schemas/UtcOffset' }
        fetchedAt: { type: string, format: date-time }
        isStale: { type: boolean, description: True when the source failed to refresh it. }
        forecast: { $ref: '#/components/schemas/Forecast' }
    UtcOffset:
      type: object
      required: [startsAt, minutes]
      properties:
        startsAt: { type: string, format: date-time }
        minutes: { type: integer, description: Positive east of Greenwich. }
    Forecast:
      description: >-
        The response that the server expects from `GET FORECAST_URL?latitude=&longitude=&timezone=`,
        within 3 seconds and 1 MB. Dates and times are local to `timezone`. An unknown value is
        omitted; the server reads `null` as omitted.
      type: object
      additionalProperties: false
      required: [days, hours]
      properties:
        days:
          description: In ascending order from today. The app shows seven.
          type: array
          minItems: 1
          maxItems: 16
          items: { $ref: '#/components/schemas/ForecastDay' }
        hours:
          description: In ascending order from the start of today. It may end before `days` does.
          type: array
          maxItems: 400
          items: { $ref: '#/components/schemas/ForecastHour' }
    ForecastDay:
      type: object
      additionalProperties: false
      required: [date]
      properties:
        date: { $ref: '#/components/schemas/Date' }
        condition: { $ref: '#/components/schemas/WeatherCondition' }
        minTemperature: { $ref: '#/components/schemas/Celsius' }
        maxTemperature: { $ref: '#/components/schemas/Celsius' }
        precipitationProbability: { $ref: '#/components/schemas/Percentage' }
        uvIndex:
          { type: number, format: double, minimum: 0, maximum: 50, description: The day's peak. }
        sunrise: { $ref: '#/components/schemas/LocalDateTime' }
        sunset: { $ref: '#/components/schemas/LocalDateTime' }
        polar:
          description: Present when the sun does not set (`day`) or does not rise (`night`).
          type: string
          enum: [day, night]
    ForecastHour:
      type: object
      additionalProperties: false
      required: [time]
      properties:
        time: { $ref: '#/components/schemas/LocalDateTime' }
        condition: { $ref: '#/components/schemas/WeatherCondition' }
        isNight: { type: boolean }
        temperature: { $ref: '#/components/schemas/Celsius' }
        precipitation:
          description: Millimetres of water, as rain or snow, until the next entry.
          type: number
          format: double
          minimum: 0
          maximum: 500
        windSpeed: { type: number, format: double, minimum: 0, maximum: 500, description: In km/h. }
        humidity: { $ref: '#/components/schemas/Percentage' }
    WeatherCondition:
      type: string
      enum: [clear, partlyCloudy, cloudy, fog, drizzle, rain, sleet, snow, thunderstorm]
    Celsius: { type: number, format: double, minimum: -100, maximum: 60 }
    Percentage: { type: number, format: double, minimum: 0, maximum: 100 }
