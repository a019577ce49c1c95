package testutil

import (
	"cmp"
	"os"
	"strconv"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/golangmigrator"
	"github.com/stretchr/testify/require"

	"kinstay/migrations"
)

const defaultDatabaseURL = "postgres://localhost:5432/postgres"

// packageLock keeps the connection of acquirePackageLock open until the test binary exits.
var packageLock struct {
	sync.Mutex
	connection *pgx.Conn
}

// CreateDatabase returns the URL of a migrated database on the server at TEST_DATABASE_URL. The
// database is dropped when the test passes, and kept for inspection when it fails.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	connection, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	acquirePackageLock(t, connection)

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

// acquirePackageLock serializes the packages of one `go test` process. It runs a package per core and
// a test per core in each, which would exceed PostgreSQL's default of 100 connections.
func acquirePackageLock(t testing.TB, connectionConfig *pgx.ConnConfig) {
	t.Helper()
	packageLock.Lock()
	defer packageLock.Unlock()
	if packageLock.connection != nil {
		return
	}
	connection, err := pgx.ConnectConfig(t.Context(), connectionConfig)
	require.NoError(t, err, "start PostgreSQL, or set TEST_DATABASE_URL")
	_, err = connection.Exec(t.Context(), "SELECT pg_advisory_lock($1)", os.Getppid())
	require.NoError(t, err)
	packageLock.connection = connection
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
