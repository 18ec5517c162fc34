package config

// Charts holds the charts settings.
type Charts struct{}
