// Package account implements users, passwords, e-mailed sign-in codes and sessions.
package account

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"leadline/server/internal/apperror"
	"leadline/server/internal/clock"
	"leadline/server/internal/config"
	"leadline/server/internal/mail"
	"leadline/server/internal/ratelimit"
)

const (
	minSecretLength = 32
	maxEmailBytes   = 254
	rateLimitWindow = 15 * time.Minute
	// dailyLinkFactor bounds the code guesses per day, which the 15-minute limit alone leaves too high.
	dailyLinkFactor = 4
)

type user struct {
	ID              uuid.UUID
	Email           string
	PasswordHash    []byte
	EmailVerifiedAt *time.Time
	CreatedAt       time.Time
}

// Account is a user as seen from one session.
type Account struct {
	ID                   uuid.UUID
	Email                string
	CreatedAt            time.Time
	HasPassword          bool
	NeedsCurrentPassword bool
}

// Service manages accounts.
type Service struct {
	// RevokeDeviceTokens, when set, runs inside the transaction of an address's first proof of ownership.
	RevokeDeviceTokens func(tx *gorm.DB, userID uuid.UUID) error

	db       *gorm.DB
	clock    clock.Clock
	mail     mail.Sender
	settings config.Accounts
	limiter  ratelimit.Limiter

	clientRule, passwordRule, linkRule, dailyLinkRule ratelimit.Rule
}

// ValidateSettings reports every missing or invalid setting that a Service needs.
func ValidateSettings(settings config.Accounts) error {
	var problems []error
	if len(settings.SessionSecret) < minSecretLength {
		problems = append(problems, fmt.Errorf("SESSION_SECRET must have at least %d characters; generate it with `openssl rand -hex 32`", minSecretLength))
	}
	if address, err := url.Parse(settings.PublicURL); err != nil || address.Host == "" || (address.Scheme != "http" && address.Scheme != "https") {
		problems = append(problems, fmt.Errorf("PUBLIC_URL is %q; expected this server's address, such as https://api.example.com", settings.PublicURL))
	}
	if settings.BcryptCost < bcrypt.MinCost || settings.BcryptCost > bcrypt.MaxCost {
		problems = append(problems, fmt.Errorf("BCRYPT_COST is %d; expected %d to %d", settings.BcryptCost, bcrypt.MinCost, bcrypt.MaxCost))
	}
	return errors.Join(problems...)
}

// NewService returns a Service, or the error of ValidateSettings.
func NewService(db *gorm.DB, timeSource clock.Clock, sender mail.Sender, settings config.Accounts) (*Service, error) {
	if err := ValidateSettings(settings); err != nil {
		return nil, err
	}
	return &Service{
		db:            db,
		clock:         timeSource,
		mail:          sender,
		settings:      settings,
		limiter:       ratelimit.Limiter{DB: db, Clock: timeSource},
		clientRule:    ratelimit.Rule{Name: "sign-in requests per client", Limit: settings.RequestsPerClient, Window: rateLimitWindow},
		passwordRule:  ratelimit.Rule{Name: "password attempts per address", Limit: settings.PasswordsPerAddress, Window: rateLimitWindow},
		linkRule:      ratelimit.Rule{Name: "links per address", Limit: settings.LinksPerAddress, Window: rateLimitWindow},
		dailyLinkRule: ratelimit.Rule{Name: "daily links per address", Limit: settings.LinksPerAddress * dailyLinkFactor, Window: 24 * time.Hour},
	}, nil
}

// GetAccount returns the account of the session with sessionID.
func (s *Service) GetAccount(ctx context.Context, sessionID uuid.UUID) (Account, error) {
	owner, current, err := findSessionOwner(s.db.WithContext(ctx), sessionID)
	if err != nil {
		return Account{}, err
	}
	return s.describeAccount(owner, current), nil
}

// DeleteAccount deletes the user with userID. Foreign keys cascade to everything that the user owns.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Where("email IN (SELECT email FROM users WHERE id = ?)", userID).Delete(&signInCode{}).Error; err != nil {
			return fmt.Errorf("delete sign-in code of user %s: %w", userID, err)
		}
		return tx.Delete(&user{ID: userID}).Error
	})
}

// DeleteExpired removes expired codes, sessions and rate limit windows.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	return errors.Join(
		db.Where("expires_at <= ?", now).Delete(&signInCode{}).Error,
		db.Where("last_used_at <= ?", now.Add(-sessionIdleTimeout)).Delete(&session{}).Error,
		s.limiter.DeleteExpired(ctx),
	)
}

// admitRequest counts a sign-in request from clientIP and returns email in its stored form.
func (s *Service) admitRequest(ctx context.Context, clientIP, email string) (string, error) {
	if err := s.limiter.CountRequest(ctx, s.clientRule, ratelimit.GetClientSubject(clientIP)); err != nil {
		return "", err
	}
	return NormalizeEmail(email)
}

// NormalizeEmail returns input trimmed and in lower case, or an apperror.Invalid error.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	parsed, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", apperror.NewInvalidField("email", "expected one address such as name@example.com, of at most %d bytes", maxEmailBytes)
	}
	return email, nil
}

// lockOrCreateUser returns the user with email, locked until tx ends. A new user gets passwordHash.
func (s *Service) lockOrCreateUser(tx *gorm.DB, email string, passwordHash []byte) (owner user, isNew bool, err error) {
	candidate := user{ID: uuid.New(), Email: email, PasswordHash: passwordHash, CreatedAt: s.clock.Now()}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&candidate).Error; err != nil {
		return user{}, false, fmt.Errorf("create user: %w", err)
	}
	if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&owner, "email = ?", email).Error; err != nil {
		return user{}, false, fmt.Errorf("lock user: %w", err)
	}
	return owner, owner.ID == candidate.ID, nil
}

func (s *Service) describeAccount(owner user, current session) Account {
	hasPassword := len(owner.PasswordHash) > 0
	mayResetPassword := current.IsFromMail && s.clock.Now().Sub(current.CreatedAt) < passwordResetWindow
	return Account{
		ID:                   owner.ID,
		Email:                owner.Email,
		CreatedAt:            owner.CreatedAt.UTC(),
		HasPassword:          hasPassword,
		NeedsCurrentPassword: hasPassword && !mayResetPassword,
	}
}
