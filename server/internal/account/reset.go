package account

import (
	"fmt"

	"github.com/gofiber/fiber/v2"
	"gorm.io/gorm"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/events"
	"tornante.app/server/internal/session"
)

func (h *Handler) requestPasswordReset(c *fiber.Ctx) error {
	var request struct {
		Handle string `json:"handle"`
	}
	if err := api.DecodeBody(c, &request); err != nil {
		return err
	}
	handleKey, err := h.countHandleAttempt(c, request.Handle)
	if err != nil {
		return err
	}
	if err := h.requestCode(c, purposeResetPassword, handleKey); err != nil {
		return err
	}
	// SendStatus would send the status text as a body.
	return c.Status(fiber.StatusAccepted).Send(nil)
}

func (h *Handler) confirmPasswordReset(c *fiber.Ctx) error {
	var request struct {
		Handle   string `json:"handle"`
		Code     string `json:"code"`
		Password string `json:"password"`
	}
	if err := api.DecodeBody(c, &request); err != nil {
		return err
	}
	if err := validateNewPassword(request.Password); err != nil {
		return err
	}
	handleKey, err := h.countHandleAttempt(c, request.Handle)
	if err != nil {
		return err
	}
	passwordHash, err := h.Passwords.hashPassword(request.Password)
	if err != nil {
		return err
	}

	err = h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) error {
		// An unknown handle gives the nil UUID, which has no codes.
		found, err := findByHandleKey(tx.Scopes(LockRows), handleKey)
		if err != nil {
			return err
		}
		if err := h.Codes.redeemCode(tx, found.ID, purposeResetPassword, request.Code); err != nil {
			return err
		}
		if err := tx.Model(&found).Update("password_hash", passwordHash).Error; err != nil {
			return err
		}
		if err := tx.Delete(&session.Session{}, "account_id = ?", found.ID).Error; err != nil {
			return err
		}
		return events.Publish(tx, found.ID, events.SessionsRevoked)
	})
	if err != nil {
		return fmt.Errorf("reset password: %w", err)
	}
	// The app signs in next, and a rider who forgot the password may have no attempts left.
	if err := h.Attempts.ResetForAccount(c, signInPath, handleKey); err != nil {
		h.Logger.Warn("sign-in attempts were not reset", "error", err)
	}
	return c.SendStatus(fiber.StatusNoContent)
}
