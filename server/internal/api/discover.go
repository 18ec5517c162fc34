package api

import (
	"context"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"leadline/server/internal/apperror"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/place"
	"leadline/server/internal/structure"
)

const (
	defaultStructureLimit = 50
	defaultWaterLimit     = 40
	structuresPerWater    = 5
	// rampReachM is how far outside a water's box a ramp still serves it.
	rampReachM = 1500
)

// DiscoverHandlers serves fishing structure and named waters.
type DiscoverHandlers struct {
	Catalog *pack.Derived[*structure.Catalog]
	Places  PlaceHandlers
}

// ListStructures implements GET /structures.
func (h DiscoverHandlers) ListStructures(_ context.Context, request ListStructuresRequestObject) (ListStructuresResponseObject, error) {
	parameters := request.Params
	query := structure.Query{
		Bound:     pack.Bounds(parameters.Bbox).ToBound(),
		MinDepthM: parameters.MinDepthM, MaxDepthM: parameters.MaxDepthM,
		Limit: defaultStructureLimit,
	}
	if south, north := query.Bound.Bottom(), query.Bound.Top(); !(-90 <= south && south <= north && north <= 90) {
		return nil, apperror.NewInvalidField("bbox", "expected -90 <= south <= north <= 90, got south %g and north %g", south, north)
	}
	if parameters.Kinds != nil {
		for _, kind := range *parameters.Kinds {
			query.Kinds = append(query.Kinds, structure.Kind(kind))
		}
	}
	if parameters.Limit != nil {
		query.Limit = *parameters.Limit
	}
	if parameters.Offset != nil {
		query.Offset = *parameters.Offset
	}
	catalog, err := h.Catalog.Get()
	if err != nil {
		return nil, err
	}
	structures, totalCount := catalog.ListStructures(query)
	return ListStructures200JSONResponse{Structures: structures, TotalCount: totalCount}, nil
}

// ListWaters implements GET /waters.
func (h DiscoverHandlers) ListWaters(_ context.Context, request ListWatersRequestObject) (ListWatersResponseObject, error) {
	catalog, err := h.Catalog.Get()
	if err != nil {
		return nil, err
	}
	limit := defaultWaterLimit
	if request.Params.Limit != nil {
		limit = *request.Params.Limit
	}
	response := ListWaters200JSONResponse{Waters: []Water{}}
	for _, water := range catalog.ListWaters(orb.Point{request.Params.Lon, request.Params.Lat}, limit) {
		bounds, centre := pack.NewBounds(water.Bound), water.Bound.Center()
		item := Water{Name: water.Name, Lat: centre.Lat(), Lon: centre.Lon(), Bbox: bounds[:]}
		if item.Ramps, err = h.findRamps(geo.BoundPad(water.Bound, rampReachM)); err != nil {
			return nil, err
		}
		item.Structures, item.StructureCount = catalog.ListStructures(structure.Query{Bound: water.Bound, Limit: structuresPerWater})
		response.Waters = append(response.Waters, item)
	}
	return response, nil
}

// findRamps returns the ramps in bound, nearest to its centre first.
func (h DiscoverHandlers) findRamps(bound orb.Bound) ([]Place, error) {
	found, err := h.Places.searchPlaces(place.Query{Kind: place.Ramp, Bounds: &bound, Origin: new(bound.Center()), Limit: defaultPlaceAreaLimit})
	return found.Places, err
}
