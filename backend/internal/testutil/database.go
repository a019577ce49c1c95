package testutil

import (
	"cmp"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/golangmigrator"
	"github.com/stretchr/testify/require"

	"kinstay/migrations"
)

const defaultDatabaseURL = "postgres://localhost:5432/postgres"

// CreateDatabase returns the URL of a migrated database on the server at TEST_DATABASE_URL. The
// database is dropped when the test passes, and kept for inspection when it fails.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	connection, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, "parse TEST_DATABASE_URL")

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       connection.Host,
		Port:       strconv.Itoa(int(connection.Port)),
		User:       connection.User,
		Password:   connection.Password,
		Database:   connection.Database,
		Options:    "sslmode=disable",
		// The default role would add a login with a published password to the server.
		TestRole:                  &pgtestdb.Role{Username: connection.User, Password: connection.Password},
		ForceTerminateConnections: true,
	}, golangmigrator.New(".", golangmigrator.WithFS(migrations.Files))).URL()
}
