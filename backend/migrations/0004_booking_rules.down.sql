DROP TABLE picking_groups, booking_rules;
