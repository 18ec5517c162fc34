package grib

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"io"
	"math"
	"os/exec"
)

const (
	unpackProgram   = "grib_set"
	precision32Bits = 1
	bytesPerValue   = 4
)

// CheckUnpackProgram reports whether UnpackFile can run.
func CheckUnpackProgram() error {
	if _, err := exec.LookPath(unpackProgram); err != nil {
		return fmt.Errorf("importing forecasts needs ecCodes (Debian package libeccodes-tools): %w", err)
	}
	return nil
}

// UnpackFile writes each field of inputPath, whatever its packing, to outputPath in the packing that ReadValues reads.
func UnpackFile(ctx context.Context, inputPath, outputPath string) error {
	// Only the exit status counts: ecCodes 2.28 prints an error for packing 5.3 although its output is correct.
	output, err := exec.CommandContext(ctx, unpackProgram, "-r", "-s", "packingType=grid_ieee", inputPath, outputPath).CombinedOutput()
	if err != nil {
		return fmt.Errorf("run %s: %w: %s", unpackProgram, err, bytes.TrimSpace(output))
	}
	return nil
}

// ReadValues returns one value for each node of a field in a file written by UnpackFile. A masked node is NaN.
func ReadValues(file io.ReaderAt, field Field) ([]float32, error) {
	if field.packing.template != packingIEEE || field.packing.precision != precision32Bits {
		return nil, fmt.Errorf("packing is 5.%d with precision %d, expected 5.4 with 32 bits", field.packing.template, field.packing.precision)
	}
	nodeCount := field.Grid.NodeCount()
	if field.bitmap.Length > 0 && field.bitmap.Length*8 < int64(nodeCount) {
		return nil, fmt.Errorf("bitmap of %d bytes is too short for %d nodes", field.bitmap.Length, nodeCount)
	}
	bitmap, err := readSpan(file, field.bitmap)
	if err != nil {
		return nil, err
	}
	data, err := readSpan(file, field.data)
	if err != nil {
		return nil, err
	}
	values := make([]float32, nodeCount)
	for index := range values {
		switch {
		case len(bitmap) > 0 && bitmap[index/8]&(0x80>>(index%8)) == 0:
			values[index] = float32(math.NaN())
		case len(data) < bytesPerValue:
			return nil, fmt.Errorf("data section ends at node %d of %d", index, nodeCount)
		default:
			values[index] = math.Float32frombits(binary.BigEndian.Uint32(data))
			data = data[bytesPerValue:]
		}
	}
	return values, nil
}
