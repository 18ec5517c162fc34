package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/config"
	"leadline/server/internal/enc/enctest"
)

func TestChartsAreImportedAgainOnlyAfterTheCellsChange(t *testing.T) {
	cellDirectory, d := t.TempDir(), &devServer{config: config.Config{DataDirectory: t.TempDir()}}
	t.Setenv("ENC_DIR", cellDirectory)
	store := pack.NewStore(d.config.DataDirectory, 0)
	prepareCharts := func() *pack.Pack {
		require.NoError(t, d.prepareCharts(t.Context()))
		current, err := store.GetCurrent()
		require.NoError(t, err)
		return current
	}
	require.NoError(t, os.WriteFile(filepath.Join(cellDirectory, "US5TEST1.000"), enctest.BuildBaseFile("US5TEST1"), 0o644))
	first := prepareCharts()
	require.Same(t, first, prepareCharts())

	require.NoError(t, os.WriteFile(filepath.Join(cellDirectory, "US5TEST1.001"), enctest.BuildUpdateFile("US5TEST1", 1, 1), 0o644))

	require.Equal(t, 1, prepareCharts().Cells[0].Update)
}

func TestPackOfTheImportCommandIsKeptByDefault(t *testing.T) {
	require.Empty(t, getDefaultCellSetting(&pack.Pack{Manifest: pack.Manifest{ID: "imported"}}))
}
