package apitest

import (
	"cmp"
	"context"
	"io"
	"net/mail"
	"os"
	"regexp"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/config"
)

const defaultRedisURL = "redis://127.0.0.1:6379"

var codePattern = regexp.MustCompile(`\b[A-Z2-7]{5}-[A-Z2-7]{5}\b`)

// Message is a received mail.
type Message struct {
	To   string
	Body string
	Code string
}

// Mailbox is a local SMTP listener with a Redis queue of its own.
type Mailbox struct {
	// RejectionCount is the number of deliveries still to refuse with a temporary error.
	RejectionCount atomic.Int32
	// IsRecipientUnknown refuses every delivery with a permanent error.
	IsRecipientUnknown atomic.Bool

	messages  chan Message
	redisURL  string
	smtpURL   string
	queueName string
	inspector *asynq.Inspector
	t         testing.TB
}

// StartMailbox starts the listener. Pass Configure to Start.
func StartMailbox(t testing.TB) *Mailbox {
	listener := listenOnLoopback(t)
	mailbox := &Mailbox{
		messages:  make(chan Message, 100),
		redisURL:  cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL),
		smtpURL:   "smtp://" + listener.Addr().String(),
		queueName: createUniqueName(),
		t:         t,
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{mailbox: mailbox}, nil }))
	go smtpServer.Serve(listener)
	t.Cleanup(func() { smtpServer.Close() })

	redisOptions, err := redis.ParseURL(mailbox.redisURL)
	require.NoError(t, err, "REDIS_URL must be a URL")
	redisClient := redis.NewClient(redisOptions)
	if err := redisClient.Ping(t.Context()).Err(); err != nil {
		t.Fatalf("the mail tests need Redis at %s; start it or set REDIS_URL: %v", redisOptions.Addr, err)
	}
	mailbox.inspector = asynq.NewInspectorFromRedisClient(redisClient)
	t.Cleanup(func() {
		defer redisClient.Close()
		// DeleteQueue fails if the test enqueued nothing, and it leaves the queue's counters.
		_ = mailbox.inspector.DeleteQueue(mailbox.queueName, true)
		for _, key := range redisClient.Keys(context.Background(), "*"+mailbox.queueName+"*").Val() {
			require.NoError(t, redisClient.Del(context.Background(), key).Err())
		}
	})
	return mailbox
}

// Configure is an Option that sends the server's mail to this mailbox.
func (m *Mailbox) Configure(settings *config.Config) {
	settings.RedisURL, settings.SMTPURL, settings.MailQueue = m.redisURL, m.smtpURL, m.queueName
	settings.MailFrom = "Tornante <no-reply@example.com>"
}

// ReceiveMessage waits for the next mail.
func (m *Mailbox) ReceiveMessage() Message {
	m.t.Helper()
	select {
	case message := <-m.messages:
		return message
	case <-time.After(waitTimeout):
		m.t.Fatal("timeout waiting for a mail")
		return Message{}
	}
}

// CountMessages waits until the queue is empty and returns the number of unread mails.
func (m *Mailbox) CountMessages() int {
	WaitUntil(m.t, "the mail queue is empty", func() bool {
		info, err := m.inspector.GetQueueInfo(m.queueName)
		return err == nil && info.Size == 0
	})
	return len(m.messages)
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	if s.mailbox.RejectionCount.Add(-1) >= 0 {
		return &smtp.SMTPError{Code: 451, Message: "temporary failure for " + to}
	}
	if s.mailbox.IsRecipientUnknown.Load() {
		return &smtp.SMTPError{Code: 550, Message: "no such user: " + to}
	}
	s.recipient = to
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	s.mailbox.messages <- Message{To: s.recipient, Body: string(body), Code: string(codePattern.Find(body))}
	return err
}
