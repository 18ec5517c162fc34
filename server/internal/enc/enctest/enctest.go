// Package enctest builds small S-57 files and cells for tests.
package enctest

import (
	"encoding/binary"
	"fmt"
	"math"
	"slices"

	"github.com/paulmach/orb"

	"leadline/server/internal/enc"
)

// Record names (RCNM) and update instructions (RUIN).
const (
	IsolatedNode  = 110
	ConnectedNode = 120
	Edge          = 130
	Insert        = 1
	Delete        = 2
	Modify        = 3
)

// The record identifiers in the file of BuildBaseFile.
const (
	BuoyID      = 3
	SoundingsID = 4
)

// Field is one ISO 8211 field.
type Field struct {
	Tag  string
	Data []byte
}

// Record is one ISO 8211 record.
type Record []Field

// NewField encodes values: a string with a unit terminator, an int as one byte, and any other value in little-endian order.
func NewField(tag string, values ...any) Field {
	field := Field{Tag: tag}
	for _, value := range values {
		switch typed := value.(type) {
		case string:
			field.Data = append(append(field.Data, typed...), 0x1f)
		case int:
			field.Data = append(field.Data, byte(typed))
		default:
			var err error
			if field.Data, err = binary.Append(field.Data, binary.LittleEndian, value); err != nil {
				panic(err)
			}
		}
	}
	return field
}

// EncodePosition returns the Y and X subfields of a position.
func EncodePosition(lon, lat float64) [2]int32 {
	return [2]int32{int32(math.Round(lat * 1e7)), int32(math.Round(lon * 1e7))}
}

// NewVectorRecord starts a node or edge record.
func NewVectorRecord(recordName int, id uint32, instruction int, fields ...Field) Record {
	return append(Record{NewField("VRID", recordName, id, uint16(1), instruction)}, fields...)
}

// NewFeatureRecord starts a feature record.
func NewFeatureRecord(id uint32, primitive int, classCode uint16, instruction int, fields ...Field) Record {
	return append(Record{NewField("FRID", 100, id, primitive, 2, classCode, uint16(1), instruction)}, fields...)
}

// BuildBaseFile returns edition 1 of a 1:20,000 cell from 42 to 42.02 N and 70.02 to 70 W. It holds water of 5 to 10 m,
// the buoy "Bouée 1" at 42.01 N 70.01 W, and soundings of 7.5 and -0.3 m.
func BuildBaseFile(name string) []byte {
	const coverage, depthArea, buoy, soundings = 302, 42, 17, 129
	const catcov, drval1, drval2, objnam, colour, valsou = uint16(18), uint16(87), uint16(88), uint16(116), uint16(75), uint16(179)
	outline := NewField("FSPT", Edge, uint32(1), 1, 1, 255)
	return encodeFile(name, 1, 0, []Record{
		{NewField("DSPM", 20, uint32(1), 2, 16, 12, uint32(20_000), 1, 1, 1, 1, uint32(1e7), uint32(10), "")},
		NewVectorRecord(IsolatedNode, BuoyID, Insert, NewField("SG2D", EncodePosition(-70.01, 42.01))),
		NewVectorRecord(IsolatedNode, SoundingsID, Insert,
			NewField("SG3D", EncodePosition(-70.005, 42.005), int32(75), EncodePosition(-70.015, 42.015), int32(-3))),
		NewVectorRecord(ConnectedNode, 1, Insert, NewField("SG2D", EncodePosition(-70.02, 42))),
		NewVectorRecord(Edge, 1, Insert,
			NewField("VRPT", ConnectedNode, uint32(1), 255, 255, 1, 255, ConnectedNode, uint32(1), 255, 255, 2, 255),
			NewField("SG2D", EncodePosition(-70.02, 42.02), EncodePosition(-70, 42.02), EncodePosition(-70, 42))),
		NewFeatureRecord(1, 3, coverage, Insert, NewField("ATTF", catcov, "1"), outline),
		NewFeatureRecord(2, 3, depthArea, Insert, NewField("ATTF", drval1, "5", drval2, "10"), outline),
		NewFeatureRecord(BuoyID, 1, buoy, Insert, NewField("ATTF", objnam, "Bou\xe9e 1", colour, "4,,", valsou, ""),
			NewField("FSPT", IsolatedNode, uint32(BuoyID), 255, 255, 255)),
		NewFeatureRecord(SoundingsID, 1, soundings, Insert, NewField("FSPT", IsolatedNode, uint32(SoundingsID), 255, 255, 255)),
	})
}

// BuildUpdateFile returns an update file that holds records.
func BuildUpdateFile(name string, edition, update int, records ...Record) []byte {
	return encodeFile(name, edition, update, records)
}

func encodeFile(name string, edition, update int, records []Record) []byte {
	var featureCount uint32
	for _, record := range records {
		if record[0].Tag == "FRID" {
			featureCount++
		}
	}
	issueDate := fmt.Sprintf("202601%02d", 1+update)
	header := Record{
		NewField("DSID", 10, uint32(1), 1, 5, fmt.Sprintf("%s.%03d", name, update), fmt.Sprint(edition), fmt.Sprint(update), issueDate+issueDate),
		NewField("DSSI", 2, 1, 1, [8]uint32{2: featureCount}),
	}
	if isCancellation := edition == 0; isCancellation {
		header = header[:1]
	}
	content := encodeRecord('L', Record{NewField("0000", "")})
	for _, record := range append([]Record{header}, records...) {
		content = append(content, encodeRecord('D', record)...)
	}
	return content
}

func encodeRecord(identifier byte, record Record) []byte {
	const leaderLength, fieldTerminator = 24, 0x1e
	var directory, data []byte
	for _, field := range record {
		directory = fmt.Appendf(directory, "%s%03d%04d", field.Tag, len(field.Data)+1, len(data))
		data = append(append(data, field.Data...), fieldTerminator)
	}
	directory = append(directory, fieldTerminator)
	baseAddress := leaderLength + len(directory)
	return slices.Concat(fmt.Appendf(nil, "%05d %c     %05d   3404", baseAddress+len(data), identifier, baseAddress), directory, data)
}

// NewBox returns a rectangular area.
func NewBox(west, south, east, north float64) orb.Polygon {
	return orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}}.ToPolygon()
}

// NewFeature returns a feature whose attributes are given as acronym, value, acronym, value.
func NewFeature(class string, geometry orb.Geometry, attributes ...string) enc.Feature {
	feature := enc.Feature{Class: class, Geometry: geometry, Attributes: enc.Attributes{}}
	for pair := range slices.Chunk(attributes, 2) {
		feature.Attributes[pair[0]] = pair[1]
	}
	return feature
}

// NewCell returns a cell that covers coverage and holds features.
func NewCell(name string, scale int, coverage orb.Polygon, features ...enc.Feature) *enc.Cell {
	return &enc.Cell{Name: name, Scale: scale, Edition: 1, Features: append(features, NewFeature("M_COVR", coverage, "CATCOV", "1"))}
}
