// Package app assembles the routes and background work into one server.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"tornante.app/server"
	"tornante.app/server/internal/account"
	"tornante.app/server/internal/api"
	"tornante.app/server/internal/attempt"
	"tornante.app/server/internal/config"
	"tornante.app/server/internal/database"
	"tornante.app/server/internal/events"
	"tornante.app/server/internal/friendship"
	"tornante.app/server/internal/mail"
	"tornante.app/server/internal/session"
	"tornante.app/server/internal/sharedride"
)

const (
	shutdownTimeout = 15 * time.Second
	cleanupInterval = 10 * time.Minute
)

// App is one server instance.
type App struct {
	Router *fiber.App
	db     *gorm.DB
	logger *slog.Logger
	hub    *events.Hub
	codes  *account.CodeMailer
}

// New registers every route on a migrated database.
func New(settings config.Config, db *gorm.DB, logger *slog.Logger) (*App, error) {
	passwords, err := account.NewPasswordHasher(settings.BcryptCost)
	if err != nil {
		return nil, err
	}
	codes, err := newCodeMailer(settings, db, logger)
	if err != nil {
		return nil, err
	}
	sessions := session.NewManager(db, settings.JWTSecret)
	hub := events.NewHub(settings.DatabaseURL, sessions, logger)
	accounts := account.Handler{
		DB: db, Sessions: sessions, Attempts: attempt.NewLimiter(db, settings), Passwords: passwords, Codes: codes, Logger: logger,
	}
	friendships := friendship.Handler{DB: db, Sessions: sessions, MaxFriendCount: settings.MaxFriendCount}
	sharedRides := sharedride.Handler{
		DB: db, Sessions: sessions, MaxShareCount: settings.MaxShareCount, MaxStorageBytes: settings.MaxStorageBytes,
	}

	router := newRouter(settings.AllowedOrigins, bodyLimiter{sessions}, logger)
	application := &App{Router: router, db: db, logger: logger, hub: hub, codes: codes}
	accounts.RegisterRoutes(router)
	friendships.RegisterRoutes(router)
	sharedRides.RegisterRoutes(router)
	hub.RegisterRoutes(router)
	router.Get("/health", application.getHealth)
	router.Get("/privacy", serveFile(fiber.MIMETextHTMLCharsetUTF8, server.PrivacyPage))
	router.Get("/openapi.yaml", serveFile("application/yaml", server.Contract))
	return application, nil
}

// Serve runs until ctx ends. It then completes the requests in progress and closes the websockets.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// The workers outlive ctx, because requests in progress still enqueue mail.
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		a.hub.Run(workerCtx)
		return nil
	})
	group.Go(func() error {
		a.runCleanup(workerCtx)
		return nil
	})
	if a.codes != nil {
		group.Go(func() error { return a.codes.Queue.Run(workerCtx, a.codes.ProcessTask) })
	}
	group.Go(func() error { return a.Router.Listener(lingeringListener{listener}) })
	group.Go(func() error {
		defer stopWorkers()
		<-ctx.Done()
		err := a.Router.ShutdownWithTimeout(shutdownTimeout)
		// Shutdown closes the listener only if serving has begun.
		if closeErr := listener.Close(); !errors.Is(closeErr, net.ErrClosed) {
			err = errors.Join(err, closeErr)
		}
		return err
	})
	a.logger.Info("listening", "address", listener.Addr().String(), "isMailEnabled", a.codes != nil)
	return group.Wait()
}

func newCodeMailer(settings config.Config, db *gorm.DB, logger *slog.Logger) (*account.CodeMailer, error) {
	if !settings.IsMailEnabled() {
		return nil, nil
	}
	sender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	queue, err := mail.NewQueue(settings.RedisURL, settings.MailQueue, logger)
	if err != nil {
		return nil, err
	}
	return &account.CodeMailer{DB: db, Queue: queue, Sender: sender, Secret: settings.JWTSecret}, nil
}

func (a *App) runCleanup(ctx context.Context) {
	for {
		if err := database.DeleteExpiredRows(ctx, a.db); err != nil && ctx.Err() == nil {
			a.logger.Warn("cleanup failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(cleanupInterval):
		}
	}
}

func (a *App) getHealth(c *fiber.Ctx) error {
	if err := a.db.WithContext(c.UserContext()).Exec("SELECT 1").Error; err != nil {
		return fmt.Errorf("%w: %w", api.ErrUnavailable, err)
	}
	return c.JSON(fiber.Map{"status": "ok"})
}

func serveFile(contentType string, content []byte) fiber.Handler {
	return func(c *fiber.Ctx) error {
		c.Set(fiber.HeaderContentType, contentType)
		return c.Send(content)
	}
}
