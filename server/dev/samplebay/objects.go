package samplebay

import (
	"fmt"

	"github.com/paulmach/orb"

	"leadline/server/internal/enc"
)

func newNamedFeature(class string, geometry orb.Geometry, name string) enc.Feature {
	return newFeature(class, geometry, enc.Attributes{"OBJNAM": name})
}

// buildDiamond returns an area that reaches radiusM from center.
func buildDiamond(center orb.Point, radiusM float64) orb.Polygon {
	x, y := center[0], center[1]
	return orb.Polygon{{{x - radiusM, y}, {x, y + radiusM}, {x + radiusM, y}, {x, y - radiusM}, {x - radiusM, y}}}
}

func listNames() []enc.Feature {
	features := []enc.Feature{
		newNamedFeature("SEAARE", buildDiamond(orb.Point{350, -200}, 1100), "Sample Bay"),
		newNamedFeature("SEAARE", orb.Point{-1450, 420}, "Sample Harbor"),
		newNamedFeature("SEAARE", orb.Point{-1480, -1950}, "Heron Gut"),
		newNamedFeature("LNDRGN", orb.Point{720, 2000}, "Lantern Head"),
		newNamedFeature("LNDRGN", findShore(orb.Point{-2400, -2400}, orb.Point{-2400, -1350}), "Driftwood Beach"),
		newNamedFeature("BUAARE", orb.Point{-2400, 150}, "Sampleton"),
		newNamedFeature("BUAARE", orb.Point{-700, 2600}, "North Village"),
	}
	for _, form := range seabedForms {
		if form.name != "" {
			features = append(features, newNamedFeature("SEAARE", buildDiamond(form.center, form.radiusYM), form.name))
		}
	}
	return features
}

func newLight(position orb.Point, colorCode, periodS string) enc.Feature {
	return newFeature("LIGHTS", position, enc.Attributes{"LITCHR": "2", "COLOUR": colorCode, "SIGGRP": "(1)", "SIGPER": periodS})
}

// listAids marks the way in from the sea: odd green cans to port, even red nuns to starboard.
func listAids() []enc.Feature {
	safeWater, lighthouse := orb.Point{3600, -700}, findShore(orb.Point{1000, 1200}, orb.Point{650, 2250})
	features := []enc.Feature{
		newFeature("BOYSAW", safeWater, enc.Attributes{"OBJNAM": "Sample Bay Lighted Whistle Buoy SB", "BOYSHP": "4", "COLOUR": "3,1"}),
		newFeature("LIGHTS", safeWater, enc.Attributes{"LITCHR": "12", "COLOUR": "1", "SIGGRP": "(A)", "SIGPER": "8"}),
		newFeature("FOGSIG", safeWater, enc.Attributes{"CATFOG": "8"}),
		newNamedFeature("LNDMRK", lighthouse, "Lantern Head Light"),
		newFeature("LIGHTS", lighthouse, enc.Attributes{
			"LITCHR": "2", "COLOUR": "1", "SIGGRP": "(2)", "SIGPER": "10", "VALNMR": "14", "HEIGHT": "24",
		}),
		newFeature("BCNSPP", orb.Point{-100, 780}, enc.Attributes{"OBJNAM": "Halfway Shoal Daybeacon", "BCNSHP": "1", "COLOUR": "1"}),
		newFeature("BOYISD", orb.Point{620, -2050}, enc.Attributes{"OBJNAM": "Striper Ledge Buoy DS", "BOYSHP": "4", "COLOUR": "2,3,2"}),
	}
	positions := []orb.Point{{2300, -650}, {2350, -150}, {900, -380}, {950, 50}}
	for _, fraction := range []float64{1, 0.62, 0.25} {
		positions = append(positions, dredgedChannel.getOffsetPosition(fraction, -85), dredgedChannel.getOffsetPosition(fraction, 85))
	}
	for index, position := range positions {
		attributes := enc.Attributes{"CATLAM": "1", "BOYSHP": "2", "COLOUR": "4"}
		if index%2 == 1 {
			attributes = enc.Attributes{"CATLAM": "2", "BOYSHP": "1", "COLOUR": "3"}
		}
		attributes["OBJNAM"] = fmt.Sprintf("Sample Harbor Channel Buoy %d", index+1)
		features = append(features, newFeature("BOYLAT", position, attributes))
		if isLighted := index < 2 || index == 4; isLighted {
			features = append(features, newLight(position, attributes["COLOUR"], "4"))
		}
	}
	return features
}

func listHazards() []enc.Feature {
	features := []enc.Feature{
		newFeature("WRECKS", orb.Point{1750, 250}, enc.Attributes{"OBJNAM": "Sample Schooner", "CATWRK": "2", "WATLEV": "3", "VALSOU": "8.2"}),
		newFeature("WRECKS", orb.Point{3900, -1700}, enc.Attributes{"CATWRK": "1", "WATLEV": "3"}),
		newFeature("WRECKS", orb.Point{-750, 1150}, enc.Attributes{"CATWRK": "5", "WATLEV": "4"}),
		newFeature("OBSTRN", buildDiamond(orb.Point{1600, -2500}, 140), enc.Attributes{"CATOBS": "5", "WATLEV": "3", "VALSOU": "15.2"}),
		newFeature("OBSTRN", orb.Point{-700, -650}, enc.Attributes{"WATLEV": "3", "INFORM": "Submerged piles"}),
		newFeature("UWTROC", orb.Point{330, -1830}, enc.Attributes{"WATLEV": "3", "VALSOU": "0.9"}),
		newFeature("UWTROC", orb.Point{480, 380}, enc.Attributes{"WATLEV": "5", "OBJNAM": "Seal Rock"}),
	}
	for _, position := range []orb.Point{{1300, 950}, {1880, -1330}, {2380, -1560}, {1150, 1650}, {-250, -1750}} {
		features = append(features, newFeature("UWTROC", position, enc.Attributes{"WATLEV": "4"}))
	}
	for _, bottom := range []struct {
		position orb.Point
		nature   string
	}{
		{orb.Point{450, -1760}, "9"}, {orb.Point{2830, 560}, "9"}, {orb.Point{3150, -2400}, "6"}, {orb.Point{450, -2950}, "4,17"},
		{orb.Point{-50, -620}, "1"}, {orb.Point{-1100, 1300}, "1"}, {orb.Point{-180, 560}, "4"},
	} {
		features = append(features, newFeature("SBDARE", bottom.position, enc.Attributes{"NATSUR": bottom.nature}))
	}
	return features
}

func listShoreFeatures() []enc.Feature {
	findHarborShore := func(y float64) orb.Point { return findShore(orb.Point{-1400, y}, orb.Point{-2800, y}) }
	buildPier := func(shore orb.Point, lengthM float64) orb.LineString {
		return orb.LineString{shore, {shore[0] + lengthM, shore[1]}}
	}
	marina, fuelDock, span := findHarborShore(270), findHarborShore(-40), bridgeChannel.getOffsetPosition(0.5, 0)
	coveRamp := findShore(orb.Point{-700, 1400}, orb.Point{-700, 2600})
	return []enc.Feature{
		newFeature("BRIDGE", orb.LineString{findShore(span, orb.Point{-2450, -1350}), findShore(span, orb.Point{-830, -1560})}, enc.Attributes{
			"OBJNAM": "Heron Gut Bridge", "CATBRG": "1", "VERCLR": "3", "HORCLR": "24",
		}),
		newFeature("SLCONS", buildPier(marina, 90), enc.Attributes{"CATSLC": "4"}),
		newFeature("SLCONS", buildPier(findHarborShore(320), 70), enc.Attributes{"CATSLC": "4"}),
		newFeature("SLCONS", buildPier(fuelDock, 60), enc.Attributes{"CATSLC": "4"}),
		newFeature("SLCONS", buildPier(findHarborShore(-330), 20), enc.Attributes{"CATSLC": "12", "OBJNAM": "Sampleton Town Ramp"}),
		newFeature("SLCONS", orb.LineString{coveRamp, {coveRamp[0], coveRamp[1] - 20}}, enc.Attributes{"CATSLC": "12"}),
		newFeature("HRBFAC", marina, enc.Attributes{"CATHAF": "5", "OBJNAM": "Sample Marina", "INFORM": "Transient slips; call on VHF 9"}),
		newFeature("SMCFAC", fuelDock, enc.Attributes{"CATSCF": "13,12,26", "OBJNAM": "Sample Fuel Dock"}),
		newFeature("SMCFAC", orb.Point{-2200, 620}, enc.Attributes{"CATSCF": "8,9", "OBJNAM": "Sample Bait & Tackle"}),
		newFeature("SMCFAC", findShore(orb.Point{-830, -900}, orb.Point{-830, -1560}), enc.Attributes{"CATSCF": "26"}),
		newFeature("ACHARE", buildDiamond(orb.Point{-900, 450}, 220), nil),
	}
}
