package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/apitest"
)

type object = apitest.Object

func TestSignUpReturnsAWorkingSession(t *testing.T) {
	rider := apitest.Start(t).SignUp("Rider_One")

	assert.Equal(t, "Rider_One", rider.Get("/account").RequireStatus(200).Get("handle").Str)
}

func TestHandleIsUniqueWhateverItsCase(t *testing.T) {
	server := apitest.Start(t)
	server.SignUp("Rider")

	server.NewClient().Post("/auth/signup", object{"handle": "rIDER", "password": apitest.Password}).RequireError(409, "handle_taken")
}

func TestSignUpAcceptsBoundaryValues(t *testing.T) {
	client := apitest.Start(t).NewClient()

	client.Post("/auth/signup", object{"handle": "abc", "password": "12345678"}).RequireStatus(201)
	client.Post("/auth/signup", object{"handle": strings.Repeat("a", 20), "password": strings.Repeat("é", 36)}).RequireStatus(201)
}

func TestSignUpNamesTheInvalidField(t *testing.T) {
	client := apitest.Start(t).NewClient()
	for _, testCase := range []struct {
		field string
		value any
	}{
		{"handle", "ab"}, {"handle", strings.Repeat("a", 21)}, {"handle", "two words"}, {"handle", "nul\x00"}, {"handle", 123},
		{"password", "1234567"}, {"password", "éééé"}, {"password", strings.Repeat("a", 73)}, {"password", strings.Repeat("é", 37)},
		{"email", "no-at-sign"}, {"email", "Name <a@example.com>"}, {"email", "a@example.com\r\nBcc: b@example.com"},
	} {
		body := object{"handle": "rider", "password": apitest.Password}
		body[testCase.field] = testCase.value

		response := client.Post("/auth/signup", body).RequireError(400, "invalid_request")

		assert.Equal(t, testCase.field, response.Get("field").Str, "value %v", testCase.value)
	}
}

func TestSignInIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	server := apitest.Start(t)
	rider := server.SignUp("Rider")

	assert.Equal(t, rider.ID, server.SignIn(" rIDER ").ID)
}

func TestSignInAnswersTheSameForUnknownAndKnownHandles(t *testing.T) {
	server := apitest.Start(t)
	server.SignUp("rider")

	known := server.NewClient().SendSignIn("rider", "wrong password").RequireError(401, "invalid_credentials")

	for _, handle := range []string{"nobody", "not\x00a handle"} {
		assert.Equal(t, known.Body, server.NewClient().SendSignIn(handle, "wrong password").RequireStatus(401).Body)
	}
}

func TestSignInRefusesAPasswordThatMatchesOnlyIn72Bytes(t *testing.T) {
	client := apitest.Start(t).NewClient()
	password := strings.Repeat("a", 72)
	client.Post("/auth/signup", object{"handle": "rider", "password": password}).RequireStatus(201)

	client.SendSignIn("rider", password+"b").RequireError(401, "invalid_credentials")
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	server := apitest.Start(t)
	first := server.SignUp("rider")
	second := server.SignIn("rider")

	first.Post("/auth/signout", nil).RequireStatus(204)

	first.Get("/account").RequireError(401, "unauthorized")
	second.Get("/account").RequireStatus(200)
}

func TestExpiredSessionIsRefused(t *testing.T) {
	server := apitest.Start(t)
	rider := server.SignUp("rider")

	server.ExpireRows("sessions")

	rider.Get("/account").RequireError(401, "unauthorized")
}

func TestAlteredTokensAreRefused(t *testing.T) {
	server := apitest.Start(t)
	rider, other := server.SignUp("rider"), server.SignUp("other")
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(rider.Token, &claims)
	require.NoError(t, err)
	expiredClaims, foreignClaims := claims, claims
	expiredClaims.ExpiresAt = jwt.NewNumericDate(time.Now().Add(-time.Minute))
	foreignClaims.Subject = other.ID

	for _, testCase := range []struct {
		method jwt.SigningMethod
		claims jwt.RegisteredClaims
		key    any
	}{
		{jwt.SigningMethodHS256, claims, []byte("another secret of sufficient length")},
		{jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType},
		{jwt.SigningMethodHS256, expiredClaims, []byte(apitest.Secret)},
		{jwt.SigningMethodHS256, foreignClaims, []byte(apitest.Secret)},
	} {
		rider.Token, err = jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
		require.NoError(t, err)

		rider.Get("/account").RequireError(401, "unauthorized")
	}
}
