DROP TABLE photos, albums;
