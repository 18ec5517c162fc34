package api

import (
	"context"

	"leadline/server/internal/apperror"
)

// ChartHandlers serves the chart operations.
type ChartHandlers struct{}

// GetCharts implements GET /charts.
func (h ChartHandlers) GetCharts(context.Context, GetChartsRequestObject) (GetChartsResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "no_charts", "no chart pack is imported")
}

// GetBaseTile implements GET /tiles/base/{z}/{x}/{y}.
func (h ChartHandlers) GetBaseTile(context.Context, GetBaseTileRequestObject) (GetBaseTileResponseObject, error) {
	return nil, apperror.New(apperror.Unavailable, "no_charts", "no chart pack is imported")
}
