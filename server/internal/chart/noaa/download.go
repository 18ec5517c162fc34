// Package noaa downloads ENC exchange sets from NOAA's Office of Coast Survey.
package noaa

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/schollz/progressbar/v3"
)

const (
	responseTimeout = time.Minute
	// downloadTimeout allows for Alaska's archive on a slow connection.
	downloadTimeout = 2 * time.Hour
)

var (
	cellNamePattern  = regexp.MustCompile(`^US[1-6][A-Z0-9]{5}$`)
	stateCodePattern = regexp.MustCompile(`^[A-Z]{2}$`)
)

// ListArchiveNames returns NOAA's file names for cellNames and stateCodes, which may be in any letter case.
func ListArchiveNames(cellNames, stateCodes []string) ([]string, error) {
	var names []string
	for _, cellName := range cellNames {
		if cellName = strings.ToUpper(strings.TrimSpace(cellName)); !cellNamePattern.MatchString(cellName) {
			return nil, fmt.Errorf("%q is not a NOAA cell name, such as US5BOSCD", cellName)
		}
		names = append(names, cellName+".zip")
	}
	for _, stateCode := range stateCodes {
		if stateCode = strings.ToUpper(strings.TrimSpace(stateCode)); !stateCodePattern.MatchString(stateCode) {
			return nil, fmt.Errorf("%q is not a two-letter state code, such as MA", stateCode)
		}
		names = append(names, stateCode+"_ENCs.zip")
	}
	slices.Sort(names)
	return slices.Compact(names), nil
}

// Download saves the archives called archiveNames from baseURL in outputDirectory, and returns their paths.
func Download(ctx context.Context, baseURL string, archiveNames []string, outputDirectory string, progress io.Writer) ([]string, error) {
	client := &http.Client{
		Timeout:   downloadTimeout,
		Transport: &http.Transport{Proxy: http.ProxyFromEnvironment, ResponseHeaderTimeout: responseTimeout},
	}
	defer client.CloseIdleConnections()
	var paths []string
	for _, name := range archiveNames {
		address, err := url.JoinPath(baseURL, name)
		if err != nil {
			return nil, err
		}
		paths = append(paths, filepath.Join(outputDirectory, name))
		if err := downloadFile(ctx, client, address, paths[len(paths)-1], progress); err != nil {
			return nil, fmt.Errorf("download %s: %w", address, err)
		}
	}
	return paths, nil
}

func downloadFile(ctx context.Context, client *http.Client, address, outputPath string, progress io.Writer) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return err
	}
	response, err := client.Do(request)
	if err != nil {
		return errors.Unwrap(err)
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusNotFound {
		return errors.New("no such cell or state (HTTP 404); NOAA withdraws the cells that it replaces")
	}
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("HTTP %s", response.Status)
	}
	file, err := os.Create(outputPath)
	if err != nil {
		return err
	}
	bar := progressbar.NewOptions64(response.ContentLength,
		progressbar.OptionSetWriter(progress), progressbar.OptionSetDescription(filepath.Base(outputPath)),
		progressbar.OptionShowBytes(true), progressbar.OptionThrottle(time.Second), progressbar.OptionSetSpinnerChangeInterval(0))
	_, err = io.Copy(io.MultiWriter(file, bar), response.Body)
	fmt.Fprintln(progress)
	return errors.Join(err, file.Close())
}
