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

// SendMessage delivers one message on a new connection.
func (s *Sender) SendMessage(ctx context.Context, to, subject, body string) error {
	message := gomail.NewMsg()
	if err := errors.Join(message.From(s.from), message.To(to)); err != nil {
		return fmt.Errorf("address message: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)
	if err := s.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send message: %w", err)
	}
	return nil
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
