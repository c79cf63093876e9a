package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/hibiken/asynq"
)

const (
	// Delays double from 2 s, so the last retry comes about 17 minutes after the first attempt.
	maxRetryCount   = 9
	firstRetryDelay = 2 * time.Second
	taskTimeout     = time.Minute
	workerCount     = 4
	pollInterval    = 200 * time.Millisecond
)

// Queue stores mail tasks in Redis and runs them with retries.
type Queue struct {
	name   string
	client *asynq.Client
	server *asynq.Server
}

// NewQueue does not connect, so the server starts while Redis is down.
func NewQueue(redisURL, name string, logger *slog.Logger) (*Queue, error) {
	// The error from ParseRedisURI is dropped because it quotes the password.
	connection, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must be redis[s]://[:password@]host:port[/database]")
	}
	server := asynq.NewServer(connection, asynq.Config{
		Concurrency:              workerCount,
		Queues:                   map[string]int{name: 1},
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		Logger:                   queueLogger{logger},
		LogLevel:                 asynq.WarnLevel,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return firstRetryDelay << retryCount
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			logger.Warn("mail task failed", "type", task.Type(), "error", err)
		}),
	})
	return &Queue{name: name, client: asynq.NewClient(connection), server: server}, nil
}

// EnqueueTask stores task for a worker of any instance.
func (q *Queue) EnqueueTask(ctx context.Context, task *asynq.Task) error {
	_, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	if err != nil {
		return fmt.Errorf("enqueue %s: %w", task.Type(), err)
	}
	return nil
}

// Run passes tasks to handler until ctx ends, then closes the queue.
func (q *Queue) Run(ctx context.Context, handler asynq.HandlerFunc) error {
	if err := q.server.Start(discardFailedTasks(handler)); err != nil {
		return fmt.Errorf("start mail workers: %w", err)
	}
	<-ctx.Done()
	q.server.Shutdown()
	return q.client.Close()
}

// discardFailedTasks deletes a task after a permanent failure or its last retry. asynq would
// archive it, with the rider's handle, for 90 days.
func discardFailedTasks(handler asynq.HandlerFunc) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		err := handler(ctx, task)
		retryCount, _ := asynq.GetRetryCount(ctx)
		if err != nil && (errors.Is(err, errUndeliverable) || retryCount >= maxRetryCount) {
			return fmt.Errorf("%w: %w", asynq.RevokeTask, err)
		}
		return err
	}
}

// queueLogger implements asynq.Logger.
type queueLogger struct{ logger *slog.Logger }

func (l queueLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l queueLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l queueLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l queueLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l queueLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
