package main

import (
	_ "embed"
	"fmt"
	"maps"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/joho/godotenv"

	"kinstay/internal/config"
)

//go:embed settings.env
var settingsFile string

// loadSettings reads settings.env and lets the environment override it.
func loadSettings() (config.Config, error) {
	environment, err := godotenv.Unmarshal(settingsFile)
	if err != nil {
		return config.Config{}, fmt.Errorf("parse settings.env: %w", err)
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	if environment["PUBLIC_URL"] == "" {
		environment["PUBLIC_URL"] = "http://localhost:" + environment["PORT"]
	}
	return config.Parse(environment)
}
