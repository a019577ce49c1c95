package contracttest

import "kinstay/internal/testutil"

var notificationRequestBuilders = map[string]requestBuilder{
	"setPropertyFollowed": func(group *testutil.Group) request {
		return request{pathValues: []any{group.Property.ID}, body: testutil.JSON{"followed": false}}
	},
}
