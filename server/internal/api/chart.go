package api

// ChartHandlers serves the chart operations.
type ChartHandlers struct{}
