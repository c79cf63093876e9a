package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/mail"
)

// A code has 50 bits, so it needs no attempt limit of its own, which a stranger could exhaust.
// For the same reason a new code leaves the earlier ones valid.
const (
	codeLength   = 10
	codeLifetime = 30 * time.Minute
	// maxActiveCodeCount bounds the mail that strangers can cause an account to receive.
	maxActiveCodeCount = 5
)

// A purpose is also the type of the queue task that mails such a code.
const (
	purposeConfirmEmail  = "confirm_email"
	purposeResetPassword = "reset_password"
)

// The mail omits the handle. Anyone can enter a stranger's address, and mail clients turn a handle
// such as example.com into a link.
const codeMailBody = `Enter this code in Tornante to %s:

%s

It works once, for %.0f minutes. If you did not ask for it, ignore this message.
`

var codeActions = map[string]string{
	purposeConfirmEmail:  "confirm your email address",
	purposeResetPassword: "reset your password",
}

var errInvalidCode = api.NewFieldError(fiber.StatusBadRequest, "invalid_code", "code", "That code is wrong or has expired. Ask for a new one.")

// The base32 alphabet has no 0, 1 or 8, so those are misread letters.
var codeNormalizer = strings.NewReplacer(" ", "", "-", "", "0", "O", "1", "I", "8", "B")

type verificationCode struct {
	Hash      []byte `gorm:"primaryKey"`
	AccountID uuid.UUID
	Purpose   string
	ExpiresAt time.Time
}

// CodeMailer issues, mails and redeems single-use codes.
type CodeMailer struct {
	DB     *gorm.DB
	Queue  *mail.Queue
	Sender *mail.Sender
	Secret string
}

// enqueueCode leaves the lookup and the code to the worker. So a request does the same work for
// unknown and known handles, and Redis never holds a code.
func (m *CodeMailer) enqueueCode(ctx context.Context, purpose, handle string) error {
	// Other input names no account, and could be a password typed into the wrong field.
	if !handlePattern.MatchString(handle) {
		return nil
	}
	return m.Queue.EnqueueTask(ctx, asynq.NewTask(purpose, []byte(strings.ToLower(handle))))
}

// ProcessTask mails the code that enqueueCode requested, if the account is eligible for one.
func (m *CodeMailer) ProcessTask(ctx context.Context, task *asynq.Task) error {
	purpose := task.Type()
	code := rand.Text()[:codeLength]
	recipient, isStored, err := m.storeCode(ctx, purpose, string(task.Payload()), code)
	if err != nil || !isStored {
		return err
	}
	displayedCode := code[:codeLength/2] + "-" + code[codeLength/2:]
	body := fmt.Sprintf(codeMailBody, codeActions[purpose], displayedCode, codeLifetime.Minutes())
	if err := m.Sender.SendMessage(ctx, *recipient.Email, "Your Tornante code to "+codeActions[purpose], body); err != nil {
		// An undelivered code must not count towards maxActiveCodeCount, even if ctx has timed out.
		return errors.Join(err, m.DB.WithContext(context.WithoutCancel(ctx)).Delete(&verificationCode{}, "hash = ?", m.hashCode(code)).Error)
	}
	return nil
}

func (m *CodeMailer) storeCode(ctx context.Context, purpose, handleKey, code string) (recipient Account, isStored bool, err error) {
	err = m.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		recipient, err = findByHandleKey(tx.Scopes(LockRows), handleKey)
		if err != nil {
			return err
		}
		// A reset needs a confirmed address, and a confirmation an unconfirmed one.
		if recipient.Email == nil || recipient.IsEmailConfirmed != (purpose == purposeResetPassword) {
			return nil
		}
		var activeCount int64
		if err := selectActiveCodes(tx, recipient.ID, purpose).Count(&activeCount).Error; err != nil || activeCount >= maxActiveCodeCount {
			return err
		}
		isStored = true
		return tx.Create(&verificationCode{
			Hash: m.hashCode(code), AccountID: recipient.ID, Purpose: purpose, ExpiresAt: time.Now().Add(codeLifetime),
		}).Error
	})
	if err != nil {
		return Account{}, false, fmt.Errorf("store %s code: %w", purpose, err)
	}
	return recipient, isStored, nil
}

// redeemCode checks input and deletes all of the account's codes. tx must hold the account lock.
func (m *CodeMailer) redeemCode(tx *gorm.DB, accountID uuid.UUID, purpose, input string) error {
	code := codeNormalizer.Replace(strings.ToUpper(strings.TrimSpace(input)))
	var matchCount int64
	if err := selectActiveCodes(tx, accountID, purpose).Where("hash = ?", m.hashCode(code)).Count(&matchCount).Error; err != nil {
		return fmt.Errorf("select %s code: %w", purpose, err)
	}
	if matchCount == 0 {
		return errInvalidCode
	}
	return deleteCodes(tx, accountID)
}

// hashCode is keyed, so a copy of the database is not enough to search the code space.
func (m *CodeMailer) hashCode(code string) []byte {
	digest := hmac.New(sha256.New, []byte(m.Secret))
	digest.Write([]byte("code " + code))
	return digest.Sum(nil)
}

func selectActiveCodes(tx *gorm.DB, accountID uuid.UUID, purpose string) *gorm.DB {
	return tx.Model(&verificationCode{}).Where("account_id = ? AND purpose = ? AND expires_at > now()", accountID, purpose)
}

func deleteCodes(tx *gorm.DB, accountID uuid.UUID) error {
	return tx.Delete(&verificationCode{}, "account_id = ?", accountID).Error
}
