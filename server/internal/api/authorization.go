package api

import (
	"context"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"

	"leadline/server/internal/apperror"
)

// bearerSubprotocol precedes the token in a WebSocket handshake, which cannot always carry headers.
const bearerSubprotocol = "bearer"

// Principal identifies the caller. Exactly one of SessionID and DeviceID is set.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	DeviceID  uuid.UUID
}

// Authenticator resolves a bearer token, or returns an apperror.Unauthenticated error.
type Authenticator interface {
	Authenticate(ctx context.Context, token string) (Principal, error)
}

// PremiumGate returns an apperror.PremiumRequired error unless the user has Premium.
type PremiumGate interface {
	RequirePremium(ctx context.Context, userID uuid.UUID) error
}

type principalKey struct{}

// getPrincipal returns the caller of an operation that declares a security requirement.
func getPrincipal(ctx context.Context) Principal {
	return ctx.Value(principalKey{}).(Principal)
}

func authenticate(authenticator Authenticator, requirements openapi3.SecurityRequirements) echo.MiddlewareFunc {
	acceptsDevice := slices.ContainsFunc(requirements, func(requirement openapi3.SecurityRequirement) bool {
		_, isListed := requirement["deviceToken"]
		return isListed
	})
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			request := c.Request()
			token := getBearerToken(request)
			if token == "" {
				return apperror.New(apperror.Unauthenticated, "unauthenticated", "bearer token is missing")
			}
			// An x-streaming request has no deadline of its own.
			ctx, cancel := context.WithTimeout(request.Context(), requestTimeout)
			principal, err := authenticator.Authenticate(ctx, token)
			cancel()
			if err != nil {
				return err
			}
			if principal.DeviceID != uuid.Nil && !acceptsDevice {
				return apperror.New(apperror.Forbidden, "forbidden", "a device token is limited to sync")
			}
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), principalKey{}, principal)))
			return next(c)
		}
	}
}

func getBearerToken(request *http.Request) string {
	if token, isBearer := strings.CutPrefix(request.Header.Get(echo.HeaderAuthorization), "Bearer "); isBearer {
		return token
	}
	if subprotocols := websocket.Subprotocols(request); len(subprotocols) == 2 && subprotocols[0] == bearerSubprotocol {
		return subprotocols[1]
	}
	return ""
}

func requirePremium(gate PremiumGate) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			ctx := c.Request().Context()
			if err := gate.RequirePremium(ctx, getPrincipal(ctx).UserID); err != nil {
				return err
			}
			return next(c)
		}
	}
}

// upgradeToWebSocket completes the handshake of an x-streaming operation.
// On failure it has already written the response.
func upgradeToWebSocket(ctx context.Context) (*websocket.Conn, error) {
	upgrader := websocket.Upgrader{
		Subprotocols: []string{bearerSubprotocol},
		// The token authorises the connection, and a foreign page cannot read it.
		CheckOrigin: func(*http.Request) bool { return true },
	}
	c := getEchoContext(ctx)
	return upgrader.Upgrade(c.Response(), c.Request(), nil)
}
