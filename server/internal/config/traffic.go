package config

// Traffic holds the traffic settings.
type Traffic struct{}
