package billing_test

import (
	"crypto/rand"
	"encoding/json"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/billing/billingtest"
)

const day = 24 * time.Hour

type payload = map[string]any

// fixture is a server with both stores configured.
type fixture struct {
	*apitest.Server
	apple *billingtest.AppleSigner
	play  *billingtest.PlayServer
}

func startFixture(t *testing.T, configure ...func(*apitest.Options)) fixture {
	t.Helper()
	apple, err := billingtest.NewAppleSigner()
	require.NoError(t, err)
	play, err := billingtest.StartPlayServer()
	require.NoError(t, err)
	t.Cleanup(play.Close)
	serviceAccountKey, err := play.EncodeServiceAccountKey()
	require.NoError(t, err)
	configureStores := func(options *apitest.Options) {
		options.Dependencies.Billing.AppleRoot = apple.Root
		options.Dependencies.Billing.GoogleServiceAccountKey = serviceAccountKey
		options.Config.Billing.GoogleAPIURL, options.Config.Billing.GooglePushKeysURL = play.URL, play.URL+"/certs"
	}
	return fixture{Server: apitest.Start(t, append([]func(*apitest.Options){configureStores}, configure...)...), apple: apple, play: play}
}

func applyChanges(original, changes payload) payload {
	changed := maps.Clone(original)
	maps.Copy(changed, changes)
	return changed
}

func signPayload(t *testing.T, signer *billingtest.AppleSigner, content payload) string {
	t.Helper()
	jws, err := signer.SignPayload(content)
	require.NoError(t, err)
	return jws
}

func requireError(t *testing.T, response apitest.Response, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedCode, apitest.Decode[api.Error](t, response, expectedStatus).Code)
}

func requireOK(t *testing.T, response apitest.Response) {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status, "body: %s", response.Body)
}

// requireTier checks the reported tier, and that the Premium gate agrees with it.
func (f fixture) requireTier(t *testing.T, user apitest.User, expectedTier api.EntitlementTier) api.Entitlement {
	t.Helper()
	current := apitest.Decode[api.Entitlement](t, f.Send(t, http.MethodGet, "/entitlement", user.Token, nil), http.StatusOK)
	require.Equal(t, expectedTier, current.Tier)
	require.Equal(t, expectedTier != "free", f.App.GetEntitlements().RequirePremium(t.Context(), user.ID) == nil)
	return current
}

func (f fixture) submitReceipt(t *testing.T, user apitest.User, store, receipt string) apitest.Response {
	t.Helper()
	return f.Send(t, http.MethodPost, "/billing/purchases", user.Token, payload{"store": store, "receipt": receipt})
}

func (f fixture) newTransaction(user apitest.User) payload {
	return billingtest.NewAppleTransaction(billingtest.MonthlyProductID, user.ID, f.Clock.Now())
}

// newRenewal returns a period of the same subscription as original that starts now.
func (f fixture) newRenewal(user apitest.User, original payload) payload {
	return applyChanges(f.newTransaction(user), payload{"originalTransactionId": original["originalTransactionId"]})
}

func (f fixture) submitTransaction(t *testing.T, user apitest.User, transaction payload) apitest.Response {
	t.Helper()
	return f.submitReceipt(t, user, "apple", signPayload(t, f.apple, transaction))
}

// subscribeOnApple returns a new Premium user and its transaction, which is then a minute old.
func (f fixture) subscribeOnApple(t *testing.T) (apitest.User, payload) {
	t.Helper()
	user := f.SignIn(t)
	transaction := f.newTransaction(user)
	requireOK(t, f.submitTransaction(t, user, transaction))
	f.requireTier(t, user, "premium")
	f.Clock.Advance(time.Minute)
	return user, transaction
}

// newAppleNotification returns an unsigned notification whose nested payloads are signed now.
func (f fixture) newAppleNotification(t *testing.T, notificationType string, transaction, renewalChanges payload) payload {
	t.Helper()
	signedDate := f.Clock.Now().UnixMilli()
	renewal := payload{"originalTransactionId": transaction["originalTransactionId"], "autoRenewStatus": 1, "signedDate": signedDate}
	return payload{"notificationType": notificationType, "signedDate": signedDate, "data": payload{
		"appAppleId": billingtest.AppleAppID, "bundleId": billingtest.ApplicationID, "environment": "Production",
		"signedTransactionInfo": signPayload(t, f.apple, applyChanges(transaction, payload{"signedDate": signedDate})),
		"signedRenewalInfo":     signPayload(t, f.apple, applyChanges(renewal, renewalChanges)),
	}}
}

func (f fixture) sendAppleNotification(t *testing.T, notification payload) apitest.Response {
	t.Helper()
	return f.Send(t, http.MethodPost, "/billing/notifications/apple", "", payload{"signedPayload": signPayload(t, f.apple, notification)})
}

func (f fixture) newAppleRefund(t *testing.T, transaction payload) payload {
	t.Helper()
	return f.newAppleNotification(t, "REFUND", applyChanges(transaction, payload{"revocationDate": f.Clock.Now().UnixMilli()}), nil)
}

// createPlayPurchase returns the token of an active, unacknowledged subscription that lasts 30 days.
func (f fixture) createPlayPurchase(accountID string) string {
	purchaseToken := "abcdefgh.AO-J1O_" + rand.Text()
	f.play.UpdateSubscription(purchaseToken, func(subscription *billingtest.PlaySubscription) {
		*subscription = billingtest.PlaySubscription{
			State: "ACTIVE", ProductID: billingtest.MonthlyProductID, AccountID: accountID, ExpiresAt: f.Clock.Now().Add(30 * day), WillRenew: true,
		}
	})
	return purchaseToken
}

func (f fixture) subscribeOnGoogle(t *testing.T) (apitest.User, string) {
	t.Helper()
	user := f.SignIn(t)
	purchaseToken := f.createPlayPurchase(user.ID.String())
	requireOK(t, f.submitReceipt(t, user, "google", purchaseToken))
	f.requireTier(t, user, "premium")
	return user, purchaseToken
}

func (f fixture) setPlayState(purchaseToken, state string) {
	f.play.UpdateSubscription(purchaseToken, func(subscription *billingtest.PlaySubscription) { subscription.State = state })
}

func (f fixture) isAcknowledged(purchaseToken string) bool {
	return f.play.UpdateSubscription(purchaseToken, func(*billingtest.PlaySubscription) {}).IsAcknowledged
}

func (f fixture) signPushToken(t *testing.T, changes payload) string {
	t.Helper()
	token, err := f.play.SignPushToken(applyChanges(payload{
		"iss": "https://accounts.google.com", "aud": billingtest.PushAudience, "exp": f.Clock.Now().Add(time.Hour).Unix(),
		"email": billingtest.PushEmail, "email_verified": true,
	}, changes))
	require.NoError(t, err)
	return token
}

func (f fixture) sendPush(t *testing.T, bearerToken string, notification payload) apitest.Response {
	t.Helper()
	data, err := json.Marshal(applyChanges(payload{"version": "1.0", "packageName": billingtest.ApplicationID}, notification))
	require.NoError(t, err)
	body := payload{"message": payload{"data": data, "messageId": "1"}, "subscription": "projects/leadline/subscriptions/play"}
	return f.Send(t, http.MethodPost, "/billing/notifications/google", bearerToken, body)
}

func newPlayNotification(notificationType int, purchaseToken string) payload {
	return payload{"subscriptionNotification": payload{"notificationType": notificationType, "purchaseToken": purchaseToken}}
}

func (f fixture) sendPlayNotification(t *testing.T, notificationType int, purchaseToken string) apitest.Response {
	t.Helper()
	return f.sendPush(t, f.signPushToken(t, nil), newPlayNotification(notificationType, purchaseToken))
}
