// Package region selects the parts of a chart pack that make up an offline region.
package region

import (
	"crypto/sha256"
	"encoding/hex"
	"maps"
	"slices"

	"github.com/paulmach/orb"

	"leadline/server/internal/apperror"
	"leadline/server/internal/chart/basemap"
	"leadline/server/internal/chart/pack"
)

// MaxSizeBytes is the limit of all regions on one phone, and therefore of one region.
const MaxSizeBytes = 2_000_000_000

// Manifest lists the files of a region. The RegionManifest schema in openapi/regions.yaml describes its fields.
type Manifest struct {
	SizeBytes        int64       `json:"sizeBytes"`
	HasDetailedChart bool        `json:"hasDetailedChart"`
	Blocks           []Block     `json:"blocks"`
	Catalog          pack.Object `json:"catalog"`
}

// Block is a block of one tile set.
type Block struct {
	pack.Object
	TileSet string `json:"tileSet"`
	Z       int    `json:"z"`
	X       int    `json:"x"`
	Y       int    `json:"y"`
	MaxZoom int    `json:"maxZoom"`
}

// NewManifest lists the blocks of every tile set of source that intersect bounds.
// bounds crosses longitude 180 when its west edge exceeds its east edge.
func NewManifest(source *pack.Pack, bounds orb.Bound) (Manifest, error) {
	parts := splitAtAntimeridian(bounds)
	intersects := func(other pack.Bounds) bool { return slices.ContainsFunc(parts, other.ToBound().Intersects) }

	manifest := Manifest{Blocks: []Block{}}
	manifest.HasDetailedChart = slices.ContainsFunc(source.Cells, func(cell pack.CellSummary) bool {
		return cell.Scale <= basemap.MaxDetailedScale && intersects(cell.Bounds)
	})
	for _, tileSet := range slices.Sorted(maps.Keys(source.TileSets)) {
		for _, block := range source.TileSets[tileSet].Blocks {
			if intersects(block.Bounds) {
				manifest.SizeBytes += block.SizeBytes
				manifest.Blocks = append(manifest.Blocks, Block{
					Object: block.Object, TileSet: tileSet, Z: block.Z, X: block.X, Y: block.Y, MaxZoom: block.MaxZoom,
				})
			}
		}
	}
	if manifest.SizeBytes > MaxSizeBytes {
		return Manifest{}, apperror.New(apperror.Unprocessable, "region_too_large",
			"the region has %d bytes, expected at most %d", manifest.SizeBytes, MaxSizeBytes)
	}
	return manifest, nil
}

// AddCatalog records the hash and the size of the region's encoded catalog.
func (m *Manifest) AddCatalog(content []byte) {
	hash := sha256.Sum256(content)
	m.Catalog = pack.Object{SHA256: hex.EncodeToString(hash[:]), SizeBytes: int64(len(content))}
	m.SizeBytes += m.Catalog.SizeBytes
}

func splitAtAntimeridian(bounds orb.Bound) []orb.Bound {
	if bounds.Left() <= bounds.Right() {
		return []orb.Bound{bounds}
	}
	return []orb.Bound{
		{Min: bounds.Min, Max: orb.Point{180, bounds.Top()}},
		{Min: orb.Point{-180, bounds.Bottom()}, Max: bounds.Max},
	}
}
