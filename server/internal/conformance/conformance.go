// Package conformance locates the real files and reference programs that conformance tests use.
package conformance

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

// GetDataPath returns a path below TEST_DATA_DIR.
func GetDataPath(t testing.TB, elements ...string) string {
	t.Helper()
	directory := os.Getenv("TEST_DATA_DIR")
	if directory == "" {
		reportMissing(t, "TEST_DATA_DIR is not set")
	}
	return filepath.Join(append([]string{directory}, elements...)...)
}

// FindProgram returns the path of the program called name.
func FindProgram(t testing.TB, name string) string {
	t.Helper()
	path, err := exec.LookPath(name)
	if err != nil {
		reportMissing(t, name+" is not on PATH")
	}
	return path
}

// reportMissing skips the test, or fails it when CI=true.
func reportMissing(t testing.TB, reason string) {
	t.Helper()
	if os.Getenv("CI") == "true" {
		t.Fatal(reason)
	}
	t.Skip(reason)
}
