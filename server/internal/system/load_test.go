package system_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"os"
	"regexp"
	"runtime"
	"slices"
	"strconv"
	"sync"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/conformance"
	"leadline/server/internal/database/databasetest"
)

const (
	userCount        = 500
	scenarioDuration = 4 * time.Second
	memoryLimitMB    = 2048
)

var peakMemoryPattern = regexp.MustCompile(`VmHWM:\s+(\d+) kB`)

// getPeakMB returns the peak resident memory of a process that has ended.
func getPeakMB(state *os.ProcessState) float64 {
	peakMB := float64(state.SysUsage().(*syscall.Rusage).Maxrss) / 1024
	if runtime.GOOS == "darwin" {
		return peakMB / 1024
	}
	return peakMB
}

// stopAndMeasure ends the replica, and returns its peak resident memory and its CPU time.
func (r *replica) stopAndMeasure(b *testing.B) (peakMB float64, cpuTime time.Duration) {
	// On Linux, Maxrss is at least that of the parent at the time of the fork.
	status, _ := os.ReadFile(fmt.Sprintf("/proc/%d/status", r.command.Process.Pid))
	require.NoError(b, r.command.Process.Signal(syscall.SIGTERM))
	require.NoError(b, r.command.Wait())
	state := r.command.ProcessState
	peakMB = getPeakMB(state)
	if match := peakMemoryPattern.FindSubmatch(status); match != nil {
		peakKB, err := strconv.Atoi(string(match[1]))
		require.NoError(b, err)
		peakMB = float64(peakKB) / 1024
	}
	return peakMB, state.UserTime() + state.SystemTime()
}

func importAllChartSets(b *testing.B, servers deployment) {
	command, startedAt := servers.newCommand(b, "chart", "import", conformance.GetDataPath(b, "enc")), time.Now()
	runCommand(b, command)
	state := command.ProcessState
	fmt.Printf("Import of all chart sets as one pack: %.0f s, %.0f s of CPU, peak %.0f MB (%.2f of the %d MB limit)\n",
		time.Since(startedAt).Seconds(), (state.UserTime() + state.SystemTime()).Seconds(), getPeakMB(state), getPeakMB(state)/memoryLimitMB, memoryLimitMB)
}

// signInUsers gives each user an address of its own, as a proxy reports it.
func signInUsers(b *testing.B, server *replica) []*loadUser {
	users := make([]*loadUser, userCount)
	for index := range users {
		token := server.SignInOnTrial(b).Token
		users[index] = &loadUser{phone: newPhone(token), token: token, random: rand.New(rand.NewPCG(1, uint64(index)))}
		users[index].header.Set("X-Forwarded-For", fmt.Sprintf("198.18.%d.%d", index/256, index%256))
	}
	return users
}

// BenchmarkConcurrentUsers runs each scenario against a replica that has just started, on all chart sets.
// Each user sends its next request as soon as it has a reply. The rate limits count, but are out of reach.
func BenchmarkConcurrentUsers(b *testing.B) {
	servers := newDeployment(b, databasetest.CreateURL(b))
	servers.settings = append(servers.settings, "TRUSTED_PROXIES=127.0.0.1/32", "REQUESTS_PER_MINUTE=1000000", "ROUTE_REQUESTS_PER_MINUTE=1000000")
	importAllChartSets(b, servers)
	importForecast(b, servers.dataDirectory)
	setUpServer := servers.startReplica(b)
	users, scenarios := signInUsers(b, setUpServer), listScenarios(b, setUpServer)
	setUpServer.stopAndMeasure(b)

	fmt.Printf("%d users for %v each; the baseline of p95 is the app's timeout of %v\n", userCount, scenarioDuration, requestTimeout)
	fmt.Printf("%-20s %10s %10s %10s %10s %8s %7s\n", "feature", "requests/s", "p95 ms", "of timeout", "CPU ms/req", "peak MB", "errors")
	for _, current := range scenarios {
		server := servers.startReplica(b)
		for _, user := range users {
			user.serverURL, user.latencies = server.URL, nil
			if current.hasLiveChannel {
				go discardMessages(openWebSocket(b, server, "/sync/live", user.token))
			}
		}
		elapsed, failures := runScenario(b.Context(), users, current)
		peakMB, cpuTime := server.stopAndMeasure(b)
		var latencies []time.Duration
		for _, user := range users {
			latencies = append(latencies, user.latencies...)
		}
		slices.Sort(latencies)
		p95, requestCount := latencies[len(latencies)*95/100], float64(len(latencies))
		fmt.Printf("%-20s %10.0f %10d %10.3f %10.2f %8.0f %7d\n", current.name, requestCount/elapsed.Seconds(), p95.Milliseconds(),
			p95.Seconds()/requestTimeout.Seconds(), 1000*cpuTime.Seconds()/requestCount, peakMB, len(failures))
		if len(failures) > 0 {
			b.Errorf("%s: first of %d errors: %v", current.name, len(failures), failures[0])
		}
	}
}

// runScenario stops a user at its first error.
func runScenario(ctx context.Context, users []*loadUser, current scenario) (elapsed time.Duration, failures []error) {
	failures, startedAt := make([]error, len(users)), time.Now()
	var running sync.WaitGroup
	for index, user := range users {
		running.Go(func() {
			defer user.client.CloseIdleConnections()
			for failures[index] == nil && len(user.latencies) < maxRequestCount && time.Since(startedAt) < scenarioDuration {
				failures[index] = current.runStep(ctx, user)
			}
		})
	}
	running.Wait()
	return time.Since(startedAt), slices.DeleteFunc(failures, func(err error) bool { return err == nil })
}

// loadUser is one user's phone, and the latency of each of its requests.
type loadUser struct {
	phone
	token, serverURL, cursor string
	random                   *rand.Rand
	latencies                []time.Duration
}

func (u *loadUser) timeRequest(ctx context.Context, method, path string, body, reply any) error {
	startedAt := time.Now()
	err := u.sendRequest(ctx, method, u.serverURL+path, body, reply)
	u.latencies = append(u.latencies, time.Since(startedAt))
	return err
}

func (u *loadUser) getPath(ctx context.Context, format string, arguments ...any) error {
	return u.timeRequest(ctx, http.MethodGet, fmt.Sprintf(format, arguments...), nil, nil)
}
