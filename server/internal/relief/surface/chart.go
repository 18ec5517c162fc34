package surface

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
)

const (
	// landDepthM is the depth given to land, so that the bottom rises to the coastline.
	landDepthM = -1
	// soundingWeight is the weight of a sounding relative to one pixel's length of contour.
	soundingWeight = 4
)

// Chart is the depth data of one chart cell, in world coordinates.
type Chart struct {
	Coverage []orb.Polygon
	// Areas are drawn in order.
	Areas     []Area
	Contours  []Contour
	Soundings []Sounding
}

// Area is a polygon with one cover. For water, MinM and MaxM bound the depth and may be infinite.
type Area struct {
	Polygon    orb.Polygon
	Bound      orb.Bound
	Cover      Cover
	MinM, MaxM float32
}

// Contour is a line of constant depth.
type Contour struct {
	Line   orb.LineString
	Bound  orb.Bound
	DepthM float32
}

// Sounding is a measured depth.
type Sounding struct {
	Point  orb.Point
	DepthM float32
}

// drawChart assigns to owner the unowned pixels that chart covers, and records its depth data in them.
// It returns the number of pixels assigned.
func (g *Grid) drawChart(chart *Chart, owner uint16, maxZoom uint8) int {
	ownedCount := 0
	for _, polygon := range chart.Coverage {
		g.fillPolygon(polygon, func(pixel *Pixel) {
			if pixel.Owner == 0 {
				pixel.Owner, pixel.Cover, pixel.maxZoom = owner, Water, maxZoom
				ownedCount++
			}
		})
	}
	if ownedCount == 0 {
		return 0
	}
	bound := getWorldBound(g.Tile)
	for _, area := range chart.Areas {
		if area.Bound.Intersects(bound) {
			g.drawArea(area, owner)
		}
	}
	for _, contour := range chart.Contours {
		if contour.Bound.Intersects(bound) {
			g.drawContour(contour, owner)
		}
	}
	for _, sounding := range chart.Soundings {
		x, y := g.ToGrid(sounding.Point)
		if pixel := g.addSample(x, y, sounding.DepthM, soundingWeight, owner); pixel != nil {
			pixel.SoundingM = min(pixel.SoundingM, sounding.DepthM)
		}
	}
	return ownedCount
}

func (g *Grid) drawArea(area Area, owner uint16) {
	minM, maxM := area.MinM, area.MaxM
	if area.Cover == Land {
		minM, maxM = landDepthM, landDepthM
	}
	g.fillPolygon(area.Polygon, func(pixel *Pixel) {
		if pixel.Owner == owner {
			pixel.Cover, pixel.ChartedMinM, pixel.minM, pixel.maxM = area.Cover, minM, minM, maxM
		}
	})
}

// drawContour adds samples along contour, at most one pixel apart and weighted by length.
func (g *Grid) drawContour(contour Contour, owner uint16) {
	for index := 1; index < len(contour.Line); index++ {
		startX, startY := g.ToGrid(contour.Line[index-1])
		endX, endY := g.ToGrid(contour.Line[index])
		if max(startX, endX) < 0 || max(startY, endY) < 0 || min(startX, endX) > GridSize || min(startY, endY) > GridSize {
			continue
		}
		length := math.Hypot(endX-startX, endY-startY)
		stepCount := math.Ceil(length)
		for step := 0.5; step < stepCount; step++ {
			x, y := startX+(endX-startX)*step/stepCount, startY+(endY-startY)*step/stepCount
			g.addSample(x, y, contour.DepthM, float32(length/stepCount), owner)
		}
	}
}

// addSample records a known depth and returns its pixel, or nil if that is not water of owner.
// It records the difference from the parent's surface at the exact position, because the depth itself
// would be moved to the pixel's centre and leave steps along every contour.
func (g *Grid) addSample(x, y float64, depthM, weight float32, owner uint16) *Pixel {
	pixel := g.GetPixel(x, y)
	if pixel == nil || pixel.Owner != owner || !pixel.IsWater() {
		return nil
	}
	pixel.residualSumM += weight * (depthM - g.InterpolateDepthM(x, y))
	pixel.sampleWeight += weight
	return pixel
}

// fillPolygon calls visit for each pixel whose centre is inside polygon, by the even-odd rule.
func (g *Grid) fillPolygon(polygon orb.Polygon, visit func(*Pixel)) {
	// A crossing is row * rowStride + column, where column may equal GridSize.
	const rowStride = GridSize + 1
	var crossings []int
	toPixelIndex := func(coordinate float64) int { return int(math.Ceil(min(max(coordinate-0.5, 0), GridSize))) }
	bound := getWorldBound(g.Tile)
	north, south := bound.Min[1], bound.Max[1]
	for _, ring := range polygon {
		for index := 1; index < len(ring); index++ {
			start, end := ring[index-1], ring[index]
			if (start[1] < north && end[1] < north) || (start[1] > south && end[1] > south) {
				continue
			}
			if start[1] > end[1] {
				start, end = end, start
			}
			startX, startY := g.ToGrid(start)
			endX, endY := g.ToGrid(end)
			for row, endRow := toPixelIndex(startY), toPixelIndex(endY); row < endRow; row++ {
				x := startX + (endX-startX)*(float64(row)+0.5-startY)/(endY-startY)
				crossings = append(crossings, row*rowStride+toPixelIndex(x))
			}
		}
	}
	slices.Sort(crossings)
	for index := 1; index < len(crossings); index += 2 {
		row := crossings[index] / rowStride
		for pixelIndex := crossings[index-1] - row; pixelIndex < crossings[index]-row; pixelIndex++ {
			visit(&g.Pixels[pixelIndex])
		}
	}
}
