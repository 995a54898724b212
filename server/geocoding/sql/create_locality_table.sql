CREATE TEMPORARY TABLE staged_locality AS
SELECT name, ST_Centroid(shape)::geography AS point
FROM staged_place
WHERE kind = 'locality';

CREATE INDEX ON staged_locality USING gist (point);

ANALYZE staged_place, staged_locality;
