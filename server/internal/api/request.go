package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
)

// UnreadableMessage is the text for input that only a faulty or outdated client sends.
const UnreadableMessage = "The server could not read this request. Update the app and try again."

// DecodeBody decodes the JSON body into target and refuses unknown fields.
func DecodeBody(c *fiber.Ctx, target any) error {
	// BodyRaw ignores Content-Encoding, so a compressed body cannot expand past the size limit.
	decoder := newStrictDecoder(c.BodyRaw())
	if err := decoder.Decode(target); err != nil {
		return translateDecodeError(err, "")
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return NewInvalidError("", UnreadableMessage)
	}
	return nil
}

// DecodeList decodes the JSON array of field. It returns tooLarge on reaching item
// maxCount + 1, without allocating the rest.
func DecodeList[T any](data json.RawMessage, field string, maxCount int, tooLarge error) ([]T, error) {
	decoder := newStrictDecoder(data)
	if token, err := decoder.Token(); err != nil || token != json.Delim('[') {
		return nil, NewInvalidError(field, UnreadableMessage)
	}
	items := []T{}
	for decoder.More() {
		if len(items) == maxCount {
			return nil, tooLarge
		}
		var item T
		if err := decoder.Decode(&item); err != nil {
			return nil, translateDecodeError(err, fmt.Sprintf("%s[%d]", field, len(items)))
		}
		items = append(items, item)
	}
	return items, nil
}

// ParsePathID returns the :id parameter. A malformed id identifies nothing, so it gives ErrNotFound.
func ParsePathID(c *fiber.Ctx) (uuid.UUID, error) {
	id, err := uuid.Parse(c.Params("id"))
	if err != nil {
		return uuid.Nil, ErrNotFound
	}
	return id, nil
}

// ParseFieldID parses the UUID in a body field.
func ParseFieldID(value, field string) (uuid.UUID, error) {
	id, err := uuid.Parse(value)
	if err != nil || id == uuid.Nil {
		return uuid.Nil, NewInvalidError(field, UnreadableMessage)
	}
	return id, nil
}

func newStrictDecoder(data []byte) *json.Decoder {
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.DisallowUnknownFields()
	return decoder
}

func translateDecodeError(err error, field string) error {
	if refusal, isRefusal := errors.AsType[*Error](err); isRefusal {
		return refusal
	}
	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError {
		field = strings.Trim(field+"."+typeError.Field, ".")
	}
	return NewInvalidError(field, UnreadableMessage)
}
