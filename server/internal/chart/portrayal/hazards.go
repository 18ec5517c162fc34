package portrayal

import (
	"cmp"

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
	for _, feature := range p.selectFeatures("WRECKS", "OBSTRN", "UWTROC", "FSHFAC", "MARCUL") {
		attributes := feature.Attributes
		properties := vectortile.Properties{
			"kind":   cmp.Or(obstructionKinds[attributes.GetCode("CATOBS")], hazardKinds[feature.Class]),
			"depthM": getNumber(attributes, "VALSOU"), "waterLevel": getWaterLevel(attributes), "isDangerous": isDangerous(feature),
			"name": attributes["OBJNAM"], "info": attributes["INFORM"],
		}
		minZoom := p.detailZoom - 1
		if feature.Class == "WRECKS" {
			minZoom--
		}
		p.addFeature("hazards", minZoom, overlay.FindLabelPoint(feature.Geometry), properties)
		if !isPoint(feature) {
			p.addFeature("hazard_areas", p.detailZoom-2, feature.Geometry, properties)
		}
	}
}

func isDangerous(feature enc.Feature) bool {
	const nonDangerousWreck = 1
	if depthM, isKnown := feature.Attributes.GetFloat("VALSOU"); isKnown {
		return depthM <= dangerousDepthM
	}
	return !feature.Attributes.HasCode("CATWRK", nonDangerousWreck)
}
