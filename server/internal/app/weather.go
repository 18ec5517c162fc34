package app

import (
	"context"
	"log/slog"

	"leadline/server/internal/api"
	"leadline/server/internal/clock"
	"leadline/server/internal/config"
	"leadline/server/internal/database"
	"leadline/server/internal/forecast"
	"leadline/server/internal/forecast/importer"
)

const forecastImportJob = "forecast import"

// WeatherDependencies holds the outside systems of this feature.
type WeatherDependencies struct {
	Provider forecast.Provider
	// ImportForecasts is nil when no source is set.
	ImportForecasts func(context.Context) error
}

// NewWeatherDependencies returns the production WeatherDependencies.
func NewWeatherDependencies(configuration config.Config) (WeatherDependencies, error) {
	dependencies := WeatherDependencies{Provider: forecast.Store{DataDirectory: configuration.DataDirectory}}
	if !configuration.Weather.HasSource() {
		return dependencies, nil
	}
	forecastImporter, err := importer.New(configuration, clock.System{})
	if err != nil {
		return WeatherDependencies{}, err
	}
	dependencies.ImportForecasts = forecastImporter.Import
	return dependencies, nil
}

func (a *App) setUpWeather() error {
	weather := a.dependencies.Weather
	a.handlers.WeatherHandlers = api.WeatherHandlers{Forecasts: weather.Provider, Clock: a.dependencies.Clock}
	if weather.ImportForecasts == nil {
		return nil
	}
	a.startTask(func(ctx context.Context) {
		if err := database.RunExclusively(ctx, a.DB, forecastImportJob, weather.ImportForecasts); err != nil && ctx.Err() == nil {
			slog.Error("forecast import at start failed", "error", err)
		}
	})
	return a.scheduleJob(forecastImportJob, a.config.Weather.Schedule, weather.ImportForecasts)
}
