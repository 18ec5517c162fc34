package relief

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/project"

	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/enc"
	"leadline/server/internal/relief/surface"
	"leadline/server/internal/structure"
)

// drawingOrder decides between areas that overlap: a later cover wins.
var drawingOrder = []surface.Cover{surface.Water, surface.Dredged, surface.Uncharted, surface.Land}

// getMaxZoom returns the zoom whose pixels are about 1 mm wide on a chart of the scale 1:scale.
// A detailed chart gets at least the zoom that resolves a small-craft channel.
func getMaxZoom(scale int) maptile.Zoom {
	const equatorPixelSizeAtZoom0M, pixelSizeOnChartM, minZoom = 156_543, 0.001, 6
	zoom := math.Round(math.Log2(equatorPixelSizeAtZoom0M / (float64(max(scale, 1)) * pixelSizeOnChartM)))
	if scale <= maxDetailedScale {
		zoom = max(zoom, float64(structure.DetailedZoom))
	}
	return maptile.Zoom(min(max(zoom, minZoom), surface.MaxZoom))
}

// readChart extracts the depth data from the features of a cell.
func readChart(coverage orb.MultiPolygon, features []enc.Feature) *surface.Chart {
	chart := &surface.Chart{Coverage: projectGeometry(coverage).(orb.MultiPolygon)}
	for _, feature := range features {
		switch feature.Class {
		case "DEPARE":
			minM, maxM := readDepthRangeM(feature.Attributes)
			addAreas(chart, feature, surface.Area{Cover: surface.Water, MinM: minM, MaxM: maxM})
		case "DRGARE":
			minM, maxM := readDepthRangeM(feature.Attributes)
			if _, hasMinimum := feature.Attributes.GetFloat("DRVAL1"); hasMinimum {
				// Only the controlling depth of a dredged area is assured.
				maxM = minM
			}
			addAreas(chart, feature, surface.Area{Cover: surface.Dredged, MinM: minM, MaxM: maxM})
		case "LNDARE":
			addAreas(chart, feature, surface.Area{Cover: surface.Land})
		case "UNSARE":
			minM, maxM := readDepthRangeM(nil)
			addAreas(chart, feature, surface.Area{Cover: surface.Uncharted, MinM: minM, MaxM: maxM})
		case "DEPCNT":
			addContours(chart, feature)
		case "SOUNDG":
			points, _ := feature.Geometry.(orb.MultiPoint)
			for index, point := range points {
				addSounding(chart, point, feature.SoundingDepthsM[index])
			}
		case "UWTROC":
			// A rock is part of the bottom; wrecks and obstructions lie on it.
			point, isPoint := feature.Geometry.(orb.Point)
			if depthM, isKnown := feature.Attributes.GetFloat("VALSOU"); isKnown && isPoint {
				addSounding(chart, point, depthM)
			}
		}
	}
	slices.SortStableFunc(chart.Areas, func(a, b surface.Area) int {
		return slices.Index(drawingOrder, a.Cover) - slices.Index(drawingOrder, b.Cover)
	})
	return chart
}

func readDepthRangeM(attributes enc.Attributes) (minM, maxM float32) {
	minM, maxM = float32(math.Inf(-1)), float32(math.Inf(1))
	if depthM, isKnown := attributes.GetFloat("DRVAL1"); isKnown {
		minM = float32(depthM)
	}
	if depthM, isKnown := attributes.GetFloat("DRVAL2"); isKnown {
		maxM = float32(depthM)
	}
	return min(minM, maxM), maxM
}

func addAreas(chart *surface.Chart, feature enc.Feature, area surface.Area) {
	for _, polygon := range overlay.GetPolygons(projectGeometry(feature.Geometry)) {
		area.Polygon, area.Bound = polygon, polygon.Bound()
		chart.Areas = append(chart.Areas, area)
	}
}

func addContours(chart *surface.Chart, feature enc.Feature) {
	depthM, isKnown := feature.Attributes.GetFloat("VALDCO")
	if !isKnown {
		return
	}
	for _, line := range overlay.GetPaths(projectGeometry(feature.Geometry)) {
		chart.Contours = append(chart.Contours, surface.Contour{Line: line, Bound: line.Bound(), DepthM: float32(depthM)})
	}
}

func addSounding(chart *surface.Chart, lonLat orb.Point, depthM float64) {
	chart.Soundings = append(chart.Soundings, surface.Sounding{Point: surface.Project(lonLat), DepthM: float32(depthM)})
}

func projectGeometry(geometry orb.Geometry) orb.Geometry {
	return project.Geometry(orb.Clone(geometry), surface.Project)
}

func estimateChartBytes(chart *surface.Chart) int {
	const pointBytes = 24
	pointCount := len(chart.Soundings)
	for _, area := range chart.Areas {
		for _, ring := range area.Polygon {
			pointCount += len(ring)
		}
	}
	for _, contour := range chart.Contours {
		pointCount += len(contour.Line)
	}
	return pointCount * pointBytes
}
