WITH clustered AS (
    SELECT
        *,
        -- ST_ClusterDBSCAN is planar. Web Mercator stretches distances by 1 / cos(latitude).
        ST_ClusterDBSCAN(
            ST_Transform(shape, 3857),
            merge_distance_meters / (SELECT cos(radians(avg(abs(ST_YMin(shape))))) FROM staged_place),
            1
        ) OVER (PARTITION BY name_key, house_number_key, merge_distance_meters) AS cluster_id
    FROM staged_place
    WHERE ST_YMin(shape) > -90 AND ST_YMax(shape) < 90
),
ranked AS (
    SELECT
        *,
        rank() OVER (
            PARTITION BY name_key, house_number_key, merge_distance_meters, cluster_id
            ORDER BY precedence
        ) AS precedence_rank
    FROM clustered
),
merged AS (
    SELECT
        name_key,
        house_number_key,
        min(kind) AS kind,
        mode() WITHIN GROUP (ORDER BY name) AS name,
        mode() WITHIN GROUP (ORDER BY name_words) AS name_words,
        mode() WITHIN GROUP (ORDER BY house_number) AS house_number,
        ST_Collect(shape) AS shape
    FROM ranked
    WHERE precedence_rank = 1
    GROUP BY name_key, house_number_key, merge_distance_meters, cluster_id
),
located AS (
    SELECT
        *,
        -- The centroid of an outline is inside it, but that of a curved street is off the street.
        CASE
            WHEN ST_IsClosed(shape) THEN ST_Centroid(shape)
            ELSE ST_ClosestPoint(shape, ST_Centroid(shape))
        END::geography AS point
    FROM merged
)
INSERT INTO geocoding_place (
    source, kind, name, house_number, locality, point, name_words, name_key, house_number_key
)
SELECT
    %(source)s, kind, located.name, house_number, coalesce(nearest.name, ''), located.point,
    name_words, name_key, house_number_key
FROM located
LEFT JOIN LATERAL (
    SELECT name, point <-> located.point AS distance_meters
    FROM staged_locality
    ORDER BY distance_meters
    LIMIT 1
) AS nearest ON kind <> 'locality' AND nearest.distance_meters <= %(max_locality_meters)s
-- Rows of one name share pages, so a prefix search reads few of them.
ORDER BY house_number_key, name_key;
