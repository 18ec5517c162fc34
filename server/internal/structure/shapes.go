package structure

import (
	"math"
	"slices"

	"leadline/server/internal/relief/surface"
)

const (
	rayCount = 16
	// rayLength is in pixels, and fits in a grid's margin.
	rayLength = 28
	// A hump or hole must differ from its surroundings by minReliefM and by minReliefFraction of their depth.
	minReliefM        = 1.8
	minReliefFraction = 0.15
	// In every direction, the depth must change by minClosureM and by minClosureFraction of the relief.
	minClosureM        = 0.9
	minClosureFraction = 0.25

	minDropM        = 3
	minDropFraction = 0.3
	// dropHalfWidth is half the distance in pixels over which a drop is measured.
	dropHalfWidth = 4
	// channelClearanceM is the distance from a ship channel within which a slope counts as its dredged edge.
	channelClearanceM = 120
)

// The directions of a change of depth.
const (
	deeper    = 1.0
	shallower = -1.0
)

// detectExtremum adds a Hump or Hole if the sounding at x, y is the top or bottom of one.
// Requiring a sounding excludes the shapes that interpolation alone produces.
func (f *finder) detectExtremum(x, y float64, kind Kind) {
	direction := deeper
	if kind == Hole {
		direction = shallower
	}
	pixel := f.grid.GetPixel(x, y)
	depthM := float64(pixel.SoundingM)
	if depthM-float64(pixel.DepthM) > minReliefM {
		// The sounding is deeper than its depth area allows, so the chart contradicts itself.
		return
	}
	for _, offset := range [][2]float64{{3, 0}, {0, 3}, {-3, 0}, {0, -3}} {
		if direction*(float64(f.grid.GetPixel(x+offset[0], y+offset[1]).DepthM)-depthM) < -minClosureM {
			return
		}
	}
	changesM := f.measureChangesM(x, y, depthM, direction)
	reliefM := getMedian(changesM)
	if kind == Hole {
		// Most rays from a hole end on a shore or a shoal; its rim is where they rise least.
		reliefM = slices.Sorted(slices.Values(changesM))[rayCount/4]
	}
	surroundingDepthM := depthM + direction*reliefM
	if depthM <= 0 || surroundingDepthM <= 0 || slices.Min(changesM) < max(minClosureM, minClosureFraction*reliefM) ||
		reliefM < max(minReliefM, minReliefFraction*surroundingDepthM) {
		return
	}
	if !f.isArtefact(x, y, 6) {
		f.add(Structure{Kind: kind, DepthM: &depthM, SurroundingDepthM: surroundingDepthM}, x, y)
	}
}

// measureChangesM returns, for each ray from x, y, the greatest change from depthM in direction.
// A ray ends where the water ends or the bottom passes depthM the other way.
func (f *finder) measureChangesM(x, y, depthM, direction float64) []float64 {
	changesM := make([]float64, rayCount)
	for rayIndex := range changesM {
		stepY, stepX := math.Sincos(2 * math.Pi * float64(rayIndex) / rayCount)
		for distance := 2.0; distance <= rayLength; distance++ {
			pixel := f.grid.GetPixel(x+stepX*distance, y+stepY*distance)
			if pixel == nil || !pixel.IsWater() {
				break
			}
			changeM := direction * (float64(pixel.DepthM) - depthM)
			if changeM < -minClosureM {
				break
			}
			changesM[rayIndex] = max(changesM[rayIndex], changeM)
		}
	}
	return changesM
}

// detectDropOff adds a DropOff if x, y is the steepest point of a step between two flatter areas.
func (f *finder) detectDropOff(x, y float64) {
	slopeX, slopeY := f.measureSlope(x, y)
	slope := math.Hypot(slopeX, slopeY)
	if slope < minDropM {
		return
	}
	for _, offset := range [][2]float64{{1, 0}, {0, 1}, {-1, 0}, {0, -1}} {
		if math.Hypot(f.measureSlope(x+offset[0], y+offset[1])) > slope {
			return
		}
	}
	sampleDepthM := func(halfWidths float64) float64 {
		distance := halfWidths * dropHalfWidth / slope
		return float64(f.grid.InterpolateDepthM(x+slopeX*distance, y+slopeY*distance))
	}
	shelfM, topM, footM, basinM := sampleDepthM(-3), sampleDepthM(-1), sampleDepthM(1), sampleDepthM(3)
	dropM := footM - topM
	isStep := math.Abs(topM-shelfM) < dropM/2 && math.Abs(basinM-footM) < dropM/2
	if !isStep || min(shelfM, topM) <= 0 || dropM < max(minDropM, minDropFraction*footM) || f.isArtefact(x, y, 3*dropHalfWidth) {
		return
	}
	widthM := math.Round(2 * dropHalfWidth * f.pixelSizeM)
	f.add(Structure{Kind: DropOff, DepthM: &topM, SurroundingDepthM: footM, WidthM: widthM, IsInterpolated: true}, x, y)
}

// measureSlope returns the change of depth in metres across 2 * dropHalfWidth pixels, eastwards and southwards.
func (f *finder) measureSlope(x, y float64) (slopeX, slopeY float64) {
	pixels, index := f.grid.Pixels, int(y)*surface.GridSize+int(x)
	const rowOffset = dropHalfWidth * surface.GridSize
	return float64(pixels[index+dropHalfWidth].DepthM - pixels[index-dropHalfWidth].DepthM),
		float64(pixels[index+rowOffset].DepthM - pixels[index-rowOffset].DepthM)
}

// isArtefact reports whether a shape at x, y may come from dredging, the shore or a border between charts
// within radius pixels.
func (f *finder) isArtefact(x, y, radius float64) bool {
	isNatural := true
	f.visitDisc(x, y, radius, func(_, _ float64, pixel *surface.Pixel) {
		isNatural = isNatural && pixel.Owner == f.owner && pixel.Cover == surface.Water
	})
	if !isNatural {
		return true
	}
	_, isBesideChannel := findNearest(f.landmarks.Channels, f.grid.ToLonLat(x, y), channelClearanceM)
	return isBesideChannel
}

func getMedian(values []float64) float64 { return slices.Sorted(slices.Values(values))[len(values)/2] }
