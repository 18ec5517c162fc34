// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

// minDatabaseConnections exceeds the number of scheduled jobs, each of which holds one connection for its lock.
const minDatabaseConnections = 4

// Config holds every setting. .env.example documents them.
type Config struct {
	DatabaseURL            string         `env:"DATABASE_URL"`
	DatabaseMaxConnections int            `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	Host                   string         `env:"HOST"`
	Port                   int            `env:"PORT" envDefault:"8080"`
	DataDirectory          string         `env:"DATA_DIR" envDefault:"data"`
	TrustedProxies         []netip.Prefix `env:"TRUSTED_PROXIES"`
	RequestsPerMinute      uint           `env:"REQUESTS_PER_MINUTE" envDefault:"1200"`
	SyncEpoch              string         `env:"SYNC_EPOCH"`

	Accounts Accounts
	Billing  Billing
	Charts   Charts
	Devices  Devices
	Routing  Routing
	Traffic  Traffic
	Weather  Weather
}

// Load parses environment, a map from variable name to value.
func Load(environment map[string]string) (Config, error) {
	configuration, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	if configuration.DatabaseMaxConnections < minDatabaseConnections {
		return Config{}, fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d; expected at least %d", configuration.DatabaseMaxConnections, minDatabaseConnections)
	}
	return configuration, nil
}
