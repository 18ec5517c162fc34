package api

import (
	"context"
	"math"
	"slices"
	"time"

	"leadline/server/internal/apperror"
	"leadline/server/internal/clock"
	"leadline/server/internal/forecast"
)

const gridFrameInterval = 3 * time.Hour

var errNoForecast = apperror.New(apperror.NotFound, "no_forecast", "no imported model run covers this position and time")

// WeatherHandlers serves the weather operations.
type WeatherHandlers struct {
	Forecasts forecast.Provider
	Clock     clock.Clock
}

// GetWeather implements GET /weather.
func (h WeatherHandlers) GetWeather(ctx context.Context, request GetWeatherRequestObject) (GetWeatherResponseObject, error) {
	now := h.Clock.Now().UTC().Truncate(time.Second)
	position, times := forecast.Position{Lat: request.Params.Lat, Lon: request.Params.Lon}, forecast.ListTimes(now, time.Hour)
	result, err := h.Forecasts.GetForecast(ctx, []forecast.Position{position}, times)
	if err != nil {
		return nil, err
	}
	series := result.Series[0]
	reply := GetWeather200JSONResponse{
		Origin:              describeForecastOrigin(result, now),
		WaveSourceDistanceM: roundForecastValue(series.WaveSourceDistanceM, 0),
		Points:              make([]WeatherPoint, 0, len(times)),
	}
	fetchedAt := now
	if reply.Origin.IsOutdated {
		fetchedAt = result.RunTime
	}
	for index, conditions := range series.Conditions {
		if math.IsNaN(conditions.WindKn()) {
			continue
		}
		reply.Points = append(reply.Points, WeatherPoint{
			Lat: position.Lat, Lon: position.Lon, Time: times[index], FetchedAt: fetchedAt,
			WindKn:          *getWindKn(conditions),
			WindDirDeg:      *getWindDirDeg(conditions),
			GustKn:          getGustKn(conditions),
			WaveM:           getWaveM(conditions),
			WavePeriodS:     roundForecastValue(conditions.WavePeriodS, 1),
			TempC:           roundForecastValue(conditions.TempC, 1),
			PressureHpa:     roundForecastValue(conditions.PressureHpa, 1),
			PrecipitationMm: getPrecipitationMm(conditions),
		})
	}
	if len(reply.Points) == 0 {
		return nil, errNoForecast
	}
	return reply, nil
}

// GetRouteWeather implements POST /weather/route.
func (h WeatherHandlers) GetRouteWeather(ctx context.Context, request GetRouteWeatherRequestObject) (GetRouteWeatherResponseObject, error) {
	var positions []forecast.Position
	for _, position := range request.Body.Positions {
		positions = append(positions, forecast.Position{Lat: position.Lat, Lon: position.Lon})
	}
	now := h.Clock.Now()
	times := forecast.ListTimes(now, time.Hour)
	result, err := h.Forecasts.GetForecast(ctx, positions, times)
	if err != nil {
		return nil, err
	}
	reply := GetRouteWeather200JSONResponse{Origin: describeForecastOrigin(result, now), StartTime: times[0]}
	for _, series := range result.Series {
		reply.Series = append(reply.Series, ForecastSeries{
			WindKn:              mapConditions(series.Conditions, getWindKn),
			GustKn:              mapConditions(series.Conditions, getGustKn),
			WindDirDeg:          mapConditions(series.Conditions, getWindDirDeg),
			WaveM:               mapConditions(series.Conditions, getWaveM),
			WaveSourceDistanceM: roundForecastValue(series.WaveSourceDistanceM, 0),
		})
	}
	if !slices.ContainsFunc(reply.Series, func(series ForecastSeries) bool { return hasForecastValue(series.WindKn) }) {
		return nil, errNoForecast
	}
	return reply, nil
}

// GetWeatherGrid implements GET /weather/grid.
func (h WeatherHandlers) GetWeatherGrid(ctx context.Context, request GetWeatherGridRequestObject) (GetWeatherGridResponseObject, error) {
	box := request.Params
	if box.South >= box.North {
		return nil, apperror.NewInvalidField("south", "%g must be less than north %g", box.South, box.North)
	}
	northWest, southEast := forecast.Position{Lat: box.North, Lon: box.West}, forecast.Position{Lat: box.South, Lon: box.East}
	now := h.Clock.Now()
	times := forecast.ListTimes(now, gridFrameInterval)
	result, err := h.Forecasts.GetForecast(ctx, forecast.ListGridPositions(northWest, southEast, box.ColumnCount, box.RowCount), times)
	if err != nil {
		return nil, err
	}
	reply := GetWeatherGrid200JSONResponse{Origin: describeForecastOrigin(result, now)}
	nodes := make([]forecast.Conditions, len(result.Series))
	for timeIndex, frameTime := range times {
		for nodeIndex, series := range result.Series {
			nodes[nodeIndex] = series.Conditions[timeIndex]
		}
		frame := ForecastFrame{Time: frameTime, Values: mapConditions(nodes, valueGettersByLayer[box.Layer])}
		if box.Layer == WeatherLayerWind {
			frame.DirectionsDeg = new(mapConditions(nodes, getWindDirDeg))
		}
		if hasForecastValue(frame.Values) {
			reply.Frames = append(reply.Frames, frame)
		}
	}
	if len(reply.Frames) == 0 {
		return nil, errNoForecast
	}
	return reply, nil
}

func describeForecastOrigin(result forecast.Forecast, now time.Time) ForecastOrigin {
	return ForecastOrigin{ModelRunAt: result.RunTime, IsOutdated: now.Sub(result.RunTime) > forecast.MaxCurrentRunAge, IsSample: result.IsSample}
}

var valueGettersByLayer = map[WeatherLayer]func(forecast.Conditions) *float64{
	WeatherLayerWind: getWindKn, WeatherLayerWaves: getWaveM, WeatherLayerRain: getPrecipitationMm,
}

func getWindKn(c forecast.Conditions) *float64 { return roundForecastValue(c.WindKn(), 1) }
func getGustKn(c forecast.Conditions) *float64 { return roundForecastValue(c.GustKn, 1) }
func getWaveM(c forecast.Conditions) *float64  { return roundForecastValue(c.WaveM, 2) }
func getPrecipitationMm(c forecast.Conditions) *float64 {
	return roundForecastValue(c.PrecipitationMm, 2)
}

func getWindDirDeg(c forecast.Conditions) *float64 {
	return roundForecastValue(math.Mod(math.Round(c.WindDirDeg()), 360), 0)
}

func mapConditions(series []forecast.Conditions, getValue func(forecast.Conditions) *float64) ForecastValues {
	values := make(ForecastValues, len(series))
	for index, conditions := range series {
		values[index] = getValue(conditions)
	}
	return values
}

func hasForecastValue(values ForecastValues) bool {
	return slices.ContainsFunc(values, func(value *float64) bool { return value != nil })
}

// roundForecastValue returns nil for NaN.
func roundForecastValue(value float64, decimalCount int) *float64 {
	if math.IsNaN(value) {
		return nil
	}
	factor := math.Pow10(decimalCount)
	// Adding 0 turns -0 into 0.
	return new(math.Round(value*factor)/factor + 0)
}
