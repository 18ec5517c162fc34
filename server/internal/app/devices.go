package app

import (
	"context"

	"leadline/server/internal/api"
	"leadline/server/internal/device"
)

func (a *App) setUpDevices() error {
	catalog, err := device.LoadCatalog(a.config.Devices.FamiliesFile)
	if err != nil {
		return err
	}
	devices := &device.Service{DB: a.DB, Clock: a.dependencies.Clock, Catalog: catalog}
	a.handlers.DeviceHandlers = api.DeviceHandlers{Devices: devices}
	a.registerDeviceHooks(deviceHooks{
		ResolveToken: func(ctx context.Context, token string) (api.Principal, error) {
			holder, err := devices.Authenticate(ctx, token)
			return api.Principal{UserID: holder.UserID, DeviceID: holder.ID}, err
		},
		RevokeTokens: device.RevokeTokens,
		RecordSync:   devices.RecordOwnSync,
	})
	return nil
}
