package api

// WeatherHandlers serves the weather operations.
type WeatherHandlers struct{}
