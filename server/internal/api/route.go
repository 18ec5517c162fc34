package api

import (
	"context"

	"leadline/server/internal/apperror"
)

// RouteHandlers serves the route operations.
type RouteHandlers struct{}

var errRoutingUnavailable = apperror.New(apperror.Unavailable, "routing_unavailable", "routing data is not loaded")

// FindRoute implements POST /route.
func (RouteHandlers) FindRoute(context.Context, FindRouteRequestObject) (FindRouteResponseObject, error) {
	return nil, errRoutingUnavailable
}

// CheckRoute implements POST /route/check.
func (RouteHandlers) CheckRoute(context.Context, CheckRouteRequestObject) (CheckRouteResponseObject, error) {
	return nil, errRoutingUnavailable
}
