package config

// Routing holds the routing settings.
type Routing struct {
	// RequestsPerMinute limits each client address, for routes and for checks separately. 0 turns the limit off.
	RequestsPerMinute uint `env:"ROUTE_REQUESTS_PER_MINUTE" envDefault:"60"`
	CacheMegabytes    uint `env:"ROUTE_CACHE_MB" envDefault:"256"`
}
