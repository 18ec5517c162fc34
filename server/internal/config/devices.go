package config

// Devices holds the devices settings.
type Devices struct {
	// FamiliesFile replaces the built-in list of chartplotter families.
	FamiliesFile string `env:"DEVICE_FAMILIES_FILE"`
}
