package main

import (
	"crypto/rand"
	"fmt"
	mathrand "math/rand/v2"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"leadline/server/internal/account"
	"leadline/server/internal/api"
	"leadline/server/internal/apperror"
	"leadline/server/internal/entitlement"
	"leadline/server/internal/mail"
	"leadline/server/internal/mail/mailtest"
)

type memoryUser struct {
	id             uuid.UUID
	email          string
	password       string
	createdAt      time.Time
	trialStartedAt *time.Time
	devices        []api.Device
}

// memoryAccounts has no rate limits, no code expiry and no proof of ownership.
type memoryAccounts struct {
	mutex        sync.Mutex
	usersByEmail map[string]*memoryUser
	usersByToken map[string]*memoryUser
	codesByEmail map[string]string
	inbox        mailtest.Inbox
}

func newMemoryAccounts() *memoryAccounts {
	return &memoryAccounts{usersByEmail: map[string]*memoryUser{}, usersByToken: map[string]*memoryUser{}, codesByEmail: map[string]string{}}
}

type credentials struct {
	Email    string `json:"email"`
	Password string `json:"password"`
	Code     string `json:"code"`
}

// withCredentials calls handle with the request's body, under the mutex.
func (a *memoryAccounts) withCredentials(c *echo.Context, handle func(credentials) error) error {
	var body credentials
	err := c.Bind(&body)
	if err != nil {
		return err
	}
	if body.Email, err = account.NormalizeEmail(body.Email); err != nil {
		return err
	}
	a.mutex.Lock()
	defer a.mutex.Unlock()
	return handle(body)
}

func (a *memoryAccounts) logIn(c *echo.Context) error {
	return a.withCredentials(c, func(body credentials) error {
		if user := a.usersByEmail[body.Email]; user != nil && (user.password == "" || user.password != body.Password) {
			return apperror.New(apperror.Unauthenticated, "wrong_password", "email and password do not match")
		}
		return a.writeSession(c, body.Email, body.Password)
	})
}

func (a *memoryAccounts) sendLink(c *echo.Context) error {
	return a.withCredentials(c, func(body credentials) error {
		code := fmt.Sprintf("%06d", mathrand.IntN(1_000_000))
		a.codesByEmail[body.Email] = code
		if err := a.inbox.Send(c.Request().Context(), mail.Message{To: body.Email, Text: code}); err != nil {
			return err
		}
		return c.NoContent(http.StatusNoContent)
	})
}

func (a *memoryAccounts) verifyCode(c *echo.Context) error {
	return a.withCredentials(c, func(body credentials) error {
		code, isPending := a.codesByEmail[body.Email]
		if !isPending {
			return apperror.New(apperror.Unauthenticated, "code_expired", "no code is pending for email")
		}
		if code != body.Code {
			return apperror.New(apperror.Unauthenticated, "wrong_code", "code does not match")
		}
		delete(a.codesByEmail, body.Email)
		return a.writeSession(c, body.Email, "")
	})
}

func (a *memoryAccounts) writeSession(c *echo.Context, email, newPassword string) error {
	user, exists := a.usersByEmail[email]
	if !exists {
		user = &memoryUser{id: uuid.New(), email: email, password: newPassword, createdAt: time.Now().UTC()}
		a.usersByEmail[email] = user
	}
	token := rand.Text()
	a.usersByToken[token] = user
	return c.JSON(http.StatusOK, api.Session{Token: token, Account: user.describeAccount(), IsNewAccount: !exists})
}

func (a *memoryAccounts) listMail(c *echo.Context) error {
	return c.JSON(http.StatusOK, a.inbox.List(c.QueryParam("to")))
}

// requireSession holds the mutex for the whole request, which also guards the user and the memoryStore.
func (a *memoryAccounts) requireSession(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		a.mutex.Lock()
		defer a.mutex.Unlock()
		user := a.usersByToken[getToken(c)]
		if user == nil || a.usersByEmail[user.email] != user {
			return account.ErrInvalidToken
		}
		c.Set("user", user)
		return next(c)
	}
}

func (a *memoryAccounts) logOut(c *echo.Context) error {
	delete(a.usersByToken, getToken(c))
	return c.NoContent(http.StatusNoContent)
}

func (a *memoryAccounts) getAccount(c *echo.Context) error {
	return c.JSON(http.StatusOK, getUser(c).describeAccount())
}

func (a *memoryAccounts) deleteAccount(c *echo.Context) error {
	delete(a.usersByEmail, getUser(c).email)
	return c.NoContent(http.StatusNoContent)
}

func (a *memoryAccounts) getEntitlement(c *echo.Context) error {
	user := getUser(c)
	current := api.Entitlement{UserID: user.id, Tier: api.EntitlementTierFree, Status: api.EntitlementStatusActive}
	if user.trialStartedAt != nil {
		current.Tier, current.TrialStartedAt = api.EntitlementTierTrial, user.trialStartedAt
		current.TrialEndsAt = new(user.trialStartedAt.Add(entitlement.TrialDuration))
	}
	return c.JSON(http.StatusOK, current)
}

func (a *memoryAccounts) startTrial(c *echo.Context) error {
	if user := getUser(c); user.trialStartedAt == nil {
		user.trialStartedAt = new(time.Now().UTC())
	}
	return a.getEntitlement(c)
}

func (u *memoryUser) describeAccount() api.Account {
	return api.Account{ID: u.id, Email: u.email, CreatedAt: u.createdAt, HasPassword: u.password != "", NeedsCurrentPassword: u.password != ""}
}

func getToken(c *echo.Context) string {
	return strings.TrimPrefix(c.Request().Header.Get(echo.HeaderAuthorization), "Bearer ")
}

func getUser(c *echo.Context) *memoryUser { return c.Get("user").(*memoryUser) }
