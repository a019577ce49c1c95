DROP TABLE visits, contacts;
