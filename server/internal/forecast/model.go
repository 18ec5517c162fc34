package forecast

import (
	"path/filepath"

	"leadline/server/internal/forecast/runfile"
	"leadline/server/internal/grib"
)

// Variable is a quantity of a model, in the model's SI unit.
type Variable struct {
	runfile.Variable
	Parameter grib.Parameter
	// IndexKey is the variable and level as a .idx file names them. A variable without one is not downloaded.
	IndexKey string
	// Min and Max bound the physically possible values. A run with a value outside them is corrupt.
	Min, Max float64
}

// Model is a forecast model, of which one run is stored.
type Model struct {
	Name string
	// Required lists the variables without which a run is useless.
	Required []Variable
	Optional []Variable
}

// GetRunPath returns the path of the model's stored run.
func (m Model) GetRunPath(dataDirectory string) string {
	return filepath.Join(dataDirectory, "forecast", m.Name+".run")
}

// The variables of GFS.
var (
	WindEast = Variable{
		Variable:  runfile.Variable{Name: "windEast", Scale: 0.01},
		Parameter: grib.Parameter{Category: 2, Number: 2, SurfaceType: grib.SurfaceHeightAboveGround, SurfaceValue: 10},
		IndexKey:  "UGRD:10 m above ground", Min: -150, Max: 150,
	}
	WindNorth = Variable{
		Variable:  runfile.Variable{Name: "windNorth", Scale: 0.01},
		Parameter: grib.Parameter{Category: 2, Number: 3, SurfaceType: grib.SurfaceHeightAboveGround, SurfaceValue: 10},
		IndexKey:  "VGRD:10 m above ground", Min: -150, Max: 150,
	}
	Gust = Variable{
		Variable:  runfile.Variable{Name: "gust", Scale: 0.01},
		Parameter: grib.Parameter{Category: 2, Number: 22, SurfaceType: grib.SurfaceGroundOrWater},
		IndexKey:  "GUST:surface", Min: -1, Max: 200,
	}
	Temperature = Variable{
		Variable:  runfile.Variable{Name: "temperature", Scale: 0.01, Offset: kelvinAtZeroC},
		Parameter: grib.Parameter{SurfaceType: grib.SurfaceHeightAboveGround, SurfaceValue: 2},
		IndexKey:  "TMP:2 m above ground", Min: 150, Max: 350,
	}
	Pressure = Variable{
		Variable:  runfile.Variable{Name: "pressure", Scale: 1, Offset: 100_000},
		Parameter: grib.Parameter{Category: 3, Number: 1, SurfaceType: grib.SurfaceMeanSeaLevel},
		IndexKey:  "PRMSL:mean sea level", Min: 80_000, Max: 120_000,
	}
	PrecipitationRate = Variable{
		Variable:  runfile.Variable{Name: "precipitationRate", Scale: 0.01 / secondsPerHour},
		Parameter: grib.Parameter{Category: 1, Number: 7, SurfaceType: grib.SurfaceGroundOrWater},
		IndexKey:  "PRATE:surface", Min: -1e-6, Max: 1,
	}
)

// The variables of GFS-Wave. Its wind is a copy of the GFS wind that drove the run.
var (
	WaveHeight = Variable{
		Variable:  runfile.Variable{Name: "waveHeight", Scale: 0.01},
		Parameter: grib.Parameter{Discipline: 10, Number: 3, SurfaceType: grib.SurfaceGroundOrWater},
		IndexKey:  "HTSGW:surface", Min: -0.01, Max: 50,
	}
	WavePeriod = Variable{
		Variable:  runfile.Variable{Name: "wavePeriod", Scale: 0.01},
		Parameter: grib.Parameter{Discipline: 10, Number: 11, SurfaceType: grib.SurfaceGroundOrWater},
		IndexKey:  "PERPW:surface", Min: -0.01, Max: 100,
	}
	waveModelWindEast = Variable{
		Variable:  WindEast.Variable,
		Parameter: grib.Parameter{Category: 2, Number: 2, SurfaceType: grib.SurfaceGroundOrWater},
		Min:       WindEast.Min, Max: WindEast.Max,
	}
	waveModelWindNorth = Variable{
		Variable:  WindNorth.Variable,
		Parameter: grib.Parameter{Category: 2, Number: 3, SurfaceType: grib.SurfaceGroundOrWater},
		Min:       WindNorth.Min, Max: WindNorth.Max,
	}
)

// The models.
var (
	Atmosphere = Model{
		Name:     "atmosphere",
		Required: []Variable{WindEast, WindNorth},
		Optional: []Variable{Gust, Temperature, Pressure, PrecipitationRate},
	}
	Waves = Model{
		Name:     "waves",
		Required: []Variable{WaveHeight},
		Optional: []Variable{WavePeriod, waveModelWindEast, waveModelWindNorth},
	}
)

const (
	kelvinAtZeroC  = 273.15
	secondsPerHour = 3600
	pascalsPerHpa  = 100
)
