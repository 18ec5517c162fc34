package forecast

import (
	"cmp"
	"math"
	"slices"

	"leadline/server/internal/forecast/runfile"
	"leadline/server/internal/grib"
)

const (
	// MaxWaveSourceDistanceM is how far an inshore position may be from the sea node whose waves it takes.
	MaxWaveSourceDistanceM = 40_000

	metersPerDegree = 6_371_000 * math.Pi / 180
	// maxSearchColumns bounds the search for a sea node near the poles, where columns converge.
	maxSearchColumns = 16
	// edgeTolerance, in grid steps, keeps a position on the grid's edge inside it despite rounding.
	edgeTolerance = 1e-3
)

// readSurroundingNodes returns the corners of the cell around position with their bilinear weights, or none outside the grid.
func (s sampler) readSurroundingNodes(position Position) ([]weightedNode, error) {
	if s.run == nil {
		return nil, nil
	}
	grid := s.run.Grid
	x, y, isInside := locatePosition(grid, position)
	if !isInside {
		return nil, nil
	}
	var nodes []weightedNode
	for row := int(y); row <= int(math.Ceil(y)); row++ {
		for column := int(x); column <= int(math.Ceil(x)); column++ {
			node, err := s.readNode(column%grid.ColumnCount, row)
			if err != nil {
				return nil, err
			}
			nodes = append(nodes, weightedNode{node, (1 - math.Abs(x-float64(column))) * (1 - math.Abs(y-float64(row)))})
		}
	}
	return nodes, nil
}

// readSeaNodes returns the surrounding nodes when the nearest of them is at sea, with a distance of NaN.
// Otherwise it returns the nearest sea node within MaxWaveSourceDistanceM and its distance, or no node.
func (s sampler) readSeaNodes(position Position) (nodes []weightedNode, sourceDistanceM float64, err error) {
	nodes, err = s.readSurroundingNodes(position)
	if len(nodes) == 0 {
		return nil, math.NaN(), err
	}
	if nearest := slices.MaxFunc(nodes, func(a, b weightedNode) int { return cmp.Compare(a.weight, b.weight) }); s.isSeaNode(nearest.Node) {
		return nodes, math.NaN(), nil
	}
	for _, candidate := range listNearbyNodes(s.run.Grid, position) {
		node, err := s.readNode(candidate.column, candidate.row)
		if err != nil {
			return nil, math.NaN(), err
		}
		if s.isSeaNode(node) {
			return []weightedNode{{node, 1}}, candidate.distanceM, nil
		}
	}
	return nil, math.NaN(), nil
}

func (s sampler) isSeaNode(node runfile.Node) bool {
	return !math.IsNaN(node.GetValue(s.run.FindVariable(WaveHeight.Name), 0))
}

type nearbyNode struct {
	column, row int
	distanceM   float64
}

// listNearbyNodes returns the nodes within MaxWaveSourceDistanceM of position, nearest first.
func listNearbyNodes(grid grib.Grid, position Position) []nearbyNode {
	x, y, _ := locatePosition(grid, position)
	rowHeightM := math.Abs(grid.LatStepDeg) * metersPerDegree
	columnWidthM := grid.LonStepDeg * metersPerDegree * math.Cos(position.Lat*math.Pi/180)
	rowRadius, columnRadius := MaxWaveSourceDistanceM/rowHeightM, min(MaxWaveSourceDistanceM/columnWidthM, maxSearchColumns)
	firstColumn, lastColumn := int(math.Ceil(x-columnRadius)), int(x+columnRadius)
	if !isGlobalGrid(grid) {
		firstColumn, lastColumn = max(firstColumn, 0), min(lastColumn, grid.ColumnCount-1)
	}
	var nodes []nearbyNode
	for row := max(0, int(math.Ceil(y-rowRadius))); row <= min(grid.RowCount-1, int(y+rowRadius)); row++ {
		for column := firstColumn; column <= lastColumn; column++ {
			distanceM := math.Hypot((float64(column)-x)*columnWidthM, (float64(row)-y)*rowHeightM)
			if distanceM <= MaxWaveSourceDistanceM {
				nodes = append(nodes, nearbyNode{(column%grid.ColumnCount + grid.ColumnCount) % grid.ColumnCount, row, distanceM})
			}
		}
	}
	slices.SortStableFunc(nodes, func(a, b nearbyNode) int { return cmp.Compare(a.distanceM, b.distanceM) })
	return nodes
}

// locatePosition returns the fractional column and row of position. On a global grid, column ColumnCount is column 0.
func locatePosition(grid grib.Grid, position Position) (x, y float64, isInside bool) {
	maxX, maxY := float64(grid.ColumnCount-1), float64(grid.RowCount-1)
	if isGlobalGrid(grid) {
		maxX++
	}
	toleranceDeg := edgeTolerance * grid.LonStepDeg
	x = (math.Mod(position.Lon-grid.FirstLon+toleranceDeg+720, 360) - toleranceDeg) / grid.LonStepDeg
	y = (position.Lat - grid.FirstLat) / grid.LatStepDeg
	isInside = x <= maxX+edgeTolerance && y >= -edgeTolerance && y <= maxY+edgeTolerance
	return max(0, min(x, maxX)), max(0, min(y, maxY)), isInside
}

func isGlobalGrid(grid grib.Grid) bool {
	return math.Abs(float64(grid.ColumnCount)*grid.LonStepDeg-360) < grid.LonStepDeg/2
}
