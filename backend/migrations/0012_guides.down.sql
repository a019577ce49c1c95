DROP TABLE guide_steps, guides;
DROP TYPE guide_kind;
