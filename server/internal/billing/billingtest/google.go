package billingtest

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// The claims of the token that Pub/Sub sends with a notification.
const (
	PushEmail    = "push@leadline.example.com"
	PushAudience = "https://api.example.com/billing/notifications/google"
)

const accessToken = "test-access-token"

// PlaySubscription is one subscription of the PlayServer.
type PlaySubscription struct {
	// State is a subscriptionState without its "SUBSCRIPTION_STATE_" prefix.
	State               string
	ProductID           string
	AccountID           string
	LinkedPurchaseToken string
	ExpiresAt           time.Time
	WillRenew           bool
	IsAcknowledged      bool
}

// PlayServer is a local mock of Google's token endpoint, signing keys (at /certs) and Play Developer API.
type PlayServer struct {
	*httptest.Server
	key *rsa.PrivateKey

	mutex         sync.Mutex
	subscriptions map[string]PlaySubscription
	failingMethod string
}

// StartPlayServer starts a PlayServer. The caller must call Close.
func StartPlayServer() (*PlayServer, error) {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		return nil, err
	}
	p := &PlayServer{key: key, subscriptions: map[string]PlaySubscription{}}
	const purchasesPath = "/androidpublisher/v3/applications/" + ApplicationID + "/purchases"
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", p.serveAccessToken)
	mux.HandleFunc("GET /certs", p.serveKeys)
	mux.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", p.findSubscription(serveSubscription))
	mux.HandleFunc("POST "+purchasesPath+"/subscriptions/{product}/tokens/{token}", p.findSubscription(serveAcknowledgement))
	p.Server = httptest.NewServer(mux)
	return p, nil
}

// EncodeServiceAccountKey returns a key file that the PlayServer accepts.
func (p *PlayServer) EncodeServiceAccountKey() ([]byte, error) {
	privateKey := pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(p.key)})
	return json.Marshal(map[string]string{"client_email": "api@leadline.example.com", "private_key": string(privateKey), "token_uri": p.URL + "/token"})
}

// SignPushToken returns an OIDC token with claims.
func (p *PlayServer) SignPushToken(claims map[string]any) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodRS256, jwt.MapClaims(claims)).SignedString(p.key)
}

// UpdateSubscription applies change to the subscription of purchaseToken, which it creates if needed, and returns it.
func (p *PlayServer) UpdateSubscription(purchaseToken string, change func(*PlaySubscription)) PlaySubscription {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	subscription := p.subscriptions[purchaseToken]
	change(&subscription)
	p.subscriptions[purchaseToken] = subscription
	return subscription
}

// SetFailingMethod makes API requests with the HTTP method fail. An empty method ends the failure.
func (p *PlayServer) SetFailingMethod(method string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.failingMethod = method
}

func (p *PlayServer) serveAccessToken(w http.ResponseWriter, r *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(r.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return p.key.Public(), nil })
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		w.WriteHeader(http.StatusBadRequest)
		return
	}
	writeJSON(w, map[string]any{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600})
}

func (p *PlayServer) serveKeys(w http.ResponseWriter, _ *http.Request) {
	modulus := base64.RawURLEncoding.EncodeToString(p.key.N.Bytes())
	writeJSON(w, map[string]any{"keys": []any{map[string]string{"kty": "RSA", "alg": "RS256", "n": modulus, "e": "AQAB"}}})
}

func (p *PlayServer) findSubscription(serve func(http.ResponseWriter, *http.Request, *PlaySubscription)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		purchaseToken := strings.TrimSuffix(r.PathValue("token"), ":acknowledge")
		subscription, exists := p.subscriptions[purchaseToken]
		switch {
		case r.Header.Get("Authorization") != "Bearer "+accessToken:
			w.WriteHeader(http.StatusUnauthorized)
		case r.Method == p.failingMethod:
			w.WriteHeader(http.StatusServiceUnavailable)
		case !exists:
			w.WriteHeader(http.StatusBadRequest)
		default:
			serve(w, r, &subscription)
			p.subscriptions[purchaseToken] = subscription
		}
	}
}

func serveSubscription(w http.ResponseWriter, _ *http.Request, subscription *PlaySubscription) {
	acknowledgementState := "ACKNOWLEDGEMENT_STATE_PENDING"
	if subscription.IsAcknowledged {
		acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	}
	writeJSON(w, map[string]any{
		"subscriptionState":          "SUBSCRIPTION_STATE_" + subscription.State,
		"acknowledgementState":       acknowledgementState,
		"linkedPurchaseToken":        subscription.LinkedPurchaseToken,
		"externalAccountIdentifiers": map[string]any{"obfuscatedExternalAccountId": subscription.AccountID},
		"lineItems": []any{map[string]any{
			"productId":        subscription.ProductID,
			"expiryTime":       subscription.ExpiresAt,
			"autoRenewingPlan": map[string]any{"autoRenewEnabled": subscription.WillRenew},
		}},
	})
}

func serveAcknowledgement(w http.ResponseWriter, r *http.Request, subscription *PlaySubscription) {
	isValid := strings.HasSuffix(r.URL.Path, ":acknowledge") && r.PathValue("product") == subscription.ProductID
	if !isValid || subscription.IsAcknowledged {
		w.WriteHeader(http.StatusBadRequest)
		return
	}
	subscription.IsAcknowledged = true
	w.WriteHeader(http.StatusNoContent)
}

func writeJSON(w http.ResponseWriter, body any) {
	w.Header().Set("Content-Type", "application/json")
	// A failed write means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}
