package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/chart"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/enc/enctest"
)

var baseTilePath = func() string {
	tile := maptile.At(orb.Point{-70.01, 42.01}, 14)
	return fmt.Sprintf("/tiles/base/%d/%d/%d", tile.Z, tile.X, tile.Y)
}()

// importRampChart imports a small chart with one ramp, and returns the ID of its pack.
func importRampChart(t *testing.T, server *apitest.Server, rampName string) string {
	t.Helper()
	box := enctest.NewBox(-70.02, 42, -70, 42.02)
	cell := enctest.NewCell("HARBOR", 20_000, box,
		enctest.NewFeature("DEPARE", box, "DRVAL1", "5"),
		enctest.NewFeature("SLCONS", orb.Point{-70.01, 42.01}, "CATSLC", "12", "OBJNAM", rampName))
	manifest, err := chart.Import(t.Context(), chart.ImportOptions{DataDirectory: server.Options.Config.DataDirectory, Sources: quilt.NewSources(cell)})
	require.NoError(t, err)
	return manifest.ID
}

func listBaseTileLayers(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	layers, err := mvt.Unmarshal(server.Send(t, http.MethodGet, baseTilePath, "", nil).Body)
	require.NoError(t, err)
	var names []string
	for _, layer := range layers {
		names = append(names, layer.Name)
	}
	return names
}

func TestChartsDescribesTheImportedPack(t *testing.T) {
	server := apitest.Start(t)
	packID := importRampChart(t, server, "Town Ramp")

	summary := apitest.Decode[api.ChartSummary](t, server.Send(t, http.MethodGet, "/charts", "", nil), http.StatusOK)

	require.Equal(t, packID, summary.PackID)
	require.Equal(t, "NOAA Office of Coast Survey", summary.Attribution)
	require.Equal(t, [][]float64{{-70.02, 42, -70, 42.02}}, summary.DetailedBounds)
	require.InDelta(t, 42.01, summary.InitialView.Center.Lat, 0.01)
}

func TestBaseTileShowsTheOverviewUntilAChartIsImported(t *testing.T) {
	server := apitest.Start(t)
	require.Equal(t, []string{"overview_areas"}, listBaseTileLayers(t, server))

	importRampChart(t, server, "Town Ramp")

	require.Subset(t, listBaseTileLayers(t, server), []string{"coverage", "depth_areas", "pois"})
}

func TestBaseTileIsUnmodifiedUntilThePackChanges(t *testing.T) {
	server := apitest.Start(t)
	importRampChart(t, server, "Town Ramp")
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+baseTilePath, nil)
	require.NoError(t, err)
	request.Header.Set("If-None-Match", server.Send(t, http.MethodGet, baseTilePath, "", nil).Header.Get("ETag"))
	getStatus := func() int {
		response, err := http.DefaultClient.Do(request)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		return response.StatusCode
	}
	require.Equal(t, http.StatusNotModified, getStatus())

	importRampChart(t, server, "New Ramp")

	require.Equal(t, http.StatusOK, getStatus())
}

func TestBaseTileIsImmutableOnlyForTheCurrentPack(t *testing.T) {
	server := apitest.Start(t)
	packID := importRampChart(t, server, "Town Ramp")

	for query, expected := range map[string]string{"?pack=" + packID: "immutable", "?pack=replaced": "no-cache", "": "no-cache"} {
		require.Contains(t, server.Send(t, http.MethodGet, baseTilePath+query, "", nil).Header.Get("Cache-Control"), expected)
	}
}

func TestPlacesAreFoundByTextAndByBox(t *testing.T) {
	server := apitest.Start(t)
	importRampChart(t, server, "Café Landing")

	for _, query := range []string{"q=cafe+land&lat=42&lon=-70", "q=ramp&lat=42&lon=-70&limit=1", "bbox=-70.02,42,-70,42.02"} {
		found := apitest.Decode[api.PlaceList](t, server.Send(t, http.MethodGet, "/places?"+query, "", nil), http.StatusOK).Places

		require.Equal(t, api.Place{ID: found[0].ID, Kind: "ramp", Name: "Café Landing", Lat: 42.01, Lon: -70.01}, found[0], query)
	}
}

func TestInvalidChartRequestsAreRefused(t *testing.T) {
	server := apitest.Start(t)

	for _, path := range []string{
		"/tiles/base/15/0/0", "/tiles/base/-1/0/0", "/tiles/base/2/4/0", "/tiles/base/2/0/-1", "/tiles/base/2/0/x",
		"/places", "/places?q=+", "/places?q=a&lat=42", "/places?q=a&lat=95&lon=0", "/places?q=a&lat=NaN&lon=0", "/places?q=a&limit=0",
		"/places?bbox=", "/places?bbox=1,2,3", "/places?bbox=0,10,1,5", "/places?bbox=0,NaN,1,5", "/places?bbox=1,2,3,4&bbox=1",
	} {
		require.Equal(t, http.StatusBadRequest, server.Send(t, http.MethodGet, path, "", nil).Status, path)
	}
}
