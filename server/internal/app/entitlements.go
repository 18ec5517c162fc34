package app

func (a *App) setUpEntitlements() error { return nil }
