package account_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestAnAvatarIsReadableAtItsURLInTheMemberList(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Member.SetAvatar()

	members := testutil.DecodeItems[api.Member](group.Admin.Get(group.BuildPath("members")))
	member, _ := lo.Find(members, func(member api.Member) bool { return member.UserID == group.Member.ID })
	require.NotNil(t, member.AvatarURL)
	group.Admin.Get(*member.AvatarURL).RequireStatus(http.StatusOK)
}

func TestAnAvatarIsHiddenOutsideTheGroup(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	avatarKey := group.Admin.SetAvatar()
	group.RemoveMember(group.Member)

	for _, outsider := range []*testutil.Client{group.Member, group.Server.CreateOtherGroup().Admin} {
		outsider.GetMedia(avatarKey).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestAnotherPersonsUploadCannotBeAnAvatar(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Member.Put("/me/avatar", testutil.JSON{"storageKey": group.Admin.UploadPhoto()}).RequireFieldError("storageKey")
}

func TestSettingTheSameAvatarCanBeRepeated(t *testing.T) {
	t.Parallel()
	user := testutil.StartServer(t).CreateUser("Maja Berg")
	avatarKey := user.SetAvatar()

	user.Put("/me/avatar", testutil.JSON{"storageKey": avatarKey}).RequireStatus(http.StatusNoContent)

	user.GetMedia(avatarKey).RequireStatus(http.StatusOK)
}

func TestReplacingAnAvatarDeletesThePreviousFiles(t *testing.T) {
	t.Parallel()
	server := testutil.StartServer(t)
	user := server.CreateUser("Maja Berg")
	user.SetAvatar()

	avatarKey := user.SetAvatar()
	server.RunJobs()

	assert.Equal(t, 1, server.CountStoredUploads())
	user.GetMedia(avatarKey).RequireStatus(http.StatusOK)
}

func TestRemovingAnAvatarClearsItFromTheProfile(t *testing.T) {
	t.Parallel()
	user := testutil.StartServer(t).CreateUser("Maja Berg")
	user.SetAvatar()
	require.NotNil(t, testutil.DecodeBody[api.User](user.Get("/me"), http.StatusOK).AvatarURL)

	user.Delete("/me/avatar").RequireStatus(http.StatusNoContent)

	assert.Nil(t, testutil.DecodeBody[api.User](user.Get("/me"), http.StatusOK).AvatarURL)
}
