// Package routingtest builds small charts, laid out in metres, for the routing tests.
package routingtest

import (
	"math"
	"strconv"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/project"
	"github.com/stretchr/testify/require"

	"leadline/server/internal/chart/pack"
	"leadline/server/internal/chart/quilt"
	"leadline/server/internal/enc"
	"leadline/server/internal/routing"
)

const metersPerDegree = 6_371_000 * math.Pi / 180

// Chart is one cell under construction. Its coordinates are metres east and north of an origin.
type Chart struct {
	origin orb.Point
	Cell   *enc.Cell
}

// NewChart returns a cell of scale 1:20,000 that covers the polygon coverage.
func NewChart(origin orb.Point, coverage orb.Polygon) *Chart {
	chart := &Chart{origin: origin, Cell: &enc.Cell{Name: "TEST", Scale: 20_000}}
	return chart.Add("M_COVR", enc.Attributes{"CATCOV": "1"}, coverage)
}

// NewRectangle returns a polygon from its sides.
func NewRectangle(west, south, east, north float64) orb.Polygon {
	return orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{east, north}}.ToPolygon()
}

// Add adds a feature.
func (c *Chart) Add(class string, attributes enc.Attributes, geometry orb.Geometry) *Chart {
	geometry = project.Geometry(orb.Clone(geometry), c.unproject)
	c.Cell.Features = append(c.Cell.Features, enc.Feature{Class: class, Attributes: attributes, Geometry: geometry})
	return c
}

// AddWater adds a depth area.
func (c *Chart) AddWater(depthM float64, area orb.Polygon) *Chart {
	return c.Add("DEPARE", enc.Attributes{"DRVAL1": strconv.FormatFloat(depthM, 'f', -1, 64)}, area)
}

// AddLand adds land.
func (c *Chart) AddLand(geometry orb.Geometry) *Chart { return c.Add("LNDARE", nil, geometry) }

func (c *Chart) getMetersPerLongitude() float64 {
	return metersPerDegree * math.Cos(c.origin.Lat()*math.Pi/180)
}

func (c *Chart) unproject(point orb.Point) orb.Point {
	return orb.Point{c.origin.Lon() + point.X()/c.getMetersPerLongitude(), c.origin.Lat() + point.Y()/metersPerDegree}
}

// GetPosition converts metres to a longitude in -180..180 and a latitude.
func (c *Chart) GetPosition(x, y float64) orb.Point {
	position := c.unproject(orb.Point{x, y})
	return orb.Point{math.Remainder(position.Lon(), 360), position.Lat()}
}

// ToMeters converts positions to the chart's coordinates.
func (c *Chart) ToMeters(positions ...orb.Point) orb.LineString {
	line := make(orb.LineString, len(positions))
	for index, position := range positions {
		line[index] = orb.Point{
			math.Remainder(position.Lon()-c.origin.Lon(), 360) * c.getMetersPerLongitude(),
			(position.Lat() - c.origin.Lat()) * metersPerDegree,
		}
	}
	return line
}

// ImportCharts replaces the pack under dataDirectory with the routing data of charts.
func ImportCharts(t testing.TB, dataDirectory string, charts ...*Chart) {
	t.Helper()
	cells := make([]*enc.Cell, len(charts))
	for index, chart := range charts {
		cells[index] = chart.Cell
	}
	quilted, err := quilt.New(t.Context(), quilt.NewSources(cells...))
	require.NoError(t, err)
	ImportQuilt(t, dataDirectory, quilted)
}

// ImportQuilt replaces the pack under dataDirectory with the routing data of cells.
func ImportQuilt(t testing.TB, dataDirectory string, cells *quilt.Quilt) {
	t.Helper()
	builder, err := pack.NewBuilder(dataDirectory)
	require.NoError(t, err)
	defer func() { require.NoError(t, builder.Close()) }()
	require.NoError(t, routing.Compile(t.Context(), cells, builder))
	_, err = builder.Commit(pack.Description{})
	require.NoError(t, err)
}
