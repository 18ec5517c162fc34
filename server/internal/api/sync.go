package api

// SyncHandlers serves the sync operations.
type SyncHandlers struct{}
