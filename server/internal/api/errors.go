package api

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v5"

	"leadline/server/internal/apperror"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.PremiumRequired: http.StatusPaymentRequired,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.Unprocessable:   http.StatusUnprocessableEntity,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

func writeError(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	status, body := describeError(err)
	if status == http.StatusInternalServerError {
		slog.Error("request failed", "method", c.Request().Method, "route", c.Path(), "error", err)
	}
	// A failed write means that the client has disconnected.
	_ = c.JSON(status, body)
}

func describeError(err error) (int, Error) {
	if known, isKnown := errors.AsType[*apperror.Error](err); isKnown {
		body := Error{Code: known.Code, Message: known.Message}
		if known.Field != "" {
			body.Field = &known.Field
		}
		return statusByKind[known.Kind], body
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) {
		return http.StatusServiceUnavailable, Error{Code: "timeout", Message: "request timed out or was cancelled"}
	}
	status := echo.StatusCode(err)
	if status == 0 || status >= http.StatusInternalServerError {
		return http.StatusInternalServerError, Error{Code: "internal", Message: "internal server error"}
	}
	body := Error{Code: strings.ReplaceAll(strings.ToLower(http.StatusText(status)), " ", "_"), Message: http.StatusText(status)}
	if httpError, isHTTPError := errors.AsType[*echo.HTTPError](err); isHTTPError && httpError.Message != "" {
		body.Message = httpError.Message
	}
	return status, body
}

// describeValidationError names the parameter or body field that failed schema validation.
func describeValidationError(err *echo.HTTPError) error {
	if errors.Is(err, echo.ErrStatusRequestEntityTooLarge) {
		return echo.ErrStatusRequestEntityTooLarge
	}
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
