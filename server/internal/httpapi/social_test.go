package httpapi_test

import (
	"context"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"dohray/server/dev/standin"
	"dohray/server/internal/apierror"
	"dohray/server/internal/app"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/social"
	"dohray/server/internal/testing/apitest"
)

// fakeProvider vouches for one identity.
type fakeProvider struct {
	standin.IdentityProvider
	identity      social.Identity
	revokedTokens []string
}

func (p *fakeProvider) ExchangeCode(context.Context, string, string) (social.Identity, error) {
	return p.identity, nil
}

func (p *fakeProvider) RevokeToken(_ context.Context, refreshToken string) error {
	p.revokedTokens = append(p.revokedTokens, refreshToken)
	return nil
}

func startSocialServer(t *testing.T) (*testServer, *fakeProvider) {
	provider := &fakeProvider{identity: social.Identity{Subject: "subject", Email: singerEmail, RefreshToken: "refresh"}}
	return startServer(t, func(externals *app.Externals) {
		externals.IdentityProviders = map[string]social.Provider{social.Apple: provider, social.Google: provider}
	}), provider
}

func (s *testServer) readRedirectQuery(response apitest.Response) url.Values {
	location, err := url.Parse(response.Header.Get("Location"))
	require.NoError(s.t, err)
	return location.Query()
}

// startFlow returns the state that the provider receives.
func (s *testServer) startFlow(provider, codeVerifier string) string {
	route := "GET /auth/social/" + provider + "/authorize?state=app-state&code_challenge=" + oauth2.S256ChallengeFromVerifier(codeVerifier)
	return s.readRedirectQuery(s.connectSignedOut().Require(route, nil)).Get("state")
}

func (s *testServer) authoriseWithApple() httpapi.SocialSignIn {
	codeVerifier := oauth2.GenerateVerifier()
	form := url.Values{
		"state": {s.startFlow(social.Apple, codeVerifier)},
		"code":  {"provider-code"},
		"user":  {`{"name": {"firstName": "Ada", "lastName": "Obi"}}`},
	}
	browser := s.connectSignedOut()
	request := browser.BuildRequest("POST /auth/social/apple/callback", []byte(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return httpapi.SocialSignIn{Code: s.readRedirectQuery(browser.SendRequest(request)).Get("code"), CodeVerifier: codeVerifier}
}

func (s *testServer) signInWithApple() *apitest.Client {
	return apitest.NewClient(s.t, s.url, apitest.Call[httpapi.Session](s.connectSignedOut(), "POST /auth/social", s.authoriseWithApple()))
}

func TestSocialSignInCreatesAnAccountWithTheProvidersName(t *testing.T) {
	server, _ := startSocialServer(t)

	assert.Equal(t, "Ada Obi", server.signInWithApple().GetAccount().DisplayName)
}

func TestProvidersRedirectReturnsACodeWithTheAppsState(t *testing.T) {
	server, _ := startSocialServer(t)
	state := server.startFlow(social.Google, oauth2.GenerateVerifier())

	response := server.connectSignedOut().Require("GET /auth/social/google/callback?code=c&state="+state, nil)

	assert.Regexp(t, `^dohray-auth://callback\?code=\w+&state=app-state$`, response.Header.Get("Location"))
}

func TestDecliningAtTheProviderReturnsAccessDenied(t *testing.T) {
	server, _ := startSocialServer(t)
	state := server.startFlow(social.Google, oauth2.GenerateVerifier())

	response := server.connectSignedOut().Require("GET /auth/social/google/callback?error=access_denied&state="+state, nil)

	assert.Equal(t, "access_denied", server.readRedirectQuery(response).Get("error"))
}

func TestCallbackWithAnotherProvidersStateIsRefused(t *testing.T) {
	server, _ := startSocialServer(t)
	state := server.startFlow(social.Apple, oauth2.GenerateVerifier())

	response := server.connectSignedOut().Send("GET /auth/social/google/callback?code=c&state="+state, nil)

	assert.Equal(t, apierror.SocialSignInFailed, response.Code)
}

func TestSocialSignInJoinsTheAccountOfAProvedEmail(t *testing.T) {
	server, _ := startSocialServer(t)
	existing := server.verifyCode(server.requestCode())

	assert.Equal(t, existing.UserID, server.signInWithApple().UserID)
}

func TestSocialIdentityKeepsItsAccountWhenItsEmailChanges(t *testing.T) {
	server, provider := startSocialServer(t)
	first := server.signInWithApple()

	provider.identity.Email = "new@example.com"

	assert.Equal(t, first.UserID, server.signInWithApple().UserID)
}

func TestSocialSignInWithoutAProvedEmailIsRefused(t *testing.T) {
	server, provider := startSocialServer(t)
	provider.identity.Email = ""

	response := server.connectSignedOut().Send("POST /auth/social", server.authoriseWithApple())

	assert.Equal(t, apierror.SocialSignInFailed, response.Code)
}

func TestAuthorisationCodeNeedsItsVerifier(t *testing.T) {
	server, _ := startSocialServer(t)
	signIn := server.authoriseWithApple()
	signIn.CodeVerifier = oauth2.GenerateVerifier()

	assert.Equal(t, apierror.SocialSignInFailed, server.connectSignedOut().Send("POST /auth/social", signIn).Code)
}

func TestAuthorisationCodeWorksOnce(t *testing.T) {
	server, _ := startSocialServer(t)
	signIn := server.authoriseWithApple()
	server.connectSignedOut().Require("POST /auth/social", signIn)

	assert.Equal(t, apierror.SocialSignInFailed, server.connectSignedOut().Send("POST /auth/social", signIn).Code)
}

func TestDeletingTheAccountRevokesTheProvidersToken(t *testing.T) {
	server, provider := startSocialServer(t)

	server.deleteAccount(server.signInWithApple())
	server.runTask(server.API.Social.RevokeOrphans)

	assert.Equal(t, []string{"refresh"}, provider.revokedTokens)
	assert.Zero(t, server.countRows("social_identities"))
}

func TestProvidersWithoutCredentialsAreNotListed(t *testing.T) {
	client := startServer(t).connectSignedOut()

	assert.Empty(t, apitest.Call[httpapi.SocialProviderList](client, "GET /auth/social/providers", nil).Providers)
}
