DROP TABLE invites, memberships, groups;
