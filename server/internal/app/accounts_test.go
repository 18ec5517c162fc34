package app_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/app"
	"leadline/server/internal/config"
)

func TestProductionRefusesToStartWithoutEachAccountSetting(t *testing.T) {
	loadDependencies := func(omittedName string) error {
		environment := map[string]string{
			"SESSION_SECRET": "0123456789abcdef0123456789abcdef",
			"PUBLIC_URL":     "https://api.example.com",
			"MAIL_FROM":      "hello@example.com",
			"SMTP_HOST":      "localhost",
		}
		delete(environment, omittedName)
		configuration, err := config.Load(environment)
		require.NoError(t, err)
		_, err = app.NewAccountDependencies(configuration)
		return err
	}

	require.NoError(t, loadDependencies(""))
	for _, name := range []string{"SESSION_SECRET", "PUBLIC_URL", "MAIL_FROM", "SMTP_HOST"} {
		require.ErrorContains(t, loadDependencies(name), name)
	}
}
