package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/billing/billingtest"
)

// The notificationType values of Play's real-time developer notifications.
const (
	subscriptionRenewed   = 2
	subscriptionCanceled  = 3
	subscriptionPurchased = 4
	subscriptionRevoked   = 12
	subscriptionExpired   = 13
)

func TestGooglePurchases(t *testing.T) {
	f := startFixture(t)

	t.Run("a purchase is granted until expiryTime and acknowledged", func(t *testing.T) {
		user, purchaseToken := f.subscribeOnGoogle(t)

		require.Equal(t, f.Clock.Now().Add(30*day), *f.requireTier(t, user, "premium").PeriodEndsAt)
		require.True(t, f.isAcknowledged(purchaseToken))
	})
	for state, expectedTier := range map[string]api.EntitlementTier{
		"IN_GRACE_PERIOD": "premium", "CANCELED": "premium", "ON_HOLD": "free", "PAUSED": "free", "EXPIRED": "free", "UNSPECIFIED": "free",
	} {
		t.Run("state "+state+" is "+string(expectedTier), func(t *testing.T) {
			user, purchaseToken := f.subscribeOnGoogle(t)
			f.setPlayState(purchaseToken, state)

			requireOK(t, f.sendPlayNotification(t, subscriptionCanceled, purchaseToken))

			f.requireTier(t, user, expectedTier)
		})
	}
	for expectedCode, change := range map[string]func(*billingtest.PlaySubscription){
		"purchase_pending": func(subscription *billingtest.PlaySubscription) { subscription.State = "PENDING" },
		"purchase_invalid": func(subscription *billingtest.PlaySubscription) { subscription.ProductID = "app.leadline.sticker" },
	} {
		t.Run(expectedCode+" is neither granted nor acknowledged", func(t *testing.T) {
			user := f.SignIn(t)
			purchaseToken := f.createPlayPurchase(user.ID.String())
			f.play.UpdateSubscription(purchaseToken, change)

			requireError(t, f.submitReceipt(t, user, "google", purchaseToken), http.StatusUnprocessableEntity, expectedCode)

			f.requireTier(t, user, "free")
			require.False(t, f.isAcknowledged(purchaseToken))
		})
	}
	t.Run("refuses an unknown token, and one that is not a single path segment", func(t *testing.T) {
		user := f.SignIn(t)
		purchaseToken := f.createPlayPurchase("")

		for _, receipt := range []string{"unknown", "..", purchaseToken + "?copy=2", purchaseToken + "#2", "other/../" + purchaseToken} {
			requireError(t, f.submitReceipt(t, user, "google", receipt), http.StatusUnprocessableEntity, "purchase_invalid")
		}
	})
	for _, method := range []string{http.MethodGet, http.MethodPost} {
		t.Run("a failed "+method+" asks for a retry, which completes the purchase", func(t *testing.T) {
			user := f.SignIn(t)
			purchaseToken := f.createPlayPurchase(user.ID.String())
			f.play.SetFailingMethod(method)
			requireError(t, f.submitReceipt(t, user, "google", purchaseToken), http.StatusServiceUnavailable, "store_unavailable")
			requireError(t, f.sendPlayNotification(t, subscriptionPurchased, purchaseToken), http.StatusServiceUnavailable, "store_unavailable")
			f.play.SetFailingMethod("")

			requireOK(t, f.sendPlayNotification(t, subscriptionPurchased, purchaseToken))

			f.requireTier(t, user, "premium")
			require.True(t, f.isAcknowledged(purchaseToken))
		})
	}
	t.Run("a linked purchase retires the one that it replaces, for good", func(t *testing.T) {
		firstUser, oldToken := f.subscribeOnGoogle(t)
		secondUser := f.SignIn(t)
		newToken := f.createPlayPurchase(secondUser.ID.String())
		f.play.UpdateSubscription(newToken, func(subscription *billingtest.PlaySubscription) { subscription.LinkedPurchaseToken = oldToken })

		requireOK(t, f.submitReceipt(t, secondUser, "google", newToken))
		requireOK(t, f.submitReceipt(t, firstUser, "google", oldToken))

		f.requireTier(t, firstUser, "free")
		f.requireTier(t, secondUser, "premium")
	})
	t.Run("a linked purchase that names no account keeps the owner", func(t *testing.T) {
		user, oldToken := f.subscribeOnGoogle(t)
		newToken := f.createPlayPurchase("")
		f.play.UpdateSubscription(newToken, func(subscription *billingtest.PlaySubscription) { subscription.LinkedPurchaseToken = oldToken })

		requireOK(t, f.sendPlayNotification(t, subscriptionPurchased, newToken))

		f.requireTier(t, user, "premium")
	})
	t.Run("a purchase that names no account is acknowledged only once a user claims it", func(t *testing.T) {
		purchaseToken := f.createPlayPurchase("")

		requireOK(t, f.sendPlayNotification(t, subscriptionPurchased, purchaseToken))
		require.False(t, f.isAcknowledged(purchaseToken))
		requireOK(t, f.submitReceipt(t, f.SignIn(t), "google", purchaseToken))
		require.True(t, f.isAcknowledged(purchaseToken))
	})
}

func TestGoogleNotifications(t *testing.T) {
	f := startFixture(t)
	renewSubscription := func(purchaseToken string) {
		f.Clock.Advance(30*day + time.Minute)
		f.play.UpdateSubscription(purchaseToken, func(subscription *billingtest.PlaySubscription) { subscription.ExpiresAt = f.Clock.Now().Add(30 * day) })
	}

	t.Run("a renewal extends Premium, and a late expiry notification does not end it", func(t *testing.T) {
		user, purchaseToken := f.subscribeOnGoogle(t)
		renewSubscription(purchaseToken)

		for _, notificationType := range []int{subscriptionRenewed, subscriptionExpired, subscriptionRenewed} {
			requireOK(t, f.sendPlayNotification(t, notificationType, purchaseToken))
			require.Equal(t, f.Clock.Now().Add(30*day), *f.requireTier(t, user, "premium").PeriodEndsAt)
		}
	})
	t.Run("the scheduled refresh finds a renewal whose notification was lost", func(t *testing.T) {
		user, purchaseToken := f.subscribeOnGoogle(t)
		renewSubscription(purchaseToken)
		f.requireTier(t, user, "free")

		require.NoError(t, f.App.GetBilling().RefreshOverduePurchases(t.Context()))

		f.requireTier(t, user, "premium")
	})
	t.Run("a revocation cancels Premium, and stays cancelled after the expiry notification", func(t *testing.T) {
		user, purchaseToken := f.subscribeOnGoogle(t)
		f.setPlayState(purchaseToken, "EXPIRED")

		requireOK(t, f.sendPlayNotification(t, subscriptionRevoked, purchaseToken))
		requireOK(t, f.sendPlayNotification(t, subscriptionExpired, purchaseToken))

		require.EqualValues(t, "cancelled", f.requireTier(t, user, "free").Status)
	})
	for state, expectedTier := range map[string]api.EntitlementTier{"ACTIVE": "premium", "EXPIRED": "free"} {
		t.Run("a voided order of a subscription in state "+state+" is "+string(expectedTier), func(t *testing.T) {
			user, purchaseToken := f.subscribeOnGoogle(t)
			f.setPlayState(purchaseToken, state)

			requireOK(t, f.sendPush(t, f.signPushToken(t, nil), payload{"voidedPurchaseNotification": payload{"purchaseToken": purchaseToken}}))

			f.requireTier(t, user, expectedTier)
		})
	}
	t.Run("refuses every token but the push service account's", func(t *testing.T) {
		user := f.SignIn(t)
		notification := newPlayNotification(subscriptionPurchased, f.createPlayPurchase(user.ID.String()))
		validToken := f.signPushToken(t, nil)
		tokens := []string{"", user.Token, validToken[:len(validToken)-8] + "AAAAAAAA"}
		for _, changes := range []payload{
			{"aud": "https://example.com"}, {"iss": "https://example.com"}, {"email": "other@example.com"},
			{"email_verified": false}, {"exp": f.Clock.Now().Add(-time.Second).Unix()},
		} {
			tokens = append(tokens, f.signPushToken(t, changes))
		}

		for _, token := range tokens {
			requireError(t, f.sendPush(t, token, notification), http.StatusUnauthorized, "unauthenticated")
		}

		f.requireTier(t, user, "free")
	})
	t.Run("ignores a test notification, and one for another package", func(t *testing.T) {
		user := f.SignIn(t)
		notification := newPlayNotification(subscriptionPurchased, f.createPlayPurchase(user.ID.String()))

		requireOK(t, f.sendPush(t, f.signPushToken(t, nil), payload{"testNotification": payload{"version": "1.0"}}))
		requireOK(t, f.sendPush(t, f.signPushToken(t, nil), applyChanges(notification, payload{"packageName": "com.example.other"})))

		f.requireTier(t, user, "free")
	})
}
