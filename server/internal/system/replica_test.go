// Package system_test runs the built command as real processes, under faults and under load.
package system_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/apitest"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 20 * time.Millisecond
	// requestTimeout is the app's request timeout.
	requestTimeout = 10 * time.Second
)

var (
	listenAddressPattern   = regexp.MustCompile(`"address":"(127\.0\.0\.1:\d+)"`)
	unavailableLinePattern = regexp.MustCompile(`.*"status":503.*\n`)
)

func waitUntil(t testing.TB, description string, isReached func() bool) {
	t.Helper()
	require.Eventually(t, isReached, waitTimeout, pollInterval, description)
}

func runCommand(t testing.TB, command *exec.Cmd) {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command, output)
}

// deployment is the built command and the settings that its processes share.
type deployment struct {
	programPath   string
	dataDirectory string
	settings      []string
}

func newDeployment(t testing.TB, databaseURL string) deployment {
	t.Helper()
	d := deployment{programPath: filepath.Join(t.TempDir(), "leadline"), dataDirectory: t.TempDir()}
	runCommand(t, exec.CommandContext(t.Context(), "go", "build", "-o", d.programPath, "leadline/server/cmd/leadline"))
	// Only libpq's variables are inherited, so that no setting of the caller names an outside service.
	d.settings = slices.DeleteFunc(os.Environ(), func(variable string) bool { return !strings.HasPrefix(variable, "PG") })
	d.settings = append(d.settings,
		"DATABASE_URL="+databaseURL, "DATA_DIR="+d.dataDirectory, "HOST=127.0.0.1", "PORT=0",
		"SESSION_SECRET="+strings.Repeat("s", 32), "PUBLIC_URL=https://api.example.com", "BCRYPT_COST=4",
		// No test requests a sign-in link, so the mail server is never contacted.
		"MAIL_FROM=leadline@example.com", "SMTP_HOST=127.0.0.1",
		"AUTH_REQUESTS_PER_CLIENT=0", "REQUESTS_PER_MINUTE=0",
	)
	return d
}

func (d deployment) newCommand(t testing.TB, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), d.programPath, arguments...)
	command.Env = d.settings
	return command
}

// replica is a `leadline serve` process. The embedded Server has only its URL.
type replica struct {
	*apitest.Server
	command *exec.Cmd
}

// startReplica returns once the process listens. The process is killed when the test ends.
func (d deployment) startReplica(t testing.TB) *replica {
	t.Helper()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "serve.log"))
	require.NoError(t, err)
	defer logFile.Close()
	readLog := func() string {
		content, _ := os.ReadFile(logFile.Name())
		return string(content)
	}
	command := d.newCommand(t, "serve")
	command.Stdout, command.Stderr = logFile, logFile
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		// The test's context has killed the process, unless the test waited for it.
		_ = command.Wait()
		if t.Failed() {
			t.Logf("log of process %d: %.4000s", command.Process.Pid, unavailableLinePattern.ReplaceAllString(readLog(), ""))
		}
	})
	waitUntil(t, "the replica listens or fails", func() bool {
		return listenAddressPattern.MatchString(readLog()) || strings.Contains(readLog(), "Error:")
	})
	match := listenAddressPattern.FindStringSubmatch(readLog())
	require.NotNil(t, match, "the replica did not start")
	return &replica{Server: &apitest.Server{URL: "http://" + match[1]}, command: command}
}

// statusError is a reply whose status is not 2xx.
type statusError struct {
	status int
	body   string
}

func (e statusError) Error() string { return fmt.Sprintf("status %d: %.200s", e.status, e.body) }

// phone is one client with its own connections. Unlike apitest, it returns failures to its goroutine.
type phone struct {
	client *http.Client
	header http.Header
}

func newPhone(token string) phone {
	return phone{
		client: &http.Client{Transport: &http.Transport{}, Timeout: requestTimeout},
		header: http.Header{"Authorization": {"Bearer " + token}, "Content-Type": {"application/json"}},
	}
}

// sendRequest encodes body, unless it is raw bytes, and decodes reply as JSON. Each may be nil.
func (p phone) sendRequest(ctx context.Context, method, url string, body, reply any) error {
	content, isRaw := body.([]byte)
	if body != nil && !isRaw {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, url, bytes.NewReader(content))
	if err != nil {
		return err
	}
	request.Header = p.header.Clone()
	if reply == nil {
		// An explicit header turns the transport's decompression off, which leaves the CPU to the server.
		request.Header.Set("Accept-Encoding", "gzip")
	}
	response, err := p.client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		text, err := io.ReadAll(response.Body)
		return errors.Join(statusError{status: response.StatusCode, body: string(text)}, err)
	}
	if reply != nil {
		err = json.NewDecoder(response.Body).Decode(reply)
	}
	_, drainErr := io.Copy(io.Discard, response.Body)
	return errors.Join(err, drainErr)
}
