// Package entitlement decides who has Premium.
package entitlement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"leadline/server/internal/apperror"
	"leadline/server/internal/clock"
)

// TrialDuration is the length of the trial.
const TrialDuration = 14 * 24 * time.Hour

const (
	// grantCacheDuration bounds how long another replica honours a refunded period.
	grantCacheDuration = 30 * time.Second
	grantCacheSize     = 100_000
)

// Tier is a level of access.
type Tier string

// The tiers.
const (
	Free    Tier = "free"
	Trial   Tier = "trial"
	Premium Tier = "premium"
)

// Status tells whether the latest trial or paid period is running, and otherwise how it ended.
type Status string

// The statuses.
const (
	Active    Status = "active"
	Expired   Status = "expired"
	Cancelled Status = "cancelled"
)

// Entitlement is a user's trial and paid period. Tier and Status are evaluated when it is read.
type Entitlement struct {
	UserID         uuid.UUID `gorm:"primaryKey"`
	Tier           Tier      `gorm:"-"`
	Status         Status    `gorm:"-"`
	TrialStartedAt *time.Time
	TrialEndsAt    *time.Time
	PeriodEndsAt   *time.Time
	WillRenew      bool
	IsCancelled    bool
}

// PaidPeriod is the state of a store subscription. An EndsAt that is not in the future ends Premium.
type PaidPeriod struct {
	EndsAt    time.Time
	WillRenew bool
	// IsCancelled marks a refund or revocation, which ends Premium at once whatever EndsAt is.
	IsCancelled bool
}

// Service reads and changes entitlements.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
	// grants holds the time until which a user passes RequirePremium without a query. Refusals are not cached.
	grants *lru.Cache[uuid.UUID, time.Time]
}

// NewService returns a Service.
func NewService(db *gorm.DB, timeSource clock.Clock) (*Service, error) {
	grants, err := lru.New[uuid.UUID, time.Time](grantCacheSize)
	return &Service{db: db, clock: timeSource, grants: grants}, err
}

// GetEntitlement returns the entitlement of userID at the current time.
func (s *Service) GetEntitlement(ctx context.Context, userID uuid.UUID) (Entitlement, error) {
	stored := Entitlement{UserID: userID}
	if err := s.db.WithContext(ctx).Where("user_id = ?", userID).Find(&stored).Error; err != nil {
		return Entitlement{}, fmt.Errorf("read entitlement of user %s: %w", userID, err)
	}
	stored.Tier, stored.Status = stored.evaluateAt(s.clock.Now())
	return stored, nil
}

// StartTrial starts the only trial of userID. During that trial it changes nothing and succeeds.
func (s *Service) StartTrial(ctx context.Context, userID uuid.UUID) (Entitlement, error) {
	now := s.clock.Now()
	err := s.db.WithContext(ctx).Exec(`
		INSERT INTO entitlements AS stored (user_id, trial_started_at, trial_ends_at) VALUES ($1, $2, $3)
		ON CONFLICT (user_id) DO UPDATE SET trial_started_at = $2, trial_ends_at = $3
		WHERE stored.trial_started_at IS NULL AND (stored.period_ends_at > $2) IS NOT TRUE`,
		userID, now, now.Add(TrialDuration)).Error
	if err != nil {
		return Entitlement{}, fmt.Errorf("start trial of user %s: %w", userID, err)
	}
	current, err := s.GetEntitlement(ctx, userID)
	switch {
	case err != nil || current.Tier == Trial:
		return current, err
	case current.Tier == Premium:
		return Entitlement{}, apperror.New(apperror.Conflict, "already_premium", "account has a running paid period")
	default:
		return Entitlement{}, apperror.New(apperror.Conflict, "trial_used", "account has already used its trial")
	}
}

// SetPaidPeriod replaces the paid period of userID inside the caller's transaction tx. It leaves the trial unchanged.
func (s *Service) SetPaidPeriod(tx *gorm.DB, userID uuid.UUID, period PaidPeriod) error {
	if now := s.clock.Now(); period.IsCancelled && period.EndsAt.After(now) {
		period.EndsAt = now
	}
	stored := Entitlement{UserID: userID, PeriodEndsAt: &period.EndsAt, WillRenew: period.WillRenew && !period.IsCancelled, IsCancelled: period.IsCancelled}
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"period_ends_at", "will_renew", "is_cancelled"}),
	}).Create(&stored).Error
	if err != nil {
		return fmt.Errorf("set paid period of user %s: %w", userID, err)
	}
	s.EvictGrant(userID)
	return nil
}

// EvictGrant makes this replica read the entitlement of userID again on the next RequirePremium.
func (s *Service) EvictGrant(userID uuid.UUID) {
	s.grants.Remove(userID)
}

// RequirePremium returns an apperror.PremiumRequired error unless a trial or paid period of userID is running.
func (s *Service) RequirePremium(ctx context.Context, userID uuid.UUID) error {
	now := s.clock.Now()
	if grantedUntil, isCached := s.grants.Get(userID); isCached && now.Before(grantedUntil) {
		return nil
	}
	current, err := s.GetEntitlement(ctx, userID)
	if err != nil {
		return err
	}
	if current.Tier == Free {
		return apperror.New(apperror.PremiumRequired, "premium_required", "operation needs an active trial or subscription")
	}
	cacheExpiry := now.Add(grantCacheDuration)
	if tierAtExpiry, _ := current.evaluateAt(cacheExpiry); tierAtExpiry != Free {
		s.grants.Add(userID, cacheExpiry)
	}
	return nil
}

func (e Entitlement) evaluateAt(now time.Time) (Tier, Status) {
	switch {
	case e.PeriodEndsAt != nil && now.Before(*e.PeriodEndsAt) && !e.IsCancelled:
		return Premium, Active
	case e.TrialEndsAt != nil && now.Before(*e.TrialEndsAt):
		return Trial, Active
	case e.IsCancelled:
		return Free, Cancelled
	case e.PeriodEndsAt != nil || e.TrialEndsAt != nil:
		return Free, Expired
	default:
		return Free, Active
	}
}
