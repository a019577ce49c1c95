package climate

import (
	"math"
	"time"

	"cloud.google.com/go/civil"
	"github.com/nathan-osman/go-sunrise"

	"kinstay/internal/api"
	"kinstay/internal/weather"
)

// solarDay has either polar, or sunrise and sunset.
type solarDay struct {
	sunrise         *api.LocalDateTime
	sunset          *api.LocalDateTime
	polar           *api.ForecastDayPolar
	clearSkyUVIndex float64
}

func computeSolarDay(location weather.Location, date civil.Date) solarDay {
	noon := location.Timezone.ToInstant(civil.DateTime{Date: date, Time: civil.Time{Hour: 12}})
	noonElevation := max(sunrise.Elevation(location.Latitude, location.Longitude, noon.UTC()), 0)
	day := solarDay{clearSkyUVIndex: 12 * math.Pow(math.Sin(noonElevation*sunrise.Degree), 2.4)}

	// Near the date line, the solar date differs from the calendar date.
	year, month, dayOfMonth := toSolarTime(location, noon).Date()
	riseTime, setTime := sunrise.SunriseSunset(location.Latitude, location.Longitude, year, month, dayOfMonth)
	switch {
	case !riseTime.IsZero():
		day.sunrise = new(location.Timezone.FormatLocalDateTime(riseTime))
		day.sunset = new(location.Timezone.FormatLocalDateTime(setTime))
	case isSunUp(location, noon):
		day.polar = new(api.ForecastDayPolarDay)
	default:
		day.polar = new(api.ForecastDayPolarNight)
	}
	return day
}

func isSunUp(location weather.Location, instant time.Time) bool {
	return sunrise.Elevation(location.Latitude, location.Longitude, instant.UTC()) > 0
}

// toSolarTime returns instant in mean solar time, which is four minutes later per degree east.
func toSolarTime(location weather.Location, instant time.Time) time.Time {
	return instant.In(time.FixedZone("", int(location.Longitude*4*60)))
}
