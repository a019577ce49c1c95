DROP TABLE cached_forecasts;
