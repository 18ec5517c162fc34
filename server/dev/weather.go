package main

import "leadline/server/internal/app"

func (d *devServer) newWeatherStandIns() (app.WeatherDependencies, error) { return app.WeatherDependencies{}, nil }
