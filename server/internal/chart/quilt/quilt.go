// Package quilt decides which cell is shown at each point: the one with the largest scale.
package quilt

// Quilt is a set of cells with the area in which each one is visible.
type Quilt struct{}
