package api

import (
	"context"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
	validation "github.com/oapi-codegen/echo-v5-middleware"
)

const (
	defaultMaxBodyBytes = 64 << 10
	requestTimeout      = 30 * time.Second
)

// buildOperationMiddleware derives each operation's guards from its entry in the specification,
// so that the contract and its enforcement cannot differ. The result is keyed by operationId.
func buildOperationMiddleware(specification *openapi3.T, options Options) map[string][]echo.MiddlewareFunc {
	validateRequest := validation.OapiRequestValidatorWithOptions(specification, &validation.Options{
		Options:      openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		ErrorHandler: func(_ *echo.Context, err *echo.HTTPError) error { return describeValidationError(err) },
	})
	chains := map[string][]echo.MiddlewareFunc{}
	for _, pathItem := range specification.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			var chain []echo.MiddlewareFunc
			if operation.Extensions["x-streaming"] != true {
				chain = append(chain, limitDuration)
			}
			if operation.RequestBody != nil {
				chain = append(chain, middleware.BodyLimit(getMaxBodyBytes(operation)))
			}
			if operation.Security != nil {
				chain = append(chain, authenticate(options.Authenticator, *operation.Security))
			}
			if operation.Extensions["x-premium"] == true {
				chain = append(chain, requirePremium(options.PremiumGate))
			}
			if operation.Extensions["x-handler-validates"] != true {
				chain = append(chain, validateRequest)
			}
			chains[operation.OperationID] = chain
		}
	}
	return chains
}

func getMaxBodyBytes(operation *openapi3.Operation) int64 {
	if limit, isSet := operation.Extensions["x-max-body-bytes"].(float64); isSet {
		return int64(limit)
	}
	return defaultMaxBodyBytes
}

func limitDuration(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		ctx, cancel := context.WithTimeout(c.Request().Context(), requestTimeout)
		defer cancel()
		c.SetRequest(c.Request().WithContext(ctx))
		return next(c)
	}
}
