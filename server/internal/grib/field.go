// Package grib reads GRIB2 files. It parses the section headers itself and leaves unpacking to ecCodes' grib_set.
package grib

import "time"

// Parameter identifies a quantity at a level, by the codes of WMO tables 0.0, 4.1, 4.2 and 4.5.
type Parameter struct {
	Discipline  uint8
	Category    uint8
	Number      uint8
	SurfaceType uint8
	// SurfaceValue is the height or pressure of the level, and 0 for the ground, the sea surface and mean sea level.
	SurfaceValue float64
}

// Grid is a regular latitude and longitude grid whose nodes are numbered row by row, each row from west to east.
type Grid struct {
	ColumnCount int     `json:"columnCount"`
	RowCount    int     `json:"rowCount"`
	FirstLat    float64 `json:"firstLat"`
	FirstLon    float64 `json:"firstLon"`
	// LatStepDeg is negative when rows run from north to south.
	LatStepDeg float64 `json:"latStepDeg"`
	LonStepDeg float64 `json:"lonStepDeg"`
}

// NodeCount returns the number of nodes in g.
func (g Grid) NodeCount() int { return g.ColumnCount * g.RowCount }

// Span is a byte range of a file.
type Span struct {
	Offset int64
	Length int64
}

// Field describes one parameter at one time.
type Field struct {
	Parameter     Parameter
	Grid          Grid
	ReferenceTime time.Time
	// ValidTime is the end of the interval when IsAverage is set.
	ValidTime time.Time
	IsAverage bool
	// Message is the message that holds the field, possibly beside other fields.
	Message Span

	packing packing
	// bitmap is empty when every node has a value.
	bitmap Span
	data   Span
}

type packing struct {
	template  uint16
	precision uint8
}

// Surface types of WMO table 4.5.
const (
	SurfaceGroundOrWater     = 1
	SurfaceMeanSeaLevel      = 101
	SurfaceHeightAboveGround = 103
)
