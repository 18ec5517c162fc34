package importer

import (
	"fmt"
	"slices"
	"strconv"
	"strings"

	"leadline/server/internal/forecast"
)

// indexEntry is a line of a wgrib2 inventory, such as "588:4213087:d=2027060506:UGRD:10 m above ground:3 hour fcst:".
type indexEntry struct {
	offset    int64
	key       string
	isAverage bool
}

func parseIndex(content string) ([]indexEntry, error) {
	var entries []indexEntry
	for line := range strings.Lines(strings.TrimSpace(content)) {
		parts := strings.Split(line, ":")
		if len(parts) < 6 {
			return nil, fmt.Errorf("index line %d has %d columns, expected at least 6", len(entries)+1, len(parts))
		}
		offset, err := strconv.ParseUint(parts[1], 10, 63)
		if err != nil {
			return nil, fmt.Errorf("index line %d: %w", len(entries)+1, err)
		}
		entries = append(entries, indexEntry{offset: int64(offset), key: parts[3] + ":" + parts[4], isAverage: strings.Contains(parts[5], " ave ")})
	}
	return entries, nil
}

// selectByteRanges returns the value of a Range header for each message that holds a variable of model.
func selectByteRanges(entries []indexEntry, model forecast.Model) ([]string, error) {
	var byteRanges []string
	for variableIndex, variable := range slices.Concat(model.Required, model.Optional) {
		index := slices.IndexFunc(entries, func(entry indexEntry) bool { return entry.key == variable.IndexKey && !entry.isAverage })
		if index < 0 {
			index = slices.IndexFunc(entries, func(entry indexEntry) bool { return entry.key == variable.IndexKey })
		}
		if index < 0 && variableIndex < len(model.Required) {
			return nil, fmt.Errorf("index has no line for %q", variable.IndexKey)
		}
		if index < 0 {
			continue
		}
		// Fields that share a message share its offset. The last message runs to the end of the file.
		offset := entries[index].offset
		byteRange := fmt.Sprintf("bytes=%d-", offset)
		if next := slices.IndexFunc(entries, func(entry indexEntry) bool { return entry.offset > offset }); next >= 0 {
			byteRange += strconv.FormatInt(entries[next].offset-1, 10)
		}
		if !slices.Contains(byteRanges, byteRange) {
			byteRanges = append(byteRanges, byteRange)
		}
	}
	return byteRanges, nil
}
