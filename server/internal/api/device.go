package api

// DeviceHandlers serves the device operations.
type DeviceHandlers struct{}
