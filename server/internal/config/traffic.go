package config

// Traffic holds the traffic settings.
type Traffic struct {
	// FeedAddress is the host:port of a TCP server that sends NMEA 0183 AIS sentences.
	FeedAddress string `env:"AIS_FEED_ADDRESS"`
}
