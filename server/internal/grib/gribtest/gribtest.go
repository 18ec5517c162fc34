// Package gribtest writes small GRIB2 messages for tests.
package gribtest

import (
	"encoding/binary"
	"math"
	"slices"
	"time"

	"leadline/server/internal/grib"
)

// Message is one instantaneous field.
type Message struct {
	Parameter     grib.Parameter
	Grid          grib.Grid
	ReferenceTime time.Time
	StepHours     int
	// GetValue returns NaN for a masked node.
	GetValue func(lat, lon float64) float64
}

// Encode returns m with packing 5.4 and a bitmap, which grib.ReadValues reads without grib_set.
func (m Message) Encode() []byte {
	grid := m.Grid
	bitmap := make([]byte, (grid.NodeCount()+7)/8)
	var data []byte
	for index := range grid.NodeCount() {
		lat := grid.FirstLat + float64(index/grid.ColumnCount)*grid.LatStepDeg
		lon := grid.FirstLon + float64(index%grid.ColumnCount)*grid.LonStepDeg
		if value := m.GetValue(lat, lon); !math.IsNaN(value) {
			bitmap[index/8] |= 0x80 >> (index % 8)
			data = binary.BigEndian.AppendUint32(data, math.Float32bits(float32(value)))
		}
	}
	t := m.ReferenceTime
	missing := []byte{255, 255, 255, 255}
	body := slices.Concat(
		encodeSection(1, []byte{0, 7, 0, 0, 2, 1, 1}, binary.BigEndian.AppendUint16(nil, uint16(t.Year())),
			[]byte{byte(t.Month()), byte(t.Day()), byte(t.Hour()), 0, 0, 0, 1}),
		encodeGrid(grid),
		encodeSection(4, []byte{0, 0, 0, 0, m.Parameter.Category, m.Parameter.Number, 2, 0, 96, 0, 0, 0, 1}, encodeInteger(m.StepHours),
			[]byte{m.Parameter.SurfaceType, 0}, encodeInteger(int(m.Parameter.SurfaceValue)), []byte{255, 255}, missing),
		encodeSection(5, encodeInteger(len(data)/4), []byte{0, 4, 1}),
		encodeSection(6, []byte{0}, bitmap),
		encodeSection(7, data),
		[]byte("7777"),
	)
	indicator := binary.BigEndian.AppendUint64([]byte{'G', 'R', 'I', 'B', 0, 0, m.Parameter.Discipline, 2}, uint64(16+len(body)))
	return append(indicator, body...)
}

func encodeGrid(grid grib.Grid) []byte {
	scanningMode := byte(0)
	if grid.LatStepDeg > 0 {
		scanningMode = 0x40
	}
	return encodeSection(3, []byte{0}, encodeInteger(grid.NodeCount()), []byte{0, 0, 0, 0, 6}, make([]byte, 15),
		encodeInteger(grid.ColumnCount), encodeInteger(grid.RowCount), make([]byte, 8),
		encodeDegrees(grid.FirstLat), encodeDegrees(grid.FirstLon), []byte{48},
		encodeDegrees(grid.FirstLat+float64(grid.RowCount-1)*grid.LatStepDeg),
		encodeDegrees(math.Mod(grid.FirstLon+float64(grid.ColumnCount-1)*grid.LonStepDeg, 360)),
		encodeDegrees(grid.LonStepDeg), encodeDegrees(math.Abs(grid.LatStepDeg)), []byte{scanningMode})
}

func encodeSection(number byte, parts ...[]byte) []byte {
	content := slices.Concat(parts...)
	return slices.Concat(encodeInteger(5+len(content)), []byte{number}, content)
}

func encodeDegrees(degrees float64) []byte { return encodeInteger(int(math.Round(degrees * 1e6))) }

func encodeInteger(value int) []byte {
	if value < 0 {
		return binary.BigEndian.AppendUint32(nil, 1<<31|uint32(-value))
	}
	return binary.BigEndian.AppendUint32(nil, uint32(value))
}
