package enc

import (
	"fmt"
	"io/fs"
	"maps"
	"path"
	"regexp"
	"slices"
	"strings"
)

// CellFiles locates the base file of one cell and its update files.
type CellFiles struct {
	// Name is the base file's name without its extension.
	Name       string
	FileSystem fs.FS
	BasePath   string
	// UpdatePaths is ordered by update number.
	UpdatePaths []string
}

// FindCells lists the cells below the root of fileSystem, ordered by path. Hidden files are ignored.
func FindCells(fileSystem fs.FS) ([]CellFiles, error) {
	pathsByStem := map[string][]string{}
	var catalogPaths []string
	err := fs.WalkDir(fileSystem, ".", func(filePath string, entry fs.DirEntry, err error) error {
		switch {
		case err != nil || entry.IsDir() || strings.HasPrefix(entry.Name(), "."):
		case strings.EqualFold(entry.Name(), "CATALOG.031"):
			catalogPaths = append(catalogPaths, filePath)
		case getUpdateNumber(filePath) >= 0:
			stem := strings.TrimSuffix(filePath, path.Ext(filePath))
			pathsByStem[stem] = append(pathsByStem[stem], filePath)
		}
		return err
	})
	if err != nil {
		return nil, err
	}
	for _, catalogPath := range catalogPaths {
		if err := checkCatalog(fileSystem, catalogPath, pathsByStem); err != nil {
			return nil, err
		}
	}
	var cells []CellFiles
	for _, stem := range slices.Sorted(maps.Keys(pathsByStem)) {
		paths := pathsByStem[stem]
		if getUpdateNumber(paths[0]) != 0 {
			return nil, fmt.Errorf("%s.000: base file is missing, but %s is present", stem, path.Base(paths[0]))
		}
		cells = append(cells, CellFiles{Name: path.Base(stem), FileSystem: fileSystem, BasePath: paths[0], UpdatePaths: paths[1:]})
	}
	return cells, nil
}

// catalogEntryPattern matches the RCNM, RCID and FILE subfields of a catalogue record for a base or update file.
var catalogEntryPattern = regexp.MustCompile(`CD\d{10}([\w\\/]+)(\.\d{3})\x1f`)

// checkCatalog fails if a cell that is present lacks a file that the catalogue of its exchange set lists.
// Nothing else reveals that the last update is missing.
func checkCatalog(fileSystem fs.FS, catalogPath string, pathsByStem map[string][]string) error {
	content, err := fs.ReadFile(fileSystem, catalogPath)
	if err != nil {
		return fmt.Errorf("%s: %w", catalogPath, err)
	}
	for _, match := range catalogEntryPattern.FindAllStringSubmatch(string(content), -1) {
		stem := path.Join(path.Dir(catalogPath), strings.ReplaceAll(match[1], `\`, "/"))
		if paths := pathsByStem[stem]; paths != nil && !slices.Contains(paths, stem+match[2]) {
			return fmt.Errorf("%s: file is missing, but %s lists it", stem+match[2], path.Base(catalogPath))
		}
	}
	return nil
}

// getUpdateNumber returns the value of a three-digit extension, or -1.
func getUpdateNumber(filePath string) int {
	if extension := path.Ext(filePath); len(extension) == len(".000") {
		return parseDigits([]byte(extension[1:]))
	}
	return -1
}
