package basemap

import (
	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/chart/vectortile"
)

// completeTile returns the compressed tile of chartFeatures.
func completeTile(tile maptile.Tile, chartFeatures []vectortile.Feature) ([]byte, error) {
	content, err := vectortile.Encode(tile, chartFeatures, 0)
	if err != nil {
		return nil, err
	}
	return vectortile.Compress(content)
}
