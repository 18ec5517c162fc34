package app

import (
	"leadline/server/internal/api"
	"leadline/server/internal/entitlement"
)

// GetEntitlements returns the entitlement service.
func (a *App) GetEntitlements() *entitlement.Service {
	return a.handlers.Entitlements
}

func (a *App) setUpEntitlements() error {
	entitlements, err := entitlement.NewService(a.DB, a.dependencies.Clock)
	if err != nil {
		return err
	}
	a.handlers.EntitlementHandlers = api.EntitlementHandlers{Entitlements: entitlements}
	a.options.PremiumGate = entitlements
	return nil
}
