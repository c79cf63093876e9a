package friendship_test

import (
	"testing"

	"tornante.app/server/internal/apitest"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }
