package sharedride

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"tornante.app/server/internal/api"
)

// A 24-hour ride has 86,400 points at 1 Hz, plus the extra points in its corners.
const (
	// MaxUploadBytes is the body limit of POST /shared-rides.
	MaxUploadBytes    = 16 << 20
	maxPointCount     = 300_000
	maxSectionCount   = 20_000
	maxCornerCount    = 30_000
	maxRecipientCount = 100
)

var (
	// ErrUploadTooLarge refuses a body over MaxUploadBytes.
	ErrUploadTooLarge    = api.NewTooLargeError("", "This ride is too large to share. The limit is 16 MB.")
	errTooManyPoints     = api.NewTooLargeError("track", "This ride is too long to share. The limit is 300,000 track points.")
	errTooManySections   = api.NewTooLargeError("track", "This ride has too many separate parts to share. The limit is 20,000.")
	errTooManyCorners    = api.NewTooLargeError("corners", "This ride has too many corners to share. The limit is 30,000.")
	errTooManyRecipients = api.NewTooLargeError("recipientIds", "You can share a ride with up to 100 friends at a time.")
)

var uploadValidator = newUploadValidator()

// upload is a validated body of POST /shared-rides, with RecipientIDs sorted.
type upload struct {
	ID           uuid.UUID      `json:"id"`
	RecipientIDs []uuid.UUID    `json:"recipientIds"`
	Summary      rideSummary    `json:"summary"`
	Track        []trackSection `json:"track" validate:"min=1"`
	Corners      []corner       `json:"corners" validate:"dive"`
}

func parseUpload(c *fiber.Ctx) (upload, error) {
	var body struct {
		ID           string          `json:"id"`
		RecipientIDs json.RawMessage `json:"recipientIds"`
		Summary      rideSummary     `json:"summary"`
		Track        json.RawMessage `json:"track"`
		Corners      json.RawMessage `json:"corners"`
	}
	err := api.DecodeBody(c, &body)
	if err != nil {
		return upload{}, err
	}
	parsed := upload{Summary: body.Summary}
	if parsed.ID, err = api.ParseFieldID(body.ID, "id"); err != nil {
		return upload{}, err
	}
	if parsed.RecipientIDs, err = parseRecipientIDs(body.RecipientIDs); err != nil {
		return upload{}, err
	}
	if parsed.Track, err = api.DecodeList[trackSection](body.Track, "track", maxSectionCount, errTooManySections); err != nil {
		return upload{}, err
	}
	if parsed.Corners, err = api.DecodeList[corner](body.Corners, "corners", maxCornerCount, errTooManyCorners); err != nil {
		return upload{}, err
	}
	return parsed, parsed.validate()
}

func parseRecipientIDs(data json.RawMessage) ([]uuid.UUID, error) {
	ids, err := api.DecodeList[uuid.UUID](data, "recipientIds", maxRecipientCount, errTooManyRecipients)
	if err != nil {
		return nil, err
	}
	slices.SortFunc(ids, func(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) })
	if len(ids) == 0 || len(slices.Compact(slices.Clone(ids))) != len(ids) {
		return nil, api.NewInvalidError("recipientIds", "Choose at least one friend, and each friend only once.")
	}
	return ids, nil
}

func (u upload) validate() error {
	pointCount := 0
	for _, section := range u.Track {
		pointCount += len(section.TimestampMs)
	}
	if pointCount > maxPointCount {
		return errTooManyPoints
	}
	if err := uploadValidator.Struct(u); err != nil {
		fieldErrors, isFieldError := errors.AsType[validator.ValidationErrors](err)
		if !isFieldError {
			return fmt.Errorf("validate upload: %w", err)
		}
		return newInvalidRideError(strings.TrimPrefix(fieldErrors[0].Namespace(), "upload."))
	}
	// PostgreSQL cannot store NUL in text.
	if strings.TrimSpace(u.Summary.Name) == "" || strings.ContainsRune(u.Summary.Name, 0) {
		return newInvalidRideError("summary.name")
	}
	for index, section := range u.Track {
		if field := section.findInvalidField(); field != "" {
			return newInvalidRideError(fmt.Sprintf("track[%d].%s", index, field))
		}
	}
	return nil
}

func newInvalidRideError(field string) error {
	if field == "summary.name" {
		return api.NewInvalidError(field, "Give the ride a name of up to 200 characters before you share it.")
	}
	return api.NewInvalidError(field, fmt.Sprintf("This ride cannot be shared because part of its data is missing or out of range (%s).", field))
}

func newUploadValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("json") })
	validate.RegisterAlias("epoch_ms", "min=0,max=32503680000000")
	validate.RegisterAlias("ride_time_ms", fmt.Sprintf("min=0,max=%d", maxRideTimeMs))
	validate.RegisterAlias("speed_mps", fmt.Sprintf("min=0,max=%d", maxSpeedMps))
	validate.RegisterAlias("lean_magnitude", fmt.Sprintf("min=0,max=%d", maxLeanDeg))
	return validate
}
