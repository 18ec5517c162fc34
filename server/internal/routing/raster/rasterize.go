package raster

import (
	"sync"

	"leadline/server/internal/routing/vector"
)

// layerBitmaps holds one layer, by pixel centre except for outlines.
type layerBitmaps struct {
	coverage, water, obstacles, outlines bitmap
}

type rasterizer struct {
	layer                            layerBitmaps
	covered, touched, seams, scratch bitmap
}

var rasterizerPool = sync.Pool{New: func() any { return new(rasterizer) }}

// rasterize returns the pixels that lie entirely in safe water: those with a safe point and no boundary.
func rasterize(tile *vector.Tile, limits vector.Limits) *bitmap {
	r := rasterizerPool.Get().(*rasterizer)
	defer rasterizerPool.Put(r)
	r.covered, r.touched, r.seams = bitmap{}, bitmap{}, bitmap{}

	safe := new(bitmap)
	for _, layer := range tile.Layers {
		r.drawLayer(layer, limits)
		r.mergeLayer(safe)
	}
	for _, seam := range tile.Seams {
		if seam.DepthM < limits.SafetyM {
			r.touched.drawLine(seam.From, seam.To)
		} else {
			r.seams.drawLine(seam.From, seam.To)
		}
	}
	for y := range safe {
		for index := range safe[y] {
			safe[y][index] = (safe[y][index] | r.seams[y][index]) &^ r.touched[y][index]
		}
	}
	return safe
}

func (r *rasterizer) drawLayer(layer vector.Layer, limits vector.Limits) {
	r.layer = layerBitmaps{}
	for index := range layer.Shapes {
		switch shape := &layer.Shapes[index]; {
		case limits.IsObstacle(shape):
			r.layer.obstacles.fillShape(shape, &r.scratch)
			r.layer.outlines.drawOutline(shape)
		case shape.Kind == vector.KindCoverage:
			r.layer.coverage.fillShape(shape, &r.scratch)
		case shape.Kind == vector.KindWater:
			r.layer.water.fillShape(shape, &r.scratch)
		}
	}
}

// mergeLayer adds the drawn layer where no earlier layer has coverage. Its outlines also count beside those pixels.
func (r *rasterizer) mergeLayer(safe *bitmap) {
	owned := &r.layer.coverage
	for y := range safe {
		for index := range safe[y] {
			owned[y][index] &^= r.covered[y][index]
			r.covered[y][index] |= owned[y][index]
			safe[y][index] |= owned[y][index] & r.layer.water[y][index] &^ r.layer.obstacles[y][index]
		}
	}
	for y := range safe {
		for index, outlines := range &r.layer.outlines[y] {
			if outlines&^owned[y][index] != 0 {
				outlines &= owned.getNeighborhood(y, index)
			}
			r.touched[y][index] |= outlines
		}
	}
}
