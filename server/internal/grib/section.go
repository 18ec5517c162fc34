package grib

import (
	"encoding/binary"
	"fmt"
	"math"
	"time"
)

// maxNodeCount bounds the memory of one decoded field. A global 0.1° grid has 6.5 million nodes.
const maxNodeCount = 1 << 23

const (
	productInstantaneous = 0
	productOverInterval  = 8
	processAverage       = 0
	packingIEEE          = 4
	bitmapFollows        = 0
	bitmapAbsent         = 255
	scanSouthToNorth     = 0x40
)

// timeUnits is WMO table 4.4.
var timeUnits = map[uint8]time.Duration{
	0: time.Minute, 1: time.Hour, 2: 24 * time.Hour, 10: 3 * time.Hour, 11: 6 * time.Hour, 12: 12 * time.Hour, 13: time.Second,
}

// section reads octets by the 1-based numbers of the WMO manual. An octet past its end reads as 0 and sets isTruncated.
type section struct {
	content     []byte
	isTruncated bool
}

func (s *section) getOctets(first, count int) []byte {
	if first-1+count > len(s.content) {
		s.isTruncated = true
		return make([]byte, count)
	}
	return s.content[first-1 : first-1+count]
}

func (s *section) getUint8(octet int) uint8   { return s.getOctets(octet, 1)[0] }
func (s *section) getUint16(octet int) uint16 { return binary.BigEndian.Uint16(s.getOctets(octet, 2)) }
func (s *section) getUint32(octet int) uint32 { return binary.BigEndian.Uint32(s.getOctets(octet, 4)) }

// getSigned reads a sign-and-magnitude integer of count octets.
func (s *section) getSigned(octet, count int) int {
	octets := s.getOctets(octet, count)
	magnitude := int(octets[0] & 0x7F)
	for _, next := range octets[1:] {
		magnitude = magnitude<<8 | int(next)
	}
	if octets[0]&0x80 != 0 {
		return -magnitude
	}
	return magnitude
}

func (s *section) getDegrees(octet int) float64 { return float64(s.getSigned(octet, 4)) / 1e6 }

func (s *section) getTime(octet int) time.Time {
	parts := s.getOctets(octet+2, 5)
	return time.Date(int(s.getUint16(octet)), time.Month(parts[0]), int(parts[1]), int(parts[2]), int(parts[3]), int(parts[4]), 0, time.UTC)
}

// sectionParser accumulates the sections of one message. A section stays in force until it is repeated.
type sectionParser struct {
	field              Field
	isGridSupported    bool
	isProductSupported bool
	fields             []Field
}

func (p *sectionParser) parseSection(prefix []byte, span Span) error {
	s := &section{content: prefix}
	switch s.getUint8(5) {
	case 1:
		p.field.ReferenceTime = s.getTime(13)
	case 2: // Local use.
	case 3:
		p.field.Grid, p.isGridSupported = parseGrid(s)
	case 4:
		p.isProductSupported = p.parseProduct(s)
	case 5:
		p.field.packing = parsePacking(s)
	case 6:
		// Any other indicator keeps the previous bitmap of the message.
		switch s.getUint8(6) {
		case bitmapFollows:
			p.field.bitmap = Span{span.Offset + 6, span.Length - 6}
		case bitmapAbsent:
			p.field.bitmap = Span{}
		}
	case 7:
		p.field.data = Span{span.Offset + sectionHeaderLength, span.Length - sectionHeaderLength}
		if p.isGridSupported && p.isProductSupported {
			p.fields = append(p.fields, p.field)
		}
	default:
		return fmt.Errorf("section number is outside 1 to 7")
	}
	if s.isTruncated {
		return fmt.Errorf("length %d is too short for its template", span.Length)
	}
	return nil
}

func parseGrid(s *section) (grid Grid, isSupported bool) {
	if template := s.getUint16(13); template != 0 || s.getUint8(72)&^scanSouthToNorth != 0 {
		return Grid{}, false
	}
	columnCount, rowCount := uint64(s.getUint32(31)), uint64(s.getUint32(35))
	if columnCount < 2 || rowCount < 2 || columnCount*rowCount > maxNodeCount {
		return Grid{}, false
	}
	grid = Grid{ColumnCount: int(columnCount), RowCount: int(rowCount), FirstLat: s.getDegrees(47), FirstLon: s.getDegrees(51)}
	lonSpanDeg := s.getDegrees(60) - grid.FirstLon
	if lonSpanDeg <= 0 {
		lonSpanDeg += 360
	}
	// The stored increments are rounded to a microdegree; the corners give them exactly.
	grid.LonStepDeg = lonSpanDeg / float64(columnCount-1)
	grid.LatStepDeg = (s.getDegrees(56) - grid.FirstLat) / float64(rowCount-1)
	return grid, grid.LatStepDeg != 0 && grid.LonStepDeg > 0
}

func (p *sectionParser) parseProduct(s *section) (isSupported bool) {
	template := s.getUint16(8)
	if template != productInstantaneous && template != productOverInterval {
		return false
	}
	parameter := &p.field.Parameter
	parameter.Category, parameter.Number, parameter.SurfaceType = s.getUint8(10), s.getUint8(11), s.getUint8(23)
	parameter.SurfaceValue = 0
	if parameter.SurfaceType != SurfaceGroundOrWater && parameter.SurfaceType != SurfaceMeanSeaLevel {
		parameter.SurfaceValue = float64(s.getSigned(25, 4)) / math.Pow10(s.getSigned(24, 1))
	}
	p.field.IsAverage = template == productOverInterval
	if p.field.IsAverage {
		p.field.ValidTime = s.getTime(35)
		return s.getUint8(47) == processAverage
	}
	unit, isKnownUnit := timeUnits[s.getUint8(18)]
	p.field.ValidTime = p.field.ReferenceTime.Add(time.Duration(s.getSigned(19, 4)) * unit)
	return isKnownUnit
}

func parsePacking(s *section) packing {
	parsed := packing{template: s.getUint16(10)}
	if parsed.template == packingIEEE {
		parsed.precision = s.getUint8(12)
	}
	return parsed
}
