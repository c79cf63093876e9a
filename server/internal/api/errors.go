// Package api holds what the handlers share: the error shape, request decoding and pagination.
package api

import (
	"net/http"
	"time"
)

// Error is a refusal. It is sent as the response body, and Message is shown to the rider.
type Error struct {
	Status     int           `json:"-"`
	RetryAfter time.Duration `json:"-"`
	Code       string        `json:"code"`
	Message    string        `json:"message"`
	Field      string        `json:"field,omitempty"`
}

func (e *Error) Error() string {
	return e.Code
}

// Refusals that several resources use.
var (
	ErrUnauthorized = NewError(http.StatusUnauthorized, "unauthorized", "Your session has ended. Sign in again.")
	ErrNotFound     = NewError(http.StatusNotFound, "not_found", "This is no longer available.")
	ErrUnavailable  = NewError(http.StatusServiceUnavailable, "unavailable", "The server is unavailable right now. Try again in a moment.")
)

// NewError returns a refusal that concerns no single field.
func NewError(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NewFieldError returns a refusal that names the field at fault.
func NewFieldError(status int, code, field, message string) *Error {
	return &Error{Status: status, Code: code, Message: message, Field: field}
}

// NewInvalidError returns a 400 invalid_request refusal.
func NewInvalidError(field, message string) *Error {
	return NewFieldError(http.StatusBadRequest, "invalid_request", field, message)
}

// NewTooLargeError returns a 413 too_large refusal.
func NewTooLargeError(field, message string) *Error {
	return NewFieldError(http.StatusRequestEntityTooLarge, "too_large", field, message)
}
