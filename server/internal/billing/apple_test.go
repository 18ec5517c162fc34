package billing_test

import (
	"crypto/x509"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/apitest"
	"leadline/server/internal/billing/appstore"
	"leadline/server/internal/billing/billingtest"
)

func TestAppleCertificateChain(t *testing.T) {
	signedAt := time.Date(2027, time.June, 5, 0, 0, 0, 0, time.UTC)
	transaction := billingtest.NewAppleTransaction(billingtest.MonthlyProductID, uuid.New(), signedAt)
	for name, testCase := range map[string]struct {
		alter           func(leaf, intermediate *x509.Certificate)
		expectedMessage string
	}{
		"an unmarked leaf":              {func(leaf, _ *x509.Certificate) { leaf.ExtraExtensions = nil }, "signing extensions"},
		"an unmarked intermediate":      {func(_, intermediate *x509.Certificate) { intermediate.ExtraExtensions = nil }, "signing extensions"},
		"a leaf expired at signedDate":  {func(leaf, _ *x509.Certificate) { leaf.NotAfter = signedAt.Add(-time.Second) }, "expired"},
		"an intermediate that is no CA": {func(_, intermediate *x509.Certificate) { intermediate.IsCA = false }, "cannot sign"},
	} {
		t.Run("refuses "+name, func(t *testing.T) {
			signer, err := billingtest.NewAppleSigner(testCase.alter)
			require.NoError(t, err)
			store := appstore.Store{Root: signer.Root, BundleID: billingtest.ApplicationID}

			_, err = store.VerifyReceipt(t.Context(), signPayload(t, signer, transaction))

			require.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestAppleTransactions(t *testing.T) {
	f := startFixture(t)
	requireRefusal := func(t *testing.T, user apitest.User, receipt string) {
		t.Helper()
		requireError(t, f.submitReceipt(t, user, "apple", receipt), http.StatusUnprocessableEntity, "purchase_invalid")
		f.requireTier(t, user, "free")
	}

	t.Run("Premium lasts until expiresDate", func(t *testing.T) {
		user, transaction := f.subscribeOnApple(t)
		expiresAt := time.UnixMilli(transaction["expiresDate"].(int64))

		f.Clock.Advance(expiresAt.Sub(f.Clock.Now()) - time.Millisecond)
		require.True(t, f.requireTier(t, user, "premium").WillRenew)
		f.Clock.Advance(time.Millisecond)
		f.requireTier(t, user, "free")
	})
	for name, changes := range map[string]payload{
		"another app":         {"bundleId": "com.example.other"},
		"another product":     {"productId": "app.leadline.sticker"},
		"the sandbox":         {"environment": "Sandbox"},
		"Xcode":               {"environment": "Xcode"},
		"a one-time purchase": {"expiresDate": nil},
	} {
		t.Run("refuses a transaction of "+name, func(t *testing.T) {
			user := f.SignIn(t)
			requireRefusal(t, user, signPayload(t, f.apple, applyChanges(f.newTransaction(user), changes)))
		})
	}
	t.Run("refuses another root, even when x5c names the trusted one", func(t *testing.T) {
		user := f.SignIn(t)
		otherSigner, err := billingtest.NewAppleSigner()
		require.NoError(t, err)
		otherSigner.Chain[2] = f.apple.Root.Raw

		requireRefusal(t, user, signPayload(t, otherSigner, f.newTransaction(user)))
	})
	t.Run("refuses a payload that differs from the signed one", func(t *testing.T) {
		user := f.SignIn(t)
		parts := strings.Split(signPayload(t, f.apple, f.newTransaction(user)), ".")
		parts[1] = strings.Split(signPayload(t, f.apple, f.newTransaction(user)), ".")[1]

		requireRefusal(t, user, strings.Join(parts, "."))
	})
	t.Run("refuses malformed and unsigned receipts", func(t *testing.T) {
		for _, receipt := range []string{"receipt", "..", "eyJhbGciOiJub25lIn0.e30.", "eyJhbGciOiJFUzI1NiJ9.e30.AAAA"} {
			requireRefusal(t, f.SignIn(t), receipt)
		}
	})
	t.Run("accepts the sandbox when configured, but never Xcode", func(t *testing.T) {
		f := startFixture(t, func(options *apitest.Options) { options.Config.Billing.AppleAcceptsSandbox = true })
		user := f.SignIn(t)

		response := f.submitTransaction(t, user, applyChanges(f.newTransaction(user), payload{"environment": "Xcode"}))
		requireError(t, response, http.StatusUnprocessableEntity, "purchase_invalid")
		requireOK(t, f.submitTransaction(t, user, applyChanges(f.newTransaction(user), payload{"environment": "Sandbox"})))
		f.requireTier(t, user, "premium")
	})
}

func TestAppleNotifications(t *testing.T) {
	f := startFixture(t)

	t.Run("a purchase that the app never submits reaches its buyer", func(t *testing.T) {
		user := f.SignIn(t)

		requireOK(t, f.sendAppleNotification(t, f.newAppleNotification(t, "SUBSCRIBED", f.newTransaction(user), nil)))

		f.requireTier(t, user, "premium")
	})
	t.Run("turning renewal off keeps Premium, and a restore does not turn it on again", func(t *testing.T) {
		user, transaction := f.subscribeOnApple(t)

		requireOK(t, f.sendAppleNotification(t, f.newAppleNotification(t, "DID_CHANGE_RENEWAL_STATUS", transaction, payload{"autoRenewStatus": 0})))
		f.Clock.Advance(time.Minute)
		requireOK(t, f.submitTransaction(t, user, applyChanges(transaction, payload{"signedDate": f.Clock.Now().UnixMilli()})))

		require.False(t, f.requireTier(t, user, "premium").WillRenew)
	})
	t.Run("a grace period extends Premium until it ends", func(t *testing.T) {
		user, transaction := f.subscribeOnApple(t)
		f.Clock.Advance(31 * day)
		grace := payload{"gracePeriodExpiresDate": f.Clock.Now().Add(6 * day).UnixMilli()}

		requireOK(t, f.sendAppleNotification(t, f.newAppleNotification(t, "DID_FAIL_TO_RENEW", transaction, grace)))

		f.requireTier(t, user, "premium")
		f.Clock.Advance(6 * day)
		f.requireTier(t, user, "free")
	})
	t.Run("a refund ends Premium at once, and the earlier receipt does not bring it back", func(t *testing.T) {
		user, transaction := f.subscribeOnApple(t)

		requireOK(t, f.sendAppleNotification(t, f.newAppleRefund(t, transaction)))
		requireOK(t, f.submitTransaction(t, user, transaction))

		require.EqualValues(t, "cancelled", f.requireTier(t, user, "free").Status)
	})
	t.Run("the refund of an earlier period leaves the current one", func(t *testing.T) {
		user, transaction := f.subscribeOnApple(t)
		f.Clock.Advance(30 * day)
		requireOK(t, f.submitTransaction(t, user, f.newRenewal(user, transaction)))
		f.Clock.Advance(day)

		requireOK(t, f.sendAppleNotification(t, f.newAppleRefund(t, transaction)))

		f.requireTier(t, user, "premium")
	})
	for _, order := range [][]int{{0, 1, 2}, {0, 2, 1}, {1, 0, 2}, {1, 2, 0}, {2, 0, 1}, {2, 1, 0}} {
		t.Run("a renewal, its refund and the reversal agree in any order, and when repeated", func(t *testing.T) {
			user, transaction := f.subscribeOnApple(t)
			f.Clock.Advance(30 * day)
			renewal := f.newRenewal(user, transaction)
			notifications := []payload{f.newAppleNotification(t, "DID_RENEW", renewal, nil)}
			f.Clock.Advance(day)
			notifications = append(notifications, f.newAppleRefund(t, renewal))
			f.Clock.Advance(day)
			notifications = append(notifications, f.newAppleNotification(t, "REFUND_REVERSED", renewal, payload{"autoRenewStatus": 0}))

			for _, index := range append(order, order...) {
				requireOK(t, f.sendAppleNotification(t, notifications[index]))
			}

			current := f.requireTier(t, user, "premium")
			require.Equal(t, renewal["expiresDate"], current.PeriodEndsAt.UnixMilli())
			require.False(t, current.WillRenew)
		})
	}
	t.Run("refuses a notification or nested payload under another root", func(t *testing.T) {
		user := f.SignIn(t)
		otherSigner, err := billingtest.NewAppleSigner()
		require.NoError(t, err)
		transaction := f.newTransaction(user)

		body := payload{"signedPayload": signPayload(t, otherSigner, f.newAppleNotification(t, "SUBSCRIBED", transaction, nil))}
		requireError(t, f.Send(t, http.MethodPost, "/billing/notifications/apple", "", body), http.StatusUnauthorized, "unauthenticated")
		for _, field := range []string{"signedTransactionInfo", "signedRenewalInfo"} {
			notification := f.newAppleNotification(t, "SUBSCRIBED", transaction, nil)
			notification["data"].(payload)[field] = signPayload(t, otherSigner, transaction)
			requireError(t, f.sendAppleNotification(t, notification), http.StatusUnauthorized, "unauthenticated")
		}
		f.requireTier(t, user, "free")
	})
	t.Run("ignores a test notification, and one for another appAppleId", func(t *testing.T) {
		user := f.SignIn(t)
		notification := f.newAppleNotification(t, "SUBSCRIBED", f.newTransaction(user), nil)
		notification["data"].(payload)["appAppleId"] = 1

		requireOK(t, f.sendAppleNotification(t, notification))
		requireOK(t, f.sendAppleNotification(t, payload{"notificationType": "TEST", "signedDate": f.Clock.Now().UnixMilli()}))

		f.requireTier(t, user, "free")
	})
}
