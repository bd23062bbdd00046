package app

import (
	"time"

	"dohray/server/internal/analysis"
	"dohray/server/internal/auth"
	"dohray/server/internal/billing"
	"dohray/server/internal/config"
	"dohray/server/internal/job"
	"dohray/server/internal/link"
	"dohray/server/internal/push"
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

// NewExternals returns the real implementations. A service without credentials
// is left out.
func NewExternals(settings config.Config) (externals Externals, err error) {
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
	return externals, nil
}
