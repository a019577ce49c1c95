package contracttest

import (
	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

var communityInput = api.CommunityInput{Name: "North Shore"}

var communityRequestBuilders = map[string]requestBuilder{
	"getCommunity":          newCommunityRequestBuilder(nil),
	"updateCommunity":       newCommunityRequestBuilder(communityInput),
	"leaveCommunity":        newCommunityRequestBuilder(nil),
	"createCommunityInvite": newCommunityRequestBuilder(nil),
	"revokeCommunityInvite": newCommunityRequestBuilder(nil),
	"createCommunity": func(group *testutil.Group) request {
		return request{pathValues: []any{group.ID}, body: communityInput}
	},
	"joinCommunity": func(group *testutil.Group) request {
		inviter := group.Server.CreateThirdGroup()
		inviter.CreateCommunity("Pine Lake")
		return request{pathValues: []any{group.ID}, body: testutil.JSON{"token": inviter.CreateCommunityInvite().Token}}
	},
}

// newCommunityRequestBuilder serves the operations of a group that is in a community.
func newCommunityRequestBuilder(body any) requestBuilder {
	return func(group *testutil.Group) request {
		group.CreateCommunity("Pine Lake")
		return request{pathValues: []any{group.ID}, body: body}
	}
}
