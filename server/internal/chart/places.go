package chart

import (
	"context"
	"errors"
	"io/fs"

	"leadline/server/internal/chart/overview"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/place"
	"leadline/server/internal/chart/quilt"
)

func extractPlaces(ctx context.Context, cells *quilt.Quilt, osmPath string, progress *progressReporter) ([]place.Place, error) {
	worldNames, err := overview.LoadNames()
	if err != nil {
		return nil, err
	}
	var osmFacilities []place.Facility
	if osmPath != "" {
		progress.report("Reading %s", osmPath)
		if osmFacilities, err = place.ReadOSMFacilities(ctx, osmPath); err != nil {
			return nil, err
		}
	}
	return place.Extract(ctx, cells, osmFacilities, worldNames)
}

// LoadPlaceIndex returns the search index of the places in source and in the world overview.
func LoadPlaceIndex(source *pack.Pack) (*place.Index, error) {
	worldNames, err := overview.LoadNames()
	if err != nil {
		return nil, err
	}
	file, err := source.OpenFile(place.FileName)
	if errors.Is(err, fs.ErrNotExist) {
		return place.NewIndex(nil, worldNames), nil
	}
	if err != nil {
		return nil, err
	}
	defer file.Close()
	places, err := place.ReadPlaces(file)
	if err != nil {
		return nil, err
	}
	return place.NewIndex(places, worldNames), nil
}
