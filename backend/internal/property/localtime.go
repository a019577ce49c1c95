package property

import (
	"time"

	"cloud.google.com/go/civil"
)

// localDateTimeLayout is the format of the contract's LocalDateTime.
const localDateTimeLayout = "2006-01-02T15:04"

// FormatLocalDateTime returns the wall-clock time at instant as a LocalDateTime.
func (z Timezone) FormatLocalDateTime(instant time.Time) string {
	return instant.In(z.Location).Format(localDateTimeLayout)
}

// ParseLocalDateTime returns the instant of a LocalDateTime, as ToInstant resolves it.
func (z Timezone) ParseLocalDateTime(value string) (time.Time, error) {
	parsed, err := time.Parse(localDateTimeLayout, value)
	if err != nil {
		return time.Time{}, err
	}
	return z.ToInstant(civil.DateTimeOf(parsed)), nil
}

// GetOffsetMinutes returns the zone's offset east of UTC at instant.
func (z Timezone) GetOffsetMinutes(instant time.Time) int {
	_, offsetSeconds := instant.In(z.Location).Zone()
	return offsetSeconds / 60
}

// ToWallTime returns the wall-clock time at instant.
func (z Timezone) ToWallTime(instant time.Time) civil.DateTime {
	return civil.DateTimeOf(instant.In(z.Location))
}

// ToInstant returns when the clocks show wallTime. A time that a DST change repeats is its first
// occurrence, and a time that it skips moves forward by the length of the gap. time.Date leaves both
// unspecified, and answers differently east and west of Greenwich.
func (z Timezone) ToInstant(wallTime civil.DateTime) time.Time {
	beforeTransition := z.applyNearbyOffset(wallTime, -24*time.Hour)
	afterTransition := z.applyNearbyOffset(wallTime, 24*time.Hour)
	if z.ToWallTime(beforeTransition) != wallTime && z.ToWallTime(afterTransition) == wallTime {
		return afterTransition
	}
	return beforeTransition
}

// applyNearbyOffset reads wallTime with the UTC offset that is in effect at distance from it.
func (z Timezone) applyNearbyOffset(wallTime civil.DateTime, distance time.Duration) time.Time {
	asUTC := wallTime.In(time.UTC)
	_, offsetSeconds := asUTC.Add(distance).In(z.Location).Zone()
	return asUTC.Add(-time.Duration(offsetSeconds) * time.Second)
}
