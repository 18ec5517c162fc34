package traffic

import (
	"encoding/json"
	"fmt"
	"math"
)

type position struct{ lat, lon float64 }

// view is the box that a client shows. west exceeds east when it crosses longitude 180.
type view struct{ west, south, east, north float64 }

// parseView reads a TrafficView message.
func parseView(message []byte) (view, error) {
	var body struct {
		Bounds []float64 `json:"bounds"`
	}
	if err := json.Unmarshal(message, &body); err != nil {
		return view{}, fmt.Errorf("decode view: %w", err)
	}
	if len(body.Bounds) != 4 {
		return view{}, fmt.Errorf("bounds has %d values, expected 4", len(body.Bounds))
	}
	v := view{west: body.Bounds[0], south: body.Bounds[1], east: body.Bounds[2], north: body.Bounds[3]}
	if math.Abs(v.west) > 180 || math.Abs(v.east) > 180 || v.south < -90 || v.north > 90 || v.south > v.north {
		return view{}, fmt.Errorf("bounds %v is out of range", body.Bounds)
	}
	return v, nil
}

func (v *view) containsPosition(p position) bool {
	if p.lat < v.south || p.lat > v.north {
		return false
	}
	if v.west <= v.east {
		return p.lon >= v.west && p.lon <= v.east
	}
	return p.lon >= v.west || p.lon <= v.east
}
