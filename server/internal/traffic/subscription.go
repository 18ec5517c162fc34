package traffic

import (
	"bytes"
	"fmt"
	"time"
)

const (
	maxVesselsInView  = 5000
	heartbeatInterval = 15 * time.Second
)

// subscription records what one client has been sent. Its size does not depend on the number of vessels.
type subscription struct {
	isSample    bool
	view        *view
	sequence    uint64
	feedStatus  FeedStatus
	isOverLimit bool
	sentAt      time.Time
}

// encodeUpdate writes the TrafficUpdate that brings the client up to current, and reports whether it must be sent.
// Each TrafficView message yields a new requestedView pointer, and so a complete list.
func (s *subscription) encodeUpdate(buffer *bytes.Buffer, current *snapshot, requestedView *view, now time.Time) bool {
	isOverLimit := current.countVessels(requestedView) > maxVesselsInView
	isComplete := requestedView != s.view || isOverLimit != s.isOverLimit
	fmt.Fprintf(buffer, `{"feed":%q,"isSample":%t,"isComplete":%t,"isOverLimit":%t,"sentAtMs":%d,"vessels":[`,
		current.feedStatus, s.isSample, isComplete, isOverLimit, now.UnixMilli())
	vesselCount := 0
	for index := 0; index < len(current.entries) && !isOverLimit; index++ {
		if target := &current.entries[index]; s.needsEntry(target, requestedView, isComplete) {
			if vesselCount > 0 {
				buffer.WriteByte(',')
			}
			buffer.Write(target.encoded)
			vesselCount++
		}
	}
	buffer.WriteString("]}")

	isDue := isComplete || vesselCount > 0 || current.feedStatus != s.feedStatus || now.Sub(s.sentAt).Abs() >= heartbeatInterval
	s.view, s.sequence, s.feedStatus, s.isOverLimit = requestedView, current.sequence, current.feedStatus, isOverLimit
	if isDue {
		s.sentAt = now
	}
	return isDue
}

func (s *subscription) needsEntry(target *entry, requestedView *view, isComplete bool) bool {
	if isComplete {
		return requestedView.containsPosition(target.position)
	}
	// The report that takes a vessel out of the view is sent too, or the client would keep it at the edge.
	return target.sequence > s.sequence &&
		(requestedView.containsPosition(target.position) || requestedView.containsPosition(target.previousPosition))
}

func (s *snapshot) countVessels(requestedView *view) (count int) {
	for index := range s.entries {
		if requestedView.containsPosition(s.entries[index].position) {
			count++
		}
	}
	return count
}
