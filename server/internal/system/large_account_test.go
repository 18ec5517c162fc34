package system_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/database/databasetest"
	"leadline/server/internal/record"
	"leadline/server/internal/record/recordtest"
)

// BenchmarkLargeAccount pushes and pulls ten times the usual data. The times include the client's JSON work.
func BenchmarkLargeAccount(b *testing.B) {
	servers := newDeployment(b, databasetest.CreateURL(b))
	for _, account := range []struct {
		name                 string
		itemCount, batchSize int
		template             recordtest.Item
	}{
		{"100,000 waypoints", 100_000, 2000, recordtest.NewWaypoint("Ledge")},
		{"500 tracks of 2,000 points", 500, 5, recordtest.NewTrack("Day", 2000)},
	} {
		server := servers.startReplica(b)
		client := recordtest.Client{Server: server.Server, Token: server.SignIn(b).Token}
		startedAt := time.Now()
		for range account.itemCount / account.batchSize {
			client.PushItems(b, copyItem(b, account.template, account.batchSize)...)
		}
		pushTime, pulledCount := time.Since(startedAt), 0
		for page := (record.Page{HasMore: true}); page.HasMore; pulledCount += len(page.Items) {
			page = client.PullPage(b, page.Cursor)
		}
		pullTime := time.Since(startedAt) - pushTime
		require.Equal(b, account.itemCount, pulledCount)
		peakMB, cpuTime := server.stopAndMeasure(b)
		fmt.Printf("%s: push %.1f s, pull %.1f s, %.1f s of server CPU, peak %.0f MB\n", account.name, pushTime.Seconds(), pullTime.Seconds(), cpuTime.Seconds(), peakMB)
	}
}

// copyItem returns count items with the content of template, which is encoded once.
func copyItem(b *testing.B, template recordtest.Item, count int) []any {
	content, err := json.Marshal(template.Content)
	require.NoError(b, err)
	items := make([]any, count)
	for index := range items {
		item := recordtest.NewItem(template.Kind, nil)
		items[index] = record.Item{Kind: record.Kind(item.Kind), ID: item.ID, UpdatedAt: item.UpdatedAt.Format(time.RFC3339), Content: content}
	}
	return items
}

// BenchmarkLargestUploads pushes more tracks near the size limit at once than a replica admits.
func BenchmarkLargestUploads(b *testing.B) {
	const uploadCount = 16
	server := newDeployment(b, databasetest.CreateURL(b)).startReplica(b)
	body, err := json.Marshal(map[string]any{"items": []any{recordtest.NewTrack("Passage", 400_000)}})
	require.NoError(b, err)
	failures := make([]error, uploadCount)
	var uploads sync.WaitGroup
	for index := range failures {
		sender := newPhone(server.SignIn(b).Token)
		sender.client.Timeout = waitTimeout
		// A refusal then arrives before the body is sent, instead of breaking its upload.
		sender.client.Transport = &http.Transport{ExpectContinueTimeout: waitTimeout}
		sender.header.Set("Expect", "100-continue")
		uploads.Go(func() {
			failures[index] = sender.sendRequest(b.Context(), http.MethodPost, server.URL+"/sync", body, nil)
		})
	}
	uploads.Wait()
	refusedCount := 0
	for _, err := range failures {
		if err != nil {
			require.ErrorContains(b, err, `"busy"`)
			refusedCount++
		}
	}
	peakMB, _ := server.stopAndMeasure(b)
	fmt.Printf("%d concurrent uploads of %d MiB: %d told to retry, peak %.0f MB (%.2f of the %d MB limit)\n",
		uploadCount, len(body)>>20, refusedCount, peakMB, peakMB/memoryLimitMB, memoryLimitMB)
}
