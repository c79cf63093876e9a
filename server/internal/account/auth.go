package account

import (
	"errors"
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/events"
	"tornante.app/server/internal/session"
)

const signInPath = "/auth/signin"

var (
	errHandleTaken        = api.NewFieldError(fiber.StatusConflict, "handle_taken", "handle", "That handle is taken. Try another.")
	errInvalidCredentials = api.NewError(fiber.StatusUnauthorized, "invalid_credentials", "The handle or password is wrong.")
)

type signUpRequest struct {
	Handle   string  `json:"handle"`
	Password string  `json:"password"`
	Email    *string `json:"email"`
}

type sessionResponse struct {
	Token   string          `json:"token"`
	Account accountResponse `json:"account"`
}

func (r signUpRequest) toAccount() (Account, error) {
	handle, err := parseNewHandle(r.Handle)
	if err != nil {
		return Account{}, err
	}
	created := Account{ID: uuid.New(), Handle: handle}
	if r.Email != nil {
		email, err := parseEmail(*r.Email)
		if err != nil {
			return Account{}, err
		}
		created.Email = &email
	}
	return created, validateNewPassword(r.Password)
}

func (h *Handler) signUp(c *fiber.Ctx) error {
	var request signUpRequest
	if err := api.DecodeBody(c, &request); err != nil {
		return err
	}
	created, err := request.toAccount()
	if err != nil {
		return err
	}
	if err := h.countSignUpAttempt(c, created); err != nil {
		return err
	}
	if created.PasswordHash, err = h.Passwords.hashPassword(request.Password); err != nil {
		return err
	}

	var token string
	err = h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&created).Error; err != nil {
			return err
		}
		token, err = h.Sessions.CreateToken(tx, created.ID)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errHandleTaken
	}
	if err != nil {
		return fmt.Errorf("create account: %w", err)
	}

	if created.Email != nil && h.Codes != nil {
		// The account exists, so a queue failure must not fail the call. The rider can request another code.
		if err := h.Codes.enqueueCode(c.UserContext(), purposeConfirmEmail, created.Handle); err != nil {
			h.Logger.Warn("confirmation mail was not queued", "error", err)
		}
	}
	return c.Status(fiber.StatusCreated).JSON(sessionResponse{Token: token, Account: created.toResponse()})
}

func (h *Handler) signIn(c *fiber.Ctx) error {
	var request struct {
		Handle   string `json:"handle"`
		Password string `json:"password"`
	}
	if err := api.DecodeBody(c, &request); err != nil {
		return err
	}
	if err := validateCurrentPassword(request.Password); err != nil {
		return err
	}
	handleKey, err := h.countHandleAttempt(c, request.Handle)
	if err != nil {
		return err
	}
	db := h.DB.WithContext(c.UserContext())
	found, err := findByHandleKey(db, handleKey)
	if err != nil {
		return err
	}
	if !h.Passwords.verifyPassword(found.PasswordHash, request.Password) {
		return errInvalidCredentials
	}
	if err := h.Attempts.ResetForAccount(c, signInPath, handleKey); err != nil {
		return err
	}

	var token string
	err = db.Transaction(func(tx *gorm.DB) error {
		// A reset that committed during the bcrypt comparison must not leave a session of the old password.
		locked, err := findByHandleKey(tx.Scopes(LockRows), handleKey)
		if err != nil {
			return err
		}
		if locked.PasswordHash != found.PasswordHash {
			return errInvalidCredentials
		}
		token, err = h.Sessions.CreateToken(tx, found.ID)
		return err
	})
	if err != nil {
		return fmt.Errorf("sign in: %w", err)
	}
	return c.JSON(sessionResponse{Token: token, Account: found.toResponse()})
}

func (h *Handler) signOut(c *fiber.Ctx) error {
	current := session.GetCurrent(c)
	err := h.DB.WithContext(c.UserContext()).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&current).Error; err != nil {
			return err
		}
		return events.Publish(tx, current.AccountID, events.SessionsRevoked)
	})
	if err != nil {
		return fmt.Errorf("sign out: %w", err)
	}
	return c.SendStatus(fiber.StatusNoContent)
}

// countSignUpAttempt treats the email address as the account, which bounds the mail that one
// client can cause a stranger to receive.
func (h *Handler) countSignUpAttempt(c *fiber.Ctx, created Account) error {
	if created.Email == nil {
		return h.Attempts.CountForAddress(c)
	}
	return h.Attempts.CountForAccount(c, strings.ToLower(*created.Email))
}

// countHandleAttempt counts an attempt on a typed handle, known or not, and returns its key.
func (h *Handler) countHandleAttempt(c *fiber.Ctx, handle string) (string, error) {
	handleKey, err := parseHandleKey(handle)
	if err != nil {
		return "", err
	}
	return handleKey, h.Attempts.CountForAccount(c, handleKey)
}
