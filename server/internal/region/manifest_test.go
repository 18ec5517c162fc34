package region_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/apperror"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/region"
)

func newAleutianPack(blockSizeBytes int64) *pack.Pack {
	newBlock := func(name string, west, east float64) pack.Block {
		return pack.Block{Object: pack.Object{SHA256: name, SizeBytes: blockSizeBytes}, Bounds: pack.Bounds{west, 51, east, 52}}
	}
	return &pack.Pack{Manifest: pack.Manifest{
		Description: pack.Description{Cells: []pack.CellSummary{
			{Scale: 20_000, Bounds: pack.Bounds{179, 51, 180, 52}},
			{Scale: 1_000_000, Bounds: pack.Bounds{-180, 50, -160, 55}},
		}},
		TileSets: map[string]pack.TileSet{
			"base": {Blocks: []pack.Block{newBlock("west", 179, 180), newBlock("east", -180, -179), newBlock("distant", -170, -169)}},
		},
	}}
}

func TestRegionAcrossLongitude180HoldsBothSides(t *testing.T) {
	manifest, err := region.NewManifest(newAleutianPack(10), pack.Bounds{179.5, 51.2, -179.5, 51.8}.ToBound())
	require.NoError(t, err)
	require.Len(t, manifest.Blocks, 2)
	assert.Equal(t, []string{"west", "east"}, []string{manifest.Blocks[0].SHA256, manifest.Blocks[1].SHA256})
	assert.EqualValues(t, 20, manifest.SizeBytes)
	assert.True(t, manifest.HasDetailedChart)
}

func TestSmallScaleCellIsNoDetailedChart(t *testing.T) {
	manifest, err := region.NewManifest(newAleutianPack(10), pack.Bounds{-169.8, 51.2, -169.2, 51.8}.ToBound())
	require.NoError(t, err)
	assert.False(t, manifest.HasDetailedChart)
}

func TestRegionAbove2GBIsRefused(t *testing.T) {
	_, err := region.NewManifest(newAleutianPack(1_000_000_001), pack.Bounds{179.5, 51.2, -179.5, 51.8}.ToBound())
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, "region_too_large", refusal.Code)
}
