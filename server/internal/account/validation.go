package account

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode/utf8"

	"tornante.app/server/internal/api"
)

const (
	minPasswordLength = 8
	// bcrypt ignores the bytes after these.
	maxPasswordBytes = 72
	maxEmailBytes    = 254
)

// ASCII only, so that no handle can imitate another with lookalikes from another script.
var handlePattern = regexp.MustCompile(`^[A-Za-z0-9_.-]{3,20}$`)

func parseNewHandle(input string) (string, error) {
	handle := strings.TrimSpace(input)
	if !handlePattern.MatchString(handle) {
		return "", api.NewInvalidError("handle", "A handle has 3 to 20 characters: letters A to Z, digits, dots, hyphens and underscores.")
	}
	return handle, nil
}

// parseHandleKey converts a typed handle to the form of accounts.handle_key.
func parseHandleKey(input string) (string, error) {
	handleKey := strings.ToLower(strings.TrimPrefix(strings.TrimSpace(input), "@"))
	if handleKey == "" {
		return "", api.NewInvalidError("handle", "Enter a handle.")
	}
	return handleKey, nil
}

func validateNewPassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return api.NewInvalidError("password", "Use at least 8 characters for your password.")
	}
	if len(password) > maxPasswordBytes {
		return api.NewInvalidError("password", "That password is too long. Use up to 72 characters, or fewer with accents or emoji.")
	}
	return nil
}

func validateCurrentPassword(password string) error {
	if password == "" {
		return api.NewInvalidError("password", "Enter your password.")
	}
	return nil
}

func parseEmail(input string) (string, error) {
	email := strings.TrimSpace(input)
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes {
		return "", api.NewInvalidError("email", "Enter an email address like name@example.com.")
	}
	return email, nil
}
