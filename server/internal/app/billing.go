package app

import "leadline/server/internal/config"

// BillingDependencies holds the outside systems of this feature.
type BillingDependencies struct{}

// NewBillingDependencies returns the production BillingDependencies.
func NewBillingDependencies(config.Config) (BillingDependencies, error) { return BillingDependencies{}, nil }

func (a *App) setUpBilling() error { return nil }
