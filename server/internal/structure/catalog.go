package structure

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"leadline/server/internal/chart/pack"
)

// catalogFileName carries the format version of the file.
const catalogFileName = "structures-v1.json"

// Catalog holds the structure, best first, and the named waters of one chart pack.
type Catalog struct {
	Structures []Structure `json:"structures"`
	Waters     []Water     `json:"waters"`
}

// AddToPack stores the catalog in the pack that builder is building.
func (c *Catalog) AddToPack(builder *pack.Builder) error {
	content, err := json.Marshal(c)
	if err != nil {
		return fmt.Errorf("encode %s: %w", catalogFileName, err)
	}
	return builder.AddFile(catalogFileName, content)
}

// LoadCatalog reads the catalog of source. It is empty if the pack has none.
func LoadCatalog(source *pack.Pack) (*Catalog, error) {
	catalog := &Catalog{}
	content, err := source.ReadFile(catalogFileName)
	if errors.Is(err, fs.ErrNotExist) {
		return catalog, nil
	}
	if err != nil {
		return nil, err
	}
	if err := json.Unmarshal(content, catalog); err != nil {
		return nil, fmt.Errorf("parse %s: %w", catalogFileName, err)
	}
	return catalog, nil
}

// Query selects structure. src/discover/filters.ts applies the same rules to offline data.
type Query struct {
	// Bound crosses longitude 180 when its west edge exceeds its east edge.
	Bound orb.Bound
	// Kinds is empty for every kind.
	Kinds                []Kind
	MinDepthM, MaxDepthM *float64
	Offset, Limit        int
}

// ListStructures returns one page of the structure that matches query, and the number of matches.
func (c *Catalog) ListStructures(query Query) (page []Structure, totalCount int) {
	page = []Structure{}
	for index := range c.Structures {
		if candidate := &c.Structures[index]; query.matches(candidate) {
			if totalCount >= query.Offset && len(page) < query.Limit {
				page = append(page, *candidate)
			}
			totalCount++
		}
	}
	return page, totalCount
}

func (q *Query) matches(candidate *Structure) bool {
	west, east := q.Bound.Left(), q.Bound.Right()
	containsLon := candidate.Lon >= west && candidate.Lon <= east
	if west > east {
		containsLon = candidate.Lon >= west || candidate.Lon <= east
	}
	if !containsLon || candidate.Lat < q.Bound.Bottom() || candidate.Lat > q.Bound.Top() {
		return false
	}
	minM, maxM := candidate.getDepthRangeM()
	return (len(q.Kinds) == 0 || slices.Contains(q.Kinds, candidate.Kind)) &&
		(q.MinDepthM == nil || maxM >= *q.MinDepthM) && (q.MaxDepthM == nil || minM <= *q.MaxDepthM)
}

// ListWaters returns up to limit waters, ordered by the distance of their centre from point.
func (c *Catalog) ListWaters(point orb.Point, limit int) []Water {
	waters := slices.Clone(c.Waters)
	slices.SortStableFunc(waters, func(a, b Water) int {
		return cmp.Compare(geo.Distance(a.Bound.Center(), point), geo.Distance(b.Bound.Center(), point))
	})
	return waters[:min(limit, len(waters))]
}
