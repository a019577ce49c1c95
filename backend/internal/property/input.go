package property

import (
	"strings"

	"kinstay/internal/apperror"
	"kinstay/internal/text"
)

// Input holds the editable details of a property.
type Input struct {
	Name      string
	Color     string
	Timezone  string
	Latitude  *float64
	Longitude *float64
}

// applyTo validates the input and copies it into property.
func (input Input) applyTo(property *Property) error {
	timezone, err := LoadTimezone(input.Timezone)
	if err != nil {
		return apperror.InvalidField("timezone", "Choose a time zone from the list.")
	}
	if (input.Latitude == nil) != (input.Longitude == nil) {
		return apperror.InvalidField("latitude", "A location needs both a latitude and a longitude.")
	}
	property.Name = text.NormalizeLine(input.Name)
	property.Color = strings.ToLower(input.Color)
	property.Timezone = timezone
	property.Latitude = input.Latitude
	property.Longitude = input.Longitude
	return nil
}
