package routing_test

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/enc"
	"leadline/server/internal/routing"
	"leadline/server/internal/routing/vector"
)

func TestFieldCase16AirDraftChoosesBetweenALowBridgeAndALongerChannel(t *testing.T) {
	chart := newBay(boston).
		AddLand(newRectangle(-300, -2000, 300, -20)).
		AddLand(newRectangle(-300, 20, 300, 800)).
		AddLand(newRectangle(-300, 900, 300, 2000)).
		Add("BRIDGE", enc.Attributes{"CATBRG": "1", "VERCLR": "3", "OBJNAM": "Low Bridge"}, newRectangle(-5, -30, 5, 30))
	f := newFixture(t, chart)

	longer, longerLine := f.findRoute(routing.Limits{SafetyM: 2, AirDraftM: 4}, west, east)
	shorter, _ := f.findRoute(defaultLimits, west, east)

	require.Greater(t, longerLine.Bound().Top(), 800.0)
	require.Empty(t, longer.Spans)
	require.InDelta(t, 2000, shorter.LengthM, 1)
	require.Len(t, shorter.Spans, 1)
	require.Equal(t, vector.Span{Name: "Low Bridge", ClearanceM: 3}, shorter.Spans[0].Span)
	require.InDelta(t, 995, shorter.Spans[0].DistanceM, 1)
}

func TestSpanBlocksAnAirDraftOf4MetersUnlessKnownToBeHigher(t *testing.T) {
	for name, test := range map[string]struct {
		class      string
		attributes enc.Attributes
		isPassable bool
	}{
		"high fixed bridge":                 {"BRIDGE", enc.Attributes{"VERCLR": "4.1"}, true},
		"fixed bridge of equal height":      {"BRIDGE", enc.Attributes{"VERCLR": "4"}, false},
		"fixed bridge of unknown clearance": {"BRIDGE", enc.Attributes{"CATBRG": "1"}, false},
		"bascule bridge":                    {"BRIDGE", enc.Attributes{"CATBRG": "5", "VERCCL": "1"}, true},
		"lifting bridge that stays too low": {"BRIDGE", enc.Attributes{"CATBRG": "4", "VERCCL": "1", "VERCOP": "3"}, false},
		"cable of unknown clearance":        {"CBLOHD", nil, false},
		"cable with a low safe clearance":   {"CBLOHD", enc.Attributes{"VERCLR": "9", "VERCSA": "3"}, false},
		"low pipeline":                      {"PIPOHD", enc.Attributes{"VERCLR": "2"}, false},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, newBay(boston).Add(test.class, test.attributes, orb.LineString{{0, -2000}, {0, 2000}}))
			limits := routing.Limits{SafetyM: 2, AirDraftM: 4}

			if test.isPassable {
				route, _ := f.findRoute(limits, west, east)
				require.Len(t, route.Spans, 1)
			} else {
				require.Equal(t, routing.ReasonAirDraft, f.getRefusal(limits, west, east).Reason)
			}
		})
	}
}

func TestSpanOverTwoDepthAreasIsReportedOnce(t *testing.T) {
	chart := newBay(boston).AddWater(5, newRectangle(0, -100, 100, 100)).Add("BRIDGE", nil, newRectangle(-10, -100, 10, 100))

	require.Len(t, newFixture(t, chart).checkRoute(defaultLimits, west, east).Spans, 1)
}
