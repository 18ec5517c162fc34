// Package minheap provides the priority queue of the route searches.
// It is several times faster than container/heap, which boxes each value.
package minheap

type entry[T any] struct {
	priority float32
	value    T
}

// Heap is a binary heap. Its zero value is empty.
type Heap[T any] struct {
	entries []entry[T]
}

// Len returns the number of values.
func (h *Heap[T]) Len() int { return len(h.entries) }

// Push adds value.
func (h *Heap[T]) Push(priority float32, value T) {
	added := entry[T]{priority, value}
	h.entries = append(h.entries, added)
	index := len(h.entries) - 1
	for index > 0 {
		parent := (index - 1) / 2
		if h.entries[parent].priority <= priority {
			break
		}
		h.entries[index] = h.entries[parent]
		index = parent
	}
	h.entries[index] = added
}

// Pop removes the value with the lowest priority. The heap must not be empty.
func (h *Heap[T]) Pop() (priority float32, value T) {
	entries := h.entries
	count := len(entries) - 1
	root, last := entries[0], entries[count]
	index := 0
	for child := 1; child < count; child = 2*index + 1 {
		if child+1 < count && entries[child+1].priority < entries[child].priority {
			child++
		}
		if last.priority <= entries[child].priority {
			break
		}
		entries[index] = entries[child]
		index = child
	}
	entries[index] = last
	h.entries = entries[:count]
	return root.priority, root.value
}
