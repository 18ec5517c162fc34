package portrayal

import (
	"cmp"

	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/chart/vectortile"
	"leadline/server/internal/enc"
)

const minLandCoverZoom = 9

func (p *cellPortrayal) addLand() {
	const marsh, swamp = 2, 12
	for _, feature := range p.byClass["LNDARE"] {
		if isArea(feature) {
			p.addFeature("land", 0, feature.Geometry, nil)
		} else if isPoint(feature) {
			p.addFeature("land", p.detailZoom-1, feature.Geometry, nil)
		}
	}
	p.addFeature("coastline", 0, p.traceOutline(p.byClass["LNDARE"]), nil)
	for _, feature := range p.selectFeatures("BUAARE", "LNDRGN", "LAKARE", "RIVERS", "CANALS", "DOCARE", "LOKBSN") {
		kind := "inland_water"
		switch {
		case !isArea(feature), feature.Class == "LNDRGN" && !feature.Attributes.HasCode("CATLND", marsh, swamp):
			continue
		case feature.Class == "LNDRGN":
			kind = "marsh"
		case feature.Class == "BUAARE":
			kind = "built_up"
		}
		p.addFeature("land_cover", minLandCoverZoom, feature.Geometry, vectortile.Properties{"kind": kind})
	}
}

var zoneClasses = []struct{ class, kind string }{
	{"RESARE", "restricted"}, {"ACHARE", "anchorage"}, {"CBLARE", "cable"}, {"PIPARE", "pipeline"},
	{"DMPGRD", "dumping"}, {"MIPARE", "military"}, {"TSEZNE", "traffic_separation"},
}

func (p *cellPortrayal) addZones() {
	for _, zone := range zoneClasses {
		p.addFeature("zones", p.detailZoom-2, p.traceOutline(p.byClass[zone.class]), vectortile.Properties{"kind": zone.kind})
	}
}

var (
	structureClasses = []struct{ class, kind string }{
		{"SLCONS", "pier"}, {"PONTON", "pontoon"}, {"DAMCON", "dam"}, {"GATCON", "gate"}, {"CAUSWY", "causeway"},
		{"FLODOC", "dock"}, {"DRYDOC", "dock"}, {"HULKES", "hulk"}, {"PYLONS", "pylon"}, {"PILPNT", "pile"},
		{"MORFAC", "pile"}, {"OFSPLF", "platform"},
	}
	// shoreConstructionKinds maps CATSLC.
	shoreConstructionKinds = map[int]string{
		1: "breakwater", 2: "breakwater", 3: "breakwater", 7: "breakwater",
		8: "seawall", 9: "seawall", 10: "seawall", 12: "ramp", 13: "ramp",
	}
)

func (p *cellPortrayal) addStructures() {
	for _, structure := range structureClasses {
		for _, feature := range p.byClass[structure.class] {
			if isMooringBuoy(feature) {
				continue
			}
			minZoom := p.detailZoom - 1
			if isPoint(feature) && feature.Class != "OFSPLF" {
				minZoom = p.detailZoom + 1
			}
			p.addFeature("structures", minZoom, feature.Geometry, vectortile.Properties{
				"kind":       cmp.Or(shoreConstructionKinds[feature.Attributes.GetCode("CATSLC")], structure.kind),
				"waterLevel": getWaterLevel(feature.Attributes),
			})
		}
	}
}

var bridgeKinds = map[string]string{"BRIDGE": "bridge", "CBLOHD": "cable", "PIPOHD": "pipe", "CONVYR": "conveyor"}

func (p *cellPortrayal) addBridges() {
	for _, feature := range p.selectFeatures("BRIDGE", "CBLOHD", "PIPOHD", "CONVYR") {
		properties := describeBridge(feature)
		hasLabel := properties["clearanceM"] != nil || properties["name"] != ""
		p.addFeature("bridges", p.detailZoom-2, feature.Geometry, properties)
		if hasLabel && !isPoint(feature) {
			p.addFeature("bridges", p.detailZoom-1, overlay.FindLabelPoint(feature.Geometry), properties)
		}
	}
}

func describeBridge(feature enc.Feature) vectortile.Properties {
	const opening, swing, lifting, bascule, draw = 2, 3, 4, 5, 7
	attributes := feature.Attributes
	return vectortile.Properties{
		"kind": bridgeKinds[feature.Class], "name": attributes["OBJNAM"], "info": attributes["INFORM"],
		"isOpening":            attributes.HasCode("CATBRG", opening, swing, lifting, bascule, draw),
		"clearanceM":           getNumber(attributes, "VERCSA", "VERCCL", "VERCLR"),
		"openClearanceM":       getNumber(attributes, "VERCOP"),
		"horizontalClearanceM": getNumber(attributes, "HORCLR"),
	}
}
