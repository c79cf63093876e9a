package sharedride_test

import (
	"bytes"
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/twpayne/go-polyline"

	"tornante.app/server/internal/apitest"
)

// selectPart returns the object of upload that a field path starts with, and the key in it.
func selectPart(upload object, path string) (object, string) {
	parts := map[string]object{
		"summary":               upload["summary"].(object),
		"summary.maxLeanLeftAt": upload["summary"].(object)["maxLeanLeftAt"].(object),
		"track[0]":              upload["track"].([]object)[0],
		"corners[0]":            upload["corners"].([]object)[0],
	}
	separatorIndex := strings.LastIndex(path, ".")
	if separatorIndex < 0 {
		return upload, path
	}
	return parts[path[:separatorIndex]], path[separatorIndex+1:]
}

func buildSection(pointCount int) object {
	points, timestampsMs := make([][]float64, pointCount), make([]int, pointCount)
	for index := range pointCount {
		points[index] = []float64{46 + float64(index%1000)*0.0002, 10 + float64(index%700)*0.0002}
		timestampsMs[index] = index * 909
	}
	return object{
		"polyline": string(polyline.EncodeCoords(points)), "timestampMs": timestampsMs,
		"leanDeg": slices.Repeat([]float64{-31.5}, pointCount), "speedMps": slices.Repeat([]float64{22.25}, pointCount),
	}
}

func TestInvalidValueIsRefusedWithItsField(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	for _, testCase := range []struct {
		path  string
		value any
	}{
		{"id", "ride-1"}, {"recipientIds", []string{}}, {"recipientIds", []string{friend.ID, friend.ID}}, {"recipientIds", []string{"x"}},
		{"track", []object{}}, {"corners", nil},
		{"summary.name", " "}, {"summary.name", "a\x00"}, {"summary.name", strings.Repeat("é", 201)},
		{"summary.startedAt", -1}, {"summary.startedAt", "today"}, {"summary.endedAt", 1_749_999_999_999},
		{"summary.startedAt", json.Number("99999999999999999999")}, {"summary.distanceM", json.Number("1e999")},
		{"track[0].leanDeg", []any{0, 0, json.Number("1e999")}}, {"track[0].leanDeg", []any{0, 0, []int{0}}},
		{"summary.distanceM", -1}, {"summary.durationS", 172_801}, {"summary.maxSpeedMps", 201},
		{"summary.maxLeanLeftDeg", -5}, {"summary.maxLeanRightDeg", 91}, {"summary.accuracyScore", 101},
		{"summary.maxLeanLeftAt.lat", 91}, {"summary.maxLeanLeftAt.lon", -181},
		{"track[0].polyline", "yrnzGcry~@"}, {"track[0].polyline", "yrnzGcry~@g@g@g@g"}, {"track[0].polyline", "<b>!!!"},
		{"track[0].polyline", string(polyline.EncodeCoords([][]float64{{89, 0}, {90, 0}, {91, 0}}))},
		{"track[0].timestampMs", []any{0, 2000, 1000}}, {"track[0].timestampMs", []any{-1, 0, 1}},
		{"track[0].timestampMs", []any{0, 1, 172_800_001}}, {"track[0].speedMps", []any{0, 201, 0}}, {"track[0].leanDeg", []any{-91, 0, 0}},
		{"track[0].leanDeg", []any{0, 0}}, {"track[0].leanDeg", []any{0, 0, 91}}, {"track[0].leanDeg", []any{0, nil, 0}},
		{"track[0].speedMps", []any{0, 0, 0, 0}}, {"track[0].speedMps", []any{0, -1, 0}},
		{"corners[0].direction", "up"}, {"corners[0].apexT", 299}, {"corners[0].endT", 999}, {"corners[0].throttleOnT", -1},
		{"corners[0].maxLeanDeg", 91}, {"corners[0].apexSpeed", -1},
	} {
		upload := apitest.BuildUpload(friend)
		part, key := selectPart(upload, testCase.path)
		part[key] = testCase.value

		response := owner.Post("/shared-rides", upload)

		assert.Equal(t, 400, response.Status, "%s = %v", testCase.path, testCase.value)
		assert.Contains(t, response.Get("field").Str, testCase.path)
	}
}

func TestEveryNonNullableFieldIsRequired(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	nullableKeys := []string{"maxLeanLeftAt", "maxLeanRightAt", "throttleOnT"}
	for _, prefix := range []string{"", "summary.", "summary.maxLeanLeftAt.", "track[0].", "corners[0]."} {
		validPart, _ := selectPart(apitest.BuildUpload(friend), prefix)
		keys := slices.DeleteFunc(slices.Collect(maps.Keys(validPart)), func(key string) bool { return slices.Contains(nullableKeys, key) })
		for _, key := range keys {
			upload := apitest.BuildUpload(friend)
			part, _ := selectPart(upload, prefix)
			delete(part, key)

			assert.Equal(t, 400, owner.Post("/shared-rides", upload).Status, "without %s%s", prefix, key)
		}
	}
}

func TestUnknownFieldIsRefusedAtEveryLevel(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	for _, path := range []string{"homeAt", "summary.homeAt", "track[0].homeAt", "corners[0].homeAt"} {
		upload := apitest.BuildUpload(friend)
		part, key := selectPart(upload, path)
		part[key] = object{"lat": 46, "lon": 10}

		owner.Post("/shared-rides", upload).RequireError(400, "invalid_request")
	}
}

func TestInvalidUTF8InANameIsReplaced(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	body := strings.Replace(encodeJSON(t, apitest.BuildUpload(friend)), "Stelvio", "Stelvi\xff", 1)

	response := owner.Post("/shared-rides", []byte(body)).RequireStatus(201)

	assert.Contains(t, response.Get("summary.name").Str, "Stelvi\uFFFD")
}

func TestAcceptsATrackAcrossTheAntimeridian(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	upload := apitest.BuildUpload(friend)
	upload["track"].([]object)[0]["polyline"] = string(polyline.EncodeCoords([][]float64{{-16.8, 179.9999}, {-16.8, 180}, {-16.8, -179.9999}}))

	owner.Post("/shared-rides", upload).RequireStatus(201)
}

func TestAccepts24HoursWithACornerEvery10Seconds(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	upload := apitest.BuildUpload(friend)
	// The app uploads one point a second and one for each apex.
	upload["track"] = []object{buildSection(86_400 + 8640)}
	upload["corners"] = slices.Repeat(upload["corners"].([]object), 8640)

	rideID := owner.Post("/shared-rides", upload).RequireStatus(201).Get("id").Str

	assert.EqualValues(t, 95_040, friend.Get("/shared-rides/"+rideID).Get("track.0.leanDeg.#").Int())
}

func TestListOverItsLimitIsRefused(t *testing.T) {
	owner, friend, _ := apitest.Start(t).CreateOwnerAndFriend()
	for _, testCase := range []struct {
		field string
		value any
	}{
		{"recipientIds", slices.Repeat([]string{friend.ID}, 101)},
		{"track", []object{{"leanDeg": make([]int, 300_001)}}},
		{"track", slices.Repeat([]object{{"timestampMs": make([]int, 150_001)}}, 2)},
		{"track", slices.Repeat([]object{{}}, 20_001)},
		{"corners", slices.Repeat([]object{{}}, 30_001)},
	} {
		upload := apitest.BuildUpload(friend)
		upload[testCase.field] = testCase.value

		response := owner.Post("/shared-rides", upload).RequireError(413, "too_large")

		assert.Equal(t, testCase.field, response.Get("field").Str)
	}
}

func TestBodyOver16MiBIsRefusedWithTheLimit(t *testing.T) {
	rider := apitest.Start(t).CreateRider("rider")

	response := rider.Post("/shared-rides", bytes.Repeat([]byte(" "), 16<<20+1)).RequireError(413, "too_large")

	assert.Contains(t, response.Get("message").Str, "16 MB")
}
