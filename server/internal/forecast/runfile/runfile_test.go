package runfile_test

import (
	"os"
	"path/filepath"
	"runtime"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/forecast/runfile"
	"leadline/server/internal/grib"
)

// newWriter holds a run whose value is row + 100 × time index.
func newWriter(t *testing.T, rowCount, timeCount int) *runfile.Writer {
	header := runfile.Header{
		Grid:       grib.Grid{ColumnCount: 1440, RowCount: rowCount},
		Variables:  []runfile.Variable{{Name: "example", Scale: 1}},
		ValidTimes: make([]time.Time, timeCount),
	}
	writer, err := runfile.NewWriter(header, t.TempDir())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, writer.Close()) })
	values := make([]float32, header.Grid.NodeCount())
	for timeIndex := range timeCount {
		for index := range values {
			values[index] = float32(index/1440 + 100*timeIndex)
		}
		require.NoError(t, writer.WriteField(0, timeIndex, values))
	}
	return writer
}

func TestRunLargerThanBufferIsCommittedInBoundedMemory(t *testing.T) {
	writer, path := newWriter(t, 721, 16), filepath.Join(t.TempDir(), "run")
	var before, after runtime.MemStats

	runtime.ReadMemStats(&before)
	require.NoError(t, writer.Commit(t.Context(), path))
	runtime.ReadMemStats(&after)

	require.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(12<<20), "the run has 33 MB")
	reader, err := runfile.Open(path)
	require.NoError(t, err)
	defer reader.Close()
	for row := range 721 {
		node, err := reader.ReadNode(1439, row)
		require.NoError(t, err)
		require.Equal(t, float64(row+1500), node.GetValue(0, 15))
	}
}

func TestOpenRejectsTruncatedFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "run")
	require.NoError(t, newWriter(t, 2, 1).Commit(t.Context(), path))
	require.NoError(t, os.Truncate(path, 1000))

	_, err := runfile.Open(path)

	require.ErrorContains(t, err, "size is 1000 bytes")
}
