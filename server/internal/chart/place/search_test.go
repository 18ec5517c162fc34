package place_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/place"
)

var index = place.NewIndex([]place.Place{
	{Kind: place.Island, Name: "Île Verte", Position: orb.Point{-70.95, 42.05}},
	{Kind: place.Water, Name: "Devil's Back", Position: orb.Point{-70.95, 42.05}},
	{Kind: place.Town, Name: "Hull", Position: orb.Point{-70.95, 42.06}},
	{Kind: place.Water, Name: "Hull Bay", Position: orb.Point{-70.95, 42.06}},
	{Kind: place.Marina, Name: "South Hull Yacht Club", Position: orb.Point{-70.95, 42.06}, Info: "Fuel, pump-out."},
	{Kind: place.Ramp, Name: "Far Landing", Position: orb.Point{-70.95, 42.5}},
	{Kind: place.Ramp, Name: "Slipway near Hull", Position: orb.Point{-70.95, 42.06}},
	{Kind: place.Fuel, Name: "Harbor Dock", Position: orb.Point{-70.95, 42.06}},
	{Kind: place.Island, Name: "Semisopochnoi", Position: orb.Point{179.6, 51.9}},
	{Kind: place.Island, Name: "Amatignak", Position: orb.Point{-179.1, 51.3}},
}, []place.Place{
	{Kind: place.Town, Name: "Hull", Position: orb.Point{-70.94, 42.07}},
	{Kind: place.Port, Name: "Hull", Position: orb.Point{-0.33, 53.74}},
})

func searchText(text string) []string {
	places, _ := index.Search(place.Query{Text: text, Origin: &shore, Limit: 10})
	return listLabels(places)
}

func TestSearchIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	for text, expected := range map[string]string{
		"ILE verte": "island: Île Verte", " vérte  île": "island: Île Verte", "devils": "water: Devil's Back",
		"Devil’s b": "water: Devil's Back", "harbour": "fuel: Harbor Dock", "sopoch": "island: Semisopochnoi",
	} {
		require.Equal(t, []string{expected}, searchText(text), text)
	}
}

func TestSearchRanksByMatchAndDistance(t *testing.T) {
	labels := searchText("hull")

	require.Len(t, labels, 5)
	require.Equal(t, []string{"town: Hull", "water: Hull Bay"}, labels[:2])
	require.Equal(t, "port: Hull", labels[4])
}

func TestCategoryWordFindsTheNearestFirst(t *testing.T) {
	for _, text := range []string{"ramp", "boat ramps", "launch"} {
		require.Equal(t, []string{"ramp: Slipway near Hull", "ramp: Far Landing"}, searchText(text), text)
	}
}

func TestServiceOfAMarinaRanksAfterItsCategory(t *testing.T) {
	require.Equal(t, []string{"fuel: Harbor Dock", "marina: South Hull Yacht Club"}, searchText("fuel"))
}

func TestPunctuationAloneMatchesNothing(t *testing.T) {
	require.Empty(t, searchText("%*"))
}

func TestBoxMayCrossLongitude180(t *testing.T) {
	places, _ := index.Search(place.Query{Bounds: &orb.Bound{Min: orb.Point{179, 51}, Max: orb.Point{-179, 52}}, Limit: 10})

	require.ElementsMatch(t, []string{"island: Semisopochnoi", "island: Amatignak"}, listLabels(places))
}

func TestSearchReportsTruncation(t *testing.T) {
	places, isTruncated := index.Search(place.Query{Text: "hull", Limit: 2})

	require.Len(t, places, 2)
	require.True(t, isTruncated)
}
