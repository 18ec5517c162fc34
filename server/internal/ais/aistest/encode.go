// Package aistest encodes AIS sentences for tests and the development feed.
package aistest

import (
	"fmt"
	"math"
	"strings"

	"github.com/adrianmo/go-nmea"
)

// Vessel holds the values that the sentences carry.
type Vessel struct {
	MMSI, ShipType, LengthM      int
	Name                         string
	Lat, Lon, SpeedKn, CourseDeg float64
}

// EncodePosition returns a type 1 sentence with its line ending.
func EncodePosition(vessel Vessel) string {
	payload := newPayload(1, vessel.MMSI, 168)
	payload.writeMotion(50, vessel)
	return payload.formatSentence()
}

// EncodeExtendedReport returns a type 19 sentence, which holds position and identity, with its line ending.
func EncodeExtendedReport(vessel Vessel) string {
	payload := newPayload(19, vessel.MMSI, 312)
	payload.writeMotion(46, vessel)
	for index, character := range []byte(strings.ToUpper(vessel.Name)) {
		payload.write(143+6*index, 6, int(character))
	}
	payload.write(263, 8, vessel.ShipType)
	payload.write(271, 9, vessel.LengthM)
	return payload.formatSentence()
}

// sixBitGroups holds the payload as one six-bit value per sentence character.
type sixBitGroups []byte

func newPayload(messageType, mmsi, bitCount int) sixBitGroups {
	payload := make(sixBitGroups, bitCount/6)
	payload.write(0, 6, messageType)
	payload.write(8, 30, mmsi)
	return payload
}

func (g sixBitGroups) write(offset, width, value int) {
	for index := range width {
		bitIndex := offset + index
		g[bitIndex/6] |= byte(value>>(width-1-index)&1) << (5 - bitIndex%6)
	}
}

func (g sixBitGroups) writeMotion(offset int, vessel Vessel) {
	g.write(offset, 10, int(math.Round(vessel.SpeedKn*10)))
	g.write(offset+11, 28, int(math.Round(vessel.Lon*600_000)))
	g.write(offset+39, 27, int(math.Round(vessel.Lat*600_000)))
	g.write(offset+66, 12, int(math.Round(vessel.CourseDeg*10))%3600)
	g.write(offset+78, 9, int(math.Round(vessel.CourseDeg))%360)
}

func (g sixBitGroups) formatSentence() string {
	characters := make([]byte, len(g))
	for index, value := range g {
		characters[index] = value + 48
		if value >= 40 {
			characters[index] += 8
		}
	}
	body := fmt.Sprintf("AIVDM,1,1,,A,%s,0", characters)
	return fmt.Sprintf("!%s*%s\r\n", body, nmea.Checksum(body))
}
