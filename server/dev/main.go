// Command dev runs the API and the worker for development, with local defaults,
// stand-ins for outside services, and the routes under /dev.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/rs/cors"
	"github.com/wneessen/go-mail"
	"golang.org/x/sync/errgroup"

	"dohray/server/dev/localdb"
	"dohray/server/dev/standin"
	"dohray/server/internal/app"
	"dohray/server/internal/auth"
	"dohray/server/internal/billing"
	"dohray/server/internal/config"
	"dohray/server/internal/push"
	"dohray/server/internal/social"
)

var defaultEnvironment = map[string]string{
	"LISTEN_ADDRESS":  "127.0.0.1:8080",
	"SESSION_SECRET":  "a secret for development, and for nothing else",
	"DATABASE_URL":    localdb.DefaultDatabaseURL,
	"REDIS_URL":       localdb.DefaultRedisURL,
	"REDIS_NAMESPACE": "dohray-dev",
	"MEDIA_DIRECTORY": "../.data/media",
	"SMTP_HOST":       "127.0.0.1",
	"SMTP_PORT":       "1025",
	"SMTP_FROM":       "Dohray <hello@dohray.test>",
}

var previewCORS = cors.New(cors.Options{
	AllowedOrigins: []string{"http://127.0.0.1:*", "http://localhost:*"},
	AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
	AllowedHeaders: []string{"*"},
	MaxAge:         3600,
})

func main() {
	useCannedJobs := flag.Bool("canned-jobs", false, "return a fixed score instead of analysing audio")
	flag.Parse()
	if err := runServer(*useCannedJobs); err != nil {
		fmt.Fprintln(os.Stderr, "The development server cannot run:", err)
		os.Exit(1)
	}
}

func runServer(useCannedJobs bool) error {
	settings, err := parseSettings()
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(settings.LogLevel)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if err := localdb.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	analyser := &standin.Analyser{}
	externals, err := createExternals(ctx, settings)
	if err != nil {
		return err
	}
	if !useCannedJobs {
		analyser.Real = externals.Analyser
	}
	externals.Analyser = analyser
	server, err := app.Open(ctx, settings, externals)
	if err != nil {
		return err
	}
	defer server.Close()

	handler, err := server.API.BuildHandler()
	if err != nil {
		return err
	}
	mux := http.NewServeMux()
	mux.Handle("/", handler)
	mux.Handle("/dev/", (&devRoutes{server: server, analyser: analyser}).buildHandler())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.ServeAPI(ctx, previewCORS.Handler(mux)) })
	group.Go(func() error { return server.RunWorker(ctx) })
	return group.Wait()
}

func parseSettings() (config.Config, error) {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, env.ToMap(os.Environ()))
	if environment["PUBLIC_URL"] == "" {
		environment["PUBLIC_URL"] = "http://" + environment["LISTEN_ADDRESS"]
	}
	return config.Parse(environment)
}

func createExternals(ctx context.Context, settings config.Config) (app.Externals, error) {
	externals, err := app.NewExternals(ctx, settings)
	if err != nil {
		return app.Externals{}, err
	}
	externals.Links = standin.Links{Real: externals.Links}
	externals.Stores = map[string]billing.Store{billing.Apple: standin.Store{}, billing.Google: standin.Store{}}
	externals.PushSenders = map[string]push.Sender{push.IOS: standin.PushLog{}, push.Android: standin.PushLog{}}
	externals.IdentityProviders = map[string]social.Provider{
		social.Google: standin.IdentityProvider{Name: social.Google},
		social.Apple:  standin.IdentityProvider{Name: social.Apple},
	}
	externals.Mailer, err = auth.NewSMTPMailer(settings.SMTP, mail.WithTLSPolicy(mail.NoTLS))
	return externals, err
}
