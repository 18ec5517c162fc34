package forecast

import (
	"math"
	"slices"
	"time"

	"leadline/server/internal/forecast/runfile"
)

// sampler interpolates one run at fixed times. Without a run, every value is NaN.
type sampler struct {
	run *runfile.Reader
	// timeIndexes holds, for each requested time, its fractional index in the run's valid times, or NaN outside them.
	timeIndexes []float64
	// nodes holds those already read, by column and row, since nearby positions share them.
	nodes map[[2]int]runfile.Node
}

type weightedNode struct {
	runfile.Node
	weight float64
}

func newSampler(run *runfile.Reader, times []time.Time) sampler {
	timeIndexes := slices.Repeat([]float64{math.NaN()}, len(times))
	if run == nil {
		return sampler{timeIndexes: timeIndexes}
	}
	for index, requested := range times {
		next, isExact := slices.BinarySearchFunc(run.ValidTimes, requested, time.Time.Compare)
		if isExact {
			timeIndexes[index] = float64(next)
		} else if next > 0 && next < len(run.ValidTimes) {
			previousTime := run.ValidTimes[next-1]
			timeIndexes[index] = float64(next-1) + requested.Sub(previousTime).Seconds()/run.ValidTimes[next].Sub(previousTime).Seconds()
		}
	}
	return sampler{run: run, timeIndexes: timeIndexes, nodes: map[[2]int]runfile.Node{}}
}

func (s sampler) readNode(column, row int) (node runfile.Node, err error) {
	node, isRead := s.nodes[[2]int{column, row}]
	if isRead {
		return node, nil
	}
	if node, err = s.run.ReadNode(column, row); err == nil {
		s.nodes[[2]int{column, row}] = node
	}
	return node, err
}

func (s sampler) close() {
	if s.run != nil {
		// The file was only read, so a failed close loses nothing.
		_ = s.run.Close()
	}
}

// interpolate returns the variable at each requested time: weighted across nodes, and linear in time.
func (s sampler) interpolate(nodes []weightedNode, variable Variable) []float64 {
	values := slices.Repeat([]float64{math.NaN()}, len(s.timeIndexes))
	if len(nodes) == 0 {
		return values
	}
	variableIndex := s.run.FindVariable(variable.Name)
	if variableIndex < 0 {
		return values
	}
	stepValues := averageNodes(nodes, variableIndex, len(s.run.ValidTimes))
	for index, timeIndex := range s.timeIndexes {
		if math.IsNaN(timeIndex) {
			continue
		}
		previous := int(timeIndex)
		values[index] = stepValues[previous]
		if fraction := timeIndex - float64(previous); fraction > 0 {
			values[index] += fraction * (stepValues[previous+1] - stepValues[previous])
		}
	}
	return values
}

// averageNodes leaves masked nodes out, so that land never counts as a calm sea. A step is NaN when all are masked.
func averageNodes(nodes []weightedNode, variableIndex, stepCount int) []float64 {
	sums, totalWeights := make([]float64, stepCount), make([]float64, stepCount)
	for _, node := range nodes {
		node.AddWeighted(variableIndex, node.weight, sums, totalWeights)
	}
	for index := range sums {
		sums[index] /= totalWeights[index]
	}
	return sums
}
