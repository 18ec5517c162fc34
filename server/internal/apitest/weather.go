package apitest

import "leadline/server/internal/forecast"

// configureWeather serves the runs that a test imports into its data directory.
func configureWeather(options *Options) {
	options.Dependencies.Weather.Provider = forecast.Store{DataDirectory: options.Config.DataDirectory}
}
