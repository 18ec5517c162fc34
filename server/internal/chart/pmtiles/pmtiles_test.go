package pmtiles

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/conformance"
)

// buildArchive returns the tiles of zoom 3 except column 7. The tiles of a row are equal.
func buildArchive(t *testing.T) []byte {
	t.Helper()
	tiles := map[maptile.Tile][]byte{}
	for index := range uint32(7 * 8) {
		tiles[maptile.New(index%7, index/7, 3)] = fmt.Appendf(nil, "row %d", index/7)
	}
	content, err := Encode(tiles, FormatBinary, orb.Bound{})
	require.NoError(t, err)
	return content
}

func TestTileIDsMatchTheSpecification(t *testing.T) {
	for tile, expected := range map[maptile.Tile]uint64{
		{}: 0, {Z: 1}: 1, {Z: 1, Y: 1}: 2, {Z: 1, X: 1, Y: 1}: 3, {Z: 1, X: 1}: 4, {Z: 2}: 5, {Z: 12, X: 3423, Y: 1763}: 19078479,
	} {
		require.Equal(t, expected, getTileID(tile), "%v", tile)
	}
}

func TestArchiveHoldsExactlyItsTiles(t *testing.T) {
	archive, err := Decode(buildArchive(t))
	require.NoError(t, err)

	for y := range uint32(8) {
		for x := range uint32(7) {
			require.Equal(t, fmt.Sprint("row ", y), string(archive.FindTile(maptile.New(x, y, 3))))
		}
		require.Nil(t, archive.FindTile(maptile.New(7, y, 3)))
	}
	require.Nil(t, archive.FindTile(maptile.Tile{}))
}

func TestTruncatedArchiveIsAnError(t *testing.T) {
	content := buildArchive(t)

	for length := range len(content) {
		_, err := Decode(content[:length])

		require.Error(t, err, "length %d", length)
	}
}

func TestReferenceReaderFindsEveryTile(t *testing.T) {
	const script = `
		const { PMTiles, FileSource } = require("pmtiles");
		const archive = new PMTiles(new FileSource(new File([require("fs").readFileSync(process.argv[1])], "block")));
		Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map((index) => archive.getZxy(3, index, 7 - index)))
			.then((tiles) => console.log(tiles.map((tile) => tile && Buffer.from(tile.data).toString()).join()));`
	conformance.GetDataPath(t) // Only conformance runs may assume that `npm ci` has installed the reader.
	path := filepath.Join(t.TempDir(), "block.pmtiles")
	require.NoError(t, os.WriteFile(path, buildArchive(t), 0o644))

	output, err := exec.CommandContext(t.Context(), conformance.FindProgram(t, "node"), "--eval", script, path).Output()

	require.NoError(t, err)
	require.Equal(t, "row 7,row 6,row 5,row 4,row 3,row 2,row 1,\n", string(output))
}
