package place_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/place"
	"leadline/server/internal/conformance"
)

func readExtract(t *testing.T, name, content string) ([]place.Facility, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o644))
	return place.ReadOSMFacilities(t.Context(), path)
}

func readNode(t *testing.T, tags string) []place.Facility {
	t.Helper()
	facilities, err := readExtract(t, "extract.osm", `<osm><node id="1" lat="42" lon="-70">`+tags+`</node></osm>`)
	require.NoError(t, err)
	return facilities
}

func TestOSMFacilityKeepsItsContactDetails(t *testing.T) {
	facilities := readNode(t, `<tag k="waterway" v="fuel"/><tag k="name" v="Town Dock"/><tag k="contact:phone" v="+1 555 0100"/>
		<tag k="opening_hours" v="Mo-Su 06:00-18:00"/><tag k="website" v="www.example.com"/><tag k="access" v="private"/>`)

	require.Equal(t, place.Place{
		Kind: place.Fuel, Name: "Town Dock", Position: orb.Point{-70, 42}, Info: "Private.",
		Phone: "+1 555 0100", Hours: "Mo-Su 06:00-18:00", Website: "https://www.example.com",
	}, facilities[0].Place)
}

func TestWebsiteWithAnotherSchemeIsDropped(t *testing.T) {
	require.Empty(t, readNode(t, `<tag k="shop" v="fishing"/><tag k="website" v="javascript:alert(1)"/>`)[0].Website)
}

func TestRoadFuelStationIsIgnored(t *testing.T) {
	require.Empty(t, readNode(t, `<tag k="amenity" v="fuel"/>`))
}

func TestRelationIsPlacedInsideItsOuterWay(t *testing.T) {
	facilities, err := readExtract(t, "extract.osm", `<osm>
		<node id="1" lat="42" lon="-70"/><node id="2" lat="42" lon="-69"/><node id="3" lat="43" lon="-69"/><node id="4" lat="43" lon="-70"/>
		<way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><nd ref="4"/><nd ref="1"/></way>
		<way id="2"><nd ref="98"/><nd ref="99"/><tag k="leisure" v="slipway"/></way>
		<relation id="1"><member type="way" ref="1" role="outer"/><tag k="leisure" v="marina"/></relation></osm>`)

	require.NoError(t, err)
	require.Len(t, facilities, 1)
	require.Equal(t, orb.Point{-69.5, 42.5}, facilities[0].Position)
}

func TestInvalidExtractIsNamedInTheError(t *testing.T) {
	for _, name := range []string{"extract.osm.pbf", "extract.osm"} {
		for _, content := range []string{"", "not an extract"} {
			_, err := readExtract(t, name, content)

			require.ErrorContains(t, err, name)
		}
	}
}

// The expected counts are those of `osmium tags-filter`. Two ramps and the fuel dock have only seamark tags.
func TestMonacoCountsAgreeWithOsmium(t *testing.T) {
	facilities, err := place.ReadOSMFacilities(t.Context(), conformance.GetDataPath(t, "osm", "monaco.osm.pbf"))

	require.NoError(t, err)
	counts := map[place.Kind]int{}
	for _, facility := range facilities {
		counts[facility.Kind]++
	}
	require.Equal(t, []int{5, 6, 9, 1, 0}, []int{counts[place.Marina], counts[place.Ramp], counts[place.Beach], counts[place.Fuel], counts[place.Shop]})
}
