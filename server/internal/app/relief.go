package app

func (a *App) setUpRelief() error { return nil }
