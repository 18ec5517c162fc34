package config

// Billing holds the billing settings. A store is configured when its certificate or key file is set.
type Billing struct {
	ProductIDs []string `env:"PREMIUM_PRODUCT_IDS" envDefault:"app.leadline.premium.yearly,app.leadline.premium.monthly"`
	// ApplicationID is the iOS bundle identifier and the Android package name.
	ApplicationID string `env:"APPLICATION_ID" envDefault:"app.leadline"`
	TermsURL      string `env:"TERMS_URL"`
	PrivacyURL    string `env:"PRIVACY_URL"`

	AppleRootCertificateFile string `env:"APPLE_ROOT_CERTIFICATE_FILE"`
	AppleAppID               int64  `env:"APPLE_APP_ID"`
	AppleAcceptsSandbox      bool   `env:"APPLE_ACCEPT_SANDBOX"`

	GoogleServiceAccountFile string `env:"GOOGLE_SERVICE_ACCOUNT_FILE"`
	GooglePushEmail          string `env:"GOOGLE_PUSH_EMAIL"`
	GooglePushAudience       string `env:"GOOGLE_PUSH_AUDIENCE"`
	GoogleAPIURL             string `env:"GOOGLE_PLAY_API_URL" envDefault:"https://androidpublisher.googleapis.com"`
	GooglePushKeysURL        string `env:"GOOGLE_PUSH_KEYS_URL" envDefault:"https://www.googleapis.com/oauth2/v3/certs"`
}
