package httpapi_test

import (
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/apierror"
	"dohray/server/internal/auth"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/testing/apitest"
)

const singerEmail = "ada@example.com"

// requestCode returns the verification of a code newly mailed to singerEmail.
func (s *testServer) requestCode() httpapi.SignInCodeVerification {
	s.connectSignedOut().Require("POST /auth/code", httpapi.SignInCodeRequest{Email: singerEmail})
	return httpapi.SignInCodeVerification{Email: singerEmail, Code: s.inbox.GetCode(singerEmail), TimeZone: "Africa/Lagos"}
}

func (s *testServer) sendVerification(verification httpapi.SignInCodeVerification) apitest.Response {
	return s.connectSignedOut().Send("POST /auth/verify", verification)
}

func (s *testServer) verifyCode(verification httpapi.SignInCodeVerification) *apitest.Client {
	return apitest.NewClient(s.t, s.url, apitest.Call[httpapi.Session](s.connectSignedOut(), "POST /auth/verify", verification))
}

func alterCode(verification httpapi.SignInCodeVerification) httpapi.SignInCodeVerification {
	verification.Code = string(verification.Code[0]^1) + verification.Code[1:]
	return verification
}

func TestMailedCodeCreatesAnAccount(t *testing.T) {
	server := startServer(t)

	account := server.verifyCode(server.requestCode()).GetAccount()

	assert.Equal(t, []string{singerEmail, "ada", "Africa/Lagos"}, []string{account.Email, account.DisplayName, account.TimeZone})
}

func TestEmailInAnotherLetterCaseReachesTheSameAccount(t *testing.T) {
	server := startServer(t)
	first := server.verifyCode(server.requestCode())
	verification := server.requestCode()
	verification.Email = " Ada@Example.com"

	assert.Equal(t, first.UserID, server.verifyCode(verification).UserID)
}

func TestMalformedEmailIsRefused(t *testing.T) {
	client := startServer(t).connectSignedOut()
	for _, email := range []string{"ada", "ada@localhost", "Ada <ada@example.com>", "ada@example.com\r\nBcc: x@example.com"} {
		assert.Equal(t, apierror.EmailInvalid, client.Send("POST /auth/code", httpapi.SignInCodeRequest{Email: email}).Code, email)
	}
}

func TestUnknownTimeZoneDoesNotPreventSignIn(t *testing.T) {
	server := startServer(t)
	verification := server.requestCode()
	verification.TimeZone = "GMT+01:00"

	assert.Equal(t, "UTC", server.verifyCode(verification).GetAccount().TimeZone)
}

func TestCodeWorksOnce(t *testing.T) {
	server := startServer(t)
	verification := server.requestCode()

	counts := sendSimultaneously(4, func(int) apitest.Response { return server.sendVerification(verification) })

	assert.Equal(t, codeCounts{success: 1, apierror.CodeExpired: 3}, counts)
}

func TestCodeExpires(t *testing.T) {
	server := startServer(t)
	verification := server.requestCode()

	server.advanceClock(auth.CodeLifetime)

	assert.Equal(t, apierror.CodeExpired, server.sendVerification(verification).Code)
}

func TestCodeAllowsFiveGuesses(t *testing.T) {
	server := startServer(t)
	verification := server.requestCode()

	counts := sendSimultaneously(20, func(int) apitest.Response { return server.sendVerification(alterCode(verification)) })

	assert.Equal(t, codeCounts{apierror.CodeIncorrect: 5, apierror.CodeAttemptsExceeded: 15}, counts)
	assert.Equal(t, apierror.CodeAttemptsExceeded, server.sendVerification(verification).Code)
}

func TestNewCodeWorksAfterTooManyGuesses(t *testing.T) {
	server := startServer(t)
	guess := alterCode(server.requestCode())
	sendSimultaneously(6, func(int) apitest.Response { return server.sendVerification(guess) })

	assert.Equal(t, success, server.sendVerification(server.requestCode()).Code)
}

func TestCodeIsNotStoredInPlainText(t *testing.T) {
	server := startServer(t)
	verification := server.requestCode()

	var stored string
	require.NoError(t, server.DB.Query(t.Context()).Raw("SELECT code_hash FROM sign_in_codes").Scan(&stored).Error)

	assert.NotContains(t, stored, verification.Code)
}

func TestCodeRequestsAreRateLimited(t *testing.T) {
	client := startServer(t).connectSignedOut()

	counts := sendSimultaneously(12, func(int) apitest.Response {
		return client.Send("POST /auth/code", httpapi.SignInCodeRequest{Email: singerEmail})
	})

	assert.Equal(t, codeCounts{success: 8, apierror.RateLimited: 4}, counts)
}

func TestTokenExpires(t *testing.T) {
	server := startServer(t)
	client := server.signUp()

	server.advanceClock(91 * day)

	assert.Equal(t, apierror.Unauthenticated, client.Send("GET /account", nil).Code)
}

func TestRenewalExtendsTheSession(t *testing.T) {
	server := startServer(t)
	client := server.signUp()
	server.advanceClock(80 * day)

	client.Token = apitest.Call[httpapi.Session](client, "POST /auth/renew", nil).Token
	server.advanceClock(80 * day)
	server.runTask(server.API.Sessions.PurgeExpired)

	assert.Equal(t, success, client.Send("GET /account", nil).Code)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	client := startServer(t).signUp()
	token, _, err := jwt.NewParser().ParseUnverified(client.Token, jwt.MapClaims{})
	require.NoError(t, err)

	client.Token, err = token.SignedString([]byte("another secret"))

	require.NoError(t, err)
	assert.Equal(t, apierror.Unauthenticated, client.Send("GET /account", nil).Code)
}

func TestSignOutEndsOnlyItsOwnSession(t *testing.T) {
	server := startServer(t)
	phone := server.signUp()
	tablet := server.signIn(phone.UserID)

	phone.Require("POST /auth/sign-out", nil)

	assert.Equal(t, apierror.Unauthenticated, phone.Send("GET /account", nil).Code)
	assert.Equal(t, success, tablet.Send("GET /account", nil).Code)
}

func TestSessionPastTheLimitEndsOnlyTheOldest(t *testing.T) {
	server := startServer(t)
	oldest := server.signUp()

	for range auth.MaxSessionCount {
		server.signIn(oldest.UserID)
	}

	assert.Equal(t, apierror.Unauthenticated, oldest.Send("GET /account", nil).Code)
	assert.Equal(t, auth.MaxSessionCount, server.countRows("sessions"))
}
