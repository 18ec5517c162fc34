package main

import (
	"bytes"
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"leadline/server/internal/record"
)

// memoryStore is a record.Store. The caller serialises access.
type memoryStore struct {
	heads   map[uuid.UUID]record.Head
	records map[uuid.UUID]map[record.Key]record.Record
}

func newMemoryStore() *memoryStore {
	return &memoryStore{heads: map[uuid.UUID]record.Head{}, records: map[uuid.UUID]map[record.Key]record.Record{}}
}

func (m *memoryStore) Update(_ context.Context, userID uuid.UUID, _ []record.Key, computeChanges func(record.Snapshot) (record.Changes, error)) error {
	if m.records[userID] == nil {
		m.records[userID] = map[record.Key]record.Record{}
	}
	records := m.records[userID]
	changes, err := computeChanges(record.Snapshot{
		Head:        m.heads[userID],
		Records:     records,
		LoadContent: func(key record.Key) ([]byte, error) { return records[key].Content, nil },
		HasConflictCopy: func(contentHash []byte) (bool, error) {
			return slices.ContainsFunc(slices.Collect(maps.Values(records)), func(stored record.Record) bool {
				return stored.IsConflictCopy && bytes.Equal(stored.ContentHash, contentHash)
			}), nil
		},
	})
	if err != nil {
		return err
	}
	m.heads[userID] = changes.Head
	for _, changed := range slices.Concat(changes.Upserts, changes.DigestUpdates) {
		records[changed.Key] = changed
	}
	return nil
}

func (m *memoryStore) ReadPage(_ context.Context, userID uuid.UUID, sinceRevision int64, maxCount, maxBytes int) (int64, []record.Record, error) {
	compareRevisions := func(a, b record.Record) int { return cmp.Compare(a.Revision, b.Revision) }
	var page []record.Record
	pageBytes := 0
	for _, stored := range slices.SortedFunc(maps.Values(m.records[userID]), compareRevisions) {
		if stored.Revision > sinceRevision && len(page) < maxCount && pageBytes < maxBytes {
			page, pageBytes = append(page, stored), pageBytes+stored.ContentSize
		}
	}
	return m.heads[userID].Revision, page, nil
}
