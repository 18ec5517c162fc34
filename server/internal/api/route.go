package api

// RouteHandlers serves the route operations.
type RouteHandlers struct{}
