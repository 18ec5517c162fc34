// Package runfile stores one model run so that all hours at a node take one read.
//
// A file holds the length of the header (uint32), the JSON header, and then for each node, each
// variable and each valid time one int16. Integers are little-endian.
package runfile

import (
	"math"
	"slices"
	"time"

	"leadline/server/internal/grib"
)

const (
	formatVersion     = 1
	headerLengthBytes = 4
	maxHeaderBytes    = 1 << 20
	bytesPerValue     = 2
	missingValue      = math.MinInt16
)

// Variable is a stored quantity. Its value is Offset + Scale × the stored integer.
type Variable struct {
	Name   string  `json:"name"`
	Scale  float64 `json:"scale"`
	Offset float64 `json:"offset"`
}

// Header describes a run.
type Header struct {
	FormatVersion int        `json:"formatVersion"`
	ReferenceTime time.Time  `json:"referenceTime"`
	Grid          grib.Grid  `json:"grid"`
	Variables     []Variable `json:"variables"`
	// ValidTimes is ascending and not empty.
	ValidTimes []time.Time `json:"validTimes"`
}

// EndTime returns the last valid time.
func (h Header) EndTime() time.Time { return h.ValidTimes[len(h.ValidTimes)-1] }

// FindVariable returns the index of the variable called name, or -1.
func (h Header) FindVariable(name string) int {
	return slices.IndexFunc(h.Variables, func(variable Variable) bool { return variable.Name == name })
}

func (h Header) countFields() int { return len(h.Variables) * len(h.ValidTimes) }

func (v Variable) encode(value float32) uint16 {
	stored := int16(missingValue)
	if !math.IsNaN(float64(value)) {
		stored = int16(max(missingValue+1, min(math.MaxInt16, math.Round((float64(value)-v.Offset)/v.Scale))))
	}
	return uint16(stored)
}

func (v Variable) decode(stored uint16) float64 {
	if int16(stored) == missingValue {
		return math.NaN()
	}
	return v.Offset + v.Scale*float64(int16(stored))
}
