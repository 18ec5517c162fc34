package grib

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"
)

const (
	magic           = "GRIB"
	endMarker       = "7777"
	indicatorLength = 16
	// sectionHeaderLength covers a section's length and number.
	sectionHeaderLength = 5
	// sectionPrefixLength covers every octet that is parsed from a section.
	sectionPrefixLength = 72
)

// ErrNotGRIB means that a file does not start with a GRIB message.
var ErrNotGRIB = errors.New("file does not start with \"GRIB\"")

// ScanFields lists the fields of file without reading their values. It omits fields
// that are not on a regular latitude and longitude grid, or are neither instantaneous nor an average.
func ScanFields(file io.ReaderAt, size int64) ([]Field, error) {
	prefix, err := readSpan(file, Span{Length: min(size, int64(len(magic)))})
	if err != nil {
		return nil, err
	}
	if string(prefix) != magic {
		return nil, ErrNotGRIB
	}
	var fields []Field
	for offset := int64(0); offset < size; {
		messageFields, length, err := scanMessage(file, offset, size)
		if err != nil {
			return nil, fmt.Errorf("message at byte %d: %w", offset, err)
		}
		fields = append(fields, messageFields...)
		offset += length
	}
	return fields, nil
}

func scanMessage(file io.ReaderAt, offset, fileSize int64) (fields []Field, length int64, err error) {
	indicator, err := readSpan(file, Span{offset, indicatorLength})
	if err != nil {
		return nil, 0, err
	}
	if string(indicator[:4]) != magic {
		return nil, 0, fmt.Errorf("expected %q, found %q", magic, indicator[:4])
	}
	if edition := indicator[7]; edition != 2 {
		return nil, 0, fmt.Errorf("GRIB edition is %d, expected 2", edition)
	}
	length = int64(binary.BigEndian.Uint64(indicator[8:]))
	if length < indicatorLength+int64(len(endMarker)) || length > fileSize-offset {
		return nil, 0, fmt.Errorf("length is %d bytes, but %d bytes remain in the file", length, fileSize-offset)
	}
	end := offset + length - int64(len(endMarker))
	if marker, err := readSpan(file, Span{end, int64(len(endMarker))}); err != nil || string(marker) != endMarker {
		return nil, 0, errors.Join(fmt.Errorf("end marker %q is missing", endMarker), err)
	}

	parser := sectionParser{field: Field{Message: Span{offset, length}, Parameter: Parameter{Discipline: indicator[6]}}}
	for sectionOffset := offset + indicatorLength; sectionOffset < end; {
		prefix, err := readSpan(file, Span{sectionOffset, min(sectionPrefixLength, end-sectionOffset)})
		if err != nil {
			return nil, 0, err
		}
		if len(prefix) < sectionHeaderLength {
			return nil, 0, fmt.Errorf("section header at byte %d is truncated", sectionOffset)
		}
		span := Span{sectionOffset, int64(binary.BigEndian.Uint32(prefix))}
		if span.Length < sectionHeaderLength || span.Length > end-sectionOffset {
			return nil, 0, fmt.Errorf("section at byte %d has invalid length %d", sectionOffset, span.Length)
		}
		if err := parser.parseSection(prefix[:min(int64(len(prefix)), span.Length)], span); err != nil {
			return nil, 0, fmt.Errorf("section %d: %w", prefix[4], err)
		}
		sectionOffset += span.Length
	}
	return parser.fields, length, nil
}

func readSpan(file io.ReaderAt, span Span) ([]byte, error) {
	content := make([]byte, span.Length)
	byteCount, err := file.ReadAt(content, span.Offset)
	if byteCount == len(content) {
		return content, nil
	}
	if errors.Is(err, io.EOF) {
		err = io.ErrUnexpectedEOF
	}
	return nil, fmt.Errorf("read %d bytes at byte %d: %w", span.Length, span.Offset, err)
}
