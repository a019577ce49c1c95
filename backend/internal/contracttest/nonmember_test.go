package contracttest

import (
	"net/http"
	"path"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

// nonMemberRequestBuilders covers the public and account-level operations that take input.
var nonMemberRequestBuilders = map[string]requestBuilder{
	"acceptInvite":      buildInviteTokenRequest,
	"previewInvite":     buildInviteTokenRequest,
	"createGroup":       newBodyRequestBuilder(api.GroupInput{Name: "Berg family"}),
	"registerDevice":    newBodyRequestBuilder(testutil.JSON{"token": "device-token", "platform": "ios"}),
	"requestSignIn":     newBodyRequestBuilder(testutil.JSON{"email": "jonas@example.com"}),
	"updateCurrentUser": newBodyRequestBuilder(testutil.JSON{"displayName": "Ada"}),
	"unblockUser":       boardRequestBuilders["blockUser"],
	"downloadCalendarFeed": func(group *testutil.Group) request {
		feed := testutil.DecodeBody[api.CalendarFeed](group.Admin.Get(group.BuildPath("calendar-feed")), http.StatusOK)
		return request{pathValues: []any{path.Base(path.Dir(feed.URL))}}
	},
	"getGuestPage": func(group *testutil.Group) request {
		return request{pathValues: buildGuestPhotoRequest(group).pathValues[:1]}
	},
	"getGuestPhoto": buildGuestPhotoRequest,
	"previewCommunityInvite": func(group *testutil.Group) request {
		group.CreateCommunity("Pine Lake")
		return request{pathValues: []any{group.CreateCommunityInvite().Token}}
	},
	"setAvatar": func(group *testutil.Group) request {
		return request{body: testutil.JSON{"storageKey": group.Admin.UploadPhoto()}}
	},
	"setNotificationPreference": func(*testutil.Group) request {
		return request{pathValues: []any{api.NotificationEventNewBooking}, body: api.NotificationChannels{Email: true}}
	},
	"verifySignIn": func(group *testutil.Group) request {
		const email = "jonas@example.com"
		return request{body: testutil.JSON{"email": email, "code": group.Server.RequestSignIn(email).Code}}
	},
}

func newBodyRequestBuilder(body any) requestBuilder {
	return func(*testutil.Group) request { return request{body: body} }
}

func buildInviteTokenRequest(group *testutil.Group) request {
	return request{pathValues: []any{group.CreateShareLink().Token}}
}

func buildGuestPhotoRequest(group *testutil.Group) request {
	input, photoKey := testutil.NewGuideInput("Turn on the water."), group.Admin.UploadPhoto()
	input.Steps[0].PhotoKey = &photoKey
	return request{pathValues: []any{path.Base(group.GetGuestPath(group.CreateGuide(input))), photoKey}}
}
