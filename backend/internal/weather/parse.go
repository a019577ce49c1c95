package weather

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	contract "kinstay/api"
	"kinstay/internal/api"
)

// parseForecast decodes body, provided that it is a Forecast as the contract defines it.
func parseForecast(body []byte) (api.Forecast, error) {
	if err := validateSchema(body); err != nil {
		return api.Forecast{}, err
	}
	var forecast api.Forecast
	if err := json.Unmarshal(body, &forecast); err != nil {
		return api.Forecast{}, err
	}
	return forecast, validateOrder(forecast)
}

func validateSchema(body []byte) error {
	document, err := contract.LoadDocument()
	if err != nil {
		return err
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return err
	}
	deleteNullFields(value)
	err = document.Components.Schemas["Forecast"].Value.VisitJSON(value)
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		// The error's own text includes the whole schema and value.
		return fmt.Errorf("/%s: %s", strings.Join(schemaErr.JSONPointer(), "/"), schemaErr.Reason)
	}
	return err
}

// deleteNullFields exists because weather providers commonly send null for an unknown value.
func deleteNullFields(value any) {
	switch value := value.(type) {
	case []any:
		for _, item := range value {
			deleteNullFields(item)
		}
	case map[string]any:
		for name, field := range value {
			if field == nil {
				delete(value, name)
			}
			deleteNullFields(field)
		}
	}
}

// validateOrder allows a repeated hour, which the end of DST produces, but no repeated day.
func validateOrder(forecast api.Forecast) error {
	for index := 1; index < len(forecast.Days); index++ {
		if date := forecast.Days[index].Date; !date.After(forecast.Days[index-1].Date) {
			return fmt.Errorf("/days/%d/date: %s is not after the previous date", index, date)
		}
	}
	if !slices.IsSortedFunc(forecast.Hours, func(a, b api.ForecastHour) int { return cmp.Compare(a.Time, b.Time) }) {
		return errors.New("/hours: times are not in ascending order")
	}
	return nil
}
