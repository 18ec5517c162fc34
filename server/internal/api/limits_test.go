package api

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/require"
)

const testBudgetBytes = 8 << 20

// runUpload returns the result of a request of contentLength, whose handler calls during.
func runUpload(budget uploadBudget, contentLength int64, during func() error) error {
	request := httptest.NewRequest(http.MethodPost, "/", nil)
	request.ContentLength = contentLength
	handler := budget.reserve(testBudgetBytes)(func(*echo.Context) error { return during() })
	return handler(echo.New().NewContext(request, httptest.NewRecorder()))
}

func TestUploadBudget(t *testing.T) {
	budget := newUploadBudget(testBudgetBytes, 100*time.Millisecond)
	runTwoUploads := func(firstLength, secondLength int64) error {
		return runUpload(budget, firstLength, func() error { return runUpload(budget, secondLength, func() error { return nil }) })
	}

	t.Run("refuses an upload that does not fit", func(t *testing.T) {
		require.ErrorContains(t, runTwoUploads(5<<20, 4<<20), "retry later")
	})
	t.Run("counts a chunked body as the limit", func(t *testing.T) {
		require.ErrorContains(t, runTwoUploads(-1, 2<<20), "retry later")
	})
	t.Run("admits uploads that fit once the earlier ones have ended", func(t *testing.T) {
		require.NoError(t, runTwoUploads(4<<20, 4<<20))
	})
	t.Run("admits a small body when the budget is used up", func(t *testing.T) {
		require.NoError(t, runTwoUploads(testBudgetBytes, 1<<20))
	})
}
