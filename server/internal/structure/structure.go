// Package structure finds, ranks and queries fishing structure: wrecks, reefs, ledges, humps, holes and drop-offs.
package structure

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/quadtree"
)

// Kind is a type of structure.
type Kind string

// The kinds of structure.
const (
	Ledge   Kind = "ledge"
	Shoal   Kind = "shoal"
	Hump    Kind = "hump"
	Hole    Kind = "hole"
	DropOff Kind = "dropOff"
	Wreck   Kind = "wreck"
	Reef    Kind = "reef"
)

// Structure is one spot. The Structure schema in openapi/discover.yaml describes its fields.
type Structure struct {
	ID                string   `json:"id"`
	Kind              Kind     `json:"kind"`
	Lat               float64  `json:"lat"`
	Lon               float64  `json:"lon"`
	Name              string   `json:"name,omitempty"`
	NearName          string   `json:"nearName,omitempty"`
	DepthM            *float64 `json:"depthM,omitempty"`
	SurroundingDepthM float64  `json:"surroundingDepthM"`
	LeastDepthM       *float64 `json:"leastDepthM,omitempty"`
	WidthM            float64  `json:"widthM,omitempty"`
	Bottom            string   `json:"bottom,omitempty"`
	IsInterpolated    bool     `json:"isInterpolated"`
	Score             float64  `json:"score"`
}

// Point implements orb.Pointer.
func (s Structure) Point() orb.Point { return orb.Point{s.Lon, s.Lat} }

// getDepthRangeM returns the shallowest and deepest of the structure's two depths.
func (s Structure) getDepthRangeM() (minM, maxM float64) {
	if s.DepthM == nil {
		return s.SurroundingDepthM, s.SurroundingDepthM
	}
	return min(*s.DepthM, s.SurroundingDepthM), max(*s.DepthM, s.SurroundingDepthM)
}

var kindWeights = map[Kind]float64{Ledge: 1.2, Shoal: 1.1, Hump: 1, Hole: 0.9, DropOff: 0.7, Wreck: 1.5, Reef: 1.8}

// computeScore favours a large change of depth, a charted name and a rocky bottom, and demotes what dries or is awash.
func computeScore(s Structure) float64 {
	const (
		// assumedReliefM stands for the height of a wreck or reef, which the chart seldom gives.
		assumedReliefM = 4
		maxReliefM     = 8
		fishableDepthM = 3
		awashDepthM    = 0.5
	)
	minM, maxM := s.getDepthRangeM()
	reliefM := min(maxM-minM, maxReliefM)
	switch s.Kind {
	case Wreck:
		reliefM = max(reliefM, assumedReliefM)
	case Reef:
		// The charted depth of a fish haven is an authorised minimum, not its top.
		reliefM = assumedReliefM
	}
	score := kindWeights[s.Kind] * math.Sqrt(reliefM) * min(max(maxM, 0)/(2*fishableDepthM), 1)
	if s.Name != "" {
		score = 1.5*score + 0.5
	}
	if s.Bottom == "rock" || s.Bottom == "coral" {
		score *= 1.1
	}
	if s.DepthM == nil {
		// A wreck of unknown depth is seldom well located.
		score *= 0.85
	}
	if minM < awashDepthM {
		score *= 0.6
	}
	// The last term orders structure whose relief exceeds maxReliefM.
	return roundTo(score+0.1*(maxM-minM)/(math.Abs(maxM)+1), 1000)
}

// Rank returns candidates best first, without those that repeat a better one nearby.
func Rank(candidates []Structure) []Structure {
	slices.SortFunc(candidates, func(a, b Structure) int {
		return cmp.Or(cmp.Compare(b.Score, a.Score), cmp.Compare(a.ID, b.ID), cmp.Compare(a.Name, b.Name))
	})
	accepted := quadtree.New(orb.Bound{Min: orb.Point{-181, -90}, Max: orb.Point{181, 90}})
	ranked := []Structure{}
	// Named structure goes first, so that the hump detected on a named ledge never replaces it.
	for _, isNamed := range []bool{true, false} {
		for _, candidate := range candidates {
			if (candidate.Name != "") != isNamed {
				continue
			}
			neighbours := accepted.InBound(nil, geo.NewBoundAroundPoint(candidate.Point(), sameNameDistanceM))
			isRepeat := slices.ContainsFunc(neighbours, func(other orb.Pointer) bool { return repeats(candidate, other.(Structure)) })
			if !isRepeat && accepted.Add(candidate) == nil {
				ranked = append(ranked, candidate)
			}
		}
	}
	slices.SortStableFunc(ranked, func(a, b Structure) int { return cmp.Compare(b.Score, a.Score) })
	return ranked
}

const (
	sameNameDistanceM    = 1500
	sameDropOffDistanceM = 500
	sameFeatureDistanceM = 250
	sameWreckDistanceM   = 60
)

func repeats(candidate, other Structure) bool {
	distanceM := geo.Distance(candidate.Point(), other.Point())
	isManMade := func(s Structure) bool { return s.Kind == Wreck || s.Kind == Reef }
	switch {
	case candidate.ID == other.ID:
		return true
	case isManMade(candidate) || isManMade(other):
		return candidate.Kind == other.Kind && distanceM < sameWreckDistanceM
	case candidate.Name != "":
		return candidate.Name == other.Name && distanceM < sameNameDistanceM
	case candidate.Kind == DropOff && other.Kind == DropOff:
		return distanceM < sameDropOffDistanceM
	default:
		return (candidate.Kind == Hole) == (other.Kind == Hole) && distanceM < sameFeatureDistanceM
	}
}

func roundTo(value, stepsPerUnit float64) float64 {
	return math.Round(value*stepsPerUnit) / stepsPerUnit
}
