package runfile

import (
	"encoding/binary"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"os"
)

// Reader reads a run. It keeps reading the same run when the file is replaced.
type Reader struct {
	Header
	file       *os.File
	dataOffset int64
}

// Node holds every value at one grid node.
type Node struct {
	header *Header
	values []byte
}

// Open reads the header of the run at path.
func Open(path string) (*Reader, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	reader := &Reader{file: file}
	if err := reader.readHeader(); err != nil {
		return nil, errors.Join(fmt.Errorf("read forecast run %s: %w", path, err), file.Close())
	}
	return reader, nil
}

// Close closes the file.
func (r *Reader) Close() error { return r.file.Close() }

func (r *Reader) readHeader() error {
	var headerLength uint32
	if err := binary.Read(r.file, binary.LittleEndian, &headerLength); err != nil {
		return err
	}
	if err := json.NewDecoder(io.LimitReader(r.file, min(int64(headerLength), maxHeaderBytes))).Decode(&r.Header); err != nil {
		return err
	}
	if r.FormatVersion != formatVersion {
		return fmt.Errorf("formatVersion is %d, expected %d", r.FormatVersion, formatVersion)
	}
	info, err := r.file.Stat()
	if err != nil {
		return err
	}
	r.dataOffset = headerLengthBytes + int64(headerLength)
	if expectedSize := r.getNodeOffset(r.Grid.NodeCount()); r.countFields() == 0 || info.Size() != expectedSize {
		return fmt.Errorf("size is %d bytes, expected %d bytes for %d fields", info.Size(), expectedSize, r.countFields())
	}
	return nil
}

func (r *Reader) getNodeOffset(nodeIndex int) int64 {
	return r.dataOffset + int64(nodeIndex)*int64(r.countFields())*bytesPerValue
}

// ReadNode returns the values at a node of the grid.
func (r *Reader) ReadNode(column, row int) (Node, error) {
	values := make([]byte, r.countFields()*bytesPerValue)
	if _, err := r.file.ReadAt(values, r.getNodeOffset(row*r.Grid.ColumnCount+column)); err != nil {
		return Node{}, fmt.Errorf("read column %d, row %d of %s: %w", column, row, r.file.Name(), err)
	}
	return Node{header: &r.Header, values: values}, nil
}

// GetValue returns NaN for a missing value.
func (n Node) GetValue(variableIndex, timeIndex int) float64 {
	offset := (variableIndex*len(n.header.ValidTimes) + timeIndex) * bytesPerValue
	return n.header.Variables[variableIndex].decode(binary.LittleEndian.Uint16(n.values[offset:]))
}

// AddWeighted adds weight × the variable to sums, and weight to totalWeights, at each valid time that has a value.
func (n Node) AddWeighted(variableIndex int, weight float64, sums, totalWeights []float64) {
	variable, values := n.header.Variables[variableIndex], n.values[variableIndex*len(n.header.ValidTimes)*bytesPerValue:]
	for timeIndex := range sums {
		if value := variable.decode(binary.LittleEndian.Uint16(values[timeIndex*bytesPerValue:])); !math.IsNaN(value) {
			sums[timeIndex] += weight * value
			totalWeights[timeIndex] += weight
		}
	}
}
