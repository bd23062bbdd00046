package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"

	"github.com/golang-jwt/jwt/v5"
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// Apple's root also certifies developers' keys. These extensions mark the
// certificates that sign App Store data.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

func (s *Store) verifySignedData(signedData string, payload jwt.Claims) error {
	_, err := jwt.ParseWithClaims(signedData, payload, s.getSigningKey, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))
	return err
}

// getSigningKey returns the leaf's key if the x5c header chains to a pinned root.
func (s *Store) getSigningKey(token *jwt.Token) (any, error) {
	encodedChain, _ := token.Header["x5c"].([]any)
	if len(encodedChain) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(encodedChain), chainLength)
	}
	leaf, err := parseMarkedCertificate(encodedChain[0], leafExtensionID)
	if err != nil {
		return nil, err
	}
	intermediate, err := parseMarkedCertificate(encodedChain[1], intermediateExtensionID)
	if err != nil {
		return nil, err
	}
	options := x509.VerifyOptions{Roots: s.roots, Intermediates: x509.NewCertPool(), KeyUsages: []x509.ExtKeyUsage{x509.ExtKeyUsageAny}}
	options.Intermediates.AddCert(intermediate)
	_, err = leaf.Verify(options)
	return leaf.PublicKey, errors.Join(err, leaf.CheckSignatureFrom(intermediate))
}

func parseMarkedCertificate(encoded any, extensionID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	text, _ := encoded.(string)
	der, err := base64.StdEncoding.DecodeString(text)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	if !slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(extensionID) }) {
		return nil, fmt.Errorf("the certificate lacks extension %s", extensionID)
	}
	return certificate, nil
}
