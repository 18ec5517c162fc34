package apitest

// configureTraffic sets the test defaults of this feature.
func configureTraffic(*Options) {}
