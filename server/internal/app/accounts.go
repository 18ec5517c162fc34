package app

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"leadline/server/internal/account"
	"leadline/server/internal/api"
	"leadline/server/internal/config"
	"leadline/server/internal/mail"
)

// AccountDependencies holds the outside systems of this feature.
type AccountDependencies struct {
	Mail mail.Sender
}

// NewAccountDependencies returns the production AccountDependencies, or an error that names each missing setting.
func NewAccountDependencies(configuration config.Config) (AccountDependencies, error) {
	sender, err := mail.NewSMTPSender(configuration.Accounts)
	return AccountDependencies{Mail: sender}, errors.Join(account.ValidateSettings(configuration.Accounts), err)
}

// GetAccounts returns the account service.
func (a *App) GetAccounts() *account.Service { return a.handlers.Accounts }

func (a *App) setUpAccounts() error {
	accounts, err := account.NewService(a.DB, a.dependencies.Clock, a.dependencies.Accounts.Mail, a.config.Accounts)
	if err != nil {
		return err
	}
	a.handlers.AccountHandlers = api.AccountHandlers{Accounts: accounts}
	a.options.Authenticator = &api.TokenAuthenticator{Accounts: accounts}
	return a.scheduleJob("delete expired sign-in data", "*/10 * * * *", accounts.DeleteExpired)
}

// deviceHooks is what accounts and sync need to know about chartplotters.
type deviceHooks struct {
	// ResolveToken returns a Principal with UserID and DeviceID, or an apperror.Unauthenticated error.
	ResolveToken func(ctx context.Context, token string) (api.Principal, error)
	// RevokeTokens revokes the user's device tokens inside tx, when the user first proves the e-mail address.
	RevokeTokens func(tx *gorm.DB, userID uuid.UUID) error
	// RecordSync runs after each pull or push that the device made.
	RecordSync func(ctx context.Context, deviceID uuid.UUID) error
}

// registerDeviceHooks makes the server accept device tokens. It must run after setUpAccounts and setUpSync.
func (a *App) registerDeviceHooks(hooks deviceHooks) {
	a.options.Authenticator = &api.TokenAuthenticator{Accounts: a.GetAccounts(), ResolveDeviceToken: hooks.ResolveToken}
	a.GetAccounts().RevokeDeviceTokens = hooks.RevokeTokens
	a.handlers.RecordDeviceSync = hooks.RecordSync
}
