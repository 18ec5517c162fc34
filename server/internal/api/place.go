package api

// PlaceHandlers serves the place operations.
type PlaceHandlers struct{}
