package routing

import (
	"cmp"
	"context"
	"fmt"
	"runtime"
	"time"

	"github.com/paulmach/orb"
	"golang.org/x/sync/semaphore"

	"leadline/server/internal/apperror"
	"leadline/server/internal/chart/pack"
	"leadline/server/internal/routing/vector"
)

const (
	// requestTimeout includes the wait for a free slot, and is shorter than the app's own timeout.
	requestTimeout     = 8 * time.Second
	maxConcurrentCount = 8
	maxCheckLengthM    = 10_000_000
)

// Limits holds what a boat needs.
type Limits = vector.Limits

// Reason says why there is no safe route.
type Reason string

// The reasons for a Refusal.
const (
	ReasonOutsideCoverage   Reason = "outside_coverage"
	ReasonStartUnsafe       Reason = "start_unsafe"
	ReasonDestinationUnsafe Reason = "destination_unsafe"
	ReasonViaUnsafe         Reason = "via_unsafe"
	ReasonDisconnected      Reason = "disconnected"
	ReasonAirDraft          Reason = "air_draft"
	ReasonTooLong           Reason = "too_long"
)

// Refusal is the error for a request that has no safe route.
type Refusal struct {
	Reason Reason
	// StopIndex identifies the stop at fault, if there is one.
	StopIndex *int
}

func (r *Refusal) Error() string { return fmt.Sprintf("no safe route: %s", r.Reason) }

// Route is a checked route through safe water.
type Route struct {
	Points []orb.Point
	// MovedStops lists the stops that were outside safe water.
	MovedStops []MovedStop
	Report
}

// MovedStop is the unchecked line from a requested stop to the point of the route that replaces it.
type MovedStop struct {
	StopIndex int
	From, To  orb.Point
	DistanceM float64
}

// Router answers requests from the current chart pack. It is safe for concurrent use.
type Router struct {
	stores *pack.Derived[*tileStore]
	slots  *semaphore.Weighted
}

// NewRouter returns a router that keeps about cacheBytes of routing data in memory.
func NewRouter(charts *pack.Store, cacheBytes int) *Router {
	return &Router{
		stores: pack.NewDerived(charts, func(current *pack.Pack) (*tileStore, error) { return newTileStore(current, cacheBytes), nil }),
		slots:  semaphore.NewWeighted(int64(min(2*runtime.GOMAXPROCS(0), maxConcurrentCount))),
	}
}

// FindRoute returns a route through two or more stops, in order. The error is a *Refusal when there is none.
func (r *Router) FindRoute(ctx context.Context, stops []orb.Point, limits Limits) (*Route, error) {
	return runRequest(ctx, r, limits, func(v *view) (*Route, error) { return v.planRoute(stops) })
}

// CheckRoute reports what the rhumb lines between two or more points cross.
func (r *Router) CheckRoute(ctx context.Context, points []orb.Point, limits Limits) (Report, error) {
	if lengthM := measureLengthM(points); lengthM > maxCheckLengthM {
		return Report{}, apperror.NewInvalidField("points", "length of %.0f m exceeds %d m", lengthM, maxCheckLengthM)
	}
	return runRequest(ctx, r, limits, func(v *view) (Report, error) { return v.buildReport(points), nil })
}

// runRequest calls run within the limits on time and concurrency.
func runRequest[T any](ctx context.Context, r *Router, limits Limits, run func(*view) (T, error)) (T, error) {
	var none T
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	if err := r.slots.Acquire(ctx, 1); err != nil {
		return none, err
	}
	defer r.slots.Release(1)
	return runInView(ctx, r, limits, run)
}

// runInView calls run with a view of the current pack.
func runInView[T any](ctx context.Context, r *Router, limits Limits, run func(*view) (T, error)) (T, error) {
	var none T
	store, err := r.stores.Get()
	if err != nil {
		return none, err
	}
	v := newView(ctx, store, limits)
	result, err := run(v)
	if err = cmp.Or(v.err, err); err != nil {
		return none, err
	}
	return result, nil
}
