package apitest

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"leadline/server/internal/api"
	"leadline/server/internal/mail/mailtest"
)

// User is a signed-in test user.
type User struct {
	ID       uuid.UUID
	Email    string
	Password string
	Token    string
}

// configureAccounts sets the test defaults of this feature.
func configureAccounts(options *Options) {
	options.Config.Accounts.SessionSecret = rand.Text() + rand.Text()
	options.Config.Accounts.PublicURL = "https://api.example.com"
	options.Config.Accounts.BcryptCost = bcrypt.MinCost
	options.Config.Accounts.RequestsPerClient = 0
	options.Dependencies.Accounts.Mail = &mailtest.Inbox{}
}

// GetInbox returns the mail that the server has sent.
func (s *Server) GetInbox() *mailtest.Inbox {
	return s.Options.Dependencies.Accounts.Mail.(*mailtest.Inbox)
}

// SignIn creates a new user on the free tier.
func (s *Server) SignIn(t testing.TB) User {
	t.Helper()
	return s.SignInAgain(t, User{Email: uuid.NewString() + "@example.com", Password: rand.Text()})
}

// SignInAgain returns user with a new session, as on a second phone.
func (s *Server) SignInAgain(t testing.TB, user User) User {
	t.Helper()
	response := s.Send(t, http.MethodPost, "/auth/login", "", api.LogInJSONBody{Email: user.Email, Password: user.Password})
	session := Decode[api.Session](t, response, http.StatusOK)
	user.ID, user.Token = session.Account.ID, session.Token
	return user
}

// StartTrial starts the trial of user.
func (s *Server) StartTrial(t testing.TB, user User) api.Entitlement {
	t.Helper()
	return Decode[api.Entitlement](t, s.Send(t, http.MethodPost, "/entitlement/trial", user.Token, nil), http.StatusOK)
}

// SignInOnTrial creates a new user whose trial has just started.
func (s *Server) SignInOnTrial(t testing.TB) User {
	t.Helper()
	user := s.SignIn(t)
	s.StartTrial(t, user)
	return user
}
