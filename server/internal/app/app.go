// Package app wires the features into one running server. Each entry point hands in its Dependencies.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"leadline/server/internal/api"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/clock"
	"leadline/server/internal/config"
	"leadline/server/internal/database"
)

// Dependencies holds the outside world: everything for which development and tests have a stand-in.
type Dependencies struct {
	Clock    clock.Clock
	Accounts AccountDependencies
	Billing  BillingDependencies
	Traffic  TrafficDependencies
	Weather  WeatherDependencies
}

// App is one replica of the server.
type App struct {
	Echo *echo.Echo
	DB   *gorm.DB

	config       config.Config
	dependencies Dependencies
	handlers     api.Handlers
	options      api.Options
	charts       *pack.Store
	scheduler    *cron.Cron

	// lifetime ends the background tasks and WebSockets. Close or the context passed to New cancels it.
	lifetime    context.Context
	endLifetime context.CancelFunc
	tasks       sync.WaitGroup
}

// New connects to the database, migrates it and starts the background tasks. The caller must call Close.
func New(ctx context.Context, configuration config.Config, dependencies Dependencies) (*App, error) {
	db, err := database.Open(configuration.DatabaseURL, configuration.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	a := &App{
		DB:           db,
		config:       configuration,
		dependencies: dependencies,
		handlers:     api.Handlers{HealthHandlers: api.HealthHandlers{DB: db}},
		options:      api.Options{TrustedProxies: configuration.TrustedProxies, RequestsPerMinute: configuration.RequestsPerMinute},
		scheduler:    cron.New(cron.WithLocation(time.UTC)),
	}
	a.lifetime, a.endLifetime = context.WithCancel(ctx)
	if err := a.setUp(ctx); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	a.scheduler.Start()
	return a, nil
}

func (a *App) setUp(ctx context.Context) (err error) {
	if err := database.Migrate(ctx, a.DB); err != nil {
		return err
	}
	for _, setUpFeature := range []func() error{
		a.setUpAccounts, a.setUpEntitlements, a.setUpBilling, a.setUpSync, a.setUpDevices,
		a.setUpCharts, a.setUpRouting, a.setUpRelief, a.setUpRegions, a.setUpWeather, a.setUpTraffic,
	} {
		if err := setUpFeature(); err != nil {
			return err
		}
	}
	a.Echo, err = api.NewServer(a.handlers, a.options)
	return err
}

// Close stops the background tasks and closes the database.
func (a *App) Close() error {
	a.endLifetime()
	<-a.scheduler.Stop().Done()
	a.tasks.Wait()
	return database.Close(a.DB)
}

// startTask runs task in the background until Close cancels its context.
func (a *App) startTask(task func(context.Context)) {
	a.tasks.Go(func() { task(a.lifetime) })
}

// scheduleJob runs job on the cron schedule, on one replica at a time.
func (a *App) scheduleJob(name, schedule string, job func(context.Context) error) error {
	_, err := a.scheduler.AddFunc(schedule, func() {
		if err := database.RunExclusively(a.lifetime, a.DB, name, job); err != nil {
			slog.Error("scheduled job failed", "job", name, "error", err)
		}
	})
	if err != nil {
		return fmt.Errorf("schedule job %q at %q: %w", name, schedule, err)
	}
	return nil
}
