package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"github.com/labstack/echo/v5"

	"leadline/server/internal/account"
	"leadline/server/internal/apperror"
)

// slowReplyDelay exceeds the app's 10 s timeout.
const slowReplyDelay = 15 * time.Second

var faultModes = []string{"none", "slow", "unreachable", "refusing", "unauthorized", "lostReply"}

// faultInjector makes every route outside /dev fail in the current mode.
type faultInjector struct {
	mode atomic.Value
}

// setMode handles PUT /dev/fault with {mode}.
func (f *faultInjector) setMode(c *echo.Context) error {
	var body struct {
		Mode string `json:"mode"`
	}
	if err := c.Bind(&body); err != nil || !slices.Contains(faultModes, body.Mode) {
		return apperror.NewInvalidField("mode", "expected one of %v", faultModes)
	}
	f.mode.Store(body.Mode)
	return c.NoContent(http.StatusNoContent)
}

func (f *faultInjector) injectFault(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		request := c.Request()
		if strings.HasPrefix(request.URL.Path, "/dev/") {
			return next(c)
		}
		switch f.mode.Load() {
		case "slow":
			// net/http notices a disconnect only once the body has been read.
			_, _ = io.Copy(io.Discard, request.Body)
			select {
			case <-request.Context().Done():
			case <-time.After(slowReplyDelay):
			}
			return apperror.New(apperror.Unavailable, "timeout", "fault mode is slow")
		case "unreachable":
			panic(http.ErrAbortHandler)
		case "refusing":
			return apperror.New(apperror.Unavailable, "service_unavailable", "fault mode is refusing")
		case "unauthorized":
			return account.ErrInvalidToken
		case "lostReply":
			// The request takes effect, and its reply or error is discarded.
			c.SetResponse(echo.NewResponse(httptest.NewRecorder(), c.Logger()))
			_ = next(c)
			panic(http.ErrAbortHandler)
		}
		return next(c)
	}
}
