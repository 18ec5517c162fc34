package app

import (
	"leadline/server/internal/api"
	"leadline/server/internal/chart"
	"leadline/server/internal/chart/basemap"
	"leadline/server/internal/chart/pack"
)

func (a *App) setUpCharts() error {
	a.charts = pack.NewStore(a.config.DataDirectory, a.config.Charts.CacheMegabytes<<20)
	a.handlers.ChartHandlers = api.ChartHandlers{Packs: a.charts, BaseTiles: basemap.NewTiles()}
	a.handlers.PlaceHandlers = api.PlaceHandlers{PlaceIndex: pack.NewDerived(a.charts, chart.LoadPlaceIndex)}
	return nil
}
