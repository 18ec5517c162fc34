package cache_test

import (
	"errors"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/cache"
)

func getLength(value string) int { return len(value) }

func TestLeastRecentlyUsedValueIsEvicted(t *testing.T) {
	values := cache.New[string](8, getLength)
	var loadedKeys []string

	for _, key := range []string{"aaaa", "bbbb", "aaaa", "cccc", "aaaa", "bbbb"} {
		_, err := values.Get(key, func() (string, error) {
			loadedKeys = append(loadedKeys, key)
			return key, nil
		})
		require.NoError(t, err)
	}

	require.Equal(t, []string{"aaaa", "bbbb", "cccc", "bbbb"}, loadedKeys)
}

func TestErrorIsNotCached(t *testing.T) {
	values := cache.New[string](8, getLength)
	_, err := values.Get("key", func() (string, error) { return "", errors.New("read failed") })
	require.Error(t, err)

	value, err := values.Get("key", func() (string, error) { return "value", nil })

	require.NoError(t, err)
	require.Equal(t, "value", value)
}

func TestConcurrentRequestsShareOneLoad(t *testing.T) {
	values := cache.New[string](8, getLength)
	var loadCount atomic.Int32
	var requests sync.WaitGroup

	for range 50 {
		requests.Go(func() {
			_, _ = values.Get("key", func() (string, error) {
				loadCount.Add(1)
				return "value", nil
			})
		})
	}
	requests.Wait()

	require.EqualValues(t, 1, loadCount.Load())
}
