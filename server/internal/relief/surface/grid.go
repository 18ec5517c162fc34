// Package surface interpolates a continuous depth surface from charts and surveys, one map tile at a time.
package surface

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

const (
	// TileSize is the width and height of a tile in pixels.
	TileSize = 256
	// Margin is the number of pixels computed beyond each edge of a tile. It exceeds the distance over which
	// one level of relaxation has a measurable effect, so adjacent tiles agree where they meet.
	Margin = 32
	// GridSize is the width and height of a Grid in pixels.
	GridSize = TileSize + 2*Margin

	pixelCount          = GridSize * GridSize
	earthCircumferenceM = 2 * math.Pi * orb.EarthRadius
)

var infinity = float32(math.Inf(1))

// Cover is what the chart shows at a pixel.
type Cover uint8

// The kinds of cover.
const (
	Uncharted Cover = iota
	Water
	Dredged
	Land
)

// Pixel is one sample of the surface. Depths are in metres below chart datum.
type Pixel struct {
	DepthM float32
	// ChartedMinM is the least depth of the charted depth area, or -Inf if there is none.
	ChartedMinM float32
	// SoundingM is the shallowest measured depth inside the pixel, or +Inf if there is none.
	SoundingM float32
	// Owner is 1 plus the index in Grid.Sources of the chart shown here, or 0.
	Owner uint16
	Cover Cover

	// maxZoom is the last zoom at which the pixel's data adds detail.
	maxZoom uint8
	// minM and maxM bound DepthM during relaxation.
	minM, maxM float32
	// residualSumM accumulates the weighted differences between samples and the parent's surface.
	residualSumM, sampleWeight float32
}

// IsWater reports whether the pixel has a meaningful depth.
func (p *Pixel) IsWater() bool { return p.Cover == Water || p.Cover == Dredged }

// IsSounded reports whether a depth was measured inside the pixel.
func (p *Pixel) IsSounded() bool { return p.SoundingM < infinity }

// Grid is the surface of one tile and its margin. Grid coordinates are in pixels from its north-west corner.
type Grid struct {
	Tile maptile.Tile
	// Sources lists the charts that were considered, in order of precedence.
	Sources []ChartSource
	// Pixels is row-major.
	Pixels []Pixel

	worldSize float64
	origin    orb.Point
}

func newGrid(tile maptile.Tile) *Grid {
	grid := &Grid{
		Tile:      tile,
		Pixels:    make([]Pixel, pixelCount),
		worldSize: math.Ldexp(TileSize, int(tile.Z)),
		origin:    orb.Point{float64(tile.X)*TileSize - Margin, float64(tile.Y)*TileSize - Margin},
	}
	for index := range grid.Pixels {
		grid.Pixels[index] = Pixel{ChartedMinM: -infinity, SoundingM: infinity, minM: -infinity, maxM: infinity}
	}
	return grid
}

// GetPixel returns the pixel that contains the grid coordinates x, y, or nil outside the grid.
func (g *Grid) GetPixel(x, y float64) *Pixel {
	if !(x >= 0 && y >= 0 && x < GridSize && y < GridSize) {
		return nil
	}
	return &g.Pixels[int(y)*GridSize+int(x)]
}

// InterpolateDepthM returns the bilinear depth at the grid coordinates x, y, which are clamped to the grid.
func (g *Grid) InterpolateDepthM(x, y float64) float32 {
	x, y = min(max(x-0.5, 0), GridSize-1.001), min(max(y-0.5, 0), GridSize-1.001)
	column, row := int(x), int(y)
	fractionX, fractionY := float32(x)-float32(column), float32(y)-float32(row)
	north, south := g.Pixels[row*GridSize+column:], g.Pixels[(row+1)*GridSize+column:]
	northM := north[0].DepthM + (north[1].DepthM-north[0].DepthM)*fractionX
	southM := south[0].DepthM + (south[1].DepthM-south[0].DepthM)*fractionX
	return northM + (southM-northM)*fractionY
}

// ToGrid converts a world point, as Project returns it, to grid coordinates.
func (g *Grid) ToGrid(point orb.Point) (x, y float64) {
	return point[0]*g.worldSize - g.origin[0], point[1]*g.worldSize - g.origin[1]
}

// ToLonLat converts grid coordinates to longitude and latitude.
func (g *Grid) ToLonLat(x, y float64) orb.Point {
	worldX, worldY := (x+g.origin[0])/g.worldSize, (y+g.origin[1])/g.worldSize
	return orb.Point{worldX*360 - 180, math.Atan(math.Sinh(math.Pi*(1-2*worldY))) * 180 / math.Pi}
}

// PixelSizeM returns the ground width of a pixel at the centre of the grid.
func (g *Grid) PixelSizeM() float64 {
	return earthCircumferenceM / g.worldSize * math.Cos(g.ToLonLat(GridSize/2, GridSize/2).Lat()*math.Pi/180)
}

// IsInTile reports whether the grid coordinates x, y are inside the tile and not in its margin.
func IsInTile(x, y float64) bool {
	return x >= Margin && y >= Margin && x < Margin+TileSize && y < Margin+TileSize
}

// Project converts longitude and latitude to Web Mercator world coordinates: 0 to 1 from the north-west corner.
func Project(lonLat orb.Point) orb.Point {
	latRad := min(max(lonLat.Lat(), -85), 85) * math.Pi / 180
	return orb.Point{(lonLat.Lon() + 180) / 360, (1 - math.Asinh(math.Tan(latRad))/math.Pi) / 2}
}

// ProjectBound converts a longitude and latitude box to world coordinates.
func ProjectBound(bound orb.Bound) orb.Bound {
	return orb.MultiPoint{Project(bound.Min), Project(bound.Max)}.Bound()
}

// getWorldBound returns the world box of tile and its margin.
func getWorldBound(tile maptile.Tile) orb.Bound {
	size := math.Ldexp(1, -int(tile.Z))
	corner := orb.Point{float64(tile.X) * size, float64(tile.Y) * size}
	return orb.Bound{Min: corner, Max: orb.Point{corner[0] + size, corner[1] + size}}.Pad(size * Margin / TileSize)
}
