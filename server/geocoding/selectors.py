import re
from collections.abc import Callable, Iterator

from django.contrib.gis.geos import Point

from geocoding.matching import (
    MAX_RESULT_COUNT,
    MatchLevel,
    PlaceMatch,
    match_prefix,
    match_typos,
    match_word_prefixes,
)
from geocoding.normalization import SearchTerm, parse_search_terms, split_words

MAX_QUERY_WORDS = 20
MAX_LOCALITY_WORDS = 3

_POSTCODE = re.compile(r"\d{5,}")

Matcher = Callable[[SearchTerm, Point | None], list[PlaceMatch]]


def search_places(*, query: str, origin: Point | None) -> list[PlaceMatch]:
    """Returns the best matches of `query`, by match level and then by distance from `origin`."""
    words = split_words(query)[:MAX_QUERY_WORDS]
    if not words:
        return []
    if matches := _match_literally(words, origin):
        return matches

    name_words, locality_point = _remove_qualifiers(query, words, origin)
    origin = locality_point or origin
    return next(filter(None, _match_loosely(name_words, name_words != words, origin)), [])


def _match_loosely(
    words: tuple[str, ...], had_qualifiers: bool, origin: Point | None
) -> Iterator[list[PlaceMatch]]:
    """Yields the matches of each fallback, from the strictest to the loosest."""
    if had_qualifiers:
        yield _match_literally(words, origin)
    terms = parse_search_terms(words)
    # An unknown house number on a known street is likelier than a typo in the street's name.
    street_terms = [SearchTerm(term.words) for term in terms if term.house_number_key]
    yield _collect_matches([match_prefix], street_terms, origin)
    yield _collect_matches([match_typos], terms, origin)


def _match_literally(words: tuple[str, ...], origin: Point | None) -> list[PlaceMatch]:
    return _collect_matches([match_prefix, match_word_prefixes], parse_search_terms(words), origin)


def _collect_matches(
    matchers: list[Matcher], terms: list[SearchTerm], origin: Point | None
) -> list[PlaceMatch]:
    """Runs `matchers` in order until the result list is full. A place keeps its first match."""
    matches: dict[int, PlaceMatch] = {}
    for matcher in matchers:
        if len(matches) >= MAX_RESULT_COUNT:
            break
        for term in terms:
            for match in matcher(term, origin):
                matches.setdefault(match.place.pk, match)
    return sorted(matches.values(), key=lambda match: match.sort_key)[:MAX_RESULT_COUNT]


def _remove_qualifiers(
    query: str, words: tuple[str, ...], origin: Point | None
) -> tuple[tuple[str, ...], Point | None]:
    """Splits a postal address into the words to search for and the point of its locality."""
    words = tuple(word for word in words if not _POSTCODE.fullmatch(word)) or words
    for length in range(min(MAX_LOCALITY_WORDS, len(words) - 1), 0, -1):
        matches = match_prefix(SearchTerm(words[-length:]), origin)
        if matches and matches[0].level == MatchLevel.EXACT_LOCALITY:
            return words[:-length], matches[0].place.point

    # Text after a comma can name a region or a country that the gazetteer lacks.
    first_part = re.match(r".*?[^\W\d].*?(?=,\s*(\d{4}|[^\d\s]))", query)
    leading_words = split_words(first_part.group())[:MAX_QUERY_WORDS] if first_part else ()
    return leading_words or words, None
