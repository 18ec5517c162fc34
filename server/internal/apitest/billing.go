package apitest

import "leadline/server/internal/billing/billingtest"

// configureBilling sets the test defaults of this feature. A test adds the credentials of the stores that it needs.
func configureBilling(options *Options) {
	settings := &options.Config.Billing
	settings.TermsURL, settings.PrivacyURL = "https://example.com/terms", "https://example.com/privacy"
	settings.AppleAppID = billingtest.AppleAppID
	settings.GooglePushEmail, settings.GooglePushAudience = billingtest.PushEmail, billingtest.PushAudience
}
