package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestBlockedUsersAreListedOnceByName(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	elin := group.AddMember("Elin Lindqvist")

	group.Member.BlockUser(group.Admin)
	group.Member.BlockUser(elin)
	group.Member.BlockUser(elin)

	expected := []api.BlockedUser{{ID: elin.ID, DisplayName: "Elin Lindqvist"}, {ID: group.Admin.ID, DisplayName: "Maja Berg"}}
	assert.Equal(t, expected, testutil.DecodeItems[api.BlockedUser](group.Member.Get("/blocks")))
}

func TestBlockedUserStillSeesTheBlockersPosts(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Member.BlockUser(group.Admin)

	group.CreateFamilyPost(group.Member, "The dock is in")

	assert.Len(t, group.ListPostBodies(group.Admin, api.AudienceFamily), 1)
}

func TestBlockedUsersReactionsAreNotCounted(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Member, "The dock is in")
	group.Admin.AddReaction(post, "👍")

	group.Member.BlockUser(group.Admin)

	assert.Empty(t, group.Member.GetPost(post).Reactions)
}

func TestUnblockRestoresPosts(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Member.BlockUser(group.Admin)
	group.CreateFamilyPost(group.Admin, "The dock is in")

	group.Member.Delete("/blocks/" + group.Admin.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Len(t, group.ListPostBodies(group.Member, api.AudienceFamily), 1)
}

func TestAuthorFromALinkedGroupCanBeBlocked(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	linkedGroup.CreateCommunityPost(linkedGroup.Member, "Canoe for sale")

	group.Member.BlockUser(linkedGroup.Member)

	assert.Empty(t, group.ListPostBodies(group.Member, api.AudienceCommunity))
}

func TestUserCannotBlockThemselves(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	response := group.Member.Put("/blocks/"+group.Member.ID.String(), nil)

	response.RequireError(http.StatusUnprocessableEntity, "own_account")
}
