// Package device registers a user's chartplotters and issues the tokens with which they sync.
package device

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"leadline/server/internal/apperror"
	"leadline/server/internal/clock"
)

// tokenPrefix makes a leaked device token recognisable.
const tokenPrefix = "lld_"

const maxDevicesPerUser = 20

// Device is a registered chartplotter.
type Device struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	Serial          string
	Model           string
	SoftwareVersion string
	TokenHash       []byte
	RegisteredAt    time.Time
	LastSyncAt      *time.Time
	// Token is set only by the call that issues it.
	Token string `gorm:"-"`
}

// Registration is what the user enters.
type Registration struct {
	Model           string
	Serial          string
	SoftwareVersion string
}

// Service stores devices. Compatibility is derived on each read, so a catalog change applies at once.
type Service struct {
	DB      *gorm.DB
	Clock   clock.Clock
	Catalog Catalog
}

// IsCompatible reports whether device may sync.
func (s *Service) IsCompatible(device Device) bool {
	return s.Catalog.FindFamily(device.Model).SupportsSync && isVersionSupported(device.SoftwareVersion)
}

// List returns the user's devices, oldest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]Device, error) {
	return listDevices(s.DB.WithContext(ctx), userID)
}

// Register stores a new device with a new token, or updates the user's device that has the same serial.
func (s *Service) Register(ctx context.Context, userID uuid.UUID, registration Registration) (Device, error) {
	registration, err := normalizeRegistration(registration)
	if err != nil {
		return Device{}, err
	}
	var device Device
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock serialises one user's registrations, so the serial and count checks hold.
		if err := tx.Exec("SELECT 1 FROM users WHERE id = ? FOR NO KEY UPDATE", userID).Error; err != nil {
			return err
		}
		devices, err := listDevices(tx, userID)
		if err != nil {
			return err
		}
		if index := slices.IndexFunc(devices, func(d Device) bool { return d.Serial == registration.Serial }); index >= 0 {
			device = devices[index]
			return tx.Model(&device).Updates(Device{Model: registration.Model, SoftwareVersion: registration.SoftwareVersion}).Error
		}
		if len(devices) >= maxDevicesPerUser {
			return apperror.New(apperror.Conflict, "device_limit", "an account holds at most %d devices", maxDevicesPerUser)
		}
		device = issueToken()
		device.ID, device.UserID, device.RegisteredAt = uuid.New(), userID, s.Clock.Now()
		device.Serial, device.Model, device.SoftwareVersion = registration.Serial, registration.Model, registration.SoftwareVersion
		return tx.Create(&device).Error
	})
	if err != nil {
		return Device{}, fmt.Errorf("register device: %w", err)
	}
	return device, nil
}

// Remove deletes the device, which revokes its token.
func (s *Service) Remove(ctx context.Context, userID, deviceID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Where("id = ? AND user_id = ?", deviceID, userID).Delete(&Device{})
	return checkDeviceFound(result, deviceID)
}

// ReplaceToken revokes the device's token and issues a new one.
func (s *Service) ReplaceToken(ctx context.Context, userID, deviceID uuid.UUID) (Device, error) {
	changes := issueToken()
	device, err := s.update(ctx, userID, deviceID, changes)
	device.Token = changes.Token
	return device, err
}

// RecordSync sets the device's last sync to the current time.
func (s *Service) RecordSync(ctx context.Context, userID, deviceID uuid.UUID) (Device, error) {
	return s.update(ctx, userID, deviceID, Device{LastSyncAt: new(s.Clock.Now())})
}

// RecordOwnSync is RecordSync for a device that has used its token.
func (s *Service) RecordOwnSync(ctx context.Context, deviceID uuid.UUID) error {
	return s.DB.WithContext(ctx).Model(&Device{ID: deviceID}).Update("last_sync_at", s.Clock.Now()).Error
}

// RevokeTokens revokes the token of each of the user's devices. ReplaceToken activates a device again.
func RevokeTokens(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Model(&Device{}).Where("user_id = ?", userID).Update("token_hash", nil).Error
}

// Authenticate returns the compatible device that holds token.
func (s *Service) Authenticate(ctx context.Context, token string) (Device, error) {
	var device Device
	result := s.DB.WithContext(ctx).Where("token_hash = ?", hashToken(token)).Limit(1).Find(&device)
	if result.Error != nil {
		return Device{}, fmt.Errorf("find device by token: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Device{}, apperror.New(apperror.Unauthenticated, "unauthenticated", "device token is unknown or revoked")
	}
	if !s.IsCompatible(device) {
		return Device{}, apperror.New(apperror.Forbidden, "device_incompatible",
			"sync is disabled for model %q with software version %q", device.Model, device.SoftwareVersion)
	}
	return device, nil
}

// update writes the non-zero fields of changes and returns the whole device.
func (s *Service) update(ctx context.Context, userID, deviceID uuid.UUID, changes Device) (Device, error) {
	var device Device
	result := s.DB.WithContext(ctx).Model(&device).Clauses(clause.Returning{}).
		Where("id = ? AND user_id = ?", deviceID, userID).Updates(changes)
	return device, checkDeviceFound(result, deviceID)
}

// issueToken returns a Device that holds only the fields of a new token.
func issueToken() Device {
	token := tokenPrefix + rand.Text()
	return Device{Token: token, TokenHash: hashToken(token)}
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

func listDevices(db *gorm.DB, userID uuid.UUID) ([]Device, error) {
	var devices []Device
	if err := db.Where("user_id = ?", userID).Order("registered_at, serial").Find(&devices).Error; err != nil {
		return nil, fmt.Errorf("list devices of user %s: %w", userID, err)
	}
	return devices, nil
}

func checkDeviceFound(result *gorm.DB, deviceID uuid.UUID) error {
	if result.Error != nil {
		return fmt.Errorf("write device %s: %w", deviceID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(apperror.NotFound, "device_not_found", "device %s does not exist", deviceID)
	}
	return nil
}

func normalizeRegistration(registration Registration) (Registration, error) {
	registration = Registration{
		Serial:          strings.ToUpper(strings.TrimSpace(registration.Serial)),
		Model:           strings.TrimSpace(registration.Model),
		SoftwareVersion: strings.TrimSpace(registration.SoftwareVersion),
	}
	for _, field := range []struct{ name, value string }{
		{"serial", registration.Serial}, {"model", registration.Model}, {"softwareVersion", registration.SoftwareVersion},
	} {
		if field.value == "" || strings.ContainsFunc(field.value, unicode.IsControl) {
			return Registration{}, apperror.NewInvalidField(field.name, "must be one line of text that is not blank")
		}
	}
	if _, isValid := parseVersion(registration.SoftwareVersion); !isValid {
		return Registration{}, apperror.NewInvalidField("softwareVersion",
			"%q is not a version number such as 20.1", registration.SoftwareVersion)
	}
	return registration, nil
}
