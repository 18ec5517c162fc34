package quilt_test

import (
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/enc"
	"leadline/server/internal/enc/enctest"
)

var largeBox, smallBox = enctest.NewBox(0, 0, 4, 4), enctest.NewBox(1, 1, 2, 2)

func buildQuilt(t *testing.T, cells ...*enc.Cell) *quilt.Quilt {
	t.Helper()
	built, err := quilt.New(t.Context(), quilt.NewSources(cells...))
	require.NoError(t, err)
	return built
}

func TestScaleDecidesRatherThanBand(t *testing.T) {
	cells := buildQuilt(t, enctest.NewCell("US5COARS", 80_000, largeBox), enctest.NewCell("US4FINER", 40_000, smallBox))

	require.Equal(t, "US4FINER", cells.FindCellAt(orb.Point{1.5, 1.5}).Name)
	require.InDelta(t, 15, planar.Area(cells.GetCells()[1].Visible), 1e-9)
}

func TestLaterIssueWinsAtEqualScale(t *testing.T) {
	later := enctest.NewCell("LATER", 20_000, largeBox)
	later.IssuedAt = time.Date(2026, 1, 1, 0, 0, 0, 0, time.UTC)

	cells := buildQuilt(t, enctest.NewCell("EARLIER", 20_000, smallBox), later)

	require.Len(t, cells.GetCells(), 1)
	require.Equal(t, "LATER", cells.GetCells()[0].Name)
}

func TestLaterEditionReplacesTheWholeCell(t *testing.T) {
	later := enctest.NewCell("CELL", 40_000, smallBox)
	later.Edition = 2

	cells := buildQuilt(t, enctest.NewCell("CELL", 20_000, largeBox), later)

	require.Nil(t, cells.FindCellAt(orb.Point{3, 3}))
}

func TestHiddenSoundingsAreRemovedWithTheirDepths(t *testing.T) {
	soundings := enc.Feature{Class: "SOUNDG", Geometry: orb.MultiPoint{{1.5, 1.5}, {3, 3}}, SoundingDepthsM: []float64{4, 9}}
	cells := buildQuilt(t, enctest.NewCell("COAST", 80_000, largeBox, soundings), enctest.NewCell("HARBOR", 20_000, smallBox))

	features, err := cells.GetCells()[1].LoadVisibleFeatures()

	require.NoError(t, err)
	require.Equal(t, enc.Feature{Class: "SOUNDG", Geometry: orb.MultiPoint{{3, 3}}, SoundingDepthsM: []float64{9}}, features[0])
}

func TestCellWithoutCoverageIsAnError(t *testing.T) {
	cell := &enc.Cell{Name: "BARE", Scale: 20_000, Features: []enc.Feature{enctest.NewFeature("LNDARE", largeBox)}}

	_, err := quilt.New(t.Context(), quilt.NewSources(cell))

	require.ErrorContains(t, err, "cell BARE has no M_COVR")
}
