// Package session issues, verifies and revokes session tokens. A token is a JWT whose id is a
// row in sessions, so deleting the row revokes it.
package session

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/valyala/fasthttp"
	"gorm.io/gorm"

	"tornante.app/server/internal/api"
)

const lifetime = 180 * 24 * time.Hour

// Session is a row of sessions.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// Manager signs and verifies tokens.
type Manager struct {
	db     *gorm.DB
	secret []byte
}

type localsKey struct{}

// NewManager returns a Manager that signs with secret.
func NewManager(db *gorm.DB, secret string) *Manager {
	return &Manager{db: db, secret: []byte(secret)}
}

// CreateToken inserts a session in tx and returns its token.
func (m *Manager) CreateToken(tx *gorm.DB, accountID uuid.UUID) (string, error) {
	created := Session{ID: uuid.New(), AccountID: accountID, ExpiresAt: time.Now().Add(lifetime)}
	if err := tx.Create(&created).Error; err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        created.ID.String(),
		Subject:   accountID.String(),
		ExpiresAt: jwt.NewNumericDate(created.ExpiresAt),
	}).SignedString(m.secret)
}

// ParseToken checks the signature and expiry of token. CheckActive checks revocation.
func (m *Manager) ParseToken(token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return m.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired())
	id, idErr := uuid.Parse(claims.ID)
	accountID, subjectErr := uuid.Parse(claims.Subject)
	if err != nil || idErr != nil || subjectErr != nil {
		return Session{}, api.ErrUnauthorized
	}
	return Session{ID: id, AccountID: accountID, ExpiresAt: claims.ExpiresAt.Time}, nil
}

// CheckActive returns api.ErrUnauthorized if the session is revoked or expired.
func (m *Manager) CheckActive(ctx context.Context, current Session) error {
	var rowCount int64
	err := m.db.WithContext(ctx).Model(&Session{}).
		Where("id = ? AND account_id = ? AND expires_at > now()", current.ID, current.AccountID).
		Count(&rowCount).Error
	if err != nil {
		return fmt.Errorf("select session: %w", err)
	}
	if rowCount == 0 {
		return api.ErrUnauthorized
	}
	return nil
}

// ParseHeader is ParseToken for the bearer token of a request.
func (m *Manager) ParseHeader(header *fasthttp.RequestHeader) (Session, error) {
	scheme, token, _ := strings.Cut(string(header.Peek(fiber.HeaderAuthorization)), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return Session{}, api.ErrUnauthorized
	}
	return m.ParseToken(token)
}

// Require is middleware that refuses a request without an active session.
func (m *Manager) Require(c *fiber.Ctx) error {
	current, err := m.ParseHeader(&c.Request().Header)
	if err != nil {
		return err
	}
	if err := m.CheckActive(c.UserContext(), current); err != nil {
		return err
	}
	c.Locals(localsKey{}, current)
	return c.Next()
}

// GetCurrent returns the session that Require verified.
func GetCurrent(c *fiber.Ctx) Session {
	return c.Locals(localsKey{}).(Session)
}
