package record

import (
	"bytes"
	"encoding/json"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"leadline/server/internal/apperror"
)

const (
	maxNameLength   = 40
	maxNotesLength  = 500
	minRoutePoints  = 2
	maxRoutePoints  = 500
	positionProblem = "needs lat in -90..90 and lon in -180..180"
)

var colourPattern = regexp.MustCompile(`^#[0-9A-Fa-f]{6}$`)

// fieldRule checks one top-level field of an item's content.
type fieldRule struct {
	name       string
	isRequired bool
	// describeProblem returns "" for a valid value.
	describeProblem func(json.RawMessage) string
}

var (
	checkName = expectValue(fmt.Sprintf("1 to %d characters", maxNameLength), func(name string) bool {
		return strings.TrimSpace(name) != "" && utf8.RuneCountInString(name) <= maxNameLength
	})
	checkNotes = expectValue(fmt.Sprintf("at most %d characters", maxNotesLength), func(notes string) bool {
		return utf8.RuneCountInString(notes) <= maxNotesLength
	})
	checkTime = expectValue("an RFC 3339 time", func(text string) bool {
		_, isTime := parseTime(text)
		return isTime
	})
	checkString      = expectValue("a string", func(string) bool { return true })
	checkNumber      = expectValue("a number", func(float64) bool { return true })
	checkNonNegative = expectValue("a number of at least 0", func(number float64) bool { return number >= 0 })
)

var rulesByKind = map[Kind][]fieldRule{
	Waypoint: {
		{"name", true, checkName},
		{"lat", true, expectValue("a number in -90..90", isLatitude)},
		{"lon", true, expectValue("a number in -180..180", isLongitude)},
		{"icon", true, checkString},
		{"colour", true, expectValue("#RRGGBB", colourPattern.MatchString)},
		{"notes", false, checkNotes},
		{"depthM", false, checkNumber},
		{"sym", false, checkString},
		{"createdAt", false, checkTime},
	},
	Route: {
		{"name", true, checkName},
		{"points", true, checkRoutePoints},
		{"lengthM", true, checkNonNegative},
		{"autoRouted", true, expectValue("a boolean", func(bool) bool { return true })},
		{"cruiseSpeedKn", true, checkNonNegative},
		{"notes", false, checkNotes},
		{"departureAt", false, checkTime},
		{"createdAt", false, checkTime},
	},
	Track: {
		{"name", true, checkName},
		{"distanceM", true, checkNonNegative},
		{"state", true, expectOneOf("saved")},
		{"notes", false, checkNotes},
		{"startedAt", false, checkTime},
		{"endedAt", false, checkTime},
		{"createdAt", false, checkTime},
	},
	// These are the settings whose invalid value would break the chart on every phone of the account.
	Settings: {
		{"units", false, expectOneOf("metric", "imperial", "nautical")},
		{"depthUnit", false, expectOneOf("m", "ft")},
		{"theme", false, expectOneOf("day", "night", "auto")},
		{"layers", false, expectValue("an object of booleans", func(map[string]bool) bool { return true })},
		{"shallowM", false, checkNonNegative},
		{"safetyM", false, checkNonNegative},
	},
}

func validateContent(kind Kind, content fields) *apperror.Error {
	if content == nil {
		return apperror.NewInvalidField("content", "is required unless deleted is true")
	}
	for _, rule := range rulesByKind[kind] {
		value, isPresent := content[rule.name]
		if !isPresent && !rule.isRequired {
			continue
		}
		if problem := rule.describeProblem(value); problem != "" {
			return apperror.NewInvalidField("content."+rule.name, "%s", problem)
		}
	}
	if kind == Track {
		return validateTrackGeometry(content)
	}
	return nil
}

// expectValue returns a check that a value is a T, not null, for which isValid is true.
func expectValue[T any](expectation string, isValid func(T) bool) func(json.RawMessage) string {
	return func(text json.RawMessage) string {
		var value *T
		if json.Unmarshal(text, &value) != nil || value == nil || !isValid(*value) {
			return "expected " + expectation
		}
		return ""
	}
}

func expectOneOf(values ...string) func(json.RawMessage) string {
	return expectValue(strings.Join(values, " or "), func(value string) bool { return slices.Contains(values, value) })
}

// point lists the optional fields too, so that decoding checks their types.
type point struct {
	Lat        *float64 `json:"lat"`
	Lon        *float64 `json:"lon"`
	Name       string   `json:"name"`
	WaypointID string   `json:"waypointId"`
	Time       string   `json:"t"`
	SpeedKn    float64  `json:"speedKn"`
	DepthM     float64  `json:"depthM"`
}

// countPoints decodes one point at a time, so that memory does not grow with a long track.
func countPoints(text json.RawMessage) (count int, problem string) {
	decoder := json.NewDecoder(bytes.NewReader(text))
	if token, err := decoder.Token(); err != nil || token != json.Delim('[') {
		return 0, "expected an array of points"
	}
	for ; decoder.More(); count++ {
		var decoded point
		if err := decoder.Decode(&decoded); err != nil {
			return 0, fmt.Sprintf("point %d has a field of the wrong type", count)
		}
		if decoded.Lat == nil || decoded.Lon == nil || !isLatitude(*decoded.Lat) || !isLongitude(*decoded.Lon) {
			return 0, fmt.Sprintf("point %d %s", count, positionProblem)
		}
	}
	return count, ""
}

func checkRoutePoints(text json.RawMessage) string {
	count, problem := countPoints(text)
	if problem == "" && (count < minRoutePoints || count > maxRoutePoints) {
		return fmt.Sprintf("expected %d to %d points, got %d", minRoutePoints, maxRoutePoints, count)
	}
	return problem
}

func validateTrackGeometry(content fields) *apperror.Error {
	pointCount, problem := countPoints(content["points"])
	if problem != "" {
		return apperror.NewInvalidField("content.points", "%s", problem)
	}
	checkSegmentStarts := expectValue("ascending indexes into points", func(starts []int) bool {
		previous := 0
		for _, start := range starts {
			if start < previous || start > pointCount {
				return false
			}
			previous = start
		}
		return true
	})
	if problem := checkSegmentStarts(content["segmentStarts"]); problem != "" {
		return apperror.NewInvalidField("content.segmentStarts", "%s", problem)
	}
	return nil
}

func isLatitude(lat float64) bool  { return math.Abs(lat) <= 90 }
func isLongitude(lon float64) bool { return math.Abs(lon) <= 180 }
