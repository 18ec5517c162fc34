package config

// Charts holds the charts settings.
type Charts struct {
	// CacheMegabytes bounds the tile blocks held in memory.
	CacheMegabytes int `env:"CHART_CACHE_MB" envDefault:"256"`
	// DownloadURL is the directory from which `chart import` downloads cells and states.
	DownloadURL string `env:"ENC_DOWNLOAD_URL" envDefault:"https://charts.noaa.gov/ENCs"`
}
