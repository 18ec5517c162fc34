package main

import (
	"errors"

	"github.com/spf13/cobra"

	"leadline/server/internal/app"
	"leadline/server/internal/clock"
	"leadline/server/internal/config"
	"leadline/server/internal/database"
)

// loadDatabaseConfig is loadConfig for the commands that need PostgreSQL.
func loadDatabaseConfig() (config.Config, error) {
	configuration, err := loadConfig()
	if err == nil && configuration.DatabaseURL == "" {
		err = errors.New("DATABASE_URL is not set")
	}
	return configuration, err
}

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations and serve the API",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			configuration, err := loadDatabaseConfig()
			if err != nil {
				return err
			}
			dependencies, err := newDependencies(configuration)
			if err != nil {
				return err
			}
			application, err := app.New(command.Context(), configuration, dependencies)
			if err != nil {
				return err
			}
			return errors.Join(application.Serve(command.Context()), application.Close())
		},
	}
}

func newDependencies(configuration config.Config) (app.Dependencies, error) {
	accounts, accountsErr := app.NewAccountDependencies(configuration)
	billing, billingErr := app.NewBillingDependencies(configuration)
	traffic, trafficErr := app.NewTrafficDependencies(configuration)
	weather, weatherErr := app.NewWeatherDependencies(configuration)
	dependencies := app.Dependencies{Clock: clock.System{}, Accounts: accounts, Billing: billing, Traffic: traffic, Weather: weather}
	return dependencies, errors.Join(accountsErr, billingErr, trafficErr, weatherErr)
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			configuration, err := loadDatabaseConfig()
			if err != nil {
				return err
			}
			db, err := database.Open(configuration.DatabaseURL, configuration.DatabaseMaxConnections)
			if err != nil {
				return err
			}
			return errors.Join(database.Migrate(command.Context(), db), database.Close(db))
		},
	}
}
