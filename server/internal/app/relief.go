package app

import (
	"leadline/server/internal/api"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/structure"
)

func (a *App) setUpRelief() error {
	a.handlers.ReliefHandlers = api.ReliefHandlers{DepthTiles: a.charts}
	a.handlers.DiscoverHandlers = api.DiscoverHandlers{
		Catalog: pack.NewDerived(a.charts, structure.LoadCatalog),
		Places:  a.handlers.PlaceHandlers,
	}
	return nil
}
