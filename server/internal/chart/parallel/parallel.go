// Package parallel spreads CPU-bound work over the processors.
package parallel

import (
	"context"
	"runtime"

	"golang.org/x/sync/errgroup"
)

// Run calls work for each index below count, and stops at the first error or when ctx is cancelled.
func Run(ctx context.Context, count int, work func(index int) error) error {
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index := 0; index < count && groupContext.Err() == nil; index++ {
		group.Go(func() error { return work(index) })
	}
	if err := group.Wait(); err != nil {
		return err
	}
	return ctx.Err()
}
