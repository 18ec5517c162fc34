package api_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/ais/aistest"
	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/traffic"
)

const trafficTestTimeout = 30 * time.Second

var harborTug = aistest.Vessel{MMSI: 366999001, Name: "Liberty", ShipType: 52, LengthM: 28, Lat: 42.35, Lon: -70.95, SpeedKn: 7.5, CourseDeg: 90}

// startServerWithAISFeed returns a server and the listener to which it connects for AIS sentences.
func startServerWithAISFeed(t *testing.T) (*apitest.Server, net.Listener) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return apitest.Start(t, func(options *apitest.Options) {
		options.Dependencies.Traffic.Feed = traffic.TCPFeed{Address: listener.Addr().String()}
	}), listener
}

func acceptFeedAndReport(t *testing.T, listener net.Listener, vessel aistest.Vessel) net.Conn {
	connection, err := listener.Accept()
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	_, err = io.WriteString(connection, "not a sentence!\r\n"+aistest.EncodeExtendedReport(vessel))
	require.NoError(t, err)
	return connection
}

func dialTraffic(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", token}}
	connection, response, err := dialer.Dial("ws"+strings.TrimPrefix(server.URL, "http")+"/traffic", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(trafficTestTimeout)))
	return connection
}

func openTrafficStream(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	connection := dialTraffic(t, server, token)
	require.NoError(t, connection.WriteJSON(api.TrafficView{Bounds: []float64{-71.1, 42.2, -70.8, 42.5}}))
	return connection
}

func waitForTrafficUpdate(t *testing.T, connection *websocket.Conn, isExpected func(api.TrafficUpdate) bool) api.TrafficUpdate {
	for {
		_, message, err := connection.ReadMessage()
		require.NoError(t, err)
		decoder := json.NewDecoder(bytes.NewReader(message))
		decoder.DisallowUnknownFields()
		var update api.TrafficUpdate
		require.NoError(t, decoder.Decode(&update))
		if isExpected(update) {
			return update
		}
	}
}

func hasVessels(update api.TrafficUpdate) bool { return len(update.Vessels) > 0 }

func isCompleteUpdate(update api.TrafficUpdate) bool { return update.IsComplete }

func waitForTrafficCloseCode(t *testing.T, connection *websocket.Conn) int {
	for {
		if _, _, err := connection.ReadMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(t, err, &closeError)
			return closeError.Code
		}
	}
}

func TestTrafficRefusesSignedOutAndFreeUsers(t *testing.T) {
	server := apitest.Start(t)

	require.Equal(t, http.StatusUnauthorized, server.Send(t, http.MethodGet, "/traffic", "", nil).Status)
	require.Equal(t, http.StatusPaymentRequired, server.Send(t, http.MethodGet, "/traffic", server.SignIn(t).Token, nil).Status)
}

func TestTrafficPushesVesselFromFeed(t *testing.T) {
	server, listener := startServerWithAISFeed(t)
	stream := openTrafficStream(t, server, server.SignInOnTrial(t).Token)

	acceptFeedAndReport(t, listener, harborTug)

	update := waitForTrafficUpdate(t, stream, hasVessels)
	require.Equal(t, api.TrafficUpdateFeedLive, update.Feed)
	require.Equal(t, []api.TrafficVessel{{
		Mmsi: 366999001, Lat: 42.35, Lon: -70.95, ReportedAtMs: server.Clock.Now().UnixMilli(),
		SpeedKn: new(7.5), CourseDeg: new(90.0), HeadingDeg: new(90), Name: new("LIBERTY"), ShipType: new(52), LengthM: new(28),
	}}, update.Vessels)
}

func TestTrafficReportsFeedDownThenReconnects(t *testing.T) {
	server, listener := startServerWithAISFeed(t)
	stream := openTrafficStream(t, server, server.SignInOnTrial(t).Token)
	feed := acceptFeedAndReport(t, listener, harborTug)
	waitForTrafficUpdate(t, stream, hasVessels)

	require.NoError(t, feed.Close())
	waitForTrafficUpdate(t, stream, func(update api.TrafficUpdate) bool { return update.Feed == api.TrafficUpdateFeedDown })
	movedTug := harborTug
	movedTug.Lat = 42.36
	acceptFeedAndReport(t, listener, movedTug)

	require.InDelta(t, 42.36, waitForTrafficUpdate(t, stream, hasVessels).Vessels[0].Lat, 1e-9)
}

func TestTrafficSaysThatNoFeedIsConfigured(t *testing.T) {
	server := apitest.Start(t)

	update := waitForTrafficUpdate(t, openTrafficStream(t, server, server.SignInOnTrial(t).Token), isCompleteUpdate)

	require.Equal(t, api.TrafficUpdateFeedNone, update.Feed)
	require.Empty(t, update.Vessels)
}

func TestTrafficStreamEndsWithTrial(t *testing.T) {
	server := apitest.Start(t)
	stream := openTrafficStream(t, server, server.SignInOnTrial(t).Token)
	waitForTrafficUpdate(t, stream, isCompleteUpdate)

	server.Clock.Advance(14*24*time.Hour + time.Minute)

	require.Equal(t, 4402, waitForTrafficCloseCode(t, stream))
}

func TestTrafficStreamEndsWithSession(t *testing.T) {
	server := apitest.Start(t)
	user := server.SignInOnTrial(t)
	stream := openTrafficStream(t, server, user.Token)
	waitForTrafficUpdate(t, stream, isCompleteUpdate)

	server.Send(t, http.MethodPost, "/auth/logout", user.Token, nil)
	server.Clock.Advance(time.Minute)

	require.Equal(t, 4401, waitForTrafficCloseCode(t, stream))
}

func TestTrafficStreamRejectsInvalidView(t *testing.T) {
	server := apitest.Start(t)
	stream := openTrafficStream(t, server, server.SignInOnTrial(t).Token)

	require.NoError(t, stream.WriteJSON(api.TrafficView{Bounds: []float64{0, 95, 1, 96}}))

	require.Equal(t, websocket.ClosePolicyViolation, waitForTrafficCloseCode(t, stream))
}

func TestTrafficRefusesNinthStreamOfOneUser(t *testing.T) {
	server := apitest.Start(t)
	token := server.SignInOnTrial(t).Token
	for range 8 {
		waitForTrafficUpdate(t, openTrafficStream(t, server, token), isCompleteUpdate)
	}

	require.Equal(t, websocket.CloseTryAgainLater, waitForTrafficCloseCode(t, dialTraffic(t, server, token)))
}
