package system_test

import (
	"context"
	"fmt"
	"math"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/forecast"
	"leadline/server/internal/forecast/forecasttest"
	"leadline/server/internal/grib"
	"leadline/server/internal/record"
	"leadline/server/internal/record/recordtest"
)

const safetyM = 1.5

type scenario struct {
	name           string
	runStep        func(context.Context, *loadUser) error
	hasLiveChannel bool
}

// passages holds the points of Boston to Salem and of Miami Beach to Fort Pierce. Each is in safe water.
type passages [][]api.Position

func listScenarios(b *testing.B, server *replica) []scenario {
	var p passages
	for _, ends := range [][2]api.Position{
		{{Lat: 42.358, Lon: -71.04}, {Lat: 42.522, Lon: -70.872}},
		{{Lat: 25.79, Lon: -80.115}, {Lat: 27.4655, Lon: -80.305}},
	} {
		response := server.Send(b, http.MethodPost, "/route", "", newRouteRequest(ends[0], ends[1]))
		p = append(p, apitest.Decode[api.Autoroute](b, response, http.StatusOK).Points)
	}
	scenarios := []scenario{
		{name: "base tiles", runStep: func(ctx context.Context, user *loadUser) error { return p.getTile(ctx, user, "base") }},
		{name: "depth tiles", runStep: func(ctx context.Context, user *loadUser) error { return p.getTile(ctx, user, "depth") }},
		{name: "routes", runStep: p.findRoute},
		{name: "point weather", runStep: p.getPointWeather},
		{name: "route weather", runStep: p.getRouteWeather},
		{name: "weather overlay", runStep: p.getWeatherGrid},
		{name: "place search", runStep: p.searchPlaces},
		{name: "discover", runStep: p.listWaters},
		{name: "sync", runStep: syncWaypoint, hasLiveChannel: true},
	}
	runAnyStep := func(ctx context.Context, user *loadUser) error { return pickItem(user, scenarios).runStep(ctx, user) }
	return slices.Concat(scenarios, []scenario{{name: "all together", runStep: runAnyStep, hasLiveChannel: true}})
}

// importForecast stores six days of varying weather on a 0.25° grid over the US east coast.
func importForecast(b *testing.B, dataDirectory string) {
	varyAround := func(mean, amplitude float64) forecasttest.ValueFunc {
		return func(lat, lon float64, stepHours int) float64 {
			return mean + amplitude*math.Sin(lat+2*lon+float64(stepHours)/7)
		}
	}
	run := forecasttest.NewRun(time.Now().UTC().Truncate(6*time.Hour), 144, forecasttest.Fields{
		forecast.WindEast: varyAround(3, 8), forecast.WindNorth: varyAround(-1, 5), forecast.Gust: varyAround(12, 4),
		forecast.Temperature: varyAround(290, 5), forecast.Pressure: varyAround(101_300, 900), forecast.PrecipitationRate: varyAround(1e-4, 1e-4),
		forecast.WaveHeight: varyAround(1.5, 1), forecast.WavePeriod: varyAround(7, 2),
	})
	run.Grid = grib.Grid{ColumnCount: 65, RowCount: 89, FirstLat: 46, FirstLon: 277, LatStepDeg: -0.25, LonStepDeg: 0.25}
	forecasttest.Import(b, dataDirectory, run)
}

func pickItem[T any](user *loadUser, items []T) T { return items[user.random.IntN(len(items))] }

// pickPosition returns a position within about 5 km of a passage.
func (p passages) pickPosition(user *loadUser) api.Position {
	position := pickItem(user, pickItem(user, p))
	return api.Position{Lat: position.Lat + (user.random.Float64()-0.5)/10, Lon: position.Lon + (user.random.Float64()-0.5)/10}
}

func (p passages) getTile(ctx context.Context, user *loadUser, tileSet string) error {
	position := p.pickPosition(user)
	tile := maptile.At(orb.Point{position.Lon, position.Lat}, maptile.Zoom(9+user.random.IntN(6)))
	return user.getPath(ctx, "/tiles/%s/%d/%d/%d", tileSet, tile.Z, tile.X, tile.Y)
}

func newRouteRequest(start, destination api.Position) api.AutorouteRequest {
	return api.AutorouteRequest{Start: start, Destination: destination, SafetyM: safetyM, SpeedKn: 15}
}

func (p passages) findRoute(ctx context.Context, user *loadUser) error {
	points := pickItem(user, p)
	order := user.random.Perm(len(points))
	return user.timeRequest(ctx, http.MethodPost, "/route", newRouteRequest(points[order[0]], points[order[1]]), nil)
}

func (p passages) getPointWeather(ctx context.Context, user *loadUser) error {
	position := p.pickPosition(user)
	return user.getPath(ctx, "/weather?lat=%f&lon=%f", position.Lat, position.Lon)
}

func (p passages) getRouteWeather(ctx context.Context, user *loadUser) error {
	positions := make([]api.Position, 20)
	for index := range positions {
		positions[index] = p.pickPosition(user)
	}
	return user.timeRequest(ctx, http.MethodPost, "/weather/route", map[string]any{"positions": positions}, nil)
}

func (p passages) getWeatherGrid(ctx context.Context, user *loadUser) error {
	centre := p.pickPosition(user)
	return user.getPath(ctx, "/weather/grid?layer=wind&west=%f&south=%f&east=%f&north=%f&columnCount=11&rowCount=17",
		centre.Lon-0.6, centre.Lat-1, centre.Lon+0.6, centre.Lat+1)
}

func (p passages) searchPlaces(ctx context.Context, user *loadUser) error {
	position := p.pickPosition(user)
	text := pickItem(user, []string{"ramp", "fuel", "sa", "salem", "deer+isl", "lake+worth", "ledge"})
	return user.getPath(ctx, "/places?q=%s&lat=%f&lon=%f", text, position.Lat, position.Lon)
}

func (p passages) listWaters(ctx context.Context, user *loadUser) error {
	position := p.pickPosition(user)
	return user.getPath(ctx, "/waters?lat=%f&lon=%f", position.Lat, position.Lon)
}

// syncWaypoint pushes a new waypoint, and checks that the next pull returns it.
func syncWaypoint(ctx context.Context, user *loadUser) error {
	item := recordtest.NewWaypoint("Ledge")
	if err := user.timeRequest(ctx, http.MethodPost, "/sync", map[string]any{"items": []any{item}}, nil); err != nil {
		return err
	}
	var page record.Page
	if err := user.timeRequest(ctx, http.MethodGet, "/sync?since="+user.cursor, nil, &page); err != nil {
		return err
	}
	if len(page.Items) != 1 || page.Items[0].ID != item.ID {
		return fmt.Errorf("pull returned %d items, expected only %s", len(page.Items), item.ID)
	}
	user.cursor = page.Cursor
	return nil
}

func discardMessages(connection *websocket.Conn) {
	for err := error(nil); err == nil; {
		_, _, err = connection.NextReader()
	}
}
