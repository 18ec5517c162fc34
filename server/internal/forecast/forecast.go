// Package forecast answers marine weather queries from imported GFS and GFS-Wave runs.
package forecast

import (
	"context"
	"math"
	"time"
)

const (
	// Duration is how far ahead a forecast reaches.
	Duration = 5 * 24 * time.Hour
	// MaxCurrentRunAge is the age past which a run is outdated. GFS runs every 6 h and is published
	// about 5 h later, so a run of this age means that at least one import was missed.
	MaxCurrentRunAge = 18 * time.Hour
	// KnotsPerMPS converts metres per second to knots.
	KnotsPerMPS = 3600.0 / 1852
)

// Position is in WGS 84 degrees.
type Position struct{ Lat, Lon float64 }

// Conditions is the weather at one position and time. An unknown value is NaN.
type Conditions struct {
	// WindEastKn and WindNorthKn are the components of the air's velocity at 10 m.
	WindEastKn  float64
	WindNorthKn float64
	GustKn      float64
	WaveM       float64
	WavePeriodS float64
	TempC       float64
	PressureHpa float64
	// PrecipitationMm is the amount in one hour.
	PrecipitationMm float64
}

// WindKn returns the wind speed.
func (c Conditions) WindKn() float64 { return math.Hypot(c.WindEastKn, c.WindNorthKn) }

// WindDirDeg returns the true direction from which the wind blows, in [0, 360).
func (c Conditions) WindDirDeg() float64 {
	return math.Mod(math.Atan2(c.WindEastKn, c.WindNorthKn)*180/math.Pi+180, 360)
}

// Series holds the conditions at one position, one for each requested time.
type Series struct {
	Conditions []Conditions
	// WaveSourceDistanceM is the distance to the sea node whose waves an inshore position takes, and otherwise NaN.
	WaveSourceDistanceM float64
}

// Forecast holds one Series for each requested position.
type Forecast struct {
	// RunTime is the reference time of the oldest run that reaches the requested times. It is zero when none does.
	RunTime  time.Time
	IsSample bool
	Series   []Series
}

// Provider is a source of forecasts.
type Provider interface {
	// GetForecast returns the conditions at positions and times, which are ascending and not empty.
	GetForecast(ctx context.Context, positions []Position, times []time.Time) (Forecast, error)
}

// ListTimes returns the times from the start of the hour of now until Duration later, at each interval.
func ListTimes(now time.Time, interval time.Duration) []time.Time {
	start := now.UTC().Truncate(time.Hour)
	times := make([]time.Time, Duration/interval+1)
	for index := range times {
		times[index] = start.Add(time.Duration(index) * interval)
	}
	return times
}

// ListGridPositions returns evenly spaced positions, row by row from the north-west corner.
// The box crosses longitude 180 when northWest.Lon is not less than southEast.Lon.
func ListGridPositions(northWest, southEast Position, columnCount, rowCount int) []Position {
	lonSpanDeg := southEast.Lon - northWest.Lon
	if lonSpanDeg <= 0 {
		lonSpanDeg += 360
	}
	positions := make([]Position, 0, columnCount*rowCount)
	for row := range rowCount {
		lat := northWest.Lat + (southEast.Lat-northWest.Lat)*float64(row)/float64(rowCount-1)
		for column := range columnCount {
			lon := northWest.Lon + lonSpanDeg*float64(column)/float64(columnCount-1)
			positions = append(positions, Position{lat, math.Remainder(lon, 360)})
		}
	}
	return positions
}
