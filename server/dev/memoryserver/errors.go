package main

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v5"

	"leadline/server/internal/api"
	"leadline/server/internal/apperror"
)

func writeError(c *echo.Context, err error) {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		echo.DefaultHTTPErrorHandler(true)(c, err)
		return
	}
	status, body := http.StatusBadRequest, api.Error{Code: refusal.Code, Message: refusal.Message}
	switch refusal.Kind {
	case apperror.Unauthenticated:
		status = http.StatusUnauthorized
	case apperror.Conflict:
		status = http.StatusConflict
	case apperror.Unavailable:
		status = http.StatusServiceUnavailable
	}
	if refusal.Field != "" {
		body.Field = &refusal.Field
	}
	// A failed write means that the client has disconnected.
	_ = c.JSON(status, body)
}
