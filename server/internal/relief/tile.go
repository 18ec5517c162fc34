package relief

import (
	"bytes"
	"compress/gzip"
	"encoding/binary"
	"errors"
	"math"

	"leadline/server/internal/relief/surface"
)

// The depth tile format, which docs/layers.md describes and renderer/relief/depthTile.ts decodes.
const (
	tileFormatVersion = 1
	// tileBorder is the number of pixels stored beyond each edge, so that a client needs no adjacent tile.
	tileBorder = 4
	tileWidth  = surface.TileSize + 2*tileBorder
	noDataCM   = -10_000
)

// encodeTile returns the stored form of the tile of grid.
func encodeTile(grid *surface.Grid) ([]byte, error) {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write(encodeDepths(grid))
	err = errors.Join(err, writer.Close())
	return compressed.Bytes(), err
}

// encodeDepths returns the version byte, then each pixel's depth in centimetres as a zigzag varint of its
// difference from west + north - north-west. Depths are rounded towards the shallow side.
func encodeDepths(grid *surface.Grid) []byte {
	const firstIndex = surface.Margin - tileBorder
	content := append(make([]byte, 0, tileWidth*tileWidth*9/8), tileFormatVersion)
	var northRowCM [tileWidth]int64
	for row := range tileWidth {
		var westCM, northWestCM int64
		for column := range tileWidth {
			depthCM := int64(noDataCM)
			if pixel := &grid.Pixels[(firstIndex+row)*surface.GridSize+firstIndex+column]; pixel.Cover != surface.Uncharted {
				// The 0.01 cm keeps a charted depth that float32 stores just too low from losing a centimetre.
				depthCM = max(int64(math.Floor(float64(pixel.DepthM)*100+0.01)), noDataCM+1)
			}
			content = binary.AppendVarint(content, depthCM-(westCM+northRowCM[column]-northWestCM))
			westCM, northWestCM, northRowCM[column] = depthCM, northRowCM[column], depthCM
		}
	}
	return content
}
