package config

// Accounts holds the accounts settings.
type Accounts struct{}
