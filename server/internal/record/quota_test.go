package record_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/apitest"
	"leadline/server/internal/record"
	"leadline/server/internal/record/recordtest"
)

func TestQuotaRefusesGrowthUntilADeleteFreesSpace(t *testing.T) {
	server := apitest.Start(t)
	userID := server.SignIn(t).ID
	service := record.Service{Store: record.PostgresStore{DB: server.App.DB}, QuotaBytes: 10_000}
	pushItem := func(item recordtest.Item) record.Result {
		text, err := json.Marshal(item)
		require.NoError(t, err)
		reply, err := service.PushChanges(t.Context(), userID, record.Push{Items: []json.RawMessage{text}})
		require.NoError(t, err)
		return reply.Results[0]
	}
	// Each track is about 7 kB.
	first, second := recordtest.NewTrack("First", 100), recordtest.NewTrack("Second", 100)
	first.Revision = pushItem(first).Revision

	require.Equal(t, "quota_exceeded", pushItem(second).Error.Code)
	require.Equal(t, record.Accepted, pushItem(first.Delete(time.Minute)).Status)
	require.Equal(t, record.Accepted, pushItem(second).Status)
}
