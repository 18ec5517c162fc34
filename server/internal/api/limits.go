package api

import (
	"bytes"
	"context"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	"golang.org/x/sync/semaphore"

	"leadline/server/internal/apperror"
	"leadline/server/internal/ratelimit"
)

const (
	// maxUnreservedBodyBytes exempts ordinary pushes, so that they never wait behind long tracks.
	maxUnreservedBodyBytes   = 1 << 20
	maxConcurrentUploadBytes = 128 << 20
	// uploadWaitTimeout is shorter than the app's timeout.
	uploadWaitTimeout = 5 * time.Second
)

// newRateLimit allows each client address requestsPerMinute, at once or spread out. 0 allows all.
// It counts in memory, so that a refusal costs no database query.
func newRateLimit(requestsPerMinute uint) echo.MiddlewareFunc {
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Skipper: func(*echo.Context) bool { return requestsPerMinute == 0 },
		Store: middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
			Rate: float64(requestsPerMinute) / 60, Burst: int(requestsPerMinute),
		}),
		IdentifierExtractor: func(c *echo.Context) (string, error) { return ratelimit.GetClientSubject(c.RealIP()), nil },
		DenyHandler: func(*echo.Context, string, error) error {
			return apperror.New(apperror.RateLimited, "rate_limited", "more than %d requests per minute", requestsPerMinute)
		},
	})
}

// newCPUQueue builds at most slotCount replies at once, in order of arrival. That bounds their memory, and
// drops a request whose client leaves while it waits. The reply is sent afterwards, so a slow client holds no slot.
func newCPUQueue(slotCount int) echo.MiddlewareFunc {
	slots := semaphore.NewWeighted(int64(slotCount))
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		buildReply := func(c *echo.Context) ([]byte, error) {
			if err := slots.Acquire(c.Request().Context(), 1); err != nil {
				return nil, err
			}
			defer slots.Release(1)
			buffered := &bufferedResponse{ResponseWriter: c.Response()}
			c.SetResponse(buffered)
			defer c.SetResponse(buffered.ResponseWriter)
			err := next(c)
			return buffered.body.Bytes(), err
		}
		return func(c *echo.Context) error {
			body, err := buildReply(c)
			if err == nil {
				_, err = c.Response().Write(body)
			}
			return err
		}
	}
}

type bufferedResponse struct {
	http.ResponseWriter
	body bytes.Buffer
}

func (r *bufferedResponse) Write(content []byte) (int, error) { return r.body.Write(content) }

// Unwrap lets Echo find its own response.
func (r *bufferedResponse) Unwrap() http.ResponseWriter { return r.ResponseWriter }

// uploadBudget bounds the total size of the large bodies that a replica handles at once, and with it their memory.
type uploadBudget struct {
	capacityBytes  int64
	availableBytes *semaphore.Weighted
	waitTimeout    time.Duration
}

func newUploadBudget(capacityBytes int64, waitTimeout time.Duration) uploadBudget {
	return uploadBudget{capacityBytes: capacityBytes, availableBytes: semaphore.NewWeighted(capacityBytes), waitTimeout: waitTimeout}
}

// reserve holds a request's share until its reply is written. A chunked body counts as maxBodyBytes.
func (b uploadBudget) reserve(maxBodyBytes int64) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			bodyBytes := c.Request().ContentLength
			if bodyBytes < 0 {
				bodyBytes = maxBodyBytes
			}
			if bodyBytes <= maxUnreservedBodyBytes {
				return next(c)
			}
			waitCtx, cancel := context.WithTimeout(c.Request().Context(), b.waitTimeout)
			defer cancel()
			if b.availableBytes.Acquire(waitCtx, bodyBytes) != nil {
				return apperror.New(apperror.Unavailable, "busy", "%d bytes of uploads are in progress; retry later", b.capacityBytes)
			}
			defer b.availableBytes.Release(bodyBytes)
			return next(c)
		}
	}
}
