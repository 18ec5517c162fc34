package place

import (
	"strconv"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestSearchFindsWhatAScanOfEveryEntryFinds(t *testing.T) {
	texts, degrees := rapid.StringOfN(rapid.RuneFrom([]rune("rampé ")), 0, 6, -1), rapid.SampledFrom([]float64{-1, 0, 1, 2})
	rapid.Check(t, func(t *rapid.T) {
		places := make([]Place, 40)
		for order := range places {
			places[order] = Place{
				ID: strconv.Itoa(order), Kind: rapid.SampledFrom([]Kind{Ramp, Fuel}).Draw(t, "kind"),
				Name: texts.Draw(t, "name"), Info: texts.Draw(t, "info"), Position: orb.Point{0, degrees.Draw(t, "lat")},
			}
		}
		index := NewIndex(places, nil)
		bounds := orb.Bound{Min: orb.Point{-1, degrees.Draw(t, "south")}, Max: orb.Point{1, degrees.Draw(t, "north")}}
		query := Query{Text: texts.Draw(t, "text"), Bounds: &bounds, Limit: len(places)}
		var expected []Place
		for _, entry := range index.entries {
			if _, isMatch := newTextQuery(query.Text).match(&entry); isMatch && bounds.Contains(entry.Position) {
				expected = append(expected, *entry.Place)
			}
		}

		found, _ := index.Search(query)

		require.ElementsMatch(t, expected, found)
	})
}
