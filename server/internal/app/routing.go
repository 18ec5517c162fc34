package app

func (a *App) setUpRouting() error { return nil }
