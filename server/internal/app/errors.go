package app

import (
	"errors"
	"math"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/database"
)

var (
	errInternal        = api.NewError(fiber.StatusInternalServerError, "internal_error", "Something went wrong on the server. Try again.")
	errUpgradeRequired = api.NewError(fiber.StatusUpgradeRequired, "upgrade_required", "This address accepts only websocket connections.")
)

func writeError(c *fiber.Ctx, err error) error {
	refusal := toRefusal(err)
	if refusal.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	return c.Status(refusal.Status).JSON(refusal)
}

func toRefusal(err error) *api.Error {
	if refusal, isRefusal := errors.AsType[*api.Error](err); isRefusal {
		return refusal
	}
	if fiberError, isFiberError := errors.AsType[*fiber.Error](err); isFiberError {
		switch fiberError.Code {
		case fiber.StatusNotFound:
			return api.ErrNotFound
		case fiber.StatusUpgradeRequired:
			return errUpgradeRequired
		default:
			return api.NewError(fiberError.Code, "invalid_request", api.UnreadableMessage)
		}
	}
	if database.IsTransient(err) {
		return api.ErrUnavailable
	}
	return errInternal
}
