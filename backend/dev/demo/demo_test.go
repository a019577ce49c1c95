package demo_test

import (
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinstay/dev/demo"
	"kinstay/dev/demo/landscape"
	"kinstay/internal/testutil"
)

// drawOnePixel replaces the real pictures, which are slow to encode under the race detector.
func drawOnePixel(landscape.Scene, int) image.Image {
	return image.NewGray(image.Rect(0, 0, 1, 1))
}

func seedServer(t *testing.T, instance *testutil.Server) {
	t.Helper()
	require.NoError(t, demo.SeedEmptyDatabase(t.Context(), instance.Config, instance.DB, instance.Clock.Now(), drawOnePixel))
}

func TestDemoDataIsValidOnAnyDate(t *testing.T) {
	t.Parallel()
	instants := map[string]string{
		"first hour of a year": "2027-01-01T00:30:00-05:00",
		"start of summer time": "2027-03-14T07:30:00Z",
		"midsummer":            "2027-07-15T16:00:00Z",
		"end of summer time":   "2027-11-07T05:30:00Z",
		"last hour of a year":  "2027-12-31T23:30:00-05:00",
		"leap day":             "2032-02-29T12:00:00Z",
	}
	for name, instant := range instants {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			instance := testutil.StartServer(t)
			instance.SetTime(instant)

			seedServer(t, instance)

			for _, login := range demo.Logins {
				assert.NotEmpty(t, instance.SignIn(login.Email).ListGroups(), login.Email)
			}
		})
	}
}

func TestDatabaseWithAUserIsNotSeeded(t *testing.T) {
	t.Parallel()
	instance := testutil.StartServer(t)
	instance.CreateUser("Ada Okafor")

	seedServer(t, instance)

	assert.Equal(t, 1, instance.CountRows("users"))
}
