package grib_test

import (
	"bytes"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/grib"
	"leadline/server/internal/grib/gribtest"
)

var message = gribtest.Message{
	Parameter:     grib.Parameter{Category: 2, Number: 2, SurfaceType: grib.SurfaceHeightAboveGround, SurfaceValue: 10},
	Grid:          grib.Grid{ColumnCount: 3, RowCount: 2, FirstLat: -10, FirstLon: 359, LatStepDeg: 1, LonStepDeg: 1},
	ReferenceTime: time.Date(2027, time.June, 5, 6, 0, 0, 0, time.UTC),
	StepHours:     3,
	GetValue: func(lat, lon float64) float64 {
		if lon == 360 {
			return math.NaN()
		}
		return lat
	},
}

func scanBytes(content []byte) ([]grib.Field, error) {
	return grib.ScanFields(bytes.NewReader(content), int64(len(content)))
}

func TestScanReadsSouthernGridAcrossPrimeMeridian(t *testing.T) {
	fields, err := scanBytes(message.Encode())

	require.NoError(t, err)
	require.Len(t, fields, 1)
	require.Equal(t, message.Grid, fields[0].Grid)
}

func TestScanRejectsEveryTruncation(t *testing.T) {
	content := message.Encode()
	for length := range len(content) {
		_, err := scanBytes(content[:length])
		require.Error(t, err, "length %d", length)
	}
}

func TestScanNamesUnsupportedEdition(t *testing.T) {
	content := message.Encode()
	content[7] = 1

	_, err := scanBytes(content)

	require.ErrorContains(t, err, "GRIB edition is 1, expected 2")
}

func TestScanRecognisesFileOfAnotherFormat(t *testing.T) {
	_, err := scanBytes([]byte("<html>Not Found</html>"))

	require.ErrorIs(t, err, grib.ErrNotGRIB)
}

func FuzzScanAndReadValues(f *testing.F) {
	content := message.Encode()
	f.Add(slices.Concat(content, content))
	for index := range content {
		for _, value := range []byte{0, 0xFF} {
			mutated := bytes.Clone(content)
			mutated[index] = value
			f.Add(mutated)
		}
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		fields, _ := scanBytes(content)
		for _, field := range fields {
			require.LessOrEqual(t, field.Message.Offset+field.Message.Length, int64(len(content)))
			if values, err := grib.ReadValues(bytes.NewReader(content), field); err == nil {
				require.Len(t, values, field.Grid.NodeCount())
			}
		}
	})
}
