package place

import (
	"regexp"
	"slices"

	"leadline/server/internal/chart/overlay"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/enc"
)

// Facility is a POI before duplicates are merged. Its Name may be empty.
type Facility struct {
	Place
	// Label says what the facility is, such as "Boat ramp". It titles an unnamed one.
	Label    string
	Services []string
}

type facilityType struct {
	code  int
	kind  Kind
	label string
}

// facilityTypes lists the codes of one attribute for each class. The first one that a feature has gives its category.
var facilityTypes = map[string]struct {
	attribute string
	types     []facilityType
}{
	"SLCONS": {"CATSLC", []facilityType{{12, Ramp, "Boat ramp"}, {13, Ramp, "Slipway"}}},
	"HRBFAC": {"CATHAF", []facilityType{{5, Marina, "Marina"}, {4, Harbour, "Fishing harbour"}, {3, Other, "Ferry terminal"}}},
	"SMCFAC": {"CATSCF", []facilityType{
		{13, Fuel, "Fuel"}, {28, Ramp, "Boat ramp"}, {1, Marina, "Visitor berths"}, {2, Marina, "Boat club"},
		{5, Marina, "Boatyard"}, {29, Marina, "Visitor moorings"}, {8, Shop, "Marine supplies"}, {9, Shop, "Groceries"},
		{4, Shop, "Sailmaker"}, {15, Shop, "Bottled gas"}, {26, Other, "Pump-out"}, {3, Other, "Boat hoist"},
		{7, Other, "Restaurant"}, {6, Other, "Inn"}, {12, Other, "Drinking water"}, {14, Other, "Electricity"},
		{16, Other, "Showers"}, {17, Other, "Laundry"}, {18, Other, "Toilets"}, {22, Other, "Parking"},
		{23, Other, "Trailer parking"}, {25, Other, "Camping"}, {31, Other, "Picnic area"},
	}},
}

var marinaNamePattern = regexp.MustCompile(`(?i)marina|yacht|boat ?(club|yard)|shipyard`)

func findFacilities(cell *quilt.Cell, features []enc.Feature) []Facility {
	var facilities []Facility
	for _, feature := range features {
		facility, isFacility := classifyFeature(feature)
		if !isFacility {
			continue
		}
		if facility.Position = overlay.FindLabelPoint(feature.Geometry); cell.IsVisibleAt(facility.Position) {
			facilities = append(facilities, facility)
		}
	}
	return facilities
}

func classifyFeature(feature enc.Feature) (facility Facility, isFacility bool) {
	facility.Name, facility.Info = feature.Attributes["OBJNAM"], feature.Attributes["INFORM"]
	table := facilityTypes[feature.Class]
	codes := feature.Attributes.GetCodes(table.attribute)
	for _, candidate := range table.types {
		if !slices.Contains(codes, candidate.code) {
			continue
		}
		if facility.Kind == "" {
			facility.Kind, facility.Label = candidate.kind, candidate.label
		}
		if feature.Class == "SMCFAC" {
			facility.Services = append(facility.Services, candidate.label)
		}
	}
	isUncategorized := feature.Class == "SMCFAC" && facility.Kind == Other || table.attribute != "" && feature.Class != "SLCONS" && codes == nil
	switch {
	case isUncategorized && marinaNamePattern.MatchString(facility.Name):
		facility.Kind = Marina
	case isUncategorized && facility.Name != "":
		facility.Kind = Other
	case feature.Class == "HRBARE" && facility.Name != "":
		facility.Kind = Harbour
	}
	return facility, facility.Kind != ""
}
