// Package config reads the server's settings from the environment.
// docs/server.md describes each one.
package config

import (
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds every setting.
type Config struct {
	ListenAddress  string     `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL      string     `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	SessionSecret  string     `env:"SESSION_SECRET,notEmpty"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int32  `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL         string `env:"REDIS_URL,notEmpty"`
	RedisNamespace   string `env:"REDIS_NAMESPACE" envDefault:"dohray"`
	MediaDirectory   string `env:"MEDIA_DIRECTORY" envDefault:"data/media"`
	MediaBucketURL   string `env:"MEDIA_BUCKET_URL"`

	// WorkerConcurrency is the number of CPUs when it is 0.
	WorkerConcurrency   int           `env:"WORKER_CONCURRENCY"`
	JobHeartbeatTimeout time.Duration `env:"JOB_HEARTBEAT_TIMEOUT" envDefault:"30s"`
	MaintenanceInterval time.Duration `env:"MAINTENANCE_INTERVAL" envDefault:"10s"`
	HymnFingerprints    string        `env:"HYMN_FINGERPRINTS_FILE"`

	SMTP         SMTP       `envPrefix:"SMTP_"`
	Whisper      Whisper    `envPrefix:"WHISPER_"`
	Link         Link       `envPrefix:"LINK_"`
	GoogleSignIn OAuth      `envPrefix:"GOOGLE_SIGN_IN_"`
	AppleSignIn  AppleOAuth `envPrefix:"APPLE_SIGN_IN_"`
	APNs         APNs       `envPrefix:"APNS_"`
	AppStore     AppStore   `envPrefix:"APP_STORE_"`

	// AppID is the iOS bundle identifier and the Android package name.
	AppID string `env:"APP_ID" envDefault:"com.dohray.app"`
	// FCMCredentials and PlayCredentials hold the JSON keys of Google service accounts.
	FCMCredentials  string `env:"FCM_CREDENTIALS_FILE,file"`
	PlayCredentials string `env:"PLAY_CREDENTIALS_FILE,file"`
}

// SMTP configures the mail server that sends sign-in codes.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Whisper configures the recognition of sung words, which ModelPath enables.
type Whisper struct {
	Executable string `env:"EXECUTABLE" envDefault:"whisper-cli"`
	ModelPath  string `env:"MODEL"`
	ModelSize  string `env:"MODEL_SIZE" envDefault:"small"`
}

// Link configures yt-dlp.
type Link struct {
	Executable string `env:"EXECUTABLE" envDefault:"yt-dlp"`
	// HostsJSON replaces the built-in list of sites.
	HostsJSON string `env:"HOSTS_FILE,file"`
}

// OAuth identifies the server to an identity provider.
type OAuth struct {
	ClientID     string `env:"CLIENT_ID"`
	ClientSecret string `env:"CLIENT_SECRET"`
}

// AppleKey is a signing key issued by Apple.
type AppleKey struct {
	// IssuerID is the team id, or the issuer id of an App Store Connect key.
	IssuerID string `env:"ISSUER_ID"`
	KeyID    string `env:"KEY_ID"`
	PEM      string `env:"KEY_FILE,file"`
}

// AppleOAuth configures Sign in with Apple.
type AppleOAuth struct {
	Key      AppleKey
	ClientID string `env:"CLIENT_ID"`
}

// APNs configures push notifications on iOS.
type APNs struct {
	Key AppleKey
	URL string `env:"URL" envDefault:"https://api.push.apple.com"`
}

// AppStore configures the verification of purchases on iOS.
type AppStore struct {
	Key AppleKey
	// RootCertificatePEM is the only root to which signed transactions may chain.
	RootCertificatePEM string `env:"ROOT_CERTIFICATE_FILE,file"`
}

// Parse reads and validates the settings in environment.
func Parse(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(settings.SessionSecret) < minSecretLength {
		return Config{}, fmt.Errorf("SESSION_SECRET must have at least %d characters", minSecretLength)
	}
	if settings.JobHeartbeatTimeout <= 0 || settings.MaintenanceInterval <= 0 {
		return Config{}, fmt.Errorf("JOB_HEARTBEAT_TIMEOUT (%s) and MAINTENANCE_INTERVAL (%s) must be positive",
			settings.JobHeartbeatTimeout, settings.MaintenanceInterval)
	}
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	return settings, nil
}
