package api

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"

	"leadline/server/internal/apperror"
	"leadline/server/internal/database"
)

// maxMessageLength keeps an error from echoing a long input.
const maxMessageLength = 300

var errDatabaseUnreachable = apperror.New(apperror.Unavailable, "database_unreachable", "database is unreachable")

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
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		slog.Error("request failed", "method", c.Request().Method, "route", c.Path(), "status", status, "error", err)
	}
	body.Message = fmt.Sprintf("%.*s", maxMessageLength, body.Message)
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
	if status == 0 && database.IsUnavailable(err) {
		return describeError(errDatabaseUnreachable)
	}
	if status == 0 || status >= http.StatusInternalServerError {
		return http.StatusInternalServerError, Error{Code: "internal", Message: "internal server error"}
	}
	body := Error{Code: strings.ReplaceAll(strings.ToLower(http.StatusText(status)), " ", "_"), Message: http.StatusText(status)}
	if httpError, isHTTPError := errors.AsType[*echo.HTTPError](err); isHTTPError && httpError.Message != "" {
		body.Message = httpError.Message
	}
	return status, body
}
