package weather

// ValidForecastJSON is exported for the tests of package weather_test.
const ValidForecastJSON = `{
	"days": [{
		"date": "2027-03-01", "condition": "snow", "minTemperature": -8.5, "maxTemperature": 0,
		"precipitationProbability": 80, "uvIndex": 1.5, "sunrise": "2027-03-01T06:55", "sunset": "2027-03-01T18:04"
	}],
	"hours": [{
		"time": "2027-03-01T07:00", "condition": "cloudy", "isNight": false,
		"temperature": -6.2, "precipitation": 0, "windSpeed": 14, "humidity": 81
	}]
}`
