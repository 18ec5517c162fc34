// Package apperror defines the failures that a client may be told about.
// The api package maps each Kind to an HTTP status; any other error is a 500.
package apperror

import "fmt"

// Kind classifies a failure.
type Kind int

// The kinds of failure.
const (
	Invalid Kind = iota + 1
	Unauthenticated
	PremiumRequired
	Forbidden
	NotFound
	Conflict
	TooLarge
	Unprocessable
	RateLimited
	Unavailable
)

// Error is a failure with a stable Code. Field is set when one input is at fault.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	Field   string
}

func (e *Error) Error() string { return e.Message }

// New returns an Error with a formatted message.
func New(kind Kind, code, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewInvalidField returns an Invalid error whose message starts with field.
func NewInvalidField(field, format string, arguments ...any) *Error {
	message := field + ": " + fmt.Sprintf(format, arguments...)
	return &Error{Kind: Invalid, Code: "invalid_input", Message: message, Field: field}
}
