// Package importer turns GRIB2 forecasts, from a directory or a URL template, into stored runs.
// A stored run is replaced only by a newer one that is complete and decodes.
package importer

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"time"

	"leadline/server/internal/clock"
	"leadline/server/internal/config"
	"leadline/server/internal/forecast"
	"leadline/server/internal/forecast/runfile"
	"leadline/server/internal/grib"
)

const (
	scratchPattern = ".import-*"
	// importTimeout also identifies scratch directories that a crashed import left behind.
	importTimeout   = 3 * time.Hour
	downloadTimeout = 2 * time.Minute
)

// Importer imports the configured sources.
type Importer struct {
	Sources       config.Weather
	DataDirectory string
	Clock         clock.Clock
	Client        *http.Client
	UnpackFile    func(ctx context.Context, inputPath, outputPath string) error
}

// New checks the source settings and that grib_set is installed.
func New(configuration config.Config, currentClock clock.Clock) (*Importer, error) {
	if err := errors.Join(configuration.Weather.Validate(), grib.CheckUnpackProgram()); err != nil {
		return nil, err
	}
	return &Importer{
		Sources:       configuration.Weather,
		DataDirectory: configuration.DataDirectory,
		Clock:         currentClock,
		Client:        &http.Client{Timeout: downloadTimeout},
		UnpackFile:    grib.UnpackFile,
	}, nil
}

// Import stores the newest good run of each model. One model's failure does not stop the other.
func (i Importer) Import(ctx context.Context) (err error) {
	ctx, cancel := context.WithTimeout(ctx, importTimeout)
	defer cancel()
	scratchDirectory, err := i.createScratchDirectory()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(scratchDirectory)) }()

	if i.Sources.Directory != "" {
		return i.importDirectory(ctx, scratchDirectory)
	}
	return errors.Join(
		i.importURL(ctx, forecast.Atmosphere, i.Sources.AtmosphereURL, scratchDirectory),
		i.importURL(ctx, forecast.Waves, i.Sources.WaveURL, scratchDirectory),
	)
}

func (i Importer) importDirectory(ctx context.Context, scratchDirectory string) error {
	fields, err := scanDirectory(i.Sources.Directory)
	if err != nil {
		return err
	}
	atmosphereRuns, waveRuns := groupRuns(forecast.Atmosphere, fields), groupRuns(forecast.Waves, fields)
	if len(atmosphereRuns)+len(waveRuns) == 0 {
		return fmt.Errorf("directory %s holds no GRIB2 file with GFS or GFS-Wave surface fields", i.Sources.Directory)
	}
	return errors.Join(
		i.storeNewestRun(ctx, forecast.Atmosphere, atmosphereRuns, scratchDirectory),
		i.storeNewestRun(ctx, forecast.Waves, waveRuns, scratchDirectory),
	)
}

func (i Importer) importURL(ctx context.Context, model forecast.Model, template, scratchDirectory string) error {
	if template == "" {
		return nil
	}
	source := urlSource{client: i.Client, template: template, model: model, stepHours: i.Sources.StepHours}
	var storedReferenceTime time.Time
	if stored, isStored := i.readStoredHeader(model); isStored {
		storedReferenceTime = stored.ReferenceTime
	}
	cycle, err := source.findNewestCycle(ctx, i.Clock.Now(), storedReferenceTime)
	if err != nil {
		return fmt.Errorf("find the newest %s run: %w", model.Name, err)
	}
	if cycle.Equal(storedReferenceTime) {
		return nil
	}
	fields, err := source.downloadRun(ctx, cycle, scratchDirectory)
	if err != nil {
		return fmt.Errorf("download %s run %s: %w", model.Name, formatTime(cycle), err)
	}
	return i.storeNewestRun(ctx, model, groupRuns(model, fields), scratchDirectory)
}

// storeNewestRun stores the first acceptable one of runs. It returns an error when it rejected a run and stored none.
func (i Importer) storeNewestRun(ctx context.Context, model forecast.Model, runs []sourceRun, scratchDirectory string) error {
	stored, isStored := i.readStoredHeader(model)
	if isStored {
		runs = slices.DeleteFunc(runs, func(run sourceRun) bool { return !run.isNewerThan(stored) })
	}
	var rejections error
	for _, run := range runs {
		err := run.checkComplete(model)
		if err == nil && isStored {
			err = run.checkReplaces(stored, model)
		}
		if err == nil {
			err = i.convertRun(ctx, run, scratchDirectory, model.GetRunPath(i.DataDirectory))
		}
		if err != nil {
			rejections = errors.Join(rejections, fmt.Errorf("%s run %s rejected: %w", model.Name, formatTime(run.header.ReferenceTime), err))
			continue
		}
		if rejections != nil {
			slog.Warn("newer forecast runs skipped", "error", rejections)
		}
		slog.Info("forecast run imported", "model", model.Name, "run", run.header.ReferenceTime, "until", run.header.EndTime())
		return nil
	}
	return rejections
}

// readStoredHeader treats an unreadable run as absent, so that the next import replaces it.
func (i Importer) readStoredHeader(model forecast.Model) (header runfile.Header, isStored bool) {
	reader, err := runfile.Open(model.GetRunPath(i.DataDirectory))
	if err != nil {
		return runfile.Header{}, false
	}
	defer reader.Close()
	return reader.Header, true
}

func (i Importer) createScratchDirectory() (string, error) {
	parent, err := filepath.Abs(filepath.Dir(forecast.Atmosphere.GetRunPath(i.DataDirectory)))
	if err != nil {
		return "", err
	}
	if err := os.MkdirAll(parent, 0o755); err != nil {
		return "", err
	}
	entries, err := os.ReadDir(parent)
	if err != nil {
		return "", err
	}
	for _, entry := range entries {
		isScratch, _ := filepath.Match(scratchPattern, entry.Name())
		if info, err := entry.Info(); err == nil && isScratch && time.Since(info.ModTime()) > importTimeout {
			if err := os.RemoveAll(filepath.Join(parent, entry.Name())); err != nil {
				return "", err
			}
		}
	}
	return os.MkdirTemp(parent, scratchPattern)
}
