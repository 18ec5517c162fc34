// Package cache provides a least-recently-used cache that is bounded by the size of its values.
package cache

import (
	"math"
	"sync"

	"github.com/hashicorp/golang-lru/v2/simplelru"
)

// Cache is safe for concurrent use. Concurrent requests for one key share one load.
type Cache[K comparable, V any] struct {
	maxBytes int
	getBytes func(V) int

	mutex     sync.Mutex
	entries   *simplelru.LRU[K, *entry[V]]
	usedBytes int
}

type entry[V any] struct {
	get       func() (V, error)
	sizeBytes int
}

// New returns a cache that evicts values once the sum of their getBytes exceeds maxBytes.
func New[K comparable, V any](maxBytes int, getBytes func(V) int) *Cache[K, V] {
	c := &Cache[K, V]{maxBytes: maxBytes, getBytes: getBytes}
	// NewLRU fails only for a size below 1.
	c.entries, _ = simplelru.NewLRU(math.MaxInt, func(_ K, evicted *entry[V]) { c.usedBytes -= evicted.sizeBytes })
	return c
}

// Get returns the value of key, and calls load if it is absent. An error is not cached.
func (c *Cache[K, V]) Get(key K, load func() (V, error)) (V, error) {
	c.mutex.Lock()
	found, isCached := c.entries.Get(key)
	if !isCached {
		found = c.addEntry(key, load)
	}
	c.mutex.Unlock()
	return found.get()
}

func (c *Cache[K, V]) addEntry(key K, load func() (V, error)) *entry[V] {
	added := &entry[V]{}
	added.get = sync.OnceValues(func() (V, error) {
		value, err := load()
		c.mutex.Lock()
		defer c.mutex.Unlock()
		if current, _ := c.entries.Peek(key); current != added {
			return value, err
		}
		if err != nil {
			c.entries.Remove(key)
			return value, err
		}
		added.sizeBytes = c.getBytes(value)
		c.usedBytes += added.sizeBytes
		for c.usedBytes > c.maxBytes && c.entries.Len() > 1 {
			c.entries.RemoveOldest()
		}
		return value, nil
	})
	c.entries.Add(key, added)
	return added
}
