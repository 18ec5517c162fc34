package runfile

import (
	"context"
	"encoding/binary"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"path/filepath"
)

// transposeBufferBytes bounds the memory of Commit, whatever the size of the run.
const transposeBufferBytes = 8 << 20

// Writer collects the fields of a run on disk, in any order.
type Writer struct {
	header           Header
	scratchDirectory string
	// fields holds one field after another.
	fields    *os.File
	isWritten []bool
}

// NewWriter starts a run. scratchDirectory must be on the file system of the path given to Commit.
func NewWriter(header Header, scratchDirectory string) (*Writer, error) {
	header.FormatVersion = formatVersion
	fields, err := os.CreateTemp(scratchDirectory, "fields")
	if err != nil {
		return nil, err
	}
	return &Writer{header: header, scratchDirectory: scratchDirectory, fields: fields, isWritten: make([]bool, header.countFields())}, nil
}

// WriteField stores one value for each node. NaN is a masked node.
func (w *Writer) WriteField(variableIndex, timeIndex int, values []float32) error {
	variable := w.header.Variables[variableIndex]
	encoded := make([]byte, len(values)*bytesPerValue)
	for index, value := range values {
		binary.LittleEndian.PutUint16(encoded[index*bytesPerValue:], variable.encode(value))
	}
	fieldIndex := variableIndex*len(w.header.ValidTimes) + timeIndex
	w.isWritten[fieldIndex] = true
	_, err := w.fields.WriteAt(encoded, w.getFieldOffset(fieldIndex, 0))
	return err
}

// Commit replaces the file at path atomically. A field that was never written is missing at every node.
func (w *Writer) Commit(ctx context.Context, path string) error {
	output, err := os.Create(filepath.Join(w.scratchDirectory, filepath.Base(path)))
	if err != nil {
		return err
	}
	if err := errors.Join(w.writeRun(ctx, output), output.Sync(), output.Close()); err != nil {
		return fmt.Errorf("write %s: %w", output.Name(), err)
	}
	return os.Rename(output.Name(), path)
}

// Close deletes the collected fields.
func (w *Writer) Close() error { return errors.Join(w.fields.Close(), os.Remove(w.fields.Name())) }

func (w *Writer) getFieldOffset(fieldIndex, nodeIndex int) int64 {
	return (int64(fieldIndex)*int64(w.header.Grid.NodeCount()) + int64(nodeIndex)) * bytesPerValue
}

func (w *Writer) writeRun(ctx context.Context, output *os.File) error {
	header, err := json.Marshal(w.header)
	if err != nil {
		return err
	}
	if _, err := output.Write(append(binary.LittleEndian.AppendUint32(nil, uint32(len(header))), header...)); err != nil {
		return err
	}
	nodeCount, nodeBytes := w.header.Grid.NodeCount(), w.header.countFields()*bytesPerValue
	bandNodeCount := max(1, min(nodeCount, transposeBufferBytes/nodeBytes))
	buffer := make([]byte, bandNodeCount*nodeBytes)
	for firstNode := 0; firstNode < nodeCount; firstNode += bandNodeCount {
		band := buffer[:min(bandNodeCount, nodeCount-firstNode)*nodeBytes]
		if err := errors.Join(ctx.Err(), w.transposeBand(band, firstNode)); err != nil {
			return err
		}
		if _, err := output.Write(band); err != nil {
			return err
		}
	}
	return nil
}

// transposeBand fills band with all fields of the consecutive nodes from firstNode.
func (w *Writer) transposeBand(band []byte, firstNode int) error {
	nodeBytes := w.header.countFields() * bytesPerValue
	nodeCount := len(band) / nodeBytes
	fieldValues := make([]byte, nodeCount*bytesPerValue)
	for fieldIndex, isWritten := range w.isWritten {
		if isWritten {
			if _, err := w.fields.ReadAt(fieldValues, w.getFieldOffset(fieldIndex, firstNode)); err != nil {
				return err
			}
		}
		for node := range nodeCount {
			stored := uint16(missingValue & 0xFFFF)
			if isWritten {
				stored = binary.LittleEndian.Uint16(fieldValues[node*bytesPerValue:])
			}
			binary.LittleEndian.PutUint16(band[node*nodeBytes+fieldIndex*bytesPerValue:], stored)
		}
	}
	return nil
}
