package main

import (
	"github.com/spf13/cobra"

	"leadline/server/internal/chart"
)

func newChartCommand() *cobra.Command {
	command := &cobra.Command{Use: "chart", Short: "Manage the chart pack"}
	command.AddCommand(newChartImportCommand())
	return command
}

func newChartImportCommand() *cobra.Command {
	var options chart.ImportOptions
	command := &cobra.Command{
		Use:   "import [DIRECTORY | ZIP]...",
		Short: "Compile S-57 cells into a chart pack that replaces the current one",
		Args:  cobra.MinimumNArgs(1),
		RunE: func(command *cobra.Command, paths []string) error {
			configuration, err := loadConfig()
			if err != nil {
				return err
			}
			options.DataDirectory, options.Progress = configuration.DataDirectory, command.ErrOrStderr()
			if options.Sources, err = chart.FindSources(paths...); err != nil {
				return err
			}
			_, err = chart.Import(command.Context(), options)
			return err
		},
	}
	command.Flags().StringArrayVar(&options.SurveyPaths, "survey", nil, "GeoTIFF survey grid `FILE` for the depth surface; may be repeated")
	return command
}
