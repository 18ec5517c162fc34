// Package appstore verifies the transactions and notifications that Apple's App Store signs.
package appstore

import (
	"context"
	"crypto/x509"
	"time"

	"leadline/server/internal/apperror"
	"leadline/server/internal/billing"
)

const (
	productionEnvironment = "Production"
	sandboxEnvironment    = "Sandbox"
)

// Store implements billing.Store without any request to Apple.
type Store struct {
	Root     *x509.Certificate
	BundleID string
	// AppID is the app's numeric Apple ID.
	AppID int64
	// AcceptsSandbox lets the unpaid purchases of App Review and TestFlight grant Premium.
	AcceptsSandbox bool
}

type transactionPayload struct {
	signedClaims
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Environment           string `json:"environment"`
	AppAccountToken       string `json:"appAccountToken"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

type renewalPayload struct {
	signedClaims
	OriginalTransactionID  string `json:"originalTransactionId"`
	AutoRenewStatus        int    `json:"autoRenewStatus"`
	GracePeriodExpiresDate int64  `json:"gracePeriodExpiresDate"`
}

type notificationPayload struct {
	signedClaims
	NotificationType string `json:"notificationType"`
	Data             struct {
		AppAppleID            int64  `json:"appAppleId"`
		Environment           string `json:"environment"`
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

// VerifyReceipt implements billing.Store for a signed transaction.
func (s Store) VerifyReceipt(_ context.Context, receipt string) (billing.Report, error) {
	var transaction transactionPayload
	if err := s.decodeSigned(receipt, &transaction); err != nil {
		return billing.Report{}, billing.NewInvalidPurchaseError("signed transaction: %v", err)
	}
	return s.describeTransaction(transaction)
}

// VerifyNotification implements billing.Store. Every notification type carries the whole state, so none is special.
func (s Store) VerifyNotification(_ context.Context, payload []byte, _ string) (billing.Report, error) {
	var notification notificationPayload
	if err := s.decodeSigned(string(payload), &notification); err != nil {
		return billing.Report{}, newSignatureError("signedPayload", err)
	}
	data := notification.Data
	if data.SignedTransactionInfo == "" {
		return billing.Report{}, billing.NewInvalidPurchaseError("notification %q has no transaction", notification.NotificationType)
	}
	if data.Environment == productionEnvironment && data.AppAppleID != s.AppID {
		return billing.Report{}, billing.NewInvalidPurchaseError("appAppleId is %d, expected %d", data.AppAppleID, s.AppID)
	}
	var transaction transactionPayload
	if err := s.decodeSigned(data.SignedTransactionInfo, &transaction); err != nil {
		return billing.Report{}, newSignatureError("signedTransactionInfo", err)
	}
	report, err := s.describeTransaction(transaction)
	if err != nil || data.SignedRenewalInfo == "" {
		return report, err
	}
	var renewal renewalPayload
	if err := s.decodeSigned(data.SignedRenewalInfo, &renewal); err != nil {
		return billing.Report{}, newSignatureError("signedRenewalInfo", err)
	}
	if renewal.OriginalTransactionID != transaction.OriginalTransactionID {
		return billing.Report{}, billing.NewInvalidPurchaseError("signedRenewalInfo has another originalTransactionId")
	}
	report.Renewal = billing.Renewal{
		RenewalObservedAt: renewal.getSignedAt(),
		WillRenew:         renewal.AutoRenewStatus == 1,
		GraceEndsAt:       time.UnixMilli(renewal.GracePeriodExpiresDate),
	}
	return report, nil
}

// AcknowledgePurchase implements billing.Store. On iOS it is the app that finishes a transaction.
func (Store) AcknowledgePurchase(context.Context, billing.Report) error { return nil }

func (s Store) describeTransaction(transaction transactionPayload) (billing.Report, error) {
	isAcceptedEnvironment := transaction.Environment == productionEnvironment ||
		(transaction.Environment == sandboxEnvironment && s.AcceptsSandbox)
	switch {
	case transaction.BundleID != s.BundleID:
		return billing.Report{}, billing.NewInvalidPurchaseError("bundleId is %q, expected %q", transaction.BundleID, s.BundleID)
	case !isAcceptedEnvironment:
		return billing.Report{}, billing.NewInvalidPurchaseError("environment %q is not accepted", transaction.Environment)
	case transaction.OriginalTransactionID == "" || transaction.ExpiresDate == 0:
		return billing.Report{}, billing.NewInvalidPurchaseError("transaction lacks originalTransactionId or expiresDate")
	}
	return billing.Report{
		PurchaseID: transaction.Environment + ":" + transaction.OriginalTransactionID,
		AccountID:  billing.ParseAccountID(transaction.AppAccountToken),
		Period: billing.Period{
			ProductID:       transaction.ProductID,
			PeriodStartedAt: time.UnixMilli(transaction.PurchaseDate),
			ObservedAt:      transaction.getSignedAt(),
			ExpiresAt:       time.UnixMilli(transaction.ExpiresDate),
			IsRevoked:       transaction.RevocationDate != 0,
		},
		// Renewal was on when the period was paid for, which Apple may do a day before purchaseDate.
		Renewal: billing.Renewal{
			RenewalObservedAt: time.UnixMilli(min(transaction.PurchaseDate, transaction.SignedDate)),
			WillRenew:         true,
		},
	}, nil
}

func newSignatureError(field string, cause error) error {
	return apperror.New(apperror.Unauthenticated, "unauthenticated", "%s: %v", field, cause)
}
