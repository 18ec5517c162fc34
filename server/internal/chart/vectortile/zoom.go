package vectortile

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// GetScaleZoom returns the zoom at which a chart of 1:scale appears at its printed size, with 0.28 mm pixels.
func GetScaleZoom(scale int, latitudeDeg float64) float64 {
	const pixelM = 0.00028
	circumferenceM := 2 * math.Pi * orb.EarthRadius * math.Cos(latitudeDeg*math.Pi/180)
	return math.Log2(circumferenceM / (TileSizePx * pixelM * float64(scale)))
}

// GetSizeZoom returns the zoom at which the diagonal of bounds, given in longitude and latitude, measures sizePx.
func GetSizeZoom(bounds orb.Bound, sizePx float64) float64 {
	return math.Log2(sizePx / TileSizePx / planar.Distance(Project(bounds.Min), Project(bounds.Max)))
}
