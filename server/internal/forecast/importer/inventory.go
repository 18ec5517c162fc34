package importer

import (
	"cmp"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"time"

	"leadline/server/internal/forecast"
	"leadline/server/internal/forecast/runfile"
	"leadline/server/internal/grib"
)

const maxStepInterval = 6 * time.Hour

// sourceField is a field and the file that holds it.
type sourceField struct {
	grib.Field
	path string
}

type fieldKey struct {
	parameter grib.Parameter
	validTime time.Time
}

// sourceRun holds the fields of one model that share a reference time and a grid.
type sourceRun struct {
	header    runfile.Header
	variables []forecast.Variable
	fields    map[fieldKey]sourceField
}

// scanDirectory lists the fields of all GRIB files below directory. It ignores hidden and non-GRIB files.
func scanDirectory(directory string) ([]sourceField, error) {
	var fields []sourceField
	err := fs.WalkDir(os.DirFS(directory), ".", func(name string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() || strings.HasPrefix(entry.Name(), ".") {
			return err
		}
		path := filepath.Join(directory, name)
		fileFields, err := scanFile(path)
		if errors.Is(err, grib.ErrNotGRIB) {
			return nil
		}
		for _, field := range fileFields {
			fields = append(fields, sourceField{field, path})
		}
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("scan %s: %w", directory, err)
	}
	return fields, nil
}

func scanFile(path string) ([]grib.Field, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return nil, err
	}
	fields, err := grib.ScanFields(file, info.Size())
	if err != nil {
		return nil, fmt.Errorf("%s: %w", filepath.Base(path), err)
	}
	return fields, nil
}

// groupRuns returns the runs of model among fields, newest first, and the larger grid first within a reference time.
func groupRuns(model forecast.Model, fields []sourceField) []sourceRun {
	type runKey struct {
		referenceTime time.Time
		grid          grib.Grid
	}
	variables := slices.Concat(model.Required, model.Optional)
	fieldsByRun := map[runKey]map[fieldKey]sourceField{}
	for _, field := range fields {
		if findVariable(variables, field.Parameter) < 0 {
			continue
		}
		run, key := runKey{field.ReferenceTime, field.Grid}, fieldKey{field.Parameter, field.ValidTime}
		if fieldsByRun[run] == nil {
			fieldsByRun[run] = map[fieldKey]sourceField{}
		}
		// GFS gives the precipitation rate twice; the instantaneous one matches the other variables.
		if previous, isDuplicate := fieldsByRun[run][key]; !isDuplicate || previous.IsAverage {
			fieldsByRun[run][key] = field
		}
	}
	var runs []sourceRun
	for key, runFields := range fieldsByRun {
		runs = append(runs, newSourceRun(runfile.Header{ReferenceTime: key.referenceTime, Grid: key.grid}, variables, runFields))
	}
	slices.SortFunc(runs, func(a, b sourceRun) int {
		return cmp.Or(b.header.ReferenceTime.Compare(a.header.ReferenceTime), b.header.Grid.NodeCount()-a.header.Grid.NodeCount())
	})
	return runs
}

func newSourceRun(header runfile.Header, modelVariables []forecast.Variable, fields map[fieldKey]sourceField) sourceRun {
	hasParameter, hasValidTime := map[grib.Parameter]bool{}, map[time.Time]bool{}
	for key := range fields {
		hasParameter[key.parameter], hasValidTime[key.validTime] = true, true
	}
	run := sourceRun{header: header, fields: fields}
	run.header.ValidTimes = slices.SortedFunc(maps.Keys(hasValidTime), time.Time.Compare)
	for _, variable := range modelVariables {
		if hasParameter[variable.Parameter] {
			run.variables = append(run.variables, variable)
			run.header.Variables = append(run.header.Variables, variable.Variable)
		}
	}
	return run
}

func findVariable(variables []forecast.Variable, parameter grib.Parameter) int {
	return slices.IndexFunc(variables, func(variable forecast.Variable) bool { return variable.Parameter == parameter })
}

func (r sourceRun) getStepHours(validTime time.Time) float64 {
	return validTime.Sub(r.header.ReferenceTime).Hours()
}

// checkComplete returns an error when r lacks a required variable, a field or a step.
func (r sourceRun) checkComplete(model forecast.Model) error {
	for _, variable := range model.Required {
		if r.header.FindVariable(variable.Name) < 0 {
			return fmt.Errorf("variable %s is missing", variable.Name)
		}
	}
	times := r.header.ValidTimes
	for index, validTime := range times {
		for _, variable := range r.variables {
			// An averaged rate has no value at step 0.
			mayBeAbsent := variable.Name == forecast.PrecipitationRate.Name && r.getStepHours(validTime) == 0
			if _, exists := r.fields[fieldKey{variable.Parameter, validTime}]; !exists && !mayBeAbsent {
				return fmt.Errorf("variable %s is missing at step %g h", variable.Name, r.getStepHours(validTime))
			}
		}
		if index == 0 {
			continue
		}
		// A model's steps only lengthen with lead time, so an interval longer than the next one is a gap.
		interval := validTime.Sub(times[index-1])
		if interval > maxStepInterval || (index+1 < len(times) && interval > times[index+1].Sub(validTime)) {
			return fmt.Errorf("steps are missing between %g h and %g h", r.getStepHours(times[index-1]), r.getStepHours(validTime))
		}
	}
	return nil
}

// checkReplaces returns an error when r, while it overlaps the stored run, would take hours or variables away.
func (r sourceRun) checkReplaces(stored runfile.Header, model forecast.Model) error {
	if r.header.ReferenceTime.After(stored.EndTime()) {
		return nil
	}
	if r.header.EndTime().Before(stored.EndTime()) {
		return fmt.Errorf("it ends at %s, before the stored run, which ends at %s", formatTime(r.header.EndTime()), formatTime(stored.EndTime()))
	}
	if firstTime := r.header.ValidTimes[0]; r.getStepHours(firstTime) > maxStepInterval.Hours() && firstTime.After(stored.ValidTimes[0]) {
		return fmt.Errorf("steps are missing before %g h", r.getStepHours(firstTime))
	}
	for _, variable := range model.Optional {
		if variable.IndexKey != "" && stored.FindVariable(variable.Name) >= 0 && r.header.FindVariable(variable.Name) < 0 {
			return fmt.Errorf("variable %s of the stored run is missing", variable.Name)
		}
	}
	return nil
}

// isNewerThan reports whether r is a later run than stored, or the same run with more steps.
func (r sourceRun) isNewerThan(stored runfile.Header) bool {
	return cmp.Or(r.header.ReferenceTime.Compare(stored.ReferenceTime), r.header.EndTime().Compare(stored.EndTime())) > 0
}

func formatTime(t time.Time) string { return t.Format(time.RFC3339) }
