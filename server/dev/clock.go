package main

import (
	"net/http"
	"sync/atomic"
	"time"

	"github.com/labstack/echo/v5"
)

// offsetClock is the system clock plus the offset that the dev panel sets.
type offsetClock struct {
	offsetMs atomic.Int64
}

func (o *offsetClock) Now() time.Time {
	return time.Now().UTC().Add(time.Duration(o.offsetMs.Load()) * time.Millisecond)
}

func (o *offsetClock) setOffset(c *echo.Context) error {
	var body struct {
		OffsetMs int64 `json:"offsetMs"`
	}
	if err := c.Bind(&body); err != nil {
		return err
	}
	o.offsetMs.Store(body.OffsetMs)
	return c.NoContent(http.StatusNoContent)
}
