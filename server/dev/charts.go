package main

import "context"

func (d *devServer) prepareCharts(context.Context) error { return nil }
