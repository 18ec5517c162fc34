package structure

import (
	"math"
	"regexp"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"

	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/enc"
)

// Landmarks holds the objects of one chart cell that become structure or describe it, in longitude and latitude.
type Landmarks struct {
	// Sites are wrecks, reefs and named ledges and shoals.
	Sites []Landmark
	// Hazards are wrecks, rocks and obstructions.
	Hazards []Landmark
	// Bottoms hold a type of bottom in Name.
	Bottoms []Landmark
	// Places name the structure near them.
	Places []Landmark
	// Channels are fairways and the outlines of anchorages, which are often dredged without being charted as such.
	Channels []Landmark
}

// Landmark is one charted object.
type Landmark struct {
	Kind     Kind
	Name     string
	Geometry orb.Geometry
	Bound    orb.Bound
	// DepthM is nil when it is not charted.
	DepthM *float64
}

// S-57 attribute values.
const (
	obstructionFishHaven = 5
	wreckNonDangerous    = 1
	// nonDangerousWreckDepthM is the depth that S-57 guarantees over a non-dangerous wreck.
	nonDangerousWreckDepthM = 20.1
)

var (
	// emergentWaterLevels are the values of WATLEV for an object that is partly or always dry, or that dries.
	emergentWaterLevels = []int{1, 2, 4}
	bottomsByNature     = map[int]string{
		1: "mud", 2: "mud", 3: "mud", 4: "sand", 5: "rock", 6: "gravel", 7: "gravel", 8: "rock",
		9: "rock", 11: "rock", 14: "coral", 17: "shell", 18: "rock",
	}
	ledgeNamePattern = regexp.MustCompile(`\b(Ledges?|Rocks?|Reefs?|Breakers?)$`)
	shoalNamePattern = regexp.MustCompile(`\b(Shoals?|Banks?|Bar|Knolls?|Ground|Lumps?|Ridge|Rips?|Spit)$`)
)

// ReadLandmarks extracts the landmarks from the features of a cell.
func ReadLandmarks(features []enc.Feature) *Landmarks {
	landmarks := &Landmarks{}
	for _, feature := range features {
		landmark := Landmark{Name: feature.Attributes["OBJNAM"], Geometry: feature.Geometry, Bound: feature.Geometry.Bound()}
		switch feature.Class {
		case "WRECKS", "OBSTRN", "UWTROC":
			landmarks.addHazard(feature, landmark)
		case "SEAARE":
			if landmark.Kind = classifyName(landmark.Name); landmark.Kind != "" {
				landmarks.Sites = append(landmarks.Sites, landmark)
				landmarks.addPlace(landmark)
			}
		case "LNDARE", "LNDRGN":
			landmarks.addPlace(landmark)
		case "SBDARE":
			if landmark.Name = bottomsByNature[feature.Attributes.GetCode("NATSUR")]; landmark.Name != "" {
				landmarks.Bottoms = append(landmarks.Bottoms, landmark)
			}
		case "ACHARE":
			landmark.Geometry = overlay.GetPaths(feature.Geometry)
			landmarks.Channels = append(landmarks.Channels, landmark)
		case "FAIRWY":
			landmarks.Channels = append(landmarks.Channels, landmark)
		}
	}
	return landmarks
}

func (l *Landmarks) addHazard(feature enc.Feature, landmark Landmark) {
	if depthM, isKnown := feature.Attributes.GetFloat("VALSOU"); isKnown {
		landmark.DepthM = &depthM
	}
	hazard := landmark
	if hazard.DepthM == nil && feature.Attributes.HasCode("CATWRK", wreckNonDangerous) {
		hazard.DepthM = new(nonDangerousWreckDepthM)
	}
	l.Hazards = append(l.Hazards, hazard)

	switch {
	case feature.Class == "WRECKS" && !feature.Attributes.HasCode("WATLEV", emergentWaterLevels...):
		landmark.Kind = Wreck
	case feature.Attributes.HasCode("CATOBS", obstructionFishHaven):
		landmark.Kind = Reef
	case feature.Class == "UWTROC" && landmark.Name != "":
		landmark.Kind = Ledge
	default:
		return
	}
	l.Sites = append(l.Sites, landmark)
}

func (l *Landmarks) addPlace(landmark Landmark) {
	if landmark.Name != "" {
		l.Places = append(l.Places, Landmark{Name: landmark.Name, Geometry: landmark.Bound.Center(), Bound: landmark.Bound.Center().Bound()})
	}
}

func classifyName(name string) Kind {
	switch {
	case ledgeNamePattern.MatchString(name):
		return Ledge
	case shoalNamePattern.MatchString(name):
		return Shoal
	default:
		return ""
	}
}

// measureDistanceM returns the distance from point to the landmark, which is 0 inside it, or +Inf beyond limitM.
func (l Landmark) measureDistanceM(point orb.Point, limitM float64) float64 {
	const metersPerDegree = orb.EarthRadius * math.Pi / 180
	if math.Abs(point[1]-min(max(point[1], l.Bound.Min[1]), l.Bound.Max[1]))*metersPerDegree > limitM ||
		!geo.NewBoundAroundPoint(point, limitM).Intersects(l.Bound) {
		return math.Inf(1)
	}
	if containsPoint(l.Geometry, point) {
		return 0
	}
	metersPerLonDegree := metersPerDegree * math.Cos(point.Lat()*math.Pi/180)
	local := project.Geometry(orb.Clone(l.Geometry), func(vertex orb.Point) orb.Point {
		return orb.Point{(vertex[0] - point[0]) * metersPerLonDegree, (vertex[1] - point[1]) * metersPerDegree}
	})
	if distanceM := planar.DistanceFrom(local, orb.Point{}); distanceM <= limitM {
		return distanceM
	}
	return math.Inf(1)
}

func containsPoint(geometry orb.Geometry, point orb.Point) bool {
	switch area := geometry.(type) {
	case orb.Polygon:
		return planar.PolygonContains(area, point)
	case orb.MultiPolygon:
		return planar.MultiPolygonContains(area, point)
	default:
		return false
	}
}

// findNearest returns the landmark nearest to point within limitM, and whether there is one.
func findNearest(landmarks []Landmark, point orb.Point, limitM float64) (nearest Landmark, isFound bool) {
	for _, landmark := range landmarks {
		if distanceM := landmark.measureDistanceM(point, limitM); distanceM <= limitM {
			nearest, isFound, limitM = landmark, true, distanceM
		}
	}
	return nearest, isFound
}
