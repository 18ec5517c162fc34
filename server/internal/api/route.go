package api

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/paulmach/orb"

	"leadline/server/internal/ratelimit"
	"leadline/server/internal/routing"
)

// RouteHandlers serves the route operations.
type RouteHandlers struct {
	Router                 *routing.Router
	RouteLimiter           ratelimit.Limiter
	RouteRequestsPerMinute int
}

// FindRoute implements POST /route.
func (h RouteHandlers) FindRoute(ctx context.Context, request FindRouteRequestObject) (FindRouteResponseObject, error) {
	const metersPerSecondPerKnot = 1852.0 / 3600
	if err := h.countRouteRequest(ctx, "route requests"); err != nil {
		return nil, err
	}
	body := request.Body
	stops := []Position{body.Start}
	if body.Via != nil {
		stops = append(stops, *body.Via...)
	}
	stops = append(stops, body.Destination)

	route, err := h.Router.FindRoute(ctx, convertRouteItems(stops, toRoutePoint), newRouteLimits(body.SafetyM, body.AirDraftM))
	if refusal, isRefusal := errors.AsType[*routing.Refusal](err); isRefusal {
		return toRouteRefusal(refusal, len(stops)), nil
	}
	if err != nil {
		return nil, err
	}
	return FindRoute200JSONResponse{
		Points:             convertRouteItems(route.Points, toRoutePosition),
		LengthM:            roundRouteDistance(route.LengthM),
		DurationS:          math.Round(route.LengthM / (body.SpeedKn * metersPerSecondPerKnot)),
		DepthProfile:       convertRouteItems(route.DepthProfile, toDepthSample),
		ShallowestM:        route.ShallowestM,
		Spans:              convertRouteItems(route.Spans, toOverheadSpan),
		CoarseChartLengthM: roundRouteDistance(route.CoarseChartLengthM),
		UncheckedStretches: convertRouteItems(route.MovedStops, func(moved routing.MovedStop) UncheckedStretch {
			stop, viaIndex := identifyRouteStop(moved.StopIndex, len(stops))
			return UncheckedStretch{
				Stop: stop, ViaIndex: viaIndex,
				From: toRoutePosition(moved.From), To: toRoutePosition(moved.To), DistanceM: roundRouteDistance(moved.DistanceM),
			}
		}),
	}, nil
}

// CheckRoute implements POST /route/check.
func (h RouteHandlers) CheckRoute(ctx context.Context, request CheckRouteRequestObject) (CheckRouteResponseObject, error) {
	if err := h.countRouteRequest(ctx, "route checks"); err != nil {
		return nil, err
	}
	body := request.Body
	report, err := h.Router.CheckRoute(ctx, convertRouteItems(body.Points, toRoutePoint), newRouteLimits(body.SafetyM, body.AirDraftM))
	if err != nil {
		return nil, err
	}
	return CheckRoute200JSONResponse{
		LengthM:            roundRouteDistance(report.LengthM),
		DepthProfile:       convertRouteItems(report.DepthProfile, toDepthSample),
		ShallowestM:        omitRouteValue(report.ShallowestM, routing.UnknownDepthM),
		Spans:              convertRouteItems(report.Spans, toOverheadSpan),
		UnsafeStretches:    convertRouteItems(report.UnsafeStretches, toUnsafeStretch),
		CoarseChartLengthM: roundRouteDistance(report.CoarseChartLengthM),
	}, nil
}

func (h RouteHandlers) countRouteRequest(ctx context.Context, ruleName string) error {
	rule := ratelimit.Rule{Name: ruleName, Limit: h.RouteRequestsPerMinute, Window: time.Minute}
	return h.RouteLimiter.CountRequest(ctx, rule, ratelimit.GetClientSubject(getEchoContext(ctx).RealIP()))
}

func newRouteLimits(safetyM float64, airDraftM *float64) routing.Limits {
	limits := routing.Limits{SafetyM: safetyM}
	if airDraftM != nil {
		limits.AirDraftM = *airDraftM
	}
	return limits
}

func identifyRouteStop(stopIndex, stopCount int) (stop UncheckedStretchStop, viaIndex *int) {
	switch stopIndex {
	case 0:
		return UncheckedStretchStopStart, nil
	case stopCount - 1:
		return UncheckedStretchStopDestination, nil
	}
	return UncheckedStretchStopVia, new(stopIndex - 1)
}

func toRouteRefusal(refusal *routing.Refusal, stopCount int) FindRoute422JSONResponse {
	response := FindRoute422JSONResponse{Code: RouteRefusalCode(refusal.Reason), Message: "no safe route"}
	if refusal.StopIndex != nil {
		stop, viaIndex := identifyRouteStop(*refusal.StopIndex, stopCount)
		response.Field = new(string(stop))
		if viaIndex != nil {
			response.Field = new(fmt.Sprintf("via.%d", *viaIndex))
		}
	}
	return response
}

func toDepthSample(sample routing.DepthSample) DepthSample {
	return DepthSample{DistanceM: roundRouteDistance(sample.DistanceM), DepthM: omitRouteValue(sample.DepthM, routing.UnknownDepthM)}
}

func toOverheadSpan(crossing routing.SpanCrossing) OverheadSpan {
	kind := OverheadSpanKindBridge
	if crossing.IsCable {
		kind = OverheadSpanKindCable
	}
	return OverheadSpan{
		Kind: kind, Name: omitRouteValue(crossing.Name, ""), IsOpening: crossing.IsOpening,
		Position: toRoutePosition(crossing.Position), DistanceM: roundRouteDistance(crossing.DistanceM),
		ClearanceM: omitRouteValue(crossing.ClearanceM, 0), OpenClearanceM: omitRouteValue(crossing.OpenClearanceM, 0),
	}
}

func toUnsafeStretch(stretch routing.UnsafeStretch) UnsafeStretch {
	return UnsafeStretch{
		LegIndex: stretch.LegIndex, From: toRoutePosition(stretch.From), To: toRoutePosition(stretch.To),
		StartDistanceM: roundRouteDistance(stretch.StartDistanceM), EndDistanceM: roundRouteDistance(stretch.EndDistanceM),
		Reason: UnsafeStretchReason(stretch.Reason), LeastDepthM: omitRouteValue(stretch.LeastDepthM, routing.UnknownDepthM),
	}
}

func toRoutePoint(position Position) orb.Point { return orb.Point{position.Lon, position.Lat} }

func toRoutePosition(point orb.Point) Position { return Position{Lat: point.Lat(), Lon: point.Lon()} }

func roundRouteDistance(distanceM float64) float64 { return math.Round(distanceM*10) / 10 }

// omitRouteValue returns nil when value is the marker for an unknown one.
func omitRouteValue[T comparable](value, unknown T) *T {
	if value == unknown {
		return nil
	}
	return &value
}

// convertRouteItems never returns nil, so that an empty list is encoded as [].
func convertRouteItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
