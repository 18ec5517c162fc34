package vector

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"

	"leadline/server/internal/enc"
)

const (
	hazardRadiusM           = 10
	structureHalfWidthM     = 1
	nonDangerousWreckDepthM = 20.1
	// maxEdgeDegrees keeps a projected edge within a few centimetres of the charted one.
	maxEdgeDegrees = 0.01
)

// S-57 attribute codes.
const (
	coverageAvailable = 1
	nonDangerousWreck = 1
)

// openingBridgeCategories are the CATBRG values opening, swing, lifting, bascule and draw.
var openingBridgeCategories = []int{2, 3, 4, 5, 7}

// NewLayer projects the features of a cell that matter to routing.
func NewLayer(scale int, features []enc.Feature) Layer {
	layer := Layer{Scale: scale}
	for _, feature := range features {
		if template, radiusM, isRelevant := classifyFeature(feature); isRelevant {
			layer.addGeometry(template, feature.Geometry, radiusM)
		}
	}
	slices.SortStableFunc(layer.Shapes, func(a, b Shape) int { return cmp.Compare(a.Kind, b.Kind) })
	layer.openEdges = findOpenEdges(layer.Shapes)
	return layer
}

// classifyFeature returns a shape without geometry, and the radius by which to buffer a point or line (0 ignores it).
func classifyFeature(feature enc.Feature) (template Shape, radiusM float64, isRelevant bool) {
	attributes := feature.Attributes
	switch feature.Class {
	case "M_COVR":
		return Shape{Kind: KindCoverage}, 0, attributes.HasCode("CATCOV", coverageAvailable)
	case "DEPARE", "DRGARE":
		return Shape{Kind: KindWater, DepthM: getNumber(attributes, "DRVAL1", UnknownDepthM)}, 0, true
	case "UNSARE":
		return Shape{Kind: KindWater, DepthM: UnknownDepthM}, 0, true
	case "LNDARE", "SLCONS", "PONTON", "HULKES", "FLODOC", "PYLONS", "CAUSWY", "DAMCON":
		return Shape{Kind: KindLand}, structureHalfWidthM, true
	case "WRECKS", "OBSTRN", "UWTROC":
		defaultDepthM := float64(UnknownDepthM)
		if attributes.HasCode("CATWRK", nonDangerousWreck) {
			defaultDepthM = nonDangerousWreckDepthM
		}
		return Shape{Kind: KindHazard, DepthM: getNumber(attributes, "VALSOU", defaultDepthM)}, hazardRadiusM, true
	case "BRIDGE", "CBLOHD", "PIPOHD", "CONVYR":
		return Shape{Kind: KindSpan, Span: newSpan(feature)}, structureHalfWidthM, true
	}
	return Shape{}, 0, false
}

func newSpan(feature enc.Feature) *Span {
	attributes := feature.Attributes
	span := &Span{Name: attributes["OBJNAM"], IsCable: feature.Class == "CBLOHD", OpenClearanceM: getNumber(attributes, "VERCOP", 0)}
	span.IsOpening = attributes.HasCode("CATBRG", openingBridgeCategories...)
	// The least of the plain, closed and safe (from electrical discharge) clearances applies.
	for _, name := range []string{"VERCLR", "VERCCL", "VERCSA"} {
		if clearanceM := getNumber(attributes, name, 0); clearanceM > 0 && (span.ClearanceM == 0 || clearanceM < span.ClearanceM) {
			span.ClearanceM = clearanceM
		}
	}
	return span
}

func getNumber(attributes enc.Attributes, name string, defaultValue float64) float64 {
	if value, isKnown := attributes.GetFloat(name); isKnown {
		return value
	}
	return defaultValue
}

func (l *Layer) addGeometry(template Shape, geometry orb.Geometry, radiusM float64) {
	switch g := geometry.(type) {
	case orb.Point:
		template.isPoint = true
		l.addBuffer(template, Project(g), Project(g), radiusM)
	case orb.LineString:
		vertices := projectLine(g)
		for index := 1; index < len(vertices); index++ {
			l.addBuffer(template, vertices[index-1].Point(), vertices[index].Point(), radiusM)
		}
	case orb.Polygon:
		for _, ring := range g {
			if vertices := projectLine(ring); len(vertices) > 1 {
				template.Rings = append(template.Rings, vertices)
			}
		}
		l.addShape(template)
	case orb.MultiPoint:
		addGeometries(l, template, g, radiusM)
	case orb.MultiLineString:
		addGeometries(l, template, g, radiusM)
	case orb.MultiPolygon:
		addGeometries(l, template, g, radiusM)
	}
}

func addGeometries[G orb.Geometry](layer *Layer, template Shape, geometries []G, radiusM float64) {
	for _, geometry := range geometries {
		layer.addGeometry(template, geometry, radiusM)
	}
}

// addBuffer adds a convex polygon that contains every point within radiusM of the line.
func (l *Layer) addBuffer(template Shape, from, to Point, radiusM float64) {
	if radiusM == 0 {
		return
	}
	capVertexCount := 2
	if radiusM > structureHalfWidthM {
		capVertexCount = 6
	}
	angleStep := math.Pi / float64(capVertexCount)
	radius := radiusM/GetPixelSizeM(from.Y)/math.Cos(angleStep/2) + 1.0/unitsPerPixel
	angle := math.Atan2(to.Y-from.Y, to.X-from.X) - math.Pi/2 + angleStep/2
	ring := make([]Vertex, 0, 2*capVertexCount)
	for _, center := range []Point{to, from} {
		for range capVertexCount {
			sine, cosine := math.Sincos(angle)
			ring = append(ring, newVertex(center.Add(Point{cosine, sine}.Scale(radius))))
			angle += angleStep
		}
	}
	template.Rings = [][]Vertex{ring}
	l.addShape(template)
}

func (l *Layer) addShape(shape Shape) {
	if len(shape.Rings) > 0 {
		shape.Bound = getBound(shape.Rings...)
		l.Shapes = append(l.Shapes, shape)
	}
}

// projectLine subdivides long edges, which are straight in longitude and latitude but curved in Mercator.
func projectLine(line []orb.Point) []Vertex {
	vertices := make([]Vertex, 0, len(line))
	for index, to := range line {
		from := line[max(index-1, 0)]
		partCount := math.Ceil(max(math.Abs(to[0]-from[0]), math.Abs(to[1]-from[1])) / maxEdgeDegrees)
		for part := 1.0; part < partCount; part++ {
			// The weighted sum is symmetric, so both polygons of a shared edge get the same vertices.
			weight := partCount - part
			position := orb.Point{(from[0]*weight + to[0]*part) / partCount, (from[1]*weight + to[1]*part) / partCount}
			vertices = append(vertices, newVertex(Project(position)))
		}
		vertices = append(vertices, newVertex(Project(to)))
	}
	return slices.Compact(vertices)
}

// findOpenEdges returns the edges of the coverage, and those of depth areas that no other depth area or land shares.
func findOpenEdges(shapes []Shape) []edge {
	areaCounts := map[edge]int{}
	for _, shape := range shapes {
		if shape.Kind == KindWater || shape.Kind == KindLand {
			forEachEdge(shape, func(e edge) { areaCounts[e]++ })
		}
	}
	var openEdges []edge
	for _, shape := range shapes {
		if shape.Kind == KindWater || shape.Kind == KindCoverage {
			forEachEdge(shape, func(e edge) {
				if shape.Kind == KindCoverage || areaCounts[e] == 1 {
					openEdges = append(openEdges, e)
					delete(areaCounts, e)
				}
			})
		}
	}
	return openEdges
}

// forEachEdge visits each edge of shape with its vertices in a canonical order.
func forEachEdge(shape Shape, visit func(edge)) {
	for _, ring := range shape.Rings {
		previous := ring[len(ring)-1]
		for _, vertex := range ring {
			switch cmp.Or(cmp.Compare(previous.X, vertex.X), cmp.Compare(previous.Y, vertex.Y)) {
			case -1:
				visit(edge{previous, vertex})
			case 1:
				visit(edge{vertex, previous})
			}
			previous = vertex
		}
	}
}
