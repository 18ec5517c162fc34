package main

import "leadline/server/internal/app"

func (d *devServer) newTrafficStandIns() (app.TrafficDependencies, error) { return app.TrafficDependencies{}, nil }
