package testutil

import (
	"net/http"

	"kinstay/internal/api"
)

// SetPropertyLocation replaces the coordinates and time zone of g.Property.
func (g *Group) SetPropertyLocation(latitude, longitude float64, timezone string) {
	g.Server.t.Helper()
	body := api.PropertyInput{Name: g.Property.Name, Color: g.Property.Color, Timezone: timezone, Latitude: &latitude, Longitude: &longitude}
	g.Property = DecodeBody[api.Property](g.Admin.Put("/properties/"+g.Property.ID.String(), body), http.StatusOK)
}
