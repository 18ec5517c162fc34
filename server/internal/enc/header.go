package enc

import (
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"
)

// identification is the content of a file's DSID and DSSI fields.
type identification struct {
	name         string
	edition      int
	update       int
	issuedAt     time.Time
	featureCount int
}

func parseIdentification(fields record) (identification, error) {
	const namePosition, dateLength, featureCountsPosition, featureCountsEnd = 7, 8, 3, 19
	dsid, dssi := fields.findField("DSID"), fields.findField("DSSI")
	if len(dsid) < namePosition {
		return identification{}, errors.New("the first record has no DSID field")
	}
	units := bytes.SplitN(dsid[namePosition:], []byte{unitTerminator}, 4)
	if len(units) < 4 || len(units[3]) < 2*dateLength {
		return identification{}, errors.New("truncated DSID field")
	}
	edition, editionErr := strconv.Atoi(string(units[1]))
	update, updateErr := strconv.Atoi(string(units[2]))
	issuedAt, dateErr := time.Parse("20060102", string(units[3][dateLength:2*dateLength]))
	if err := errors.Join(editionErr, updateErr, dateErr); err != nil {
		return identification{}, fmt.Errorf("invalid DSID field: %w", err)
	}
	name, _, _ := strings.Cut(string(units[0]), ".")
	result := identification{name: name, edition: edition, update: update, issuedAt: issuedAt}
	// An update that cancels its cell has no DSSI field.
	for position := featureCountsPosition; position+4 <= min(featureCountsEnd, len(dssi)); position += 4 {
		result.featureCount += int(binary.LittleEndian.Uint32(dssi[position:]))
	}
	return result, nil
}

// parameters is the content of the DSPM field.
type parameters struct {
	scale              int
	coordinateMultiple float64
	soundingMultiple   float64
}

func parseParameters(dspm []byte) (parameters, error) {
	const minLength, depthUnitMetres = 24, 1
	if len(dspm) < minLength {
		return parameters{}, errors.New("truncated DSPM field")
	}
	if dspm[12] != depthUnitMetres {
		return parameters{}, fmt.Errorf("depth unit DUNI is %d, expected %d (metres)", dspm[12], depthUnitMetres)
	}
	result := parameters{
		scale:              int(binary.LittleEndian.Uint32(dspm[8:])),
		coordinateMultiple: float64(binary.LittleEndian.Uint32(dspm[16:])),
		soundingMultiple:   float64(binary.LittleEndian.Uint32(dspm[20:])),
	}
	if result.scale == 0 || result.coordinateMultiple == 0 || result.soundingMultiple == 0 {
		return parameters{}, errors.New("CSCL, COMF or SOMF is 0")
	}
	return result, nil
}
