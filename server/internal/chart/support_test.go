package chart_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/planar"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/basemap"
	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/place"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/enc"
)

const cacheBytes = 64 << 20

// baseChart reads a pack's tiles with orb's decoder, which shares no code with the encoder.
type baseChart struct {
	pack  *pack.Pack
	tiles *basemap.Tiles
}

func openChart(t testing.TB, dataDirectory string) baseChart {
	t.Helper()
	current, err := pack.NewStore(dataDirectory, cacheBytes).GetCurrent()
	require.NoError(t, err)
	return baseChart{pack: current, tiles: basemap.NewTiles()}
}

// compileSources builds the base tiles alone, without routing data and the depth surface.
func compileSources(t testing.TB, sources []quilt.Source) baseChart {
	t.Helper()
	dataDirectory := t.TempDir()
	cells, err := quilt.New(t.Context(), sources)
	require.NoError(t, err)
	places, err := place.Extract(t.Context(), cells, nil, nil)
	require.NoError(t, err)
	builder, err := pack.NewBuilder(dataDirectory)
	require.NoError(t, err)
	require.NoError(t, basemap.Compile(t.Context(), cells, places, builder, func() {}))
	_, err = builder.Commit(pack.Description{})
	require.NoError(t, err)
	require.NoError(t, builder.Close())
	return openChart(t, dataDirectory)
}

func compileCells(t testing.TB, cells ...*enc.Cell) baseChart {
	t.Helper()
	return compileSources(t, quilt.NewSources(cells...))
}

// readLayer returns the features of layer in the tile at position, in longitude and latitude.
func (c baseChart) readLayer(t testing.TB, layer string, position orb.Point, zoom maptile.Zoom) []*geojson.Feature {
	t.Helper()
	tile := maptile.At(position, zoom)
	content, err := c.tiles.ReadTile(c.pack, tile)
	require.NoError(t, err)
	layers, err := mvt.UnmarshalGzipped(content)
	require.NoError(t, err)
	for _, candidate := range layers {
		if candidate.Name == layer {
			candidate.ProjectToWGS84(tile)
			return candidate.Features
		}
	}
	return nil
}

// findAreas returns the properties of each polygon of layer that contains position.
func (c baseChart) findAreas(t testing.TB, layer string, position orb.Point, zoom maptile.Zoom) []geojson.Properties {
	t.Helper()
	var found []geojson.Properties
	for _, feature := range c.readLayer(t, layer, position, zoom) {
		if planar.MultiPolygonContains(overlay.GetPolygons(feature.Geometry), position) {
			found = append(found, feature.Properties)
		}
	}
	return found
}

func (c baseChart) listProperties(t testing.TB, layer string, position orb.Point, zoom maptile.Zoom) []geojson.Properties {
	t.Helper()
	var found []geojson.Properties
	for _, feature := range c.readLayer(t, layer, position, zoom) {
		found = append(found, feature.Properties)
	}
	return found
}
