// Package ratelimit counts requests in PostgreSQL, so that a limit holds across replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"leadline/server/internal/apperror"
	"leadline/server/internal/clock"
)

// Rule allows Limit requests per subject in a Window that starts with the first of them. A Limit of 0 allows all.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// CountRequest counts one request of subject, and returns an apperror.RateLimited error when it exceeds rule.
func (l Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	if rule.Limit == 0 {
		return nil
	}
	now := l.Clock.Now()
	var window struct {
		RequestCount int
		ExpiresAt    time.Time
	}
	err := l.DB.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at <= $2 THEN 1 ELSE stored.request_count + 1 END,
			expires_at = CASE WHEN stored.expires_at <= $2 THEN $3 ELSE stored.expires_at END
		RETURNING request_count, expires_at`, hashKey(rule, subject), now, now.Add(rule.Window)).Scan(&window).Error
	if err != nil {
		return fmt.Errorf("count request for rate limit %q: %w", rule.Name, err)
	}
	if window.RequestCount > rule.Limit {
		return apperror.New(apperror.RateLimited, "rate_limited", "more than %d %s; retry in %s",
			rule.Limit, rule.Name, window.ExpiresAt.Sub(now).Round(time.Second))
	}
	return nil
}

// ResetCount forgets the requests of subject under rule.
func (l Limiter) ResetCount(ctx context.Context, rule Rule, subject string) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE key_hash = $1", hashKey(rule, subject)).Error
}

// DeleteExpired removes the windows that have ended.
func (l Limiter) DeleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", l.Clock.Now()).Error
}

// GetClientSubject returns the subject for an IP address. One IPv6 client controls a whole /64.
func GetClientSubject(ipAddress string) string {
	address, err := netip.ParseAddr(ipAddress)
	if err != nil {
		return ipAddress
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}

func hashKey(rule Rule, subject string) []byte {
	digest := sha256.Sum256([]byte(rule.Name + "\x00" + subject))
	return digest[:]
}
