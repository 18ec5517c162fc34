// Package billing turns the subscriptions that the app stores report into paid periods.
package billing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"leadline/server/internal/apperror"
	"leadline/server/internal/entitlement"
)

// StoreID names an app store.
type StoreID string

// The stores.
const (
	Apple  StoreID = "apple"
	Google StoreID = "google"
)

// Store authenticates what one app store reports.
type Store interface {
	// VerifyReceipt returns an apperror.Unprocessable error unless receipt is a paid subscription of this app.
	VerifyReceipt(ctx context.Context, receipt string) (Report, error)
	// VerifyNotification returns an apperror.Unauthenticated error unless the store sent payload,
	// and an apperror.Unprocessable error when payload describes no paid subscription of this app.
	VerifyNotification(ctx context.Context, payload []byte, bearerToken string) (Report, error)
	// AcknowledgePurchase tells the store that the purchase has been granted.
	AcknowledgePurchase(ctx context.Context, report Report) error
}

// Period is a billing period as the store saw it at ObservedAt.
type Period struct {
	ProductID string
	// PeriodStartedAt orders the periods of one purchase. It is zero for a store that reports only the current one.
	PeriodStartedAt time.Time
	ObservedAt      time.Time
	ExpiresAt       time.Time
	IsRevoked       bool
}

// Renewal is the renewal state as the store saw it at RenewalObservedAt.
type Renewal struct {
	RenewalObservedAt time.Time
	WillRenew         bool
	// GraceEndsAt extends access while the store retries a failed payment.
	GraceEndsAt time.Time
}

// Report is one authenticated statement of a store about one subscription.
type Report struct {
	// PurchaseID stays the same across renewals.
	PurchaseID string
	// AccountID is the user whom the app named at purchase time, or uuid.Nil.
	AccountID uuid.UUID
	// ReplacedPurchaseID is the purchase that this one supersedes, if any.
	ReplacedPurchaseID   string
	NeedsAcknowledgement bool
	Period
	Renewal
}

// NewInvalidPurchaseError returns the refusal of a receipt.
func NewInvalidPurchaseError(format string, arguments ...any) error {
	return apperror.New(apperror.Unprocessable, "purchase_invalid", format, arguments...)
}

// ParseAccountID returns the user ID in text, or uuid.Nil for a purchase that was made outside the app.
func ParseAccountID(text string) uuid.UUID {
	accountID, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return accountID
}

// purchase is the newest known state of a subscription.
type purchase struct {
	Store StoreID `gorm:"primaryKey"`
	ID    string  `gorm:"primaryKey"`
	Period
	Renewal
	IsReplaced bool
}

type purchaseOwner struct {
	Store      StoreID `gorm:"primaryKey"`
	PurchaseID string  `gorm:"primaryKey"`
	UserID     uuid.UUID
}

// mergeReport keeps the newer period and the newer renewal state, so that the order of reports does not matter.
// It returns whether the period of report is the newest.
func (p *purchase) mergeReport(report Report) bool {
	if !report.RenewalObservedAt.Before(p.RenewalObservedAt) {
		p.Renewal = report.Renewal
	}
	isSamePeriod := report.PeriodStartedAt.Equal(p.PeriodStartedAt)
	if report.PeriodStartedAt.Before(p.PeriodStartedAt) || (isSamePeriod && report.ObservedAt.Before(p.ObservedAt)) {
		return false
	}
	// Google reports a revocation once, and afterwards only an expiry.
	remainsRevoked := isSamePeriod && p.IsRevoked && !report.ExpiresAt.After(report.ObservedAt)
	p.Period = report.Period
	p.IsRevoked = p.IsRevoked || remainsRevoked
	return true
}

func (p *purchase) getPaidPeriod(now time.Time) entitlement.PaidPeriod {
	period := entitlement.PaidPeriod{EndsAt: p.ExpiresAt, WillRenew: p.WillRenew && !p.IsReplaced, IsCancelled: p.IsRevoked}
	if p.GraceEndsAt.After(period.EndsAt) {
		period.EndsAt = p.GraceEndsAt
	}
	if (p.IsRevoked || p.IsReplaced) && period.EndsAt.After(now) {
		period.EndsAt = now
	}
	return period
}

// selectPaidPeriod returns the period that ends last, or one that ends at now when purchases is empty.
func selectPaidPeriod(purchases []purchase, now time.Time) entitlement.PaidPeriod {
	latest := entitlement.PaidPeriod{EndsAt: now}
	for index, candidate := range purchases {
		if period := candidate.getPaidPeriod(now); index == 0 || period.EndsAt.After(latest.EndsAt) {
			latest = period
		}
	}
	return latest
}
