package main

import (
	"cmp"
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"leadline/server/internal/app"
	"leadline/server/internal/billing/billingtest"
)

// newBillingStandIns trusts a test certificate chain, which signs the purchases of the preview's fake store.
// The chain is new at each start, so earlier receipts cannot be restored.
func (d *devServer) newBillingStandIns() (app.BillingDependencies, error) {
	signer, err := billingtest.NewAppleSigner()
	if err != nil {
		return app.BillingDependencies{}, err
	}
	settings := &d.config.Billing
	settings.AppleAppID = billingtest.AppleAppID
	settings.TermsURL = cmp.Or(settings.TermsURL, "https://example.com/terms")
	settings.PrivacyURL = cmp.Or(settings.PrivacyURL, "https://example.com/privacy")
	d.onStart = append(d.onStart, func(_ context.Context, _ *app.App, devRoutes *echo.Group) error {
		devRoutes.POST("/store/transactions", func(c *echo.Context) error { return d.createTransaction(c, signer) })
		return nil
	})
	return app.BillingDependencies{AppleRoot: signer.Root}, nil
}

// createTransaction handles POST /dev/store/transactions with {productId, accountId}.
func (d *devServer) createTransaction(c *echo.Context, signer *billingtest.AppleSigner) error {
	var body struct {
		ProductID string    `json:"productId"`
		AccountID uuid.UUID `json:"accountId"`
	}
	if err := c.Bind(&body); err != nil {
		return err
	}
	transaction := billingtest.NewAppleTransaction(body.ProductID, body.AccountID, d.clock.Now())
	receipt, err := signer.SignPayload(transaction)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, map[string]any{"id": transaction["transactionId"], "receipt": receipt})
}
