package app

import (
	"leadline/server/internal/api"
	"leadline/server/internal/ratelimit"
	"leadline/server/internal/routing"
)

func (a *App) setUpRouting() error {
	a.handlers.RouteHandlers = api.RouteHandlers{
		Router:                 routing.NewRouter(a.charts, int(a.config.Routing.CacheMegabytes)<<20),
		RouteLimiter:           ratelimit.Limiter{DB: a.DB, Clock: a.dependencies.Clock},
		RouteRequestsPerMinute: int(a.config.Routing.RequestsPerMinute),
	}
	return nil
}
