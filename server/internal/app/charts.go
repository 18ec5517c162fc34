package app

import "leadline/server/internal/chart/pack"

func (a *App) setUpCharts() error {
	a.charts = pack.NewStore(a.config.DataDirectory, a.config.Charts.CacheMegabytes<<20)
	return nil
}
