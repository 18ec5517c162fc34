package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"

	"leadline/server/internal/forecast"
)

const (
	cycleInterval = 6 * time.Hour
	maxCycleAge   = 48 * time.Hour
	// lastStepHours keeps five days ahead covered until the run is a day old.
	lastStepHours = 144
	// lastHourlyStepHours is where GFS changes from hourly to 3-hourly files.
	lastHourlyStepHours = 120
	parallelDownloads   = 4
	maxRequestAttempts  = 3
	maxResponseBytes    = 64 << 20
)

var errNotPublished = errors.New("file is not published")

// urlSource downloads the needed messages of one model, found through the .idx file beside each GRIB file.
type urlSource struct {
	client    *http.Client
	template  string
	model     forecast.Model
	stepHours int
}

// findNewestCycle returns the newest cycle whose last step is published, or storedCycle when there is no newer one.
func (s urlSource) findNewestCycle(ctx context.Context, now, storedCycle time.Time) (time.Time, error) {
	var err error
	for cycle := now.UTC().Truncate(cycleInterval); now.Sub(cycle) <= maxCycleAge; cycle = cycle.Add(-cycleInterval) {
		if !cycle.After(storedCycle) {
			return storedCycle, nil
		}
		if _, err = s.downloadIndex(ctx, cycle, lastStepHours); !errors.Is(err, errNotPublished) {
			return cycle, err
		}
	}
	return time.Time{}, fmt.Errorf("no complete run in the last %g h: %w", maxCycleAge.Hours(), err)
}

func (s urlSource) downloadRun(ctx context.Context, cycle time.Time, outputDirectory string) ([]sourceField, error) {
	fieldsByStep := make([][]sourceField, lastStepHours+1)
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(parallelDownloads)
	for step := 0; step <= lastStepHours; step += s.stepHours {
		if step > lastHourlyStepHours && step%3 != 0 {
			continue
		}
		group.Go(func() (err error) {
			outputPath := filepath.Join(outputDirectory, fmt.Sprintf("%s.f%03d", s.model.Name, step))
			if fieldsByStep[step], err = s.downloadStep(ctx, cycle, step, outputPath); err != nil {
				return fmt.Errorf("step %d h: %w", step, err)
			}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return slices.Concat(fieldsByStep...), nil
}

func (s urlSource) downloadStep(ctx context.Context, cycle time.Time, step int, outputPath string) ([]sourceField, error) {
	entries, err := s.downloadIndex(ctx, cycle, step)
	if err != nil {
		return nil, err
	}
	byteRanges, err := selectByteRanges(entries, s.model)
	if err != nil {
		return nil, err
	}
	var content []byte
	for _, byteRange := range byteRanges {
		message, err := s.download(ctx, s.expandTemplate(cycle, step, ""), byteRange)
		if err != nil {
			return nil, err
		}
		content = append(content, message...)
	}
	if err := os.WriteFile(outputPath, content, 0o600); err != nil {
		return nil, err
	}
	scanned, err := scanFile(outputPath)
	if err != nil {
		return nil, err
	}
	var fields []sourceField
	for _, field := range scanned {
		if !field.ReferenceTime.Equal(cycle) || field.ValidTime.Sub(cycle) != time.Duration(step)*time.Hour {
			return nil, fmt.Errorf("file holds run %s, valid at %s", formatTime(field.ReferenceTime), formatTime(field.ValidTime))
		}
		fields = append(fields, sourceField{field, outputPath})
	}
	if len(groupRuns(s.model, fields)) == 0 {
		return nil, errors.New("the byte ranges of the index hold no needed field on a supported grid")
	}
	return fields, nil
}

func (s urlSource) downloadIndex(ctx context.Context, cycle time.Time, step int) ([]indexEntry, error) {
	content, err := s.download(ctx, s.expandTemplate(cycle, step, ".idx"), "")
	if err != nil {
		return nil, err
	}
	return parseIndex(string(content))
}

// expandTemplate appends pathSuffix before the template's query, if it has one.
func (s urlSource) expandTemplate(cycle time.Time, step int, pathSuffix string) string {
	address := strings.NewReplacer("{date}", cycle.Format("20060102"), "{cycle}", cycle.Format("15"), "{step}", fmt.Sprintf("%03d", step)).Replace(s.template)
	if path, query, hasQuery := strings.Cut(address, "?"); hasQuery {
		return path + pathSuffix + "?" + query
	}
	return address + pathSuffix
}

// download returns the whole resource when byteRange is empty. Its errors omit credentials and the query.
func (s urlSource) download(ctx context.Context, address, byteRange string) (content []byte, err error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return nil, errors.New("the URL template does not expand to a valid URL")
	}
	expectedStatus := http.StatusOK
	if byteRange != "" {
		request.Header.Set("Range", byteRange)
		expectedStatus = http.StatusPartialContent
	}
	for range maxRequestAttempts {
		if content, err = s.sendRequest(request, expectedStatus); err == nil {
			return content, nil
		}
		if errors.Is(err, errNotPublished) {
			break
		}
	}
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		err = urlError.Err
	}
	return nil, fmt.Errorf("GET %s%s: %w", request.URL.Host, request.URL.Path, err)
}

func (s urlSource) sendRequest(request *http.Request, expectedStatus int) ([]byte, error) {
	response, err := s.client.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	switch response.StatusCode {
	case expectedStatus:
		return io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
	// An S3 bucket that cannot be listed answers 403 for a missing key.
	case http.StatusNotFound, http.StatusForbidden:
		return nil, fmt.Errorf("%w (status %d)", errNotPublished, response.StatusCode)
	default:
		return nil, fmt.Errorf("status is %d, expected %d", response.StatusCode, expectedStatus)
	}
}
