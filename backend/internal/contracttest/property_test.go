package contracttest

import (
	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var propertyInput = api.PropertyInput{Name: "Ski Cabin", Color: "#047857", Timezone: "Europe/Oslo", Latitude: new(60.86), Longitude: new(8.55)}

var propertyRequestBuilders = map[string]requestBuilder{
	"listProperties": buildGroupRequest,
	"deleteProperty": buildPropertyRequest,
	"createProperty": func(group *testutil.Group) request {
		return request{pathValues: []any{group.ID}, body: propertyInput}
	},
	"updateProperty": func(group *testutil.Group) request {
		return request{pathValues: []any{group.Property.ID}, body: propertyInput}
	},
	"setPropertyArchived": func(group *testutil.Group) request {
		return request{pathValues: []any{group.Property.ID}, body: testutil.JSON{"archived": true}}
	},
}
