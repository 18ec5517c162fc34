// Package pack stores compiled chart data: tile sets as PMTiles blocks, and named files.
// Every block and file is an immutable object named by its SHA-256; the manifest lists the current ones.
package pack

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/chart/pmtiles"
)

// FormatVersion is the version of the manifest and of the block layout.
const FormatVersion = 1

// Manifest describes one pack.
type Manifest struct {
	FormatVersion int `json:"formatVersion"`
	// ID changes when any content changes.
	ID string `json:"id"`
	Description
	TileSets map[string]TileSet `json:"tileSets"`
	Files    map[string]Object  `json:"files"`
}

// Description says what a pack was compiled from.
type Description struct {
	IsSample    bool   `json:"isSample"`
	Attribution string `json:"attribution"`
	// SourceFingerprint identifies the inputs and the compiler, so that an unchanged import can be skipped.
	SourceFingerprint string        `json:"sourceFingerprint"`
	InitialView       View          `json:"initialView"`
	Cells             []CellSummary `json:"cells"`
}

// View is a camera position.
type View struct {
	Center orb.Point `json:"center"`
	Zoom   float64   `json:"zoom"`
}

// CellSummary identifies one imported cell.
type CellSummary struct {
	Name     string    `json:"name"`
	Scale    int       `json:"scale"`
	Edition  int       `json:"edition"`
	Update   int       `json:"update"`
	IssuedAt time.Time `json:"issuedAt"`
	Bounds   Bounds    `json:"bounds"`
}

// Bounds is west, south, east, north in degrees.
type Bounds [4]float64

// NewBounds converts bound.
func NewBounds(bound orb.Bound) Bounds {
	return Bounds{bound.Left(), bound.Bottom(), bound.Right(), bound.Top()}
}

// ToBound converts b.
func (b Bounds) ToBound() orb.Bound {
	return orb.Bound{Min: orb.Point{b[0], b[1]}, Max: orb.Point{b[2], b[3]}}
}

// Layout says how a tile set is divided into blocks.
type Layout struct {
	Format pmtiles.Format `json:"format"`
	// RootZooms ascends from the lowest zoom of the set. A block holds one tile of a root zoom and its descendants
	// above the next root zoom, or down to MaxZoom. It may span at most 5 zooms.
	RootZooms []int `json:"rootZooms"`
	MaxZoom   int   `json:"maxZoom"`
}

// findRoot returns the root tile of the block that holds tile.
func (l Layout) findRoot(tile maptile.Tile) (root maptile.Tile, isInRange bool) {
	for index := len(l.RootZooms) - 1; index >= 0 && int(tile.Z) <= l.MaxZoom; index-- {
		if shift := int(tile.Z) - l.RootZooms[index]; shift >= 0 {
			return maptile.New(tile.X>>shift, tile.Y>>shift, maptile.Zoom(l.RootZooms[index])), true
		}
	}
	return maptile.Tile{}, false
}

// TileSet is a layout and its blocks.
type TileSet struct {
	Layout
	Blocks []Block `json:"blocks"`
}

// Object is one stored file.
type Object struct {
	SHA256    string `json:"sha256"`
	SizeBytes int64  `json:"sizeBytes"`
}

// Block is a PMTiles archive of the tile Z/X/Y and its descendants down to MaxZoom.
type Block struct {
	Object
	Z       int    `json:"z"`
	X       int    `json:"x"`
	Y       int    `json:"y"`
	MaxZoom int    `json:"maxZoom"`
	Bounds  Bounds `json:"bounds"`
}

func (m *Manifest) addObjectHashes(hashes map[string]bool) {
	for _, file := range m.Files {
		hashes[file.SHA256] = true
	}
	for _, tileSet := range m.TileSets {
		for _, block := range tileSet.Blocks {
			hashes[block.SHA256] = true
		}
	}
}

// packDirectory is the directory "charts" below DATA_DIR.
type packDirectory string

func newPackDirectory(dataDirectory string) packDirectory {
	return packDirectory(filepath.Join(dataDirectory, "charts"))
}

func (d packDirectory) getManifestPath() string { return filepath.Join(string(d), "manifest.json") }

func (d packDirectory) getObjectPath(hash string) string {
	return filepath.Join(string(d), "objects", hash)
}

func (d packDirectory) readManifest() (*Manifest, error) {
	content, err := os.ReadFile(d.getManifestPath())
	if err != nil {
		return nil, err
	}
	var manifest Manifest
	if err := json.Unmarshal(content, &manifest); err != nil {
		return nil, fmt.Errorf("parse %s: %w", d.getManifestPath(), err)
	}
	if manifest.FormatVersion != FormatVersion {
		return nil, fmt.Errorf("%s has format version %d, expected %d: run `leadline chart import`",
			d.getManifestPath(), manifest.FormatVersion, FormatVersion)
	}
	return &manifest, nil
}
