create index on permits (plant_id, started_at) where started_at is not null;
