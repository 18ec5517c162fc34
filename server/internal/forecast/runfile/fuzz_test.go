package runfile_test

import (
	"encoding/binary"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/forecast/runfile"
)

// FuzzOpen checks that the first and the last node of a file that opens can be read.
func FuzzOpen(f *testing.F) {
	f.Add([]byte(`{"formatVersion":1,"grid":{"columnCount":2,"rowCount":2},"variables":[{"scale":1}],"validTimes":["2027-06-05T12:00:00Z"]}`), make([]byte, 8))
	f.Fuzz(func(t *testing.T, header, values []byte) {
		path := filepath.Join(t.TempDir(), "run")
		require.NoError(t, os.WriteFile(path, slices.Concat(binary.LittleEndian.AppendUint32(nil, uint32(len(header))), header, values), 0o600))
		reader, err := runfile.Open(path)
		if err != nil {
			return
		}
		defer reader.Close()
		for _, index := range [][2]int{{0, 0}, {reader.Grid.ColumnCount - 1, reader.Grid.RowCount - 1}} {
			node, err := reader.ReadNode(index[0], index[1])
			require.NoError(t, err)
			require.NotPanics(t, func() { node.GetValue(len(reader.Variables)-1, len(reader.ValidTimes)-1) })
		}
	})
}
