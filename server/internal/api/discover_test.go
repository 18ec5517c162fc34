package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/chart"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/enc"
)

const wreckBayBox = "bbox=-70.92,42.29,-70.88,42.32"

// startWithWreckBay serves a bay 12 m deep with two wrecks, a fish haven and a ramp.
func startWithWreckBay(t *testing.T) *apitest.Server {
	area := orb.Bound{Min: orb.Point{-70.91, 42.3}, Max: orb.Point{-70.89, 42.31}}.ToPolygon()
	cell := &enc.Cell{Name: "WRECKBAY", Scale: 20_000, Features: []enc.Feature{
		{Class: "M_COVR", Attributes: enc.Attributes{"CATCOV": "1"}, Geometry: area},
		{Class: "DEPARE", Attributes: enc.Attributes{"DRVAL1": "12", "DRVAL2": "12"}, Geometry: area},
		{Class: "SEAARE", Attributes: enc.Attributes{"OBJNAM": "Wreck Bay"}, Geometry: area},
		{Class: "WRECKS", Attributes: enc.Attributes{"OBJNAM": "Schooner", "VALSOU": "4"}, Geometry: orb.Point{-70.905, 42.305}},
		{Class: "WRECKS", Attributes: enc.Attributes{"VALSOU": "11"}, Geometry: orb.Point{-70.9, 42.305}},
		{Class: "OBSTRN", Attributes: enc.Attributes{"CATOBS": "5", "VALSOU": "9"}, Geometry: orb.Point{-70.895, 42.305}},
		{Class: "SLCONS", Attributes: enc.Attributes{"CATSLC": "12"}, Geometry: orb.Point{-70.9, 42.309}},
	}}
	return apitest.Start(t, func(options *apitest.Options) {
		_, err := chart.Import(t.Context(), chart.ImportOptions{DataDirectory: options.Config.DataDirectory, Sources: quilt.NewSources(cell)})
		require.NoError(t, err)
	})
}

func listStructureDepthsM(t *testing.T, server *apitest.Server, query string) (depthsM []float64, totalCount int) {
	reply := apitest.Decode[api.ListStructures200JSONResponse](t, server.Send(t, http.MethodGet, "/structures?"+query, "", nil), http.StatusOK)
	for _, found := range reply.Structures {
		depthsM = append(depthsM, *found.DepthM)
	}
	return depthsM, reply.TotalCount
}

func TestListStructures(t *testing.T) {
	server := startWithWreckBay(t)

	for name, testCase := range map[string]struct {
		query           string
		expectedDepthsM []float64
		expectedCount   int
	}{
		"ranks the named wreck first":  {wreckBayBox, []float64{4, 9, 11}, 3},
		"filters by box":               {"bbox=-70.902,42.3,-70.898,42.31", []float64{11}, 1},
		"accepts a box across 180":     {"bbox=170,42.3,-70.902,42.31", []float64{4}, 1},
		"filters by kind":              {wreckBayBox + "&kinds=reef,hole", []float64{9}, 1},
		"filters by maximum depth":     {wreckBayBox + "&maxDepthM=5", []float64{4}, 1},
		"filters by minimum depth":     {wreckBayBox + "&minDepthM=13", nil, 0},
		"returns one page and a total": {wreckBayBox + "&limit=1&offset=1", []float64{9}, 3},
	} {
		t.Run(name, func(t *testing.T) {
			depthsM, totalCount := listStructureDepthsM(t, server, testCase.query)

			assert.Equal(t, testCase.expectedDepthsM, depthsM)
			assert.Equal(t, testCase.expectedCount, totalCount)
		})
	}
}

func TestListStructuresRefusesInvalidQueries(t *testing.T) {
	server := apitest.Start(t)

	for _, query := range []string{"", "bbox=1,2,3", "bbox=0,10,1,5", "bbox=0,0,1,95", "bbox=NaN,0,1,1", wreckBayBox + "&kinds=fish", wreckBayBox + "&limit=0"} {
		assert.Equal(t, http.StatusBadRequest, server.Send(t, http.MethodGet, "/structures?"+query, "", nil).Status, query)
	}
}

func TestDiscoverIsEmptyBeforeTheFirstImport(t *testing.T) {
	server := apitest.Start(t)

	assert.JSONEq(t, `{"structures":[],"totalCount":0}`, string(server.Send(t, http.MethodGet, "/structures?"+wreckBayBox, "", nil).Body))
	assert.JSONEq(t, `{"waters":[]}`, string(server.Send(t, http.MethodGet, "/waters?lat=42&lon=-70", "", nil).Body))
}

func TestListWatersGivesRampsAndSpots(t *testing.T) {
	response := startWithWreckBay(t).Send(t, http.MethodGet, "/waters?lat=42&lon=-70", "", nil)

	waters := apitest.Decode[api.ListWaters200JSONResponse](t, response, http.StatusOK).Waters
	require.Len(t, waters, 1)
	assert.Equal(t, "Wreck Bay", waters[0].Name)
	assert.Len(t, waters[0].Ramps, 1)
	assert.Equal(t, 3, waters[0].StructureCount)
	assert.Equal(t, "Schooner", waters[0].Structures[0].Name)
}

func TestDepthTilesNeedPremium(t *testing.T) {
	server := startWithWreckBay(t)
	tile := maptile.At(orb.Point{-70.9, 42.305}, 13)
	path := fmt.Sprintf("/tiles/depth/13/%d/%d", tile.X, tile.Y)
	subscriber := server.SignInOnTrial(t)

	t.Run("a signed-out client gets none", func(t *testing.T) {
		assert.Equal(t, http.StatusUnauthorized, server.Send(t, http.MethodGet, path, "", nil).Status)
	})
	t.Run("a free user gets none", func(t *testing.T) {
		assert.Equal(t, http.StatusPaymentRequired, server.Send(t, http.MethodGet, path, server.SignIn(t).Token, nil).Status)
	})
	t.Run("a trial user gets a tile that shared caches may not keep", func(t *testing.T) {
		response := server.Send(t, http.MethodGet, path, subscriber.Token, nil)

		assert.Equal(t, http.StatusOK, response.Status)
		assert.NotEmpty(t, response.Body)
		assert.Contains(t, response.Header.Get("Cache-Control"), "private")
	})
	t.Run("a tile that is not stored has no content", func(t *testing.T) {
		for _, absentPath := range []string{"/tiles/depth/13/0/0", "/tiles/depth/3/99/99", "/tiles/depth/20/5/5"} {
			assert.Equal(t, http.StatusNoContent, server.Send(t, http.MethodGet, absentPath, subscriber.Token, nil).Status)
		}
	})
}
