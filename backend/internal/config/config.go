// Package config reads the server's settings from environment variables.
package config

import (
	"cmp"
	"fmt"
	"net"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSessionSecretLength = 32

// Config holds the settings that every entry point needs.
type Config struct {
	// Host is the IP address to listen on. It is empty for every interface.
	Host        string `env:"LISTEN_HOST"`
	Port        int    `env:"PORT" envDefault:"8080"`
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	// PublicURL is the server's own address, without a trailing slash.
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
	// AppURL is the base of emailed and shared links. It defaults to PublicURL + "/app".
	AppURL string `env:"APP_URL"`
	// SessionSecret signs session tokens and keys the hashes of sign-in codes.
	SessionSecret string `env:"SESSION_SECRET,notEmpty"`
	// WebDirectory holds the web export that is served under /app/. It defaults to web/ beside the
	// executable.
	WebDirectory string `env:"WEB_DIRECTORY"`
	// MediaDirectory holds the uploaded photos. Every instance needs the same one.
	MediaDirectory string `env:"MEDIA_DIRECTORY" envDefault:"media"`
	// TrustedProxies lists the IP addresses and CIDR ranges whose X-Forwarded-For header is trusted.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	// AllowedOrigins lists the CORS origins. It defaults to those of PublicURL and AppURL.
	AllowedOrigins []string `env:"ALLOWED_ORIGINS"`
}

// Parse builds and validates a Config from the variables in environment.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if length := len(config.SessionSecret); length < minSessionSecretLength {
		return Config{}, fmt.Errorf("SESSION_SECRET has %d characters; at least %d are required", length, minSessionSecretLength)
	}
	if err := config.resolveURLs(); err != nil {
		return Config{}, err
	}
	if config.WebDirectory == "" {
		executablePath, err := os.Executable()
		if err != nil {
			return Config{}, fmt.Errorf("find the default WEB_DIRECTORY: %w", err)
		}
		config.WebDirectory = filepath.Join(filepath.Dir(executablePath), "web")
	}
	return config, nil
}

// resolveURLs validates PublicURL and AppURL, and fills in the defaults that derive from them.
func (c *Config) resolveURLs() error {
	c.PublicURL = strings.TrimRight(c.PublicURL, "/")
	publicURL, err := ParseHTTPURL("PUBLIC_URL", c.PublicURL)
	if err != nil {
		return err
	}
	if publicURL.Path != "" {
		return fmt.Errorf("PUBLIC_URL has the path %q; the server must be at the root of its host", publicURL.Path)
	}
	c.AppURL = cmp.Or(strings.TrimRight(c.AppURL, "/"), c.PublicURL+"/app")
	appURL, err := ParseHTTPURL("APP_URL", c.AppURL)
	if err != nil {
		return err
	}
	if len(c.AllowedOrigins) == 0 {
		// A phone's WebSocket sends PublicURL as its origin.
		c.AllowedOrigins = slices.Compact([]string{c.PublicURL, appURL.Scheme + "://" + appURL.Host})
	}
	return nil
}

// GetListenAddress returns Host and Port in the form that net.Listen takes.
func (c Config) GetListenAddress() string {
	return net.JoinHostPort(c.Host, strconv.Itoa(c.Port))
}

// ParseHTTPURL parses value, the setting called name, as an absolute http or https URL.
func ParseHTTPURL(name, value string) (*url.URL, error) {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return nil, fmt.Errorf("%s must be an absolute http:// or https:// URL", name)
	}
	return parsed, nil
}
