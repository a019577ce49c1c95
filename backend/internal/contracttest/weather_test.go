package contracttest

import "kinstay/internal/testutil"

var weatherRequestBuilders = map[string]requestBuilder{
	"getWeather": func(group *testutil.Group) request {
		group.SetPropertyLocation(44.97, -79.31, "America/Toronto")
		return buildPropertyRequest(group)
	},
}
