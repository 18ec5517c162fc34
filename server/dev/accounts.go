package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"leadline/server/internal/app"
	"leadline/server/internal/apperror"
	"leadline/server/internal/entitlement"
	"leadline/server/internal/mail/mailtest"
)

const (
	devSessionSecret  = "development-only-session-secret-of-leadline"
	testLoginEmail    = "angler@example.com"
	testLoginPassword = "tight-lines"
	devPaidDuration   = 365 * 24 * time.Hour
)

func (d *devServer) newAccountStandIns() (app.AccountDependencies, error) {
	settings := &d.config.Accounts
	settings.SessionSecret = cmp.Or(settings.SessionSecret, devSessionSecret)
	settings.PublicURL = cmp.Or(settings.PublicURL, fmt.Sprintf("http://localhost:%d", d.config.Port))
	settings.BcryptCost = bcrypt.MinCost
	// End-to-end tests create many accounts from one address.
	settings.RequestsPerClient = 0

	inbox := &mailtest.Inbox{}
	d.onStart = append(d.onStart, func(ctx context.Context, application *app.App, devRoutes *echo.Group) error {
		devRoutes.GET("/mail", func(c *echo.Context) error { return c.JSON(http.StatusOK, inbox.List(c.QueryParam("to"))) })
		devRoutes.PUT("/tier", func(c *echo.Context) error { return d.setTier(c, application) })
		createTestLogin(ctx, application)
		return nil
	})
	if settings.SMTPHost != "" {
		return app.NewAccountDependencies(d.config)
	}
	return app.AccountDependencies{Mail: inbox}, nil
}

func createTestLogin(ctx context.Context, application *app.App) {
	if _, err := application.GetAccounts().LogIn(ctx, "127.0.0.1", testLoginEmail, testLoginPassword); err != nil {
		slog.Warn("test login no longer has its password; sign in with a link", "email", testLoginEmail, "error", err)
	}
}

// setTier handles PUT /dev/tier with {email, tier}. It first erases the user's trial and paid period.
func (d *devServer) setTier(c *echo.Context, application *app.App) error {
	var body struct {
		Email string           `json:"email"`
		Tier  entitlement.Tier `json:"tier"`
	}
	if err := c.Bind(&body); err != nil {
		return err
	}
	if body.Tier != entitlement.Free && body.Tier != entitlement.Trial && body.Tier != entitlement.Premium {
		return apperror.NewInvalidField("tier", "expected free, trial or premium")
	}
	ctx, entitlements := c.Request().Context(), application.GetEntitlements()
	db := application.DB.WithContext(ctx)
	userID, err := findUserID(db, body.Email)
	if err != nil {
		return err
	}
	if err := db.Delete(&entitlement.Entitlement{UserID: userID}).Error; err != nil {
		return err
	}
	entitlements.EvictGrant(userID)
	switch body.Tier {
	case entitlement.Trial:
		_, err = entitlements.StartTrial(ctx, userID)
	case entitlement.Premium:
		err = entitlements.SetPaidPeriod(db, userID, entitlement.PaidPeriod{EndsAt: d.clock.Now().Add(devPaidDuration), WillRenew: true})
	}
	if err != nil {
		return err
	}
	return c.NoContent(http.StatusNoContent)
}

func findUserID(db *gorm.DB, email string) (uuid.UUID, error) {
	var user struct{ ID uuid.UUID }
	if err := db.Table("users").Where("email = lower(?)", email).Find(&user).Error; err != nil {
		return uuid.Nil, err
	}
	if user.ID == uuid.Nil {
		return uuid.Nil, apperror.New(apperror.NotFound, "not_found", "no user has the email %q", email)
	}
	return user.ID, nil
}
