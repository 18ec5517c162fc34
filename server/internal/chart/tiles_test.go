package chart_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/basemap"
	"leadline/server/internal/enc"
	"leadline/server/internal/enc/enctest"
)

var (
	harborBox = enctest.NewBox(-70.05, 42.30, -70.00, 42.35)
	coastBox  = enctest.NewBox(-70.2, 42.2, -69.8, 42.5)
	inHarbor  = orb.Point{-70.03, 42.32}
	offshore  = orb.Point{-69.9, 42.4}
)

func newWaterCell(name string, scale int, coverage orb.Polygon, minDepthM string, features ...enc.Feature) *enc.Cell {
	return enctest.NewCell(name, scale, coverage, append(features, enctest.NewFeature("DEPARE", coverage, "DRVAL1", minDepthM))...)
}

func compileHarbor(t *testing.T, features ...enc.Feature) baseChart {
	t.Helper()
	return compileCells(t, newWaterCell("HARBOR", 20_000, harborBox, "5", features...))
}

func buildDepthArea(minDepthM float64) []geojson.Properties {
	return []geojson.Properties{{"kind": "depth", "minM": minDepthM}}
}

func TestLargestScaleWinsAtEveryZoom(t *testing.T) {
	chart := compileCells(t, newWaterCell("COAST", 350_000, coastBox, "20"), newWaterCell("HARBOR", 20_000, harborBox, "5"))

	for zoom := maptile.Zoom(6); zoom <= basemap.MaxZoom; zoom++ {
		require.Equal(t, buildDepthArea(5), chart.findAreas(t, "depth_areas", inHarbor, zoom), "zoom %d", zoom)
		require.Equal(t, buildDepthArea(20), chart.findAreas(t, "depth_areas", offshore, zoom), "zoom %d", zoom)
	}
}

func TestBuoyOfTwoCellsAppearsOnce(t *testing.T) {
	chart := compileCells(t,
		newWaterCell("COAST", 80_000, coastBox, "20", enctest.NewFeature("BOYLAT", orb.Point{-70.0301, 42.32})),
		newWaterCell("HARBOR", 20_000, harborBox, "5", enctest.NewFeature("BOYLAT", inHarbor)))

	require.Len(t, chart.readLayer(t, "aids", inHarbor, 14), 1)
}

func TestTileBeyondTheLastStoredZoomKeepsItsSymbols(t *testing.T) {
	chart := compileCells(t, newWaterCell("COAST", 350_000, coastBox, "20", enctest.NewFeature("WRECKS", offshore)))

	stored, err := chart.pack.ReadTile(basemap.TileSetName, maptile.At(offshore, 14))

	require.NoError(t, err)
	require.Nil(t, stored)
	require.Len(t, chart.readLayer(t, "hazards", offshore, 14), 1)
}

func TestCoastlineOmitsTheCellBorder(t *testing.T) {
	chart := compileCells(t, enctest.NewCell("HARBOR", 20_000, harborBox, enctest.NewFeature("LNDARE", enctest.NewBox(-70.05, 42.30, -70.03, 42.35))))

	coastline := chart.readLayer(t, "coastline", inHarbor, 8)

	require.Len(t, coastline, 1)
	require.InDelta(t, -70.03, coastline[0].Geometry.Bound().Left(), 0.001)
}

func TestTileInsideAHoleHasNoPolygon(t *testing.T) {
	lagoon := orb.Polygon{coastBox[0], enctest.NewBox(-70.1, 42.25, -69.95, 42.4)[0]}

	chart := compileCells(t, enctest.NewCell("ATOLL", 80_000, coastBox, enctest.NewFeature("LNDARE", lagoon)))

	require.Empty(t, chart.readLayer(t, "land", inHarbor, 14))
}

func TestCellAcrossLongitude180IsDrawnOnBothSides(t *testing.T) {
	for name, coverage := range map[string]orb.Polygon{
		"past 180": enctest.NewBox(179.95, 51, 180.05, 51.05), "past -180": enctest.NewBox(-180.05, 51, -179.95, 51.05),
		"jump": {{{179.95, 51}, {179.95, 51.05}, {-179.95, 51.05}, {-179.95, 51}, {179.95, 51}}},
	} {
		chart := compileCells(t, newWaterCell("ALEUTIAN", 80_000, coverage, "30"))

		require.Equal(t, buildDepthArea(30), chart.findAreas(t, "depth_areas", orb.Point{179.98, 51.02}, 14), name)
		require.Equal(t, buildDepthArea(30), chart.findAreas(t, "depth_areas", orb.Point{-179.98, 51.02}, 14), name)
		require.Empty(t, chart.findAreas(t, "depth_areas", orb.Point{0, 51.02}, 7), name)
	}
}

func TestShallowestOfCloseSoundingsAppearsFirst(t *testing.T) {
	chart := compileHarbor(t, enc.Feature{
		Class: "SOUNDG", Geometry: orb.MultiPoint{inHarbor, {-70.0301, 42.32}, {-70.0302, 42.32}}, SoundingDepthsM: []float64{9, 5.5, 7},
	})

	require.Equal(t, []geojson.Properties{{"depthM": 5.5}}, chart.listProperties(t, "soundings", inHarbor, 11))
	require.Len(t, chart.readLayer(t, "soundings", inHarbor, 14), 3)
}

func TestContourNamesTheNextShallowerOne(t *testing.T) {
	line := orb.LineString{{-70.04, 42.32}, {-70.02, 42.32}}

	chart := compileHarbor(t, enctest.NewFeature("DEPCNT", line, "VALDCO", "5.4"), enctest.NewFeature("DEPCNT", line, "VALDCO", "1.8"))

	expected := []geojson.Properties{{"depthM": 5.4, "shallowerM": 1.8}, {"depthM": 1.8, "shallowerM": -1000.0}}
	require.Equal(t, expected, chart.listProperties(t, "contours", inHarbor, 14))
}

func TestBuoyIncludesItsLightAndFogSignal(t *testing.T) {
	chart := compileHarbor(t,
		enctest.NewFeature("LIGHTS", inHarbor, "LITCHR", "2", "SIGGRP", "(2+1)", "SIGPER", "6", "COLOUR", "4", "VALNMR", "4"),
		enctest.NewFeature("FOGSIG", inHarbor, "CATFOG", "7"),
		enctest.NewFeature("BOYLAT", inHarbor, "OBJNAM", "North Channel Lighted Bell Buoy 10A", "BOYSHP", "4", "COLOUR", "4,3,4", "CATLAM", "3"))

	require.Equal(t, []geojson.Properties{{
		"kind": "buoy", "shape": "pillar", "colors": "green,red,green", "color": "green", "purpose": "preferred_starboard",
		"name": "North Channel Lighted Bell Buoy 10A", "label": "10A",
		"light": "Fl(2+1) G 6s", "lightColor": "green", "lightRangeNm": 4.0, "fogSignal": "bell",
	}}, chart.listProperties(t, "aids", inHarbor, 14))
}

func TestSectorLightListsItsColors(t *testing.T) {
	chart := compileHarbor(t,
		enctest.NewFeature("LIGHTS", inHarbor, "LITCHR", "8", "SIGGRP", "(1)", "SIGPER", "4", "COLOUR", "3", "VALNMR", "9"),
		enctest.NewFeature("LIGHTS", inHarbor, "LITCHR", "8", "SIGGRP", "(1)", "SIGPER", "4", "COLOUR", "1", "VALNMR", "12"))

	require.Equal(t, "Oc WR 4s", chart.listProperties(t, "aids", inHarbor, 14)[0]["light"])
}

func TestWreckOfUnknownDepthIsDangerous(t *testing.T) {
	chart := compileHarbor(t, enctest.NewFeature("WRECKS", inHarbor, "WATLEV", "3"))

	expected := []geojson.Properties{{"kind": "wreck", "waterLevel": "submerged", "isDangerous": true}}
	require.Equal(t, expected, chart.listProperties(t, "hazards", inHarbor, 12))
}

func TestOpeningBridgeGivesItsClosedClearance(t *testing.T) {
	span := orb.LineString{{-70.0301, 42.32}, {-70.0299, 42.32}}

	chart := compileHarbor(t, enctest.NewFeature("BRIDGE", span, "CATBRG", "5", "VERCCL", "3.3", "VERCOP", "40"))

	expected := geojson.Properties{"kind": "bridge", "isOpening": true, "clearanceM": 3.3, "openClearanceM": 40.0}
	require.Equal(t, expected, chart.listProperties(t, "bridges", inHarbor, 14)[0])
}

func TestOverviewFillsTheWorldOutsideTheCells(t *testing.T) {
	chart := compileHarbor(t)

	for position, expectedKind := range map[orb.Point]string{{-98, 38.5}: "land", {-87.5, 47.6}: "water", {-40, 30}: "water", {135, -25}: "land"} {
		for _, zoom := range []maptile.Zoom{0, 5, 14} {
			areas := chart.findAreas(t, "overview_areas", position, zoom)

			require.Equal(t, expectedKind, areas[len(areas)-1]["kind"], "%v at zoom %d", position, zoom)
			require.Empty(t, chart.findAreas(t, "coverage", position, zoom))
		}
	}
}

func TestOverviewIsAbsentFromACoveredTile(t *testing.T) {
	chart := compileCells(t, newWaterCell("COAST", 80_000, coastBox, "20"), newWaterCell("HARBOR", 20_000, harborBox, "5"))

	require.Empty(t, chart.readLayer(t, "overview_areas", inHarbor, 13))
}
