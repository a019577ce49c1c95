// Command dev is the development server: the production code with fake external services, a settable
// clock and demo data.
package main

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"kinstay/dev/demo"
	"kinstay/dev/demo/landscape"
	"kinstay/dev/fakes"
	"kinstay/internal/database"
	"kinstay/internal/server"
)

func main() {
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if err := ensureDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	clock := fakes.NewOffsetClock()
	db, err := database.Open(settings.DatabaseURL, clock)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := demo.SeedEmptyDatabase(ctx, settings, db, clock.Now(), landscape.DrawPicture); err != nil {
		return fmt.Errorf("seed demo data: %w", err)
	}

	services := fakes.NewServices(clock, os.Stdout)
	app, err := server.New(settings, services.BuildDependencies(db, clock, os.Stderr))
	if err != nil {
		return err
	}
	addDevRoutes(app, clock, services)

	listener, err := net.Listen("tcp", settings.GetListenAddress())
	if err != nil {
		return err
	}
	fmt.Printf("API: %s\nApp: %s\n\nTest logins (each emailed code is printed here):\n", settings.PublicURL, settings.AppURL)
	for _, login := range demo.Logins {
		fmt.Printf("  %-20s %s\n", login.Email, login.Description)
	}
	return app.Run(ctx, listener)
}
