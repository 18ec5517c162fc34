package portrayal

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/chart/vectortile"
)

const (
	minContourZoom = 8
	// minContourSizePx keeps the contours around small shoals from cluttering low zooms.
	minContourSizePx = 10
	// noShallowerContourM is below every safety depth.
	noShallowerContourM = -1000.0
	minSoundingZoom     = 9
	soundingSpacingPx   = 26
)

var depthAreaKinds = map[string]string{"DEPARE": "depth", "DRGARE": "dredged", "UNSARE": "unsurveyed"}

func (p *cellPortrayal) addDepthAreas() {
	for _, feature := range p.selectFeatures("DEPARE", "DRGARE", "UNSARE") {
		if isArea(feature) {
			p.addFeature("depth_areas", 0, feature.Geometry, vectortile.Properties{
				"kind": depthAreaKinds[feature.Class],
				"minM": getNumber(feature.Attributes, "DRVAL1"), "maxM": getNumber(feature.Attributes, "DRVAL2"),
			})
		}
	}
}

func (p *cellPortrayal) addContours() {
	depthsM := []float64{noShallowerContourM}
	for _, feature := range p.byClass["DEPCNT"] {
		if depthM, isKnown := feature.Attributes.GetFloat("VALDCO"); isKnown {
			depthsM = append(depthsM, depthM)
		}
	}
	slices.Sort(depthsM)
	for _, feature := range p.byClass["DEPCNT"] {
		depthM, isKnown := feature.Attributes.GetFloat("VALDCO")
		if !isKnown {
			continue
		}
		index, _ := slices.BinarySearch(depthsM, depthM)
		sizeZoom := min(vectortile.GetSizeZoom(feature.Geometry.Bound(), minContourSizePx), float64(p.detailZoom))
		minZoom := max(minContourZoom, p.detailZoom-3, int(sizeZoom))
		p.addFeature("contours", minZoom, feature.Geometry, vectortile.Properties{"depthM": depthM, "shallowerM": depthsM[max(0, index-1)]})
	}
}

type sounding struct {
	position, worldPosition orb.Point
	depthM                  float64
	minZoom                 int
}

func (p *cellPortrayal) addSoundings() {
	var soundings []sounding
	for _, feature := range p.byClass["SOUNDG"] {
		points, _ := feature.Geometry.(orb.MultiPoint)
		for index, point := range points {
			soundings = append(soundings, sounding{
				position: point, worldPosition: vectortile.Project(point), depthM: feature.SoundingDepthsM[index], minZoom: p.lastZoom,
			})
		}
	}
	slices.SortStableFunc(soundings, func(a, b sounding) int { return cmp.Compare(a.depthM, b.depthM) })
	for zoom := p.lastZoom - 1; zoom >= minSoundingZoom; zoom-- {
		thinSoundings(soundings, zoom)
	}
	for _, current := range soundings {
		p.addFeature("soundings", current.minZoom, current.position, vectortile.Properties{"depthM": current.depthM})
	}
}

// thinSoundings shows at zoom each sounding of the next zoom that has no shallower one shown within soundingSpacingPx.
// soundings is ordered shallowest first.
func thinSoundings(soundings []sounding, zoom int) {
	spacing := math.Ldexp(soundingSpacingPx, -zoom) / vectortile.TileSizePx
	shownByGridCell := map[[2]int][]orb.Point{}
	for index := range soundings {
		candidate := &soundings[index]
		if candidate.minZoom > zoom+1 {
			continue
		}
		column, row := int(candidate.worldPosition[0]/spacing), int(candidate.worldPosition[1]/spacing)
		isCrowded := false
		for neighbor := 0; neighbor < 9 && !isCrowded; neighbor++ {
			isCrowded = slices.ContainsFunc(shownByGridCell[[2]int{column + neighbor%3 - 1, row + neighbor/3 - 1}], func(shown orb.Point) bool {
				return planar.Distance(shown, candidate.worldPosition) < spacing
			})
		}
		if !isCrowded {
			candidate.minZoom = zoom
			shownByGridCell[[2]int{column, row}] = append(shownByGridCell[[2]int{column, row}], candidate.worldPosition)
		}
	}
}

// The NATSUR and NATQUA values, in words and as paper charts abbreviate them.
var (
	surfaceNames = map[int]string{
		1: "mud", 2: "clay", 3: "silt", 4: "sand", 5: "stones", 6: "gravel", 7: "pebbles", 8: "cobbles",
		9: "rock", 11: "lava", 14: "coral", 17: "shells", 18: "boulders",
	}
	surfaceLabels = map[int]string{
		1: "M", 2: "Cy", 3: "Si", 4: "S", 5: "St", 6: "G", 7: "P", 8: "Cb", 9: "R", 11: "Lv", 14: "Co", 17: "Sh", 18: "Bo",
	}
	qualityNames  = map[int]string{5: "sticky", 6: "soft", 7: "stiff", 10: "hard"}
	qualityLabels = map[int]string{5: "sy", 6: "so", 7: "sf", 10: "h"}
)

func (p *cellPortrayal) addSeabed() {
	for _, feature := range p.selectFeatures("SBDARE", "WEDKLP") {
		names, labels := getNames(feature.Attributes, "NATSUR", surfaceNames), getNames(feature.Attributes, "NATSUR", surfaceLabels)
		if feature.Class == "WEDKLP" {
			names, labels = []string{"weed"}, []string{"Wd"}
		} else if names == nil {
			names, labels = getNames(feature.Attributes, "NATQUA", qualityNames), getNames(feature.Attributes, "NATQUA", qualityLabels)
		}
		if names != nil {
			p.addFeature("seabed", p.detailZoom, overlay.FindLabelPoint(feature.Geometry), vectortile.Properties{
				"nature": strings.Join(names, ", "), "label": strings.Join(labels, " "),
			})
		}
	}
}
