package app

import "leadline/server/internal/config"

// WeatherDependencies holds the outside systems of this feature.
type WeatherDependencies struct{}

// NewWeatherDependencies returns the production WeatherDependencies.
func NewWeatherDependencies(config.Config) (WeatherDependencies, error) { return WeatherDependencies{}, nil }

func (a *App) setUpWeather() error { return nil }
