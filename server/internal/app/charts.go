package app

func (a *App) setUpCharts() error { return nil }
