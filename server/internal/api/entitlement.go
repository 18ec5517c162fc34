package api

import (
	"context"
	"time"

	"leadline/server/internal/entitlement"
)

// EntitlementHandlers serves the entitlement operations.
type EntitlementHandlers struct {
	Entitlements *entitlement.Service
}

// GetEntitlement implements GET /entitlement.
func (h EntitlementHandlers) GetEntitlement(ctx context.Context, _ GetEntitlementRequestObject) (GetEntitlementResponseObject, error) {
	current, err := h.Entitlements.GetEntitlement(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return GetEntitlement200JSONResponse(describeEntitlement(current)), nil
}

// StartTrial implements POST /entitlement/trial.
func (h EntitlementHandlers) StartTrial(ctx context.Context, _ StartTrialRequestObject) (StartTrialResponseObject, error) {
	current, err := h.Entitlements.StartTrial(ctx, getPrincipal(ctx).UserID)
	if err != nil {
		return nil, err
	}
	return StartTrial200JSONResponse(describeEntitlement(current)), nil
}

func describeEntitlement(current entitlement.Entitlement) Entitlement {
	convertToUTC := func(instant *time.Time) *time.Time {
		if instant == nil {
			return nil
		}
		return new(instant.UTC())
	}
	return Entitlement{
		UserID:         current.UserID,
		Tier:           EntitlementTier(current.Tier),
		Status:         EntitlementStatus(current.Status),
		TrialStartedAt: convertToUTC(current.TrialStartedAt),
		TrialEndsAt:    convertToUTC(current.TrialEndsAt),
		PeriodEndsAt:   convertToUTC(current.PeriodEndsAt),
		WillRenew:      current.WillRenew,
	}
}
