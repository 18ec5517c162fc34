package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"

	"leadline/server/internal/apperror"
)

// requireContentType keeps a body from reaching Echo's XML and form decoders.
func requireContentType(accepted openapi3.Content) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if c.Request().ContentLength != 0 && accepted.Get(c.Request().Header.Get(echo.HeaderContentType)) == nil {
				return echo.NewHTTPError(http.StatusUnsupportedMediaType, "Content-Type must be application/json")
			}
			return next(c)
		}
	}
}

// validateRequest checks a request against its operation's schemas.
// oapi-codegen's middleware is not used: it discards the field at fault, and it formats each
// failure with the indented value, whose size is quadratic in the nesting depth.
func validateRequest(route *routers.Route) echo.MiddlewareFunc {
	options := &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc, KeepValidatedValue: true}
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) (err error) {
			request := c.Request()
			if route.Operation.RequestBody != nil {
				if err := bufferJSONBody(request); err != nil {
					return err
				}
			}
			input := &openapi3filter.RequestValidationInput{Request: request, Route: route, Options: options, PathParams: map[string]string{}}
			for _, parameter := range c.PathValues() {
				if input.PathParams[parameter.Name], err = url.PathUnescape(parameter.Value); err != nil {
					return apperror.NewInvalidField(parameter.Name, "has an invalid percent-encoding")
				}
			}
			if err := openapi3filter.ValidateRequest(request.Context(), input); err != nil {
				return describeValidationError(err)
			}
			return next(c)
		}
	}
}

// bufferJSONBody checks the syntax of the whole body, since the validator stops after the first value.
func bufferJSONBody(request *http.Request) error {
	content, err := io.ReadAll(request.Body)
	if errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return err
	}
	if err != nil || !json.Valid(content) {
		return apperror.NewInvalidField("body", "expected one JSON value")
	}
	request.Body = io.NopCloser(bytes.NewReader(content))
	return nil
}

// describeValidationError names the parameter or body field that failed schema validation.
func describeValidationError(err error) error {
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	if !isRequestError {
		return err
	}
	field, reason := "body", requestError.Reason
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](requestError); isSchemaError {
		reason = schemaError.Reason
		if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
			field = strings.Join(pointer, ".")
		}
	} else if requestError.Err != nil {
		reason = requestError.Err.Error()
	}
	if requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	return apperror.NewInvalidField(field, "%s", reason)
}
