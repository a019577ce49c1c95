package guide_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

// newPhotoGuideInput returns a guide of two steps, the first with the photo photoKey.
func newPhotoGuideInput(photoKey uuid.UUID) api.GuideInput {
	input := testutil.NewGuideInput("Open the red valve.", "Start the pump.")
	input.Steps[0].PhotoKey = &photoKey
	return input
}

func createPhotoGuide(group *testutil.Group) (api.Guide, uuid.UUID) {
	photoKey := group.Admin.UploadPhoto()
	return group.CreateGuide(newPhotoGuideInput(photoKey)), photoKey
}

func TestOnlyMembersReadAStepPhoto(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	removedMember := group.AddMember("Elin Lindqvist")
	group.RemoveMember(removedMember)

	_, photoKey := createPhotoGuide(group)

	group.Member.GetMedia(photoKey).RequireStatus(http.StatusOK)
	removedMember.GetMedia(photoKey).RequireStatus(http.StatusNotFound)
	group.Server.CreateOtherGroup().Admin.GetMedia(photoKey).RequireStatus(http.StatusNotFound)
}

func TestAnotherPersonsUploadIsRefused(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Admin.PostGuide(group.Property, newPhotoGuideInput(group.Member.UploadPhoto())).RequireFieldError("steps.0.photoKey")
}

func TestOnePhotoInTwoStepsIsRefused(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide, photoKey := createPhotoGuide(group)
	guide.Steps[1].PhotoKey = &photoKey

	group.Admin.PutGuide(guide).RequireFieldError("steps.1.photoKey")
}

func TestAnotherEditorKeepsAnExistingPhoto(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide, photoKey := createPhotoGuide(group)
	slices.Reverse(guide.Steps)

	group.AddMember("Elin Lindqvist", api.RolePropertyAdmin).PutGuide(guide).RequireStatus(http.StatusOK)
	group.Server.RunJobs()

	group.Member.GetMedia(photoKey).RequireStatus(http.StatusOK)
}

func TestThePhotoOfAStaleEditCanBeSavedAfterwards(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide := createGuide(group)
	latest := testutil.DecodeBody[api.Guide](group.Admin.PutGuide(guide), http.StatusOK)
	guide.Steps[0].PhotoKey = new(group.Admin.UploadPhoto())
	group.Admin.PutGuide(guide).RequireStatus(http.StatusConflict)

	guide.Version = latest.Version

	group.Admin.PutGuide(guide).RequireStatus(http.StatusOK)
}

func TestRemovingAStepDeletesItsPhotoFiles(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide, _ := createPhotoGuide(group)
	guide.Steps = guide.Steps[1:]

	group.Admin.PutGuide(guide).RequireStatus(http.StatusOK)
	group.Server.RunJobs()

	assert.Zero(t, group.Server.CountStoredUploads())
}

func TestDeletingAGuideDeletesItsPhotoFiles(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide, _ := createPhotoGuide(group)

	group.Admin.Delete(testutil.BuildGuidePath(guide)).RequireStatus(http.StatusNoContent)
	group.Server.RunJobs()

	assert.Empty(t, group.ListGuides())
	assert.Zero(t, group.Server.CountStoredUploads())
}

func TestAGuideAndItsPhotoRemainAfterItsAuthorDeletesTheirAccount(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	author := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin)
	photoKey := author.UploadPhoto()
	author.PostGuide(group.Property, newPhotoGuideInput(photoKey)).RequireStatus(http.StatusCreated)

	author.Delete("/me").RequireStatus(http.StatusNoContent)
	group.Server.RunJobs()

	assert.Len(t, group.ListGuides(), 1)
	group.Member.GetMedia(photoKey).RequireStatus(http.StatusOK)
}
