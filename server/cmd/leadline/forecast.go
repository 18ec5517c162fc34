package main

import (
	"github.com/spf13/cobra"

	"leadline/server/internal/clock"
	"leadline/server/internal/forecast/importer"
)

func newForecastCommand() *cobra.Command {
	command := &cobra.Command{Use: "forecast", Short: "Manage weather forecasts"}
	command.AddCommand(&cobra.Command{
		Use:   "import [directory]",
		Short: "Import the newest GFS and GFS-Wave runs",
		Long: "Import the newest GFS and GFS-Wave runs from the GRIB2 files in directory, or without one from\n" +
			"FORECAST_DIR or FORECAST_GFS_URL and FORECAST_WAVE_URL. A partial or corrupt run leaves the stored run in use.",
		Args: cobra.MaximumNArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			configuration, err := loadConfig()
			if err != nil {
				return err
			}
			if len(arguments) == 1 {
				sources := &configuration.Weather
				sources.Directory, sources.AtmosphereURL, sources.WaveURL = arguments[0], "", ""
			}
			forecastImporter, err := importer.New(configuration, clock.System{})
			if err != nil {
				return err
			}
			return forecastImporter.Import(command.Context())
		},
	})
	return command
}
