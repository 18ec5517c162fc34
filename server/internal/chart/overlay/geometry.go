// Package overlay clips geometry to an indexed area.
package overlay

import (
	"github.com/paulmach/orb"
	"github.com/peterstace/simplefeatures/geom"
)

// GetPolygons returns the polygons of a Polygon or MultiPolygon, and nil for any other geometry.
func GetPolygons(geometry orb.Geometry) orb.MultiPolygon {
	switch typed := geometry.(type) {
	case orb.Polygon:
		return orb.MultiPolygon{typed}
	case orb.MultiPolygon:
		return typed
	}
	return nil
}

// GetPaths returns the lines of a linear geometry or the rings of a polygonal one. They share its memory.
func GetPaths(geometry orb.Geometry) orb.MultiLineString {
	switch typed := geometry.(type) {
	case orb.LineString:
		return orb.MultiLineString{typed}
	case orb.MultiLineString:
		return typed
	}
	var paths orb.MultiLineString
	for _, polygon := range GetPolygons(geometry) {
		for _, ring := range polygon {
			paths = append(paths, orb.LineString(ring))
		}
	}
	return paths
}

func toSimpleFeature(polygons ...orb.Polygon) geom.Geometry {
	converted := make([]geom.Polygon, len(polygons))
	for polygonIndex, polygon := range polygons {
		rings := make([]geom.LineString, len(polygon))
		for ringIndex, ring := range polygon {
			coordinates := make([]float64, 0, 2*len(ring))
			for _, point := range ring {
				coordinates = append(coordinates, point[0], point[1])
			}
			rings[ringIndex] = geom.NewLineString(geom.NewSequence(coordinates, geom.DimXY))
		}
		converted[polygonIndex] = geom.NewPolygon(rings)
	}
	return geom.NewMultiPolygon(converted).AsGeometry()
}

// fromSimpleFeature returns the polygons of an overlay result, which may also hold points and lines.
func fromSimpleFeature(geometry geom.Geometry) orb.MultiPolygon {
	var polygons orb.MultiPolygon
	for _, part := range geometry.Dump() {
		source, isPolygon := part.AsPolygon()
		if !isPolygon || source.IsEmpty() {
			continue
		}
		var polygon orb.Polygon
		for _, sequence := range source.Coordinates() {
			ring := make(orb.Ring, sequence.Length())
			for index := range ring {
				xy := sequence.GetXY(index)
				ring[index] = orb.Point{xy.X, xy.Y}
			}
			polygon = append(polygon, ring)
		}
		polygons = append(polygons, polygon)
	}
	return polygons
}
