package config_test

import (
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/config"
)

var assignmentPattern = regexp.MustCompile(`(?m)^(#?)([A-Z0-9_]+)=(.*)$`)

func TestExampleFileListsEverySettingWithItsDefault(t *testing.T) {
	content, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)
	listed := map[string]string{}
	for _, match := range assignmentPattern.FindAllStringSubmatch(string(content), -1) {
		isCommented, name, value := match[1] == "#", match[2], strings.Trim(match[3], `"`)
		if !isCommented {
			// A required setting shows an example, and has no default.
			value = ""
		}
		listed[name] = value
	}

	fields, err := env.GetFieldParams(&config.Config{})

	require.NoError(t, err)
	expected := map[string]string{}
	for _, field := range fields {
		expected[field.Key] = field.DefaultValue
	}
	require.Equal(t, expected, listed)
}

func TestLoadRejectsAnInvalidValue(t *testing.T) {
	for expectedMessage, environment := range map[string]map[string]string{
		"DATABASE_MAX_CONNECTIONS is 1": {"DATABASE_MAX_CONNECTIONS": "1"},
		"TrustedProxies":                {"TRUSTED_PROXIES": "proxy.example.com"},
		"RequestsPerMinute":             {"REQUESTS_PER_MINUTE": "-1"},
	} {
		_, err := config.Load(environment)

		require.ErrorContains(t, err, expectedMessage)
	}
}
