package api

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
)

const healthTimeout = 5 * time.Second

// HealthHandlers serves the readiness check.
type HealthHandlers struct {
	DB *gorm.DB
}

// GetHealth implements GET /healthz.
func (h HealthHandlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, errors.Join(errDatabaseUnreachable, err)
	}
	return GetHealth200JSONResponse{Status: "ok"}, nil
}
