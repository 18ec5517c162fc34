package samplebay

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// Positions in this package are metres east and north of the centre of the chart.

// ellipse is a landform's outline. Its first radius points angleDeg anticlockwise from east.
type ellipse struct {
	center   orb.Point
	radiusXM float64
	radiusYM float64
	angleDeg float64
}

// getRelativeRadius returns 0 at the centre and 1 on the outline.
func (e ellipse) getRelativeRadius(position orb.Point) float64 {
	sine, cosine := math.Sincos(e.angleDeg * math.Pi / 180)
	x, y := position[0]-e.center[0], position[1]-e.center[1]
	return math.Hypot((x*cosine+y*sine)/e.radiusXM, (y*cosine-x*sine)/e.radiusYM)
}

// getDistanceM approximates the distance from the outline, which is negative inside.
func (e ellipse) getDistanceM(position orb.Point) float64 {
	radius := e.getRelativeRadius(position)
	if radius == 0 {
		return -min(e.radiusXM, e.radiusYM)
	}
	return planar.Distance(position, e.center) * (1 - 1/radius)
}

// landform is land whose shore drops by slope metres per metre.
type landform struct {
	ellipse
	slope float64
	name  string
}

var landforms = []landform{
	{ellipse{orb.Point{-2850, 900}, 1000, 2100, 0}, 0.014, "Sample Island"},
	{ellipse{orb.Point{-1400, 2600}, 2100, 650, 5}, 0.012, ""},
	{ellipse{orb.Point{650, 2250}, 420, 750, 20}, 0.04, ""},
	{ellipse{orb.Point{-2450, -1350}, 900, 380, -10}, 0.03, ""},
	{ellipse{orb.Point{-830, -1560}, 480, 300, -15}, 0.04, "Heron Island"},
	{ellipse{orb.Point{900, 650}, 360, 210, 35}, 0.035, "Gull Island"},
	{ellipse{orb.Point{1350, -1000}, 450, 230, -30}, 0.04, "Tern Island"},
	{ellipse{orb.Point{2150, -1500}, 150, 90, 20}, 0.05, "Little Tern"},
	{ellipse{orb.Point{1700, 1350}, 170, 110, 70}, 0.05, "Île Verte"},
}

// seabedForm draws the depth towards depthM at its centre.
type seabedForm struct {
	ellipse
	depthM float64
	name   string
}

var seabedForms = []seabedForm{
	{ellipse{orb.Point{-1150, 1400}, 900, 650, 20}, 1, "Clam Cove"},
	{ellipse{orb.Point{-1350, 50}, 800, 750, 0}, 1.6, ""},
	{ellipse{orb.Point{-100, 650}, 300, 160, 60}, 0.6, "Halfway Shoal"},
	{ellipse{orb.Point{350, -1850}, 460, 220, 25}, 1.6, "Striper Ledge"},
	{ellipse{orb.Point{2800, 450}, 560, 280, 70}, 3.2, "Cod Ledge"},
	{ellipse{orb.Point{300, -3000}, 950, 320, 10}, 4.8, "Bluefish Bank"},
	{ellipse{orb.Point{3200, -2500}, 300, 260, 0}, 11, ""},
	{ellipse{orb.Point{-100, -700}, 260, 220, 0}, 21, ""},
}

// channel is a straight cut with a least depth.
type channel struct {
	start, end orb.Point
	halfWidthM float64
	depthM     float64
}

var (
	dredgedChannel = channel{start: orb.Point{-1760, 100}, end: orb.Point{-700, -50}, halfWidthM: 55, depthM: 4.5}
	bridgeChannel  = channel{start: orb.Point{-1400, -950}, end: orb.Point{-1480, -2050}, halfWidthM: 45, depthM: 4.2}
)

// computeDepthM returns the depth at position. Land is below shoreDepthM.
func computeDepthM(position orb.Point) float64 {
	warped := orb.Point{
		position[0] + 150*computeNoise(position, 900, 0),
		position[1] + 150*computeNoise(position, 900, 50),
	}
	openDepthM := min(34, max(8, 12.5+0.003*(position[0]-position[1]))) * (1 + 0.3*computeNoise(position, 700, 100))
	// A soft minimum rounds the corners where two landforms meet.
	weightSum := 0.0
	for _, land := range landforms {
		weightSum += math.Exp(-land.slope * land.getDistanceM(warped))
	}
	shoreDropM := -math.Log(weightSum) + 1.7*computeNoise(position, 380, 150)
	depthM := shoreDepthM + openDepthM*math.Tanh(shoreDropM/openDepthM)
	for _, form := range seabedForms {
		radius := form.getRelativeRadius(warped)
		if form.depthM < depthM || depthM > 5 {
			depthM += (form.depthM - depthM) * math.Exp(-radius*radius)
		}
	}
	for _, cut := range []channel{dredgedChannel, bridgeChannel} {
		const bankSlope = 0.12
		bankDistanceM := max(0, planar.DistanceFromSegment(cut.start, cut.end, position)-cut.halfWidthM)
		depthM = max(depthM, cut.depthM+0.2-bankSlope*bankDistanceM)
	}
	return depthM
}

// computeNoise returns a smooth, repeatable value of about -1 to 1: a sum of waves from wavelengthM down.
func computeNoise(position orb.Point, wavelengthM, phase float64) float64 {
	const waveCount, goldenAngle = 10, 2.399963
	sum, amplitude, waveNumber := 0.0, 0.4, math.Pi/wavelengthM
	for range waveCount {
		phase += goldenAngle
		sine, cosine := math.Sincos(phase)
		sum += amplitude * math.Sin(waveNumber*(position[0]*cosine+position[1]*sine)+7*phase)
		amplitude, waveNumber = amplitude*0.8, waveNumber*1.3
	}
	return sum
}

// findShore returns the first position on land on the way from water to land.
func findShore(water, land orb.Point) orb.Point {
	const stepCount = 400
	for step := range stepCount {
		if position := interpolate(water, land, float64(step)/stepCount); computeDepthM(position) < shoreDepthM {
			return position
		}
	}
	return land
}

func interpolate(start, end orb.Point, fraction float64) orb.Point {
	return orb.Point{start[0] + fraction*(end[0]-start[0]), start[1] + fraction*(end[1]-start[1])}
}

// getOffsetPosition returns the position at fraction of the channel's length, leftM to the left of its centre line.
func (c channel) getOffsetPosition(fraction, leftM float64) orb.Point {
	center, ratio := interpolate(c.start, c.end, fraction), leftM/planar.Distance(c.start, c.end)
	return orb.Point{center[0] - ratio*(c.end[1]-c.start[1]), center[1] + ratio*(c.end[0]-c.start[0])}
}

func (c channel) getOutline() orb.Polygon {
	corner := c.getOffsetPosition(0, c.halfWidthM)
	return orb.Polygon{{
		corner, c.getOffsetPosition(1, c.halfWidthM), c.getOffsetPosition(1, -c.halfWidthM), c.getOffsetPosition(0, -c.halfWidthM), corner,
	}}
}
