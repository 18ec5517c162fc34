package place_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/place"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/enc"
	"leadline/server/internal/enc/enctest"
)

var (
	westBox, eastBox = enctest.NewBox(-71, 42, -70.9, 42.1), enctest.NewBox(-70.9, 42, -70.8, 42.1)
	shore            = orb.Point{-70.95, 42.05}
	// nearShore is 33 m from shore.
	nearShore = orb.Point{-70.95, 42.0503}
)

func extractPlaces(t *testing.T, otherFacilities []place.Facility, cells ...*enc.Cell) []place.Place {
	t.Helper()
	built, err := quilt.New(t.Context(), quilt.NewSources(cells...))
	require.NoError(t, err)
	places, err := place.Extract(t.Context(), built, otherFacilities, nil)
	require.NoError(t, err)
	return places
}

func extractFeatures(t *testing.T, features ...enc.Feature) []place.Place {
	t.Helper()
	return extractPlaces(t, nil, enctest.NewCell("WEST", 20_000, westBox, features...))
}

func listLabels(places []place.Place) []string {
	var labels []string
	for _, current := range places {
		labels = append(labels, string(current.Kind)+": "+current.Name)
	}
	return labels
}

func TestUnnamedRampIsTitledAfterTheNearestTown(t *testing.T) {
	places := extractFeatures(t,
		enctest.NewFeature("SLCONS", shore, "CATSLC", "12"),
		enctest.NewFeature("SEAARE", nearShore, "OBJNAM", "Mud Creek"),
		enctest.NewFeature("BUAARE", orb.Point{-70.96, 42.05}, "OBJNAM", "Hingham"))

	require.Contains(t, listLabels(places), "ramp: Boat ramp near Hingham")
}

func TestBothEdgesOfARampAreOnePOI(t *testing.T) {
	places := extractFeatures(t, enctest.NewFeature("SLCONS", shore, "CATSLC", "12"), enctest.NewFeature("SLCONS", nearShore, "CATSLC", "12"))

	require.Equal(t, []string{"ramp: Boat ramp"}, listLabels(places))
}

func TestPumpOutBecomesAServiceOfTheMarinaBesideIt(t *testing.T) {
	places := extractFeatures(t,
		enctest.NewFeature("SMCFAC", nearShore, "CATSCF", "26"), enctest.NewFeature("HRBFAC", shore, "CATHAF", "5", "OBJNAM", "Hull Yacht Club"))

	require.Equal(t, []string{"marina: Hull Yacht Club"}, listLabels(places))
	require.Equal(t, "Pump-out.", places[0].Info)
}

func TestNeighboringMarinasStayApart(t *testing.T) {
	places := extractFeatures(t,
		enctest.NewFeature("HRBFAC", shore, "CATHAF", "5", "OBJNAM", "Hull Yacht Club"),
		enctest.NewFeature("HRBFAC", nearShore, "CATHAF", "5", "OBJNAM", "Bay Marina"))

	require.Len(t, places, 2)
}

func TestBeachesAndHarboursAreRecognizedByName(t *testing.T) {
	places := extractFeatures(t,
		enctest.NewFeature("LNDRGN", shore, "OBJNAM", "Nantasket Beach"),
		enctest.NewFeature("BUAARE", shore, "OBJNAM", "Miami Beach"),
		enctest.NewFeature("SEAARE", shore, "OBJNAM", "Cohasset Harbor"))

	require.ElementsMatch(t, []string{"beach: Nantasket Beach", "town: Miami Beach", "harbour: Cohasset Harbor"}, listLabels(places))
}

func TestNameThatSpansTwoCellsHasOneLabel(t *testing.T) {
	places := extractPlaces(t, nil,
		enctest.NewCell("WEST", 20_000, westBox, enctest.NewFeature("SEAARE", westBox, "OBJNAM", "Broad Sound")),
		enctest.NewCell("EAST", 20_000, eastBox, enctest.NewFeature("SEAARE", eastBox, "OBJNAM", "Broad Sound")))

	require.Equal(t, []string{"water: Broad Sound"}, listLabels(places))
}

func TestDistantPlacesOfOneNameStayApart(t *testing.T) {
	places := extractFeatures(t,
		enctest.NewFeature("SEAARE", shore, "OBJNAM", "Black Rock"), enctest.NewFeature("SEAARE", orb.Point{-70.95, 42.09}, "OBJNAM", "Black Rock"))

	require.Len(t, places, 2)
}

func TestOSMDuplicateAddsItsContactDetails(t *testing.T) {
	cell := enctest.NewCell("WEST", 20_000, westBox, enctest.NewFeature("HRBFAC", shore, "CATHAF", "5", "OBJNAM", "Hewitts Cove Marina"))
	duplicate := place.Place{Kind: place.Marina, Name: "Hewitt's Cove Marina", Position: nearShore, Phone: "555-0100", Hours: "24/7", Website: "https://example.com"}

	places := extractPlaces(t, []place.Facility{{Place: duplicate}}, cell)

	expected := duplicate
	expected.Name, expected.Position, expected.MinZoom = "Hewitts Cove Marina", shore, place.POIZoom
	require.Equal(t, []place.Place{expected.Finalize()}, places)
}
