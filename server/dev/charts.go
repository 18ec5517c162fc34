package main

import (
	"cmp"
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"runtime"
	"strings"

	"leadline/server/dev/samplebay"
	"leadline/server/internal/chart"
	"leadline/server/internal/chart/pack"
)

// compilerPackages lists the directories below server/ whose code decides the content of a pack.
var compilerPackages = []string{"internal/enc", "internal/chart", "internal/routing", "internal/relief", "internal/structure"}

// sampleChartSetting is the value of ENC_DIR that selects the sample bay.
const sampleChartSetting = "sample"

// prepareCharts imports the cells of ENC_DIR, unless the current pack was compiled from the same files by the same code.
func (d *devServer) prepareCharts(ctx context.Context) error {
	current, err := pack.NewStore(d.config.DataDirectory, 0).GetCurrent()
	if err != nil {
		fmt.Println("Replacing the chart pack:", err)
		current = &pack.Pack{}
	}
	setting := cmp.Or(os.Getenv("ENC_DIR"), getDefaultCellSetting(current))
	if setting == "" {
		return nil
	}
	sourcePath := resolveRepositoryPath(setting)
	if setting == sampleChartSetting {
		sourcePath = resolveRepositoryPath("server/dev/samplebay")
	}
	options := chart.ImportOptions{DataDirectory: d.config.DataDirectory, Progress: os.Stdout}
	if options.SourceFingerprint, err = computeFingerprint(sourcePath); err != nil {
		return fmt.Errorf("ENC_DIR=%s: %w", setting, err)
	}
	if options.SourceFingerprint == current.SourceFingerprint {
		return nil
	}
	fmt.Println("Importing charts from", sourcePath)
	if setting == sampleChartSetting {
		return samplebay.Import(ctx, options)
	}
	if options.Sources, err = chart.FindSources(sourcePath); err != nil {
		return err
	}
	_, err = chart.Import(ctx, options)
	return err
}

// getDefaultCellSetting returns the value for an unset ENC_DIR, or "" to keep the current pack.
// It never replaces a pack from `leadline chart import`, nor real charts with the sample bay.
func getDefaultCellSetting(current *pack.Pack) string {
	const bostonHarbor = "../shared/data/enc/boston_harbor"
	hasRealCharts := current.ID != "" && !current.IsSample
	if hasRealCharts && current.SourceFingerprint == "" {
		return ""
	}
	if _, err := os.Stat(resolveRepositoryPath(bostonHarbor)); err == nil {
		return bostonHarbor
	}
	if hasRealCharts {
		return ""
	}
	return sampleChartSetting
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
	sourcePath, err := filepath.EvalSymlinks(sourcePath)
	if err != nil {
		return "", err
	}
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
