package structure

import (
	"fmt"
	"math"

	"github.com/paulmach/orb/maptile"

	"leadline/server/internal/relief/surface"
)

const (
	// DetailedZoom is the zoom at which structure is found on harbour charts. Coarser charts use their last zoom.
	DetailedZoom maptile.Zoom = 13
	// minShapeZoom is the first zoom whose pixels are small enough for a hump or hole to be a fishing spot.
	minShapeZoom maptile.Zoom = 11

	leastDepthRadiusM = 50
	bottomRadiusM     = 250
	placeRadiusM      = 2500
	// siteRadiusM is how far outside its charted outline the top of a named ledge may lie.
	siteRadiusM = 50
)

// finder examines the pixels that one chart owns in one grid. Positions are in grid coordinates.
type finder struct {
	grid       *surface.Grid
	owner      uint16
	landmarks  *Landmarks
	pixelSizeM float64
	found      []Structure
}

// Find returns the structure in the tile of grid where the chart grid.Sources[sourceIndex] is shown.
// Pass the result for all tiles to Rank.
func Find(grid *surface.Grid, sourceIndex int, landmarks *Landmarks) []Structure {
	f := &finder{grid: grid, owner: uint16(sourceIndex + 1), landmarks: landmarks, pixelSizeM: grid.PixelSizeM()}
	for _, site := range landmarks.Sites {
		f.measureSite(site)
	}
	if grid.Tile.Z < minShapeZoom {
		return f.found
	}
	for y := surface.Margin + 0.5; y < surface.Margin+surface.TileSize; y++ {
		for x := surface.Margin + 0.5; x < surface.Margin+surface.TileSize; x++ {
			pixel := grid.GetPixel(x, y)
			if pixel.Owner != f.owner || pixel.Cover != surface.Water {
				continue
			}
			if pixel.IsSounded() {
				f.detectExtremum(x, y, Hump)
				f.detectExtremum(x, y, Hole)
			}
			if grid.Tile.Z == DetailedZoom {
				f.detectDropOff(x, y)
			}
		}
	}
	return f.found
}

func (f *finder) measureSite(site Landmark) {
	x, y := f.grid.ToGrid(surface.Project(site.Bound.Center()))
	if !surface.IsInTile(x, y) || f.grid.GetPixel(x, y).Owner != f.owner {
		return
	}
	found := Structure{Kind: site.Kind, Name: site.Name, DepthM: site.DepthM}
	if site.Kind == Wreck || site.Kind == Reef {
		if !f.grid.GetPixel(x, y).IsWater() {
			return
		}
		found.SurroundingDepthM = float64(f.grid.InterpolateDepthM(x, y))
		if site.DepthM != nil {
			found.SurroundingDepthM = max(found.SurroundingDepthM, *site.DepthM)
		}
		f.add(found, x, y)
		return
	}
	topX, topY, top := f.findTop(site, x, y)
	if top == nil {
		return
	}
	found.DepthM, found.IsInterpolated = new(float64(getShallowestM(top))), !top.IsSounded()
	if site.DepthM != nil && *site.DepthM <= *found.DepthM {
		found.DepthM, found.IsInterpolated = site.DepthM, false
	}
	found.SurroundingDepthM = *found.DepthM + getMedian(f.measureChangesM(topX, topY, *found.DepthM, deeper))
	f.add(found, topX, topY)
}

// findTop returns the shallowest water pixel of site, whose centre is at centreX, centreY.
// It prefers a sounding to a slightly shallower interpolated depth.
func (f *finder) findTop(site Landmark, centreX, centreY float64) (topX, topY float64, top *surface.Pixel) {
	const searchRadius, soundingPreferenceM = 14, 1
	topM := float32(math.Inf(1))
	f.visitDisc(centreX, centreY, searchRadius, func(x, y float64, pixel *surface.Pixel) {
		depthM := pixel.DepthM
		if pixel.IsSounded() {
			depthM = pixel.SoundingM - soundingPreferenceM
		}
		radiusM := max(siteRadiusM, f.pixelSizeM)
		if pixel.IsWater() && depthM < topM && site.measureDistanceM(f.grid.ToLonLat(x, y), radiusM) <= radiusM {
			topX, topY, top, topM = x, y, pixel, depthM
		}
	})
	return topX, topY, top
}

func getShallowestM(pixel *surface.Pixel) float32 {
	if pixel.IsSounded() {
		return pixel.SoundingM
	}
	return pixel.DepthM
}

// visitDisc calls visit with the centre of each pixel within radius pixels of the one at centreX, centreY.
func (f *finder) visitDisc(centreX, centreY, radius float64, visit func(x, y float64, pixel *surface.Pixel)) {
	for offsetY := -radius; offsetY <= radius; offsetY++ {
		for offsetX := -radius; offsetX <= radius; offsetX++ {
			x, y := math.Floor(centreX)+0.5+offsetX, math.Floor(centreY)+0.5+offsetY
			if pixel := f.grid.GetPixel(x, y); pixel != nil && offsetX*offsetX+offsetY*offsetY <= radius*(radius+1) {
				visit(x, y, pixel)
			}
		}
	}
}

// add completes found, which is at x, y, and appends it to the result.
func (f *finder) add(found Structure, x, y float64) {
	point := f.grid.ToLonLat(x, y)
	found.Lon, found.Lat = roundTo(point.Lon(), 1e6), roundTo(point.Lat(), 1e6)
	found.ID = fmt.Sprintf("%s:%.5f,%.5f", found.Kind, found.Lat, found.Lon)
	found.SurroundingDepthM = roundTo(found.SurroundingDepthM, 10)
	if found.DepthM != nil {
		found.DepthM = new(floorToDecimeter(*found.DepthM))
	}
	found.LeastDepthM = f.findLeastDepthM(found, x, y)
	if bottom, isFound := findNearest(f.landmarks.Bottoms, point, bottomRadiusM); isFound {
		found.Bottom = bottom.Name
	}
	if place, isFound := findNearest(f.landmarks.Places, point, placeRadiusM); isFound && found.Name == "" {
		found.NearName = place.Name
	}
	found.Score = computeScore(found)
	f.found = append(f.found, found)
}

// findLeastDepthM returns the least depth that the chart allows around x, y, or nil if that is unknown.
func (f *finder) findLeastDepthM(found Structure, x, y float64) *float64 {
	leastM := math.Inf(1)
	if found.DepthM != nil {
		leastM = *found.DepthM
	}
	f.visitDisc(x, y, math.Round(leastDepthRadiusM/f.pixelSizeM), func(_, _ float64, pixel *surface.Pixel) {
		leastM = min(leastM, float64(pixel.ChartedMinM), float64(pixel.SoundingM))
	})
	for _, hazard := range f.landmarks.Hazards {
		if hazard.measureDistanceM(found.Point(), leastDepthRadiusM) > leastDepthRadiusM {
			continue
		}
		if hazard.DepthM == nil {
			return nil
		}
		leastM = min(leastM, *hazard.DepthM)
	}
	if math.IsInf(leastM, 0) {
		return nil
	}
	return new(floorToDecimeter(leastM))
}

// floorToDecimeter rounds towards the shallow side, ignoring the error of a value that was stored as float32.
func floorToDecimeter(depthM float64) float64 { return math.Floor(depthM*10+0.001) / 10 }
