// Package billingtest stands in for the app stores.
package billingtest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// The identifiers of the app in both stores.
const (
	ApplicationID    = "app.leadline"
	AppleAppID       = 1234567890
	MonthlyProductID = "app.leadline.premium.monthly"
	YearlyProductID  = "app.leadline.premium.yearly"
)

// AppleSigner signs payloads as the App Store does, under a root of its own.
type AppleSigner struct {
	Root *x509.Certificate
	// Chain is the x5c header: the leaf, the intermediate and the root, in DER.
	Chain [][]byte
	key   *ecdsa.PrivateKey
}

// NewAppleSigner creates a certificate chain. Each function of alterTemplates may spoil it before it is signed.
func NewAppleSigner(alterTemplates ...func(leaf, intermediate *x509.Certificate)) (*AppleSigner, error) {
	root := newTemplate("Test Root", true)
	intermediate := newTemplate("Test Intermediate", true, asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1})
	leaf := newTemplate("Test Signing", false, asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1})
	for _, alter := range alterTemplates {
		alter(leaf, intermediate)
	}
	signer, issuer := &AppleSigner{}, root
	for _, template := range []*x509.Certificate{root, intermediate, leaf} {
		key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
		if err != nil {
			return nil, err
		}
		if template == root {
			signer.key = key
		}
		der, err := x509.CreateCertificate(rand.Reader, template, issuer, key.Public(), signer.key)
		if err != nil {
			return nil, err
		}
		if issuer, err = x509.ParseCertificate(der); err != nil {
			return nil, err
		}
		if template == root {
			signer.Root = issuer
		}
		signer.key, signer.Chain = key, append([][]byte{der}, signer.Chain...)
	}
	return signer, nil
}

func newTemplate(commonName string, isCA bool, markers ...asn1.ObjectIdentifier) *x509.Certificate {
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: commonName},
		NotBefore:             time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC),
		NotAfter:              time.Date(2100, time.January, 1, 0, 0, 0, 0, time.UTC),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
	}
	for _, marker := range markers {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: marker, Value: asn1.NullBytes})
	}
	return template
}

// SignPayload returns payload as a JWS.
func (s *AppleSigner) SignPayload(payload map[string]any) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims(payload))
	token.Header["x5c"] = s.Chain
	return token.SignedString(s.key)
}

// NewAppleTransaction returns the payload of a new subscription that accountID buys at purchasedAt.
func NewAppleTransaction(productID string, accountID uuid.UUID, purchasedAt time.Time) map[string]any {
	expiresAt := purchasedAt.AddDate(0, 1, 0)
	if productID == YearlyProductID {
		expiresAt = purchasedAt.AddDate(1, 0, 0)
	}
	transactionID := rand.Text()
	return map[string]any{
		"transactionId": transactionID, "originalTransactionId": transactionID, "type": "Auto-Renewable Subscription",
		"bundleId": ApplicationID, "productId": productID, "environment": "Production", "appAccountToken": accountID,
		"purchaseDate": purchasedAt.UnixMilli(), "signedDate": purchasedAt.UnixMilli(), "expiresDate": expiresAt.UnixMilli(),
	}
}
