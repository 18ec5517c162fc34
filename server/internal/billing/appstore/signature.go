package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// chainLength counts the leaf, the intermediate, and a copy of the root that is never trusted.
const chainLength = 3

// Apple's root signs many kinds of certificate. These extensions mark the ones that sign App Store data.
var (
	leafMarker         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateMarker = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedClaims is the part that all of Apple's signed payloads share. Their dates are Unix milliseconds.
type signedClaims struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (c signedClaims) getSignedAt() time.Time { return time.UnixMilli(c.SignedDate) }

type signedPayload interface {
	jwt.Claims
	getSignedAt() time.Time
}

// decodeSigned fills payload from jws, whose certificate chain must lead to s.Root at the signing time.
func (s Store) decodeSigned(jws string, payload signedPayload) error {
	_, err := jwt.ParseWithClaims(jws, payload, func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		return chain[0].PublicKey, s.verifyChain(chain[0], chain[1], payload.getSignedAt())
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	return err
}

func parseChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	chain := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		text, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(text)
		if err == nil {
			chain[index], err = x509.ParseCertificate(der)
		}
		if err != nil {
			return nil, fmt.Errorf("x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func (s Store) verifyChain(leaf, intermediate *x509.Certificate, signedAt time.Time) error {
	if !hasExtension(leaf, leafMarker) || !hasExtension(intermediate, intermediateMarker) {
		return errors.New("x5c lacks the App Store signing extensions")
	}
	roots, intermediates := x509.NewCertPool(), x509.NewCertPool()
	roots.AddCert(s.Root)
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots: roots, Intermediates: intermediates, CurrentTime: signedAt, KeyUsages: []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return err
	}
	if !slices.ContainsFunc(chains, func(chain []*x509.Certificate) bool { return len(chain) == chainLength }) {
		return errors.New("x5c[1] did not issue x5c[0]")
	}
	return nil
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(id) })
}
