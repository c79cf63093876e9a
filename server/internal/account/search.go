package account

import (
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/gofiber/fiber/v2"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/session"
)

const (
	maxSearchResultCount = 20
	maxSearchLength      = 100
	// prefixUpperBound sorts after every character that a handle can hold.
	prefixUpperBound = "~"
)

func (h *Handler) searchUsers(c *fiber.Ctx) error {
	input := c.Query("handle")
	if utf8.RuneCountInString(input) > maxSearchLength {
		return api.NewInvalidError("handle", "That is too long to be a handle.")
	}
	prefix, err := parseHandleKey(input)
	if err != nil {
		return err
	}
	users := []User{}
	// PostgreSQL refuses NUL in text, and no handle holds a control character.
	if !strings.ContainsFunc(prefix, unicode.IsControl) {
		// Unlike LIKE, a range has no wildcards and uses the index in a prepared statement.
		err = h.DB.WithContext(c.UserContext()).Model(&Account{}).
			Where("handle_key >= ? AND handle_key < ?", prefix, prefix+prefixUpperBound).
			Where("id <> ?", session.GetCurrent(c).AccountID).
			Order("handle_key").Limit(maxSearchResultCount).Find(&users).Error
	}
	if err != nil {
		return fmt.Errorf("search accounts: %w", err)
	}
	return c.JSON(fiber.Map{"items": users})
}
