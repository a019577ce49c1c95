// Package climate generates a plausible forecast for any location and season. The weather is a
// function of the location and the time alone, so successive forecasts agree.
package climate

import (
	"math"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/weather"
)

// dayCount leaves a full week in a forecast that is read after midnight.
const dayCount = 8

// GenerateForecast returns the forecast that starts on the date of now at location.
func GenerateForecast(location weather.Location, now time.Time) api.Forecast {
	var forecast api.Forecast
	today := location.Timezone.ToWallTime(now).Date
	for dayIndex := range dayCount {
		date := today.AddDays(dayIndex)
		samples := sampleDay(location, date)
		forecast.Days = append(forecast.Days, summarizeDay(location, date, samples))
		for _, hour := range samples {
			forecast.Hours = append(forecast.Hours, toAPIHour(location, hour))
		}
	}
	return forecast
}

// sampleDay returns one sample for each hour of date, which has 23 or 25 at a DST change.
func sampleDay(location weather.Location, date civil.Date) []sample {
	start := location.Timezone.ToInstant(civil.DateTime{Date: date})
	end := location.Timezone.ToInstant(civil.DateTime{Date: date.AddDays(1)})
	return lo.Times(int(end.Sub(start).Hours()), func(hourIndex int) sample {
		return sampleWeather(location, start.Add(time.Duration(hourIndex)*time.Hour))
	})
}

func summarizeDay(location weather.Location, date civil.Date, samples []sample) api.ForecastDay {
	temperatures := lo.Map(samples, func(hour sample, _ int) float64 { return hour.temperature })
	wettestHour := lo.MaxBy(samples, func(a, b sample) bool { return a.precipitation > b.precipitation })
	cloudCover := lo.MeanBy(samples, func(hour sample) float64 { return hour.cloudCover })
	precipitationProbability := 30 * cloudCover
	if wettestHour.precipitation > 0 {
		precipitationProbability = min(50+20*wettestHour.precipitation, 100)
	}

	sun := computeSolarDay(location, date)
	return api.ForecastDay{
		Date:                     date,
		Condition:                new(classifyCondition(cloudCover, wettestHour.precipitation, wettestHour.temperature)),
		MinTemperature:           new(lo.Min(temperatures)),
		MaxTemperature:           new(lo.Max(temperatures)),
		PrecipitationProbability: new(math.Round(precipitationProbability/10) * 10),
		UvIndex:                  new(roundToTenth(sun.clearSkyUVIndex * (1 - 0.65*cloudCover))),
		Sunrise:                  sun.sunrise,
		Sunset:                   sun.sunset,
		Polar:                    sun.polar,
	}
}

func toAPIHour(location weather.Location, hour sample) api.ForecastHour {
	return api.ForecastHour{
		Time:          location.Timezone.FormatLocalDateTime(hour.instant),
		Condition:     new(classifyCondition(hour.cloudCover, hour.precipitation, hour.temperature)),
		IsNight:       new(!isSunUp(location, hour.instant.Add(30*time.Minute))),
		Temperature:   &hour.temperature,
		Precipitation: &hour.precipitation,
		WindSpeed:     &hour.windSpeed,
		Humidity:      &hour.humidity,
	}
}
