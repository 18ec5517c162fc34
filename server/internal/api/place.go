package api

import (
	"context"

	"leadline/server/internal/apperror"
)

// PlaceHandlers serves the place operations.
type PlaceHandlers struct{}

// FindPlaces implements GET /places.
func (h PlaceHandlers) FindPlaces(context.Context, FindPlacesRequestObject) (FindPlacesResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "no_charts", "no chart pack is imported")
}
