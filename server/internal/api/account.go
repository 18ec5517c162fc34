package api

// AccountHandlers serves the account operations.
type AccountHandlers struct{}
