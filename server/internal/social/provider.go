package social

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"dohray/server/internal/applejwt"
	"dohray/server/internal/config"
)

var providerClient = &http.Client{Timeout: 20 * time.Second}

// Endpoints holds an OpenID Connect provider's addresses.
type Endpoints struct {
	Issuer   string
	AuthURL  string
	TokenURL string
	KeysURL  string
	// RevokeURL is set if the provider requires revocation when an account is deleted.
	RevokeURL string
}

// The providers' published endpoints. Stating them lets the server start while a
// provider is unreachable.
var (
	GoogleEndpoints = Endpoints{
		Issuer:   "https://accounts.google.com",
		AuthURL:  "https://accounts.google.com/o/oauth2/v2/auth",
		TokenURL: "https://oauth2.googleapis.com/token",
		KeysURL:  "https://www.googleapis.com/oauth2/v3/certs",
	}
	AppleEndpoints = Endpoints{
		Issuer:    "https://appleid.apple.com",
		AuthURL:   "https://appleid.apple.com/auth/authorize",
		TokenURL:  "https://appleid.apple.com/auth/token",
		KeysURL:   "https://appleid.apple.com/auth/keys",
		RevokeURL: "https://appleid.apple.com/auth/revoke",
	}
)

type idTokenClaims struct {
	Email string `json:"email"`
	// EmailVerified is a boolean, which Apple may send as a string.
	EmailVerified any    `json:"email_verified"`
	HostedDomain  string `json:"hd"`
	Name          string `json:"name"`
}

type oidcProvider struct {
	oauth     oauth2.Config
	verifier  *oidc.IDTokenVerifier
	revokeURL string

	authOption      oauth2.AuthCodeOption
	getClientSecret func() (string, error)
	// isEmailAuthority reports whether a verified address is still known to be the user's.
	isEmailAuthority func(idTokenClaims) bool
}

// NewGoogleProvider returns Google sign-in for the server at publicURL.
func NewGoogleProvider(settings config.OAuth, endpoints Endpoints, publicURL string) (Provider, error) {
	if settings.ClientID == "" || settings.ClientSecret == "" {
		return nil, errors.New("GOOGLE_SIGN_IN_CLIENT_ID and GOOGLE_SIGN_IN_CLIENT_SECRET must both be set")
	}
	provider := newOIDCProvider(Google, settings.ClientID, endpoints, publicURL)
	provider.oauth.Scopes = []string{oidc.ScopeOpenID, "email", "profile"}
	provider.authOption = oauth2.SetAuthURLParam("prompt", "select_account")
	provider.getClientSecret = func() (string, error) { return settings.ClientSecret, nil }
	provider.isEmailAuthority = func(claims idTokenClaims) bool {
		return strings.HasSuffix(claims.Email, "@gmail.com") || claims.HostedDomain != ""
	}
	return provider, nil
}

// NewAppleProvider returns Sign in with Apple for the server at publicURL.
func NewAppleProvider(settings config.AppleOAuth, endpoints Endpoints, publicURL string) (Provider, error) {
	if settings.ClientID == "" {
		return nil, errors.New("APPLE_SIGN_IN_CLIENT_ID must be set")
	}
	signer, err := applejwt.NewSigner(settings.Key)
	if err != nil {
		return nil, fmt.Errorf("APPLE_SIGN_IN settings: %w", err)
	}
	provider := newOIDCProvider(Apple, settings.ClientID, endpoints, publicURL)
	provider.oauth.Scopes = []string{"name", "email"}
	provider.authOption = oauth2.SetAuthURLParam("response_mode", "form_post")
	provider.getClientSecret = func() (string, error) {
		return signer.SignToken(jwt.MapClaims{"aud": endpoints.Issuer, "sub": settings.ClientID})
	}
	provider.isEmailAuthority = func(idTokenClaims) bool { return true }
	return provider, nil
}

func newOIDCProvider(name, clientID string, endpoints Endpoints, publicURL string) *oidcProvider {
	keys := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), providerClient), endpoints.KeysURL)
	return &oidcProvider{
		oauth: oauth2.Config{
			ClientID:    clientID,
			Endpoint:    oauth2.Endpoint{AuthURL: endpoints.AuthURL, TokenURL: endpoints.TokenURL, AuthStyle: oauth2.AuthStyleInParams},
			RedirectURL: publicURL + "/auth/social/" + name + "/callback",
		},
		verifier:  oidc.NewVerifier(endpoints.Issuer, keys, &oidc.Config{ClientID: clientID}),
		revokeURL: endpoints.RevokeURL,
	}
}

func (p *oidcProvider) BuildAuthorizationURL(state, nonce string) string {
	// Apple requires %20 between scopes.
	return strings.ReplaceAll(p.oauth.AuthCodeURL(state, oidc.Nonce(nonce), p.authOption), "+", "%20")
}

func (p *oidcProvider) ExchangeCode(ctx context.Context, code, nonce string) (Identity, error) {
	clientSecret, err := p.getClientSecret()
	if err != nil {
		return Identity{}, err
	}
	client := p.oauth
	client.ClientSecret = clientSecret
	token, err := client.Exchange(oidc.ClientContext(ctx, providerClient), code)
	if err != nil {
		return Identity{}, fmt.Errorf("exchange the authorisation code: %w", err)
	}
	rawIDToken, _ := token.Extra("id_token").(string)
	identity, err := p.verifyIDToken(ctx, rawIDToken, nonce)
	if p.revokeURL != "" {
		identity.RefreshToken = token.RefreshToken
	}
	return identity, err
}

func (p *oidcProvider) verifyIDToken(ctx context.Context, rawIDToken, nonce string) (Identity, error) {
	idToken, err := p.verifier.Verify(ctx, rawIDToken)
	if err != nil {
		return Identity{}, err
	}
	if idToken.Nonce != nonce {
		return Identity{}, errors.New("the ID token's nonce belongs to another flow")
	}
	var claims idTokenClaims
	if err := idToken.Claims(&claims); err != nil {
		return Identity{}, err
	}
	identity := Identity{Subject: idToken.Subject, Name: claims.Name}
	if fmt.Sprint(claims.EmailVerified) == "true" && p.isEmailAuthority(claims) {
		identity.Email = claims.Email
	}
	return identity, nil
}

func (p *oidcProvider) RevokeToken(ctx context.Context, refreshToken string) error {
	clientSecret, err := p.getClientSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id":       {p.oauth.ClientID},
		"client_secret":   {clientSecret},
		"token":           {refreshToken},
		"token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.revokeURL, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := providerClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("token revocation returned status %d", response.StatusCode)
	}
	return nil
}
