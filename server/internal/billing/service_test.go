package billing_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/app"
	"leadline/server/internal/billing/billingtest"
)

func TestPurchaseOwnership(t *testing.T) {
	f := startFixture(t)
	deleteAccount := func(t *testing.T, user apitest.User) {
		require.Equal(t, http.StatusNoContent, f.Send(t, http.MethodDelete, "/account", f.SignInAgain(t, user).Token, nil).Status)
	}

	t.Run("a submission needs a session", func(t *testing.T) {
		buyer := f.SignIn(t)

		requireError(t, f.submitTransaction(t, apitest.User{}, f.newTransaction(buyer)), http.StatusUnauthorized, "unauthenticated")

		f.requireTier(t, buyer, "free")
	})
	t.Run("another user's receipt grants its buyer only, even when the buyer has not submitted it", func(t *testing.T) {
		appleBuyer, googleBuyer, other := f.SignIn(t), f.SignIn(t), f.SignIn(t)

		requireError(t, f.submitTransaction(t, other, f.newTransaction(appleBuyer)), http.StatusConflict, "purchase_owned")
		requireError(t, f.submitReceipt(t, other, "google", f.createPlayPurchase(googleBuyer.ID.String())), http.StatusConflict, "purchase_owned")

		require.Nil(t, f.requireTier(t, other, "free").PeriodEndsAt)
		f.requireTier(t, appleBuyer, "premium")
		f.requireTier(t, googleBuyer, "premium")
	})
	t.Run("of concurrent claims on two replicas, exactly one gets a purchase that names no account", func(t *testing.T) {
		replicas := []fixture{f, {Server: f.StartReplica(t)}}
		purchaseToken := f.createPlayPurchase("")
		users := make([]apitest.User, 6)
		for index := range users {
			users[index] = f.SignIn(t)
		}
		statuses := make([]int, len(users))
		var group sync.WaitGroup

		for index, user := range users {
			group.Go(func() { statuses[index] = replicas[index%2].submitReceipt(t, user, "google", purchaseToken).Status })
		}
		group.Wait()

		require.ElementsMatch(t, []int{200, 409, 409, 409, 409, 409}, statuses)
		for index, user := range users {
			f.requireTier(t, user, map[int]api.EntitlementTier{200: "premium", 409: "free"}[statuses[index]])
		}
	})
	t.Run("subscribing again for another account moves the purchase, and the old receipt does not move it back", func(t *testing.T) {
		firstUser, transaction := f.subscribeOnApple(t)
		f.Clock.Advance(40 * day)
		secondUser := f.SignIn(t)

		requireOK(t, f.submitTransaction(t, secondUser, f.newRenewal(secondUser, transaction)))
		requireError(t, f.submitTransaction(t, firstUser, transaction), http.StatusConflict, "purchase_owned")

		f.requireTier(t, firstUser, "free")
		f.requireTier(t, secondUser, "premium")
	})
	t.Run("a new account restores the purchase of a deleted one, and receives its renewals", func(t *testing.T) {
		deletedUser, transaction := f.subscribeOnApple(t)
		deleteAccount(t, deletedUser)
		user := f.SignIn(t)

		requireOK(t, f.submitTransaction(t, user, transaction))
		f.Clock.Advance(32 * day)
		requireOK(t, f.sendAppleNotification(t, f.newAppleNotification(t, "DID_RENEW", f.newRenewal(deletedUser, transaction), nil)))

		f.requireTier(t, user, "premium")
	})
	t.Run("a refund outlives the account", func(t *testing.T) {
		deletedUser, transaction := f.subscribeOnApple(t)
		requireOK(t, f.sendAppleNotification(t, f.newAppleRefund(t, transaction)))
		deleteAccount(t, deletedUser)
		user := f.SignIn(t)

		requireOK(t, f.submitTransaction(t, user, transaction))

		f.requireTier(t, user, "free")
	})
	t.Run("a refund in one store leaves the subscription in the other", func(t *testing.T) {
		user, transaction := f.subscribeOnApple(t)
		requireOK(t, f.submitReceipt(t, user, "google", f.createPlayPurchase(user.ID.String())))

		requireOK(t, f.sendAppleNotification(t, f.newAppleRefund(t, transaction)))

		f.requireTier(t, user, "premium")
	})
	t.Run("the 121st submission in an hour is refused, for that user only", func(t *testing.T) {
		user := f.SignIn(t)
		for range 120 {
			require.Equal(t, http.StatusUnprocessableEntity, f.submitReceipt(t, user, "apple", "receipt").Status)
		}

		requireError(t, f.submitReceipt(t, user, "apple", "receipt"), http.StatusTooManyRequests, "rate_limited")
		f.subscribeOnApple(t)
	})
}

func TestProductList(t *testing.T) {
	f := startFixture(t)

	products := apitest.Decode[api.ProductList](t, f.Send(t, http.MethodGet, "/billing/products?store=google", "", nil), http.StatusOK)

	require.Equal(t, api.ProductList{
		ProductIds: []string{billingtest.YearlyProductID, billingtest.MonthlyProductID},
		TermsURL:   "https://example.com/terms", PrivacyURL: "https://example.com/privacy",
	}, products)
}

func TestUnconfiguredStoresRefuse(t *testing.T) {
	f := startFixture(t, func(options *apitest.Options) { options.Dependencies.Billing = app.BillingDependencies{} })
	user := f.SignIn(t)
	transaction, purchaseToken := f.newTransaction(user), f.createPlayPurchase(user.ID.String())

	for _, response := range []apitest.Response{
		f.Send(t, http.MethodGet, "/billing/products?store=apple", "", nil),
		f.submitTransaction(t, user, transaction),
		f.submitReceipt(t, user, "google", purchaseToken),
		f.sendAppleNotification(t, f.newAppleNotification(t, "SUBSCRIBED", transaction, nil)),
		f.sendPlayNotification(t, subscriptionPurchased, purchaseToken),
	} {
		requireError(t, response, http.StatusServiceUnavailable, "store_not_configured")
	}

	f.requireTier(t, user, "free")
}

func TestIncompleteSettingsStopTheServer(t *testing.T) {
	f := startFixture(t)
	for expectedName, clearSetting := range map[string]func(*apitest.Options){
		"APPLE_APP_ID":                func(options *apitest.Options) { options.Config.Billing.AppleAppID = 0 },
		"GOOGLE_PUSH_EMAIL":           func(options *apitest.Options) { options.Config.Billing.GooglePushEmail = "" },
		"PRIVACY_URL":                 func(options *apitest.Options) { options.Config.Billing.PrivacyURL = "" },
		"GOOGLE_SERVICE_ACCOUNT_FILE": func(options *apitest.Options) { options.Dependencies.Billing.GoogleServiceAccountKey = []byte("{}") },
	} {
		options := f.Options
		clearSetting(&options)

		_, err := app.New(t.Context(), options.Config, options.Dependencies)

		require.ErrorContains(t, err, expectedName)
	}
}
