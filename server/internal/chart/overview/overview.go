// Package overview holds the bundled world map that is shown where no cell covers. It is too coarse for navigation.
// data/README.md names its sources and the command that builds it.
package overview

import (
	"bytes"
	_ "embed"
	"sync"

	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/chart/cache"
	"leadline/server/internal/chart/place"
	"leadline/server/internal/chart/pmtiles"
	"leadline/server/internal/chart/vectortile"
)

// The layers of the overview.
const (
	AreaLayer = "overview_areas"
	NameLayer = "overview_names"
)

// LastStoredZoom is the zoom from whose tiles all later ones are cut.
const LastStoredZoom = 5

// cachedTileCount bounds the decoded tiles held in memory.
const cachedTileCount = 64

var (
	//go:embed data/areas.pmtiles
	areaArchive []byte
	//go:embed data/names.json.gz
	nameFile []byte
)

var (
	loadAreas        = sync.OnceValues(func() (*pmtiles.Archive, error) { return pmtiles.Decode(areaArchive) })
	loadNames        = sync.OnceValues(func() ([]place.Place, error) { return place.ReadPlaces(bytes.NewReader(nameFile)) })
	loadNameFeatures = sync.OnceValues(buildNameFeatures)
	storedTiles      = cache.New[maptile.Tile](cachedTileCount, func([]vectortile.Feature) int { return 1 })
)

// LoadNames returns the towns and ports of the world. The caller must not change the result.
func LoadNames() ([]place.Place, error) { return loadNames() }

func buildNameFeatures() ([]vectortile.Feature, error) {
	names, err := loadNames()
	var features []vectortile.Feature
	for _, named := range names {
		properties := vectortile.Properties{"kind": string(named.Kind), "name": named.Name, "rank": named.MinZoom}
		attributes := vectortile.Attributes{Layer: NameLayer, Properties: properties, MinZoom: named.MinZoom}
		features = append(features, vectortile.NewFeatures(attributes, named.Position)...)
	}
	return features, err
}

// ReadFeatures returns the areas and names of tile, in drawing order.
func ReadFeatures(tile maptile.Tile) ([]vectortile.Feature, error) {
	stored := tile
	for stored.Z > LastStoredZoom {
		stored = stored.Parent()
	}
	features, err := storedTiles.Get(stored, func() ([]vectortile.Feature, error) { return decodeStoredTile(stored) })
	return vectortile.Clip(features, tile), err
}

func decodeStoredTile(tile maptile.Tile) ([]vectortile.Feature, error) {
	archive, err := loadAreas()
	if err != nil {
		return nil, err
	}
	areas, err := vectortile.DecodeCompressed(tile, archive.FindTile(tile))
	if err != nil {
		return nil, err
	}
	names, err := loadNameFeatures()
	return append(areas, vectortile.Clip(names, tile)...), err
}
