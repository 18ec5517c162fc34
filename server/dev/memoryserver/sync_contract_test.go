package main

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/record"
	"leadline/server/internal/record/recordtest"
)

var newWaypoint = recordtest.NewWaypoint

func TestSyncContract(t *testing.T) {
	runCase := startContract(t)

	runCase("returns each kind unchanged, with unknown fields and any text", func(t *testing.T, f fixture) {
		settings := recordtest.NewItem("settings", map[string]any{"units": "metric"})
		settings.ID = "settings"
		var expected []recordtest.Item
		for _, item := range []recordtest.Item{
			newWaypoint(strings.Repeat("🐟", 40)).WithField("notes", "a\x00b <&> '; --").WithField("addedLater", true),
			recordtest.NewRoute("Out", 500), recordtest.NewTrack("Back", 3), settings,
		} {
			expected = append(expected, f.phoneA.SaveItem(t, item))
		}

		require.Equal(t, expected, f.phoneB.PullItems(t))
	})
	runCase("returns only the changes after the cursor", func(t *testing.T, f fixture) {
		f.phoneA.SaveItem(t, newWaypoint("Old"))
		cursor := f.phoneB.PullPage(t, "").Cursor
		added := f.phoneA.SaveItem(t, newWaypoint("New"))

		page := f.phoneB.PullPage(t, cursor)

		require.Len(t, page.Items, 1)
		require.Equal(t, added.ID, page.Items[0].ID)
		require.Empty(t, f.phoneB.PullPage(t, page.Cursor).Items)
	})
	runCase("pages by count", func(t *testing.T, f fixture) {
		items := make([]any, 2000)
		for index := range items {
			items[index] = newWaypoint(fmt.Sprint("Spot ", index))
		}
		f.phoneA.PushItems(t, items...)
		f.phoneA.SaveItem(t, newWaypoint("Last"))

		require.Len(t, f.phoneB.PullPage(t, "").Items, 2000)
		require.Len(t, f.phoneB.PullItems(t), 2001)
	})
	runCase("pages long tracks by size", func(t *testing.T, f fixture) {
		first, second := f.phoneA.SaveItem(t, recordtest.NewTrack("One", 43_200)), f.phoneA.SaveItem(t, recordtest.NewTrack("Two", 2))

		require.Len(t, f.phoneB.PullPage(t, "").Items, 1)
		require.Equal(t, []recordtest.Item{first, second}, f.phoneB.PullItems(t))
	})
	runCase("advances the cursor in a push only when nothing else changed", func(t *testing.T, f fixture) {
		f.phoneA.Since = f.phoneA.PushItems(t, newWaypoint("First")).Cursor
		require.Empty(t, f.phoneA.PullPage(t, f.phoneA.Since).Items)

		f.phoneB.SaveItem(t, newWaypoint("Second"))

		require.Empty(t, f.phoneA.PushItems(t, newWaypoint("Third")).Cursor)
	})
	runCase("refuses a cursor that it did not issue", func(t *testing.T, f fixture) {
		requireErrorCode(t, f.server.Send(t, http.MethodGet, "/sync?since=2027-06-05T12:00:00Z", f.user.Token, nil), http.StatusBadRequest, "invalid_input")
		requireErrorCode(t, f.server.Send(t, http.MethodGet, "/sync?since=7", f.user.Token, nil), http.StatusConflict, "cursor_ahead")
	})
	runCase("rejects each invalid item alone and names its field", func(t *testing.T, f fixture) {
		valid, badID := newWaypoint("Valid"), newWaypoint("Bad id")
		badID.ID = "1\x00"
		invalidItems := []any{
			valid, 17, badID, recordtest.NewItem("boat", nil), recordtest.NewItem("waypoint", nil),
			newWaypoint(" "), newWaypoint(strings.Repeat("a", 41)),
			newWaypoint("A").WithField("lat", 95), newWaypoint("A").WithField("lon", nil), newWaypoint("A").WithField("colour", "red"),
			newWaypoint("A").WithField("notes", strings.Repeat("a", 501)), newWaypoint("A").WithField("extra", strings.Repeat("a", 20_000)),
			recordtest.NewRoute("A", 1), recordtest.NewRoute("A", 501),
			recordtest.NewTrack("A", 2).WithField("points", []any{map[string]any{"lat": 1}}), recordtest.NewTrack("A", 2).WithField("segmentStarts", []int{0, 5}),
		}

		var fields []string
		for _, result := range f.phoneA.PushItems(t, append([]any{valid}, invalidItems...)...).Results[1:] {
			fields = append(fields, result.Error.Field)
		}

		require.Equal(t, []string{
			"id", "item", "id", "kind", "content", "content.name", "content.name", "content.lat", "content.lon", "content.colour",
			"content.notes", "content", "content.points", "content.points", "content.points", "content.segmentStarts",
		}, fields)
		f.phoneB.RequireNames(t, "Valid")
	})
	runCase("lets another user's token read and change nothing", func(t *testing.T, f fixture) {
		saved := f.phoneA.SaveItem(t, newWaypoint("Secret"))
		other := recordtest.Client{Server: f.server, Token: f.server.SignIn(t).Token}
		require.Empty(t, other.PullItems(t))

		require.Nil(t, other.PushItems(t, saved.Rename("Earlier", -time.Hour)).Results[0].Current)
		other.SaveItem(t, saved.Delete(time.Hour))

		require.Equal(t, []recordtest.Item{saved}, f.phoneB.PullItems(t))
	})
}

func TestConflictContract(t *testing.T) {
	runCase := startContract(t)

	runCase("accepts an edit of the newest revision whatever its clock says", func(t *testing.T, f fixture) {
		f.phoneB.SaveItem(t, f.phoneA.SaveItem(t, newWaypoint("Base")).Rename("Edited", -time.Hour))

		f.phoneA.RequireNames(t, "Edited")
	})
	runCase("keeps the stored side as a copy when the push is later", func(t *testing.T, f fixture) {
		base := f.phoneA.SaveItem(t, newWaypoint("Base"))
		f.phoneA.SaveItem(t, base.Rename("Early", time.Minute))

		reply := f.phoneB.PushItems(t, base.Rename("Late", time.Hour))

		items := f.phoneA.PullItems(t)
		require.Equal(t, []any{base.ID, "Late", false}, []any{items[0].ID, items[0].Content["name"], items[0].IsConflictCopy})
		require.Equal(t, []any{reply.Results[0].ConflictCopyID, "Early (conflict)", true}, []any{items[1].ID, items[1].Content["name"], items[1].IsConflictCopy})
	})
	runCase("keeps the push as one copy when it is earlier, however often it is sent", func(t *testing.T, f fixture) {
		base := f.phoneA.SaveItem(t, newWaypoint("Base"))
		late := f.phoneA.SaveItem(t, base.Rename("Late", time.Hour))

		for range 2 {
			result := f.phoneB.PushItems(t, base.Rename(strings.Repeat("🐟", 40), time.Minute)).Results[0]
			require.Equal(t, record.Superseded, result.Status)
			require.Equal(t, late.Revision, result.Current.Revision)
		}

		f.phoneA.RequireNames(t, "Late", strings.Repeat("🐟", 29)+" (conflict)")
	})
	runCase("sees no conflict in equal content", func(t *testing.T, f fixture) {
		base := f.phoneA.SaveItem(t, newWaypoint("Base"))

		f.phoneA.SaveItem(t, base.Rename("Same", time.Minute))
		f.phoneB.SaveItem(t, base.Rename("Same", time.Hour))

		f.phoneA.RequireNames(t, "Same")
	})
	runCase("sees no conflict in different creation times", func(t *testing.T, f fixture) {
		fromPlotter := newWaypoint("From the plotter")

		f.phoneA.SaveItem(t, fromPlotter.WithField("createdAt", "2027-06-05T08:00:00.000Z"))
		f.phoneB.SaveItem(t, fromPlotter.WithField("createdAt", "2027-06-05T09:00:00.000Z"))

		f.phoneA.RequireNames(t, "From the plotter")
	})
	runCase("keeps one copy when a plotter exchange resolves the same conflict, before or after", func(t *testing.T, f fixture) {
		base, copyFromExchange := f.phoneA.SaveItem(t, newWaypoint("Base")), newWaypoint("Early (conflict)")
		copyFromExchange.IsConflictCopy = true
		f.phoneA.PushItems(t, base.Rename("Late", time.Hour), copyFromExchange)

		copyFromExchange.ID = uuid.NewString()
		results := f.phoneB.PushItems(t, base.Rename("Early", time.Minute), copyFromExchange).Results

		require.True(t, results[1].Current.Deleted)
		f.phoneA.RequireNames(t, "Late", "Early (conflict)")
	})
	runCase("keeps an edit that loses to a delete, in either order", func(t *testing.T, f fixture) {
		first, second := f.phoneA.SaveItem(t, newWaypoint("First")), f.phoneA.SaveItem(t, newWaypoint("Second"))

		f.phoneA.PushItems(t, first.Delete(time.Hour), second.Rename("Two", time.Minute))
		f.phoneB.PushItems(t, first.Rename("One", time.Minute), second.Delete(time.Hour))

		f.phoneA.RequireNames(t, "One (conflict)", "Two (conflict)")
	})
	runCase("lets a later edit win over a delete, in either order", func(t *testing.T, f fixture) {
		first, second := f.phoneA.SaveItem(t, newWaypoint("First")), f.phoneA.SaveItem(t, newWaypoint("Second"))

		f.phoneA.PushItems(t, first.Delete(time.Minute), second.Rename("Two", time.Hour))
		f.phoneB.PushItems(t, first.Rename("One", time.Hour), second.Delete(time.Minute))

		f.phoneA.RequireNames(t, "One", "Two")
	})
	runCase("makes no copy of settings", func(t *testing.T, f fixture) {
		settings := recordtest.NewItem("settings", map[string]any{})
		settings.ID = "settings"

		f.phoneA.PushItems(t, settings.Rename("Late", time.Hour))
		f.phoneB.PushItems(t, settings.Rename("Early", time.Minute))

		f.phoneA.RequireNames(t, "Late")
	})
	runCase("field case 9: a retried push makes no copy", func(t *testing.T, f fixture) {
		fromA := newWaypoint("From A")

		f.phoneA.SaveItem(t, fromA)
		f.phoneB.SaveItem(t, newWaypoint("From B"))
		f.phoneA.SaveItem(t, fromA)

		f.phoneB.RequireNames(t, "From A", "From B")
	})
	runCase("ignores a retry that arrives after another phone's edit", func(t *testing.T, f fixture) {
		fromA := newWaypoint("From A")
		f.phoneB.SaveItem(t, f.phoneA.SaveItem(t, fromA).Rename("From B", -time.Hour))

		require.Equal(t, record.Superseded, f.phoneA.PushItems(t, fromA).Results[0].Status)

		f.phoneB.RequireNames(t, "From B")
	})
	runCase("lets an edit follow the same client's lost reply, and ignores the delayed original", func(t *testing.T, f fixture) {
		original := newWaypoint("Original")
		f.phoneA.RetryID = uuid.NewString()
		f.phoneA.PushItems(t, original)

		f.phoneA.SaveItem(t, original.Rename("Edited", time.Minute))
		f.phoneA.PushItems(t, original)

		f.phoneB.RequireNames(t, "Edited")
	})
	runCase("field case 10: an unchanged old copy does not bring a deleted item back", func(t *testing.T, f fixture) {
		saved := f.phoneA.SaveItem(t, newWaypoint("Old mooring"))
		tombstone := f.phoneA.SaveItem(t, saved.Delete(time.Minute))

		require.True(t, f.phoneB.PushItems(t, saved).Results[0].Current.Deleted)

		require.Equal(t, []recordtest.Item{tombstone}, f.phoneB.PullItems(t))
	})
}
