package auth_test

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/internal/testutil"
)

const testEmail = "member@example.com"

func postSignInRequest(instance *testutil.Server, email string) *testutil.Response {
	return instance.NewAnonymousClient().Post("/auth/request", testutil.JSON{"email": email})
}

func TestKnownAndUnknownAddressesGetTheSameResponse(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	instance.SignIn(testEmail)
	expected := postSignInRequest(instance, testEmail)

	actual := postSignInRequest(instance, "unknown@example.com")

	assert.Equal(t, expected.Status, actual.Status)
	assert.Equal(t, expected.Body, actual.Body)
}

func TestSignInEmailHoldsTheCodeAndTheLinkInBothFormats(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)

	credentials := instance.RequestSignIn(testEmail)

	actual := instance.GetLastEmail(testEmail)
	assert.Regexp(t, `^Your Kinstay code is \d{4} \d{4}$`, actual.Subject)
	for _, body := range []string{actual.Text, actual.HTML} {
		assert.Contains(t, body, credentials.Code)
		assert.Contains(t, body, instance.URL+"/app/verify?token="+credentials.LinkToken)
	}
}

func TestSignInLinkCarriesTheEscapedInviteToken(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)

	instance.NewAnonymousClient().Post("/auth/request", testutil.JSON{"email": testEmail, "inviteToken": "a&b c"})

	assert.Contains(t, instance.GetLastEmail(testEmail).Text, "&invite=a%26b+c\n")
}

func TestCodeAndLinkTokenAreStoredHashed(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	credentials := instance.RequestSignIn(testEmail)

	var actual string
	require.NoError(t, instance.DB.Raw("SELECT sign_in_requests::text FROM sign_in_requests").Scan(&actual).Error)

	assert.Contains(t, actual, testEmail)
	assert.NotContains(t, actual, strings.ReplaceAll(credentials.Code, " ", ""))
	assert.NotContains(t, actual, credentials.LinkToken)
}

func TestMalformedAddressIsRefused(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)

	postSignInRequest(instance, "member@example").RequireFieldError("email")
}

func TestAddressGetsAtMostFiveEmailsUnderSimultaneousRequests(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)

	actual := testutil.SendConcurrently(7, func(int) *testutil.Response { return postSignInRequest(instance, testEmail) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 2}, actual)
	assert.Len(t, instance.Mailer.ListMessages(testEmail), 5)
}

func TestAddressLimitEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	for range 5 {
		instance.RequestSignIn(testEmail)
	}

	instance.Clock.Advance(15*time.Minute - time.Second)
	postSignInRequest(instance, testEmail).RequireError(http.StatusTooManyRequests, "rate_limited")
	instance.Clock.Advance(time.Second)
	postSignInRequest(instance, testEmail).RequireStatus(http.StatusNoContent)
}

func TestClientIPGetsAtMostOneHundredEmails(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	for index := range 100 {
		instance.RequestSignIn(fmt.Sprintf("member%d@example.com", index))
	}

	actual := postSignInRequest(instance, testEmail).RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.Equal(t, "Try again later. We send at most 100 codes per network in 15 minutes.", actual.Message)
	assert.Empty(t, instance.Mailer.ListMessages(testEmail))
}

func TestUnsentEmailIsReportedAndNotCounted(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	instance.Mailer.SetSendError(errors.New("SMTP server is down"))
	for range 5 {
		postSignInRequest(instance, testEmail).RequireError(http.StatusServiceUnavailable, "unavailable")
	}

	instance.Mailer.SetSendError(nil)

	postSignInRequest(instance, testEmail).RequireStatus(http.StatusNoContent)
}
