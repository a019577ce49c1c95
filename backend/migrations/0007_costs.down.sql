DROP TABLE payment_infos, ledger_entries, extras, rates;
ALTER TABLE bookings DROP COLUMN currency, DROP COLUMN nightly, DROP COLUMN extras, DROP COLUMN estimate;
