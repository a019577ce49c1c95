package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kinstay/internal/api"
	"kinstay/internal/testutil"
)

func postCode(instance *testutil.Server, code string) *testutil.Response {
	return instance.NewAnonymousClient().Post("/auth/verify", testutil.JSON{"email": testEmail, "code": code})
}

func postLinkToken(instance *testutil.Server, linkToken string) *testutil.Response {
	return instance.NewAnonymousClient().Post("/auth/verify", testutil.JSON{"token": linkToken})
}

func postWrongCodes(instance *testutil.Server, attemptCount int) {
	for range attemptCount {
		postCode(instance, "00000000").RequireError(http.StatusUnprocessableEntity, "wrong_code")
	}
}

func TestFirstSignInCreatesAUserWithoutADisplayName(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)

	response := postCode(instance, instance.RequestSignIn(testEmail).Code)

	actual := testutil.DecodeBody[api.SignInResult](response, http.StatusOK).User
	assert.Equal(t, testEmail, actual.Email)
	assert.Empty(t, actual.DisplayName)
}

func TestLaterSignInReturnsTheSameUser(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	expected := instance.CreateUser("Maja Berg").User

	assert.Equal(t, expected, instance.SignIn(expected.Email).User)
}

func TestCodeIsAcceptedWithAnySeparator(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)

	for _, separator := range []string{" ", "", "-", "\u00a0"} {
		code := strings.ReplaceAll(instance.RequestSignIn(testEmail).Code, " ", separator)
		assert.Equal(t, http.StatusOK, postCode(instance, code).Status, "code %q", code)
	}
}

func TestCodeForAnotherAddressIsRefused(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)

	response := postCode(instance, instance.RequestSignIn("other@example.com").Code)

	response.RequireError(http.StatusUnprocessableEntity, "wrong_code")
}

func TestEarlierCodeStillWorksAfterAResend(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	earlier := instance.RequestSignIn(testEmail)
	instance.RequestSignIn(testEmail)

	postCode(instance, earlier.Code).RequireStatus(http.StatusOK)
}

func TestCodeWorksUntilTenMinutesHavePassed(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	credentials := instance.RequestSignIn(testEmail)

	instance.Clock.Advance(10*time.Minute - time.Second)

	postCode(instance, credentials.Code).RequireStatus(http.StatusOK)
}

func TestCodeAndLinkExpireAfterTenMinutes(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	credentials := instance.RequestSignIn(testEmail)

	instance.Clock.Advance(10 * time.Minute)

	postCode(instance, credentials.Code).RequireError(http.StatusUnprocessableEntity, "wrong_code")
	postLinkToken(instance, credentials.LinkToken).RequireError(http.StatusUnprocessableEntity, "link_expired")
}

func TestSignInConsumesBothTheLinkAndTheCode(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	credentials := instance.RequestSignIn(testEmail)

	postLinkToken(instance, credentials.LinkToken).RequireStatus(http.StatusOK)

	postLinkToken(instance, credentials.LinkToken).RequireError(http.StatusUnprocessableEntity, "link_expired")
	postCode(instance, credentials.Code).RequireError(http.StatusUnprocessableEntity, "wrong_code")
}

func TestCodeVerifiedTwiceAtOnceCreatesOneSession(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	code := instance.RequestSignIn(testEmail).Code

	actual := testutil.SendConcurrently(2, func(int) *testutil.Response { return postCode(instance, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 1}, actual)
	assert.Equal(t, 1, instance.CountRows("sessions"))
}

func TestEmptyCredentialsMatchNoPendingRequest(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	instance.RequestSignIn(testEmail)

	for _, body := range []testutil.JSON{{}, {"token": ""}, {"email": testEmail}, {"email": testEmail, "code": ""}} {
		assert.Equal(t, http.StatusUnprocessableEntity, instance.NewAnonymousClient().Post("/auth/verify", body).Status, "body %v", body)
	}
}

func TestFiveWrongCodesLockEvenANewCodeForFifteenMinutes(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	postWrongCodes(instance, 5)
	instance.Clock.Advance(15*time.Minute - time.Second)
	code := instance.RequestSignIn(testEmail).Code

	actual := postCode(instance, code).RequireError(http.StatusTooManyRequests, "rate_limited")

	assert.Contains(t, actual.Message, "Try again later")
	instance.Clock.Advance(time.Second)
	postCode(instance, code).RequireStatus(http.StatusOK)
}

func TestSimultaneousWrongCodesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)

	actual := testutil.SendConcurrently(7, func(int) *testutil.Response { return postCode(instance, "00000000") })

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 5, http.StatusTooManyRequests: 2}, actual)
}

func TestLinkWorksWhileCodesAreLocked(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	credentials := instance.RequestSignIn(testEmail)
	postWrongCodes(instance, 5)

	postLinkToken(instance, credentials.LinkToken).RequireStatus(http.StatusOK)
}

func TestCorrectCodeResetsTheFailureCount(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	postWrongCodes(instance, 4)
	postCode(instance, instance.RequestSignIn(testEmail).Code).RequireStatus(http.StatusOK)

	postWrongCodes(instance, 4)

	postCode(instance, instance.RequestSignIn(testEmail).Code).RequireStatus(http.StatusOK)
}

func TestIncompleteCodeIsNotCountedAsAFailure(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	code := instance.RequestSignIn(testEmail).Code
	postWrongCodes(instance, 4)

	postCode(instance, "1234").RequireFieldError("code")

	postCode(instance, code).RequireStatus(http.StatusOK)
}
