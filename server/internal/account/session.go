package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"leadline/server/internal/apperror"
)

const (
	// sessionIdleTimeout outlasts the months between two boating seasons.
	sessionIdleTimeout = 365 * 24 * time.Hour
	// sessionTouchInterval keeps writes off the path of most requests.
	sessionTouchInterval = 24 * time.Hour
	tokenIssuer          = "leadline"
)

// ErrInvalidToken reports a token that is malformed, forged, revoked or expired.
var ErrInvalidToken = apperror.New(apperror.Unauthenticated, "unauthenticated", "bearer token is invalid, revoked or expired")

type session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	IsFromMail bool
	CreatedAt  time.Time
	LastUsedAt time.Time
}

// SignIn is the result of a successful sign-in.
type SignIn struct {
	Token              string
	Account            Account
	IsNewAccount       bool
	WasPasswordRevoked bool
}

// ParseToken returns the session id in token, if this service signed it. It does not query the database.
func (s *Service) ParseToken(token string) (sessionID uuid.UUID, isSessionToken bool) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.settings.SessionSecret), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"}), jwt.WithIssuer(tokenIssuer)); err != nil {
		return uuid.Nil, false
	}
	sessionID, err := uuid.Parse(claims.ID)
	return sessionID, err == nil
}

// UseSession returns the user id of a live session and postpones its expiry, or returns ErrInvalidToken.
func (s *Service) UseSession(ctx context.Context, sessionID uuid.UUID) (uuid.UUID, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	current, err := findSession(db, sessionID)
	if err != nil {
		return uuid.Nil, err
	}
	idleDuration := now.Sub(current.LastUsedAt)
	if idleDuration >= sessionIdleTimeout {
		return uuid.Nil, ErrInvalidToken
	}
	if idleDuration >= sessionTouchInterval {
		if err := db.Model(&current).Update("last_used_at", now).Error; err != nil {
			return uuid.Nil, fmt.Errorf("update session %s: %w", sessionID, err)
		}
	}
	return current.UserID, nil
}

// RevokeSession ends the session with sessionID.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&session{ID: sessionID}).Error
}

func (s *Service) createSession(tx *gorm.DB, owner user, isFromMail bool) (SignIn, error) {
	now := s.clock.Now()
	created := session{ID: uuid.New(), UserID: owner.ID, IsFromMail: isFromMail, CreatedAt: now, LastUsedAt: now}
	if err := tx.Create(&created).Error; err != nil {
		return SignIn{}, fmt.Errorf("create session for user %s: %w", owner.ID, err)
	}
	// The token has no expiry claim: the session row decides, so that use extends it and sign-out ends it.
	claims := jwt.RegisteredClaims{Issuer: tokenIssuer, Subject: owner.ID.String(), ID: created.ID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.settings.SessionSecret))
	return SignIn{Token: token, Account: s.describeAccount(owner, created)}, err
}

func findSession(db *gorm.DB, sessionID uuid.UUID) (session, error) {
	var current session
	err := db.Take(&current, "id = ?", sessionID).Error
	return current, mapMissingRow(err)
}

func findSessionOwner(db *gorm.DB, sessionID uuid.UUID) (owner user, current session, err error) {
	if current, err = findSession(db, sessionID); err != nil {
		return user{}, session{}, err
	}
	err = db.Take(&owner, "id = ?", current.UserID).Error
	return owner, current, mapMissingRow(err)
}

func mapMissingRow(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrInvalidToken
	}
	return err
}
