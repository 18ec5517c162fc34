package api

// TrafficHandlers serves the traffic operations.
type TrafficHandlers struct{}
