package api

// BillingHandlers serves the billing operations.
type BillingHandlers struct{}
