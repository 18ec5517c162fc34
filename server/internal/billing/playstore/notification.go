package playstore

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"

	"leadline/server/internal/apperror"
	"leadline/server/internal/billing"
)

// subscriptionRevoked is the notificationType SUBSCRIPTION_REVOKED.
const subscriptionRevoked = 12

type developerNotification struct {
	PackageName              string `json:"packageName"`
	SubscriptionNotification struct {
		NotificationType int    `json:"notificationType"`
		PurchaseToken    string `json:"purchaseToken"`
	} `json:"subscriptionNotification"`
	VoidedPurchaseNotification struct {
		PurchaseToken string `json:"purchaseToken"`
	} `json:"voidedPurchaseNotification"`
}

// VerifyNotification implements billing.Store. A notification carries no state, so it queries the current one.
func (s *Store) VerifyNotification(ctx context.Context, payload []byte, bearerToken string) (billing.Report, error) {
	if err := s.verifyPushToken(ctx, bearerToken); err != nil {
		return billing.Report{}, apperror.New(apperror.Unauthenticated, "unauthenticated", "Pub/Sub bearer token: %v", err)
	}
	var notification developerNotification
	if err := json.Unmarshal(payload, &notification); err != nil {
		return billing.Report{}, billing.NewInvalidPurchaseError("message.data: %v", err)
	}
	voidedToken := notification.VoidedPurchaseNotification.PurchaseToken
	purchaseToken := cmp.Or(notification.SubscriptionNotification.PurchaseToken, voidedToken)
	if notification.PackageName != s.settings.PackageName || purchaseToken == "" {
		return billing.Report{}, billing.NewInvalidPurchaseError("notification names no subscription of package %q", s.settings.PackageName)
	}
	report, err := s.VerifyReceipt(ctx, purchaseToken)
	// The refund of an earlier period leaves the subscription running.
	isRefund := voidedToken != "" || notification.SubscriptionNotification.NotificationType == subscriptionRevoked
	report.IsRevoked = isRefund && !report.ExpiresAt.After(report.ObservedAt)
	return report, err
}

func (s *Store) verifyPushToken(ctx context.Context, bearerToken string) error {
	token, err := s.pushVerifier.Verify(ctx, bearerToken)
	if err != nil {
		return err
	}
	var claims struct {
		Email         string `json:"email"`
		EmailVerified bool   `json:"email_verified"`
	}
	if err := token.Claims(&claims); err != nil {
		return err
	}
	// Any Google Cloud project can obtain a token with our audience.
	if claims.Email != s.settings.PushEmail || !claims.EmailVerified {
		return fmt.Errorf("email %q is not the verified push service account", claims.Email)
	}
	return nil
}
