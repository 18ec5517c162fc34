package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"math/big"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"leadline/server/internal/apperror"
	"leadline/server/internal/ratelimit"
)

const (
	codeLifetime    = 15 * time.Minute
	maxCodeAttempts = 5
)

var (
	errWrongCode   = apperror.New(apperror.Unauthenticated, "wrong_code", "code does not match the latest one sent to email")
	errCodeExpired = apperror.New(apperror.Unauthenticated, "code_expired", "code is expired, used or out of attempts")
)

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     []byte
	TokenHash    []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// SendLink e-mails a new link and code to email. They replace any earlier ones.
func (s *Service) SendLink(ctx context.Context, clientIP, email string) error {
	email, err := s.admitRequest(ctx, clientIP, email)
	if err != nil {
		return err
	}
	for _, rule := range []ratelimit.Rule{s.linkRule, s.dailyLinkRule} {
		if err := s.limiter.CountRequest(ctx, rule, email); err != nil {
			return err
		}
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code, token := fmt.Sprintf("%06d", number), rand.Text()
	stored := signInCode{Email: email, CodeHash: s.hashCode(email, code), TokenHash: s.hashCode(email, token), ExpiresAt: s.clock.Now().Add(codeLifetime)}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error; err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	message, err := s.composeSignInMail(email, code, token)
	if err != nil {
		return err
	}
	if err := s.mail.Send(ctx, message); err != nil {
		slog.Error("sending the sign-in mail failed", "error", err)
		return apperror.New(apperror.Unavailable, "mail_unavailable", "mail server did not accept the message")
	}
	return nil
}

// VerifyCode signs in with the code or the link token last sent to email, and creates the account when email is new.
func (s *Service) VerifyCode(ctx context.Context, clientIP, email, code string) (SignIn, error) {
	email, err := s.admitRequest(ctx, clientIP, email)
	if err != nil {
		return SignIn{}, err
	}
	stored, err := s.countAttempt(ctx, email)
	if err != nil {
		return SignIn{}, err
	}
	if hash := s.hashCode(email, code); !hmac.Equal(hash, stored.CodeHash) && !hmac.Equal(hash, stored.TokenHash) {
		if stored.AttemptCount == maxCodeAttempts {
			return SignIn{}, errCodeExpired
		}
		return SignIn{}, errWrongCode
	}
	var result SignIn
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result, err = s.redeemCode(tx, stored)
		return err
	})
	return result, err
}

// countAttempt commits before the comparison, so that concurrent guesses cannot exceed maxCodeAttempts.
func (s *Service) countAttempt(ctx context.Context, email string) (signInCode, error) {
	var stored signInCode
	update := s.db.WithContext(ctx).Model(&stored).Clauses(clause.Returning{}).
		Where("email = ? AND expires_at > ? AND attempt_count < ?", email, s.clock.Now(), maxCodeAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if update.Error == nil && update.RowsAffected == 0 {
		return signInCode{}, errCodeExpired
	}
	return stored, update.Error
}

func (s *Service) redeemCode(tx *gorm.DB, stored signInCode) (SignIn, error) {
	deletion := tx.Where("token_hash = ?", stored.TokenHash).Delete(&stored)
	if deletion.Error != nil {
		return SignIn{}, fmt.Errorf("delete sign-in code: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return SignIn{}, errCodeExpired
	}
	owner, isNew, err := s.lockOrCreateUser(tx, stored.Email, nil)
	if err != nil {
		return SignIn{}, err
	}
	hadPassword := len(owner.PasswordHash) > 0
	if owner.EmailVerifiedAt == nil {
		if err := s.revokeUnverifiedAccess(tx, owner); err != nil {
			return SignIn{}, fmt.Errorf("revoke unverified access to user %s: %w", owner.ID, err)
		}
		owner.PasswordHash = nil
	}
	result, err := s.createSession(tx, owner, true)
	result.IsNewAccount, result.WasPasswordRevoked = isNew, hadPassword && !result.Account.HasPassword
	return result, err
}

// revokeUnverifiedAccess removes every credential issued before the address was proved,
// because anyone can register someone else's address with a password.
func (s *Service) revokeUnverifiedAccess(tx *gorm.DB, owner user) error {
	if err := tx.Model(&owner).Updates(map[string]any{"password_hash": nil, "email_verified_at": s.clock.Now()}).Error; err != nil {
		return err
	}
	if err := tx.Where("user_id = ?", owner.ID).Delete(&session{}).Error; err != nil {
		return err
	}
	if s.RevokeDeviceTokens == nil {
		return nil
	}
	return s.RevokeDeviceTokens(tx, owner.ID)
}

// hashCode is keyed, because an unkeyed hash of six digits is reversed by enumeration.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, []byte(s.settings.SessionSecret))
	mac.Write([]byte("sign-in code\x00" + email + "\x00" + code))
	return mac.Sum(nil)
}
