// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"net/url"
	"reflect"
	"strconv"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config is documented variable by variable in docs/server.md.
type Config struct {
	Host               string         `env:"HOST" envDefault:"127.0.0.1"`
	Port               uint16         `env:"PORT" envDefault:"8080"`
	LogLevel           slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	DatabaseURL        string         `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize   int            `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	JWTSecret          string         `env:"JWT_SECRET,notEmpty"`
	BcryptCost         int            `env:"BCRYPT_COST" envDefault:"12"`
	AllowedOrigins     []string       `env:"CORS_ALLOWED_ORIGINS"`
	TrustedProxies     []netip.Prefix `env:"TRUSTED_PROXIES"`
	AttemptWindow      time.Duration  `env:"ATTEMPT_WINDOW" envDefault:"15m"`
	AttemptsPerAccount int            `env:"ATTEMPTS_PER_ACCOUNT" envDefault:"10"`
	AttemptsPerAddress int            `env:"ATTEMPTS_PER_ADDRESS" envDefault:"100"`
	MaxFriendCount     int64          `env:"MAX_FRIENDS_PER_ACCOUNT" envDefault:"1000"`
	MaxShareCount      int64          `env:"MAX_SHARES_PER_ACCOUNT" envDefault:"5000"`
	MaxStorageBytes    int64          `env:"MAX_STORAGE_BYTES_PER_ACCOUNT" envDefault:"536870912"`
	RedisURL           string         `env:"REDIS_URL"`
	SMTPURL            string         `env:"SMTP_URL"`
	MailFrom           string         `env:"MAIL_FROM"`
	MailQueue          string         `env:"MAIL_QUEUE" envDefault:"mail"`
}

// Load parses environment and returns an error that names an invalid variable.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		// The library names the struct field, not the variable.
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		err = fmt.Errorf("%s: %w", field.Tag.Get("env"), parseError.Err)
	}
	if err == nil {
		err = settings.validate()
	}
	if err != nil {
		return Config{}, fmt.Errorf("invalid configuration: %w", err)
	}
	return settings, nil
}

// ListenAddress returns HOST:PORT.
func (c Config) ListenAddress() string {
	return net.JoinHostPort(c.Host, strconv.Itoa(int(c.Port)))
}

// IsMailEnabled reports whether the server can queue and send mail.
func (c Config) IsMailEnabled() bool {
	return c.RedisURL != "" && c.SMTPURL != ""
}

func (c Config) validate() error {
	var problems []error
	if len(c.JWTSecret) < minSecretLength {
		problems = append(problems, fmt.Errorf("JWT_SECRET must have at least %d bytes", minSecretLength))
	}
	if c.BcryptCost < 10 || c.BcryptCost > 16 {
		problems = append(problems, fmt.Errorf("BCRYPT_COST must be from 10 to 16, got %d", c.BcryptCost))
	}
	if c.IsMailEnabled() && c.MailFrom == "" {
		problems = append(problems, errors.New("MAIL_FROM is required with REDIS_URL and SMTP_URL"))
	}
	for name, value := range map[string]int64{
		"DATABASE_POOL_SIZE":            int64(c.DatabasePoolSize),
		"ATTEMPT_WINDOW":                int64(c.AttemptWindow),
		"ATTEMPTS_PER_ACCOUNT":          int64(c.AttemptsPerAccount),
		"ATTEMPTS_PER_ADDRESS":          int64(c.AttemptsPerAddress),
		"MAX_FRIENDS_PER_ACCOUNT":       c.MaxFriendCount,
		"MAX_SHARES_PER_ACCOUNT":        c.MaxShareCount,
		"MAX_STORAGE_BYTES_PER_ACCOUNT": c.MaxStorageBytes,
	} {
		if value <= 0 {
			problems = append(problems, fmt.Errorf("%s must be positive", name))
		}
	}
	for _, origin := range c.AllowedOrigins {
		if !isOrigin(origin) {
			problems = append(problems, fmt.Errorf("CORS_ALLOWED_ORIGINS entry %q must be http(s)://host[:port]", origin))
		}
	}
	return errors.Join(problems...)
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (value == "http://"+parsed.Host || value == "https://"+parsed.Host)
}
