package main

import "leadline/server/internal/app"

func (d *devServer) newBillingStandIns() (app.BillingDependencies, error) {
	return app.BillingDependencies{}, nil
}
