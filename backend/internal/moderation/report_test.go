package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func TestAdminSeesTheReportedContentReasonAndReporter(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	photoKey := group.Member.UploadPhoto()

	group.AddMember("Elin Lindqvist").ReportItem(group.CreateFamilyPost(group.Member, "Who left the dishes?", photoKey))

	actual := group.ListReports()
	require.Len(t, actual, 1)
	expected := api.Report{
		ID:           actual[0].ID,
		TargetType:   api.ContentTypePost,
		Author:       api.Author{ID: group.Member.ID, DisplayName: "Per Lindqvist", GroupName: "Lindqvist family"},
		Body:         "Who left the dishes?",
		PhotoKeys:    []uuid.UUID{photoKey},
		Reason:       "Unkind",
		ReporterName: new("Elin Lindqvist"),
		CreatedAt:    testutil.StartTime,
	}
	assert.Equal(t, expected, actual[0])
}

func TestCommunityReportGoesToTheAuthorsGroupWithoutTheReportersName(t *testing.T) {
	t.Parallel()
	group, linkedGroup := testutil.StartLinkedGroups(t)
	comment := linkedGroup.Member.CreateComment(group.CreateCommunityPost(group.Admin, "Regatta on Saturday"), "You will lose")

	group.Member.ReportItem(comment)

	assert.Empty(t, group.ListReports())
	actual := linkedGroup.ListReports()
	require.Len(t, actual, 1)
	assert.Nil(t, actual[0].ReporterName)
}

func TestReportedAdminDoesNotLearnTheReportersName(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	group.Member.ReportItem(group.CreateFamilyPost(group.Admin, "Who left the dishes?"))

	actual := group.ListReports()
	require.Len(t, actual, 1)
	assert.Nil(t, actual[0].ReporterName)
}

func TestReportHidesAnItemOnlyFromTheReporter(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Admin, "Who left the dishes?")

	group.AddMember("Elin Lindqvist").ReportItem(post)

	assert.Len(t, group.ListPostBodies(group.Member, api.AudienceFamily), 1)
}

func TestKeptItemStaysHiddenOnlyFromTheReporter(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Member.ReportItem(group.CreateFamilyPost(group.Admin, "Who left the dishes?"))

	group.ResolveFirstReport(api.ReportResolutionKept)

	assert.Len(t, group.ListPostBodies(group.Admin, api.AudienceFamily), 1)
	assert.Empty(t, group.ListPostBodies(group.Member, api.AudienceFamily))
}

func TestRemovedPhotoIsHiddenFromItsUploader(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	album := group.CreateAlbum(group.Member)
	group.Admin.ReportItem(testutil.NewPhotoItem(group.Member.AddPhoto(album)))

	group.ResolveFirstReport(api.ReportResolutionRemoved)

	assert.Empty(t, group.Member.ListPhotos(album))
}

func TestResolutionClosesEveryReportOnTheItem(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Member, "Who left the dishes?")
	group.Admin.ReportItem(post)
	group.AddMember("Elin Lindqvist").ReportItem(post)

	group.ResolveFirstReport(api.ReportResolutionKept)

	assert.Empty(t, group.ListReports())
}

func TestResolvedReportAcceptsOnlyTheSameResolution(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Admin.ReportItem(group.CreateFamilyPost(group.Member, "Who left the dishes?"))
	report := group.ListReports()[0]
	group.ResolveFirstReport(api.ReportResolutionKept)

	group.Admin.PatchReport(report, api.ReportResolutionKept).RequireStatus(http.StatusNoContent)
	group.Admin.PatchReport(report, api.ReportResolutionRemoved).RequireStatus(http.StatusConflict)
}

func TestRepeatedReportIsStoredOnce(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	post := group.CreateFamilyPost(group.Admin, "Who left the dishes?")
	group.Member.ReportItem(post)

	group.Member.ReportItem(post)

	assert.Len(t, group.ListReports(), 1)
}

func TestAuthorCannotReportTheirOwnItem(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	response := group.Member.PostReport(group.CreateFamilyPost(group.Member, "Who left the dishes?"))

	response.RequireError(http.StatusUnprocessableEntity, "own_content")
}

func TestOnlyAnAdminHandlesReports(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.Member.ReportItem(group.CreateFamilyPost(group.Admin, "Who left the dishes?"))

	group.Member.Get(group.BuildPath("reports")).RequireStatus(http.StatusForbidden)
	group.Member.PatchReport(group.ListReports()[0], api.ReportResolutionRemoved).RequireStatus(http.StatusForbidden)
}

func TestOnlyAdminsReceiveAReportEvent(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	reporter := group.AddMember("Elin Lindqvist")
	firstPost, secondPost := group.CreateFamilyPost(group.Member, "First"), group.CreateFamilyPost(group.Member, "Second")

	assert.Equal(t, []string{"report.updated"}, group.Admin.RecordEventTypes(func() { reporter.ReportItem(firstPost) }))
	assert.Empty(t, group.Member.RecordEventTypes(func() { reporter.ReportItem(secondPost) }))
}

func TestReportingAdminReadsThePhotoOnlyWhileTheReportIsOpen(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	photoKey := group.Member.UploadPhoto()
	group.Admin.ReportItem(group.CreateFamilyPost(group.Member, "", photoKey))
	group.Admin.GetMedia(photoKey).RequireStatus(http.StatusOK)

	group.ResolveFirstReport(api.ReportResolutionRemoved)

	group.Admin.GetMedia(photoKey).RequireStatus(http.StatusNotFound)
}
