package record

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// PostgresStore is the production Store. Its statements take arrays, so that one serves a whole batch.
type PostgresStore struct {
	DB *gorm.DB
}

// Update implements Store. It notifies each replica's Notifier when it commits a new revision.
func (s PostgresStore) Update(ctx context.Context, userID uuid.UUID, keys []Key, computeChanges func(Snapshot) (Changes, error)) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		snapshot, err := lockSnapshot(tx, userID, keys)
		if err != nil {
			return fmt.Errorf("read records of user %s: %w", userID, err)
		}
		changes, err := computeChanges(snapshot)
		if err != nil {
			return err
		}
		if err := updateDigests(tx, userID, changes.DigestUpdates); err != nil {
			return fmt.Errorf("update digests of user %s: %w", userID, err)
		}
		if len(changes.Upserts) == 0 {
			return nil
		}
		if err := upsertRecords(tx, userID, changes.Upserts); err != nil {
			return fmt.Errorf("write %d records of user %s: %w", len(changes.Upserts), userID, err)
		}
		return tx.Exec(`
			WITH head AS (UPDATE sync_heads SET revision = $2, stored_bytes = $3 WHERE user_id = $1)
			SELECT pg_notify($4, $5)`,
			userID, changes.Head.Revision, changes.Head.StoredBytes, notifyChannel, formatPayload(userID, changes.Head.Revision)).Error
	})
}

// ReadPage implements Store.
func (s PostgresStore) ReadPage(ctx context.Context, userID uuid.UUID, sinceRevision int64, maxCount, maxBytes int) (int64, []Record, error) {
	db := s.DB.WithContext(ctx)
	var head Head
	if err := db.Raw("SELECT revision FROM sync_heads WHERE user_id = $1", userID).Scan(&head).Error; err != nil {
		return 0, nil, fmt.Errorf("read revision of user %s: %w", userID, err)
	}
	if head.Revision <= sinceRevision {
		return head.Revision, nil, nil
	}
	records, err := queryRecords(db, `
		SELECT `+metadataColumns+`, content FROM (
			SELECT *, sum(octet_length(content)) OVER (ORDER BY revision ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS preceding_bytes
			FROM (SELECT * FROM records WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3) AS candidates
		) AS measured
		WHERE coalesce(preceding_bytes, 0) < $4 ORDER BY revision`, userID, sinceRevision, maxCount, maxBytes)
	if err != nil {
		return 0, nil, fmt.Errorf("read records of user %s after revision %d: %w", userID, sinceRevision, err)
	}
	return head.Revision, records, nil
}

const metadataColumns = "kind, id, revision, updated_at, is_conflict_copy, retry_id, version_digests, content_hash, coalesce(octet_length(content), 0)"

// queryRecords runs a query that selects metadataColumns and the content.
func queryRecords(db *gorm.DB, query string, arguments ...any) ([]Record, error) {
	rows, err := db.Raw(query, arguments...).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var records []Record
	for rows.Next() {
		var r Record
		if err := rows.Scan(&r.Kind, &r.ID, &r.Revision, &r.UpdatedAt, &r.IsConflictCopy, &r.RetryID, &r.VersionDigests, &r.ContentHash, &r.ContentSize, &r.Content); err != nil {
			return nil, err
		}
		records = append(records, r)
	}
	return records, rows.Err()
}

func lockSnapshot(tx *gorm.DB, userID uuid.UUID, keys []Key) (Snapshot, error) {
	snapshot := Snapshot{Records: map[Key]Record{}}
	// The user's row is locked first, in the order that deleting the account takes, to rule out a deadlock.
	err := tx.Raw(`
		INSERT INTO sync_heads (user_id) SELECT id FROM users WHERE id = $1 FOR KEY SHARE
		ON CONFLICT (user_id) DO UPDATE SET revision = sync_heads.revision
		RETURNING revision, stored_bytes`, userID).Scan(&snapshot.Head).Error
	if err != nil {
		return Snapshot{}, err
	}
	// OFFSET 0 forces one primary key lookup per key. As a join, stale statistics lead to a scan of all the user's rows.
	records, err := queryRecords(tx, `
		SELECT stored.* FROM unnest($2::text[], $3::text[]) AS requested (kind, id), LATERAL (
			SELECT `+metadataColumns+`, NULL::bytea FROM records
			WHERE user_id = $1 AND kind = requested.kind AND id = requested.id OFFSET 0
		) AS stored`,
		userID, mapSlice(keys, func(key Key) string { return string(key.Kind) }), mapSlice(keys, func(key Key) string { return key.ID }))
	for _, stored := range records {
		snapshot.Records[stored.Key] = stored
	}
	snapshot.LoadContent = func(key Key) (content []byte, err error) {
		err = tx.Raw("SELECT content FROM records WHERE user_id = $1 AND kind = $2 AND id = $3", userID, string(key.Kind), key.ID).Row().Scan(&content)
		return content, err
	}
	snapshot.HasConflictCopy = func(contentHash []byte) (exists bool, err error) {
		err = tx.Raw("SELECT EXISTS (SELECT FROM records WHERE is_conflict_copy AND content_hash = $1 AND user_id = $2)", contentHash, userID).Row().Scan(&exists)
		return exists, err
	}
	return snapshot, err
}

func upsertRecords(tx *gorm.DB, userID uuid.UUID, records []Record) error {
	return tx.Exec(`
		INSERT INTO records (user_id, kind, id, revision, updated_at, is_conflict_copy, retry_id, version_digests, content_hash, content)
		SELECT $1, * FROM unnest($2::text[], $3::text[], $4::bigint[], $5::timestamptz[], $6::boolean[], $7::text[], $8::bytea[], $9::bytea[], $10::bytea[])
		ON CONFLICT (user_id, id, kind) DO UPDATE SET
			revision = excluded.revision, updated_at = excluded.updated_at, is_conflict_copy = excluded.is_conflict_copy,
			retry_id = excluded.retry_id, version_digests = excluded.version_digests,
			content_hash = excluded.content_hash, content = excluded.content`,
		userID,
		mapSlice(records, func(r Record) string { return string(r.Kind) }),
		mapSlice(records, func(r Record) string { return r.ID }),
		mapSlice(records, func(r Record) int64 { return r.Revision }),
		mapSlice(records, func(r Record) time.Time { return r.UpdatedAt }),
		mapSlice(records, func(r Record) bool { return r.IsConflictCopy }),
		mapSlice(records, func(r Record) string { return r.RetryID }),
		mapSlice(records, func(r Record) []byte { return r.VersionDigests }),
		mapSlice(records, func(r Record) []byte { return r.ContentHash }),
		mapSlice(records, func(r Record) []byte { return r.Content }),
	).Error
}

func updateDigests(tx *gorm.DB, userID uuid.UUID, records []Record) error {
	for _, r := range records {
		err := tx.Exec("UPDATE records SET version_digests = $4 WHERE user_id = $1 AND kind = $2 AND id = $3", userID, string(r.Kind), r.ID, r.VersionDigests).Error
		if err != nil {
			return err
		}
	}
	return nil
}

func mapSlice[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}
