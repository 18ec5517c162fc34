package main

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"strings"

	"leadline/server/internal/chart"
	"leadline/server/internal/chart/pack"
)

// compilerPackages lists the directories below server/ whose code decides the content of a pack.
var compilerPackages = []string{"internal/enc", "internal/chart", "internal/routing", "internal/relief", "internal/structure"}

// prepareCharts imports the cells of ENC_DIR, unless the current pack was compiled from the same files by the same code.
// A pack from `leadline chart import` is replaced only when ENC_DIR is set.
func (d *devServer) prepareCharts(ctx context.Context) error {
	current, err := pack.NewStore(d.config.DataDirectory, 0).GetCurrent()
	hasPack := err == nil && current.ID != ""
	cellPath := os.Getenv("ENC_DIR")
	if cellPath == "" {
		cellPath = resolveRepositoryPath("../shared/data/enc/boston_harbor")
		_, statErr := os.Stat(cellPath)
		if statErr != nil || hasPack && current.SourceFingerprint == "" {
			return nil
		}
	}
	options := chart.ImportOptions{DataDirectory: d.config.DataDirectory, Progress: os.Stdout}
	cellPath = resolveRepositoryPath(cellPath)
	if options.Sources, err = chart.FindSources(cellPath); err != nil {
		return fmt.Errorf("ENC_DIR: %w", err)
	}
	if options.SourceFingerprint, err = computeFingerprint(cellPath); err != nil {
		return err
	}
	if hasPack && current.SourceFingerprint == options.SourceFingerprint {
		return nil
	}
	fmt.Println("Importing charts from", cellPath)
	_, err = chart.Import(ctx, options)
	return err
}

// resolveRepositoryPath takes a relative path to start at the root of the repository, where npm scripts are run.
func resolveRepositoryPath(path string) string {
	if filepath.IsAbs(path) {
		return path
	}
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..", path)
}

// computeFingerprint hashes the name, size and modification time of the files of sourcePath and of the compiler.
func computeFingerprint(sourcePath string) (string, error) {
	roots := []string{sourcePath}
	for _, directory := range compilerPackages {
		roots = append(roots, resolveRepositoryPath(filepath.Join("server", directory)))
	}
	hash := sha256.New()
	for _, root := range roots {
		err := filepath.Walk(root, func(path string, info fs.FileInfo, err error) error {
			if err == nil && !info.IsDir() && !strings.HasSuffix(path, "_test.go") {
				_, err = fmt.Fprintln(hash, path, info.Size(), info.ModTime().UnixNano())
			}
			return err
		})
		if err != nil {
			return "", err
		}
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}
