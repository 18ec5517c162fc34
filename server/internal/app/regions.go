package app

import "leadline/server/internal/api"

// setUpRegions shares the indexes that setUpCharts and setUpRelief have created.
func (a *App) setUpRegions() error {
	a.handlers.RegionHandlers = api.RegionHandlers{
		RegionPacks:      a.charts,
		RegionPlaces:     a.handlers.PlaceHandlers,
		RegionStructures: a.handlers.Catalog,
	}
	return nil
}
