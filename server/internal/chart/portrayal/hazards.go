package portrayal

import (
	"cmp"

	"github.com/paulmach/orb"

	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/chart/vectortile"
	"leadline/server/internal/enc"
)

// dangerousDepthM is the depth down to which charts draw a danger line.
const dangerousDepthM = 20

var (
	hazardKinds = map[string]string{
		"UWTROC": "rock", "WRECKS": "wreck", "OBSTRN": "obstruction", "FSHFAC": "fish_trap", "MARCUL": "marine_farm",
	}
	// obstructionKinds maps CATOBS.
	obstructionKinds = map[int]string{5: "fish_haven", 6: "foul", 7: "foul"}
)

func (p *cellPortrayal) addHazards() {
	dryingArea := p.buildDryingArea()
	for _, feature := range p.selectFeatures("WRECKS", "OBSTRN", "UWTROC", "FSHFAC", "MARCUL") {
		attributes := feature.Attributes
		properties := vectortile.Properties{
			"kind":   cmp.Or(obstructionKinds[attributes.GetCode("CATOBS")], hazardKinds[feature.Class]),
			"depthM": getNumber(attributes, "VALSOU"), "waterLevel": getWaterLevel(attributes), "isDangerous": isDangerous(feature),
			"name": attributes["OBJNAM"], "info": attributes["INFORM"],
		}
		position, minZoom := overlay.FindLabelPoint(feature.Geometry), p.detailZoom-1
		// A hazard on ground that dries adds no danger to it, and hundreds of them hide the shore.
		if dryingArea.Contains(position) {
			minZoom = p.detailZoom + 1
		}
		p.addFeature("hazards", minZoom, position, properties)
		if !isPoint(feature) {
			p.addFeature("hazard_areas", p.detailZoom-2, feature.Geometry, properties)
		}
	}
}

func (p *cellPortrayal) buildDryingArea() *overlay.Area {
	var polygons orb.MultiPolygon
	for _, feature := range p.byClass["DEPARE"] {
		if maxDepthM, isKnown := feature.Attributes.GetFloat("DRVAL2"); isKnown && maxDepthM <= 0 {
			polygons = append(polygons, overlay.GetPolygons(feature.Geometry)...)
		}
	}
	return overlay.NewArea(polygons)
}

func isDangerous(feature enc.Feature) bool {
	const nonDangerousWreck = 1
	if depthM, isKnown := feature.Attributes.GetFloat("VALSOU"); isKnown {
		return depthM <= dangerousDepthM
	}
	return !feature.Attributes.HasCode("CATWRK", nonDangerousWreck)
}
