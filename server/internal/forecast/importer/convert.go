package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"time"

	"leadline/server/internal/forecast/runfile"
	"leadline/server/internal/grib"
)

// maxBatchNodeCount bounds the size of one unpacked file, while small grids still share a grib_set process.
const maxBatchNodeCount = 16 << 20

type sourceMessage struct {
	path string
	span grib.Span
}

// converter writes one run. It holds one field in memory at a time.
type converter struct {
	run    sourceRun
	writer *runfile.Writer
	// pending holds the fields that are not written yet.
	pending map[fieldKey]sourceField
}

// convertRun unpacks the fields of run and replaces the file at outputPath.
func (i Importer) convertRun(ctx context.Context, run sourceRun, scratchDirectory, outputPath string) (err error) {
	writer, err := runfile.NewWriter(run.header, scratchDirectory)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, writer.Close()) }()

	c := converter{run: run, writer: writer, pending: maps.Clone(run.fields)}
	messages := map[sourceMessage]bool{}
	for _, field := range run.fields {
		messages[sourceMessage{field.path, field.Message}] = true
	}
	packedPath, unpackedPath := filepath.Join(scratchDirectory, "packed.grib2"), filepath.Join(scratchDirectory, "unpacked.grib2")
	for batch := range slices.Chunk(slices.Collect(maps.Keys(messages)), maxBatchNodeCount/run.header.Grid.NodeCount()) {
		if err := copyMessages(batch, packedPath); err != nil {
			return err
		}
		if err := i.UnpackFile(ctx, packedPath, unpackedPath); err != nil {
			return err
		}
		if err := c.writeFields(unpackedPath); err != nil {
			return err
		}
	}
	if len(c.pending) > 0 {
		return fmt.Errorf("%d of %d fields were not unpacked", len(c.pending), len(run.fields))
	}
	return writer.Commit(ctx, outputPath)
}

func copyMessages(messages []sourceMessage, outputPath string) (err error) {
	output, err := os.Create(outputPath)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, output.Close()) }()
	for _, message := range messages {
		input, err := os.Open(message.path)
		if err != nil {
			return err
		}
		_, err = io.Copy(output, io.NewSectionReader(input, message.span.Offset, message.span.Length))
		if err := errors.Join(err, input.Close()); err != nil {
			return err
		}
	}
	return nil
}

func (c converter) writeFields(unpackedPath string) error {
	fields, err := scanFile(unpackedPath)
	if err != nil {
		return err
	}
	file, err := os.Open(unpackedPath)
	if err != nil {
		return err
	}
	defer file.Close()
	for _, field := range fields {
		key := fieldKey{field.Parameter, field.ValidTime}
		source, isPending := c.pending[key]
		if !isPending || field.IsAverage != source.IsAverage || field.Grid != c.run.header.Grid {
			continue
		}
		if err := c.writeField(file, field); err != nil {
			return fmt.Errorf("%s, step %g h: %w", filepath.Base(source.path), c.run.getStepHours(field.ValidTime), err)
		}
		delete(c.pending, key)
	}
	return nil
}

func (c converter) writeField(file io.ReaderAt, field grib.Field) error {
	values, err := grib.ReadValues(file, field)
	if err != nil {
		return err
	}
	variableIndex := findVariable(c.run.variables, field.Parameter)
	variable := c.run.variables[variableIndex]
	for _, value := range values {
		if float64(value) < variable.Min || float64(value) > variable.Max {
			return fmt.Errorf("%s is %g, outside %g to %g", variable.Name, value, variable.Min, variable.Max)
		}
	}
	timeIndex, _ := slices.BinarySearchFunc(c.run.header.ValidTimes, field.ValidTime, time.Time.Compare)
	return c.writer.WriteField(variableIndex, timeIndex, values)
}
