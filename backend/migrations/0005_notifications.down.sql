DROP INDEX bookings_check_in_idx;
DROP TABLE notification_deliveries, notifications, devices, unfollowed_properties, notification_preferences;
DROP DOMAIN notification_event;
