package config

// Charts holds the charts settings.
type Charts struct {
	// CacheMegabytes bounds the tile blocks held in memory.
	CacheMegabytes int `env:"CHART_CACHE_MB" envDefault:"256"`
}
