package place

import (
	"cmp"
	"maps"
	"math"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/chart/vectortile"
	"leadline/server/internal/enc"
)

const (
	minNameZoom = 6
	maxNameZoom = 14
	// MinTownZoom leaves the lower zooms to the towns of the world overview.
	MinTownZoom = 9
	// minLabeledSizePx is the size from which an area is labelled.
	minLabeledSizePx = 26
	// Before ledgeZoom, water needs minWideWaterSizePx, so that the names of small waters do not hide the coast.
	ledgeZoom          = 11
	minWideWaterSizePx = 60
	// maxLabelLength sets apart the descriptions that some cells hold in place of a name.
	maxLabelLength = 36
	// minHiddenSizeM is the size from which a name is kept although only hidden cells hold it.
	// They may place a smaller feature kilometres away from where the visible cell shows it.
	minHiddenSizeM = 5000
	// Two occurrences of a name are one place within the larger of these distances: on the ground, and on the chart.
	minSameNameDistanceM   = 1000
	sameNameChartDistanceM = 0.01
)

var nameKinds = map[string]Kind{
	"SEAARE": Water, "RIVERS": Water, "LAKARE": Water, "CANALS": Water, "LNDARE": Island, "LNDRGN": Land, "BUAARE": Town,
}

// nameOccurrence is one named feature of one cell.
type nameOccurrence struct {
	Place
	// reach encloses the other occurrences that are the same place.
	reach     orb.Bound
	bounds    orb.Bound
	isVisible bool
	scale     int
}

func (o nameOccurrence) getSizeM() float64 { return getDistanceM(o.bounds.Min, o.bounds.Max) }

func (o nameOccurrence) isReliable() bool {
	return o.isVisible || o.Kind == Town || o.getSizeM() >= minHiddenSizeM
}

// findNames includes the features that a more detailed cell hides: a name on a small-scale chart is an important one.
func findNames(cell *quilt.Cell, features []enc.Feature) []nameOccurrence {
	var occurrences []nameOccurrence
	for _, feature := range features {
		kind, name := nameKinds[feature.Class], feature.Attributes["OBJNAM"]
		if kind == "" || name == "" {
			continue
		}
		position, bounds := overlay.FindLabelPoint(feature.Geometry), feature.Geometry.Bound()
		if math.Abs(position.Lon()) > 180 {
			continue
		}
		named := Place{Kind: kind, Name: name, Position: position}
		named.MinZoom = max(minNameZoom, int(math.Round(findLabelZoom(named, bounds, cell.Scale))))
		occurrences = append(occurrences, nameOccurrence{
			Place:  named,
			reach:  geo.BoundPad(bounds, max(minSameNameDistanceM, sameNameChartDistanceM*float64(cell.Scale))),
			bounds: bounds, isVisible: cell.IsVisibleAt(position), scale: cell.Scale,
		})
	}
	return occurrences
}

// findLabelZoom returns the zoom at which a feature is large enough for its name, or its cell has about its own scale.
func findLabelZoom(named Place, bounds orb.Bound, scale int) float64 {
	scaleZoom := min(vectortile.GetScaleZoom(scale, named.Position.Lat()), maxNameZoom-1)
	sizeZoom := vectortile.GetSizeZoom(bounds, minLabeledSizePx)
	switch {
	case len(named.Name) > maxLabelLength, strings.Contains(named.Name, "Anchorage Area"):
		return maxNameZoom
	case named.Kind == Town:
		return max(MinTownZoom, scaleZoom-1)
	case named.Kind == Water && sizeZoom < ledgeZoom:
		sizeZoom = min(ledgeZoom, vectortile.GetSizeZoom(bounds, minWideWaterSizePx))
	}
	return min(scaleZoom+0.5, sizeZoom)
}

// mergeNames returns one place for each group of nearby occurrences of a name.
func mergeNames(occurrences []nameOccurrence) []Place {
	groupsByName := map[string][][]nameOccurrence{}
	for _, occurrence := range occurrences {
		key := normalizeText(occurrence.Name)
		joined := []nameOccurrence{occurrence}
		var otherGroups [][]nameOccurrence
		for _, group := range groupsByName[key] {
			// A point joins one group only, so that it cannot fuse two places that a detailed cell tells apart.
			canJoin := len(joined) == 1 || occurrence.bounds.Min != occurrence.bounds.Max
			if canJoin && slices.ContainsFunc(group, func(member nameOccurrence) bool { return occurrence.reach.Intersects(member.bounds) }) {
				joined = append(joined, group...)
			} else {
				otherGroups = append(otherGroups, group)
			}
		}
		groupsByName[key] = append(otherGroups, joined)
	}
	var places []Place
	for _, key := range slices.Sorted(maps.Keys(groupsByName)) {
		for _, group := range groupsByName[key] {
			if slices.ContainsFunc(group, nameOccurrence.isReliable) {
				places = append(places, classifyName(chooseOccurrence(group), key))
			}
		}
	}
	return places
}

// chooseOccurrence labels the largest visible occurrence, from the lowest zoom of any.
func chooseOccurrence(group []nameOccurrence) Place {
	getVisibleSize := func(occurrence nameOccurrence) float64 {
		if !occurrence.isVisible {
			return -1
		}
		return occurrence.getSizeM()
	}
	chosen := slices.MaxFunc(group, func(a, b nameOccurrence) int {
		return cmp.Or(cmp.Compare(getVisibleSize(a), getVisibleSize(b)), cmp.Compare(b.scale, a.scale))
	}).Place
	for _, occurrence := range group {
		chosen.MinZoom = min(chosen.MinZoom, occurrence.MinZoom)
		if chosen.Kind == Land && occurrence.Kind != Water {
			chosen.Kind = occurrence.Kind
		}
	}
	return chosen
}

// classifyName recognises beaches, islands and small harbours, which cells mark by name alone.
func classifyName(named Place, normalizedName string) Place {
	switch lastWord := normalizedName[strings.LastIndex(normalizedName, " ")+1:]; {
	case named.Kind == Land && lastWord == "beach":
		named.Kind = Beach
	case named.Kind == Land && (lastWord == "island" || lastWord == "key"):
		named.Kind = Island
	case named.Kind == Water && lastWord == "harbor" && named.MinZoom >= POIZoom-1:
		named.Kind = Harbour
	}
	return named
}
