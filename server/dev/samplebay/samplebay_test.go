package samplebay_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/require"

	"leadline/server/dev/samplebay"
	"leadline/server/internal/chart"
	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/place"
)

func TestPackIsLabeledAsSampleAndHoldsEveryPOICategory(t *testing.T) {
	directory := t.TempDir()

	require.NoError(t, samplebay.Import(t.Context(), chart.ImportOptions{DataDirectory: directory}))

	current, err := pack.NewStore(directory, 0).GetCurrent()
	require.NoError(t, err)
	require.True(t, current.IsSample)
	index, err := chart.LoadPlaceIndex(current)
	require.NoError(t, err)
	places, _ := index.Search(place.Query{Bounds: new(current.Cells[0].Bounds.ToBound()), Limit: 100})
	var kinds []place.Kind
	for _, found := range places {
		kinds = append(kinds, found.Kind)
	}
	require.Subset(t, kinds, []place.Kind{place.Ramp, place.Fuel, place.Marina, place.Harbour, place.Beach, place.Shop, place.Other})
}

func TestDocumentedLandmarksHaveTheirDepths(t *testing.T) {
	cell, err := samplebay.GenerateCell()
	require.NoError(t, err)

	for position, expected := range map[orb.Point]string{
		{-70.5344, 42.4113}: "LNDARE ", {-70.5140, 42.4126}: "DEPARE 0.0", {-70.5210, 42.4009}: "DRGARE 4.5",
		{-70.5175, 42.3865}: "DEPARE 3.6", {-70.4610, 42.3775}: "DEPARE 9.1", {-70.5012, 42.3937}: "DEPARE 18.2",
	} {
		var found []string
		for _, feature := range cell.Features {
			isSurface := feature.Class == "LNDARE" || feature.Class == "DEPARE" || feature.Class == "DRGARE"
			if isSurface && planar.MultiPolygonContains(overlay.GetPolygons(feature.Geometry), position) {
				found = append(found, feature.Class+" "+feature.Attributes["DRVAL1"])
			}
		}
		require.Equal(t, []string{expected}, found, "%v", position)
	}
}
