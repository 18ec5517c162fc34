// Package ais decodes the vessel reports in a stream of NMEA 0183 AIS sentences.
package ais

import (
	"fmt"
	"strings"

	"github.com/adrianmo/go-nmea"
)

const (
	// maxFragmentCount is the limit that the one-digit field of the sentence implies.
	maxFragmentCount = 9
	// maxPendingMessageCount bounds the memory that incomplete messages take.
	maxPendingMessageCount = 256
	checksumLength         = len("*00")
)

// Decoder assembles the sentences of one feed into reports. The zero value is ready to use.
type Decoder struct {
	parser  nmea.SentenceParser
	pending map[messageKey]partialMessage
}

type messageKey struct {
	prefix, channel string
	sequenceID      int64
}

type partialMessage struct {
	payload           bitString
	fragmentCount     int64
	lastFragmentIndex int64
}

// DecodeLine returns the report that line completes. The report is nil for a line with no AIS sentence,
// for a fragment other than the last, and for a message type that does not describe a vessel.
func (d *Decoder) DecodeLine(line string) (*Report, error) {
	text, hasSentence := extractSentence(line)
	if !hasSentence {
		return nil, nil
	}
	sentence, err := d.parser.Parse(text)
	if err != nil {
		return nil, fmt.Errorf("parse sentence %q: %w", text, err)
	}
	fragment, isAIS := sentence.(nmea.VDMVDO)
	if !isAIS {
		return nil, nil
	}
	payload, err := d.addFragment(fragment)
	if err != nil || payload == nil {
		return nil, err
	}
	return decodePayload(payload)
}

// extractSentence removes what receivers add: a timestamp or tag block before "!", and fields after the checksum.
func extractSentence(line string) (string, bool) {
	startIndex := strings.IndexByte(line, '!')
	if startIndex < 0 {
		return "", false
	}
	sentence := line[startIndex:]
	if checksumIndex := strings.IndexByte(sentence, '*'); checksumIndex >= 0 {
		sentence = sentence[:min(len(sentence), checksumIndex+checksumLength)]
	}
	return sentence, true
}

// addFragment returns the payload of the message that fragment completes, or nil.
func (d *Decoder) addFragment(fragment nmea.VDMVDO) (bitString, error) {
	count, index := fragment.NumFragments, fragment.FragmentNumber
	if count > maxFragmentCount || index < 1 || index > count {
		return nil, fmt.Errorf("fragment number %d of %d is out of range", index, count)
	}
	if count == 1 {
		return fragment.Payload, nil
	}
	key := messageKey{prefix: fragment.Prefix(), channel: fragment.Channel, sequenceID: fragment.MessageID}
	partial := d.pending[key]
	delete(d.pending, key)
	if index == 1 {
		partial = partialMessage{fragmentCount: count}
	} else if partial.fragmentCount != count || partial.lastFragmentIndex != index-1 {
		return nil, fmt.Errorf("fragment number %d of %d does not follow its predecessor", index, count)
	}
	partial.payload = append(partial.payload, fragment.Payload...)
	partial.lastFragmentIndex = index
	if index == count {
		return partial.payload, nil
	}
	if d.pending == nil || len(d.pending) >= maxPendingMessageCount {
		d.pending = map[messageKey]partialMessage{}
	}
	d.pending[key] = partial
	return nil, nil
}
