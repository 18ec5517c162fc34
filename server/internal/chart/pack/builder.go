// Package pack stores compiled chart data.
package pack

// Builder collects the output of one import.
type Builder struct{}
