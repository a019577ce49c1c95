package climate

import (
	"math"
	"time"

	"github.com/samber/lo"

	"kinstay/internal/api"
	"kinstay/internal/weather"
)

const (
	warmestHour = 15
	// warmestYearDay is 22 July, the peak of the northern summer.
	warmestYearDay = 203
)

// sample is the weather at one instant, in the units of the contract.
type sample struct {
	instant time.Time
	// cloudCover is between 0 and 1.
	cloudCover    float64
	temperature   float64
	precipitation float64
	windSpeed     float64
	humidity      float64
}

func sampleWeather(location weather.Location, instant time.Time) sample {
	// storminess and dailyCycle are between -1 and 1.
	storminess := computeNoise(location, instant, 110)
	dailyCycle := math.Cos(2 * math.Pi * float64(toSolarTime(location, instant).Hour()-warmestHour) / 24)

	cloudCover := lo.Clamp(0.45+storminess, 0, 1)
	dailySwing := dailyCycle * (1 - 0.6*cloudCover)
	swingAmplitude := min(8*math.Cos(location.Latitude*math.Pi/180), 6)
	precipitation := max(storminess-0.45, 0) * (5 + 4*computeNoise(location, instant, 11))
	return sample{
		instant:       instant,
		cloudCover:    cloudCover,
		temperature:   roundToTenth(computeSeasonalMean(location, instant) + swingAmplitude*dailySwing + 4*computeNoise(location, instant, 190)),
		precipitation: roundToTenth(precipitation),
		windSpeed:     roundToTenth(15 + 7*storminess + 4*dailyCycle + 3*computeNoise(location, instant, 31)),
		humidity:      math.Round(min(58+24*cloudCover-18*dailySwing+6*precipitation, 100)),
	}
}

// computeSeasonalMean returns a mean temperature that falls, and varies more, towards the poles.
func computeSeasonalMean(location weather.Location, instant time.Time) float64 {
	annualMean := 27 - 0.57*max(math.Abs(location.Latitude)-12, 0)
	// The amplitude is negative in the southern hemisphere, which reverses the seasons.
	amplitude := lo.Clamp(0.3*location.Latitude, -13, 13)
	return annualMean + amplitude*math.Cos(2*math.Pi*float64(instant.YearDay()-warmestYearDay)/365)
}

// computeNoise returns a smooth value between -1 and 1. It sums waves of unrelated periods, the
// longest of which is periodHours, so that no two weeks are alike.
func computeNoise(location weather.Location, instant time.Time, periodHours float64) float64 {
	angle := 2*math.Pi*float64(instant.Unix())/3600/periodHours + location.Latitude + 2*location.Longitude
	return 0.5*math.Sin(angle) + 0.3*math.Sin(math.Phi*angle) + 0.2*math.Sin(math.Pi*angle)
}

func classifyCondition(cloudCover, precipitation, temperature float64) api.WeatherCondition {
	switch {
	case precipitation > 0 && temperature < 0:
		return api.WeatherConditionSnow
	case precipitation > 0 && temperature < 2:
		return api.WeatherConditionSleet
	case precipitation > 2.5 && temperature > 20:
		return api.WeatherConditionThunderstorm
	case precipitation > 0.5:
		return api.WeatherConditionRain
	case precipitation > 0:
		return api.WeatherConditionDrizzle
	case cloudCover > 0.65:
		return api.WeatherConditionCloudy
	case cloudCover > 0.25:
		return api.WeatherConditionPartlyCloudy
	default:
		return api.WeatherConditionClear
	}
}

func roundToTenth(value float64) float64 {
	return math.Round(value*10) / 10
}
