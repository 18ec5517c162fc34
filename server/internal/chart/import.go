// Package chart compiles S-57 cells into a chart pack.
package chart

import (
	"context"
	"errors"
	"fmt"
	"io"

	"golang.org/x/sync/errgroup"

	"leadline/server/internal/chart/basemap"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/place"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/relief"
	"leadline/server/internal/routing"
)

const noaaAttribution = "NOAA Office of Coast Survey"

// ImportOptions holds the inputs of an import.
type ImportOptions struct {
	DataDirectory string
	// Sources holds the cells: see FindSources for files, and quilt.NewSources for cells in memory.
	Sources []quilt.Source
	// SurveyPaths lists GeoTIFF survey grids for the depth surface.
	SurveyPaths []string
	// OSMPath is an OpenStreetMap extract with more POIs, if it is set.
	OSMPath string
	// IsSample marks the pack as generated data.
	IsSample bool
	// SourceFingerprint is stored in the manifest.
	SourceFingerprint string
	// Progress receives progress messages, if it is set.
	Progress io.Writer
}

// Import compiles a pack and makes it the current one. After an error the previous pack stays current.
func Import(ctx context.Context, options ImportOptions) (_ *pack.Manifest, err error) {
	progress := newProgressReporter(options.Progress)
	cells, err := readQuilt(ctx, options.Sources, progress)
	if err != nil {
		return nil, err
	}
	places, err := extractPlaces(ctx, cells, options.OSMPath, progress)
	if err != nil {
		return nil, err
	}
	builder, err := pack.NewBuilder(options.DataDirectory)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, builder.Close()) }()
	if err := builder.StreamFile(place.FileName, func(writer io.Writer) error { return place.WritePlaces(writer, places) }); err != nil {
		return nil, err
	}

	group, groupContext := errgroup.WithContext(ctx)
	startStage := func(name string, compile func() error) {
		group.Go(func() error { return progress.runStage(name, compile) })
	}
	startStage("Base tiles", func() error {
		return basemap.Compile(groupContext, cells, places, builder, progress.newCounter("Base tiles", len(cells.GetCells())))
	})
	startStage("Routing data", func() error { return routing.Compile(groupContext, cells, builder) })
	startStage("Depth surface", func() error { return relief.Compile(groupContext, cells, options.SurveyPaths, builder) })
	if err := group.Wait(); err != nil {
		return nil, err
	}

	description, err := describePack(cells, options)
	if err != nil {
		return nil, err
	}
	manifest, err := builder.Commit(description)
	if err != nil {
		return nil, fmt.Errorf("store pack: %w", err)
	}
	progress.report("Imported %d cells and %d places as pack %s", len(cells.GetCells()), len(places), manifest.ID)
	return manifest, nil
}

func readQuilt(ctx context.Context, sources []quilt.Source, progress *progressReporter) (*quilt.Quilt, error) {
	progress.report("Reading %d cells", len(sources))
	cells, err := quilt.New(ctx, sources)
	if err == nil && len(cells.GetCells()) == 0 {
		err = errors.New("no cell holds chart data")
	}
	return cells, err
}
