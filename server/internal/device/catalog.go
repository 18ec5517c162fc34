package device

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"os"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const catalogFormatVersion = 1

// minNameLength leaves room for the number that keeps shortened names distinct.
const minNameLength = 6

//go:embed families.json
var builtInCatalog []byte

// GpxLimits is what a chartplotter can hold.
type GpxLimits struct {
	WaypointNameLength int `json:"waypointNameLength"`
	RouteNameLength    int `json:"routeNameLength"`
	TrackNameLength    int `json:"trackNameLength"`
	RoutePointCount    int `json:"routePointCount"`
	TrackPointCount    int `json:"trackPointCount"`
}

// Family is a group of chartplotter models.
type Family struct {
	Name string `json:"name"`
	// ModelPattern is matched against the model's lower-case letters and digits: "HDS-9 Live" is "hds9live".
	ModelPattern *regexp.Regexp `json:"modelPattern"`
	SupportsSync bool           `json:"supportsSync"`
	GpxLimits    GpxLimits      `json:"gpxLimits"`
}

// Catalog lists the known families. The first family that matches a model wins.
type Catalog struct {
	FormatVersion    int       `json:"formatVersion"`
	DefaultGpxLimits GpxLimits `json:"defaultGpxLimits"`
	Families         []Family  `json:"families"`
}

// LoadCatalog reads the JSON file at path, or the built-in catalog when path is empty.
func LoadCatalog(path string) (Catalog, error) {
	content := builtInCatalog
	if path != "" {
		var err error
		if content, err = os.ReadFile(path); err != nil {
			return Catalog{}, fmt.Errorf("read device families: %w", err)
		}
	}
	var catalog Catalog
	if err := json.Unmarshal(content, &catalog); err != nil {
		return Catalog{}, fmt.Errorf("parse device families %q: %w", path, err)
	}
	if err := catalog.validate(); err != nil {
		return Catalog{}, fmt.Errorf("validate device families %q: %w", path, err)
	}
	return catalog, nil
}

// FindFamily returns the family of model. An unknown model gets an unsupported family with the default limits.
func (c Catalog) FindFamily(model string) Family {
	normalized := strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(model))
	for _, family := range c.Families {
		if family.ModelPattern.MatchString(normalized) {
			return family
		}
	}
	return Family{GpxLimits: c.DefaultGpxLimits}
}

func (c Catalog) validate() error {
	if c.FormatVersion != catalogFormatVersion {
		return fmt.Errorf("formatVersion is %d, expected %d", c.FormatVersion, catalogFormatVersion)
	}
	if err := c.DefaultGpxLimits.validate(); err != nil {
		return fmt.Errorf("defaultGpxLimits: %w", err)
	}
	for _, family := range c.Families {
		if family.ModelPattern == nil {
			return fmt.Errorf("family %q has no modelPattern", family.Name)
		}
		if err := family.GpxLimits.validate(); err != nil {
			return fmt.Errorf("family %q: %w", family.Name, err)
		}
	}
	return nil
}

func (l GpxLimits) validate() error {
	if min(l.WaypointNameLength, l.RouteNameLength, l.TrackNameLength) < minNameLength ||
		min(l.RoutePointCount, l.TrackPointCount) < 2 {
		return fmt.Errorf("name lengths must be at least %d and point counts at least 2, got %+v", minNameLength, l)
	}
	return nil
}
