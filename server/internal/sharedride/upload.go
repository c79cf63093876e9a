package sharedride

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"reflect"
	"slices"
	"strings"

	"github.com/go-playground/validator/v10"
	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"github.com/twpayne/go-polyline"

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
	// At precision 5 a coordinate takes at most six characters.
	maxPolylineBytesPerPoint = 12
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
	Track        []trackSection `json:"track" validate:"min=1,dive"`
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
		if !slices.IsSorted(section.TimestampMs) {
			return newInvalidRideError(fmt.Sprintf("track[%d].timestampMs", index))
		}
		if !isValidPolyline(section.Polyline, len(section.TimestampMs)) {
			return newInvalidRideError(fmt.Sprintf("track[%d].polyline", index))
		}
	}
	return nil
}

func isValidPolyline(encoded string, pointCount int) bool {
	if len(encoded) > pointCount*maxPolylineBytesPerPoint {
		return false
	}
	// Scale 1 keeps the coordinates as exact integers, in units of 1e-5 degrees.
	points, _, err := polyline.Codec{Dim: 2, Scale: 1}.DecodeCoords([]byte(encoded))
	return err == nil && len(points) == pointCount && !slices.ContainsFunc(points, func(point []float64) bool {
		return math.Abs(point[0]) > 90e5 || math.Abs(point[1]) > 180e5
	})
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
	validate.RegisterAlias("ride_time_ms", "min=0,max=172800000")
	validate.RegisterAlias("speed_mps", "min=0,max=200")
	validate.RegisterAlias("lean_magnitude", "min=0,max=90")
	return validate
}
