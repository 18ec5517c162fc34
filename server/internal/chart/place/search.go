package place

import (
	"cmp"
	"math"
	"slices"
	"sort"
	"strings"

	"github.com/paulmach/orb"
)

// Match penalties. A place twice as far away has a penalty about 1 higher.
const (
	penaltyExactName  = 0
	penaltyCategory   = 0
	penaltyNamePrefix = 2
	penaltyWordPrefix = 3
	penaltyMixedWords = 4
	penaltySubstring  = 7
	// penaltyPerCharacter favours the name of which the text matches more.
	penaltyPerCharacter = 0.08
	// penaltyPerZoom breaks ties in favour of important places.
	penaltyPerZoom = 0.05
	// minSubstringLength keeps one or two letters from matching inside every word.
	minSubstringLength = 3
	// nearDistanceM is the distance below which a nearer place gains little.
	nearDistanceM = 2000
)

// categoryWords holds the words by which people ask for each category, normalized.
var categoryWords = map[Kind]string{
	Ramp:    " boat ramps launches launching slipways ",
	Fuel:    " fuel gas gasoline diesel petrol docks stations ",
	Marina:  " marinas ",
	Harbour: " harbors ports ",
	Beach:   " beaches ",
	Shop:    " shops stores bait tackle supplies chandlery ",
}

// Index searches a fixed list of places. It is safe for concurrent use.
type Index struct {
	// entries is ordered by latitude.
	entries []indexEntry
}

// indexEntry holds normalized text with a space before each word.
type indexEntry struct {
	*Place
	name, category, info string
	pairs                pairSet
}

// pairSet is a Bloom filter of the adjacent bytes within words. It rules out most entries without a substring test.
type pairSet uint64

func newPairSet(text string) (pairs pairSet) {
	for index := 1; index < len(text); index++ {
		if first, second := text[index-1], text[index]; first != ' ' && second != ' ' {
			pairs |= 1 << ((31*uint(first) + uint(second)) % 64)
		}
	}
	return pairs
}

// NewIndex indexes places, and those of worldNames that places does not hold already.
func NewIndex(places, worldNames []Place) *Index {
	const sameTownDistanceM = 10_000
	index := &Index{}
	positionsByName := map[string][]orb.Point{}
	for order, current := range slices.Concat(places, worldNames) {
		name := " " + normalizeText(current.Name)
		if slices.ContainsFunc(positionsByName[name], func(position orb.Point) bool {
			return order >= len(places) && getDistanceM(position, current.Position) < sameTownDistanceM
		}) {
			continue
		}
		positionsByName[name] = append(positionsByName[name], current.Position)
		entry := indexEntry{Place: &current, name: name, category: categoryWords[current.Kind], info: " " + normalizeText(current.Info)}
		entry.pairs = newPairSet(entry.name + entry.category + entry.info)
		index.entries = append(index.entries, entry)
	}
	slices.SortFunc(index.entries, func(a, b indexEntry) int { return cmp.Compare(a.Position.Lat(), b.Position.Lat()) })
	return index
}

// selectByLatitude returns the entries from the south edge of bounds to its north edge, or all without bounds.
func (i *Index) selectByLatitude(bounds *orb.Bound) []indexEntry {
	if bounds == nil {
		return i.entries
	}
	entries := i.entries[sort.Search(len(i.entries), func(index int) bool { return i.entries[index].Position.Lat() >= bounds.Bottom() }):]
	return entries[:sort.Search(len(entries), func(index int) bool { return entries[index].Position.Lat() > bounds.Top() })]
}

// Query selects places. Each field but Limit is optional.
type Query struct {
	Text string
	Kind Kind
	// Bounds has Min.Lon() greater than Max.Lon() when it crosses longitude 180.
	Bounds *orb.Bound
	// Origin is the position whose nearer places rank higher.
	Origin *orb.Point
	Limit  int
}

// Search returns up to query.Limit places, the best first.
func (i *Index) Search(query Query) (places []Place, isTruncated bool) {
	type result struct {
		*Place
		penalty float64
	}
	text := newTextQuery(query.Text)
	var results []result
	candidates := i.selectByLatitude(query.Bounds)
	for index := range candidates {
		entry := &candidates[index]
		if entry.pairs&text.pairs != text.pairs || query.Kind != "" && entry.Kind != query.Kind {
			continue
		}
		if query.Bounds != nil && !isInBounds(*query.Bounds, entry.Position) {
			continue
		}
		penalty, isMatch := text.match(entry)
		if !isMatch {
			continue
		}
		if query.Origin != nil {
			penalty += math.Log2(1 + getDistanceM(*query.Origin, entry.Position)/nearDistanceM)
		}
		results = append(results, result{Place: entry.Place, penalty: penalty + penaltyPerZoom*float64(entry.MinZoom)})
	}
	slices.SortFunc(results, func(a, b result) int {
		if a.penalty != b.penalty {
			return cmp.Compare(a.penalty, b.penalty)
		}
		return cmp.Compare(a.ID, b.ID)
	})
	for _, found := range results[:min(query.Limit, len(results))] {
		places = append(places, *found.Place)
	}
	return places, len(results) > query.Limit
}

func isInBounds(bounds orb.Bound, position orb.Point) bool {
	if bounds.Left() <= bounds.Right() {
		return bounds.Contains(position)
	}
	return position.Lat() >= bounds.Bottom() && position.Lat() <= bounds.Top() && (position.Lon() >= bounds.Left() || position.Lon() <= bounds.Right())
}

// textQuery holds normalized text with a space before each word, so that a substring test matches the start of a word.
type textQuery struct {
	isAbsent bool
	phrase   string
	words    []string
	pairs    pairSet
}

func newTextQuery(text string) textQuery {
	query := textQuery{isAbsent: strings.TrimSpace(text) == "", phrase: " " + normalizeText(text)}
	query.pairs = newPairSet(query.phrase)
	for word := range strings.FieldsSeq(query.phrase) {
		query.words = append(query.words, " "+word)
	}
	return query
}

func (q textQuery) match(entry *indexEntry) (penalty float64, isMatch bool) {
	if len(q.words) == 0 {
		return 0, q.isAbsent
	}
	nameCount, categoryCount := 0, 0
	for _, word := range q.words {
		isInName := strings.Contains(entry.name, word)
		isCategory := len(word) > minSubstringLength && strings.Contains(entry.category, word)
		if !isInName && !isCategory && !strings.Contains(entry.info, word) {
			return penaltySubstring, len(q.phrase) > minSubstringLength && strings.Contains(entry.name, q.phrase[1:])
		}
		if isInName {
			nameCount++
		}
		if isCategory {
			categoryCount++
		}
	}
	lengthPenalty := penaltyPerCharacter * float64(max(0, len(entry.name)-len(q.phrase)))
	switch {
	case entry.name == q.phrase:
		return penaltyExactName, true
	case categoryCount == len(q.words):
		return penaltyCategory, true
	case strings.HasPrefix(entry.name, q.phrase):
		return penaltyNamePrefix + lengthPenalty, true
	case nameCount == len(q.words):
		return penaltyWordPrefix + lengthPenalty, true
	}
	return penaltyMixedWords, true
}
