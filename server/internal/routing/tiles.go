package routing

import (
	"fmt"

	"leadline/server/internal/chart/cache"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/routing/raster"
	"leadline/server/internal/routing/vector"
)

const cacheEntryBytes = 256

// tileStore loads the routing data of one pack on demand. It is safe for concurrent use.
type tileStore struct {
	pack        *pack.Pack
	sheets      *cache.Cache[vector.SheetID, []byte]
	vectorTiles *cache.Cache[vector.TileID, *vector.Tile]
	rasterTiles *cache.Cache[rasterKey, *raster.Tile]
}

type rasterKey struct {
	id    vector.TileID
	class vector.LimitsClass
}

func newTileStore(source *pack.Pack, cacheBytes int) *tileStore {
	return &tileStore{
		pack:        source,
		sheets:      cache.New[vector.SheetID](cacheBytes/8, func(sheet []byte) int { return cacheEntryBytes + len(sheet) }),
		vectorTiles: cache.New[vector.TileID](cacheBytes/8, func(tile *vector.Tile) int { return cacheEntryBytes + tile.GetSizeBytes() }),
		rasterTiles: cache.New[rasterKey](cacheBytes/4*3, func(tile *raster.Tile) int { return cacheEntryBytes + tile.GetSizeBytes() }),
	}
}

// loadVectorTile returns the geometry of id, which is empty where the pack has no chart.
func (s *tileStore) loadVectorTile(id vector.TileID) (*vector.Tile, error) {
	id = id.Wrap()
	return s.vectorTiles.Get(id, func() (*vector.Tile, error) {
		sheetID := vector.GetSheetID(id)
		if _, isCharted := s.pack.Files[getSheetName(sheetID)]; !isCharted {
			return &vector.Tile{}, nil
		}
		sheet, err := s.sheets.Get(sheetID, func() ([]byte, error) { return s.pack.ReadFile(getSheetName(sheetID)) })
		if err != nil {
			return nil, err
		}
		tile, err := vector.DecodeTile(sheet, id)
		if err != nil {
			return nil, fmt.Errorf("decode %s: %w", getSheetName(sheetID), err)
		}
		return tile, nil
	})
}

func (s *tileStore) loadRasterTile(id vector.TileID, limits vector.Limits) (*raster.Tile, error) {
	source, err := s.loadVectorTile(id)
	if err != nil || len(source.Layers) == 0 {
		return raster.Blocked, err
	}
	return s.rasterTiles.Get(rasterKey{id.Wrap(), source.ClassifyLimits(limits)}, func() (*raster.Tile, error) {
		return raster.NewTile(id, source, limits), nil
	})
}
