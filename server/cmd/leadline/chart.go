package main

import (
	"context"
	"errors"
	"os"

	"github.com/spf13/cobra"

	"leadline/server/internal/chart"
	"leadline/server/internal/chart/noaa"
)

func newChartCommand() *cobra.Command {
	command := &cobra.Command{Use: "chart", Short: "Manage the chart pack"}
	command.AddCommand(newChartImportCommand())
	return command
}

// chartImportArguments holds the command line of `chart import`.
type chartImportArguments struct {
	paths, cellNames, stateCodes []string
	options                      chart.ImportOptions
}

func newChartImportCommand() *cobra.Command {
	var arguments chartImportArguments
	command := &cobra.Command{
		Use:   "import [DIRECTORY | ZIP]...",
		Short: "Compile S-57 cells into a chart pack that replaces the current one",
		Example: `  leadline chart import ENC_ROOT
  leadline chart import --state MA,RI --osm us-northeast.osm.pbf
  leadline chart import --cell US5BOSCC,US5BOSCD`,
		RunE: func(command *cobra.Command, paths []string) error {
			arguments.paths, arguments.options.Progress = paths, command.ErrOrStderr()
			return importCharts(command.Context(), arguments)
		},
	}
	flags := command.Flags()
	flags.StringSliceVar(&arguments.cellNames, "cell", nil, "download the cells with these `NAMES` from NOAA")
	flags.StringSliceVar(&arguments.stateCodes, "state", nil, "download every cell of the states with these `CODES` from NOAA")
	flags.StringVar(&arguments.options.OSMPath, "osm", "", "add the POIs of an OpenStreetMap extract, a .osm.pbf or .osm `FILE`")
	flags.StringArrayVar(&arguments.options.SurveyPaths, "survey", nil, "add a GeoTIFF survey grid `FILE` to the depth surface; may be repeated")
	return command
}

func importCharts(ctx context.Context, arguments chartImportArguments) (err error) {
	configuration, err := loadConfig()
	if err != nil {
		return err
	}
	archiveNames, err := noaa.ListArchiveNames(arguments.cellNames, arguments.stateCodes)
	if err != nil {
		return err
	}
	if len(arguments.paths)+len(archiveNames) == 0 {
		return errors.New("name a directory or a zip file, or use --cell or --state")
	}
	downloadDirectory, err := os.MkdirTemp("", "leadline-cells-")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(downloadDirectory)) }()
	options := arguments.options
	downloadedPaths, err := noaa.Download(ctx, configuration.Charts.DownloadURL, archiveNames, downloadDirectory, options.Progress)
	if err != nil {
		return err
	}
	if options.Sources, err = chart.FindSources(append(arguments.paths, downloadedPaths...)...); err != nil {
		return err
	}
	options.DataDirectory = configuration.DataDirectory
	_, err = chart.Import(ctx, options)
	return err
}
