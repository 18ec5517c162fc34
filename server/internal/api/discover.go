package api

// DiscoverHandlers serves the discover operations.
type DiscoverHandlers struct{}
