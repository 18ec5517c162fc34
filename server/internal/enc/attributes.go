package enc

import (
	"math"
	"slices"
	"strconv"
	"strings"
)

// GetFloat returns a numeric attribute. isKnown is false when the value is absent or not a finite number.
func (a Attributes) GetFloat(acronym string) (value float64, isKnown bool) {
	text, isPresent := a[acronym]
	if !isPresent {
		return 0, false
	}
	value, err := strconv.ParseFloat(text, 64)
	if err != nil || math.IsNaN(value) || math.IsInf(value, 0) {
		return 0, false
	}
	return value, true
}

// GetCodes returns the codes of an enumerated or list attribute, without its empty items.
func (a Attributes) GetCodes(acronym string) []int {
	var codes []int
	for item := range strings.SplitSeq(a[acronym], ",") {
		if item == "" {
			continue
		}
		if code, err := strconv.Atoi(item); err == nil {
			codes = append(codes, code)
		}
	}
	return codes
}

// GetCode returns the first code of an enumerated or list attribute, or 0 when it is unknown.
func (a Attributes) GetCode(acronym string) int {
	if codes := a.GetCodes(acronym); len(codes) > 0 {
		return codes[0]
	}
	return 0
}

// HasCode reports whether an enumerated or list attribute holds any of codes.
func (a Attributes) HasCode(acronym string, codes ...int) bool {
	return slices.ContainsFunc(a.GetCodes(acronym), func(code int) bool { return slices.Contains(codes, code) })
}
