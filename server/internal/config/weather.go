package config

import (
	"errors"
	"fmt"
	"slices"
	"strings"
)

// Weather holds the weather settings.
type Weather struct {
	Directory     string `env:"FORECAST_DIR"`
	AtmosphereURL string `env:"FORECAST_GFS_URL"`
	WaveURL       string `env:"FORECAST_WAVE_URL"`
	// StepHours is the interval between downloaded steps.
	StepHours int    `env:"FORECAST_STEP_HOURS" envDefault:"3"`
	Schedule  string `env:"FORECAST_SCHEDULE" envDefault:"*/30 * * * *"`
}

// HasSource reports whether a directory or a URL template is set.
func (w Weather) HasSource() bool {
	return w.Directory != "" || w.AtmosphereURL != "" || w.WaveURL != ""
}

// Validate checks that exactly one kind of source is set, and is well formed.
func (w Weather) Validate() error {
	switch {
	case !w.HasSource():
		return errors.New("no forecast source is set: set FORECAST_DIR, or FORECAST_GFS_URL and FORECAST_WAVE_URL")
	case w.Directory != "" && (w.AtmosphereURL != "" || w.WaveURL != ""):
		return errors.New("FORECAST_DIR cannot be combined with FORECAST_GFS_URL or FORECAST_WAVE_URL")
	case w.WaveURL != "" && w.AtmosphereURL == "":
		return errors.New("FORECAST_WAVE_URL needs FORECAST_GFS_URL, which provides the wind")
	case !slices.Contains([]int{1, 3, 6}, w.StepHours):
		return fmt.Errorf("FORECAST_STEP_HOURS is %d, expected 1, 3 or 6", w.StepHours)
	}
	return errors.Join(validateURLTemplate("FORECAST_GFS_URL", w.AtmosphereURL), validateURLTemplate("FORECAST_WAVE_URL", w.WaveURL))
}

func validateURLTemplate(name, template string) error {
	if template == "" {
		return nil
	}
	if !strings.HasPrefix(template, "https://") && !strings.HasPrefix(template, "http://") {
		return fmt.Errorf("%s must start with https:// or http://", name)
	}
	for _, placeholder := range []string{"{date}", "{cycle}", "{step}"} {
		if !strings.Contains(template, placeholder) {
			return fmt.Errorf("%s lacks the placeholder %s", name, placeholder)
		}
	}
	return nil
}
