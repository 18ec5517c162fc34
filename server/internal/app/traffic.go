package app

import (
	"fmt"
	"net"

	"leadline/server/internal/api"
	"leadline/server/internal/config"
	"leadline/server/internal/traffic"
)

// TrafficDependencies holds the outside systems of this feature.
type TrafficDependencies struct {
	// Feed is nil when no AIS feed is configured.
	Feed traffic.Feed
	// IsSample is true when Feed is a stand-in.
	IsSample bool
}

// NewTrafficDependencies returns the production TrafficDependencies.
func NewTrafficDependencies(configuration config.Config) (TrafficDependencies, error) {
	address := configuration.Traffic.FeedAddress
	if address == "" {
		return TrafficDependencies{}, nil
	}
	if _, _, err := net.SplitHostPort(address); err != nil {
		return TrafficDependencies{}, fmt.Errorf("AIS_FEED_ADDRESS must be host:port: %w", err)
	}
	return TrafficDependencies{Feed: traffic.TCPFeed{Address: address}}, nil
}

func (a *App) setUpTraffic() error {
	fleet := traffic.NewFleet(a.dependencies.Traffic.Feed, a.dependencies.Clock)
	a.startTask(fleet.Run)
	a.handlers.TrafficHandlers = api.TrafficHandlers{
		Fleet:    fleet,
		IsSample: a.dependencies.Traffic.IsSample,
		Access:   a.options,
		Lifetime: a.lifetime,
	}
	return nil
}
