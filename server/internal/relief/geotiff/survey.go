// Package geotiff reads a survey grid: a GeoTIFF whose first band is elevation in metres above chart datum.
package geotiff

import (
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"slices"
	"strconv"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

const (
	// MaxPixelCount limits the size of one file, which is held in memory at 4 bytes a pixel.
	MaxPixelCount = 100_000_000
	// maxMagnitudeM exceeds any real elevation. Larger values are fill values.
	maxMagnitudeM = 12_000
	// finestCellSizeM is the size below which adjacent pixels are merged, since the depth surface cannot show them.
	finestCellSizeM = 6
)

// Survey is a grid of depths.
type Survey struct {
	// Bound is in longitude and latitude.
	Bound orb.Bound
	// CellSizeM is the ground height of one cell.
	CellSizeM float64

	georeference  georeference
	width, height int
	// depthsM is row-major, with NaN for no data.
	depthsM []float32
}

// ReadSurvey reads the file at path.
func ReadSurvey(path string) (*Survey, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, fmt.Errorf("read survey: %w", err)
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return nil, fmt.Errorf("read survey: %w", err)
	}
	survey, err := decodeSurvey(io.NewSectionReader(file, 0, info.Size()))
	if err != nil {
		return nil, fmt.Errorf("read survey %s: %w", path, err)
	}
	return survey, nil
}

func decodeSurvey(file *io.SectionReader) (*Survey, error) {
	d, err := readDirectory(file)
	if err != nil {
		return nil, err
	}
	l, err := readLayout(d)
	if err != nil {
		return nil, err
	}
	s := &Survey{width: l.width, height: l.height}
	if s.georeference, err = readGeoreference(d); err != nil {
		return nil, err
	}
	if s.depthsM, err = l.readSamples(file); err != nil {
		return nil, err
	}
	noData := math.NaN()
	if text, hasNoData := d.texts[tagNoData]; hasNoData {
		if noData, err = strconv.ParseFloat(text, 64); err != nil {
			return nil, fmt.Errorf("parse GDAL_NODATA: %w", err)
		}
	}
	if !convertToDepths(s.depthsM, float32(noData)) {
		return nil, errors.New("no value is below 0; values must be elevations, negative under water")
	}
	s.measureExtent()
	if factor := int(finestCellSizeM / s.CellSizeM); factor > 1 {
		s.mergeCells(factor)
	}
	return s, nil
}

// convertToDepths negates elevations, replaces fill values by NaN, and reports whether any is under water.
func convertToDepths(samples []float32, noData float32) (hasWater bool) {
	for index, elevationM := range samples {
		if elevationM == noData || math.Abs(float64(elevationM)) > maxMagnitudeM {
			elevationM = float32(math.NaN())
		}
		samples[index] = -elevationM
		hasWater = hasWater || elevationM < 0
	}
	return hasWater
}

func (s *Survey) measureExtent() {
	var outline orb.MultiPoint
	for _, x := range []float64{0, 0.5, 1} {
		for _, y := range []float64{0, 0.5, 1} {
			outline = append(outline, s.georeference.locatePixel(x*float64(s.width), y*float64(s.height)))
		}
	}
	s.Bound = outline.Bound()
	s.CellSizeM = geo.Distance(s.georeference.locatePixel(0, 0), s.georeference.locatePixel(0, 1))
}

// mergeCells replaces each square of factor x factor cells by its shallowest depth, so that no pinnacle is lost.
func (s *Survey) mergeCells(factor int) {
	width, height := (s.width+factor-1)/factor, (s.height+factor-1)/factor
	mergedM := slices.Repeat([]float32{float32(math.NaN())}, width*height)
	for index, depthM := range s.depthsM {
		if target := &mergedM[index/s.width/factor*width+index%s.width/factor]; isNaN(*target) || depthM < *target {
			*target = depthM
		}
	}
	s.width, s.height, s.depthsM = width, height, mergedM
	s.CellSizeM *= float64(factor)
	s.georeference.pixelSize[0] *= float64(factor)
	s.georeference.pixelSize[1] *= float64(factor)
}

// GetDepthM returns the bilinear depth at lonLat, and whether the cell that contains it has data.
func (s *Survey) GetDepthM(lonLat orb.Point) (float32, bool) {
	x, y := s.georeference.toPixel(lonLat)
	if isNaN(s.getCellM(x, y)) {
		return 0, false
	}
	var sumM, weightSum float64
	for _, centreY := range []float64{math.Round(y) - 0.5, math.Round(y) + 0.5} {
		for _, centreX := range []float64{math.Round(x) - 0.5, math.Round(x) + 0.5} {
			if depthM := s.getCellM(centreX, centreY); !isNaN(depthM) {
				weight := (1 - math.Abs(x-centreX)) * (1 - math.Abs(y-centreY))
				sumM, weightSum = sumM+weight*float64(depthM), weightSum+weight
			}
		}
	}
	return float32(sumM / weightSum), true
}

func (s *Survey) getCellM(x, y float64) float32 {
	if !(x >= 0 && y >= 0 && x < float64(s.width) && y < float64(s.height)) {
		return float32(math.NaN())
	}
	return s.depthsM[int(y)*s.width+int(x)]
}

func isNaN(value float32) bool { return math.IsNaN(float64(value)) }

// GetSizeBytes returns the memory that the survey holds.
func (s *Survey) GetSizeBytes() int { return len(s.depthsM) * sampleSize }
