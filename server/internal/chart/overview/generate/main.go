// Command generate compiles the files that build.sh prepares into the bundled world overview.
package main

import (
	"bytes"
	"encoding/json"
	"errors"
	"log"
	"os"
	"path/filepath"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/chart/overview"
	"leadline/server/internal/chart/place"
	"leadline/server/internal/chart/pmtiles"
	"leadline/server/internal/chart/vectortile"
)

const (
	portZoom = 9
	// sameTownDistanceM is the distance within which a port adds nothing to a town of the same name.
	sameTownDistanceM = 50_000
)

// minPopulationByZoom holds the least population of a town that is shown at each zoom from 2.
var minPopulationByZoom = []int{3_500_000, 1_500_000, 550_000, 250_000, 120_000, 60_000, 25_000, 10_000, 0}

var worldBounds = orb.Bound{Min: orb.Point{-180, -85}, Max: orb.Point{180, 85}}

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: generate INPUT_DIRECTORY OUTPUT_DIRECTORY")
	}
	for name, build := range map[string]func(string) ([]byte, error){"areas.pmtiles": buildAreas, "names.json.gz": buildNames} {
		content, err := build(os.Args[1])
		if err == nil {
			err = os.WriteFile(filepath.Join(os.Args[2], name), content, 0o644)
		}
		if err != nil {
			log.Fatalf("build %s: %v", name, err)
		}
	}
}

func readJSONFile(directory, name string, value any) error {
	content, err := os.ReadFile(filepath.Join(directory, name))
	if err != nil {
		return err
	}
	return json.Unmarshal(content, value)
}

func buildAreas(inputDirectory string) ([]byte, error) {
	var depths, land geojson.FeatureCollection
	if err := errors.Join(readJSONFile(inputDirectory, "depths.json", &depths), readJSONFile(inputDirectory, "land.json", &land)); err != nil {
		return nil, err
	}
	var features []vectortile.Feature
	addArea := func(geometry orb.Geometry, properties vectortile.Properties) {
		features = append(features, vectortile.NewFeatures(vectortile.Attributes{Layer: overview.AreaLayer, Properties: properties}, geometry)...)
	}
	addArea(worldBounds.Pad(5).ToPolygon(), vectortile.Properties{"kind": "water", "minM": 0})
	for _, band := range depths.Features {
		addArea(band.Geometry, vectortile.Properties{"kind": "water", "minM": band.Properties.MustInt("minM")})
	}
	for _, area := range land.Features {
		addArea(area.Geometry, vectortile.Properties{"kind": "land"})
	}
	tiles := map[maptile.Tile][]byte{}
	isStored := func(tile maptile.Tile) bool { return tile.Z <= overview.LastStoredZoom }
	err := vectortile.VisitTiles(features, maptile.Tile{}, isStored, func(tile maptile.Tile, clipped []vectortile.Feature) error {
		toleranceUnits := 4.0
		if tile.Z == overview.LastStoredZoom {
			toleranceUnits = 0.7
		}
		content, err := vectortile.Encode(tile, clipped, toleranceUnits)
		if err == nil {
			tiles[tile], err = vectortile.Compress(content)
		}
		return err
	})
	if err != nil {
		return nil, err
	}
	return pmtiles.Encode(tiles, pmtiles.FormatMVT, worldBounds)
}

func buildNames(inputDirectory string) ([]byte, error) {
	var towns, ports []struct {
		Name        string
		Coordinates orb.Point
		Population  int
	}
	if err := errors.Join(readJSONFile(inputDirectory, "towns.json", &towns), readJSONFile(inputDirectory, "ports.json", &ports)); err != nil {
		return nil, err
	}
	var places []place.Place
	for _, town := range towns {
		minZoom := 2 + slices.IndexFunc(minPopulationByZoom, func(minPopulation int) bool { return town.Population >= minPopulation })
		places = append(places, place.Place{Kind: place.Town, Name: town.Name, Position: town.Coordinates, MinZoom: minZoom}.Finalize())
	}
	for _, port := range ports {
		if !slices.ContainsFunc(places, func(other place.Place) bool {
			return other.Name == port.Name && geo.Distance(other.Position, port.Coordinates) < sameTownDistanceM
		}) {
			places = append(places, place.Place{Kind: place.Port, Name: port.Name, Position: port.Coordinates, MinZoom: portZoom}.Finalize())
		}
	}
	var content bytes.Buffer
	err := place.WritePlaces(&content, places)
	return content.Bytes(), err
}
