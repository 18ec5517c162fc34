package place

import (
	"compress/gzip"
	"encoding/json"
	"errors"
	"fmt"
	"io"
)

// FileName is the name of the pack file that holds the places.
const FileName = "places"

const formatVersion = 1

type placeFile struct {
	FormatVersion int     `json:"formatVersion"`
	Places        []Place `json:"places"`
}

// WritePlaces writes places as gzip JSON.
func WritePlaces(writer io.Writer, places []Place) error {
	compressor := gzip.NewWriter(writer)
	return errors.Join(json.NewEncoder(compressor).Encode(placeFile{FormatVersion: formatVersion, Places: places}), compressor.Close())
}

// ReadPlaces reads what WritePlaces wrote.
func ReadPlaces(reader io.Reader) ([]Place, error) {
	decompressor, err := gzip.NewReader(reader)
	if err != nil {
		return nil, fmt.Errorf("read places: %w", err)
	}
	var file placeFile
	if err := json.NewDecoder(decompressor).Decode(&file); err != nil {
		return nil, fmt.Errorf("read places: %w", err)
	}
	if file.FormatVersion != formatVersion {
		return nil, fmt.Errorf("places have format version %d, expected %d", file.FormatVersion, formatVersion)
	}
	return file.Places, nil
}
