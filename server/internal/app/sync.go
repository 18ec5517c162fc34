package app

import (
	"context"

	"leadline/server/internal/api"
	"leadline/server/internal/record"
)

func (a *App) setUpSync() error {
	notifier := record.NewNotifier(a.config.DatabaseURL)
	a.startTask(notifier.Run)
	a.handlers.SyncHandlers = api.SyncHandlers{
		Records:        record.Service{Store: record.PostgresStore{DB: a.DB}, QuotaBytes: record.DefaultQuotaBytes, Epoch: a.config.SyncEpoch},
		ChangeNotifier: notifier,
		// The authenticator is read at call time, because registerDeviceHooks replaces it later.
		Reauthenticate: func(ctx context.Context, token string) (api.Principal, error) {
			return a.options.Authenticator.Authenticate(ctx, token)
		},
	}
	return nil
}
