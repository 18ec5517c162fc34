package place

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/quadtree"
)

// Distances within which two facilities are the same one.
const (
	sameNameDistanceM = 600
	// sameSiteDistanceM applies to an unnamed marina, harbour or beach, and to a service beside one.
	sameSiteDistanceM = 150
	// sameSpotDistanceM applies to any other unnamed facility.
	sameSpotDistanceM = 50
)

// Distances within which a place name titles an unnamed POI.
const (
	titleTownDistanceM = 3000
	titleNameDistanceM = 15000
)

var worldBounds = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}

// Point implements orb.Pointer.
func (p Place) Point() orb.Point { return p.Position }

// mergeFacilities joins duplicates. The position and name of the earlier facility win, but a named one comes first.
func mergeFacilities(facilities []Facility) ([]*Facility, error) {
	getOrder := func(facility Facility) int {
		switch {
		case facility.Kind == Other:
			return 2
		case facility.Name == "":
			return 1
		}
		return 0
	}
	slices.SortStableFunc(facilities, func(a, b Facility) int { return cmp.Compare(getOrder(a), getOrder(b)) })
	var merged []*Facility
	index := quadtree.New(worldBounds)
	for _, facility := range facilities {
		if original := findOriginal(index, facility); original != nil {
			original.absorb(facility)
			continue
		}
		if err := index.Add(&facility); err != nil {
			return nil, err
		}
		merged = append(merged, &facility)
	}
	return merged, nil
}

func findOriginal(index *quadtree.Quadtree, facility Facility) *Facility {
	var nearest *Facility
	nearestM := float64(sameNameDistanceM)
	for _, found := range index.InBound(nil, geo.BoundPad(facility.Position.Bound(), sameNameDistanceM)) {
		candidate := found.(*Facility)
		if distanceM := getDistanceM(candidate.Position, facility.Position); distanceM < nearestM && isDuplicate(*candidate, facility, distanceM) {
			nearest, nearestM = candidate, distanceM
		}
	}
	return nearest
}

func isDuplicate(original, facility Facility, distanceM float64) bool {
	isServiceOfSite := facility.Kind == Other && len(facility.Services) > 0 && (original.Kind == Marina || original.Kind == Fuel)
	switch {
	case original.Kind != facility.Kind && !isServiceOfSite:
		return false
	case original.Name != "" && facility.Name != "":
		originalName, name := normalizeText(original.Name), normalizeText(facility.Name)
		return originalName == name || distanceM <= sameSiteDistanceM && (strings.Contains(originalName, name) || strings.Contains(name, originalName))
	case isServiceOfSite, facility.Kind == Marina, facility.Kind == Harbour, facility.Kind == Beach:
		return distanceM <= sameSiteDistanceM
	}
	return distanceM <= sameSpotDistanceM
}

func (f *Facility) absorb(duplicate Facility) {
	f.Info = cmp.Or(f.Info, duplicate.Info)
	f.Phone = cmp.Or(f.Phone, duplicate.Phone)
	f.Hours = cmp.Or(f.Hours, duplicate.Hours)
	f.Website = cmp.Or(f.Website, duplicate.Website)
	for _, service := range duplicate.Services {
		if !slices.Contains(f.Services, service) {
			f.Services = append(slices.Clip(f.Services), service)
		}
	}
}

// buildPOI titles an unnamed facility after a nearby place name, and lists its services in Info.
func buildPOI(facility *Facility, names *quadtree.Quadtree) Place {
	poi := facility.Place
	poi.MinZoom = POIZoom
	if poi.Name == "" {
		poi.Name = facility.Label
		if nearby := findNearbyName(names, poi.Position); nearby != "" {
			poi.Name += " near " + nearby
		}
	}
	if len(facility.Services) > 1 || len(facility.Services) == 1 && !strings.HasPrefix(poi.Name, facility.Services[0]) {
		services := strings.ToLower(strings.Join(facility.Services, ", "))
		poi.Info = strings.TrimSpace(strings.ToUpper(services[:1]) + services[1:] + ". " + poi.Info)
	}
	return poi
}

// findNearbyName prefers a town, and takes any other name if no town is close.
func findNearbyName(names *quadtree.Quadtree, position orb.Point) string {
	var nearest Place
	nearestM := float64(titleNameDistanceM)
	for _, found := range names.InBound(nil, geo.BoundPad(position.Bound(), titleNameDistanceM)) {
		candidate := found.(Place)
		distanceM := getDistanceM(candidate.Position, position)
		if candidate.Kind == Town && distanceM < titleTownDistanceM {
			distanceM -= titleTownDistanceM
		}
		if distanceM < nearestM && len(candidate.Name) <= maxLabelLength {
			nearest, nearestM = candidate, distanceM
		}
	}
	return nearest.Name
}
