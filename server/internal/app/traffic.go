package app

import "leadline/server/internal/config"

// TrafficDependencies holds the outside systems of this feature.
type TrafficDependencies struct{}

// NewTrafficDependencies returns the production TrafficDependencies.
func NewTrafficDependencies(config.Config) (TrafficDependencies, error) { return TrafficDependencies{}, nil }

func (a *App) setUpTraffic() error { return nil }
