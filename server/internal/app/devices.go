package app

func (a *App) setUpDevices() error { return nil }
