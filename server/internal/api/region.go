package api

// RegionHandlers serves the region operations.
type RegionHandlers struct{}
