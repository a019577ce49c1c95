package database_test

import (
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"kinstay/internal/database"
	"kinstay/internal/testutil"
)

func listTableNames(t *testing.T, databaseURL string) []string {
	t.Helper()
	db, err := database.Open(databaseURL, clockwork.NewFakeClock())
	require.NoError(t, err)
	defer database.Close(db)
	tableNames, err := db.Migrator().GetTables()
	require.NoError(t, err)
	return tableNames
}

func revertMigrations(t *testing.T, databaseURL string) {
	t.Helper()
	migrator, err := database.NewMigrator(databaseURL)
	require.NoError(t, err)
	defer migrator.Close()
	require.NoError(t, migrator.Down())
}

func TestMigrationsRevertCompletelyAndApplyAgain(t *testing.T) {
	t.Parallel()
	databaseURL := testutil.CreateDatabase(t)
	expected := listTableNames(t, databaseURL)

	revertMigrations(t, databaseURL)
	require.Equal(t, []string{"schema_migrations"}, listTableNames(t, databaseURL))
	require.NoError(t, database.Migrate(databaseURL))

	assert.ElementsMatch(t, expected, listTableNames(t, databaseURL))
}

func TestSeveralInstancesCanMigrateAtOnce(t *testing.T) {
	t.Parallel()
	databaseURL := testutil.CreateDatabase(t)
	revertMigrations(t, databaseURL)

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return database.Migrate(databaseURL) })
	}

	assert.NoError(t, instances.Wait())
}
