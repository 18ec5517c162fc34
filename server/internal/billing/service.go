package billing

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"leadline/server/internal/apperror"
	"leadline/server/internal/clock"
	"leadline/server/internal/entitlement"
	"leadline/server/internal/ratelimit"
)

// overdueWindow is how long after its expiry a renewing Google subscription is still polled.
const overdueWindow = 3 * 24 * time.Hour

// submissionRule keeps one account from using up the Play Developer API's quota.
var submissionRule = ratelimit.Rule{Name: "purchase submissions", Limit: 120, Window: time.Hour}

// Service records purchases and keeps the entitlements in step with them.
type Service struct {
	DB           *gorm.DB
	Clock        clock.Clock
	Entitlements *entitlement.Service
	// Stores holds the configured stores only.
	Stores     map[StoreID]Store
	ProductIDs []string
}

// GetStore returns an apperror.Unavailable error when storeID is not configured.
func (s *Service) GetStore(storeID StoreID) (Store, error) {
	store, isConfigured := s.Stores[storeID]
	if !isConfigured {
		return nil, apperror.New(apperror.Unavailable, "store_not_configured", "store %q is not configured", storeID)
	}
	return store, nil
}

// SubmitPurchase verifies and records receipt. It returns an apperror.Conflict error unless userID owns the purchase.
func (s *Service) SubmitPurchase(ctx context.Context, userID uuid.UUID, storeID StoreID, receipt string) error {
	store, err := s.GetStore(storeID)
	if err != nil {
		return err
	}
	limiter := ratelimit.Limiter{DB: s.DB, Clock: s.Clock}
	if err := limiter.CountRequest(ctx, submissionRule, userID.String()); err != nil {
		return err
	}
	report, err := store.VerifyReceipt(ctx, receipt)
	if err != nil {
		return err
	}
	ownerID, err := s.applyReport(ctx, storeID, report, userID)
	if err == nil && ownerID != userID {
		return apperror.New(apperror.Conflict, "purchase_owned", "purchase belongs to another account")
	}
	return err
}

// ReceiveNotification applies a notification of storeID. After an error, the store sends it again.
func (s *Service) ReceiveNotification(ctx context.Context, storeID StoreID, payload []byte, bearerToken string) error {
	store, err := s.GetStore(storeID)
	if err != nil {
		return err
	}
	report, err := store.VerifyNotification(ctx, payload, bearerToken)
	if err == nil {
		_, err = s.applyReport(ctx, storeID, report, uuid.Nil)
	}
	if refusal, isKnown := errors.AsType[*apperror.Error](err); isKnown && refusal.Kind == apperror.Unprocessable {
		slog.Info("store notification ignored", "store", storeID, "reason", refusal.Message)
		return nil
	}
	return err
}

// RefreshOverduePurchases queries Google for the subscriptions that should have renewed, in case a notification was lost.
func (s *Service) RefreshOverduePurchases(ctx context.Context) error {
	store, isConfigured := s.Stores[Google]
	if !isConfigured {
		return nil
	}
	now := s.Clock.Now()
	var purchaseTokens []string
	err := s.DB.WithContext(ctx).Model(&purchase{}).
		Where("store = ? AND will_renew AND NOT is_replaced AND expires_at BETWEEN ? AND ?", Google, now.Add(-overdueWindow), now).
		Pluck("id", &purchaseTokens).Error
	for _, purchaseToken := range purchaseTokens {
		report, refreshErr := store.VerifyReceipt(ctx, purchaseToken)
		if refreshErr == nil {
			_, refreshErr = s.applyReport(ctx, Google, report, uuid.Nil)
		}
		err = errors.Join(err, refreshErr)
	}
	return err
}

// applyReport records report and returns the owner of its purchase. submitterID is uuid.Nil when no user sent it.
func (s *Service) applyReport(ctx context.Context, storeID StoreID, report Report, submitterID uuid.UUID) (uuid.UUID, error) {
	if !slices.Contains(s.ProductIDs, report.ProductID) {
		return uuid.Nil, NewInvalidPurchaseError("product %q does not grant Premium", report.ProductID)
	}
	var recorded recordResult
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if recorded, err = recordReport(tx, storeID, report, submitterID); err != nil {
			return err
		}
		return s.updatePaidPeriods(tx, recorded.affectedUserIDs)
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("record %s purchase: %w", storeID, err)
	}
	// A request during the transaction may have cached the previous grant.
	for _, userID := range recorded.affectedUserIDs {
		s.Entitlements.EvictGrant(userID)
	}
	// Google refunds a purchase that stays unacknowledged, which is right for one that no account received.
	if report.NeedsAcknowledgement && recorded.ownerID != uuid.Nil {
		err = s.Stores[storeID].AcknowledgePurchase(ctx, report)
	}
	return recorded.ownerID, err
}

func (s *Service) updatePaidPeriods(tx *gorm.DB, userIDs []uuid.UUID) error {
	for _, userID := range userIDs {
		purchases, err := listPurchases(tx, userID)
		if err != nil {
			return err
		}
		if err := s.Entitlements.SetPaidPeriod(tx, userID, selectPaidPeriod(purchases, s.Clock.Now())); err != nil {
			return err
		}
	}
	return nil
}
