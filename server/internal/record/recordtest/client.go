// Package recordtest builds sync items and exchanges them with a server, for tests.
package recordtest

import (
	"encoding/json"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/apitest"
	"leadline/server/internal/record"
)

var baseTime = time.Date(2027, time.June, 5, 12, 0, 0, 0, time.UTC)

// Item is a SyncItem that a test may fill with invalid values.
type Item struct {
	Kind      string         `json:"kind"`
	ID        string         `json:"id"`
	Revision  int64          `json:"revision"`
	UpdatedAt time.Time      `json:"updatedAt"`
	Deleted   bool           `json:"deleted,omitempty"`
	Content   map[string]any `json:"content,omitempty"`

	IsConflictCopy bool `json:"isConflictCopy,omitempty"`
}

// NewItem returns an item with a random id that has never been synced.
func NewItem(kind string, content map[string]any) Item {
	return Item{Kind: kind, ID: uuid.NewString(), UpdatedAt: baseTime, Content: content}
}

// NewWaypoint returns a valid waypoint.
func NewWaypoint(name string) Item {
	return NewItem("waypoint", map[string]any{"name": name, "lat": 42.32651234567, "lon": -70.92031234567, "icon": "fish", "colour": "#F08A00"})
}

// NewRoute returns a route of pointCount points.
func NewRoute(name string, pointCount int) Item {
	return NewItem("route", map[string]any{"name": name, "points": createPoints(pointCount), "lengthM": 1852.0, "autoRouted": false, "cruiseSpeedKn": 15.0})
}

// NewTrack returns a track of pointCount points.
func NewTrack(name string, pointCount int) Item {
	return NewItem("track", map[string]any{"name": name, "points": createPoints(pointCount), "segmentStarts": []any{0.0}, "distanceM": 1852.0, "state": "saved"})
}

func createPoints(pointCount int) []any {
	points := make([]any, pointCount)
	for index := range points {
		points[index] = map[string]any{"lat": 42 + float64(index)/1e6, "lon": -70.9, "t": baseTime.Add(time.Duration(index) * time.Second).Format(time.RFC3339), "speedKn": 5.5}
	}
	return points
}

// WithField returns a copy of i with one content field replaced.
func (i Item) WithField(name string, value any) Item {
	i.Content = maps.Clone(i.Content)
	i.Content[name] = value
	return i
}

// Rename returns the edit that gives i a new name, delay after its last change.
func (i Item) Rename(name string, delay time.Duration) Item {
	i.UpdatedAt = i.UpdatedAt.Add(delay)
	return i.WithField("name", name)
}

// Delete returns the edit that deletes i, delay after its last change.
func (i Item) Delete(delay time.Duration) Item {
	i.UpdatedAt, i.Deleted, i.Content = i.UpdatedAt.Add(delay), true, nil
	return i
}

// Client syncs with Server under Token. It sends RetryID and Since with each push.
type Client struct {
	Server  *apitest.Server
	Token   string
	RetryID string
	Since   string
}

// SendPush pushes items, which may be any JSON values.
func (c Client) SendPush(t testing.TB, items ...any) apitest.Response {
	t.Helper()
	return c.Server.Send(t, http.MethodPost, "/sync", c.Token, map[string]any{"items": items, "retryId": c.RetryID, "since": c.Since})
}

// PushItems pushes items and asserts that the request succeeds.
func (c Client) PushItems(t testing.TB, items ...any) record.PushReply {
	t.Helper()
	return apitest.Decode[record.PushReply](t, c.SendPush(t, items...), http.StatusOK)
}

// SaveItem pushes item, asserts that it is accepted, and returns it with its new revision.
func (c Client) SaveItem(t testing.TB, item Item) Item {
	t.Helper()
	result := c.PushItems(t, item).Results[0]
	require.Equal(t, record.Accepted, result.Status, "error: %+v", result.Error)
	item.Revision = result.Revision
	return item
}

// PullPage returns the first page after since.
func (c Client) PullPage(t testing.TB, since string) record.Page {
	t.Helper()
	return apitest.Decode[record.Page](t, c.Server.Send(t, http.MethodGet, "/sync?since="+since, c.Token, nil), http.StatusOK)
}

// PullItems returns every item, tombstones included, oldest change first.
func (c Client) PullItems(t testing.TB) []Item {
	t.Helper()
	var items []Item
	for page := (record.Page{HasMore: true}); page.HasMore; {
		page = c.PullPage(t, page.Cursor)
		text, err := json.Marshal(page.Items)
		require.NoError(t, err)
		var pageItems []Item
		require.NoError(t, json.Unmarshal(text, &pageItems))
		items = append(items, pageItems...)
	}
	return items
}

// RequireNames asserts the names of the items that are not deleted, in any order.
func (c Client) RequireNames(t testing.TB, expectedNames ...string) {
	t.Helper()
	var names []string
	for _, item := range c.PullItems(t) {
		if !item.Deleted {
			names = append(names, item.Content["name"].(string))
		}
	}
	require.ElementsMatch(t, expectedNames, names)
}
