package api

import (
	"compress/gzip"
	"context"
	"net/http"
	"runtime"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

const (
	defaultMaxBodyBytes = 64 << 10
	requestTimeout      = 30 * time.Second
)

// buildOperationMiddleware derives each operation's guards from its entry in the specification,
// so that the contract and its enforcement cannot differ. The result is keyed by operationId.
func buildOperationMiddleware(specification *openapi3.T, options Options) map[string][]echo.MiddlewareFunc {
	limitRate := newRateLimit(options.RequestsPerMinute)
	uploads := newUploadBudget(maxConcurrentUploadBytes, uploadWaitTimeout)
	waitForCPU := newCPUQueue(runtime.GOMAXPROCS(0))
	compressReply := middleware.GzipWithConfig(middleware.GzipConfig{Level: gzip.BestSpeed, MinLength: 1024})
	chains := map[string][]echo.MiddlewareFunc{}
	for path, pathItem := range specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			var chain []echo.MiddlewareFunc
			// Tiles are exempt, because a client needs hundreds of them at once.
			if operation.Security == nil && hasJSONReply(operation) {
				chain = append(chain, limitRate)
			}
			if operation.Extensions["x-streaming"] != true {
				chain = append(chain, limitDuration)
			}
			if operation.RequestBody != nil {
				chain = append(chain, copyRequest, middleware.BodyLimit(getMaxBodyBytes(operation)))
			}
			if operation.Security != nil {
				chain = append(chain, authenticate(options.Authenticator, *operation.Security))
			}
			if operation.Extensions["x-premium"] == true {
				chain = append(chain, requirePremium(options.PremiumGate))
			}
			if operation.RequestBody != nil {
				chain = append(chain, requireContentType(operation.RequestBody.Value.Content), uploads.reserve(getMaxBodyBytes(operation)))
			}
			if operation.Extensions["x-handler-validates"] != true {
				chain = append(chain, validateRequest(&routers.Route{Spec: specification, Path: path, PathItem: pathItem, Method: method, Operation: operation}))
			}
			if operation.Extensions["x-cpu-bound"] == true {
				chain = append(chain, waitForCPU)
			}
			if hasJSONReply(operation) {
				chain = append(chain, compressReply)
			}
			chains[operation.OperationID] = chain
		}
	}
	return chains
}

func hasJSONReply(operation *openapi3.Operation) bool {
	success := operation.Responses.Status(http.StatusOK)
	return success != nil && success.Value.Content[echo.MIMEApplicationJSON] != nil
}

func getMaxBodyBytes(operation *openapi3.Operation) int64 {
	if limit, isSet := operation.Extensions["x-max-body-bytes"].(float64); isSet {
		return int64(limit)
	}
	return defaultMaxBodyBytes
}

// copyRequest lets later middleware replace the body. If net/http finds another body in its own request,
// it holds a refusal back to read that body, which a client that waits for 100 Continue never sends.
func copyRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		c.SetRequest(c.Request().WithContext(c.Request().Context()))
		return next(c)
	}
}

func limitDuration(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		ctx, cancel := context.WithTimeout(c.Request().Context(), requestTimeout)
		defer cancel()
		c.SetRequest(c.Request().WithContext(ctx))
		return next(c)
	}
}
