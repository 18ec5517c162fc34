package enc_test

import (
	"bytes"
	"slices"
	"testing"
	"testing/fstest"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/enc"
	"leadline/server/internal/enc/enctest"
)

const cellName = "US5TEST1"

var baseFile = enctest.BuildBaseFile(cellName)

// readFiles reads one cell from file contents keyed by extension.
func readFiles(contents map[string][]byte) (*enc.Cell, error) {
	files := fstest.MapFS{}
	for extension, content := range contents {
		files[cellName+extension] = &fstest.MapFile{Data: content}
	}
	cells, err := enc.FindCells(files)
	if err != nil {
		return nil, err
	}
	return cells[0].Read()
}

func readUpdatedCell(t *testing.T, records ...enctest.Record) *enc.Cell {
	t.Helper()
	cell, err := readFiles(map[string][]byte{".000": baseFile, ".001": enctest.BuildUpdateFile(cellName, 1, 1, records...)})
	require.NoError(t, err)
	return cell
}

func findFeature(cell *enc.Cell, class string) *enc.Feature {
	if index := slices.IndexFunc(cell.Features, func(feature enc.Feature) bool { return feature.Class == class }); index >= 0 {
		return &cell.Features[index]
	}
	return nil
}

func TestReadTakesTheHeaderFromTheLastUpdate(t *testing.T) {
	cell := readUpdatedCell(t)

	cell.Features = nil
	require.Equal(t, &enc.Cell{Name: cellName, Scale: 20_000, Edition: 1, Update: 1, IssuedAt: time.Date(2026, 1, 2, 0, 0, 0, 0, time.UTC)}, cell)
}

func TestReadBuildsAnAreaFromItsEdges(t *testing.T) {
	expected := orb.Polygon{{{-70.02, 42}, {-70.02, 42.02}, {-70, 42.02}, {-70, 42}, {-70.02, 42}}}

	require.Equal(t, expected, findFeature(readUpdatedCell(t), "DEPARE").Geometry)
}

func TestReadKeepsNegativeSoundings(t *testing.T) {
	require.Equal(t, []float64{7.5, -0.3}, findFeature(readUpdatedCell(t), "SOUNDG").SoundingDepthsM)
}

func TestReadDecodesLatin1Text(t *testing.T) {
	require.Equal(t, "Bouée 1", findFeature(readUpdatedCell(t), "BOYLAT").Attributes["OBJNAM"])
}

func TestEmptyValueIsUnknown(t *testing.T) {
	_, isKnown := findFeature(readUpdatedCell(t), "BOYLAT").Attributes.GetFloat("VALSOU")

	require.False(t, isKnown)
}

func TestEmptyListItemsAreSkipped(t *testing.T) {
	require.Equal(t, []int{4}, findFeature(readUpdatedCell(t), "BOYLAT").Attributes.GetCodes("COLOUR"))
}

func TestUpdateDeletesAFeature(t *testing.T) {
	cell := readUpdatedCell(t, enctest.NewFeatureRecord(enctest.BuoyID, 1, 17, enctest.Delete))

	require.Nil(t, findFeature(cell, "BOYLAT"))
}

func TestUpdateChangesAndDeletesAttributes(t *testing.T) {
	changes := enctest.NewField("ATTF", uint16(116), "\x7f", uint16(75), "3")

	cell := readUpdatedCell(t, enctest.NewFeatureRecord(enctest.BuoyID, 1, 17, enctest.Modify, changes))

	require.Equal(t, enc.Attributes{"COLOUR": "3"}, findFeature(cell, "BOYLAT").Attributes)
}

func TestUpdateMovesANode(t *testing.T) {
	position := enctest.NewField("SG2D", enctest.EncodePosition(-70.011, 42.012))

	cell := readUpdatedCell(t, enctest.NewVectorRecord(enctest.IsolatedNode, enctest.BuoyID, enctest.Modify, position))

	require.Equal(t, orb.Point{-70.011, 42.012}, findFeature(cell, "BOYLAT").Geometry)
}

func buildSoundingUpdate(instruction int, index uint16) enctest.Record {
	return enctest.NewVectorRecord(enctest.IsolatedNode, enctest.SoundingsID, enctest.Modify,
		enctest.NewField("SGCC", instruction, index, uint16(1)), enctest.NewField("SG3D", enctest.EncodePosition(-70.01, 42.01), int32(20)))
}

func TestUpdateEditsTheSoundingAtAnIndex(t *testing.T) {
	for instruction, expected := range map[int][]float64{enctest.Insert: {7.5, 2, -0.3}, enctest.Modify: {7.5, 2}, enctest.Delete: {7.5}} {
		cell := readUpdatedCell(t, buildSoundingUpdate(instruction, 2))

		require.Equal(t, expected, findFeature(cell, "SOUNDG").SoundingDepthsM, "instruction %d", instruction)
	}
}

func TestCancelledCellHasNoFeatures(t *testing.T) {
	cell, err := readFiles(map[string][]byte{".000": baseFile, ".001": enctest.BuildUpdateFile(cellName, 0, 1)})

	require.NoError(t, err)
	require.Empty(t, cell.Features)
}

func TestReadErrorNamesTheFile(t *testing.T) {
	lastRecordStart := bytes.LastIndex(baseFile, []byte(" D     ")) - 5
	unknownFeature := enctest.NewFeatureRecord(99, 1, 17, enctest.Delete)
	invalidPosition := enctest.NewVectorRecord(enctest.IsolatedNode, enctest.BuoyID, enctest.Modify, enctest.NewField("SG2D", enctest.EncodePosition(0, 95)))
	for expected, contents := range map[string]map[string][]byte{
		"US5TEST1.000: not an ISO 8211 file":              {".000": []byte("<html>Not found, but longer than a leader</html>")},
		"US5TEST1.000: record at byte":                    {".000": baseFile[:len(baseFile)-3]},
		"US5TEST1.000: truncated after 3 of 4 features":   {".000": baseFile[:lastRecordStart]},
		"US5TEST1.000: base file is missing":              {".001": enctest.BuildUpdateFile(cellName, 1, 1)},
		"US5TEST1.001: update file is missing":            {".000": baseFile, ".002": enctest.BuildUpdateFile(cellName, 1, 2)},
		"US5TEST1.001: holds update 1 of edition 2":       {".000": baseFile, ".001": enctest.BuildUpdateFile(cellName, 2, 1)},
		"US5TEST1.001: record at byte":                    {".000": baseFile, ".001": enctest.BuildUpdateFile(cellName, 1, 1, unknownFeature)},
		"US5TEST1.001: BOYLAT feature 100/3: coordinates": {".000": baseFile, ".001": enctest.BuildUpdateFile(cellName, 1, 1, invalidPosition)},
		"SGCC index or count is out of range": {
			".000": baseFile, ".001": enctest.BuildUpdateFile(cellName, 1, 1, buildSoundingUpdate(enctest.Delete, 3)),
		},
	} {
		_, err := readFiles(contents)

		require.ErrorContains(t, err, expected)
	}
}

func TestCatalogRevealsAMissingLastUpdate(t *testing.T) {
	_, err := enc.FindCells(fstest.MapFS{
		"ENC_ROOT/CATALOG.031":           {Data: []byte("CD0000000002US5TEST1\\US5TEST1.000\x1f\x1eCD0000000003US5TEST1\\US5TEST1.001\x1f")},
		"ENC_ROOT/US5TEST1/US5TEST1.000": {Data: baseFile},
	})

	require.ErrorContains(t, err, "US5TEST1.001: file is missing")
}

func TestEveryTruncationIsAnError(t *testing.T) {
	for length := range len(baseFile) {
		_, err := readFiles(map[string][]byte{".000": baseFile[:length]})

		require.ErrorContains(t, err, "US5TEST1.000", "length %d", length)
	}
}

func requireCellOrNamedError(t *testing.T, base, update []byte) {
	t.Helper()
	if cell, err := readFiles(map[string][]byte{".000": base, ".001": update}); cell == nil {
		require.ErrorContains(t, err, cellName)
	}
}

func TestEveryChangedByteGivesACellOrANamedError(t *testing.T) {
	update := enctest.BuildUpdateFile(cellName, 1, 1, buildSoundingUpdate(enctest.Modify, 1))
	files := slices.Concat(baseFile, update)
	for index := range files {
		for _, value := range []byte{0, 1, 2, 3, '0', '9', 0x1e, 0x1f, 0xff} {
			changed := slices.Clone(files)
			changed[index] = value
			requireCellOrNamedError(t, changed[:len(baseFile)], changed[len(baseFile):])
		}
	}
}

func FuzzRead(f *testing.F) {
	f.Add(baseFile, enctest.BuildUpdateFile(cellName, 1, 1, buildSoundingUpdate(enctest.Insert, 1)))
	f.Fuzz(func(t *testing.T, base, update []byte) { requireCellOrNamedError(t, base, update) })
}
