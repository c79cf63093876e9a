// Command server migrates the database and serves the Tornante API until SIGINT or SIGTERM.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"tornante.app/server/internal/app"
	"tornante.app/server/internal/config"
	"tornante.app/server/internal/database"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// A second signal ends the process without waiting for the shutdown.
	context.AfterFunc(ctx, stop)

	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))

	db, pool, err := database.Open(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}

	application, err := app.New(settings, db, logger)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress())
	if err != nil {
		return err
	}
	return application.Serve(ctx, listener)
}
