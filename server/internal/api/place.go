package api

import (
	"context"
	"math"
	"strings"

	"github.com/paulmach/orb"

	"leadline/server/internal/apperror"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/place"
)

const (
	defaultPlaceSearchLimit = 20
	defaultPlaceAreaLimit   = 5000
)

// PlaceHandlers serves POIs and place names.
type PlaceHandlers struct {
	PlaceIndex *pack.Derived[*place.Index]
}

// FindPlaces implements GET /places.
func (h PlaceHandlers) FindPlaces(_ context.Context, request FindPlacesRequestObject) (FindPlacesResponseObject, error) {
	query, err := buildPlaceQuery(request.Params)
	if err != nil {
		return nil, err
	}
	return h.searchPlaces(query)
}

func (h PlaceHandlers) searchPlaces(query place.Query) (FindPlaces200JSONResponse, error) {
	index, err := h.PlaceIndex.Get()
	if err != nil {
		return FindPlaces200JSONResponse{}, err
	}
	places, isTruncated := index.Search(query)
	response := FindPlaces200JSONResponse{Places: make([]Place, len(places)), IsTruncated: isTruncated}
	for order, found := range places {
		response.Places[order] = Place{
			ID: found.ID, Kind: string(found.Kind), Name: found.Name, Lat: found.Position.Lat(), Lon: found.Position.Lon(),
			Info: found.Info, Phone: found.Phone, Hours: found.Hours, Website: found.Website,
		}
	}
	return response, nil
}

func buildPlaceQuery(parameters FindPlacesParams) (place.Query, error) {
	query := place.Query{Limit: defaultPlaceAreaLimit}
	if parameters.Q != nil && strings.TrimSpace(*parameters.Q) != "" {
		query.Text, query.Limit = *parameters.Q, defaultPlaceSearchLimit
	} else if parameters.Bbox == nil {
		return query, apperror.NewInvalidField("q", "is required without bbox")
	}
	if parameters.Limit != nil {
		query.Limit = *parameters.Limit
	}
	if parameters.Bbox != nil {
		bounds := pack.Bounds(*parameters.Bbox).ToBound()
		if bounds.Bottom() > bounds.Top() || bounds.Bottom() < -90 || bounds.Top() > 90 {
			return query, apperror.NewInvalidField("bbox", "south and north must ascend within -90 to 90")
		}
		widthDeg := math.Mod(bounds.Right()-bounds.Left()+360, 360)
		query.Bounds, query.Origin = &bounds, &orb.Point{bounds.Left() + widthDeg/2, bounds.Center().Lat()}
	}
	if (parameters.Lat == nil) != (parameters.Lon == nil) {
		return query, apperror.NewInvalidField("lat", "and lon must be given together")
	}
	if parameters.Lat != nil {
		query.Origin = &orb.Point{*parameters.Lon, *parameters.Lat}
	}
	return query, nil
}
