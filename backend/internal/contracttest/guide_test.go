package contracttest

import (
	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var guideInput = testutil.NewGuideInput("Turn on the water.")

var guideRequestBuilders = map[string]requestBuilder{
	"listGuides":          buildGroupRequest,
	"deleteGuide":         buildGuideRequest,
	"getGuestLink":        buildGuideRequest,
	"regenerateGuestLink": buildGuideRequest,
	"createGuide": func(group *testutil.Group) request {
		return request{pathValues: []any{group.Property.ID}, body: guideInput}
	},
	"updateGuide": func(group *testutil.Group) request {
		guide := group.CreateGuide(guideInput)
		return request{pathValues: []any{guide.ID}, body: api.GuideUpdate{Version: guide.Version, GuideInput: guideInput}}
	},
}

func buildGuideRequest(group *testutil.Group) request {
	return request{pathValues: []any{group.CreateGuide(guideInput).ID}}
}
