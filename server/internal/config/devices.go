package config

// Devices holds the devices settings.
type Devices struct{}
