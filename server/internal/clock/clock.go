// Package clock abstracts the current time so that tests can control it.
package clock

import (
	"sync/atomic"
	"time"
)

// Clock returns the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock, in UTC.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time { return time.Now().UTC() }

// Manual is a clock that moves only when Advance is called.
type Manual struct {
	unixNano atomic.Int64
}

// NewManual returns a Manual clock set to start.
func NewManual(start time.Time) *Manual {
	manual := &Manual{}
	manual.unixNano.Store(start.UnixNano())
	return manual
}

// Now implements Clock.
func (m *Manual) Now() time.Time { return time.Unix(0, m.unixNano.Load()).UTC() }

// Advance moves the clock forward by duration.
func (m *Manual) Advance(duration time.Duration) { m.unixNano.Add(int64(duration)) }
