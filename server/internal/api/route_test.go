package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/enc"
	"leadline/server/internal/routing/routingtest"
)

// routeServer serves a bay of 10 m water, with land west of x = -1500 and a cable along x = 0.
type routeServer struct {
	*apitest.Server
	chart *routingtest.Chart
}

func startRouteServer(t *testing.T, requestsPerMinute uint) routeServer {
	area := routingtest.NewRectangle(-2000, -2000, 2000, 2000)
	chart := routingtest.NewChart(orb.Point{-70.95, 42.35}, area).AddWater(10, area).
		AddLand(routingtest.NewRectangle(-2000, -2000, -1500, 2000)).
		Add("CBLOHD", enc.Attributes{"VERCLR": "12"}, orb.LineString{{0, -2000}, {0, 2000}})
	server := apitest.Start(t, func(options *apitest.Options) { options.Config.Routing.RequestsPerMinute = requestsPerMinute })
	routingtest.ImportCharts(t, server.Options.Config.DataDirectory, chart)
	return routeServer{server, chart}
}

func (s routeServer) getPosition(x float64) api.Position {
	point := s.chart.GetPosition(x, 0)
	return api.Position{Lat: point.Lat(), Lon: point.Lon()}
}

func (s routeServer) newRequest() api.AutorouteRequest {
	return api.AutorouteRequest{Start: s.getPosition(-852), Destination: s.getPosition(1000), SafetyM: 2, SpeedKn: 10}
}

func (s routeServer) requestRoute(t *testing.T, body any) apitest.Response {
	return s.Send(t, http.MethodPost, "/route", "", body)
}

func TestRouteReturnsPointsDurationDepthsAndSpans(t *testing.T) {
	server := startRouteServer(t, 0)
	request := server.newRequest()

	route := apitest.Decode[api.Autoroute](t, server.requestRoute(t, request), http.StatusOK)

	require.Equal(t, api.Autoroute{
		Points: []api.Position{request.Start, request.Destination}, LengthM: 1852, DurationS: 360, ShallowestM: 10,
		DepthProfile:       []api.DepthSample{{DistanceM: 0, DepthM: new(10.0)}, {DistanceM: 1852, DepthM: new(10.0)}},
		Spans:              []api.OverheadSpan{{Kind: "cable", ClearanceM: new(12.0), Position: route.Spans[0].Position, DistanceM: 851}},
		UncheckedStretches: []api.UncheckedStretch{},
	}, route)
}

func TestRouteReportsAMovedViaPointAsUnchecked(t *testing.T) {
	server := startRouteServer(t, 0)
	request := server.newRequest()
	request.Via = &[]api.Position{server.getPosition(-1600)}

	route := apitest.Decode[api.Autoroute](t, server.requestRoute(t, request), http.StatusOK)

	stretch := route.UncheckedStretches[0]
	require.Equal(t, api.UncheckedStretchStopVia, stretch.Stop)
	require.Equal(t, new(0), stretch.ViaIndex)
	require.InDelta(t, 104, stretch.DistanceM, 4)
	require.Contains(t, route.Points, stretch.To)
}

func TestRouteRefusalGivesItsReasonAndField(t *testing.T) {
	server := startRouteServer(t, 0)
	deep, tall, inland := server.newRequest(), server.newRequest(), server.newRequest()
	deep.SafetyM, tall.AirDraftM = 50, new(15.0)
	inland.Via = &[]api.Position{server.getPosition(0), server.getPosition(-1900)}
	for _, test := range []struct {
		request api.AutorouteRequest
		code    api.RouteRefusalCode
		field   *string
	}{{deep, "start_unsafe", new("start")}, {tall, "air_draft", nil}, {inland, "via_unsafe", new("via.1")}} {
		refusal := apitest.Decode[api.RouteRefusal](t, server.requestRoute(t, test.request), http.StatusUnprocessableEntity)

		require.Equal(t, api.RouteRefusal{Code: test.code, Message: "no safe route", Field: test.field}, refusal)
	}
}

func TestRouteRejectsInvalidInput(t *testing.T) {
	server := startRouteServer(t, 0)
	for field, corrupt := range map[string]func(*api.AutorouteRequest){
		"start.lat":       func(r *api.AutorouteRequest) { r.Start.Lat = 91 },
		"destination.lon": func(r *api.AutorouteRequest) { r.Destination.Lon = -181 },
		"safetyM":         func(r *api.AutorouteRequest) { r.SafetyM = -1 },
		"speedKn":         func(r *api.AutorouteRequest) { r.SpeedKn = 0 },
		"airDraftM":       func(r *api.AutorouteRequest) { r.AirDraftM = new(-1.0) },
		"via":             func(r *api.AutorouteRequest) { r.Via = new(make([]api.Position, 21)) },
	} {
		request := server.newRequest()
		corrupt(&request)

		body := apitest.Decode[api.Error](t, server.requestRoute(t, request), http.StatusBadRequest)

		require.Contains(t, strings.ReplaceAll(body.Message, "/", "."), field)
	}
}

func TestRouteRateLimitEndsAfterAMinute(t *testing.T) {
	server := startRouteServer(t, 1)
	statuses := []int{server.requestRoute(t, server.newRequest()).Status, server.requestRoute(t, server.newRequest()).Status}

	server.Clock.Advance(time.Minute)
	statuses = append(statuses, server.requestRoute(t, server.newRequest()).Status)

	require.Equal(t, []int{http.StatusOK, http.StatusTooManyRequests, http.StatusOK}, statuses)
}

func TestRouteCheckReturnsLandWithoutADepth(t *testing.T) {
	server := startRouteServer(t, 0)
	request := api.RouteCheckRequest{Points: []api.Position{server.getPosition(-1700), server.getPosition(-1000)}, SafetyM: 2}

	check := apitest.Decode[api.RouteCheck](t, server.Send(t, http.MethodPost, "/route/check", "", request), http.StatusOK)

	require.Equal(t, new(10.0), check.ShallowestM)
	require.Nil(t, check.DepthProfile[0].DepthM)
	require.Len(t, check.UnsafeStretches, 1)
	require.Equal(t, api.UnsafeStretchReasonLand, check.UnsafeStretches[0].Reason)
	require.InDelta(t, 200, check.UnsafeStretches[0].EndDistanceM, 0.1)
}
