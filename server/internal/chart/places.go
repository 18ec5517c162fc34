package chart

import (
	"errors"
	"io/fs"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/place"
)

// LoadPlaceIndex returns the search index of the places in source.
func LoadPlaceIndex(source *pack.Pack) (*place.Index, error) {
	file, err := source.OpenFile(place.FileName)
	if errors.Is(err, fs.ErrNotExist) {
		return place.NewIndex(nil, nil), nil
	}
	if err != nil {
		return nil, err
	}
	defer file.Close()
	places, err := place.ReadPlaces(file)
	return place.NewIndex(places, nil), err
}
