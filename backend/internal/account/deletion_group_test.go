package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestTheLastAdminOfAGroupWithOtherMembersCannotDeleteTheirAccount(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	expectedMessage := "You are the only admin of Lindqvist family. Make someone else an admin first."

	for _, response := range []*testutil.Response{group.Admin.Get("/me/deletion-preview"), group.Admin.Delete("/me")} {
		assert.Equal(t, expectedMessage, response.RequireError(http.StatusUnprocessableEntity, "last_admin").Message)
	}
}

func TestARefusedDeletionChangesNoOtherGroup(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Admin.Post("/groups", api.GroupInput{Name: "Berg family"}).RequireStatus(http.StatusCreated)

	group.Admin.Delete("/me").RequireStatus(http.StatusUnprocessableEntity)

	assert.Len(t, testutil.DecodeItems[api.Group](group.Admin.Get("/groups")), 2)
}

func TestOneOfTwoAdminsRemainsWhenBothDeleteTheirAccountsAtOnce(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	admins := []*testutil.Client{group.Admin, group.AddMember("Elin Lindqvist", api.RoleAdmin)}

	actual := testutil.SendConcurrently(2, func(index int) *testutil.Response { return admins[index].Delete("/me") })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusUnprocessableEntity: 1}, actual)
}

func TestASoleMembersGroupIsDeletedWithEverythingInIt(t *testing.T) {
	t.Parallel()
	group, _ := testutil.StartLinkedGroups(t)
	group.Member.AddPhoto(group.CreateAlbum(group.Member))
	group.CreateCommunityPost(group.Member, "Canoe for sale", group.Member.UploadPhoto())
	group.CreateGuide(testutil.NewGuideInput("Open the main valve"))
	group.Member.CreateVisit(group.CreateContact(testutil.NewContactInput()), "2027-02-01")
	group.CreateBooking(group.Admin, "2027-07-03", "2027-07-07")
	group.RemoveMember(group.Member)

	deleteAccount(group.Admin)
	group.Server.RunJobs()

	assert.Empty(t, listTablesContaining(t, group.Server, group.ID.String()))
	assert.Zero(t, group.Server.CountStoredUploads())
}

func TestThePreviewNamesWhatDeletionWouldDo(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	group.Member.Post("/groups", api.GroupInput{Name: "Per’s boat"}).RequireStatus(http.StatusCreated)

	actual := testutil.DecodeBody[api.AccountDeletionPreview](group.Member.Get("/me/deletion-preview"), http.StatusOK)

	assert.Equal(t, api.AccountDeletionPreview{CancelledBookingCount: 1, DeletedGroupNames: []string{"Per’s boat"}}, actual)
}
