// Package account implements sign-up, sign-in, search, email confirmation, password reset and
// account deletion.
package account

import (
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/attempt"
	"tornante.app/server/internal/events"
	"tornante.app/server/internal/session"
)

// Account is a row of accounts.
type Account struct {
	ID               uuid.UUID
	Handle           string
	PasswordHash     string
	Email            *string
	IsEmailConfirmed bool
	CreatedAt        time.Time
}

// User is all that other riders may see of an account.
type User struct {
	ID     uuid.UUID `json:"id"`
	Handle string    `json:"handle"`
}

type accountResponse struct {
	User
	Email            *string `json:"email"`
	IsEmailConfirmed bool    `json:"isEmailConfirmed"`
	CreatedAt        int64   `json:"createdAt"`
}

// Handler serves the account routes.
type Handler struct {
	DB        *gorm.DB
	Sessions  *session.Manager
	Attempts  *attempt.Limiter
	Passwords *PasswordHasher
	// Codes is nil when mail is not configured.
	Codes  *CodeMailer
	Logger *slog.Logger
}

// RegisterRoutes adds the /auth, /account and /users routes.
func (h *Handler) RegisterRoutes(router fiber.Router) {
	router.Post("/auth/signup", h.signUp)
	router.Post(signInPath, h.signIn)
	router.Post("/auth/signout", h.Sessions.Require, h.signOut)
	router.Post("/auth/password-reset", h.requireMail, h.requestPasswordReset)
	router.Post("/auth/password-reset/confirmation", h.requireMail, h.confirmPasswordReset)
	router.Get("/account", h.Sessions.Require, h.getAccount)
	router.Delete("/account", h.Sessions.Require, h.deleteAccount)
	router.Put("/account/email", h.Sessions.Require, h.requireMail, h.setEmail)
	router.Post("/account/email/confirmation", h.Sessions.Require, h.requireMail, h.confirmEmail)
	router.Get("/users", h.Sessions.Require, h.searchUsers)
}

// LockCaller locks the caller's row until tx ends, which serialises that account's writes.
// It returns api.ErrUnauthorized if the account was deleted after the session check.
func LockCaller(tx *gorm.DB, id uuid.UUID) (Account, error) {
	return findCaller(tx.Scopes(LockRows), id)
}

// LockRows is a GORM scope for the account lock. It does not block foreign-key checks.
func LockRows(query *gorm.DB) *gorm.DB {
	return query.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}

// ToUser returns the public part of the account.
func (a Account) ToUser() User {
	return User{ID: a.ID, Handle: a.Handle}
}

func (a Account) toResponse() accountResponse {
	return accountResponse{User: a.ToUser(), Email: a.Email, IsEmailConfirmed: a.IsEmailConfirmed, CreatedAt: a.CreatedAt.UnixMilli()}
}

func (h *Handler) getAccount(c *fiber.Ctx) error {
	caller, err := findCaller(h.DB.WithContext(c.UserContext()), session.GetCurrent(c).AccountID)
	if err != nil {
		return err
	}
	return c.JSON(caller.toResponse())
}

func (h *Handler) deleteAccount(c *fiber.Ctx) error {
	id := session.GetCurrent(c).AccountID
	err := h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) error {
		if _, err := LockCaller(tx, id); err != nil {
			return err
		}
		counterpartIDs := tx.Table("friendships").
			Select("CASE WHEN from_user_id = ? THEN to_user_id ELSE from_user_id END", id).
			Where("from_user_id = ? OR to_user_id = ?", id, id)
		if err := events.Publish(tx, counterpartIDs, events.FriendshipsChanged, events.SharedRidesChanged); err != nil {
			return err
		}
		if err := events.Publish(tx, id, events.SessionsRevoked); err != nil {
			return err
		}
		// Foreign keys cascade to everything that the account owns.
		return tx.Delete(&Account{ID: id}).Error
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func findCaller(db *gorm.DB, id uuid.UUID) (Account, error) {
	var caller Account
	err := db.Take(&caller, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Account{}, api.ErrUnauthorized
	}
	if err != nil {
		return Account{}, fmt.Errorf("select account by id: %w", err)
	}
	return caller, nil
}

// findByHandleKey returns the zero Account if there is none.
func findByHandleKey(db *gorm.DB, handleKey string) (Account, error) {
	var found Account
	if !handlePattern.MatchString(handleKey) {
		return found, nil
	}
	if err := db.Limit(1).Find(&found, "handle_key = ?", handleKey).Error; err != nil {
		return Account{}, fmt.Errorf("select account by handle: %w", err)
	}
	return found, nil
}
