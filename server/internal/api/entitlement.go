package api

// EntitlementHandlers serves the entitlement operations.
type EntitlementHandlers struct{}
