// Package samplebay generates the stand-in chart: an invented bay in open water off Massachusetts.
// docs/development-chart.md lists its landmarks.
package samplebay

import (
	"context"
	"math"
	"math/rand/v2"
	"slices"
	"strconv"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"

	"leadline/server/internal/chart"
	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/enc"
)

const (
	centerLatitude  = 42.4
	centerLongitude = -70.5
	// shoreDepthM is the depth of the high-water line.
	shoreDepthM = -1.2
)

var (
	coverageBounds = orb.Bound{Min: orb.Point{-5000, -4500}, Max: orb.Point{5000, 4500}}
	// bandLimitsM holds the shore, NOAA's contours of 0, 6, 12, 18, 30, 60 and 90 ft, and a limit below the deepest water.
	bandLimitsM = []float64{shoreDepthM, 0, 1.8, 3.6, 5.4, 9.1, 18.2, 27.4, 54.8}
)

// Import compiles the sample bay into the pack of options.DataDirectory.
func Import(ctx context.Context, options chart.ImportOptions) error {
	options.Sources, options.IsSample = []quilt.Source{GenerateCell}, true
	_, err := chart.Import(ctx, options)
	return err
}

// GenerateCell returns the chart of the sample bay. Every call gives the same cell.
func GenerateCell() (*enc.Cell, error) {
	features, err := generateAreas()
	if err != nil {
		return nil, err
	}
	features = slices.Concat(features, []enc.Feature{generateSoundings()}, listNames(), listAids(), listHazards(), listShoreFeatures())
	for index, feature := range features {
		features[index].Geometry = project.Geometry(orb.Clone(feature.Geometry), toLongitudeLatitude)
	}
	return &enc.Cell{
		Name: "SAMPLE01", Scale: 20_000, Edition: 1, IssuedAt: time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC), Features: features,
	}, nil
}

func toLongitudeLatitude(position orb.Point) orb.Point {
	const metersPerDegree = 111_195
	return orb.Point{
		centerLongitude + position[0]/(metersPerDegree*math.Cos(centerLatitude*math.Pi/180)),
		centerLatitude + position[1]/metersPerDegree,
	}
}

func formatMeters(valueM float64) string { return strconv.FormatFloat(valueM, 'f', 1, 64) }

// generateAreas returns the coverage, the land, the depth areas and their outlines.
func generateAreas() ([]enc.Feature, error) {
	coverage, dredged := overlay.NewArea(orb.MultiPolygon{coverageBounds.ToPolygon()}), dredgedChannel.getOutline()
	undredged, err := coverage.Subtract(overlay.NewArea(orb.MultiPolygon{dredged}))
	if err != nil {
		return nil, err
	}
	features := []enc.Feature{
		newFeature("M_COVR", coverageBounds.ToPolygon(), enc.Attributes{"CATCOV": "1"}),
		newFeature("DRGARE", dredged, enc.Attributes{"DRVAL1": formatMeters(dredgedChannel.depthM), "OBJNAM": "Sample Harbor Channel"}),
	}
	for _, feature := range traceBands(newDepthGrid()) {
		if feature.Geometry, err = undredged.Clip(feature.Geometry); err != nil {
			return nil, err
		}
		if feature.Geometry != nil {
			features = append(features, feature)
		}
	}
	return features, nil
}

func traceBands(grid depthGrid) []enc.Feature {
	var features []enc.Feature
	var shallowerRings []orb.Ring
	for index, limitM := range bandLimitsM {
		rings := grid.traceRings(limitM)
		for _, polygon := range nestRings(slices.Concat(shallowerRings, rings)) {
			if index == 0 {
				features = append(features, newFeature("LNDARE", polygon, getLandAttributes(polygon)))
			} else {
				features = append(features, newFeature("DEPARE", polygon, enc.Attributes{
					"DRVAL1": formatMeters(bandLimitsM[index-1]), "DRVAL2": formatMeters(limitM),
				}))
			}
		}
		for _, ring := range rings {
			if index == 0 {
				features = append(features, newFeature("COALNE", orb.LineString(ring), nil))
			} else {
				features = append(features, newFeature("DEPCNT", orb.LineString(ring), enc.Attributes{"VALDCO": formatMeters(limitM)}))
			}
		}
		shallowerRings = rings
	}
	return features
}

func getLandAttributes(polygon orb.Polygon) enc.Attributes {
	for _, land := range landforms {
		if land.name != "" && planar.PolygonContains(polygon, land.center) {
			return enc.Attributes{"OBJNAM": land.name}
		}
	}
	return nil
}

// generateSoundings samples a jittered grid, and the centre of each seabed form.
func generateSoundings() enc.Feature {
	const spacingM, minDepthM = 170, 0.3
	random := rand.New(rand.NewPCG(1, 1))
	var candidates, points orb.MultiPoint
	for _, form := range seabedForms {
		candidates = append(candidates, form.center)
	}
	for y := coverageBounds.Bottom(); y < coverageBounds.Top()-spacingM; y += spacingM {
		for x := coverageBounds.Left(); x < coverageBounds.Right()-spacingM; x += spacingM {
			candidates = append(candidates, orb.Point{x + (0.15+0.7*random.Float64())*spacingM, y + (0.15+0.7*random.Float64())*spacingM})
		}
	}
	var depthsM []float64
	for _, position := range candidates {
		if depthM := computeDepthM(position); depthM >= minDepthM {
			points, depthsM = append(points, position), append(depthsM, math.Floor(depthM*10)/10)
		}
	}
	return enc.Feature{Class: "SOUNDG", Geometry: points, SoundingDepthsM: depthsM}
}

func newFeature(class string, geometry orb.Geometry, attributes enc.Attributes) enc.Feature {
	return enc.Feature{Class: class, Geometry: geometry, Attributes: attributes}
}
