package config

// Billing holds the billing settings.
type Billing struct{}
