package app

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"slices"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"github.com/gofiber/fiber/v2/middleware/helmet"
	"github.com/gofiber/fiber/v2/middleware/recover"

	"tornante.app/server/internal/api"
)

const (
	maxHeaderBytes = 16 << 10
	readTimeout    = 15 * time.Second
	// transferTimeout covers a whole ride on a slow mobile connection, in either direction.
	transferTimeout = 2 * time.Minute
	idleTimeout     = 75 * time.Second
	// handlerTimeout is below the app's 15 s, so that the rider gets the server's message.
	handlerTimeout = 12 * time.Second
)

var errOriginNotAllowed = api.NewError(fiber.StatusForbidden, "origin_not_allowed", "This website is not allowed to use the Tornante server.")

func newRouter(allowedOrigins []string, bodyLimits bodyLimiter, logger *slog.Logger) *fiber.App {
	router := fiber.New(fiber.Config{
		DisableStartupMessage:        true,
		DisablePreParseMultipartForm: true,
		CaseSensitive:                true,
		StrictRouting:                true,
		BodyLimit:                    maxBodyBytes,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 transferTimeout,
		IdleTimeout:                  idleTimeout,
		ErrorHandler:                 bodyLimits.writeReadError,
	})
	router.Server().HeaderReceived = bodyLimits.selectLimits

	isAllowedOrigin := func(origin string) bool { return slices.Contains(allowedOrigins, origin) }
	router.Use(
		logRequests(logger),
		recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: func(*fiber.Ctx, any) {
			logger.Error("handler panicked", "stack", string(debug.Stack()))
		}}),
		helmet.New(helmet.Config{ContentSecurityPolicy: "default-src 'none'; style-src 'unsafe-inline'"}),
		refuseForeignOrigins(isAllowedOrigin),
		cors.New(cors.Config{AllowOriginsFunc: isAllowedOrigin, ExposeHeaders: fiber.HeaderRetryAfter, MaxAge: 600}),
		prepareRequest,
	)
	return router
}

// refuseForeignOrigins also covers websockets, which CORS does not. React Native's websocket
// sends the server's own origin.
func refuseForeignOrigins(isAllowedOrigin func(string) bool) fiber.Handler {
	return func(c *fiber.Ctx) error {
		origin := c.Get(fiber.HeaderOrigin)
		host := string(c.Request().Host())
		if origin == "" || origin == "https://"+host || origin == "http://"+host || isAllowedOrigin(origin) {
			return c.Next()
		}
		return errOriginNotAllowed
	}
}

func prepareRequest(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), handlerTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Next()
}

// logRequests logs the route pattern. The URL, headers and body can hold private data.
func logRequests(logger *slog.Logger) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startedAt := time.Now()
		handlerErr := c.Next()
		if handlerErr != nil {
			if err := writeError(c, handlerErr); err != nil {
				return fmt.Errorf("write error response: %w", err)
			}
		}
		status := c.Response().StatusCode()
		attributes := []any{"method", c.Method(), "route", c.Route().Path, "status", status, "durationMs", time.Since(startedAt).Milliseconds()}
		if status >= fiber.StatusInternalServerError {
			logger.Error("request", append(attributes, "error", handlerErr)...)
		} else {
			logger.Info("request", attributes...)
		}
		return nil
	}
}
