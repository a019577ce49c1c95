package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func deleteAccount(client *testutil.Client) {
	client.Delete("/me").RequireStatus(http.StatusNoContent)
}

// listTablesContaining returns the tables that have value in any column of any row.
func listTablesContaining(t *testing.T, server *testutil.Server, value string) []string {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var matchingTables []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.DB.Table(table+" AS candidate").Where("strpos(candidate::text, ?) > 0", value).Count(&rowCount).Error)
		if rowCount > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func TestDeletionRevokesEverySessionAndClosesItsSockets(t *testing.T) {
	t.Parallel()
	server := testutil.StartServer(t)
	user := server.CreateUser("Maja Berg")
	otherDevice := server.SignIn(user.Email)
	socket := otherDevice.OpenSocket()

	deleteAccount(user)

	otherDevice.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Empty(t, socket.ReadUntilClosed())
}

func TestDeletionErasesTheNameAndEmailAddress(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	other := group.Server.CreateOtherGroup()
	other.Admin.Post(other.BuildPath("invites"), api.InviteInput{Kind: api.InviteKindEmail, Email: &group.Member.Email}).RequireStatus(http.StatusCreated)
	group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")

	deleteAccount(group.Member)
	group.Server.SetTime("2027-03-01T13:00:00Z")
	group.Server.RunJobs()

	assert.Empty(t, listTablesContaining(t, group.Server, group.Member.Email))
	assert.Empty(t, listTablesContaining(t, group.Server, group.Member.DisplayName))
}

func TestDeletionCancelsFutureBookingsAndKeepsPastOnesUnderFormerMember(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	expected := group.CreateBooking(group.Member, "2027-04-03", "2027-04-07")
	expected.UserDisplayName = "Former member"
	group.CreateBooking(group.Member, "2027-07-03", "2027-07-07")
	group.Server.SetTime("2027-05-01T12:00:00Z")

	deleteAccount(group.Member)

	assert.Equal(t, []api.Booking{expected}, group.ListBookings("2027-01-01", "2027-12-31"))
}

func TestDeletionKeepsLedgerEntriesUnderFormerMember(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	financialAdmin := group.AddMember("Elin Lindqvist", api.RoleFinancialAdmin)
	financialAdmin.SetRate(group.Property, "100", "USD")
	expected := group.CreateLedgerEntry(financialAdmin, testutil.NewPaymentInput(group.Member, "250"))
	expected.UserDisplayName = "Former member"

	deleteAccount(group.Member)

	assert.Equal(t, []api.LedgerEntry{expected}, group.ListLedgerEntries(financialAdmin))
}

func TestDeletionKeepsThePhotosOfGuides(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	editor := group.AddMember("Elin Lindqvist", api.RolePropertyAdmin)
	input := testutil.NewGuideInput("Open the main valve")
	input.Steps[0].PhotoKey = new(editor.UploadPhoto())
	editor.PostGuide(group.Property, input).RequireStatus(http.StatusCreated)

	deleteAccount(editor)
	group.Server.RunJobs()

	group.Member.GetMedia(*input.Steps[0].PhotoKey).RequireStatus(http.StatusOK)
}

func TestDeletionRemovesTheUsersFiles(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Member.AddPhoto(group.CreateAlbum(group.Admin))
	group.Member.SetAvatar()
	group.Member.UploadPhoto()

	deleteAccount(group.Member)
	group.Server.RunJobs()

	assert.Zero(t, group.Server.CountStoredUploads())
}

func TestDeletionKeepsOnlyTheAlbumsThatHoldOtherPeoplesPhotos(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	ownAlbum, sharedAlbum := group.CreateAlbum(group.Member), group.CreateAlbum(group.Member)
	group.Member.AddPhoto(ownAlbum)
	group.Member.AddPhoto(sharedAlbum)
	expected := group.Admin.AddPhoto(sharedAlbum)

	deleteAccount(group.Member)

	group.Admin.Get(testutil.BuildAlbumPath(ownAlbum)).RequireStatus(http.StatusNotFound)
	assert.Equal(t, []api.Photo{expected}, group.Admin.ListPhotos(sharedAlbum))
}

func TestADeletedAddressSignsUpAsANewUser(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	deleteAccount(group.Member)

	actual := group.Server.SignIn(group.Member.Email)

	assert.NotEqual(t, group.Member.ID, actual.ID)
	assert.Empty(t, actual.DisplayName)
	assert.Empty(t, testutil.DecodeItems[api.Group](actual.Get("/groups")))
}
