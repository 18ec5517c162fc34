package api

import (
	"context"

	"gorm.io/gorm"

	"leadline/server/internal/apperror"
)

// HealthHandlers serves the readiness check.
type HealthHandlers struct {
	DB *gorm.DB
}

// GetHealth implements GET /healthz.
func (h HealthHandlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, apperror.New(apperror.Unavailable, "database_unreachable", "database is unreachable")
	}
	return GetHealth200JSONResponse{Status: "ok"}, nil
}
