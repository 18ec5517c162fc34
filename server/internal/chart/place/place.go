// Package place extracts points of interest and place names, and searches them.
package place

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"math"
	"strings"
	"unicode"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"golang.org/x/text/unicode/norm"
)

// Kind is a POI category or the kind of a place name.
type Kind string

// The POI categories.
const (
	Ramp    Kind = "ramp"
	Fuel    Kind = "fuel"
	Marina  Kind = "marina"
	Harbour Kind = "harbour"
	Beach   Kind = "beach"
	Shop    Kind = "shop"
	Other   Kind = "other"
)

// The kinds of place names.
const (
	Water  Kind = "water"
	Island Kind = "island"
	Land   Kind = "land"
	Town   Kind = "town"
	Port   Kind = "port"
)

// IsPOI reports whether k is a POI category.
func (k Kind) IsPOI() bool { return k != Water && k != Island && k != Land && k != Town && k != Port }

// POIZoom is the first zoom that shows POIs.
const POIZoom = 11

// Place is a POI or a place name.
type Place struct {
	ID       string    `json:"id"`
	Kind     Kind      `json:"kind"`
	Name     string    `json:"name"`
	Position orb.Point `json:"position"`
	// MinZoom is the first zoom that shows the place. A lower value means a more important place.
	MinZoom int    `json:"minZoom"`
	Info    string `json:"info,omitempty"`
	Phone   string `json:"phone,omitempty"`
	Hours   string `json:"hours,omitempty"`
	Website string `json:"website,omitempty"`
}

// Finalize returns p with its position rounded to about 10 cm, and an ID that depends only on its kind, name and position.
func (p Place) Finalize() Place {
	const idLengthBytes = 6
	p.Position = orb.Point{math.Round(p.Position[0]*1e6) / 1e6, math.Round(p.Position[1]*1e6) / 1e6}
	hash := sha256.Sum256(fmt.Append(nil, p.Kind, p.Name, p.Position))
	p.ID = hex.EncodeToString(hash[:idLengthBytes])
	return p
}

// letterReplacer spells out the letters that Unicode does not decompose.
var letterReplacer = strings.NewReplacer("ø", "o", "ł", "l", "đ", "d", "ð", "d", "ı", "i", "ß", "ss", "æ", "ae", "œ", "oe", "harbour", "harbor")

// normalizeText returns the words of text in lower case, without accents or apostrophes, separated by single spaces.
func normalizeText(text string) string {
	folded := strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Mn, character), strings.ContainsRune("'’‘`ʻ", character):
			return -1
		case unicode.IsLetter(character), unicode.IsDigit(character):
			return unicode.ToLower(character)
		}
		return ' '
	}, norm.NFKD.String(text))
	return letterReplacer.Replace(strings.Join(strings.Fields(folded), " "))
}

func getDistanceM(a, b orb.Point) float64 { return geo.DistanceHaversine(a, b) }
