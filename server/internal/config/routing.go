package config

// Routing holds the routing settings.
type Routing struct{}
