package vectortile

import (
	"encoding/binary"
	"fmt"
	"maps"
	"slices"

	mvt "github.com/paulmach/orb/encoding/mvt/vectortile"
	"github.com/paulmach/orb/maptile"
)

// Encode returns the uncompressed tile of features, which Clip has cut to it. It omits features above their MinZoom,
// and joins the lines or polygons of a layer that have equal properties. Equal input gives equal bytes.
func Encode(tile maptile.Tile, features []Feature, toleranceUnits float64) ([]byte, error) {
	tileGrid := newGrid(tile)
	layers := map[string]*layerEncoder{}
	for _, feature := range features {
		if feature.MinZoom > int(tile.Z) {
			continue
		}
		paths := tileGrid.quantizeFeature(feature, toleranceUnits)
		if len(paths) == 0 {
			continue
		}
		if layers[feature.Layer] == nil {
			layers[feature.Layer] = &layerEncoder{keyIndexes: map[string]uint32{}, valueIndexes: map[any]uint32{}, groupIndexes: map[string]int{}}
		}
		layers[feature.Layer].addFeature(feature, paths)
	}
	var message mvt.Tile
	for _, name := range slices.Sorted(maps.Keys(layers)) {
		layer, err := layers[name].buildLayer(name)
		if err != nil {
			return nil, err
		}
		message.Layers = append(message.Layers, layer)
	}
	return message.Marshal()
}

type layerEncoder struct {
	keys         []string
	values       []any
	keyIndexes   map[string]uint32
	valueIndexes map[any]uint32
	groups       []featureGroup
	groupIndexes map[string]int
}

// featureGroup becomes one MVT feature.
type featureGroup struct {
	geometryType mvt.Tile_GeomType
	tags         []uint32
	paths        [][]gridPoint
}

func internValue[T comparable](values *[]T, indexes map[T]uint32, value T) uint32 {
	index, isKnown := indexes[value]
	if !isKnown {
		index = uint32(len(*values))
		indexes[value], *values = index, append(*values, value)
	}
	return index
}

func (l *layerEncoder) addFeature(feature Feature, paths [][]gridPoint) {
	group := featureGroup{geometryType: feature.geometryType, paths: paths}
	for _, key := range slices.Sorted(maps.Keys(feature.Properties)) {
		group.tags = append(group.tags, internValue(&l.keys, l.keyIndexes, key), internValue(&l.values, l.valueIndexes, feature.Properties[key]))
	}
	if group.geometryType != mvt.Tile_POINT {
		groupKey := []byte{byte(group.geometryType)}
		for _, tag := range group.tags {
			groupKey = binary.AppendUvarint(groupKey, uint64(tag))
		}
		if index, isKnown := l.groupIndexes[string(groupKey)]; isKnown {
			l.groups[index].paths = append(l.groups[index].paths, paths...)
			return
		}
		l.groupIndexes[string(groupKey)] = len(l.groups)
	}
	l.groups = append(l.groups, group)
}

func (l *layerEncoder) buildLayer(name string) (*mvt.Tile_Layer, error) {
	layer := &mvt.Tile_Layer{Version: new(uint32(2)), Name: &name, Extent: new(uint32(extent)), Keys: l.keys}
	for _, value := range l.values {
		encoded, err := encodeValue(value)
		if err != nil {
			return nil, fmt.Errorf("layer %s: %w", name, err)
		}
		layer.Values = append(layer.Values, encoded)
	}
	for _, group := range l.groups {
		layer.Features = append(layer.Features, &mvt.Tile_Feature{
			Type: &group.geometryType, Tags: group.tags, Geometry: encodeCommands(group.geometryType, group.paths),
		})
	}
	return layer, nil
}

func encodeValue(value any) (*mvt.Tile_Value, error) {
	switch typed := value.(type) {
	case string:
		return &mvt.Tile_Value{StringValue: &typed}, nil
	case bool:
		return &mvt.Tile_Value{BoolValue: &typed}, nil
	case int:
		return &mvt.Tile_Value{SintValue: new(int64(typed))}, nil
	case float64:
		return &mvt.Tile_Value{DoubleValue: &typed}, nil
	}
	return nil, fmt.Errorf("property value %v has unsupported type %T", value, value)
}

func decodeValue(value *mvt.Tile_Value) any {
	switch {
	case value.BoolValue != nil:
		return *value.BoolValue
	case value.SintValue != nil:
		return int(*value.SintValue)
	case value.DoubleValue != nil:
		return *value.DoubleValue
	}
	return value.GetStringValue()
}

// Decode returns the features of an uncompressed tile that Encode wrote.
func Decode(tile maptile.Tile, content []byte) ([]Feature, error) {
	var message mvt.Tile
	if err := message.Unmarshal(content); err != nil {
		return nil, err
	}
	tileGrid := newGrid(tile)
	var features []Feature
	for _, layer := range message.Layers {
		for _, source := range layer.Features {
			attributes := &Attributes{Layer: layer.GetName(), Properties: make(Properties, len(source.Tags)/2)}
			for tag := range slices.Chunk(source.Tags, 2) {
				if len(tag) < 2 || int(tag[0]) >= len(layer.Keys) || int(tag[1]) >= len(layer.Values) {
					return nil, fmt.Errorf("layer %s has an invalid tag", attributes.Layer)
				}
				attributes.Properties[layer.Keys[tag[0]]] = decodeValue(layer.Values[tag[1]])
			}
			paths, err := decodeCommands(source.Geometry)
			if err != nil {
				return nil, fmt.Errorf("layer %s: %w", attributes.Layer, err)
			}
			features = append(features, tileGrid.buildFeatures(attributes, source.GetType(), paths)...)
		}
	}
	return features, nil
}
