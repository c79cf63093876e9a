package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tornante.app/server/internal/config"
)

func loadWith(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{"DATABASE_URL": "postgres://127.0.0.1/tornante", "JWT_SECRET": "0123456789abcdef0123456789abcdef"}
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestDefaultsTrustNoOriginOrProxy(t *testing.T) {
	settings, err := loadWith(nil)

	require.NoError(t, err)
	assert.Empty(t, settings.AllowedOrigins)
	assert.Empty(t, settings.TrustedProxies)
	assert.Equal(t, "127.0.0.1:8080", settings.ListenAddress())
}

func TestParsesTrustedProxies(t *testing.T) {
	settings, err := loadWith(map[string]string{"TRUSTED_PROXIES": "192.0.2.0/24,2001:db8::/32"})

	require.NoError(t, err)
	assert.Len(t, settings.TrustedProxies, 2)
}

func TestErrorNamesTheInvalidVariable(t *testing.T) {
	for _, testCase := range []struct {
		expectedName string
		overrides    map[string]string
	}{
		{"DATABASE_URL", map[string]string{"DATABASE_URL": ""}},
		{"JWT_SECRET", map[string]string{"JWT_SECRET": ""}},
		{"JWT_SECRET", map[string]string{"JWT_SECRET": "short"}},
		{"PORT", map[string]string{"PORT": "http"}},
		{"TRUSTED_PROXIES", map[string]string{"TRUSTED_PROXIES": "192.0.2.1"}},
		{"BCRYPT_COST", map[string]string{"BCRYPT_COST": "4"}},
		{"ATTEMPTS_PER_ADDRESS", map[string]string{"ATTEMPTS_PER_ADDRESS": "0"}},
		{"CORS_ALLOWED_ORIGINS", map[string]string{"CORS_ALLOWED_ORIGINS": "*"}},
		{"CORS_ALLOWED_ORIGINS", map[string]string{"CORS_ALLOWED_ORIGINS": "https://example.com/"}},
		{"MAIL_FROM", map[string]string{"REDIS_URL": "redis://127.0.0.1", "SMTP_URL": "smtp://127.0.0.1"}},
	} {
		_, err := loadWith(testCase.overrides)

		assert.ErrorContains(t, err, testCase.expectedName)
	}
}
