package api_test

import (
	"crypto/sha256"
	"encoding/hex"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leadline/server/dev/samplebay"
	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/chart"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/region"
)

const sampleBayRegionQuery = "?bbox=-70.56,42.36,-70.44,42.44"

func assertMatchesObject(t *testing.T, expected pack.Object, response apitest.Response) {
	t.Helper()
	require.Equal(t, http.StatusOK, response.Status)
	hash := sha256.Sum256(response.Body)
	assert.Equal(t, expected, pack.Object{SHA256: hex.EncodeToString(hash[:]), SizeBytes: int64(len(response.Body))})
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestRegions(t *testing.T) {
	server := apitest.Start(t)
	require.NoError(t, samplebay.Import(t.Context(), chart.ImportOptions{DataDirectory: server.Options.Config.DataDirectory}))
	user := server.SignInOnTrial(t)
	sendGet := func(t *testing.T, path string) apitest.Response {
		return server.Send(t, http.MethodGet, path, user.Token, nil)
	}
	manifest := apitest.Decode[region.Manifest](t, sendGet(t, "/regions/manifest"+sampleBayRegionQuery), http.StatusOK)
	require.NotEmpty(t, manifest.Blocks)
	paths := []string{
		"/regions/manifest" + sampleBayRegionQuery, "/regions/catalog" + sampleBayRegionQuery, "/regions/blocks/" + manifest.Blocks[0].SHA256,
	}

	t.Run("the manifest gives the exact size and hash of every file", func(t *testing.T) {
		catalog := sendGet(t, "/regions/catalog"+sampleBayRegionQuery)
		assertMatchesObject(t, manifest.Catalog, catalog)
		totalBytes := len(catalog.Body)
		for _, block := range manifest.Blocks {
			response := sendGet(t, "/regions/blocks/"+block.SHA256)
			assertMatchesObject(t, block.Object, response)
			totalBytes += len(response.Body)
		}
		assert.EqualValues(t, totalBytes, manifest.SizeBytes)
	})

	t.Run("holds base and Premium tiles", func(t *testing.T) {
		tileSets := map[string]bool{}
		for _, block := range manifest.Blocks {
			tileSets[block.TileSet] = true
		}
		assert.Equal(t, map[string]bool{"base": true, "depth": true}, tileSets)
	})

	t.Run("the catalog holds the places and structure inside the box only", func(t *testing.T) {
		catalog := apitest.Decode[api.RegionCatalog](t, sendGet(t, "/regions/catalog?bbox=-70.56,42.36,-70.48,42.44"), http.StatusOK)
		var names []string
		for _, place := range catalog.Places {
			names = append(names, place.Name)
		}
		for _, structure := range catalog.Structures {
			names = append(names, "structure "+structure.Name)
		}
		assert.Subset(t, names, []string{"Sample Fuel Dock", "Sampleton", "structure Striper Ledge"})
		assert.NotContains(t, names, "Cod Ledge")
		assert.NotContains(t, names, "structure Cod Ledge")
	})

	t.Run("refuses bad input", func(t *testing.T) {
		for _, path := range []string{
			"/regions/manifest", "/regions/manifest?bbox=1,2,3", "/regions/manifest?bbox=-71,43,-70,42",
			"/regions/catalog?bbox=-71,42,-70,95", "/regions/blocks/manifest.json",
		} {
			assert.Equal(t, http.StatusBadRequest, sendGet(t, path).Status, path)
		}
		assert.Equal(t, http.StatusNotFound, sendGet(t, "/regions/blocks/"+strings.Repeat("0", 64)).Status)
	})

	t.Run("gives nothing to a signed-out, free or expired client", func(t *testing.T) {
		freeUser := server.SignIn(t)
		server.Clock.Advance(14*24*time.Hour + time.Minute)
		for _, path := range paths {
			assert.Equal(t, http.StatusUnauthorized, server.Send(t, http.MethodGet, path, "", nil).Status, path)
			for _, token := range []string{freeUser.Token, user.Token} {
				assert.Equal(t, http.StatusPaymentRequired, server.Send(t, http.MethodGet, path, token, nil).Status, path)
			}
		}
	})
}
