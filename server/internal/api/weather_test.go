package api_test

import (
	"context"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/forecast"
	"leadline/server/internal/forecast/forecasttest"
)

const (
	bostonWeatherPath = "/weather?lat=42.33&lon=-70.9"
	bostonGridPath    = "/weather/grid?west=-73&south=42&east=-69&north=43&columnCount=3&rowCount=2&layer="
)

// startWeatherServer imports a 6 h old run with a west wind of 10 m/s and no waves.
func startWeatherServer(t *testing.T) *apitest.Server {
	server := apitest.Start(t)
	fields := forecasttest.NewWestWind(10)
	fields[forecast.Gust] = forecasttest.Constant(15)
	fields[forecast.Temperature] = forecasttest.Constant(291.15)
	fields[forecast.Pressure] = forecasttest.Constant(101_320)
	fields[forecast.PrecipitationRate] = forecasttest.Constant(0.0005)
	forecasttest.Import(t, server.Options.Config.DataDirectory, forecasttest.NewRun(server.Clock.Now().Add(-6*time.Hour), 144, fields))
	return server
}

func getPointForecast(t *testing.T, server *apitest.Server) api.PointForecast {
	return apitest.Decode[api.PointForecast](t, server.Send(t, http.MethodGet, bostonWeatherPath, "", nil), http.StatusOK)
}

func TestWeatherHasHourlyRowsForFiveDays(t *testing.T) {
	server := startWeatherServer(t)
	currentHour := server.Clock.Now()
	server.Clock.Advance(20 * time.Minute)

	points := getPointForecast(t, server).Points

	require.Len(t, points, 121)
	require.Equal(t, api.WeatherPoint{
		Lat: 42.33, Lon: -70.9, Time: currentHour.Add(time.Hour), FetchedAt: server.Clock.Now(),
		WindKn: 19.4, WindDirDeg: 270, GustKn: new(29.2), TempC: new(18.0), PressureHpa: new(1013.2), PrecipitationMm: new(1.8),
	}, points[1])
}

func TestWeatherOfOldRunIsNotPresentedAsFresh(t *testing.T) {
	server := startWeatherServer(t)
	runTime := server.Clock.Now().Add(-6 * time.Hour)
	server.Clock.Advance(48 * time.Hour)

	reply := getPointForecast(t, server)

	require.Equal(t, api.ForecastOrigin{ModelRunAt: runTime, IsOutdated: true}, reply.Origin)
	require.Equal(t, runTime, reply.Points[0].FetchedAt)
	require.Equal(t, runTime.Add(144*time.Hour), reply.Points[len(reply.Points)-1].Time)
}

func TestWeatherWithOldWaveRunIsOutdated(t *testing.T) {
	server := startWeatherServer(t)
	waves := forecasttest.NewRun(server.Clock.Now().Add(-24*time.Hour), 144, forecasttest.Fields{forecast.WaveHeight: forecasttest.Constant(1)})
	forecasttest.Import(t, server.Options.Config.DataDirectory, waves)

	require.True(t, getPointForecast(t, server).Origin.IsOutdated)
}

func TestWeatherOfExpiredRunIsNotFound(t *testing.T) {
	server := startWeatherServer(t)
	server.Clock.Advance(7 * 24 * time.Hour)

	for _, path := range []string{bostonWeatherPath, bostonGridPath + "wind"} {
		require.Equal(t, "no_forecast", apitest.Decode[api.Error](t, server.Send(t, http.MethodGet, path, "", nil), http.StatusNotFound).Code)
	}
}

func TestWeatherOfRunningReplicaFollowsImport(t *testing.T) {
	server := startWeatherServer(t)
	replica := server.StartReplica(t)
	getPointForecast(t, replica)

	forecasttest.Import(t, server.Options.Config.DataDirectory, forecasttest.NewRun(server.Clock.Now().Add(144*time.Hour), 6, forecasttest.NewWestWind(1)))
	server.Clock.Advance(144 * time.Hour)

	require.Equal(t, 1.9, getPointForecast(t, replica).Points[0].WindKn)
}

func TestWeatherRejectsInvalidQuery(t *testing.T) {
	server := apitest.Start(t)
	for _, path := range []string{
		"/weather?lat=95&lon=0", "/weather?lat=42", "/weather?lat=NaN&lon=0", bostonGridPath + "snow",
		"/weather/grid?layer=wind&west=0&south=2&east=1&north=1&columnCount=2&rowCount=2",
		"/weather/grid?layer=wind&west=0&south=0&east=1&north=1&columnCount=33&rowCount=2",
	} {
		require.Equal(t, http.StatusBadRequest, server.Send(t, http.MethodGet, path, "", nil).Status, path)
	}
}

func TestRouteWeatherIsNullOutsideCoverage(t *testing.T) {
	server := startWeatherServer(t)
	body := api.GetRouteWeatherJSONRequestBody{Positions: []api.Position{{Lat: 42, Lon: -70}, {Lat: 10, Lon: -70}}}

	reply := apitest.Decode[api.RouteForecast](t, server.Send(t, http.MethodPost, "/weather/route", "", body), http.StatusOK)

	require.Equal(t, slices.Repeat(api.ForecastValues{new(19.4)}, 121), reply.Series[0].WindKn)
	require.Equal(t, make(api.ForecastValues, 121), reply.Series[1].WindKn)
}

func TestRouteWeatherRejectsMoreThan200Positions(t *testing.T) {
	body := api.GetRouteWeatherJSONRequestBody{Positions: make([]api.Position, 201)}

	require.Equal(t, http.StatusBadRequest, apitest.Start(t).Send(t, http.MethodPost, "/weather/route", "", body).Status)
}

func TestWeatherGridRunsFromNorthWestEveryThreeHours(t *testing.T) {
	server := startWeatherServer(t)

	frames := apitest.Decode[api.GridForecast](t, server.Send(t, http.MethodGet, bostonGridPath+"rain", "", nil), http.StatusOK).Frames

	require.Len(t, frames, 41)
	row := api.ForecastValues{nil, new(1.8), new(1.8)}
	require.Equal(t, api.ForecastFrame{Time: server.Clock.Now().Add(3 * time.Hour), Values: slices.Concat(row, row)}, frames[1])
}

func TestForecastImportRunsAtStart(t *testing.T) {
	started := make(chan struct{}, 2)

	apitest.Start(t, func(options *apitest.Options) {
		options.Dependencies.Weather.ImportForecasts = func(context.Context) error { started <- struct{}{}; return nil }
	})

	select {
	case <-started:
	case <-time.After(time.Minute):
		t.Fatal("ImportForecasts was not called")
	}
}
