// Package playstore verifies purchase tokens with the Google Play Developer API.
package playstore

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"leadline/server/internal/apperror"
	"leadline/server/internal/billing"
	"leadline/server/internal/clock"
)

const (
	publisherScope = "https://www.googleapis.com/auth/androidpublisher"
	pushIssuer     = "https://accounts.google.com"
	requestTimeout = 8 * time.Second
)

// purchaseTokenPattern admits only what is one URL path segment.
var purchaseTokenPattern = regexp.MustCompile(`^[\w-][\w.:=-]*$`)

// Settings configures a Store.
type Settings struct {
	PackageName string
	// ServiceAccountKey is the JSON key file of a service account with access to the Play Console.
	ServiceAccountKey []byte
	// PushEmail and PushAudience are the claims of the OIDC token that Pub/Sub sends with each notification.
	PushEmail    string
	PushAudience string
	APIURL       string
	// PushKeysURL serves the JSON Web Key Set that signs those tokens.
	PushKeysURL string
}

// Store implements billing.Store.
type Store struct {
	settings     Settings
	clock        clock.Clock
	client       *http.Client
	pushVerifier *oidc.IDTokenVerifier
}

// New returns a Store. It makes no request.
func New(settings Settings, timeSource clock.Clock) (*Store, error) {
	var key struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal(settings.ServiceAccountKey, &key); err != nil {
		return nil, fmt.Errorf("parse service account key: %w", err)
	}
	if key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return nil, errors.New("service account key lacks client_email, private_key or token_uri")
	}
	credentials := jwt.Config{
		Email: key.ClientEmail, PrivateKey: []byte(key.PrivateKey), PrivateKeyID: key.PrivateKeyID,
		TokenURL: key.TokenURI, Scopes: []string{publisherScope},
	}
	clientContext := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	pushKeys := oidc.NewRemoteKeySet(clientContext, settings.PushKeysURL)
	return &Store{
		settings:     settings,
		clock:        timeSource,
		client:       credentials.Client(clientContext),
		pushVerifier: oidc.NewVerifier(pushIssuer, pushKeys, &oidc.Config{ClientID: settings.PushAudience, Now: timeSource.Now}),
	}, nil
}

// VerifyReceipt implements billing.Store for a purchase token.
func (s *Store) VerifyReceipt(ctx context.Context, purchaseToken string) (billing.Report, error) {
	if !purchaseTokenPattern.MatchString(purchaseToken) {
		return billing.Report{}, billing.NewInvalidPurchaseError("purchase token does not match %s", purchaseTokenPattern)
	}
	observedAt := s.clock.Now()
	response, err := s.sendRequest(ctx, http.MethodGet, "subscriptionsv2/tokens/"+purchaseToken, "")
	if err != nil {
		return billing.Report{}, err
	}
	defer response.Body.Close()
	switch response.StatusCode {
	case http.StatusOK:
		var subscription subscriptionPurchase
		if err := json.NewDecoder(response.Body).Decode(&subscription); err != nil {
			return billing.Report{}, reportUnavailable(err)
		}
		return subscription.buildReport(purchaseToken, observedAt)
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return billing.Report{}, billing.NewInvalidPurchaseError("Google Play refused the purchase token with status %d", response.StatusCode)
	default:
		return billing.Report{}, reportUnavailable(fmt.Errorf("subscriptionsv2.get returned status %d", response.StatusCode))
	}
}

// AcknowledgePurchase implements billing.Store.
func (s *Store) AcknowledgePurchase(ctx context.Context, report billing.Report) error {
	path := fmt.Sprintf("subscriptions/%s/tokens/%s:acknowledge", url.PathEscape(report.ProductID), report.PurchaseID)
	response, err := s.sendRequest(ctx, http.MethodPost, path, "{}")
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode < http.StatusMultipleChoices {
		return nil
	}
	// The app's submission and the notification arrive together, and Google refuses the later acknowledgement.
	if current, err := s.VerifyReceipt(ctx, report.PurchaseID); err == nil && !current.NeedsAcknowledgement {
		return nil
	}
	return reportUnavailable(fmt.Errorf("subscriptions.acknowledge returned status %d", response.StatusCode))
}

func (s *Store) sendRequest(ctx context.Context, method, path, body string) (*http.Response, error) {
	address := fmt.Sprintf("%s/androidpublisher/v3/applications/%s/purchases/%s", s.settings.APIURL, s.settings.PackageName, path)
	request, err := http.NewRequestWithContext(ctx, method, address, strings.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := s.client.Do(request)
	if err != nil {
		// Unwrapping drops the URL, which holds the purchase token.
		return nil, reportUnavailable(errors.Unwrap(err))
	}
	return response, nil
}

// reportUnavailable logs cause, and returns an error without its details for the client.
func reportUnavailable(cause error) error {
	slog.Error("Play Developer API request failed", "error", cause)
	return apperror.New(apperror.Unavailable, "store_unavailable", "Google Play did not answer; retry later")
}
