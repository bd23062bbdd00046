// Package app assembles the server from its settings and its outside services.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
	"gocloud.dev/blob"

	"dohray/server/internal/account"
	"dohray/server/internal/auth"
	"dohray/server/internal/billing"
	"dohray/server/internal/choir"
	"dohray/server/internal/config"
	"dohray/server/internal/database"
	"dohray/server/internal/event"
	"dohray/server/internal/httpapi"
	"dohray/server/internal/job"
	"dohray/server/internal/media"
	"dohray/server/internal/push"
	"dohray/server/internal/queue"
	"dohray/server/internal/quota"
	"dohray/server/internal/ratelimit"
	"dohray/server/internal/sheet"
	"dohray/server/internal/social"
	"dohray/server/internal/user"
)

const dependencyCheckTimeout = 5 * time.Second

func init() {
	redis.SetLogger(redisLogger{})
}

// redisLogger demotes the client's own messages, which repeat the errors that it returns.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, values ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, values...))
}

// App is a connected server, which can serve the API, run the worker, or both.
type App struct {
	API    *httpapi.Server
	Worker *job.Worker
	DB     *database.DB
	Redis  *redis.Client

	settings config.Config
	bucket   *blob.Bucket
	queue    *queue.Queue
}

// Open connects to PostgreSQL, Redis and the media store, and applies migrations.
func Open(ctx context.Context, settings config.Config, externals Externals) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true

	app := &App{settings: settings, Redis: redis.NewClient(redisOptions)}
	if app.DB, err = database.Open(settings.DatabaseURL, settings.DatabasePoolSize); err != nil {
		return nil, err
	}
	if app.bucket, err = media.OpenBucket(ctx, settings.MediaBucketURL, settings.MediaDirectory); err != nil {
		return nil, fmt.Errorf("open the media store: %w", err)
	}
	if err := app.checkDependencies(ctx); err != nil {
		return nil, err
	}
	if err := app.DB.Migrate(ctx); err != nil {
		return nil, err
	}
	app.createServices(externals)
	return app, nil
}

// Close releases the connections.
func (a *App) Close() error {
	return errors.Join(a.bucket.Close(), a.Redis.Close(), a.DB.Close())
}

func (a *App) checkDependencies(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, dependencyCheckTimeout)
	defer cancel()
	if err := a.DB.Ping(ctx); err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	if err := a.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to Redis: %w", err)
	}
	if isAccessible, err := a.bucket.IsAccessible(ctx); !isAccessible {
		return errors.Join(errors.New("the media store is not accessible"), err)
	}
	return nil
}

func (a *App) createServices(externals Externals) {
	db, now, namespace := a.DB, externals.Now, a.settings.RedisNamespace
	secret := []byte(a.settings.SessionSecret)
	a.queue = queue.New(a.Redis, namespace)
	events := event.NewBus(a.Redis, namespace)
	limiter := ratelimit.NewLimiter(a.Redis, namespace)

	users := &user.Service{DB: db, Now: now}
	quotas := &quota.Service{DB: db, Events: events, Now: now}
	files := &media.Service{DB: db, Bucket: a.bucket, Now: now}
	sheets := &sheet.Service{
		DB: db, Events: events, Media: files, Now: now, MaxStorageBytes: sheet.StorageLimitBytes, MaxHistoryRowCount: sheet.HistoryRowLimit,
	}
	choirs := &choir.Service{DB: db, Events: events, Quota: quotas, Sheets: sheets, Now: now}
	jobs := &job.Service{DB: db, Events: events, Queue: a.queue, Media: files, Quota: quotas, Sheets: sheets, Now: now}
	notices := &push.Service{DB: db, Senders: externals.PushSenders}

	a.API = &httpapi.Server{
		Accounts: &account.Service{
			DB: db, Events: events, Queue: a.queue, Users: users, Quota: quotas, Media: files, Sheets: sheets, Choirs: choirs, Now: now,
		},
		Billing:  &billing.Service{DB: db, Events: events, Choirs: choirs, Stores: externals.Stores, Now: now},
		Choirs:   choirs,
		Codes:    &auth.Codes{DB: db, Limiter: limiter, Mailer: externals.Mailer, Secret: secret, Now: now},
		Events:   events,
		Jobs:     jobs,
		Limiter:  limiter,
		Links:    externals.Links,
		Media:    files,
		Push:     notices,
		Quota:    quotas,
		Sessions: &auth.Sessions{DB: db, Events: events, Secret: secret, Now: now},
		Sheets:   sheets,
		Social:   &social.Broker{DB: db, Redis: a.Redis, Namespace: namespace, Users: users, Providers: externals.IdentityProviders},
		Users:    users,

		LinkHosts:         externals.LinkHosts,
		PublicURL:         a.settings.PublicURL,
		TrustedProxies:    a.settings.TrustedProxies,
		CheckDependencies: a.checkDependencies,
	}
	a.Worker = &job.Worker{
		Jobs:             jobs,
		Analyser:         externals.Analyser,
		Links:            externals.Links,
		Notifier:         notices,
		HeartbeatTimeout: a.settings.JobHeartbeatTimeout,
	}
}
