package sharedride

import (
	"bytes"
	"encoding/json"
	"math"
	"reflect"
	"slices"

	"github.com/twpayne/go-polyline"
)

const (
	maxRideTimeMs = 48 * 60 * 60 * 1000
	maxSpeedMps   = 200
	maxLeanDeg    = 90
	// At precision 5 a coordinate takes at most six characters.
	maxPolylineBytesPerPoint = 12
)

// Required numbers are pointers, so that validation can tell a missing field from zero.

type rideSummary struct {
	Name            string    `json:"name" validate:"required,max=200"`
	StartedAtMs     *int64    `json:"startedAt" validate:"required,epoch_ms"`
	EndedAtMs       *int64    `json:"endedAt" validate:"required,epoch_ms,gtefield=StartedAtMs"`
	DistanceM       *float64  `json:"distanceM" validate:"required,min=0,max=10000000"`
	DurationS       *float64  `json:"durationS" validate:"required,min=0,max=172800"`
	MaxSpeedMps     *float64  `json:"maxSpeedMps" validate:"required,speed_mps"`
	MaxLeanLeftDeg  *float64  `json:"maxLeanLeftDeg" validate:"required,lean_magnitude"`
	MaxLeanRightDeg *float64  `json:"maxLeanRightDeg" validate:"required,lean_magnitude"`
	MaxLeanLeftAt   *position `json:"maxLeanLeftAt"`
	MaxLeanRightAt  *position `json:"maxLeanRightAt"`
	FirmMount       *bool     `json:"firmMount" validate:"required"`
	AccuracyScore   *float64  `json:"accuracyScore" validate:"required,min=0,max=100"`
}

type position struct {
	Lat *float64 `json:"lat" validate:"required,min=-90,max=90"`
	Lon *float64 `json:"lon" validate:"required,min=-180,max=180"`
}

// trackSection has no validate tags: the validator would allocate an error for every invalid point.
type trackSection struct {
	Polyline    string      `json:"polyline"`
	TimestampMs pointValues `json:"timestampMs"`
	LeanDeg     pointValues `json:"leanDeg"`
	SpeedMps    pointValues `json:"speedMps"`
}

type corner struct {
	Direction   string   `json:"direction" validate:"oneof=left right"`
	StartT      *float64 `json:"startT" validate:"required,ride_time_ms"`
	TurnInT     *float64 `json:"turnInT" validate:"required,ride_time_ms"`
	ApexT       *float64 `json:"apexT" validate:"required,ride_time_ms,gtefield=StartT"`
	ThrottleOnT *float64 `json:"throttleOnT" validate:"omitnil,ride_time_ms"`
	EndT        *float64 `json:"endT" validate:"required,ride_time_ms,gtefield=ApexT"`
	MaxLeanDeg  *float64 `json:"maxLeanDeg" validate:"required,lean_magnitude"`
	EntrySpeed  *float64 `json:"entrySpeed" validate:"required,speed_mps"`
	ApexSpeed   *float64 `json:"apexSpeed" validate:"required,speed_mps"`
	ExitSpeed   *float64 `json:"exitSpeed" validate:"required,speed_mps"`
}

// pointValues holds one number for each point of a section.
type pointValues []float64

// UnmarshalJSON refuses an oversized array before allocating it. It also refuses null, which is
// how JavaScript encodes NaN and which encoding/json would read as 0.
func (v *pointValues) UnmarshalJSON(data []byte) error {
	if bytes.Count(data, []byte(",")) >= maxPointCount {
		return errTooManyPoints
	}
	if bytes.Contains(data, []byte("null")) {
		return &json.UnmarshalTypeError{Value: "null", Type: reflect.TypeFor[float64]()}
	}
	return json.Unmarshal(data, (*[]float64)(v))
}

func (v pointValues) isValid(pointCount int, minValue, maxValue float64) bool {
	return len(v) == pointCount && slices.Min(v) >= minValue && slices.Max(v) <= maxValue
}

// findInvalidField returns the JSON name of the first invalid field, or "" if there is none.
func (s trackSection) findInvalidField() string {
	pointCount := len(s.TimestampMs)
	switch {
	case pointCount == 0 || !s.TimestampMs.isValid(pointCount, 0, maxRideTimeMs) || !slices.IsSorted(s.TimestampMs):
		return "timestampMs"
	case !s.LeanDeg.isValid(pointCount, -maxLeanDeg, maxLeanDeg):
		return "leanDeg"
	case !s.SpeedMps.isValid(pointCount, 0, maxSpeedMps):
		return "speedMps"
	case !isValidPolyline(s.Polyline, pointCount):
		return "polyline"
	default:
		return ""
	}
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
