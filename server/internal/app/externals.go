package app

import (
	"context"
	"errors"
	"time"

	"dohray/server/internal/analysis"
	"dohray/server/internal/auth"
	"dohray/server/internal/billing"
	"dohray/server/internal/billing/appstore"
	"dohray/server/internal/billing/playstore"
	"dohray/server/internal/config"
	"dohray/server/internal/job"
	"dohray/server/internal/link"
	"dohray/server/internal/push"
	"dohray/server/internal/push/apns"
	"dohray/server/internal/push/fcm"
	"dohray/server/internal/social"
)

// Externals holds what an entry point may replace.
type Externals struct {
	Now               func() time.Time
	Mailer            auth.Mailer
	Analyser          job.Analyser
	LinkHosts         link.Hosts
	Links             link.Source
	Stores            map[string]billing.Store
	PushSenders       map[string]push.Sender
	IdentityProviders map[string]social.Provider
}

// NewExternals returns the real implementations. A service without settings is
// left out, and one with incomplete settings is an error.
func NewExternals(ctx context.Context, settings config.Config) (externals Externals, err error) {
	externals.Now = time.Now
	if externals.Mailer, err = auth.NewSMTPMailer(settings.SMTP); err != nil {
		return Externals{}, err
	}
	if externals.Analyser, err = analysis.NewAnalyser(settings); err != nil {
		return Externals{}, err
	}
	if externals.LinkHosts, err = link.ParseHosts(settings.Link.HostsJSON); err != nil {
		return Externals{}, err
	}
	externals.Links = link.NewYtDlp(settings.Link.Executable, externals.LinkHosts)
	if externals.Stores, err = createStores(ctx, settings); err != nil {
		return Externals{}, err
	}
	if externals.PushSenders, err = createPushSenders(ctx, settings); err != nil {
		return Externals{}, err
	}
	externals.IdentityProviders, err = createIdentityProviders(settings)
	return externals, err
}

func createStores(ctx context.Context, settings config.Config) (map[string]billing.Store, error) {
	stores := map[string]billing.Store{}
	var appleErr, googleErr error
	if settings.AppStore != (config.AppStore{}) {
		stores[billing.Apple], appleErr = appstore.New(settings.AppStore, settings.AppID)
	}
	if settings.PlayCredentials != "" {
		stores[billing.Google], googleErr = playstore.New(ctx, []byte(settings.PlayCredentials), settings.AppID)
	}
	return stores, errors.Join(appleErr, googleErr)
}

func createPushSenders(ctx context.Context, settings config.Config) (map[string]push.Sender, error) {
	senders := map[string]push.Sender{}
	var appleErr, googleErr error
	if settings.APNs.Key != (config.AppleKey{}) {
		senders[push.IOS], appleErr = apns.New(settings.APNs, settings.AppID)
	}
	if settings.FCMCredentials != "" {
		senders[push.Android], googleErr = fcm.New(ctx, []byte(settings.FCMCredentials))
	}
	return senders, errors.Join(appleErr, googleErr)
}

func createIdentityProviders(settings config.Config) (map[string]social.Provider, error) {
	providers := map[string]social.Provider{}
	var appleErr, googleErr error
	if settings.AppleSignIn != (config.AppleOAuth{}) {
		providers[social.Apple], appleErr = social.NewAppleProvider(settings.AppleSignIn, social.AppleEndpoints, settings.PublicURL)
	}
	if settings.GoogleSignIn != (config.OAuth{}) {
		providers[social.Google], googleErr = social.NewGoogleProvider(settings.GoogleSignIn, social.GoogleEndpoints, settings.PublicURL)
	}
	return providers, errors.Join(appleErr, googleErr)
}
