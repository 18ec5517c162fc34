package api

import (
	"context"

	"github.com/google/uuid"
)

// SyncHandlers serves the sync operations.
type SyncHandlers struct {
	// RecordDeviceSync, when set, runs after each pull or push that a device token made.
	RecordDeviceSync func(ctx context.Context, deviceID uuid.UUID) error
}
