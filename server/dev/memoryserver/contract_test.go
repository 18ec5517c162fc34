package main

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/record/recordtest"
)

// fixture is a new user with two phones, which may reach different replicas.
type fixture struct {
	server         *apitest.Server
	user           apitest.User
	phoneA, phoneB recordtest.Client
}

func startMemoryServer(t *testing.T) *apitest.Server {
	standIn := newMemoryServer()
	httpServer := httptest.NewServer(standIn.echo)
	t.Cleanup(httpServer.Close)
	server := &apitest.Server{URL: httpServer.URL}
	server.Options.Dependencies.Accounts.Mail = &standIn.accounts.inbox
	return server
}

func newFixture(t *testing.T, serverA, serverB *apitest.Server) fixture {
	user := serverA.SignIn(t)
	return fixture{
		server: serverA,
		user:   user,
		phoneA: recordtest.Client{Server: serverA, Token: user.Token},
		phoneB: recordtest.Client{Server: serverB, Token: serverB.SignInAgain(t, user).Token},
	}
}

// contractRunner runs one case of the contract on a new fixture.
type contractRunner func(name string, runCase func(*testing.T, fixture))

// startContract returns a runner for the stand-in and for two replicas of the real server on one database.
func startContract(t *testing.T) contractRunner {
	standIn, replica := startMemoryServer(t), apitest.Start(t)
	secondReplica := replica.StartReplica(t)
	return func(name string, runCase func(*testing.T, fixture)) {
		t.Run(name+"/stand-in", func(t *testing.T) { runCase(t, newFixture(t, standIn, standIn)) })
		t.Run(name+"/two replicas", func(t *testing.T) { runCase(t, newFixture(t, replica, secondReplica)) })
	}
}

func requireErrorCode(t *testing.T, response apitest.Response, expectedStatus int, expectedCode string) {
	t.Helper()
	require.Equal(t, expectedCode, apitest.Decode[api.Error](t, response, expectedStatus).Code)
}

func TestAccountContract(t *testing.T) {
	runCase := startContract(t)

	runCase("refuses a wrong password", func(t *testing.T, f fixture) {
		response := f.server.Send(t, http.MethodPost, "/auth/login", "", api.LogInJSONBody{Email: f.user.Email, Password: "another one"})

		requireErrorCode(t, response, http.StatusUnauthorized, "wrong_password")
	})
	runCase("accepts the mailed code once", func(t *testing.T, f fixture) {
		require.Equal(t, http.StatusNoContent, f.server.Send(t, http.MethodPost, "/auth/link", "", api.SendSignInLinkJSONBody{Email: f.user.Email}).Status)
		sendCode := func(code string) apitest.Response {
			return f.server.Send(t, http.MethodPost, "/auth/verify", "", api.VerifySignInJSONBody{Email: f.user.Email, Code: code})
		}
		code := f.server.GetInbox().List(f.user.Email)[0].Code

		requireErrorCode(t, sendCode("wrong"), http.StatusUnauthorized, "wrong_code")
		require.Equal(t, f.user.ID, apitest.Decode[api.Session](t, sendCode(code), http.StatusOK).Account.ID)
		requireErrorCode(t, sendCode(code), http.StatusUnauthorized, "code_expired")
	})
	runCase("refuses a token after sign-out", func(t *testing.T, f fixture) {
		f.server.Send(t, http.MethodPost, "/auth/logout", f.user.Token, nil)

		requireErrorCode(t, f.server.Send(t, http.MethodGet, "/sync", f.user.Token, nil), http.StatusUnauthorized, "unauthenticated")
	})
	runCase("starts empty after the account is deleted and created again", func(t *testing.T, f fixture) {
		f.phoneA.SaveItem(t, recordtest.NewWaypoint("Weed edge"))

		f.server.Send(t, http.MethodDelete, "/account", f.user.Token, nil)

		require.Equal(t, http.StatusUnauthorized, f.phoneB.SendPush(t, recordtest.NewWaypoint("Ledge")).Status)
		recordtest.Client{Server: f.server, Token: f.server.SignInAgain(t, f.user).Token}.RequireNames(t)
	})
	runCase("stores a device and reports its compatibility", func(t *testing.T, f fixture) {
		for _, version := range []string{"19.5", "20.0"} {
			f.server.Send(t, http.MethodPost, "/devices", f.user.Token, api.DeviceRegistration{Serial: version, Model: "HDS-9 Live", SoftwareVersion: version})
		}

		isCompatibleByVersion := map[string]bool{}
		for _, listed := range apitest.Decode[api.ListDevices200JSONResponse](t, f.server.Send(t, http.MethodGet, "/devices", f.user.Token, nil), http.StatusOK).Devices {
			isCompatibleByVersion[listed.SoftwareVersion] = listed.Compatible
		}
		require.Equal(t, map[string]bool{"19.5": false, "20.0": true}, isCompatibleByVersion)
	})
	runCase("finds no route without charts", func(t *testing.T, f fixture) {
		request := api.AutorouteRequest{Start: api.Position{Lat: 42.3, Lon: -70.9}, Destination: api.Position{Lat: 42.31, Lon: -70.9}, SafetyM: 2, SpeedKn: 15}

		requireErrorCode(t, f.server.Send(t, http.MethodPost, "/route", "", request), http.StatusUnprocessableEntity, "outside_coverage")
	})
	runCase("grants a trial of 14 days", func(t *testing.T, f fixture) {
		f.server.StartTrial(t, f.user)

		current := apitest.Decode[api.Entitlement](t, f.server.Send(t, http.MethodGet, "/entitlement", f.user.Token, nil), http.StatusOK)
		require.Equal(t, api.EntitlementTierTrial, current.Tier)
		require.Equal(t, 14*24*time.Hour, current.TrialEndsAt.Sub(*current.TrialStartedAt))
	})
}
