package geotiff

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"math/cmplx"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/project"
)

// GeoTIFF keys and their values.
const (
	keyRasterType      = 1025
	keyGeographicCRS   = 2048
	keyProjectedCRS    = 3072
	rasterPixelIsPoint = 2
)

// georeference maps between longitude and latitude and pixel coordinates from the north-west corner.
type georeference struct {
	toModel, toLonLat orb.Projection
	origin, pixelSize orb.Point
}

func readGeoreference(d *directory) (georeference, error) {
	scale, tiepoint := d.numbers[tagPixelScale], d.numbers[tagTiepoint]
	if len(scale) < 2 || len(tiepoint) < 6 || !(scale[0] > 0 && scale[1] > 0) {
		return georeference{}, errors.New("no north-up georeference: ModelPixelScale or ModelTiepoint is missing")
	}
	column, row := tiepoint[0], tiepoint[1]
	if d.getGeoKey(keyRasterType) == rasterPixelIsPoint {
		column, row = column+0.5, row+0.5
	}
	g := georeference{
		origin:    orb.Point{tiepoint[3] - column*scale[0], tiepoint[4] + row*scale[1]},
		pixelSize: orb.Point{scale[0], scale[1]},
	}
	// NAD83 is treated as WGS 84; they differ by less than 2 m.
	switch code := cmp.Or(d.getGeoKey(keyProjectedCRS), d.getGeoKey(keyGeographicCRS)); {
	case code == 4326 || code == 4269:
		g.toModel = func(point orb.Point) orb.Point { return point }
		g.toLonLat = g.toModel
	case code == 3857:
		g.toModel, g.toLonLat = project.WGS84.ToMercator, project.Mercator.ToWGS84
	case (code >= 32601 && code <= 32660) || (code >= 26901 && code <= 26923):
		zone := utmZone(code % 100)
		g.toModel, g.toLonLat = zone.toModel, zone.toLonLat
	default:
		return g, fmt.Errorf("EPSG:%d is not supported; reproject with gdalwarp -t_srs EPSG:4326", code)
	}
	return g, nil
}

func (g georeference) toPixel(lonLat orb.Point) (x, y float64) {
	model := g.toModel(lonLat)
	return (model[0] - g.origin[0]) / g.pixelSize[0], (g.origin[1] - model[1]) / g.pixelSize[1]
}

func (g georeference) locatePixel(x, y float64) orb.Point {
	return g.toLonLat(orb.Point{g.origin[0] + x*g.pixelSize[0], g.origin[1] - y*g.pixelSize[1]})
}

// utmZone is a northern UTM zone. The conversions are Krüger's series to the second order, accurate to a decimetre.
type utmZone int

const (
	flattening      = 1 / 298.257223563
	thirdFlattening = flattening / (2 - flattening)
	squared         = thirdFlattening * thirdFlattening
	utmRadiusM      = 0.9996 * orb.EarthRadius / (1 + thirdFlattening) * (1 + squared/4)
	falseEastingM   = 500_000
	degree          = math.Pi / 180
)

func (z utmZone) getCentralMeridian() float64 { return float64(6*z - 183) }

func (z utmZone) toModel(lonLat orb.Point) orb.Point {
	eccentricity := math.Sqrt(flattening * (2 - flattening))
	sinLat := math.Sin(lonLat.Lat() * degree)
	isometricLat := math.Atanh(sinLat) - eccentricity*math.Atanh(eccentricity*sinLat)
	sphere := cmplx.Atan(cmplx.Sinh(complex(isometricLat, (lonLat.Lon()-z.getCentralMeridian())*degree)))
	plane := sphere + (thirdFlattening/2-2*squared/3)*cmplx.Sin(2*sphere) + 13*squared/48*cmplx.Sin(4*sphere)
	return orb.Point{falseEastingM + utmRadiusM*imag(plane), utmRadiusM * real(plane)}
}

func (z utmZone) toLonLat(model orb.Point) orb.Point {
	plane := complex(model[1]/utmRadiusM, (model[0]-falseEastingM)/utmRadiusM)
	sphere := plane - (thirdFlattening/2-2*squared/3)*cmplx.Sin(2*plane) - squared/48*cmplx.Sin(4*plane)
	conformalLat := math.Asin(math.Sin(real(sphere)) / math.Cosh(imag(sphere)))
	lat := conformalLat + (2*thirdFlattening-2*squared/3)*math.Sin(2*conformalLat) + 7*squared/3*math.Sin(4*conformalLat)
	return orb.Point{z.getCentralMeridian() + math.Atan2(math.Sinh(imag(sphere)), math.Cos(real(sphere)))/degree, lat / degree}
}
