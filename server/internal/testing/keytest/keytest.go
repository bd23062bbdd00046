// Package keytest generates the credentials that Apple and Google would issue.
package keytest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/config"
)

const rsaKeyBits = 2048

// GenerateECKey returns a P-256 key.
func GenerateECKey(t *testing.T) *ecdsa.PrivateKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

// GenerateRSAKey returns an RSA key.
func GenerateRSAKey(t *testing.T) *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, rsaKeyBits)
	require.NoError(t, err)
	return key
}

// GenerateAppleKey returns the settings of a new .p8 key.
func GenerateAppleKey(t *testing.T) config.AppleKey {
	return config.AppleKey{IssuerID: "ISSUER", KeyID: "KEY", PEM: encodePrivateKey(t, GenerateECKey(t))}
}

// VerifyAppleToken checks that the key signed the token, and returns its claims.
func VerifyAppleToken(t *testing.T, key config.AppleKey, signedToken string) jwt.MapClaims {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(signedToken, claims, func(token *jwt.Token) (any, error) {
		assert.Equal(t, key.KeyID, token.Header["kid"])
		privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(key.PEM))
		return privateKey.Public(), err
	}, jwt.WithIssuer(key.IssuerID))
	assert.NoError(t, err)
	return claims
}

// GenerateServiceAccount returns a JSON key of the project "dohray-test", whose
// token endpoint is a loopback server.
func GenerateServiceAccount(t *testing.T) []byte {
	tokenServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(writer, `{"access_token": "access", "token_type": "Bearer", "expires_in": 3600}`)
	}))
	t.Cleanup(tokenServer.Close)
	credentials, err := json.Marshal(map[string]string{
		"type":         "service_account",
		"project_id":   "dohray-test",
		"client_email": "server@dohray-test.example",
		"private_key":  encodePrivateKey(t, GenerateRSAKey(t)),
		"token_uri":    tokenServer.URL,
	})
	require.NoError(t, err)
	return credentials
}

func encodePrivateKey(t *testing.T, key any) string {
	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der}))
}
