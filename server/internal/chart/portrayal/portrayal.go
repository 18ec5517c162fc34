// Package portrayal turns S-57 features into the layers and properties that docs/chart-format.md lists.
package portrayal

import (
	"maps"
	"math"

	"github.com/paulmach/orb"

	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/chart/vectortile"
	"leadline/server/internal/enc"
)

// CoverageLayer is the layer that holds the visible area of each cell.
const CoverageLayer = "coverage"

// minChartZoom is the first zoom that shows cells. Below it the world overview is as exact, and has no seams.
const minChartZoom = 6

// maxDetailZoom is the zoom from which every symbol of a harbour chart is shown.
const maxDetailZoom = 13

// cellPortrayal collects the tile features of one cell.
type cellPortrayal struct {
	cell *quilt.Cell
	// detailZoom is the zoom at which the cell appears at about its compilation scale.
	detailZoom int
	lastZoom   int
	byClass    map[string][]enc.Feature
	output     []vectortile.Feature
}

// PortrayCell returns the tile features of the visible part of cell. All of them are shown from lastZoom.
func PortrayCell(cell *quilt.Cell, lastZoom int) ([]vectortile.Feature, error) {
	features, err := cell.LoadVisibleFeatures()
	if err != nil {
		return nil, err
	}
	scaleZoom := vectortile.GetScaleZoom(cell.Scale, cell.Bounds.Center().Lat())
	p := &cellPortrayal{
		cell: cell, detailZoom: min(maxDetailZoom, int(math.Round(scaleZoom))), lastZoom: lastZoom,
		byClass: map[string][]enc.Feature{},
	}
	for _, feature := range features {
		p.byClass[feature.Class] = append(p.byClass[feature.Class], feature)
	}
	p.addFeature(CoverageLayer, 0, cell.Visible, vectortile.Properties{"cell": cell.Name, "scale": cell.Scale})
	p.addDepthAreas()
	p.addContours()
	p.addSoundings()
	p.addSeabed()
	p.addLand()
	p.addZones()
	p.addStructures()
	p.addBridges()
	p.addHazards()
	p.addAids()
	return p.output, nil
}

func (p *cellPortrayal) addFeature(layer string, minZoom int, geometry orb.Geometry, properties vectortile.Properties) {
	p.output = append(p.output, buildFeatures(layer, min(max(minZoom, minChartZoom), p.lastZoom), geometry, properties)...)
}

// buildFeatures drops the properties whose value is nil or "".
func buildFeatures(layer string, minZoom int, geometry orb.Geometry, properties vectortile.Properties) []vectortile.Feature {
	maps.DeleteFunc(properties, func(_ string, value any) bool { return value == nil || value == "" })
	return vectortile.NewFeatures(vectortile.Attributes{Layer: layer, Properties: properties, MinZoom: minZoom}, geometry)
}

// selectFeatures returns the features of classes, in that order.
func (p *cellPortrayal) selectFeatures(classes ...string) []enc.Feature {
	var features []enc.Feature
	for _, class := range classes {
		features = append(features, p.byClass[class]...)
	}
	return features
}

// traceOutline returns the lines of features and the outline of their areas,
// without the cell border and without the edges that two of them share.
func (p *cellPortrayal) traceOutline(features []enc.Feature) orb.MultiLineString {
	type edge [2]orb.Point
	newEdge := func(a, b orb.Point) edge {
		if a[0] < b[0] || a[0] == b[0] && a[1] < b[1] {
			return edge{a, b}
		}
		return edge{b, a}
	}
	var paths orb.MultiLineString
	areaCounts := map[edge]int{}
	for _, feature := range features {
		for _, path := range overlay.GetPaths(feature.Geometry) {
			paths = append(paths, path)
			for index := 1; index < len(path) && isArea(feature); index++ {
				areaCounts[newEdge(path[index-1], path[index])]++
			}
		}
	}
	var outline orb.MultiLineString
	for _, path := range paths {
		for index := 1; index < len(path); index++ {
			start, end := path[index-1], path[index]
			if areaCounts[newEdge(start, end)] < 2 && !p.cell.IsOnBorder(orb.Point{(start[0] + end[0]) / 2, (start[1] + end[1]) / 2}) {
				outline = overlay.AppendSegment(outline, start, end)
			}
		}
	}
	return outline
}

func isArea(feature enc.Feature) bool  { return feature.Geometry.Dimensions() == 2 }
func isPoint(feature enc.Feature) bool { return feature.Geometry.Dimensions() == 0 }

// getNumber returns the first known value of acronyms, or nil.
func getNumber(attributes enc.Attributes, acronyms ...string) any {
	for _, acronym := range acronyms {
		if value, isKnown := attributes.GetFloat(acronym); isKnown {
			return value
		}
	}
	return nil
}

// getNames returns the names of the codes of a list attribute, and skips the codes that names lacks.
func getNames(attributes enc.Attributes, acronym string, names map[int]string) []string {
	var found []string
	for _, code := range attributes.GetCodes(acronym) {
		if name, isKnown := names[code]; isKnown {
			found = append(found, name)
		}
	}
	return found
}

var waterLevels = map[int]string{1: "covers", 2: "dry", 3: "submerged", 4: "covers", 5: "awash", 6: "covers", 7: "floating"}

func getWaterLevel(attributes enc.Attributes) string {
	return waterLevels[attributes.GetCode("WATLEV")]
}
