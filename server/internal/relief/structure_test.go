package relief

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/maptile"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/enc"
	"leadline/server/internal/structure"
)

func findStructures(t *testing.T, getDepthM func(eastM, northM float64) float64, features ...enc.Feature) []structure.Structure {
	return loadCatalog(t, compileSeabed(t, getDepthM, features...)).Structures
}

func TestHumpIsFoundWithItsDepthsAndBottom(t *testing.T) {
	found := findStructures(t, newMound(6), enc.Feature{Class: "SBDARE", Attributes: enc.Attributes{"NATSUR": "9,4"}, Geometry: locate(100, 0)})

	require.Len(t, found, 1)
	assert.Equal(t, structure.Hump, found[0].Kind)
	assert.Less(t, geo.Distance(seabedCentre, found[0].Point()), 20.0)
	assert.Equal(t, 6.0, *found[0].DepthM)
	assert.InDelta(t, 12, found[0].SurroundingDepthM, 0.2)
	assert.Equal(t, "rock", found[0].Bottom)
}

func TestHoleIsFound(t *testing.T) {
	found := findStructures(t, newMound(-5))

	require.Len(t, found, 1)
	assert.Equal(t, structure.Hole, found[0].Kind)
	assert.Equal(t, 17.0, *found[0].DepthM)
	assert.InDelta(t, 12, found[0].SurroundingDepthM, 0.2)
}

func TestDropOffIsFoundAlongAStep(t *testing.T) {
	found := findStructures(t, getStepDepthM)

	require.NotEmpty(t, found)
	for _, dropOff := range found {
		assert.Equal(t, structure.DropOff, dropOff.Kind)
		assert.InDelta(t, seabedCentre.Lon(), dropOff.Lon, 0.0003)
		assert.InDelta(t, 4, *dropOff.DepthM, 1)
		assert.InDelta(t, 14, dropOff.SurroundingDepthM, 1)
	}
}

func TestPlainSlopeHasNoStructure(t *testing.T) {
	assert.Empty(t, findStructures(t, getSlopeDepthM))
}

func TestSteepPlainSlopeHasNoStructure(t *testing.T) {
	getDepthM := func(eastM, _ float64) float64 { return 2 + (eastM+seabedRadiusM)/20 }

	assert.Empty(t, findStructures(t, getDepthM))
}

func TestDredgedEdgeIsNotStructure(t *testing.T) {
	channel := enc.Feature{Class: "DRGARE", Attributes: enc.Attributes{"DRVAL1": "14"}, Geometry: newStrip(20, seabedRadiusM)}

	assert.Empty(t, findStructures(t, getStepDepthM, channel))
}

func TestEdgeOfAnAnchorageIsNotStructure(t *testing.T) {
	assert.Empty(t, findStructures(t, getStepDepthM, enc.Feature{Class: "ACHARE", Geometry: newStrip(20, seabedRadiusM)}))
}

func TestSoundingDeeperThanItsDepthAreaIsNotAHole(t *testing.T) {
	area := enc.Feature{Class: "DEPARE", Attributes: enc.Attributes{"DRVAL1": "9.1", "DRVAL2": "12"}, Geometry: newStrip(-500, 500)}

	assert.Empty(t, findStructures(t, newMound(-50), area))
}

func TestCellBorderIsNotStructure(t *testing.T) {
	west := newCell(-seabedRadiusM, 0, func(_, _ float64) float64 { return 4 })

	assert.Empty(t, loadCatalog(t, compilePack(t, newQuilt(t, west, newCell(0, seabedRadiusM, getFlatDepthM)))).Structures)
}

func TestNamedLedgeReplacesItsHump(t *testing.T) {
	outline := orb.Bound{Min: locate(-40, -40), Max: locate(120, 120)}.ToPolygon()

	found := findStructures(t, newMound(6), enc.Feature{Class: "SEAARE", Attributes: enc.Attributes{"OBJNAM": "Test Ledge"}, Geometry: outline})

	require.Len(t, found, 1)
	assert.Equal(t, structure.Ledge, found[0].Kind)
	assert.Equal(t, "Test Ledge", found[0].Name)
	assert.Equal(t, 6.0, *found[0].DepthM)
}

func TestFishHavenIsAReef(t *testing.T) {
	found := findStructures(t, getFlatDepthM, enc.Feature{Class: "OBSTRN", Attributes: enc.Attributes{"CATOBS": "5", "VALSOU": "7.6"}, Geometry: locate(300, 0)})

	require.Len(t, found, 1)
	assert.Equal(t, structure.Reef, found[0].Kind)
	assert.Equal(t, 7.6, *found[0].DepthM)
}

func TestWreckOfUnknownDepthHasNoLeastDepth(t *testing.T) {
	found := findStructures(t, getFlatDepthM, enc.Feature{Class: "WRECKS", Attributes: enc.Attributes{"CATWRK": "2"}, Geometry: locate(300, 0)})

	require.Len(t, found, 1)
	assert.Nil(t, found[0].DepthM)
	assert.Nil(t, found[0].LeastDepthM)
	assert.InDelta(t, 12, found[0].SurroundingDepthM, 0.1)
}

func TestLeastDepthIncludesAHazardNearby(t *testing.T) {
	found := findStructures(t, newMound(6), enc.Feature{Class: "OBSTRN", Attributes: enc.Attributes{"VALSOU": "0.6"}, Geometry: locate(25, 0)})

	require.Len(t, found, 1)
	assert.Equal(t, 0.6, *found[0].LeastDepthM)
}

func TestBostonHarbor(t *testing.T) {
	compiled := compilePack(t, readQuilt(t, "boston_harbor"))
	catalog := loadCatalog(t, compiled)

	t.Run("top results include the well-known ledges", func(t *testing.T) {
		best, _ := catalog.ListStructures(structure.Query{Bound: orb.Bound{Min: orb.Point{-71.05, 42.25}, Max: orb.Point{-70.82, 42.4}}, Limit: 20})
		var names []string
		for _, found := range best {
			names = append(names, found.Name)
		}
		assert.Subset(t, names, []string{"Martin Ledge", "Boston Ledge", "Hunt Ledge", "Nash Rock Shoal", "Thieves Ledge", "Finns Ledge"})
	})
	t.Run("a bay that spans two cells is one water", func(t *testing.T) {
		bayCount := 0
		for _, water := range catalog.Waters {
			if water.Name == "Dorchester Bay" {
				bayCount++
			}
		}
		assert.Equal(t, 1, bayCount)
	})
	t.Run("adjacent tiles agree", func(t *testing.T) {
		for zoom := maptile.Zoom(10); zoom <= harbourZoom; zoom++ {
			assert.LessOrEqual(t, measureSeamCM(t, compiled, maptile.At(orb.Point{-70.93, 42.34}, zoom)), 2.0, "zoom %d", zoom)
		}
	})
}
