package surface

import "slices"

const (
	// tension blends minimum curvature (0), which is smooth but overshoots, with a membrane (1), which has cusps.
	tension = 0.1
	// sweepCount is the number of relaxation passes at each zoom.
	sweepCount = 16
	// overRelaxation speeds up convergence; it must be below 2.
	overRelaxation = 1.5
	// colorCount is the number of pixel classes such that no two pixels of one class share a stencil.
	colorCount = 5
)

// inheritDepths sets every depth from parent by quadratic B-spline subdivision.
// renderer/relief/depthTile.ts enlarges tiles by the same rule.
func (g *Grid) inheritDepths(parent *Grid) {
	// A pixel lies a quarter of a parent pixel from the nearest one, towards a second one.
	findParents := func(index int, tileIndex uint32) (nearest, second int) {
		nearest = (Margin + int(tileIndex%2)*TileSize + index) / 2
		return nearest, nearest + 2*(index%2) - 1
	}
	firstColumn, _ := findParents(0, g.Tile.X)
	var blendedM [GridSize/2 + 2]float32
	for row := range GridSize {
		nearestRow, secondRow := findParents(row, g.Tile.Y)
		nearest, second := parent.Pixels[nearestRow*GridSize+firstColumn-1:], parent.Pixels[secondRow*GridSize+firstColumn-1:]
		for index := range blendedM {
			blendedM[index] = nearest[index].DepthM + (second[index].DepthM-nearest[index].DepthM)/4
		}
		pixels := g.Pixels[row*GridSize:][:GridSize]
		for column := range pixels {
			nearestM, secondM := blendedM[column/2+1], blendedM[column/2+2*(column%2)]
			pixels[column].DepthM = nearestM + (secondM-nearestM)/4
		}
	}
}

// applySamples fixes the depth of each pixel that has samples, and clamps the others to their charted range.
func (g *Grid) applySamples() {
	zoom := uint8(g.Tile.Z)
	for index := range g.Pixels {
		pixel := &g.Pixels[index]
		isFixed := true
		switch {
		case pixel.maxZoom < zoom:
			// The inherited depth stays, so that it matches an adjacent tile that the client enlarges.
		case pixel.sampleWeight > 0:
			pixel.DepthM = clamp(pixel.DepthM+pixel.residualSumM/pixel.sampleWeight, pixel.minM, pixel.maxM)
			if pixel.maxZoom == zoom {
				pixel.DepthM = min(pixel.DepthM, pixel.SoundingM)
			}
		default:
			pixel.DepthM, isFixed = clamp(pixel.DepthM, pixel.minM, pixel.maxM), false
		}
		if isFixed {
			pixel.minM, pixel.maxM = pixel.DepthM, pixel.DepthM
		}
	}
}

// relax moves the free pixels towards a spline in tension (Smith and Wessel, 1990) within their charted range.
func (g *Grid) relax() {
	const (
		divisor        = 20*(1-tension) + 4*tension
		adjacentWeight = overRelaxation * (8*(1-tension) + tension) / divisor
		diagonalWeight = overRelaxation * -2 * (1 - tension) / divisor
		distantWeight  = overRelaxation * -(1 - tension) / divisor
	)
	depthsM := make([]float32, pixelCount)
	for index := range g.Pixels {
		depthsM[index] = g.Pixels[index].DepthM
	}
	freePixels := g.listFreePixels()
	for range sweepCount {
		for _, free := range freePixels {
			const centre = 2 * GridSize
			stencil := (*[2*centre + 1]float32)(depthsM[free.index-centre:])
			adjacent := stencil[centre-1] + stencil[centre+1] + stencil[centre-GridSize] + stencil[centre+GridSize]
			diagonal := stencil[centre-GridSize-1] + stencil[centre-GridSize+1] + stencil[centre+GridSize-1] + stencil[centre+GridSize+1]
			distant := stencil[centre-2] + stencil[centre+2] + stencil[0] + stencil[2*centre]
			depthM := (1-overRelaxation)*stencil[centre] + adjacentWeight*adjacent + diagonalWeight*diagonal + distantWeight*distant
			stencil[centre] = clamp(depthM, free.minM, free.maxM)
		}
	}
	for index, depthM := range depthsM {
		g.Pixels[index].DepthM = depthM
	}
}

type freePixel struct {
	index      int32
	minM, maxM float32
}

// listFreePixels orders the pixels by a colour that depends on their world position alone,
// so that overlapping grids perform the same updates in the same order.
func (g *Grid) listFreePixels() []freePixel {
	var pixelsByColor [colorCount][]freePixel
	for color := range pixelsByColor {
		pixelsByColor[color] = make([]freePixel, 0, pixelCount/colorCount)
	}
	phase := int(g.Tile.X+2*g.Tile.Y) * TileSize
	for row := 2; row < GridSize-2; row++ {
		for column := 2; column < GridSize-2; column++ {
			index := row*GridSize + column
			if pixel := &g.Pixels[index]; pixel.minM < pixel.maxM {
				color := (phase + column + 2*row) % colorCount
				pixelsByColor[color] = append(pixelsByColor[color], freePixel{int32(index), pixel.minM, pixel.maxM})
			}
		}
	}
	return slices.Concat(pixelsByColor[:]...)
}

// clamp avoids the built-in min and max, whose NaN handling is slow in the inner loop.
func clamp(value, lower, upper float32) float32 {
	if value < lower {
		return lower
	}
	if value > upper {
		return upper
	}
	return value
}
