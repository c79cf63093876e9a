// Package mail sends mail over SMTP and runs the queue of mail tasks.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

const minPermanentReplyCode = 500

// errUndeliverable marks a failure that a retry cannot fix.
var errUndeliverable = errors.New("undeliverable message")

// Sender delivers plain-text messages.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender parses smtp[s]://[user:password@]host[:port]. TLS is mandatory except to a loopback host.
func NewSender(smtpURL, from string) (*Sender, error) {
	// The error from url.Parse is dropped because it quotes the password.
	parsed, err := url.Parse(smtpURL)
	if err != nil || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL must be smtp[s]://[user:password@]host[:port]")
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}

	var options []gomail.Option
	switch {
	case parsed.Scheme == "smtps":
		options = append(options, gomail.WithSSLPort(false))
	case isLoopback(parsed.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPortPolicy(gomail.TLSMandatory))
	}
	if port, err := strconv.Atoi(parsed.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, hasPassword := parsed.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(parsed.User.Username()), gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(parsed.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_URL: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

// SendMessage delivers one message on a new connection. Its error never holds the recipient's address.
func (s *Sender) SendMessage(ctx context.Context, to, subject, body string) error {
	message := gomail.NewMsg()
	if errors.Join(message.From(s.from), message.To(to)) != nil {
		return fmt.Errorf("%w: invalid address", errUndeliverable)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)
	err := s.client.DialAndSendWithContext(ctx, message)
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	if !isSendError {
		return err
	}
	// The text of a SendError holds the recipient, so only its reason and code are kept.
	err = fmt.Errorf("%s: reply code %d", sendError.Reason, sendError.ErrorCode())
	if sendError.ErrorCode() >= minPermanentReplyCode {
		return fmt.Errorf("%w: %w", errUndeliverable, err)
	}
	return err
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
