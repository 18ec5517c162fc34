package app

func (a *App) setUpRegions() error { return nil }
