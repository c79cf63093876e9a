package app

import (
	"errors"
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"tornante.app/server/internal/api"
	"tornante.app/server/internal/session"
	"tornante.app/server/internal/sharedride"
)

const maxBodyBytes = 16 << 10

var errBodyTooLarge = api.NewTooLargeError("", "This request is too large. The limit is 16 KB.")

// bodyLimiter allows a large body only in an upload with a valid token. Bodies are buffered before
// any handler runs, so an anonymous client could otherwise hold 16 MiB on each connection.
type bodyLimiter struct{ sessions *session.Manager }

// selectLimits runs before the body is read, so an oversized one is refused by its Content-Length.
func (l bodyLimiter) selectLimits(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if isUpload(header) && l.hasValidToken(header) {
		return fasthttp.RequestConfig{MaxRequestBodySize: sharedride.MaxUploadBytes, ReadTimeout: transferTimeout}
	}
	return fasthttp.RequestConfig{MaxRequestBodySize: maxBodyBytes, ReadTimeout: readTimeout}
}

// writeReadError answers a request that failed before it reached the middleware.
func (l bodyLimiter) writeReadError(c *fiber.Ctx, err error) error {
	if !errors.Is(err, fiber.ErrRequestEntityTooLarge) {
		return writeError(c, err)
	}
	enableLingering(c.Context().Conn())
	switch header := &c.Request().Header; {
	case !isUpload(header):
		return writeError(c, errBodyTooLarge)
	case !l.hasValidToken(header):
		return writeError(c, api.ErrUnauthorized)
	default:
		return writeError(c, sharedride.ErrUploadTooLarge)
	}
}

func (l bodyLimiter) hasValidToken(header *fasthttp.RequestHeader) bool {
	_, err := l.sessions.ParseHeader(header)
	return err == nil
}

func isUpload(header *fasthttp.RequestHeader) bool {
	path, _, _ := strings.Cut(string(header.RequestURI()), "?")
	return header.IsPost() && path == sharedride.UploadPath
}
