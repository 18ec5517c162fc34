package api

import (
	"context"

	"leadline/server/internal/device"
)

// DeviceHandlers serves the device operations.
type DeviceHandlers struct {
	Devices *device.Service
}

// ListDeviceFamilies implements GET /device-families.
func (h DeviceHandlers) ListDeviceFamilies(context.Context, ListDeviceFamiliesRequestObject) (ListDeviceFamiliesResponseObject, error) {
	families := make([]DeviceFamily, len(h.Devices.Catalog.Families))
	for index, family := range h.Devices.Catalog.Families {
		families[index] = DeviceFamily{Name: family.Name, SupportsSync: family.SupportsSync, GpxLimits: toGpxLimits(family.GpxLimits)}
	}
	return ListDeviceFamilies200JSONResponse{Families: families}, nil
}

// ListDevices implements GET /devices.
func (h DeviceHandlers) ListDevices(ctx context.Context, _ ListDevicesRequestObject) (ListDevicesResponseObject, error) {
	stored, err := h.Devices.List(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	devices := make([]Device, len(stored))
	for index := range stored {
		devices[index] = h.toDevice(stored[index])
	}
	return ListDevices200JSONResponse{Devices: devices}, nil
}

// RegisterDevice implements POST /devices.
func (h DeviceHandlers) RegisterDevice(ctx context.Context, request RegisterDeviceRequestObject) (RegisterDeviceResponseObject, error) {
	stored, err := h.Devices.Register(ctx, getPrincipal(ctx).UserID, device.Registration(*request.Body))
	if err != nil {
		return nil, err
	}
	return RegisterDevice200JSONResponse(h.toDevice(stored)), nil
}

// RemoveDevice implements DELETE /devices/{deviceId}.
func (h DeviceHandlers) RemoveDevice(ctx context.Context, request RemoveDeviceRequestObject) (RemoveDeviceResponseObject, error) {
	if err := h.Devices.Remove(ctx, getPrincipal(ctx).UserID, request.DeviceID); err != nil {
		return nil, err
	}
	return RemoveDevice204Response{}, nil
}

// ReplaceDeviceToken implements POST /devices/{deviceId}/token.
func (h DeviceHandlers) ReplaceDeviceToken(ctx context.Context, request ReplaceDeviceTokenRequestObject) (ReplaceDeviceTokenResponseObject, error) {
	stored, err := h.Devices.ReplaceToken(ctx, getPrincipal(ctx).UserID, request.DeviceID)
	if err != nil {
		return nil, err
	}
	return ReplaceDeviceToken200JSONResponse(h.toDevice(stored)), nil
}

// RecordLocalSync implements POST /devices/{deviceId}/syncs.
func (h DeviceHandlers) RecordLocalSync(ctx context.Context, request RecordLocalSyncRequestObject) (RecordLocalSyncResponseObject, error) {
	stored, err := h.Devices.RecordSync(ctx, getPrincipal(ctx).UserID, request.DeviceID)
	if err != nil {
		return nil, err
	}
	return RecordLocalSync200JSONResponse(h.toDevice(stored)), nil
}

func (h DeviceHandlers) toDevice(stored device.Device) Device {
	family := h.Devices.Catalog.FindFamily(stored.Model)
	result := Device{
		ID:               stored.ID,
		UserID:           stored.UserID,
		Serial:           stored.Serial,
		Model:            stored.Model,
		SoftwareVersion:  stored.SoftwareVersion,
		RegisteredAt:     stored.RegisteredAt.UTC(),
		Compatible:       h.Devices.IsCompatible(stored),
		IsModelSupported: family.SupportsSync,
		GpxLimits:        toGpxLimits(family.GpxLimits),
	}
	if stored.LastSyncAt != nil {
		result.LastSyncAt = new(stored.LastSyncAt.UTC())
	}
	if stored.Token != "" {
		result.Token = &stored.Token
	}
	return result
}

func toGpxLimits(limits device.GpxLimits) GpxLimits {
	return GpxLimits{
		WaypointNameLength: limits.WaypointNameLength,
		RouteNameLength:    limits.RouteNameLength,
		TrackNameLength:    limits.TrackNameLength,
		RoutePointCount:    limits.RoutePointCount,
		TrackPointCount:    limits.TrackPointCount,
	}
}
