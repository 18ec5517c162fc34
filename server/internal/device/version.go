package device

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

var minSoftwareVersion = []int{20, 0}

// versionPattern accepts a label such as "v" before the number, a decimal comma, and a build suffix such as "-64.1".
var versionPattern = regexp.MustCompile(`^(?i:(?:version|ver|v|nos)\.?\s*)?(\d{1,9}(?:[.,]\d{1,9})*)(?:[^\d].*)?$`)

// parseVersion returns the numeric components of text, or false when text does not start with a version number.
func parseVersion(text string) ([]int, bool) {
	match := versionPattern.FindStringSubmatch(text)
	if match == nil {
		return nil, false
	}
	var components []int
	for digits := range strings.SplitSeq(strings.ReplaceAll(match[1], ",", "."), ".") {
		component, err := strconv.Atoi(digits)
		if err != nil {
			return nil, false
		}
		components = append(components, component)
	}
	return components, true
}

// isVersionSupported compares numerically by component. A missing component counts as 0.
func isVersionSupported(text string) bool {
	components, isValid := parseVersion(text)
	return isValid && slices.Compare(append(components, 0), minSoftwareVersion) >= 0
}
