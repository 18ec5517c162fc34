package app

import "leadline/server/internal/config"

// AccountDependencies holds the outside systems of this feature.
type AccountDependencies struct{}

// NewAccountDependencies returns the production AccountDependencies.
func NewAccountDependencies(config.Config) (AccountDependencies, error) { return AccountDependencies{}, nil }

func (a *App) setUpAccounts() error { return nil }
