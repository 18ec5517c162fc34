package pack_test

import (
	"crypto/sha256"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/pmtiles"
)

var (
	boston, miami         = orb.Point{-71, 42.3}, orb.Point{-80.1, 25.8}
	bostonTile, miamiTile = maptile.At(boston, 12), maptile.At(miami, 12)
)

// commitPack stores bostonContent as a tile and as a file, beside a tile of Miami that never changes.
func commitPack(t *testing.T, dataDirectory, bostonContent string) *pack.Manifest {
	t.Helper()
	builder, err := pack.NewBuilder(dataDirectory)
	require.NoError(t, err)
	defer func() { require.NoError(t, builder.Close()) }()
	writer, err := builder.AddTileSet("set", pack.Layout{Format: pmtiles.FormatBinary, RootZooms: []int{10}, MaxZoom: 12})
	require.NoError(t, err)
	require.NoError(t, writer.AddTile(bostonTile, []byte(bostonContent)))
	require.NoError(t, writer.AddTile(miamiTile, []byte("miami")))
	require.NoError(t, builder.AddFile("file", []byte(bostonContent)))
	manifest, err := builder.Commit(pack.Description{})
	require.NoError(t, err)
	return manifest
}

func getCurrent(t *testing.T, store *pack.Store) *pack.Pack {
	t.Helper()
	current, err := store.GetCurrent()
	require.NoError(t, err)
	return current
}

func TestStoreWithoutAPackIsEmpty(t *testing.T) {
	current := getCurrent(t, pack.NewStore(t.TempDir(), 0))

	content, err := current.ReadTile("set", bostonTile)
	require.NoError(t, err)
	require.Nil(t, content)
	_, err = current.ReadFile("file")
	require.ErrorIs(t, err, fs.ErrNotExist)
}

func TestStoreNoticesAReplacedPack(t *testing.T) {
	directory := t.TempDir()
	store := pack.NewStore(directory, 1<<20)
	for _, expected := range []string{"first", "second"} {
		commitPack(t, directory, expected)

		content, err := getCurrent(t, store).ReadTile("set", bostonTile)

		require.NoError(t, err)
		require.Equal(t, expected, string(content))
	}
}

func TestDerivedValueIsLoadedOncePerPack(t *testing.T) {
	directory, loadCount := t.TempDir(), 0
	derived := pack.NewDerived(pack.NewStore(directory, 0), func(current *pack.Pack) ([]byte, error) {
		loadCount++
		return current.ReadFile("file")
	})

	for _, expected := range []string{"first", "second"} {
		commitPack(t, directory, expected)
		for range 3 {
			content, err := derived.Get()
			require.NoError(t, err)
			require.Equal(t, expected, string(content))
		}
	}

	require.Equal(t, 2, loadCount)
}

func TestOnlyChangedBlocksGetANewHash(t *testing.T) {
	first, second := commitPack(t, t.TempDir(), "first"), commitPack(t, t.TempDir(), "second")

	require.Equal(t, first.TileSets["set"].Blocks[0], second.TileSets["set"].Blocks[0])
	require.NotEqual(t, first.TileSets["set"].Blocks[1].SHA256, second.TileSets["set"].Blocks[1].SHA256)
}

func TestBlockHasTheListedHashAndSize(t *testing.T) {
	directory := t.TempDir()
	commitPack(t, directory, "first")
	current := getCurrent(t, pack.NewStore(directory, 0))

	blocks := current.FindBlocks("set", miami.Bound())

	require.Len(t, blocks, 1)
	content, err := os.ReadFile(current.GetObjectPath(blocks[0].Object))
	require.NoError(t, err)
	require.Equal(t, pack.Object{SHA256: fmt.Sprintf("%x", sha256.Sum256(content)), SizeBytes: int64(len(content))}, blocks[0].Object)
}

func TestReplacedPackStaysReadableUntilTheNextImport(t *testing.T) {
	directory := t.TempDir()
	commitPack(t, directory, "first")
	first := getCurrent(t, pack.NewStore(directory, 0))

	commitPack(t, directory, "second")
	_, errAfterOne := first.ReadFile("file")
	commitPack(t, directory, "third")
	_, errAfterTwo := first.ReadFile("file")

	require.NoError(t, errAfterOne)
	require.ErrorIs(t, errAfterTwo, fs.ErrNotExist)
}

func TestOtherFormatVersionIsRefused(t *testing.T) {
	directory := t.TempDir()
	commitPack(t, directory, "first")
	require.NoError(t, os.WriteFile(filepath.Join(directory, "charts", "manifest.json"), []byte(`{"formatVersion":2}`), 0o644))

	_, err := pack.NewStore(directory, 0).GetCurrent()

	require.ErrorContains(t, err, "format version 2")
}
