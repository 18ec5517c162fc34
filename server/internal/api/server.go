// Package api implements the HTTP interface that openapi.yaml defines.
package api

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/netip"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"leadline/server"
)

// Handlers implements every operation, one embedded type per resource.
type Handlers struct {
	AccountHandlers
	BillingHandlers
	ChartHandlers
	DeviceHandlers
	DiscoverHandlers
	EntitlementHandlers
	HealthHandlers
	PlaceHandlers
	RegionHandlers
	ReliefHandlers
	RouteHandlers
	SyncHandlers
	TrafficHandlers
	WeatherHandlers
}

// Options holds what the server needs beside its handlers.
type Options struct {
	Authenticator Authenticator
	PremiumGate   PremiumGate
	// TrustedProxies lists the addresses whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
	// RequestsPerMinute limits each client address, over the JSON operations that need no token. 0 turns the limit off.
	RequestsPerMinute uint
}

// NewServer returns an Echo instance that serves handlers.
func NewServer(handlers StrictServerInterface, options Options) (*echo.Echo, error) {
	specification, err := openapi3.NewLoader().LoadFromData(server.OpenAPISpecification)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	e := echo.New()
	e.HTTPErrorHandler = writeError
	e.IPExtractor = newIPExtractor(options.TrustedProxies)
	e.Logger = slog.Default()
	e.Use(middleware.RecoverWithConfig(middleware.RecoverConfig{DisableStackAll: true}))
	// The chart WebView has the origin "null". No credential is a cookie, so any origin may call.
	e.Use(middleware.CORSWithConfig(middleware.CORSConfig{AllowOrigins: []string{"*"}, MaxAge: 86400}))
	RegisterHandlersWithOptions(e, NewStrictHandler(handlers, []StrictMiddlewareFunc{exposeEchoContext}), RegisterHandlersOptions{
		OperationMiddlewares: buildOperationMiddleware(specification, options),
	})
	return e, nil
}

func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	if len(trustedProxies) == 0 {
		return echo.ExtractIPDirect()
	}
	trustOptions := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		network := &net.IPNet{IP: prefix.Masked().Addr().AsSlice(), Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen())}
		trustOptions = append(trustOptions, echo.TrustIPRange(network))
	}
	return echo.ExtractIPFromXFFHeader(trustOptions...)
}

type echoContextKey struct{}

func exposeEchoContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *echo.Context, request any) (any, error) {
		c.SetRequest(c.Request().WithContext(context.WithValue(c.Request().Context(), echoContextKey{}, c)))
		return next(c, request)
	}
}

// getEchoContext gives a handler the client address, the raw request and the response writer.
// A handler that writes the response itself returns a nil response object.
func getEchoContext(ctx context.Context) *echo.Context {
	return ctx.Value(echoContextKey{}).(*echo.Context)
}
