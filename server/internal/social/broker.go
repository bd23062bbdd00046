// Package social signs users in with Google or Apple. The server is an OAuth
// client of the provider, and an authorisation server with PKCE for the app.
package social

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"errors"
	"log/slog"
	"maps"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"golang.org/x/oauth2"

	"dohray/server/internal/apierror"
	"dohray/server/internal/database"
	"dohray/server/internal/user"
)

// The providers' names.
const (
	Google = "google"
	Apple  = "apple"
)

const (
	appRedirectURL = "dohray-auth://callback"
	flowLifetime   = 15 * time.Minute
	grantLifetime  = 2 * time.Minute
	grantKind      = "grant"
)

// Provider is an identity provider.
type Provider interface {
	BuildAuthorizationURL(state, nonce string) string
	// ExchangeCode returns the identity in the verified ID token.
	ExchangeCode(ctx context.Context, code, nonce string) (Identity, error)
	RevokeToken(ctx context.Context, refreshToken string) error
}

// Flow is the app's authorisation request.
type Flow struct {
	State         string
	CodeChallenge string
}

// Callback is the provider's response. Code is empty if the user declined.
type Callback struct {
	State string
	Code  string
	// UserJSON holds the name, which Apple sends only here and only once.
	UserJSON string
}

type pendingFlow struct {
	Flow
	Nonce string
}

type grant struct {
	Provider      string
	Identity      Identity
	CodeChallenge string
}

// Broker runs sign-in flows. Their state is in Redis, and each value is read once.
type Broker struct {
	DB        *database.DB
	Redis     *redis.Client
	Namespace string
	Users     *user.Service
	// Providers holds the providers that have credentials, by name.
	Providers map[string]Provider
}

// ListProviders returns the configured providers' names.
func (b *Broker) ListProviders() []string {
	return append([]string{}, slices.Sorted(maps.Keys(b.Providers))...)
}

// StartFlow returns the URL to which the browser continues.
func (b *Broker) StartFlow(ctx context.Context, providerName string, flow Flow) (string, error) {
	provider, err := b.getProvider(providerName)
	if err != nil {
		return "", err
	}
	pending := pendingFlow{Flow: flow, Nonce: rand.Text()}
	state, err := b.storeValue(ctx, providerName, pending, flowLifetime)
	return provider.BuildAuthorizationURL(state, pending.Nonce), err
}

// ReceiveCallback verifies the provider's response and returns the app's URL,
// which carries either an authorisation code or an OAuth error.
func (b *Broker) ReceiveCallback(ctx context.Context, providerName string, callback Callback) (string, error) {
	var pending pendingFlow
	if err := b.takeValue(ctx, providerName, callback.State, &pending); err != nil {
		return "", err
	}
	buildURL := func(name, value string) string {
		return appRedirectURL + "?" + url.Values{"state": {pending.State}, name: {value}}.Encode()
	}
	if callback.Code == "" {
		return buildURL("error", "access_denied"), nil
	}
	code, err := b.issueGrant(ctx, providerName, pending, callback)
	if err != nil {
		slog.WarnContext(ctx, "social sign-in failed", "provider", providerName, "error", err)
		return buildURL("error", "server_error"), nil
	}
	return buildURL("code", code), nil
}

// RedeemCode returns the user whom an authorisation code stands for.
func (b *Broker) RedeemCode(ctx context.Context, code, codeVerifier, timeZone string) (uuid.UUID, error) {
	var granted grant
	if err := b.takeValue(ctx, grantKind, code, &granted); err != nil {
		return uuid.Nil, err
	}
	if oauth2.S256ChallengeFromVerifier(codeVerifier) != granted.CodeChallenge {
		return uuid.Nil, apierror.New(apierror.SocialSignInFailed, "codeVerifier does not match the challenge")
	}
	return b.resolveUser(ctx, granted.Provider, granted.Identity, timeZone)
}

func (b *Broker) issueGrant(ctx context.Context, providerName string, pending pendingFlow, callback Callback) (string, error) {
	provider, err := b.getProvider(providerName)
	if err != nil {
		return "", err
	}
	identity, err := provider.ExchangeCode(ctx, callback.Code, pending.Nonce)
	if err != nil {
		return "", err
	}
	if identity.Name == "" {
		identity.Name = parseAppleName(callback.UserJSON)
	}
	return b.storeValue(ctx, grantKind, grant{Provider: providerName, Identity: identity, CodeChallenge: pending.CodeChallenge}, grantLifetime)
}

func (b *Broker) getProvider(name string) (Provider, error) {
	provider, isConfigured := b.Providers[name]
	if !isConfigured {
		return nil, apierror.New(apierror.SocialUnavailable, "the server has no credentials for provider %q", name)
	}
	return provider, nil
}

// storeValue returns the random handle with which takeValue finds the value.
func (b *Broker) storeValue(ctx context.Context, kind string, value any, lifetime time.Duration) (string, error) {
	encoded, err := json.Marshal(value)
	if err != nil {
		return "", err
	}
	handle := rand.Text()
	return handle, b.Redis.Set(ctx, b.getKey(kind, handle), encoded, lifetime).Err()
}

func (b *Broker) takeValue(ctx context.Context, kind, handle string, value any) error {
	encoded, err := b.Redis.GetDel(ctx, b.getKey(kind, handle)).Bytes()
	if errors.Is(err, redis.Nil) {
		return apierror.New(apierror.SocialSignInFailed, "the sign-in has expired or was already completed")
	}
	if err != nil {
		return err
	}
	return json.Unmarshal(encoded, value)
}

func (b *Broker) getKey(kind, handle string) string {
	return b.Namespace + ":social:" + kind + ":" + handle
}
