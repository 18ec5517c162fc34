package routing

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"slices"

	"github.com/paulmach/orb"

	"leadline/server/internal/routing/vector"
)

const (
	// maxStopLengthM bounds the length of the straight lines through a request's stops.
	maxStopLengthM = 1_000_000
	maxPointCount  = 500
)

// errInconsistent reports a fault of the router. Such a request gets no route.
var errInconsistent = errors.New("raster and chart geometry disagree")

// section is the way between two consecutive stops.
type section struct {
	from, to attachment
	path     []vector.Point
}

func (v *view) planRoute(stops []orb.Point) (*Route, error) {
	projectedStops := projectPoints(stops)
	attachments := make([][]attachment, len(stops))
	for index, stop := range projectedStops {
		if attachments[index] = v.findAttachments(stop, 1); len(attachments[index]) == 0 {
			return nil, v.explainUnsafeStop(projectedStops, index)
		}
	}
	if measureLengthM(stops) > maxStopLengthM {
		return nil, &Refusal{Reason: ReasonTooLong}
	}
	defer v.prefetchLine(projectedStops[0], projectedStops[1])()
	sections, chains := v.connectStops(attachments)
	if sections == nil && v.addAlternativeAttachments(projectedStops, attachments) {
		sections, chains = v.connectStops(attachments)
	}
	if sections == nil {
		return nil, v.explainDisconnection(attachments)
	}
	for index := range sections {
		s := &sections[index]
		if s.path = v.findSectionPath(s.from.entry, s.to.entry, chains[index]); s.path == nil {
			return nil, fmt.Errorf("%w: no path in connected section %d at %+v", errInconsistent, index, v.limits)
		}
	}
	// A route with too many points is smoothed again with a higher price on turns.
	for _, turnFactor := range []float64{1, 8, 64} {
		if route := v.assembleRoute(stops, sections, turnFactor); len(route.Points) <= maxPointCount {
			return route, v.verifyRoute(route)
		}
	}
	return nil, &Refusal{Reason: ReasonTooLong}
}

// addAlternativeAttachments serves a stop whose nearest safe water is an enclosed pool. It reports whether it found any.
func (v *view) addAlternativeAttachments(stops []vector.Point, attachments [][]attachment) (hasAdded bool) {
	for index, stop := range stops {
		if alternatives := v.findAttachments(stop, maxAttachmentCount); len(alternatives) > 1 {
			attachments[index], hasAdded = alternatives, true
		}
	}
	return hasAdded
}

// connectStops chooses an attachment for each stop, so that safe water joins each to the next. It returns nil if none does.
func (v *view) connectStops(attachments [][]attachment) (sections []section, chains []*chain) {
	starts := attachments[0]
	for _, ends := range attachments[1:] {
		connected, connection := v.findConnectedPair(starts, ends)
		if connection == nil {
			return nil, nil
		}
		sections, chains, starts = append(sections, connected), append(chains, connection), []attachment{connected.to}
	}
	return sections, chains
}

func (v *view) findConnectedPair(starts, ends []attachment) (section, *chain) {
	for _, from := range starts {
		for _, to := range ends {
			if connection := v.findChain(from.entry, to.entry); connection != nil {
				return section{from: from, to: to}, connection
			}
		}
	}
	return section{}, nil
}

func (v *view) findSectionPath(from, to vector.Point, connection *chain) []vector.Point {
	if !math.IsInf(v.measureLine(from, to, from.DistanceTo(to)), 1) {
		return []vector.Point{from, to}
	}
	path := v.findPath(from, to, connection)
	if path == nil {
		return nil
	}
	return slices.Concat([]vector.Point{from}, path, []vector.Point{to})
}

func (v *view) assembleRoute(stops []orb.Point, sections []section, turnFactor float64) *Route {
	route := &Route{}
	addStop := func(index int, a attachment) {
		position := stops[index]
		if a.isMoved {
			position = toPosition(a.position)
			route.MovedStops = append(route.MovedStops, MovedStop{index, stops[index], position, measureDistanceM(stops[index], position)})
		}
		route.Points = append(route.Points, position)
	}
	addStop(0, sections[0].from)
	for index, s := range sections {
		turnCost := turnFactor * turnCostM / vector.GetPixelSizeM(s.from.entry.Y)
		path := v.attachStart(v.splitLegs(v.smoothPath(slices.Clone(s.path), turnCost)), s.from, turnCost)
		slices.Reverse(path)
		path = v.attachStart(path, s.to, turnCost)
		for _, point := range slices.Backward(path[1 : len(path)-1]) {
			route.Points = append(route.Points, toPosition(point))
		}
		addStop(index+1, s.to)
	}
	return route
}

// verifyRoute checks the points that will be returned against the chart's geometry, and fills the route's report.
func (v *view) verifyRoute(route *Route) error {
	route.Report = v.buildReport(route.Points)
	if len(route.UnsafeStretches) == 0 {
		return nil
	}
	return fmt.Errorf("%w: route is unsafe at %+v: %+v", errInconsistent, v.limits, route.UnsafeStretches[0])
}

func (v *view) explainUnsafeStop(stops []vector.Point, index int) *Refusal {
	reason := ReasonViaUnsafe
	switch scale := v.traceLine(stops[index], stops[index])[0].Scale; {
	case scale == 0 || scale > maxDetailedScale:
		reason = ReasonOutsideCoverage
	case index == 0:
		reason = ReasonStartUnsafe
	case index == len(stops)-1:
		reason = ReasonDestinationUnsafe
	}
	return &Refusal{Reason: reason, StopIndex: &index}
}

func (v *view) explainDisconnection(attachments [][]attachment) *Refusal {
	if v.limits.AirDraftM > 0 {
		withoutAirDraft := newView(v.ctx, v.store, Limits{SafetyM: v.limits.SafetyM})
		sections, _ := withoutAirDraft.connectStops(attachments)
		if v.err = cmp.Or(v.err, withoutAirDraft.err); sections != nil {
			return &Refusal{Reason: ReasonAirDraft}
		}
	}
	return &Refusal{Reason: ReasonDisconnected}
}
