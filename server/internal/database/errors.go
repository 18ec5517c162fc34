package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// unavailableSQLStates holds prefixes: connection exception, insufficient resources,
// operator intervention, and the read-only transaction of a demoted primary.
var unavailableSQLStates = []string{"08", "53", "57", "25006"}

// IsUnavailable reports whether err is a refused or lost connection, or a server that cannot work at present.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return slices.ContainsFunc(unavailableSQLStates, func(prefix string) bool { return strings.HasPrefix(serverError.Code, prefix) })
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	lostConnectionErrors := []error{pgconn.ErrConnClosed, driver.ErrBadConn, io.ErrUnexpectedEOF}
	return isNetworkError || slices.ContainsFunc(lostConnectionErrors, func(target error) bool { return errors.Is(err, target) })
}
