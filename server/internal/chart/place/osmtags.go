package place

import (
	"cmp"
	"net/url"
	"slices"
	"strings"

	"github.com/paulmach/osm"
)

const smallCraftKey = "seamark:small_craft_facility:category"

// osmFacilityTypes lists the tags that mark a facility. The first match gives the category.
var osmFacilityTypes = []struct {
	key, value string
	kind       Kind
	label      string
}{
	{"leisure", "marina", Marina, "Marina"},
	{"seamark:harbour:category", "marina", Marina, "Marina"},
	{"waterway", "fuel", Fuel, "Fuel"},
	{smallCraftKey, "fuel_station", Fuel, "Fuel"},
	{"leisure", "slipway", Ramp, "Boat ramp"},
	{smallCraftKey, "slipway", Ramp, "Boat ramp"},
	{"waterway", "boatyard", Marina, "Boatyard"},
	{"seamark:type", "harbour", Harbour, "Harbour"},
	{"harbour", "yes", Harbour, "Harbour"},
	{"natural", "beach", Beach, "Beach"},
	{"shop", "fishing", Shop, "Bait and tackle"},
	{"shop", "bait", Shop, "Bait and tackle"},
	{"shop", "boat", Shop, "Marine supplies"},
	{"shop", "ship_chandler", Shop, "Marine supplies"},
	{smallCraftKey, "chandler", Shop, "Marine supplies"},
	{"waterway", "sanitary_dump_station", Other, "Pump-out"},
	{smallCraftKey, "pump-out", Other, "Pump-out"},
}

func classifyTags(tags osm.Tags) (facility Facility, isFacility bool) {
	if len(tags) == 0 {
		return facility, false
	}
	// A road fuel station counts only if it also serves boats.
	if tags.Find("amenity") == "fuel" && tags.Find("boat") == "yes" {
		tags = append(osm.Tags{{Key: "waterway", Value: "fuel"}}, tags...)
	}
	for _, candidate := range osmFacilityTypes {
		if !hasTagValue(tags, candidate.key, candidate.value) {
			continue
		}
		if facility.Kind == "" {
			facility.Kind, facility.Label = candidate.kind, candidate.label
		}
		isService := candidate.kind == Shop || candidate.kind == Other || candidate.kind != facility.Kind && candidate.kind != Harbour
		if isService && !slices.Contains(facility.Services, candidate.label) {
			facility.Services = append(facility.Services, candidate.label)
		}
	}
	if facility.Kind == "" {
		return facility, false
	}
	facility.Name = strings.TrimSpace(cmp.Or(tags.Find("name"), tags.Find("seamark:name")))
	facility.Phone = cmp.Or(tags.Find("phone"), tags.Find("contact:phone"))
	facility.Hours = tags.Find("opening_hours")
	facility.Website = normalizeWebsite(cmp.Or(tags.Find("website"), tags.Find("contact:website")))
	facility.Info = describeTags(tags)
	return facility, true
}

// hasTagValue reports whether value is one of the semicolon-separated values of key.
func hasTagValue(tags osm.Tags, key, value string) bool {
	for candidate := range strings.SplitSeq(tags.Find(key), ";") {
		if strings.TrimSpace(candidate) == value {
			return true
		}
	}
	return false
}

func describeTags(tags osm.Tags) string {
	var sentences []string
	if access := tags.Find("access"); access == "private" || access == "no" {
		sentences = append(sentences, "Private.")
	}
	if tags.Find("fee") == "yes" {
		sentences = append(sentences, "Charges a fee.")
	}
	return strings.TrimSpace(strings.Join(append(sentences, tags.Find("description")), " "))
}

// normalizeWebsite returns the first address of value as an http or https URL, or "".
func normalizeWebsite(value string) string {
	address, _, _ := strings.Cut(value, ";")
	if address = strings.TrimSpace(address); !strings.Contains(address, ":") {
		address = "https://" + address
	}
	parsed, err := url.Parse(address)
	if err != nil || parsed.Host == "" || parsed.Scheme != "http" && parsed.Scheme != "https" {
		return ""
	}
	return parsed.String()
}
