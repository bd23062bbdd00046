package appstore

import (
	"crypto/ecdsa"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/pem"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dohray/server/internal/config"
	"dohray/server/internal/testing/keytest"
)

const testBundleID = "com.dohray.app"

var otherExtensionID = asn1.ObjectIdentifier{1, 2, 3}

// authority signs data as the App Store does, under a root of its own.
type authority struct {
	t *testing.T
	// chain runs from the leaf to the root.
	chain   []*x509.Certificate
	leafKey *ecdsa.PrivateKey
	apiKey  config.AppleKey
}

func createAuthority(t *testing.T, intermediateID, leafID asn1.ObjectIdentifier) *authority {
	created := &authority{t: t, apiKey: keytest.GenerateAppleKey(t)}
	for _, extensionID := range []asn1.ObjectIdentifier{otherExtensionID, intermediateID, leafID} {
		created.extendChain(extensionID)
	}
	return created
}

func createApple(t *testing.T) *authority {
	return createAuthority(t, intermediateExtensionID, leafExtensionID)
}

func (a *authority) extendChain(extensionID asn1.ObjectIdentifier) {
	key := keytest.GenerateECKey(a.t)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotAfter:              time.Now().Add(time.Hour),
		IsCA:                  len(a.chain) < chainLength-1,
		BasicConstraintsValid: true,
		ExtraExtensions:       []pkix.Extension{{Id: extensionID, Value: asn1.NullBytes}},
	}
	parent, parentKey := template, key
	if len(a.chain) > 0 {
		parent, parentKey = a.chain[0], a.leafKey
	}
	der, err := x509.CreateCertificate(rand.Reader, template, parent, key.Public(), parentKey)
	require.NoError(a.t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(a.t, err)
	a.chain, a.leafKey = append([]*x509.Certificate{certificate}, a.chain...), key
}

func (a *authority) signData(claims jwt.MapClaims) string {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = [][]byte{a.chain[0].Raw, a.chain[1].Raw, a.chain[2].Raw}
	signed, err := token.SignedString(a.leafKey)
	require.NoError(a.t, err)
	return signed
}

// createStore returns a Store that trusts the authority's root and has no addresses.
func (a *authority) createStore() *Store {
	root := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: a.chain[2].Raw})
	store, err := New(config.AppStore{Key: a.apiKey, RootCertificatePEM: string(root)}, testBundleID)
	require.NoError(a.t, err)
	store.productionURL, store.sandboxURL = "", ""
	return store
}

func TestChainUnderAnotherRootIsRefused(t *testing.T) {
	err := createApple(t).createStore().verifySignedData(createApple(t).signData(jwt.MapClaims{}), jwt.MapClaims{})

	assert.ErrorContains(t, err, "unknown authority")
}

func TestChainWithoutTheAppStoresExtensionsIsRefused(t *testing.T) {
	for _, signer := range []*authority{
		createAuthority(t, otherExtensionID, leafExtensionID),
		createAuthority(t, intermediateExtensionID, otherExtensionID),
	} {
		err := signer.createStore().verifySignedData(signer.signData(jwt.MapClaims{}), jwt.MapClaims{})

		assert.ErrorContains(t, err, "lacks extension")
	}
}

func TestGenuineChainWithAnotherKeysSignatureIsRefused(t *testing.T) {
	apple := createApple(t)
	apple.leafKey = keytest.GenerateECKey(t)

	err := apple.createStore().verifySignedData(apple.signData(jwt.MapClaims{}), jwt.MapClaims{})

	assert.ErrorIs(t, err, jwt.ErrTokenSignatureInvalid)
}
