package account_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/apitest"
	"tornante.app/server/internal/config"
)

const newPassword = "a brand new password"

func requestReset(server *apitest.Server, handle string) apitest.Response {
	return server.NewClient().Post("/auth/password-reset", object{"handle": handle})
}

func confirmReset(server *apitest.Server, handle, code string) apitest.Response {
	return server.NewClient().Post("/auth/password-reset/confirmation", object{"handle": handle, "code": code, "password": newPassword})
}

// startWithResetCode returns the account "rider" and a reset code for it.
func startWithResetCode(t *testing.T) (*apitest.Server, apitest.Client, string) {
	server, mailbox := startWithMail(t)
	rider := signUpWithConfirmedEmail(server, mailbox, "rider")
	requestReset(server, "rider").RequireStatus(202)
	return server, rider, mailbox.ReceiveMessage().Code
}

func TestResetReplacesThePassword(t *testing.T) {
	server, _, code := startWithResetCode(t)

	confirmReset(server, "rider", code).RequireStatus(204)

	server.NewClient().SendSignIn("rider", apitest.Password).RequireStatus(401)
	server.NewClient().SendSignIn("rider", newPassword).RequireStatus(200)
}

func TestResetRevokesSessionsAndTheirWebsockets(t *testing.T) {
	server, rider, code := startWithResetCode(t)
	socket := rider.SubscribeToEvents()

	confirmReset(server, "rider", code).RequireStatus(204)

	rider.Get("/account").RequireError(401, "unauthorized")
	assert.Equal(t, apitest.CloseUnauthorized, socket.ReadCloseCode())
}

func TestResetCodeWorksOnceEvenConcurrently(t *testing.T) {
	server, _, code := startWithResetCode(t)
	redeemCode := func() apitest.Response { return confirmReset(server, "rider", code) }

	assert.ElementsMatch(t, []int{204, 400, 400}, apitest.SendConcurrently(redeemCode, redeemCode, redeemCode))
}

func TestResetCodeExpires(t *testing.T) {
	server, _, code := startWithResetCode(t)

	server.ExpireRows("verification_codes")

	confirmReset(server, "rider", code).RequireError(400, "invalid_code")
}

func TestResetCodeIsNotStoredInPlainText(t *testing.T) {
	server, _, code := startWithResetCode(t)

	var hashes [][]byte
	require.NoError(t, server.DB.Table("verification_codes").Pluck("hash", &hashes).Error)

	require.Len(t, hashes, 1)
	assert.NotContains(t, string(hashes[0]), strings.Split(code, "-")[0])
}

func TestResetCodeGivesTheSameRefusalForOtherAndUnknownHandles(t *testing.T) {
	server, _, code := startWithResetCode(t)
	server.CreateRider("other")

	known := confirmReset(server, "other", code).RequireError(400, "invalid_code")

	assert.Equal(t, known.Body, confirmReset(server, "nobody", code).RequireStatus(400).Body)
}

func TestUnknownHandleAndUnconfirmedAddressGet202AndNoMail(t *testing.T) {
	server, mailbox := startWithMail(t)
	setEmail(server.CreateRider("rider"), "rider@example.com").RequireStatus(200)
	mailbox.ReceiveMessage()

	requestReset(server, "rider").RequireStatus(202)
	requestReset(server, "nobody").RequireStatus(202)

	assert.Zero(t, mailbox.CountMessages())
}

func TestConfirmationCodeDoesNotResetThePassword(t *testing.T) {
	server, mailbox := startWithMail(t)
	setEmail(server.CreateRider("rider"), "rider@example.com").RequireStatus(200)

	confirmReset(server, "rider", mailbox.ReceiveMessage().Code).RequireError(400, "invalid_code")
}

func TestRepeatedRequestsSendFiveMailsAndKeepTheFirstCodeValid(t *testing.T) {
	server, mailbox := startWithMail(t)
	signUpWithConfirmedEmail(server, mailbox, "rider")

	for range 8 {
		requestReset(server, "rider").RequireStatus(202)
	}

	assert.Equal(t, 5, mailbox.CountMessages())
	confirmReset(server, "rider", mailbox.ReceiveMessage().Code).RequireStatus(204)
}

func TestResetAttemptsAreLimited(t *testing.T) {
	server, _ := startWithMail(t, func(settings *config.Config) { settings.AttemptsPerAccount = 1 })
	confirmReset(server, "rider", "AAAAA-AAAAA").RequireStatus(400)

	confirmReset(server, "rider", "BBBBB-BBBBB").RequireError(429, "too_many_attempts")
}

func TestRiderWhoExhaustedSignInAttemptsCanSignInAfterAReset(t *testing.T) {
	server, rider, code := startWithResetCode(t)
	for range server.Settings.AttemptsPerAccount {
		rider.SendSignIn("rider", "wrong password").RequireStatus(401)
	}

	confirmReset(server, "rider", code).RequireStatus(204)

	rider.SendSignIn("rider", newPassword).RequireStatus(200)
}

func TestResetRoutesAnswer503WithoutMail(t *testing.T) {
	server := apitest.Start(t)

	requestReset(server, "rider").RequireError(503, "mail_unavailable")
	confirmReset(server, "rider", "AAAAA-AAAAA").RequireError(503, "mail_unavailable")
}

func TestResetAnswers503UntilRedisIsBack(t *testing.T) {
	var proxy *apitest.Proxy
	server, _ := startWithMail(t, func(settings *config.Config) {
		proxy = apitest.StartProxy(t, settings.RedisURL)
		settings.RedisURL = proxy.URL
	})

	proxy.Disconnect()
	requestReset(server, "rider").RequireError(503, "mail_unavailable")

	proxy.Reconnect()
	requestReset(server, "rider").RequireStatus(202)
}
