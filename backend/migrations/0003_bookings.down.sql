DROP TABLE bookings, properties;
