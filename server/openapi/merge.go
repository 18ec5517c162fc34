// Command merge joins the fragments in this directory into ../openapi.yaml.
package main

import (
	"fmt"
	"log"
	"os"
	"path/filepath"

	"go.yaml.in/yaml/v4"
)

//go:generate go run .
//go:generate go tool oapi-codegen -config oapi-codegen.yml ../openapi.yaml

const header = "# Code generated from openapi/*.yaml by `go generate ./openapi`. DO NOT EDIT.\n"

// mergeDepth is the number of mapping levels below each top-level key that fragments may share.
var mergeDepth = map[string]int{"paths": 1, "components": 2}

func main() {
	if err := writeSpecification("../openapi.yaml"); err != nil {
		log.Fatal(err)
	}
}

func writeSpecification(outputPath string) error {
	fragmentPaths, err := filepath.Glob("*.yaml")
	if err != nil {
		return err
	}
	merged := map[string]any{}
	for _, path := range fragmentPaths {
		content, err := os.ReadFile(path)
		if err != nil {
			return err
		}
		var fragment map[string]any
		if err := yaml.Unmarshal(content, &fragment); err != nil {
			return fmt.Errorf("parse %s: %w", path, err)
		}
		for key, value := range fragment {
			if err := mergeEntry(merged, key, value, mergeDepth[key]); err != nil {
				return fmt.Errorf("merge %s: %w", path, err)
			}
		}
	}
	content, err := yaml.Dump(merged, yaml.WithIndent(2))
	if err != nil {
		return err
	}
	return os.WriteFile(outputPath, append([]byte(header), content...), 0o644)
}

func mergeEntry(target map[string]any, key string, value any, depth int) error {
	existing, exists := target[key]
	if !exists {
		target[key] = value
		return nil
	}
	existingMap, existingIsMap := existing.(map[string]any)
	valueMap, valueIsMap := value.(map[string]any)
	if depth == 0 || !existingIsMap || !valueIsMap {
		return fmt.Errorf("key %q is defined twice", key)
	}
	for childKey, childValue := range valueMap {
		if err := mergeEntry(existingMap, childKey, childValue, depth-1); err != nil {
			return err
		}
	}
	return nil
}
