package apitest

// configureWeather sets the test defaults of this feature.
func configureWeather(*Options) {}
