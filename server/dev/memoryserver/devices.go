package main

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"leadline/server/internal/api"
	"leadline/server/internal/device"
)

// registerDevice applies the real compatibility rule. It issues no device token.
func registerDevice(c *echo.Context) error {
	var body api.DeviceRegistration
	if err := c.Bind(&body); err != nil {
		return err
	}
	catalog, err := device.LoadCatalog("")
	if err != nil {
		return err
	}
	user, family, rules := getUser(c), catalog.FindFamily(body.Model), device.Service{Catalog: catalog}
	registered := api.Device{
		ID:               uuid.New(),
		UserID:           user.id,
		Serial:           body.Serial,
		Model:            body.Model,
		SoftwareVersion:  body.SoftwareVersion,
		RegisteredAt:     time.Now().UTC(),
		Compatible:       rules.IsCompatible(device.Device{Model: body.Model, SoftwareVersion: body.SoftwareVersion}),
		IsModelSupported: family.SupportsSync,
		GpxLimits: api.GpxLimits{
			WaypointNameLength: family.GpxLimits.WaypointNameLength,
			RouteNameLength:    family.GpxLimits.RouteNameLength,
			TrackNameLength:    family.GpxLimits.TrackNameLength,
			RoutePointCount:    family.GpxLimits.RoutePointCount,
			TrackPointCount:    family.GpxLimits.TrackPointCount,
		},
	}
	user.devices = append(user.devices, registered)
	return c.JSON(http.StatusOK, registered)
}

func listDevices(c *echo.Context) error {
	return c.JSON(http.StatusOK, api.ListDevices200JSONResponse{Devices: append([]api.Device{}, getUser(c).devices...)})
}
