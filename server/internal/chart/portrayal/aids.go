package portrayal

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"leadline/server/internal/chart/vectortile"
	"leadline/server/internal/enc"
)

const (
	majorLightRangeNm = 10
	majorLightZoom    = 8
)

var (
	colorNames = map[int]string{
		1: "white", 2: "black", 3: "red", 4: "green", 5: "blue", 6: "yellow", 7: "grey", 8: "brown",
		9: "amber", 10: "violet", 11: "orange", 12: "magenta", 13: "pink",
	}
	buoyShapes       = map[int]string{1: "cone", 2: "can", 3: "sphere", 4: "pillar", 5: "spar", 6: "barrel", 7: "super", 8: "spar"}
	beaconShapes     = map[int]string{1: "stake", 2: "stake", 3: "tower", 4: "lattice", 5: "pile", 6: "cairn", 7: "pile"}
	daymarkShapes    = map[int]string{19: "square", 24: "triangle"}
	lateralPurposes  = map[int]string{1: "port", 2: "starboard", 3: "preferred_starboard", 4: "preferred_port"}
	cardinalPurposes = map[int]string{1: "north", 2: "east", 3: "south", 4: "west"}
	// classPurposes maps the last three letters of a buoy or beacon class.
	classPurposes = map[string]string{"ISD": "isolated_danger", "SAW": "safe_water", "SPP": "special"}
	fogSignals    = map[int]string{3: "siren", 7: "bell", 8: "whistle", 9: "gong", 10: "horn"}
	// aidNumberPattern matches the designation that ends a name, such as "4", "10A" or "PR".
	aidNumberPattern = regexp.MustCompile(`[ "](\d{1,3}[A-Z]{0,3}|[A-Z]{1,3}\d{0,2})"?$`)
)

// aid is a mark and the equipment at its position. The mark of a light that stands alone is that light.
type aid struct {
	mark               enc.Feature
	lights             []enc.Attributes
	daymark, fogSignal enc.Attributes
	// structureName is the name of the tower or platform that carries a light.
	structureName string
}

func isMooringBuoy(feature enc.Feature) bool {
	const mooringBuoy = 7
	return isPoint(feature) && feature.Attributes.HasCode("CATMOR", mooringBuoy)
}

func (p *cellPortrayal) addAids() {
	for _, current := range p.groupAids() {
		properties, minZoom := current.describe(), p.detailZoom-1
		if rangeNm, _ := properties["lightRangeNm"].(float64); rangeNm >= majorLightRangeNm {
			minZoom = min(minZoom, majorLightZoom)
		} else if properties["kind"] == "mooring" || properties["purpose"] == "special" {
			minZoom = p.detailZoom
		}
		p.addFeature("aids", minZoom, current.mark.Geometry, properties)
	}
}

func (p *cellPortrayal) groupAids() []*aid {
	var aids []*aid
	byPosition := map[orb.Point]*aid{}
	for _, feature := range p.selectFeatures(
		"BOYLAT", "BOYCAR", "BOYISD", "BOYSAW", "BOYSPP", "BOYINB", "LITFLT", "LITVES", "BCNLAT", "BCNCAR", "BCNISD", "BCNSAW", "BCNSPP",
		"MORFAC", "DAYMAR", "LIGHTS", "FOGSIG", "LNDMRK", "OFSPLF", "PILPNT",
	) {
		position, isAtPoint := feature.Geometry.(orb.Point)
		if !isAtPoint || feature.Class == "MORFAC" && !isMooringBuoy(feature) || feature.Class == "LIGHTS" && !isNavigationLight(feature.Attributes) {
			continue
		}
		current := byPosition[position]
		if current == nil {
			if slices.Contains([]string{"FOGSIG", "LNDMRK", "OFSPLF", "PILPNT"}, feature.Class) {
				continue
			}
			current = &aid{mark: feature}
			byPosition[position], aids = current, append(aids, current)
		}
		switch feature.Class {
		case "LIGHTS":
			current.lights = append(current.lights, feature.Attributes)
		case "DAYMAR":
			current.daymark = feature.Attributes
		case "FOGSIG":
			current.fogSignal = feature.Attributes
		default:
			current.structureName = cmp.Or(current.structureName, feature.Attributes["OBJNAM"])
		}
	}
	return aids
}

func (a *aid) describe() vectortile.Properties {
	attributes, class := a.mark.Attributes, a.mark.Class
	name := cmp.Or(attributes["OBJNAM"], a.structureName)
	properties := vectortile.Properties{
		"kind": "buoy", "name": name, "info": attributes["INFORM"], "shape": buoyShapes[attributes.GetCode("BOYSHP")],
		"purpose": cmp.Or(lateralPurposes[attributes.GetCode("CATLAM")], cardinalPurposes[attributes.GetCode("CATCAM")], classPurposes[class[3:]]),
	}
	colors := getNames(attributes, "COLOUR", colorNames)
	switch {
	case class == "LIGHTS":
		properties["kind"] = "light"
	case class == "MORFAC":
		properties["kind"] = "mooring"
	case class == "DAYMAR" || strings.HasPrefix(class, "BCN"):
		properties["kind"] = "beacon"
		properties["shape"] = cmp.Or(daymarkShapes[a.daymark.GetCode("TOPSHP")], beaconShapes[attributes.GetCode("BCNSHP")])
		if daymarkColors := getNames(a.daymark, "COLOUR", colorNames); daymarkColors != nil {
			colors = daymarkColors
		}
	}
	if colors != nil {
		properties["colors"], properties["color"] = strings.Join(slices.Compact(colors), ","), colors[0]
	}
	if match := aidNumberPattern.FindStringSubmatch(name); match != nil {
		properties["label"] = match[1]
	}
	if a.fogSignal != nil {
		properties["fogSignal"] = cmp.Or(fogSignals[a.fogSignal.GetCode("CATFOG")], "other")
	}
	if a.lights != nil {
		describeLights(a.lights, properties)
	}
	return properties
}
