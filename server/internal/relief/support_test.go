package relief

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/conformance"
	"leadline/server/internal/enc"
)

// readQuilt reads the real cells in a directory below TEST_DATA_DIR/enc.
func readQuilt(t testing.TB, directory string) *quilt.Quilt {
	cellFiles, err := enc.FindCells(os.DirFS(conformance.GetDataPath(t, "enc", directory)))
	require.NoError(t, err)
	var sources []quilt.Source
	for _, files := range cellFiles {
		sources = append(sources, files.Read)
	}
	cells, err := quilt.New(t.Context(), sources)
	require.NoError(t, err)
	return cells
}

func compilePack(t testing.TB, cells *quilt.Quilt, surveyPaths ...string) *pack.Pack {
	directory := t.TempDir()
	builder, err := pack.NewBuilder(directory)
	require.NoError(t, err)
	defer func() { require.NoError(t, builder.Close()) }()
	require.NoError(t, Compile(t.Context(), cells, surveyPaths, builder))
	_, err = builder.Commit(pack.Description{})
	require.NoError(t, err)
	compiled, err := pack.NewStore(directory, 64<<20).GetCurrent()
	require.NoError(t, err)
	return compiled
}
