// Command server runs the API, the worker, or both. docs/server.md lists its settings.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	_ "gocloud.dev/blob/s3blob" // Registers s3:// for MEDIA_BUCKET_URL.
	"golang.org/x/sync/errgroup"

	"dohray/server/internal/app"
	"dohray/server/internal/config"
)

const (
	roleAPI    = "api"
	roleWorker = "worker"
	roleAll    = "all"
)

func main() {
	role := flag.String("role", roleAll, "what to run: api, worker or all")
	flag.Parse()
	if err := runServer(*role); err != nil {
		slog.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(role string) error {
	if role != roleAPI && role != roleWorker && role != roleAll {
		return fmt.Errorf("-role is %q, expected api, worker or all", role)
	}
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	externals, err := app.NewExternals(ctx, settings)
	if err != nil {
		return err
	}
	server, err := app.Open(ctx, settings, externals)
	if err != nil {
		return err
	}
	defer server.Close()
	handler, err := server.API.BuildHandler()
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	if role != roleWorker {
		group.Go(func() error { return server.ServeAPI(ctx, handler) })
	}
	if role != roleAPI {
		group.Go(func() error { return server.RunWorker(ctx) })
	}
	return group.Wait()
}
