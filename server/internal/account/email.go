package account

import (
	"fmt"

	"github.com/gofiber/fiber/v2"
	"gorm.io/gorm"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/session"
)

var (
	errWrongPassword   = api.NewFieldError(fiber.StatusForbidden, "wrong_password", "password", "That password is wrong.")
	errMailUnavailable = api.NewError(fiber.StatusServiceUnavailable, "mail_unavailable",
		"This server cannot send email right now, so it cannot confirm addresses or reset passwords.")
)

func (h *Handler) requireMail(c *fiber.Ctx) error {
	if h.Codes == nil {
		return errMailUnavailable
	}
	return c.Next()
}

func (h *Handler) requestCode(c *fiber.Ctx, purpose, handle string) error {
	if err := h.Codes.enqueueCode(c.UserContext(), purpose, handle); err != nil {
		return fmt.Errorf("%w: %w", errMailUnavailable, err)
	}
	return nil
}

// setEmail needs the password, because the address can reset it.
func (h *Handler) setEmail(c *fiber.Ctx) error {
	var request struct {
		Email    string `json:"email"`
		Password string `json:"password"`
	}
	if err := api.DecodeBody(c, &request); err != nil {
		return err
	}
	email, err := parseEmail(request.Email)
	if err != nil {
		return err
	}
	verified, err := h.verifyCallerPassword(c, request.Password)
	if err != nil {
		return err
	}

	var caller Account
	err = h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) error {
		if caller, err = LockCaller(tx, verified.ID); err != nil {
			return err
		}
		if caller.PasswordHash != verified.PasswordHash {
			return errWrongPassword
		}
		if caller.Email != nil && *caller.Email == email {
			return nil
		}
		if err := deleteCodes(tx, caller.ID); err != nil {
			return err
		}
		return tx.Model(&caller).Updates(map[string]any{"email": email, "is_email_confirmed": false}).Error
	})
	if err != nil {
		return fmt.Errorf("set email: %w", err)
	}
	if err := h.requestCode(c, purposeConfirmEmail, caller.Handle); err != nil {
		return err
	}
	return c.JSON(caller.toResponse())
}

func (h *Handler) verifyCallerPassword(c *fiber.Ctx, password string) (Account, error) {
	if err := validateCurrentPassword(password); err != nil {
		return Account{}, err
	}
	id := session.GetCurrent(c).AccountID
	if err := h.Attempts.CountForAccount(c, id.String()); err != nil {
		return Account{}, err
	}
	caller, err := findCaller(h.DB.WithContext(c.UserContext()), id)
	if err != nil {
		return Account{}, err
	}
	if !h.Passwords.verifyPassword(caller.PasswordHash, password) {
		return Account{}, errWrongPassword
	}
	return caller, nil
}

func (h *Handler) confirmEmail(c *fiber.Ctx) error {
	var request struct {
		Code string `json:"code"`
	}
	if err := api.DecodeBody(c, &request); err != nil {
		return err
	}
	id := session.GetCurrent(c).AccountID
	if err := h.Attempts.CountForAccount(c, id.String()); err != nil {
		return err
	}
	var caller Account
	err := h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) (err error) {
		if caller, err = LockCaller(tx, id); err != nil {
			return err
		}
		if err := h.Codes.redeemCode(tx, id, purposeConfirmEmail, request.Code); err != nil {
			return err
		}
		return tx.Model(&caller).Update("is_email_confirmed", true).Error
	})
	if err != nil {
		return fmt.Errorf("confirm email: %w", err)
	}
	return c.JSON(caller.toResponse())
}
