// Package applejwt signs the tokens with which the server authenticates to Apple.
package applejwt

import (
	"crypto/ecdsa"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"dohray/server/internal/config"
)

const tokenLifetime = 5 * time.Minute

// Signer holds one of Apple's signing keys.
type Signer struct {
	IssuerID   string
	KeyID      string
	PrivateKey *ecdsa.PrivateKey
}

// NewSigner parses the key's .p8 file.
func NewSigner(key config.AppleKey) (Signer, error) {
	if key.IssuerID == "" || key.KeyID == "" {
		return Signer{}, errors.New("ISSUER_ID and KEY_ID must be set")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(key.PEM))
	if err != nil {
		return Signer{}, fmt.Errorf("parse KEY_FILE: %w", err)
	}
	return Signer{IssuerID: key.IssuerID, KeyID: key.KeyID, PrivateKey: privateKey}, nil
}

// SignToken returns a short-lived ES256 token with the claims.
func (s Signer) SignToken(claims jwt.MapClaims) (string, error) {
	now := time.Now()
	claims["iss"], claims["iat"], claims["exp"] = s.IssuerID, now.Unix(), now.Add(tokenLifetime).Unix()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["kid"] = s.KeyID
	return token.SignedString(s.PrivateKey)
}
