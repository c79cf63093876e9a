package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/mail"
)

func TestInvalidSMTPURLIsRefusedWithoutQuotingThePassword(t *testing.T) {
	_, err := mail.NewSender("smtp://user:hunter22@127.0.0.1:port", "no-reply@example.com")

	require.ErrorContains(t, err, "SMTP_URL")
	assert.NotContains(t, err.Error(), "hunter22")
}

func TestInvalidSenderAddressIsRefused(t *testing.T) {
	_, err := mail.NewSender("smtp://127.0.0.1:2525", "Tornante")

	assert.ErrorContains(t, err, "MAIL_FROM")
}
