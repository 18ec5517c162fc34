package app

import (
	"crypto/x509"
	"errors"
	"fmt"
	"os"

	"leadline/server/internal/api"
	"leadline/server/internal/billing"
	"leadline/server/internal/billing/appstore"
	"leadline/server/internal/billing/playstore"
	"leadline/server/internal/config"
)

// BillingDependencies holds the credentials of the stores. A store whose field is nil refuses every purchase.
type BillingDependencies struct {
	AppleRoot               *x509.Certificate
	GoogleServiceAccountKey []byte
}

// NewBillingDependencies returns the production BillingDependencies.
func NewBillingDependencies(configuration config.Config) (dependencies BillingDependencies, err error) {
	if path := configuration.Billing.AppleRootCertificateFile; path != "" {
		der, err := os.ReadFile(path)
		if err == nil {
			dependencies.AppleRoot, err = x509.ParseCertificate(der)
		}
		if err != nil {
			return BillingDependencies{}, fmt.Errorf("APPLE_ROOT_CERTIFICATE_FILE must be a DER certificate: %w", err)
		}
	}
	if path := configuration.Billing.GoogleServiceAccountFile; path != "" {
		if dependencies.GoogleServiceAccountKey, err = os.ReadFile(path); err != nil {
			return BillingDependencies{}, fmt.Errorf("read GOOGLE_SERVICE_ACCOUNT_FILE: %w", err)
		}
	}
	return dependencies, nil
}

func (a *App) setUpBilling() error {
	settings := a.config.Billing
	stores, err := a.newStores()
	if err != nil {
		return err
	}
	if len(stores) > 0 && (settings.TermsURL == "" || settings.PrivacyURL == "") {
		return errors.New("TERMS_URL and PRIVACY_URL are required when a store is configured")
	}
	service := &billing.Service{
		DB: a.DB, Clock: a.dependencies.Clock, Entitlements: a.GetEntitlements(), Stores: stores, ProductIDs: settings.ProductIDs,
	}
	a.handlers.BillingHandlers = api.BillingHandlers{Billing: service, TermsURL: settings.TermsURL, PrivacyURL: settings.PrivacyURL}
	return a.scheduleJob("refresh overdue purchases", "23 * * * *", service.RefreshOverduePurchases)
}

// GetBilling returns the billing service.
func (a *App) GetBilling() *billing.Service {
	return a.handlers.Billing
}

func (a *App) newStores() (map[billing.StoreID]billing.Store, error) {
	settings, credentials := a.config.Billing, a.dependencies.Billing
	stores := map[billing.StoreID]billing.Store{}
	if credentials.AppleRoot != nil {
		if settings.AppleAppID == 0 {
			return nil, errors.New("APPLE_APP_ID is required with APPLE_ROOT_CERTIFICATE_FILE")
		}
		stores[billing.Apple] = appstore.Store{
			Root: credentials.AppleRoot, BundleID: settings.ApplicationID, AppID: settings.AppleAppID, AcceptsSandbox: settings.AppleAcceptsSandbox,
		}
	}
	if credentials.GoogleServiceAccountKey != nil {
		if settings.GooglePushEmail == "" || settings.GooglePushAudience == "" {
			return nil, errors.New("GOOGLE_PUSH_EMAIL and GOOGLE_PUSH_AUDIENCE are required with GOOGLE_SERVICE_ACCOUNT_FILE")
		}
		store, err := playstore.New(playstore.Settings{
			PackageName: settings.ApplicationID, ServiceAccountKey: credentials.GoogleServiceAccountKey, APIURL: settings.GoogleAPIURL,
			PushEmail: settings.GooglePushEmail, PushAudience: settings.GooglePushAudience, PushKeysURL: settings.GooglePushKeysURL,
		}, a.dependencies.Clock)
		if err != nil {
			return nil, fmt.Errorf("GOOGLE_SERVICE_ACCOUNT_FILE: %w", err)
		}
		stores[billing.Google] = store
	}
	return stores, nil
}
