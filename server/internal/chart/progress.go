package chart

import (
	"fmt"
	"io"
	"log"
	"strings"
	"sync/atomic"
	"time"
)

// maxCounterMessages limits the messages of one counter.
const maxCounterMessages = 100

// progressReporter writes one line per event, so that concurrent stages can share a terminal or a log.
type progressReporter struct {
	logger    *log.Logger
	startedAt time.Time
}

func newProgressReporter(writer io.Writer) *progressReporter {
	if writer == nil {
		writer = io.Discard
	}
	return &progressReporter{logger: log.New(writer, "", 0), startedAt: time.Now()}
}

func (p *progressReporter) report(format string, arguments ...any) {
	p.logger.Printf("[%5.1f s] %s", time.Since(p.startedAt).Seconds(), fmt.Sprintf(format, arguments...))
}

func (p *progressReporter) runStage(name string, run func() error) error {
	p.report("%s: started", name)
	if err := run(); err != nil {
		return fmt.Errorf("%s: %w", strings.ToLower(name), err)
	}
	p.report("%s: done", name)
	return nil
}

// newCounter returns a function to call after each of cellCount cells.
func (p *progressReporter) newCounter(name string, cellCount int) func() {
	var doneCount atomic.Int64
	return func() {
		if count := int(doneCount.Add(1)); count%(1+cellCount/maxCounterMessages) == 0 {
			p.report("%s: %d of %d cells", name, count, cellCount)
		}
	}
}
