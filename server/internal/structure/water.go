package structure

import (
	"cmp"
	"regexp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"leadline/server/internal/enc"
)

const (
	// waterPaddingM extends a water's charted outline to the ramps on its shores.
	waterPaddingM = 500
	// minWaterRadiusM gives an extent to a water that is charted as a point or as a small label area.
	minWaterRadiusM = 1500
	// sameWaterDistanceM is the gap up to which two areas of one name are the same water.
	sameWaterDistanceM = 15_000
)

var waterNamePattern = regexp.MustCompile(`^Lake \w+$|\b(Bay|Harbou?r|Sound|Inlet|Lagoon|River|Roads)$`)

// Water is a named bay, harbour or river. Bound is in longitude and latitude.
type Water struct {
	Name  string    `json:"name"`
	Bound orb.Bound `json:"bound"`
}

// ReadWaters returns the named waters among the features of a cell. Pass the result for all cells to MergeWaters.
func ReadWaters(features []enc.Feature) []Water {
	var waters []Water
	for _, feature := range features {
		name := feature.Attributes["OBJNAM"]
		if feature.Class == "SEAARE" && waterNamePattern.MatchString(name) {
			bound := feature.Geometry.Bound()
			bound = geo.BoundPad(bound, waterPaddingM).Union(geo.NewBoundAroundPoint(bound.Center(), minWaterRadiusM))
			waters = append(waters, Water{Name: name, Bound: bound})
		}
	}
	return waters
}

// MergeWaters joins the parts of each water, which cell borders split, and sorts the result by name.
func MergeWaters(parts []Water) []Water {
	slices.SortFunc(parts, func(a, b Water) int {
		return cmp.Or(cmp.Compare(a.Name, b.Name), cmp.Compare(a.Bound.Min[0], b.Bound.Min[0]), cmp.Compare(a.Bound.Min[1], b.Bound.Min[1]))
	})
	merged := []Water{}
	firstOfName := 0
	for _, part := range parts {
		if len(merged) > 0 && merged[firstOfName].Name != part.Name {
			firstOfName = len(merged)
		}
		namesakes := merged[firstOfName:]
		reach := geo.BoundPad(part.Bound, sameWaterDistanceM)
		if index := slices.IndexFunc(namesakes, func(water Water) bool { return water.Bound.Intersects(reach) }); index >= 0 {
			namesakes[index].Bound = namesakes[index].Bound.Union(part.Bound)
		} else {
			merged = append(merged, part)
		}
	}
	return merged
}
