package portrayal

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"leadline/server/internal/chart/vectortile"
	"leadline/server/internal/enc"
)

// The LITCHR and COLOUR values as paper charts abbreviate them.
var (
	rhythmLabels = map[int]string{
		1: "F", 2: "Fl", 3: "LFl", 4: "Q", 5: "VQ", 6: "UQ", 7: "Iso", 8: "Oc", 9: "IQ", 10: "IVQ", 11: "IUQ", 12: "Mo",
		13: "FFl", 14: "Fl+LFl", 15: "OcFl", 16: "FLFl", 17: "AlOc", 18: "AlLFl", 19: "AlFl", 20: "Al",
		25: "Q+LFl", 26: "VQ+LFl", 27: "UQ+LFl", 28: "Al", 29: "AlFFl",
	}
	lightColorLabels = map[int]string{1: "W", 3: "R", 4: "G", 5: "Bu", 6: "Y", 9: "Am", 10: "Vi", 11: "Or"}
)

func isNavigationLight(attributes enc.Attributes) bool {
	const airObstruction, fogDetector, floodlight, emergency = 6, 7, 8, 17
	return !attributes.HasCode("CATLIT", airObstruction, fogDetector, floodlight, emergency)
}

// describeLights sets the light properties from the light with the longest range.
// The other sectors of that light add their colours to the characteristic.
func describeLights(lights []enc.Attributes, properties vectortile.Properties) {
	main := slices.MaxFunc(lights, func(a, b enc.Attributes) int {
		rangeA, _ := a.GetFloat("VALNMR")
		rangeB, _ := b.GetFloat("VALNMR")
		return cmp.Compare(rangeA, rangeB)
	})
	var colorCodes []int
	for _, light := range lights {
		if light["LITCHR"] == main["LITCHR"] && light["SIGPER"] == main["SIGPER"] {
			colorCodes = append(colorCodes, light.GetCodes("COLOUR")...)
		}
	}
	slices.Sort(colorCodes)
	properties["light"] = formatCharacteristic(main, slices.Compact(colorCodes))
	properties["lightColor"] = colorNames[main.GetCode("COLOUR")]
	properties["lightRangeNm"], properties["lightHeightM"] = getNumber(main, "VALNMR"), getNumber(main, "HEIGHT")
}

// formatCharacteristic returns text such as "Fl(2) G 6s". As on paper charts, white alone is not stated.
func formatCharacteristic(light enc.Attributes, colorCodes []int) string {
	group := strings.NewReplacer("(1)", "", "()", "").Replace(light["SIGGRP"])
	var colors, period string
	for _, code := range colorCodes {
		colors += lightColorLabels[code]
	}
	if colors == "W" {
		colors = ""
	}
	if periodS, isKnown := light.GetFloat("SIGPER"); isKnown {
		period = strconv.FormatFloat(periodS, 'f', -1, 64) + "s"
	}
	return strings.Join(strings.Fields(rhythmLabels[light.GetCode("LITCHR")]+group+" "+colors+" "+period), " ")
}
