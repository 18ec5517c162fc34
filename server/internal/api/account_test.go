package api_test

import (
	"context"
	"errors"
	"html"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/mail"
	"leadline/server/internal/mail/mailtest"
)

func sendLogIn(t *testing.T, server *apitest.Server, email, password string) apitest.Response {
	return server.Send(t, http.MethodPost, "/auth/login", "", api.LogInJSONBody{Email: email, Password: password})
}

func sendLinkRequest(t *testing.T, server *apitest.Server, email string) apitest.Response {
	return server.Send(t, http.MethodPost, "/auth/link", "", api.SendSignInLinkJSONBody{Email: email})
}

func sendCode(t *testing.T, server *apitest.Server, email, code string) apitest.Response {
	return server.Send(t, http.MethodPost, "/auth/verify", "", api.VerifySignInJSONBody{Email: email, Code: code})
}

func sendNewPassword(t *testing.T, server *apitest.Server, token, currentPassword, newPassword string) apitest.Response {
	return server.Send(t, http.MethodPut, "/account/password", token, api.ChangePasswordJSONBody{CurrentPassword: &currentPassword, NewPassword: newPassword})
}

func requestSignInMail(t *testing.T, server *apitest.Server, email string) mailtest.Delivery {
	require.Equal(t, http.StatusNoContent, sendLinkRequest(t, server, email).Status)
	return server.GetInbox().List(email)[0]
}

func signInByMail(t *testing.T, server *apitest.Server, email string) api.Session {
	return apitest.Decode[api.Session](t, sendCode(t, server, email, requestSignInMail(t, server, email).Code), http.StatusOK)
}

func getAccountStatus(t *testing.T, server *apitest.Server, token string) int {
	return server.Send(t, http.MethodGet, "/account", token, nil).Status
}

func requireAccountError(t *testing.T, response apitest.Response, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedCode, apitest.Decode[api.Error](t, response, expectedStatus).Code)
}

// countConcurrentStatuses calls send requestCount times at once and counts the replies by status.
func countConcurrentStatuses(requestCount int, send func(index int) apitest.Response) map[int]int {
	var group sync.WaitGroup
	statuses := make([]int, requestCount)
	for index := range statuses {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func TestPasswordSignIn(t *testing.T) {
	server := apitest.Start(t)

	t.Run("creates the account once and ignores case and spaces in the address", func(t *testing.T) {
		first := apitest.Decode[api.Session](t, sendLogIn(t, server, " Skipper+Bass@Example.com ", "long enough"), http.StatusOK)
		second := apitest.Decode[api.Session](t, sendLogIn(t, server, "skipper+bass@example.com", "long enough"), http.StatusOK)

		require.True(t, first.IsNewAccount)
		require.False(t, second.IsNewAccount)
		require.Equal(t, first.Account.ID, second.Account.ID)
	})
	t.Run("refuses a wrong password", func(t *testing.T) {
		requireAccountError(t, sendLogIn(t, server, server.SignIn(t).Email, "another one"), http.StatusUnauthorized, "wrong_password")
	})
	t.Run("refuses any password for an account without one", func(t *testing.T) {
		signInByMail(t, server, "link-only@example.com")

		requireAccountError(t, sendLogIn(t, server, "link-only@example.com", "long enough"), http.StatusUnauthorized, "wrong_password")
	})
	t.Run("accepts composed and decomposed accents as one password", func(t *testing.T) {
		require.Equal(t, http.StatusOK, sendLogIn(t, server, "accent@example.com", "p\u00eacheur 123").Status)
		require.Equal(t, http.StatusOK, sendLogIn(t, server, "accent@example.com", "pe\u0302cheur 123").Status)
	})
	t.Run("does not truncate a password to 72 bytes", func(t *testing.T) {
		password := strings.Repeat("a", 72)
		require.Equal(t, http.StatusOK, sendLogIn(t, server, "long@example.com", password).Status)
		require.Equal(t, http.StatusUnauthorized, sendLogIn(t, server, "long@example.com", password+"b").Status)
	})
	t.Run("names the field of an invalid new password", func(t *testing.T) {
		for _, password := range []string{"", "1234567", strings.Repeat("é", 37)} {
			require.Equal(t, "password", *apitest.Decode[api.Error](t, sendLogIn(t, server, "new@example.com", password), http.StatusBadRequest).Field)
		}
	})
	t.Run("names the field of an invalid address", func(t *testing.T) {
		for _, email := range []string{"", "a", "a@b", "a\x00@example.com", "a@example.com\r\nBcc: b@example.com", "A <a@example.com>", "a@example.com,b@example.com", strings.Repeat("a", 250) + "@example.com"} {
			require.Equal(t, "email", *apitest.Decode[api.Error](t, sendLogIn(t, server, email, "long enough"), http.StatusBadRequest).Field, email)
		}
	})
	t.Run("admits one of several concurrent registrations with different passwords", func(t *testing.T) {
		counts := countConcurrentStatuses(6, func(index int) apitest.Response {
			return sendLogIn(t, server, "race@example.com", "password"+strings.Repeat("!", index))
		})

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 5}, counts)
	})
}

func TestMailSignIn(t *testing.T) {
	server := apitest.Start(t)

	t.Run("opens the app from a page that does not consume the link", func(t *testing.T) {
		link, err := url.Parse(requestSignInMail(t, server, "link+a@example.com").Link)
		require.NoError(t, err)

		page := server.Send(t, http.MethodGet, link.RequestURI(), "", nil)

		require.Contains(t, html.UnescapeString(string(page.Body)), `href="leadline://sign-in/link?`+link.RawQuery+`"`)
		require.Equal(t, http.StatusOK, sendCode(t, server, link.Query().Get("email"), link.Query().Get("token")).Status)
	})
	t.Run("keeps markup in the link's query out of the page", func(t *testing.T) {
		page := server.Send(t, http.MethodGet, "/auth/open?token=x&email="+url.QueryEscape(`"><script>`), "", nil)

		require.Equal(t, http.StatusOK, page.Status)
		require.NotContains(t, string(page.Body), "<script>")
	})
	t.Run("accepts a code once, also concurrently", func(t *testing.T) {
		code := requestSignInMail(t, server, "once@example.com").Code

		counts := countConcurrentStatuses(4, func(int) apitest.Response { return sendCode(t, server, "once@example.com", code) })

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 3}, counts)
	})
	t.Run("accepts a code for 15 minutes", func(t *testing.T) {
		early, late := requestSignInMail(t, server, "early@example.com"), requestSignInMail(t, server, "late@example.com")

		server.Clock.Advance(15*time.Minute - time.Second)
		require.Equal(t, http.StatusOK, sendCode(t, server, early.To, early.Code).Status)
		server.Clock.Advance(time.Second)
		requireAccountError(t, sendCode(t, server, late.To, late.Code), http.StatusUnauthorized, "code_expired")
	})
	t.Run("allows five attempts", func(t *testing.T) {
		for wrongCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
			code := requestSignInMail(t, server, "guess@example.com").Code
			countConcurrentStatuses(wrongCount, func(int) apitest.Response { return sendCode(t, server, "guess@example.com", "wrong") })

			require.Equal(t, expectedStatus, sendCode(t, server, "guess@example.com", code).Status)
		}
	})
	t.Run("refuses a code for another address", func(t *testing.T) {
		requestSignInMail(t, server, "owner@example.com")
		link, err := url.Parse(requestSignInMail(t, server, "other@example.com").Link)
		require.NoError(t, err)

		requireAccountError(t, sendCode(t, server, "owner@example.com", link.Query().Get("token")), http.StatusUnauthorized, "wrong_code")
	})
	t.Run("revokes the password and sessions made before the first proof", func(t *testing.T) {
		user := server.SignIn(t)

		session := signInByMail(t, server, user.Email)

		require.Equal(t, user.ID, session.Account.ID)
		require.True(t, session.WasPasswordRevoked)
		require.Equal(t, http.StatusUnauthorized, getAccountStatus(t, server, user.Token))
		require.Equal(t, http.StatusUnauthorized, sendLogIn(t, server, user.Email, user.Password).Status)
	})
	t.Run("revokes the device tokens made before the first proof", func(t *testing.T) {
		user, registration := server.SignIn(t), api.DeviceRegistration{Serial: "1", Model: "HDS-9 Live", SoftwareVersion: "20.1"}
		token := *apitest.Decode[api.Device](t, server.Send(t, http.MethodPost, "/devices", user.Token, registration), http.StatusOK).Token
		require.Equal(t, http.StatusOK, server.Send(t, http.MethodGet, "/sync", token, nil).Status)

		signInByMail(t, server, user.Email)

		require.Equal(t, http.StatusUnauthorized, server.Send(t, http.MethodGet, "/sync", token, nil).Status)
	})
	t.Run("revokes nothing at a later proof", func(t *testing.T) {
		first := signInByMail(t, server, "twice@example.com")
		require.Equal(t, http.StatusNoContent, sendNewPassword(t, server, first.Token, "", "long enough").Status)

		signInByMail(t, server, "twice@example.com")

		require.Equal(t, http.StatusOK, getAccountStatus(t, server, first.Token))
		require.Equal(t, http.StatusOK, sendLogIn(t, server, "twice@example.com", "long enough").Status)
	})
}

type failingMailSender struct{}

func (failingMailSender) Send(context.Context, mail.Message) error {
	return errors.New("550 mailbox unavailable")
}

func TestLinkRequestReportsAMailFailure(t *testing.T) {
	server := apitest.Start(t, func(options *apitest.Options) { options.Dependencies.Accounts.Mail = failingMailSender{} })

	requireAccountError(t, sendLinkRequest(t, server, "a@example.com"), http.StatusServiceUnavailable, "mail_unavailable")
}

func TestSessions(t *testing.T) {
	server := apitest.Start(t)
	replica := server.StartReplica(t)

	t.Run("sign-out revokes only that token, on every replica", func(t *testing.T) {
		user := server.SignIn(t)
		secondPhone := server.SignInAgain(t, user)
		require.Equal(t, http.StatusOK, getAccountStatus(t, replica, user.Token))

		require.Equal(t, http.StatusNoContent, server.Send(t, http.MethodPost, "/auth/logout", user.Token, nil).Status)

		require.Equal(t, http.StatusUnauthorized, getAccountStatus(t, replica, user.Token))
		require.Equal(t, http.StatusOK, getAccountStatus(t, replica, secondPhone.Token))
	})
	t.Run("refuses an unsigned token and one signed with another key", func(t *testing.T) {
		parsed, _, err := jwt.NewParser().ParseUnverified(server.SignIn(t).Token, jwt.MapClaims{})
		require.NoError(t, err)
		for method, key := range map[jwt.SigningMethod]any{jwt.SigningMethodNone: jwt.UnsafeAllowNoneSignatureType, jwt.SigningMethodHS256: []byte(strings.Repeat("k", 32))} {
			token, err := jwt.NewWithClaims(method, parsed.Claims).SignedString(key)
			require.NoError(t, err)
			require.Equal(t, http.StatusUnauthorized, getAccountStatus(t, server, token))
		}
	})
	t.Run("expires after a year without use", func(t *testing.T) {
		active, idle := server.SignIn(t), server.SignIn(t)
		server.Clock.Advance(200 * 24 * time.Hour)
		getAccountStatus(t, server, active.Token)
		server.Clock.Advance(200 * 24 * time.Hour)

		require.Equal(t, http.StatusOK, getAccountStatus(t, server, active.Token))
		require.Equal(t, http.StatusUnauthorized, getAccountStatus(t, server, idle.Token))
	})
}

func TestChangePassword(t *testing.T) {
	server := apitest.Start(t)

	t.Run("replaces the password and revokes the other sessions", func(t *testing.T) {
		user := server.SignIn(t)
		secondPhone := server.SignInAgain(t, user)

		require.Equal(t, http.StatusNoContent, sendNewPassword(t, server, user.Token, user.Password, "a new password").Status)

		require.Equal(t, http.StatusOK, getAccountStatus(t, server, user.Token))
		require.Equal(t, http.StatusUnauthorized, getAccountStatus(t, server, secondPhone.Token))
		require.Equal(t, http.StatusUnauthorized, sendLogIn(t, server, user.Email, user.Password).Status)
		require.Equal(t, http.StatusOK, sendLogIn(t, server, user.Email, "a new password").Status)
	})
	t.Run("needs the current password", func(t *testing.T) {
		requireAccountError(t, sendNewPassword(t, server, server.SignIn(t).Token, "", "a new password"), http.StatusForbidden, "wrong_password")
	})
	t.Run("needs no current password for an hour after a sign-in by mail", func(t *testing.T) {
		token := signInByMail(t, server, "forgot@example.com").Token
		require.Equal(t, http.StatusNoContent, sendNewPassword(t, server, token, "", "first password").Status)
		require.Equal(t, http.StatusNoContent, sendNewPassword(t, server, token, "", "second password").Status)

		server.Clock.Advance(time.Hour)

		require.Equal(t, http.StatusForbidden, sendNewPassword(t, server, token, "", "third password").Status)
	})
}

func TestAccountOperationsLeaveOtherUsersUnchanged(t *testing.T) {
	server := apitest.Start(t)
	owner, other := server.SignIn(t), server.SignIn(t)

	require.Equal(t, other.Email, apitest.Decode[api.Account](t, server.Send(t, http.MethodGet, "/account", other.Token, nil), http.StatusOK).Email)
	require.Equal(t, http.StatusNoContent, sendNewPassword(t, server, other.Token, other.Password, "a new password").Status)
	other.Password = "a new password"
	require.Equal(t, http.StatusNoContent, server.Send(t, http.MethodPost, "/auth/logout", other.Token, nil).Status)
	require.Equal(t, http.StatusNoContent, server.Send(t, http.MethodDelete, "/account", server.SignInAgain(t, other).Token, nil).Status)

	require.Equal(t, http.StatusOK, getAccountStatus(t, server, owner.Token))
	require.Equal(t, owner.ID, server.SignInAgain(t, owner).ID)
}

func TestRateLimitsHoldAcrossReplicas(t *testing.T) {
	server := apitest.Start(t, func(options *apitest.Options) { options.Config.Accounts.RequestsPerClient = 30 })
	replicas := []*apitest.Server{server, server.StartReplica(t)}

	t.Run("passwords per address", func(t *testing.T) {
		user := server.SignIn(t)

		counts := countConcurrentStatuses(12, func(index int) apitest.Response { return sendLogIn(t, replicas[index%2], user.Email, "wrong one") })

		require.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 2}, counts)
		server.Clock.Advance(15 * time.Minute)
		require.Equal(t, http.StatusOK, sendLogIn(t, server, user.Email, user.Password).Status)
	})
	t.Run("links per address, per window and per day", func(t *testing.T) {
		for _, expectedCount := range []int{5, 5, 5, 5, 0} {
			server.Clock.Advance(15 * time.Minute)

			counts := countConcurrentStatuses(6, func(index int) apitest.Response { return sendLinkRequest(t, replicas[index%2], "a@example.com") })

			require.Equal(t, expectedCount, counts[http.StatusNoContent])
		}
	})
	t.Run("requests per client", func(t *testing.T) {
		server.Clock.Advance(15 * time.Minute)

		counts := countConcurrentStatuses(32, func(index int) apitest.Response { return sendCode(t, replicas[index%2], "b@example.com", "000000") })

		require.Equal(t, map[int]int{http.StatusUnauthorized: 30, http.StatusTooManyRequests: 2}, counts)
	})
}

func TestCleanUpDeletesOnlyExpiredCodes(t *testing.T) {
	server := apitest.Start(t)
	requestSignInMail(t, server, "old@example.com")
	server.Clock.Advance(15 * time.Minute)
	requestSignInMail(t, server, "new@example.com")

	require.NoError(t, server.App.GetAccounts().DeleteExpired(t.Context()))

	var emails []string
	require.NoError(t, server.App.DB.Table("sign_in_codes").Pluck("email", &emails).Error)
	require.Equal(t, []string{"new@example.com"}, emails)
}
