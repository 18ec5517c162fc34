package account

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"leadline/server/internal/apperror"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's input limit.
	maxPasswordBytes = 72
	// passwordResetWindow is how long a sign-in by e-mail replaces the current password as proof.
	passwordResetWindow = time.Hour
)

var (
	errWrongPassword        = apperror.New(apperror.Unauthenticated, "wrong_password", "email and password do not match")
	errWrongCurrentPassword = apperror.New(apperror.Forbidden, "wrong_password", "currentPassword does not match")
)

// LogIn signs in with a password, and creates the account when email is new.
func (s *Service) LogIn(ctx context.Context, clientIP, email, password string) (SignIn, error) {
	email, err := s.admitRequest(ctx, clientIP, email)
	if err != nil {
		return SignIn{}, err
	}
	passwordHash, err := s.checkOrHashPassword(ctx, email, password)
	if err != nil {
		return SignIn{}, err
	}
	var result SignIn
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, isNew, err := s.lockOrCreateUser(tx, email, passwordHash)
		if err != nil {
			return err
		}
		// bcrypt ran outside the lock, so a concurrent request may have created or changed the account.
		if !bytes.Equal(owner.PasswordHash, passwordHash) && !matchesPassword(owner.PasswordHash, password) {
			return errWrongPassword
		}
		result, err = s.createSession(tx, owner, false)
		result.IsNewAccount = isNew
		return err
	})
	return result, err
}

// ChangePassword sets the password of the session's user and revokes that user's other sessions.
func (s *Service) ChangePassword(ctx context.Context, sessionID uuid.UUID, currentPassword, newPassword string) error {
	owner, current, err := findSessionOwner(s.db.WithContext(ctx), sessionID)
	if err != nil {
		return err
	}
	if s.describeAccount(owner, current).NeedsCurrentPassword {
		if err := s.checkPassword(ctx, owner, currentPassword, errWrongCurrentPassword); err != nil {
			return err
		}
	}
	passwordHash, err := s.hashPassword("newPassword", newPassword)
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&owner).Update("password_hash", passwordHash).Error; err != nil {
			return fmt.Errorf("update password of user %s: %w", owner.ID, err)
		}
		// The update holds the user's lock. A session revoked before that must not set a password.
		if _, err := findSession(tx, sessionID); err != nil {
			return err
		}
		return tx.Where("user_id = ? AND id <> ?", owner.ID, sessionID).Delete(&session{}).Error
	})
}

// checkOrHashPassword returns the stored hash if password matches it, or a new hash if email is new.
func (s *Service) checkOrHashPassword(ctx context.Context, email, password string) ([]byte, error) {
	var owner user
	err := s.db.WithContext(ctx).Take(&owner, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return s.hashPassword("password", password)
	}
	if err != nil {
		return nil, fmt.Errorf("find user by email: %w", err)
	}
	return owner.PasswordHash, s.checkPassword(ctx, owner, password, errWrongPassword)
}

func (s *Service) checkPassword(ctx context.Context, owner user, password string, mismatchError error) error {
	if err := s.limiter.CountRequest(ctx, s.passwordRule, owner.Email); err != nil {
		return err
	}
	if !matchesPassword(owner.PasswordHash, password) {
		return mismatchError
	}
	return s.limiter.ResetCount(ctx, s.passwordRule, owner.Email)
}

func (s *Service) hashPassword(field, password string) ([]byte, error) {
	encoded := encodePassword(password)
	if utf8.RuneCount(encoded) < minPasswordLength || len(encoded) > maxPasswordBytes {
		return nil, apperror.NewInvalidField(field, "expected %d characters to %d bytes", minPasswordLength, maxPasswordBytes)
	}
	return bcrypt.GenerateFromPassword(encoded, s.settings.BcryptCost)
}

func matchesPassword(passwordHash []byte, password string) bool {
	encoded := encodePassword(password)
	return len(encoded) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(passwordHash, encoded) == nil
}

// encodePassword normalises password, because keyboards differ in how they compose accents.
func encodePassword(password string) []byte {
	return []byte(norm.NFC.String(password))
}
