package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tornante.app/server/internal/apitest"
)

func startWithMail(t *testing.T, options ...apitest.Option) (*apitest.Server, *apitest.Mailbox) {
	t.Parallel()
	mailbox := apitest.StartMailbox(t)
	return apitest.Start(t, append([]apitest.Option{mailbox.Configure}, options...)...), mailbox
}

func setEmail(client apitest.Client, email string) apitest.Response {
	return client.Send(http.MethodPut, "/account/email", object{"email": email, "password": apitest.Password})
}

func confirmEmail(client apitest.Client, code string) apitest.Response {
	return client.Post("/account/email/confirmation", object{"code": code})
}

func signUpWithConfirmedEmail(server *apitest.Server, mailbox *apitest.Mailbox, handle string) apitest.Client {
	rider := server.CreateRider(handle)
	setEmail(rider, handle+"@example.com").RequireStatus(200)
	confirmEmail(rider, mailbox.ReceiveMessage().Code).RequireStatus(200)
	return rider
}

func TestSignUpMailsACodeThatConfirmsTheAddress(t *testing.T) {
	server, mailbox := startWithMail(t)
	server.NewClient().Post("/auth/signup", object{"handle": "Rider", "password": apitest.Password, "email": "rider@example.com"}).RequireStatus(201)
	message := mailbox.ReceiveMessage()

	response := confirmEmail(server.SignIn("rider"), message.Code).RequireStatus(200)

	assert.Equal(t, "rider@example.com", message.To)
	assert.True(t, response.Get("isEmailConfirmed").Bool())
}

func TestCodeIgnoresCaseAndSeparators(t *testing.T) {
	server, mailbox := startWithMail(t)
	rider := server.CreateRider("rider")
	setEmail(rider, "rider@example.com").RequireStatus(200)

	typedCode := strings.ToLower(strings.ReplaceAll(mailbox.ReceiveMessage().Code, "-", " ")) + "\n"

	confirmEmail(rider, typedCode).RequireStatus(200)
}

func TestCodeForAnEarlierAddressDoesNotConfirmTheNewOne(t *testing.T) {
	server, mailbox := startWithMail(t)
	rider := server.CreateRider("rider")
	setEmail(rider, "first@example.com").RequireStatus(200)
	earlierCode := mailbox.ReceiveMessage().Code

	setEmail(rider, "second@example.com").RequireStatus(200)

	confirmEmail(rider, earlierCode).RequireError(400, "invalid_code")
}

func TestNewAddressIsUnconfirmed(t *testing.T) {
	server, mailbox := startWithMail(t)
	rider := signUpWithConfirmedEmail(server, mailbox, "rider")

	response := setEmail(rider, "new@example.com").RequireStatus(200)

	assert.Equal(t, "new@example.com", response.Get("email").Str)
	assert.False(t, response.Get("isEmailConfirmed").Bool())
}

func TestSettingTheAddressNeedsThePassword(t *testing.T) {
	server, _ := startWithMail(t)

	response := server.CreateRider("rider").Send(http.MethodPut, "/account/email", object{"email": "a@example.com", "password": "wrong password"})

	response.RequireError(403, "wrong_password")
}

func TestMailIsRetriedAfterATemporaryFailure(t *testing.T) {
	server, mailbox := startWithMail(t)
	mailbox.RejectionCount.Store(1)

	setEmail(server.CreateRider("rider"), "rider@example.com").RequireStatus(200)

	assert.Equal(t, "rider@example.com", mailbox.ReceiveMessage().To)
	assert.Equal(t, 1, server.CountRows("verification_codes"))
}

func TestMailHoldsNoTextThatARiderChose(t *testing.T) {
	server, mailbox := startWithMail(t)

	setEmail(server.CreateRider("www.example.org"), "rider@example.com").RequireStatus(200)

	assert.NotContains(t, mailbox.ReceiveMessage().Body, "example.org")
}

func TestPermanentlyRefusedMailLeavesNoTaskOrCode(t *testing.T) {
	server, mailbox := startWithMail(t)
	mailbox.IsRecipientUnknown.Store(true)

	setEmail(server.CreateRider("rider"), "rider@example.com").RequireStatus(200)

	assert.Zero(t, mailbox.CountMessages())
	assert.Zero(t, server.CountRows("verification_codes"))
}

func TestLogsHoldNoAddressOfARefusedMail(t *testing.T) {
	server, mailbox := startWithMail(t)
	mailbox.IsRecipientUnknown.Store(true)

	setEmail(server.CreateRider("rider"), "private@example.com").RequireStatus(200)

	apitest.WaitUntil(t, "the failure is logged", func() bool { return strings.Contains(server.ReadLogs(), "mail task failed") })
	assert.Contains(t, server.ReadLogs(), "reply code 550")
	assert.NotContains(t, server.ReadLogs(), "private@example.com")
}

func TestSignUpWithAnAddressWorksWithoutMail(t *testing.T) {
	client := apitest.Start(t).NewClient()

	response := client.Post("/auth/signup", object{"handle": "rider", "password": apitest.Password, "email": "rider@example.com"})

	assert.False(t, response.RequireStatus(201).Get("account.isEmailConfirmed").Bool())
}
