package traffic

import (
	"bytes"
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/ais"
	"leadline/server/internal/clock"
)

type decodedVessel struct {
	MMSI int
	Lat  float64
	Name string
}

type decodedUpdate struct {
	Feed                    FeedStatus
	IsComplete, IsOverLimit bool
	Vessels                 []decodedVessel
}

// fixture is a fleet with one subscriber, driven one snapshot at a time.
type fixture struct {
	*Fleet
	clock *clock.Manual
	state subscription
	view  *view
}

func newFixture() *fixture {
	manualClock := clock.NewManual(time.Date(2027, time.June, 5, 12, 0, 0, 0, time.UTC))
	return &fixture{Fleet: NewFleet(TCPFeed{}, manualClock), clock: manualClock, view: &view{west: -71, south: 42, east: -70, north: 43}}
}

func (f *fixture) reportPosition(mmsi int, lat, lon float64) {
	f.applyReport(ais.Report{MMSI: mmsi, Motion: &ais.Motion{Lat: lat, Lon: lon}})
}

// receiveUpdate returns nil when the subscriber is sent nothing.
func (f *fixture) receiveUpdate(t *testing.T) *decodedUpdate {
	f.publishSnapshot()
	var buffer bytes.Buffer
	if !f.state.encodeUpdate(&buffer, f.snapshot.Load(), f.view, f.clock.Now()) {
		return nil
	}
	var update decodedUpdate
	require.NoError(t, json.Unmarshal(buffer.Bytes(), &update))
	return &update
}

func TestFirstUpdateListsOnlyVesselsInView(t *testing.T) {
	f := newFixture()
	f.reportPosition(1, 42.5, -70.5)
	f.reportPosition(2, 44, -70.5)

	require.Equal(t, &decodedUpdate{Feed: FeedLive, IsComplete: true, Vessels: []decodedVessel{{MMSI: 1, Lat: 42.5}}}, f.receiveUpdate(t))
}

func TestLaterUpdateListsOnlyChangedVessels(t *testing.T) {
	f := newFixture()
	f.reportPosition(1, 42.5, -70.5)
	f.reportPosition(2, 42.6, -70.5)
	f.receiveUpdate(t)

	f.reportPosition(2, 42.7, -70.5)

	require.Equal(t, &decodedUpdate{Feed: FeedLive, Vessels: []decodedVessel{{MMSI: 2, Lat: 42.7}}}, f.receiveUpdate(t))
}

func TestSlowClientReceivesChangesOfSkippedSnapshots(t *testing.T) {
	f := newFixture()
	f.receiveUpdate(t)
	f.reportPosition(1, 42.5, -70.5)
	f.publishSnapshot()
	f.reportPosition(2, 42.6, -70.5)
	f.publishSnapshot()

	require.ElementsMatch(t, []decodedVessel{{MMSI: 1, Lat: 42.5}, {MMSI: 2, Lat: 42.6}}, f.receiveUpdate(t).Vessels)
}

func TestIdleClientReceivesOnlyHeartbeats(t *testing.T) {
	f := newFixture()
	f.receiveUpdate(t)

	require.Nil(t, f.receiveUpdate(t))
	f.clock.Advance(15 * time.Second)
	require.NotNil(t, f.receiveUpdate(t))
}

func TestVesselThatLeavesViewIsSentOnce(t *testing.T) {
	f := newFixture()
	f.reportPosition(1, 42.9, -70.5)
	f.receiveUpdate(t)

	f.reportPosition(1, 43.1, -70.5)
	require.Equal(t, []decodedVessel{{MMSI: 1, Lat: 43.1}}, f.receiveUpdate(t).Vessels)
	f.reportPosition(1, 43.2, -70.5)
	require.Nil(t, f.receiveUpdate(t))
}

func TestViewMayCrossLongitude180(t *testing.T) {
	f := newFixture()
	f.view = &view{west: 179, south: -18, east: -179, north: -16}
	f.reportPosition(1, -17, 179.99)
	f.reportPosition(2, -17, -179.99)
	f.reportPosition(3, -17, 0)

	require.ElementsMatch(t, []decodedVessel{{MMSI: 1, Lat: -17}, {MMSI: 2, Lat: -17}}, f.receiveUpdate(t).Vessels)
}

func TestNameReceivedBeforePositionIsKept(t *testing.T) {
	f := newFixture()
	f.applyReport(ais.Report{MMSI: 1, Identity: ais.Identity{Name: `"SEA" \ STAR`}})
	require.Empty(t, f.receiveUpdate(t).Vessels)

	f.reportPosition(1, 42.5, -70.5)

	require.Equal(t, []decodedVessel{{MMSI: 1, Lat: 42.5, Name: `"SEA" \ STAR`}}, f.receiveUpdate(t).Vessels)
}

func TestPositionExpiresAfterTenMinutes(t *testing.T) {
	f := newFixture()
	f.reportPosition(1, 42.5, -70.5)
	f.clock.Advance(time.Second)
	f.reportPosition(2, 42.6, -70.5)
	f.clock.Advance(10 * time.Minute)

	require.Equal(t, []decodedVessel{{MMSI: 2, Lat: 42.6}}, f.receiveUpdate(t).Vessels)
}

func TestSilentVesselIsRemovedFromMemory(t *testing.T) {
	f := newFixture()
	f.reportPosition(1, 42.5, -70.5)
	f.clock.Advance(61 * time.Minute)

	f.publishSnapshot()

	require.Empty(t, f.vessels)
}

func TestReportWithoutMMSIIsIgnored(t *testing.T) {
	f := newFixture()
	f.reportPosition(0, 42.5, -70.5)

	require.Empty(t, f.receiveUpdate(t).Vessels)
}

func TestSilentFeedIsReportedAsDown(t *testing.T) {
	f := newFixture()
	f.reportPosition(1, 42.5, -70.5)
	f.clock.Advance(5*time.Minute + time.Second)

	require.Equal(t, FeedDown, f.receiveUpdate(t).Feed)
}

func TestViewOverLimitListsNoVessels(t *testing.T) {
	f := newFixture()
	for index := range 5001 {
		f.reportPosition(index+1, 42.5, -70.5)
	}

	require.Equal(t, &decodedUpdate{Feed: FeedLive, IsComplete: true, IsOverLimit: true, Vessels: []decodedVessel{}}, f.receiveUpdate(t))
}

func TestParseViewRejectsInvalidMessages(t *testing.T) {
	for _, message := range []string{``, `{}`, `{"bounds":[1,2,3]}`, `{"bounds":[0,0,181,1]}`, `{"bounds":[0,2,1,1]}`, `{"bounds":"x"}`} {
		_, err := parseView([]byte(message))
		require.Error(t, err, message)
	}
}
