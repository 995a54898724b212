CREATE TEMPORARY TABLE staged_place (
    kind text,
    name text,
    house_number text,
    name_words text,
    name_key text,
    house_number_key text,
    precedence integer,
    merge_distance_meters integer,
    shape geometry
);
