package forecast

import (
	"context"
	"errors"
	"io/fs"
	"math"
	"os"
	"slices"
	"time"

	"leadline/server/internal/forecast/runfile"
)

// Store is the Provider that reads the imported runs. It opens them for each query and caches
// nothing, so every replica that shares DataDirectory serves a new run as soon as it is imported.
type Store struct {
	DataDirectory string
}

// HasRun reports whether a run of any model has been imported.
func (s Store) HasRun() bool {
	_, atmosphereErr := os.Stat(Atmosphere.GetRunPath(s.DataDirectory))
	_, wavesErr := os.Stat(Waves.GetRunPath(s.DataDirectory))
	return atmosphereErr == nil || wavesErr == nil
}

// GetForecast implements Provider.
func (s Store) GetForecast(ctx context.Context, positions []Position, times []time.Time) (Forecast, error) {
	atmosphere, err := s.openSampler(Atmosphere, times)
	if err != nil {
		return Forecast{}, err
	}
	defer atmosphere.close()
	waves, err := s.openSampler(Waves, times)
	if err != nil {
		return Forecast{}, err
	}
	defer waves.close()

	result := Forecast{Series: make([]Series, len(positions))}
	for _, run := range []*runfile.Reader{atmosphere.run, waves.run} {
		if run != nil && (result.RunTime.IsZero() || run.ReferenceTime.Before(result.RunTime)) {
			result.RunTime = run.ReferenceTime
		}
	}
	for index, position := range positions {
		airNodes, airErr := atmosphere.readSurroundingNodes(position)
		seaNodes, waveSourceDistanceM, seaErr := waves.readSeaNodes(position)
		if err := errors.Join(ctx.Err(), airErr, seaErr); err != nil {
			return Forecast{}, err
		}
		result.Series[index] = Series{
			Conditions: combineModels(
				func(variable Variable) []float64 { return atmosphere.interpolate(airNodes, variable) },
				func(variable Variable) []float64 { return waves.interpolate(seaNodes, variable) },
			),
			WaveSourceDistanceM: waveSourceDistanceM,
		}
	}
	return result, nil
}

// openSampler returns a sampler without a run when the model has no run that reaches times.
func (s Store) openSampler(model Model, times []time.Time) (sampler, error) {
	run, err := runfile.Open(model.GetRunPath(s.DataDirectory))
	if errors.Is(err, fs.ErrNotExist) {
		return newSampler(nil, times), nil
	}
	if err != nil {
		return sampler{}, err
	}
	if run.EndTime().Before(times[0]) || run.ValidTimes[0].After(times[len(times)-1]) {
		return newSampler(nil, times), run.Close()
	}
	return newSampler(run, times), nil
}

func combineModels(sampleAtmosphere, sampleWaves func(Variable) []float64) []Conditions {
	windEast, windNorth, gust := sampleAtmosphere(WindEast), sampleAtmosphere(WindNorth), sampleAtmosphere(Gust)
	temperature, pressure, precipitationRate := sampleAtmosphere(Temperature), sampleAtmosphere(Pressure), sampleAtmosphere(PrecipitationRate)
	var seaWindEast, seaWindNorth []float64
	if slices.ContainsFunc(windEast, math.IsNaN) {
		seaWindEast, seaWindNorth = sampleWaves(waveModelWindEast), sampleWaves(waveModelWindNorth)
	}
	waveHeight, wavePeriod := sampleWaves(WaveHeight), sampleWaves(WavePeriod)

	series := make([]Conditions, len(windEast))
	for index := range series {
		if math.IsNaN(windEast[index]) {
			windEast[index], windNorth[index] = seaWindEast[index], seaWindNorth[index]
		}
		conditions := Conditions{
			WindEastKn:      windEast[index] * KnotsPerMPS,
			WindNorthKn:     windNorth[index] * KnotsPerMPS,
			WaveM:           waveHeight[index],
			WavePeriodS:     wavePeriod[index],
			TempC:           temperature[index] - kelvinAtZeroC,
			PressureHpa:     pressure[index] / pascalsPerHpa,
			PrecipitationMm: precipitationRate[index] * secondsPerHour,
		}
		// GFS diagnoses gusts apart from the wind, and they can come out below it.
		conditions.GustKn = max(gust[index]*KnotsPerMPS, conditions.WindKn())
		series[index] = conditions
	}
	return series
}
