package account

import (
	"crypto/rand"
	"fmt"

	"golang.org/x/crypto/bcrypt"
)

// PasswordHasher hashes and verifies passwords with bcrypt.
type PasswordHasher struct {
	cost int
	// dummyHash is compared for unknown handles, so that they take as long as known ones.
	dummyHash string
}

// NewPasswordHasher returns a hasher with the given bcrypt cost.
func NewPasswordHasher(cost int) (*PasswordHasher, error) {
	hasher := &PasswordHasher{cost: cost}
	var err error
	hasher.dummyHash, err = hasher.hashPassword(rand.Text())
	return hasher, err
}

func (p *PasswordHasher) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), p.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword returns false for an empty hash.
func (p *PasswordHasher) verifyPassword(hash, password string) bool {
	if hash == "" {
		hash = p.dummyHash
	}
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}
