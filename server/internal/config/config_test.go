package config

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createRequiredSettings() map[string]string {
	return map[string]string{
		"PUBLIC_URL":     "https://dohray.example",
		"SESSION_SECRET": strings.Repeat("s", minSecretLength),
		"DATABASE_URL":   "postgres://database/dohray",
		"REDIS_URL":      "redis://redis",
		"SMTP_HOST":      "mail.example",
		"SMTP_FROM":      "hello@dohray.example",
	}
}

func TestMissingRequiredSettingIsNamed(t *testing.T) {
	for name := range createRequiredSettings() {
		environment := createRequiredSettings()
		delete(environment, name)

		_, err := Parse(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestShortSecretIsRefused(t *testing.T) {
	environment := createRequiredSettings()
	environment["SESSION_SECRET"] = "secret"

	_, err := Parse(environment)

	assert.ErrorContains(t, err, "SESSION_SECRET")
}

func TestKeyIsReadFromItsFile(t *testing.T) {
	environment := createRequiredSettings()
	environment["APNS_KEY_FILE"] = filepath.Join(t.TempDir(), "key.p8")
	require.NoError(t, os.WriteFile(environment["APNS_KEY_FILE"], []byte("key"), 0o600))

	settings, err := Parse(environment)

	require.NoError(t, err)
	assert.Equal(t, "key", settings.APNs.Key.PEM)
}
