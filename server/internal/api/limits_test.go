package api

import (
	"context"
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

// observedRecorder calls onWrite while the reply is being sent.
type observedRecorder struct {
	*httptest.ResponseRecorder
	onWrite func()
}

func (r observedRecorder) Write(content []byte) (int, error) {
	r.onWrite()
	return r.ResponseRecorder.Write(content)
}

func TestCPUQueueHoldsASlotWhileAReplyIsBuiltButNotWhileItIsSent(t *testing.T) {
	queue := newCPUQueue(1)
	runRequest := func(response http.ResponseWriter, whileBuilding func()) error {
		ctx, cancel := context.WithTimeout(t.Context(), 500*time.Millisecond)
		defer cancel()
		return queue(func(c *echo.Context) error {
			whileBuilding()
			return c.String(http.StatusOK, "reply")
		})(echo.New().NewContext(httptest.NewRequestWithContext(ctx, http.MethodGet, "/", nil), response))
	}
	var results []error
	runSecondRequest := func() { results = append(results, runRequest(httptest.NewRecorder(), func() {})) }
	response := observedRecorder{ResponseRecorder: httptest.NewRecorder(), onWrite: runSecondRequest}

	require.NoError(t, runRequest(response, runSecondRequest))

	require.Equal(t, []error{context.DeadlineExceeded, nil}, results)
	require.Equal(t, "reply", response.Body.String())
}
