package app

func (a *App) setUpSync() error { return nil }
