package routing

import "math"

// nodeQueue is a bucket queue with one bucket for each pixel of cost. It makes the portal search
// twice as fast as a binary heap does, and an error of a pixel in the order does not show in a route.
type nodeQueue struct {
	// heads holds, for each bucket, 1 + the index of its first entry, or 0 when it is empty.
	heads   []int32
	entries []queueEntry
	// No bucket below firstBucket has an entry.
	firstBucket int
	count       int
	// firstFree is 1 + the index of the first reusable entry, or 0.
	firstFree int32
}

type queueEntry struct {
	node node
	next int32
}

func (q *nodeQueue) push(priority float32, added node) {
	bucket := int(priority)
	if bucket >= len(q.heads) {
		q.heads = append(q.heads, make([]int32, bucket+1-len(q.heads))...)
	}
	if q.count == 0 {
		q.firstBucket = math.MaxInt
	}
	if q.firstFree == 0 {
		q.entries = append(q.entries, queueEntry{})
		q.firstFree = int32(len(q.entries))
	}
	entry := &q.entries[q.firstFree-1]
	entry.node = added
	q.heads[bucket], q.firstFree, entry.next = q.firstFree, entry.next, q.heads[bucket]
	q.firstBucket = min(q.firstBucket, bucket)
	q.count++
}

// pop removes a node of the lowest bucket. The queue must not be empty.
func (q *nodeQueue) pop() node {
	for q.heads[q.firstBucket] == 0 {
		q.firstBucket++
	}
	head := q.heads[q.firstBucket]
	entry := &q.entries[head-1]
	q.heads[q.firstBucket], q.firstFree, entry.next = entry.next, head, q.firstFree
	q.count--
	return entry.node
}
