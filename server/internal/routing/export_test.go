package routing

import (
	"context"

	"github.com/paulmach/orb"
)

// PlanRoute is FindRoute without the derived timeout context, so that a test's context sees every call of Err.
func PlanRoute(ctx context.Context, r *Router, stops []orb.Point, limits Limits) (*Route, error) {
	return runInView(ctx, r, limits, func(v *view) (*Route, error) { return v.planRoute(stops) })
}
