// Package attempt limits password and code attempts. The counters are in PostgreSQL, so all
// instances share them. None is keyed by account alone, which would let anyone lock a rider out.
package attempt

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"math"
	"net/http"
	"time"

	"github.com/gofiber/fiber/v2"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/config"
)

// Limiter counts attempts in fixed windows, separately for each route.
type Limiter struct {
	db       *gorm.DB
	settings config.Config
}

type attemptCounter struct {
	Key          []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// NewLimiter returns a Limiter with the limits and trusted proxies of settings.
func NewLimiter(db *gorm.DB, settings config.Config) *Limiter {
	return &Limiter{db: db, settings: settings}
}

// CountForAddress counts an attempt by the client address and refuses it past the limit.
func (l *Limiter) CountForAddress(c *fiber.Ctx) error {
	return l.incrementCounter(c, l.buildKey(c, c.Route().Path, "address"), l.settings.AttemptsPerAddress)
}

// CountForAccount also counts the attempt for the pair of accountKey and client address.
func (l *Limiter) CountForAccount(c *fiber.Ctx, accountKey string) error {
	if err := l.CountForAddress(c); err != nil {
		return err
	}
	return l.incrementCounter(c, l.buildAccountKey(c, c.Route().Path, accountKey), l.settings.AttemptsPerAccount)
}

// ResetForAccount clears the pair's counter for routePath after a successful attempt.
func (l *Limiter) ResetForAccount(c *fiber.Ctx, routePath, accountKey string) error {
	err := l.db.WithContext(c.UserContext()).Delete(&attemptCounter{}, "key = ?", l.buildAccountKey(c, routePath, accountKey)).Error
	if err != nil {
		return fmt.Errorf("delete attempt counter: %w", err)
	}
	return nil
}

func (l *Limiter) incrementCounter(c *fiber.Ctx, key []byte, limit int) error {
	now := time.Now()
	counter := attemptCounter{Key: key, AttemptCount: 1, ExpiresAt: now.Add(l.settings.AttemptWindow)}
	err := l.db.WithContext(c.UserContext()).Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "key"}},
		DoUpdates: clause.Assignments(map[string]any{
			"attempt_count": gorm.Expr("CASE WHEN attempt_counters.expires_at > ? THEN attempt_counters.attempt_count + 1 ELSE 1 END", now),
			"expires_at":    gorm.Expr("CASE WHEN attempt_counters.expires_at > ? THEN attempt_counters.expires_at ELSE excluded.expires_at END", now),
		}),
	}, clause.Returning{Columns: []clause.Column{{Name: "attempt_count"}, {Name: "expires_at"}}}).Create(&counter).Error
	if err != nil {
		return fmt.Errorf("increment attempt counter: %w", err)
	}
	if counter.AttemptCount <= limit {
		return nil
	}
	retryAfter := counter.ExpiresAt.Sub(now)
	message := fmt.Sprintf("Too many attempts. Try again in %.0f min.", math.Ceil(retryAfter.Minutes()))
	return &api.Error{Status: http.StatusTooManyRequests, Code: "too_many_attempts", Message: message, RetryAfter: retryAfter}
}

func (l *Limiter) buildAccountKey(c *fiber.Ctx, routePath, accountKey string) []byte {
	return l.buildKey(c, routePath, "account "+accountKey)
}

// buildKey is a keyed hash, so the table holds no client address.
func (l *Limiter) buildKey(c *fiber.Ctx, routePath, subject string) []byte {
	digest := hmac.New(sha256.New, []byte(l.settings.JWTSecret))
	fmt.Fprintf(digest, "attempt %s %s %s", routePath, getClientNetwork(c, l.settings.TrustedProxies), subject)
	return digest.Sum(nil)
}
