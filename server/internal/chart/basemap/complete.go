package basemap

import (
	"slices"

	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/chart/overview"
	"leadline/server/internal/chart/place"
	"leadline/server/internal/chart/portrayal"
	"leadline/server/internal/chart/vectortile"
)

// completeTile adds the world overview to chartFeatures where no cell covers, and returns the compressed tile.
func completeTile(tile maptile.Tile, chartFeatures []vectortile.Feature) ([]byte, error) {
	var coverage, overviewFeatures []vectortile.Feature
	for _, feature := range chartFeatures {
		if feature.Layer == portrayal.CoverageLayer {
			coverage = append(coverage, feature)
		}
	}
	isFilled, hasChartTowns := vectortile.FillsTile(coverage, tile), tile.Z >= place.MinTownZoom
	if !isFilled || !hasChartTowns {
		var err error
		if overviewFeatures, err = overview.ReadFeatures(tile); err != nil {
			return nil, err
		}
	}
	overviewFeatures = slices.DeleteFunc(overviewFeatures, func(feature vectortile.Feature) bool {
		if feature.Layer == overview.NameLayer {
			return hasChartTowns && vectortile.CoversPoint(coverage, feature)
		}
		return isFilled
	})
	content, err := vectortile.Encode(tile, slices.Concat(overviewFeatures, chartFeatures), 0)
	if err != nil {
		return nil, err
	}
	return vectortile.Compress(content)
}

func isOverviewFeature(feature vectortile.Feature) bool {
	return feature.Layer == overview.AreaLayer || feature.Layer == overview.NameLayer
}
