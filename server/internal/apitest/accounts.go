package apitest

// configureAccounts sets the test defaults of this feature.
func configureAccounts(*Options) {}
