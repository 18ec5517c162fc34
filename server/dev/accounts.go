package main

import "leadline/server/internal/app"

func (d *devServer) newAccountStandIns() (app.AccountDependencies, error) { return app.AccountDependencies{}, nil }
