package playstore

import (
	"time"

	"leadline/server/internal/apperror"
	"leadline/server/internal/billing"
)

// subscriptionPurchase is the API's SubscriptionPurchaseV2.
type subscriptionPurchase struct {
	SubscriptionState          string `json:"subscriptionState"`
	AcknowledgementState       string `json:"acknowledgementState"`
	LinkedPurchaseToken        string `json:"linkedPurchaseToken"`
	ExternalAccountIdentifiers struct {
		ObfuscatedExternalAccountID string `json:"obfuscatedExternalAccountId"`
	} `json:"externalAccountIdentifiers"`
	LineItems []struct {
		ProductID        string    `json:"productId"`
		ExpiryTime       time.Time `json:"expiryTime"`
		AutoRenewingPlan struct {
			AutoRenewEnabled bool `json:"autoRenewEnabled"`
		} `json:"autoRenewingPlan"`
	} `json:"lineItems"`
}

func (p subscriptionPurchase) buildReport(purchaseToken string, observedAt time.Time) (billing.Report, error) {
	var grantsAccess bool
	switch p.SubscriptionState {
	case "SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED":
		grantsAccess = true
	case "SUBSCRIPTION_STATE_PENDING":
		return billing.Report{}, apperror.New(apperror.Unprocessable, "purchase_pending", "payment is pending")
	case "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
		return billing.Report{}, billing.NewInvalidPurchaseError("pending payment was cancelled")
	}
	if len(p.LineItems) == 0 {
		return billing.Report{}, billing.NewInvalidPurchaseError("subscription has no lineItems")
	}
	// A deferred plan change lists both the old and the new product.
	item := p.LineItems[0]
	for _, candidate := range p.LineItems {
		if candidate.ExpiryTime.After(item.ExpiryTime) {
			item = candidate
		}
	}
	if !grantsAccess && item.ExpiryTime.After(observedAt) {
		item.ExpiryTime = observedAt
	}
	return billing.Report{
		PurchaseID:           purchaseToken,
		AccountID:            billing.ParseAccountID(p.ExternalAccountIdentifiers.ObfuscatedExternalAccountID),
		ReplacedPurchaseID:   p.LinkedPurchaseToken,
		NeedsAcknowledgement: grantsAccess && p.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING",
		Period:               billing.Period{ProductID: item.ProductID, ObservedAt: observedAt, ExpiresAt: item.ExpiryTime},
		Renewal:              billing.Renewal{RenewalObservedAt: observedAt, WillRenew: item.AutoRenewingPlan.AutoRenewEnabled},
	}, nil
}
