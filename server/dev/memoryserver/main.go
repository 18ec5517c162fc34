// Command memoryserver is a stand-in for the API that keeps everything in memory and fails on demand.
// It prints its address, and listens on PORT or else on a free port.
package main

import (
	"cmp"
	"fmt"
	"log"
	"net"
	"net/http"
	"os"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"leadline/server/internal/api"
	"leadline/server/internal/record"
)

func main() {
	listener, err := net.Listen("tcp", "127.0.0.1:"+cmp.Or(os.Getenv("PORT"), "0"))
	if err != nil {
		log.Fatal(err)
	}
	fmt.Printf("http://%s\n", listener.Addr())
	log.Fatal(http.Serve(listener, newMemoryServer().echo))
}

type memoryServer struct {
	echo     *echo.Echo
	accounts *memoryAccounts
	records  record.Service
}

func newMemoryServer() *memoryServer {
	s := &memoryServer{
		echo:     echo.New(),
		accounts: newMemoryAccounts(),
		records:  record.Service{Store: newMemoryStore(), QuotaBytes: record.DefaultQuotaBytes},
	}
	faults := &faultInjector{}
	s.echo.HTTPErrorHandler = writeError
	s.echo.Use(middleware.CORS("*"), faults.injectFault)
	s.echo.PUT("/dev/fault", faults.setMode)
	s.echo.GET("/dev/mail", s.accounts.listMail)

	s.echo.POST("/auth/login", s.accounts.logIn)
	s.echo.POST("/auth/link", s.accounts.sendLink)
	s.echo.POST("/auth/verify", s.accounts.verifyCode)
	s.echo.POST("/route", refuseRoute)
	requireSession := s.accounts.requireSession
	s.echo.POST("/auth/logout", s.accounts.logOut, requireSession)
	s.echo.GET("/account", s.accounts.getAccount, requireSession)
	s.echo.DELETE("/account", s.accounts.deleteAccount, requireSession)
	s.echo.GET("/entitlement", s.accounts.getEntitlement, requireSession)
	s.echo.POST("/entitlement/trial", s.accounts.startTrial, requireSession)
	s.echo.GET("/devices", listDevices, requireSession)
	s.echo.POST("/devices", registerDevice, requireSession)
	s.echo.GET("/sync", s.pullChanges, requireSession)
	s.echo.POST("/sync", s.pushChanges, requireSession)
	return s
}

func (s *memoryServer) pullChanges(c *echo.Context) error {
	page, err := s.records.PullChanges(c.Request().Context(), getUser(c).id, c.QueryParam("since"))
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, page)
}

func (s *memoryServer) pushChanges(c *echo.Context) error {
	var push record.Push
	if err := c.Bind(&push); err != nil {
		return err
	}
	reply, err := s.records.PushChanges(c.Request().Context(), getUser(c).id, push)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, reply)
}

// refuseRoute answers as the real server does without charts.
func refuseRoute(c *echo.Context) error {
	return c.JSON(http.StatusUnprocessableEntity, api.Error{Code: "outside_coverage", Message: "no safe route", Field: new("start")})
}
