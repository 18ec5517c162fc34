package pack

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"time"
)

// abandonedStagingAge is the idle time after which a staging directory is taken to belong to a killed import.
const abandonedStagingAge = 24 * time.Hour

// Commit atomically replaces the current pack. The objects of the replaced pack stay until the next Commit,
// so that requests and downloads in progress can finish.
func (b *Builder) Commit(description Description) (*Manifest, error) {
	manifest := &Manifest{FormatVersion: FormatVersion, Description: description, TileSets: map[string]TileSet{}, Files: b.files}
	for name, writer := range b.tileSets {
		tileSet, err := b.stageTileSet(writer)
		if err != nil {
			return nil, fmt.Errorf("write tile set %q: %w", name, err)
		}
		manifest.TileSets[name] = tileSet
	}
	stagedManifest, err := b.stageManifest(manifest)
	if err != nil {
		return nil, err
	}
	retainedHashes := map[string]bool{}
	manifest.addObjectHashes(retainedHashes)
	for hash := range retainedHashes {
		if err := os.Rename(filepath.Join(b.stagingDirectory, hash), b.directory.getObjectPath(hash)); err != nil {
			return nil, err
		}
	}
	if previous, err := b.directory.readManifest(); err == nil {
		previous.addObjectHashes(retainedHashes)
	}
	if err := os.Rename(filepath.Join(b.stagingDirectory, stagedManifest.SHA256), b.directory.getManifestPath()); err != nil {
		return nil, err
	}
	if err := errors.Join(b.directory.removeObjectsExcept(retainedHashes), b.directory.removeAbandonedStaging()); err != nil {
		slog.Warn("unused chart data was not removed", "error", err)
	}
	return manifest, nil
}

// stageManifest sets manifest.ID from the rest of its content.
func (b *Builder) stageManifest(manifest *Manifest) (Object, error) {
	const idLengthBytes = 8
	content, err := json.Marshal(manifest)
	if err != nil {
		return Object{}, err
	}
	hash := sha256.Sum256(content)
	manifest.ID = hex.EncodeToString(hash[:idLengthBytes])
	if content, err = json.Marshal(manifest); err != nil {
		return Object{}, err
	}
	return b.stageObject(writeBytes(content))
}

func (d packDirectory) removeObjectsExcept(retainedHashes map[string]bool) error {
	entries, err := os.ReadDir(d.getObjectPath(""))
	for _, entry := range entries {
		if !retainedHashes[entry.Name()] {
			err = errors.Join(err, os.Remove(d.getObjectPath(entry.Name())))
		}
	}
	return err
}

func (d packDirectory) removeAbandonedStaging() error {
	paths, err := filepath.Glob(filepath.Join(string(d), stagingPrefix+"*"))
	for _, path := range paths {
		if info, statErr := os.Stat(path); statErr == nil && time.Since(info.ModTime()) > abandonedStagingAge {
			err = errors.Join(err, os.RemoveAll(path))
		}
	}
	return err
}
