package apitest

// configureBilling sets the test defaults of this feature.
func configureBilling(*Options) {}
