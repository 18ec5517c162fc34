package basemap

import (
	"slices"

	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/chart/cache"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/vectortile"
)

const (
	cutTileCacheBytes = 32 << 20
	// cacheEntryBytes approximates the memory of a cache entry without its tile.
	cacheEntryBytes = 400
)

// Tiles provides every base tile of the world. It is safe for concurrent use.
type Tiles struct {
	cutTiles *cache.Cache[tileKey, []byte]
}

type tileKey struct {
	packID string
	tile   maptile.Tile
}

// NewTiles returns a Tiles with an empty cache.
func NewTiles() *Tiles {
	return &Tiles{cutTiles: cache.New[tileKey](cutTileCacheBytes, func(content []byte) int { return len(content) + cacheEntryBytes })}
}

// ReadTile returns tile in gzip format: as source stores it, or cut from its nearest stored ancestor and the overview.
func (t *Tiles) ReadTile(source *pack.Pack, tile maptile.Tile) ([]byte, error) {
	if content, err := source.ReadTile(TileSetName, tile); content != nil || err != nil {
		return content, err
	}
	return t.cutTiles.Get(tileKey{packID: source.ID, tile: tile}, func() ([]byte, error) {
		features, err := readAncestorFeatures(source, tile)
		if err != nil {
			return nil, err
		}
		return completeTile(tile, vectortile.Clip(slices.DeleteFunc(features, isOverviewFeature), tile))
	})
}

func readAncestorFeatures(source *pack.Pack, tile maptile.Tile) ([]vectortile.Feature, error) {
	for ancestor := tile.Parent(); ancestor.Z >= minLastZoom; ancestor = ancestor.Parent() {
		content, err := source.ReadTile(TileSetName, ancestor)
		if err != nil {
			return nil, err
		}
		if content != nil {
			return vectortile.DecodeCompressed(ancestor, content)
		}
	}
	return nil, nil
}
