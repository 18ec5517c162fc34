package api_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"leadline/server/internal/api"
	"leadline/server/internal/apitest"
	"leadline/server/internal/entitlement"
)

func TestEntitlement(t *testing.T) {
	const day = 24 * time.Hour
	server := apitest.Start(t)
	replicas := []*apitest.Server{server, server.StartReplica(t)}
	entitlements := server.App.GetEntitlements()
	sendTrialRequest := func(t *testing.T, replica *apitest.Server, user apitest.User) apitest.Response {
		return replica.Send(t, http.MethodPost, "/entitlement/trial", user.Token, nil)
	}
	// requireTier checks the reported tier and status, and that the gate agrees with them.
	requireTier := func(t *testing.T, user apitest.User, expectedTier api.EntitlementTier, expectedStatus api.EntitlementStatus) api.Entitlement {
		t.Helper()
		current := apitest.Decode[api.Entitlement](t, server.Send(t, http.MethodGet, "/entitlement", user.Token, nil), http.StatusOK)
		require.Equal(t, expectedTier, current.Tier)
		require.Equal(t, expectedStatus, current.Status)
		require.Equal(t, expectedTier != "free", entitlements.RequirePremium(t.Context(), user.ID) == nil)
		return current
	}
	setPaidPeriod := func(t *testing.T, user apitest.User, period entitlement.PaidPeriod) {
		require.NoError(t, entitlements.SetPaidPeriod(server.App.DB, user.ID, period))
	}

	t.Run("a new user is free, whatever another user has", func(t *testing.T) {
		user := server.SignIn(t)
		server.SignInOnTrial(t)

		require.Nil(t, requireTier(t, user, "free", "active").TrialStartedAt)
	})
	t.Run("a trial lasts exactly 14 days", func(t *testing.T) {
		user := server.SignInOnTrial(t)

		server.Clock.Advance(14*day - time.Millisecond)
		requireTier(t, user, "trial", "active")
		server.Clock.Advance(time.Millisecond)
		requireTier(t, user, "free", "expired")
	})
	t.Run("concurrent and repeated requests do not extend a trial", func(t *testing.T) {
		user, startedAt := server.SignIn(t), server.Clock.Now()
		for range 2 {
			counts := countConcurrentStatuses(8, func(index int) apitest.Response { return sendTrialRequest(t, replicas[index%2], user) })
			require.Equal(t, map[int]int{http.StatusOK: 8}, counts)
			server.Clock.Advance(day)
		}

		require.Equal(t, startedAt.Add(14*day), *requireTier(t, user, "trial", "active").TrialEndsAt)
	})
	t.Run("there is no second trial", func(t *testing.T) {
		user := server.SignInOnTrial(t)
		server.Clock.Advance(15 * day)

		requireAccountError(t, sendTrialRequest(t, server, user), http.StatusConflict, "trial_used")
	})
	t.Run("a paid period does not consume the trial", func(t *testing.T) {
		user := server.SignIn(t)
		setPaidPeriod(t, user, entitlement.PaidPeriod{EndsAt: server.Clock.Now().Add(day)})

		requireAccountError(t, sendTrialRequest(t, server, user), http.StatusConflict, "already_premium")
		server.Clock.Advance(day)
		require.Equal(t, http.StatusOK, sendTrialRequest(t, server, user).Status)
	})
	t.Run("a subscription without renewal stays active until its period ends", func(t *testing.T) {
		user := server.SignIn(t)
		setPaidPeriod(t, user, entitlement.PaidPeriod{EndsAt: server.Clock.Now().Add(30 * day)})

		requireTier(t, user, "premium", "active")
		server.Clock.Advance(30 * day)
		requireTier(t, user, "free", "expired")
	})
	t.Run("a refund ends Premium at once, and within 30 s on another replica", func(t *testing.T) {
		user, endsAt := server.SignIn(t), server.Clock.Now().Add(30*day)
		setPaidPeriod(t, user, entitlement.PaidPeriod{EndsAt: endsAt})
		requireTier(t, user, "premium", "active")
		require.NoError(t, replicas[1].App.GetEntitlements().RequirePremium(t.Context(), user.ID))

		setPaidPeriod(t, user, entitlement.PaidPeriod{EndsAt: endsAt, IsCancelled: true})

		requireTier(t, user, "free", "cancelled")
		server.Clock.Advance(30 * time.Second)
		require.Error(t, replicas[1].App.GetEntitlements().RequirePremium(t.Context(), user.ID))
	})
	t.Run("a paid period rolls back with its transaction", func(t *testing.T) {
		user := server.SignIn(t)

		require.Error(t, server.App.DB.Transaction(func(tx *gorm.DB) error {
			require.NoError(t, entitlements.SetPaidPeriod(tx, user.ID, entitlement.PaidPeriod{EndsAt: server.Clock.Now().Add(day)}))
			return errors.New("rollback")
		}))

		requireTier(t, user, "free", "active")
	})
}
