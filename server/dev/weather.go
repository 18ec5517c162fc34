package main

import (
	"context"
	"math"
	"time"

	"leadline/server/internal/app"
	"leadline/server/internal/forecast"
)

// newWeatherStandIns serves real forecasts when a source is set or a run has been imported, and otherwise sample weather.
func (d *devServer) newWeatherStandIns() (app.WeatherDependencies, error) {
	if d.config.Weather.HasSource() || (forecast.Store{DataDirectory: d.config.DataDirectory}).HasRun() {
		return app.NewWeatherDependencies(d.config)
	}
	return app.WeatherDependencies{Provider: sampleWeather{}}, nil
}

// sampleWeather invents fronts that travel east, with an afternoon breeze. It depends only on position and time.
type sampleWeather struct{}

func (sampleWeather) GetForecast(_ context.Context, positions []forecast.Position, times []time.Time) (forecast.Forecast, error) {
	result := forecast.Forecast{RunTime: times[0].Add(-5 * time.Hour).Truncate(6 * time.Hour), IsSample: true}
	for _, position := range positions {
		series := forecast.Series{WaveSourceDistanceM: math.NaN()}
		for _, validTime := range times {
			series.Conditions = append(series.Conditions, getSampleConditions(position, float64(validTime.Unix())/3600))
		}
		result.Series = append(result.Series, series)
	}
	return result, nil
}

func getSampleConditions(position forecast.Position, epochHours float64) forecast.Conditions {
	afternoon := math.Cos(2 * math.Pi * (epochHours + position.Lon/15 - 15) / 24)
	northernSummer := math.Cos(2 * math.Pi * (epochHours/24 - 205) / 365.25)
	front := getSampleOscillation(position, epochHours, 83, 30)
	windKn := getSampleWindKn(position, epochHours) + 2.5*afternoon
	fromRad := (235 + 75*getSampleOscillation(position, epochHours-20, 83, 30) + 25*getSampleOscillation(position, epochHours, 19, 3)) * math.Pi / 180
	// The sea follows the wind of three hours earlier.
	seaWindKn := getSampleWindKn(position, epochHours-3)
	return forecast.Conditions{
		WindEastKn:      -windKn * math.Sin(fromRad),
		WindNorthKn:     -windKn * math.Cos(fromRad),
		GustKn:          1.3*windKn + 1.5,
		WaveM:           0.2 + 0.003*seaWindKn*seaWindKn,
		WavePeriodS:     4 + 0.18*seaWindKn,
		TempC:           28 - 0.009*position.Lat*position.Lat + 0.24*position.Lat*northernSummer + 3*afternoon - 2*front,
		PressureHpa:     1014 - 9*front,
		PrecipitationMm: max(0, 6*front+3*getSampleOscillation(position, epochHours, 11, 2)-3.5),
	}
}

func getSampleWindKn(position forecast.Position, epochHours float64) float64 {
	return 12 + 6.5*getSampleOscillation(position, epochHours, 83, 30) + 2.5*getSampleOscillation(position, epochHours, 29, 2)
}

// getSampleOscillation returns a wave in [-1, 1] that travels east. wavelengthDeg divides 360, so there is no seam.
func getSampleOscillation(position forecast.Position, epochHours, periodHours, wavelengthDeg float64) float64 {
	return math.Sin(2 * math.Pi * (epochHours/periodHours - (position.Lon-0.6*position.Lat)/wavelengthDeg))
}
