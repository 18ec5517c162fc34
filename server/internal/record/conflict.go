package record

import (
	"bytes"
	"crypto/sha256"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
)

const (
	conflictSuffix = " (conflict)"
	digestBytes    = 8
	maxDigestCount = 32
)

// resolution is the outcome of the conflict rule for one pushed version.
type resolution struct {
	// doesIncomingWin is true when the pushed version replaces the stored one.
	doesIncomingWin bool
	// isLoserKept is true when the other version becomes a conflict copy.
	isLoserKept bool
}

// resolveVersions is the conflict rule, for versions whose content differs. incoming.Revision is its base revision.
func resolveVersions(stored, incoming Record) resolution {
	isLater := incoming.UpdatedAt.After(stored.UpdatedAt)
	followsLostReply := incoming.RetryID != "" && incoming.RetryID == stored.RetryID && isLater
	if incoming.Revision == stored.Revision || followsLostReply {
		return resolution{doesIncomingWin: true}
	}
	if hasDigest(stored.VersionDigests, computeDigest(incoming)) {
		// A retry, or an unchanged old copy: this version has been through the rule already.
		return resolution{}
	}
	loser := incoming
	if isLater {
		loser = stored
	}
	return resolution{doesIncomingWin: isLater, isLoserKept: !loser.IsDeleted() && loser.Kind != Settings}
}

func createConflictCopy(loser Record) (Record, error) {
	var content fields
	var name string
	if err := json.Unmarshal(loser.Content, &content); err != nil {
		return Record{}, fmt.Errorf("decode content of %s %s: %w", loser.Kind, loser.ID, err)
	}
	err := json.Unmarshal(content["name"], &name)
	if err != nil {
		return Record{}, fmt.Errorf("decode name of %s %s: %w", loser.Kind, loser.ID, err)
	}
	if content["name"], err = json.Marshal(formatConflictName(name)); err != nil {
		return Record{}, err
	}
	conflictCopy := Record{Key: Key{Kind: loser.Kind, ID: uuid.NewString()}, UpdatedAt: loser.UpdatedAt, IsConflictCopy: true}
	err = conflictCopy.setContent(content)
	conflictCopy.VersionDigests = computeDigest(conflictCopy)
	return conflictCopy, err
}

func formatConflictName(name string) string {
	characters := []rune(strings.TrimSpace(strings.TrimSuffix(name, conflictSuffix)))
	characters = characters[:min(len(characters), maxNameLength-len(conflictSuffix))]
	return strings.TrimSpace(string(characters)) + conflictSuffix
}

// computeDigest identifies a version by its content and its time.
func computeDigest(version Record) []byte {
	hash := sha256.Sum256(binary.BigEndian.AppendUint64(slices.Clone(version.ContentHash), uint64(version.UpdatedAt.UnixMilli())))
	return hash[:digestBytes]
}

func hasDigest(digests, digest []byte) bool {
	for candidate := range slices.Chunk(digests, digestBytes) {
		if bytes.Equal(candidate, digest) {
			return true
		}
	}
	return false
}

func appendDigest(digests, digest []byte) []byte {
	if hasDigest(digests, digest) {
		return digests
	}
	combined := slices.Concat(digests, digest)
	return combined[max(0, len(combined)-maxDigestCount*digestBytes):]
}
