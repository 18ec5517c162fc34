// Command dev runs the real handlers on PostgreSQL with stand-ins for the outside systems.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/labstack/echo/v5"

	"leadline/server/internal/app"
	"leadline/server/internal/config"
)

// devServer collects the settings, stand-ins and /dev routes before the server starts.
type devServer struct {
	config config.Config
	clock  *offsetClock
	// onStart holds functions that run once the application exists, before it serves.
	onStart []func(ctx context.Context, application *app.App, devRoutes *echo.Group) error
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	environment := env.ToMap(os.Environ())
	environment["DATABASE_URL"] = cmp.Or(environment["DATABASE_URL"], "postgres://localhost:5432/leadline")
	environment["HOST"] = cmp.Or(environment["HOST"], "127.0.0.1")
	environment["REQUESTS_PER_MINUTE"] = cmp.Or(environment["REQUESTS_PER_MINUTE"], "0")
	environment["ROUTE_REQUESTS_PER_MINUTE"] = cmp.Or(environment["ROUTE_REQUESTS_PER_MINUTE"], "0")
	configuration, err := config.Load(environment)
	if err != nil {
		return err
	}
	d := &devServer{config: configuration, clock: &offsetClock{}}
	if err := createDatabaseIfMissing(ctx, d.config.DatabaseURL); err != nil {
		return err
	}
	if err := d.prepareCharts(ctx); err != nil {
		return err
	}
	dependencies, err := d.newDependencies()
	if err != nil {
		return err
	}
	application, err := app.New(ctx, d.config, dependencies)
	if err != nil {
		return err
	}
	return errors.Join(d.serve(ctx, application), application.Close())
}

func (d *devServer) newDependencies() (app.Dependencies, error) {
	accounts, accountsErr := d.newAccountStandIns()
	billing, billingErr := d.newBillingStandIns()
	traffic, trafficErr := d.newTrafficStandIns()
	weather, weatherErr := d.newWeatherStandIns()
	dependencies := app.Dependencies{Clock: d.clock, Accounts: accounts, Billing: billing, Traffic: traffic, Weather: weather}
	return dependencies, errors.Join(accountsErr, billingErr, trafficErr, weatherErr)
}

func (d *devServer) serve(ctx context.Context, application *app.App) error {
	devRoutes := application.Echo.Group("/dev")
	devRoutes.PUT("/clock", d.clock.setOffset)
	for _, start := range d.onStart {
		if err := start(ctx, application, devRoutes); err != nil {
			return err
		}
	}
	return application.Serve(ctx)
}
