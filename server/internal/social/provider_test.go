package social

import (
	"crypto/rsa"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/config"
	"dohray/server/internal/testing/keytest"
)

const (
	testClientID  = "client"
	testNonce     = "nonce"
	testPublicURL = "https://dohray.example"
)

// fakeIssuer is a loopback OpenID Connect provider.
type fakeIssuer struct {
	t          *testing.T
	endpoints  Endpoints
	signingKey *rsa.PrivateKey
	claims     jwt.MapClaims
	lastForm   url.Values
}

func startIssuer(t *testing.T) *fakeIssuer {
	issuer := &fakeIssuer{t: t, signingKey: keytest.GenerateRSAKey(t)}
	keys := jose.JSONWebKeySet{Keys: []jose.JSONWebKey{{Key: issuer.signingKey.Public()}}}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /keys", func(writer http.ResponseWriter, _ *http.Request) {
		assert.NoError(t, json.NewEncoder(writer).Encode(keys))
	})
	mux.HandleFunc("POST /token", issuer.serveToken)
	mux.HandleFunc("POST /revoke", func(_ http.ResponseWriter, request *http.Request) { issuer.recordForm(request) })
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	issuer.endpoints = Endpoints{Issuer: server.URL, AuthURL: server.URL + "/auth", TokenURL: server.URL + "/token", KeysURL: server.URL + "/keys"}
	issuer.claims = jwt.MapClaims{
		"iss": server.URL, "aud": testClientID, "sub": "subject", "nonce": testNonce, "exp": time.Now().Add(time.Hour).Unix(),
		"email": "ada@gmail.com", "email_verified": true, "name": "Ada Obi",
	}
	return issuer
}

func (i *fakeIssuer) recordForm(request *http.Request) {
	assert.NoError(i.t, request.ParseForm())
	i.lastForm = request.PostForm
}

func (i *fakeIssuer) serveToken(writer http.ResponseWriter, request *http.Request) {
	i.recordForm(request)
	idToken, err := jwt.NewWithClaims(jwt.SigningMethodRS256, i.claims).SignedString(i.signingKey)
	assert.NoError(i.t, err)
	writer.Header().Set("Content-Type", "application/json")
	assert.NoError(i.t, json.NewEncoder(writer).Encode(map[string]string{"access_token": "access", "refresh_token": "refresh", "id_token": idToken}))
}

func (i *fakeIssuer) exchangeAsGoogle() (Identity, error) {
	provider, err := NewGoogleProvider(config.OAuth{ClientID: testClientID, ClientSecret: "secret"}, i.endpoints, testPublicURL)
	require.NoError(i.t, err)
	return provider.ExchangeCode(i.t.Context(), "code", testNonce)
}

func (i *fakeIssuer) createAppleProvider() (Provider, config.AppleKey) {
	key := keytest.GenerateAppleKey(i.t)
	i.endpoints.RevokeURL = i.endpoints.Issuer + "/revoke"
	provider, err := NewAppleProvider(config.AppleOAuth{ClientID: testClientID, Key: key}, i.endpoints, testPublicURL)
	require.NoError(i.t, err)
	return provider, key
}

func TestVerifiedIDTokenGivesTheIdentity(t *testing.T) {
	identity, err := startIssuer(t).exchangeAsGoogle()

	require.NoError(t, err)
	assert.Equal(t, Identity{Subject: "subject", Email: "ada@gmail.com", Name: "Ada Obi"}, identity)
}

func TestIDTokenWithAWrongClaimIsRefused(t *testing.T) {
	issuer := startIssuer(t)
	validClaims := issuer.claims
	for claim, value := range map[string]any{"aud": "other", "iss": "https://other.example", "nonce": "other", "exp": 1} {
		issuer.claims = maps.Clone(validClaims)
		issuer.claims[claim] = value

		_, err := issuer.exchangeAsGoogle()

		assert.Error(t, err, claim)
	}
}

func TestIDTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	issuer := startIssuer(t)
	issuer.signingKey = keytest.GenerateRSAKey(t)

	_, err := issuer.exchangeAsGoogle()

	assert.ErrorContains(t, err, "signature")
}

func TestGoogleProvesOnlyVerifiedGmailAndWorkspaceAddresses(t *testing.T) {
	issuer := startIssuer(t)
	for _, test := range []struct {
		claims        jwt.MapClaims
		expectedEmail string
	}{
		{jwt.MapClaims{"email": "ada@church.example", "email_verified": true, "hd": "church.example"}, "ada@church.example"},
		{jwt.MapClaims{"email": "ada@church.example", "email_verified": true, "hd": ""}, ""},
		{jwt.MapClaims{"email": "ada@church.example", "email_verified": false, "hd": "church.example"}, ""},
	} {
		maps.Copy(issuer.claims, test.claims)

		identity, err := issuer.exchangeAsGoogle()

		require.NoError(t, err)
		assert.Equal(t, test.expectedEmail, identity.Email, test.claims)
	}
}

func TestAppleMaySendEmailVerifiedAsAString(t *testing.T) {
	issuer := startIssuer(t)
	maps.Copy(issuer.claims, jwt.MapClaims{"email": "x@privaterelay.appleid.com", "email_verified": "true", "name": ""})
	provider, _ := issuer.createAppleProvider()

	identity, err := provider.ExchangeCode(t.Context(), "code", testNonce)

	require.NoError(t, err)
	assert.Equal(t, Identity{Subject: "subject", Email: "x@privaterelay.appleid.com", RefreshToken: "refresh"}, identity)
}

func TestAppleIsAskedToPostNameAndEmail(t *testing.T) {
	provider, _ := startIssuer(t).createAppleProvider()

	assert.Contains(t, provider.BuildAuthorizationURL("state", testNonce),
		"nonce=nonce&redirect_uri="+url.QueryEscape(testPublicURL+"/auth/social/apple/callback")+
			"&response_mode=form_post&response_type=code&scope=name%20email&state=state")
}

func TestAppleRevocationCarriesASignedClientSecret(t *testing.T) {
	issuer := startIssuer(t)
	provider, key := issuer.createAppleProvider()

	require.NoError(t, provider.RevokeToken(t.Context(), "refresh"))

	assert.Equal(t, "refresh", issuer.lastForm.Get("token"))
	assert.Subset(t, keytest.VerifyAppleToken(t, key, issuer.lastForm.Get("client_secret")),
		jwt.MapClaims{"aud": issuer.endpoints.Issuer, "sub": testClientID})
}
