package ais

import (
	"cmp"
	"fmt"
	"math"
)

// Report is what one message says about a vessel.
type Report struct {
	MMSI int
	// Motion is nil when the message holds no valid position.
	Motion   *Motion
	Identity Identity
}

// Motion is a position report. A nil field is "not available".
type Motion struct {
	Lat        float64  `json:"lat"`
	Lon        float64  `json:"lon"`
	SpeedKn    *float64 `json:"speedKn,omitempty"`
	CourseDeg  *float64 `json:"courseDeg,omitempty"`
	HeadingDeg *int     `json:"headingDeg,omitempty"`
}

// Identity is static and voyage data. A zero field is "not available".
type Identity struct {
	Name        string `json:"name,omitempty"`
	CallSign    string `json:"callSign,omitempty"`
	Destination string `json:"destination,omitempty"`
	ShipType    int    `json:"shipType,omitempty"`
	LengthM     int    `json:"lengthM,omitempty"`
}

// Merge returns i with the available fields of update.
func (i Identity) Merge(update Identity) Identity {
	return Identity{
		Name:        cmp.Or(update.Name, i.Name),
		CallSign:    cmp.Or(update.CallSign, i.CallSign),
		Destination: cmp.Or(update.Destination, i.Destination),
		ShipType:    cmp.Or(update.ShipType, i.ShipType),
		LengthM:     cmp.Or(update.LengthM, i.LengthM),
	}
}

const (
	coordinateUnitsPerDegree = 600_000
	speedNotAvailable        = 1023
	courseNotAvailable       = 3600
	// auxiliaryCraftPrefix starts the MMSI of a tender, whose type 24 message holds no dimensions.
	auxiliaryCraftPrefix = 98
)

// minBitCountByType lists the decoded message types. Lengths and offsets are those of ITU-R M.1371.
// Many transmitters truncate the last fields of types 5 and 24.
var minBitCountByType = map[int]int{1: 168, 2: 168, 3: 168, 5: 420, 18: 168, 19: 312, 24: 160}

func decodePayload(payload bitString) (*Report, error) {
	if len(payload) < 6 {
		return nil, fmt.Errorf("payload of %d bits holds no message type", len(payload))
	}
	messageType := payload.readUnsigned(0, 6)
	minBitCount, isDecoded := minBitCountByType[messageType]
	if !isDecoded {
		return nil, nil
	}
	if len(payload) < minBitCount {
		return nil, fmt.Errorf("message type %d has %d bits, expected at least %d", messageType, len(payload), minBitCount)
	}
	report := &Report{MMSI: payload.readUnsigned(8, 30)}
	switch messageType {
	case 1, 2, 3:
		report.Motion = decodeMotion(payload[50:])
	case 5:
		report.Identity = Identity{
			CallSign:    payload.readText(70, 7),
			Name:        payload.readText(112, 20),
			ShipType:    payload.readUnsigned(232, 8),
			LengthM:     decodeLength(payload[240:]),
			Destination: payload.readText(302, 20),
		}
	case 18:
		report.Motion = decodeMotion(payload[46:])
	case 19:
		report.Motion = decodeMotion(payload[46:])
		report.Identity = Identity{
			Name:     payload.readText(143, 20),
			ShipType: payload.readUnsigned(263, 8),
			LengthM:  decodeLength(payload[271:]),
		}
	case 24:
		report.Identity = decodeClassBIdentity(payload, report.MMSI)
	}
	return report, nil
}

// decodeMotion reads the fields from speed to heading, whose layout classes A and B share.
func decodeMotion(fields bitString) *Motion {
	motion := &Motion{Lon: decodeCoordinate(fields.readSigned(11, 28)), Lat: decodeCoordinate(fields.readSigned(39, 27))}
	if math.Abs(motion.Lon) > 180 || math.Abs(motion.Lat) > 90 {
		return nil
	}
	if speed := fields.readUnsigned(0, 10); speed != speedNotAvailable {
		motion.SpeedKn = new(float64(speed) / 10)
	}
	if course := fields.readUnsigned(66, 12); course < courseNotAvailable {
		motion.CourseDeg = new(float64(course) / 10)
	}
	if heading := fields.readUnsigned(78, 9); heading < 360 {
		motion.HeadingDeg = &heading
	}
	return motion
}

// decodeCoordinate rounds to six decimals, which is finer than the field's resolution.
func decodeCoordinate(units int) float64 {
	return math.Round(float64(units)/coordinateUnitsPerDegree*1e6) / 1e6
}

// decodeLength adds the distances from the antenna to the bow and to the stern.
func decodeLength(fields bitString) int {
	return fields.readUnsigned(0, 9) + fields.readUnsigned(9, 9)
}

func decodeClassBIdentity(payload bitString, mmsi int) Identity {
	switch partNumber := payload.readUnsigned(38, 2); partNumber {
	case 0:
		return Identity{Name: payload.readText(40, 20)}
	case 1:
		identity := Identity{ShipType: payload.readUnsigned(40, 8), CallSign: payload.readText(90, 7)}
		if mmsi/10_000_000 != auxiliaryCraftPrefix {
			identity.LengthM = decodeLength(payload[132:])
		}
		return identity
	default:
		return Identity{}
	}
}
