package api

// ReliefHandlers serves the relief operations.
type ReliefHandlers struct{}
