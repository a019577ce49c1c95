package guide_test

import (
	"html"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/config"
	"kinstay/internal/server"
	"kinstay/internal/testutil"
	"kinstay/internal/text"
)

var (
	markupPattern      = regexp.MustCompile(`(?s)<head>.*</head>|<[^>]*>`)
	imageSourcePattern = regexp.MustCompile(`<img src="([^"]+)"`)
)

func getAsGuest(group *testutil.Group, path string) *testutil.Response {
	return group.Server.NewAnonymousClient().Get(path)
}

func openGuestPage(group *testutil.Group, guide api.Guide) *testutil.Response {
	page := getAsGuest(group, group.GetGuestPath(guide))
	page.RequireStatus(http.StatusOK)
	return page
}

func getVisibleText(page *testutil.Response) string {
	return html.UnescapeString(text.NormalizeLine(markupPattern.ReplaceAllString(string(page.Body), " ")))
}

func regenerateLink(group *testutil.Group, guide api.Guide) api.GuestLink {
	return testutil.DecodeBody[api.GuestLink](group.Admin.Post(testutil.BuildGuidePath(guide)+"/guest-link", nil), http.StatusOK)
}

func TestTheGuestPageHoldsTheTitleAndStepsAndNothingElse(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	group.CreateGuide(testutil.NewGuideInput("The alarm code is 4711."))

	page := openGuestPage(group, createGuide(group))

	assert.Equal(t, "Check-in 1 Unlock the door. 2 Turn on the water.", getVisibleText(page))
}

func TestTheGuestPageHasNoScript(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	page := openGuestPage(group, createGuide(group))

	assert.NotContains(t, string(page.Body), "<script")
	assert.Contains(t, page.Header.Get("Content-Security-Policy"), "default-src 'none'")
	assert.NotContains(t, page.Header.Get("Content-Security-Policy"), "script-src")
}

func TestTheGuestPageIsNotIndexedOrStoredAndSendsNoReferrer(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)

	page := openGuestPage(group, createGuide(group))

	assert.Equal(t, "noindex", page.Header.Get("X-Robots-Tag"))
	assert.Equal(t, "no-store", page.Header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", page.Header.Get("Referrer-Policy"))
}

func TestMarkupInAGuideIsEscaped(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	input := testutil.NewGuideInput(`Keep it <18° & <i>"dry"</i>`)
	input.Title = "Sjøhytta <b>"

	page := openGuestPage(group, group.CreateGuide(input))

	assert.Equal(t, `Sjøhytta <b> 1 Keep it <18° & <i>"dry"</i>`, getVisibleText(page))
}

func TestTheGuestPageOf30LongStepsWith10PhotosIsUnder20Kilobytes(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	stepText := strings.Repeat("Open the drain valve under the sink all the way. ", 4)
	input := testutil.NewGuideInput(slices.Repeat([]string{stepText}, 30)...)
	for index := range 10 {
		input.Steps[index].PhotoKey = new(group.Admin.UploadPhoto())
	}

	page := openGuestPage(group, group.CreateGuide(input))

	assert.Less(t, len(page.Body), 20_000)
}

func TestAGuestLoadsThePhotoThatThePageShows(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide, _ := createPhotoGuide(group)
	imageSource := imageSourcePattern.FindSubmatch(openGuestPage(group, guide).Body)[1]

	photo := getAsGuest(group, "/guest/"+string(imageSource))

	photo.RequireStatus(http.StatusOK)
	assert.Equal(t, "image/jpeg", http.DetectContentType(photo.Body))
}

func TestATokenOpensNoPhotoOutsideItsGuide(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	_, otherGuidePhotoKey := createPhotoGuide(group)
	photosPath := group.GetGuestPath(createGuide(group)) + "/photos/"

	getAsGuest(group, photosPath+otherGuidePhotoKey.String()).RequireStatus(http.StatusNotFound)
	getAsGuest(group, photosPath+group.Admin.SetAvatar().String()).RequireStatus(http.StatusNotFound)
}

func TestARevokedTokenGetsTheNotFoundPageAndNoPhotos(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide, photoKey := createPhotoGuide(group)
	oldPath := group.GetGuestPath(guide)

	regenerateLink(group, guide)

	page := getAsGuest(group, oldPath)
	page.RequireStatus(http.StatusNotFound)
	assert.Equal(t, "This code no longer works The sign may have been replaced. Ask your host for the new code or link.", getVisibleText(page))
	getAsGuest(group, oldPath+"/photos/"+photoKey.String()).RequireStatus(http.StatusNotFound)
}

func TestAnEditKeepsTheLinkThatWasRegeneratedDuringIt(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t)
	guide := createGuide(group)
	expected := regenerateLink(group, guide).URL

	group.Admin.PutGuide(guide).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, group.Server.URL+group.GetGuestPath(guide))
}

func TestTheGuestLinkUsesThePublicURL(t *testing.T) {
	t.Parallel()
	group := testutil.StartGroup(t, func(settings *config.Config, _ *server.Dependencies) {
		settings.PublicURL = "https://kinstay.example"
	})

	actual := regenerateLink(group, createGuide(group)).URL

	assert.Regexp(t, `^https://kinstay\.example/guest/[A-Z2-7]{26}$`, actual)
}
