package enc

import (
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"path"
	"slices"
	"strings"
)

// Read parses the base file and applies the update files. An error names the file at fault.
// A cell that an update cancels has edition 0 and no features.
func (f CellFiles) Read() (*Cell, error) {
	d := &dataset{vectors: map[recordName]*vectorRecord{}, features: map[recordName]*featureRecord{}}
	current, err := f.applyFile(d, f.BasePath)
	if err != nil {
		return nil, err
	}
	if d.parameters.scale == 0 {
		return nil, fmt.Errorf("%s: DSPM field is missing", f.BasePath)
	}
	name, lastPath := current.name, f.BasePath
	for _, updatePath := range f.UpdatePaths {
		number := getUpdateNumber(updatePath)
		if number <= current.update {
			continue // A reissued base file already contains this update.
		}
		if number != current.update+1 {
			stem := strings.TrimSuffix(updatePath, path.Ext(updatePath))
			return nil, fmt.Errorf("%s.%03d: update file is missing, but %s is present", stem, current.update+1, path.Base(updatePath))
		}
		next, err := f.applyFile(d, updatePath)
		if err != nil {
			return nil, err
		}
		if next.edition == 0 {
			return &Cell{Name: name, Scale: d.parameters.scale, Update: number, IssuedAt: next.issuedAt}, nil
		}
		if next.edition != current.edition || next.update != number {
			return nil, fmt.Errorf("%s: holds update %d of edition %d, expected update %d of edition %d",
				updatePath, next.update, next.edition, number, current.edition)
		}
		current, lastPath = next, updatePath
	}
	features, err := d.buildFeatures()
	if err != nil {
		return nil, fmt.Errorf("%s: %w", lastPath, err)
	}
	return &Cell{
		Name: name, Scale: d.parameters.scale, Edition: current.edition, Update: current.update,
		IssuedAt: current.issuedAt, Features: features,
	}, nil
}

func (f CellFiles) applyFile(d *dataset, filePath string) (identification, error) {
	content, err := fs.ReadFile(f.FileSystem, filePath)
	if err != nil {
		return identification{}, fmt.Errorf("%s: %w", filePath, err)
	}
	var header identification
	recordCount, featureCount := 0, 0
	err = visitRecords(content, func(fields record) (err error) {
		if recordCount++; recordCount == 1 {
			header, err = parseIdentification(fields)
			return err
		}
		if fields.findField("FRID") != nil {
			featureCount++
		}
		return d.applyRecord(fields)
	})
	switch {
	case err != nil:
	case recordCount == 0:
		err = errors.New("no data records")
	case featureCount < header.featureCount:
		err = fmt.Errorf("truncated after %d of %d features", featureCount, header.featureCount)
	}
	if err != nil {
		return identification{}, fmt.Errorf("%s: %w", filePath, err)
	}
	return header, nil
}

func (d *dataset) buildFeatures() ([]Feature, error) {
	features := make([]Feature, 0, len(d.features))
	for _, name := range slices.Sorted(maps.Keys(d.features)) {
		source := d.features[name]
		class, isUsed := classAcronyms[source.classCode]
		if !isUsed {
			continue
		}
		attributes, err := source.decodeAttributes()
		feature := Feature{Class: class, Attributes: attributes}
		if err == nil {
			err = d.buildGeometry(source, &feature)
		}
		if err == nil && feature.Geometry != nil {
			err = checkBounds(feature.Geometry.Bound())
		}
		if err != nil {
			return nil, fmt.Errorf("%s feature %s: %w", class, name, err)
		}
		features = append(features, feature)
	}
	return features, nil
}
