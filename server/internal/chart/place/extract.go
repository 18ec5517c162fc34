package place

import (
	"context"
	"fmt"
	"slices"

	"github.com/paulmach/orb/quadtree"

	"leadline/server/internal/chart/quilt"
)

// Extract returns the place names and POIs of cells, merged with otherFacilities.
// worldNames helps to title the POIs that lie outside the cells.
func Extract(ctx context.Context, cells *quilt.Quilt, otherFacilities []Facility, worldNames []Place) ([]Place, error) {
	var occurrences []nameOccurrence
	var facilities []Facility
	for _, cell := range cells.GetCells() {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		features, err := cell.LoadFeatures()
		if err != nil {
			return nil, err
		}
		occurrences = append(occurrences, findNames(cell, features)...)
		facilities = append(facilities, findFacilities(cell, features)...)
	}
	var places []Place
	for _, named := range mergeNames(occurrences) {
		if named.Kind.IsPOI() {
			facilities = append(facilities, Facility{Place: named})
		} else {
			places = append(places, named.Finalize())
		}
	}
	nameIndex := quadtree.New(worldBounds)
	for _, named := range slices.Concat(places, worldNames) {
		if err := nameIndex.Add(named); err != nil {
			return nil, fmt.Errorf("index %q at %v: %w", named.Name, named.Position, err)
		}
	}
	merged, err := mergeFacilities(append(facilities, otherFacilities...))
	if err != nil {
		return nil, fmt.Errorf("merge facilities: %w", err)
	}
	for _, facility := range merged {
		places = append(places, buildPOI(facility, nameIndex).Finalize())
	}
	return places, nil
}
