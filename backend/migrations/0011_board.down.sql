DROP VIEW content_items;
DROP TABLE blocks, reports, reactions, comments, post_photos, posts;
