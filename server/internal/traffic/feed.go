package traffic

import (
	"bufio"
	"cmp"
	"context"
	"io"
	"log/slog"
	"net"
	"time"

	"leadline/server/internal/ais"
)

const (
	dialTimeout       = 10 * time.Second
	minReconnectDelay = 500 * time.Millisecond
	maxReconnectDelay = 30 * time.Second
	maxLineBytes      = 4096
)

// Feed is a source of NMEA 0183 AIS sentences, one per line.
type Feed interface {
	Open(ctx context.Context) (io.ReadCloser, error)
}

// TCPFeed is a receiver or an aggregator that listens at Address (host:port).
type TCPFeed struct {
	Address string
}

// Open implements Feed.
func (t TCPFeed) Open(ctx context.Context) (io.ReadCloser, error) {
	return (&net.Dialer{Timeout: dialTimeout}).DialContext(ctx, "tcp", t.Address)
}

// followFeed reads the feed until ctx is cancelled, and reconnects with exponential backoff.
func (f *Fleet) followFeed(ctx context.Context) {
	delay := minReconnectDelay
	for {
		reportCount, err := f.readConnection(ctx)
		f.markDisconnected()
		if ctx.Err() != nil {
			return
		}
		if reportCount > 0 {
			delay = minReconnectDelay
		}
		slog.Warn("AIS feed disconnected", "error", err, "report_count", reportCount, "reconnect_delay", delay)
		select {
		case <-time.After(delay):
			delay = min(2*delay, maxReconnectDelay)
		case <-ctx.Done():
			return
		}
	}
}

// readConnection applies the reports of one connection until it fails or is silent for maxFeedSilence.
func (f *Fleet) readConnection(ctx context.Context) (reportCount int, err error) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	connection, err := f.feed.Open(ctx)
	if err != nil {
		return 0, err
	}
	// Closing the connection interrupts the read below.
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	silenceTimer := time.AfterFunc(maxFeedSilence, cancel)
	defer silenceTimer.Stop()

	var decoder ais.Decoder
	scanner := bufio.NewScanner(connection)
	scanner.Buffer(nil, maxLineBytes)
	for scanner.Scan() {
		silenceTimer.Reset(maxFeedSilence)
		report, err := decoder.DecodeLine(scanner.Text())
		if err != nil {
			slog.Debug("AIS sentence skipped", "error", err)
		} else if report != nil {
			f.applyReport(*report)
			reportCount++
		}
	}
	return reportCount, cmp.Or(scanner.Err(), io.EOF)
}
