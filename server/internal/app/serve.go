package app

import (
	"context"
	"net"
	"net/http"
	"strconv"
	"sync"
	"time"

	"github.com/labstack/echo/v5"
)

const (
	shutdownTimeout = 10 * time.Second
	// webSocketCloseTimeout bounds the wait for a client that has stopped reading.
	webSocketCloseTimeout = 2 * time.Second
	maxHeaderBytes        = 32 << 10
)

// Serve answers requests until ctx is cancelled, then lets those in progress finish and the WebSockets close.
func (a *App) Serve(ctx context.Context) error {
	// http.Server.Shutdown does not wait for the handlers of hijacked connections.
	var handlers sync.WaitGroup
	err := echo.StartConfig{
		Address:         net.JoinHostPort(a.config.Host, strconv.Itoa(a.config.Port)),
		HideBanner:      true,
		GracefulTimeout: shutdownTimeout,
		BeforeServeFunc: func(server *http.Server) error {
			server.ReadHeaderTimeout = 10 * time.Second
			server.ReadTimeout = time.Minute
			server.WriteTimeout = 2 * time.Minute
			server.IdleTimeout = 2 * time.Minute
			server.MaxHeaderBytes = maxHeaderBytes
			server.Handler = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
				handlers.Add(1)
				defer handlers.Done()
				a.Echo.ServeHTTP(writer, request)
			})
			return nil
		},
	}.Start(ctx, a.Echo)

	a.endLifetime()
	waitCtx, stopWaiting := context.WithTimeout(context.Background(), webSocketCloseTimeout)
	go func() {
		handlers.Wait()
		stopWaiting()
	}()
	<-waitCtx.Done()
	return err
}
