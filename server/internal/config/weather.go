package config

// Weather holds the weather settings.
type Weather struct{}
