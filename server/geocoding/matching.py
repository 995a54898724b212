"""The ways in which a search term can match a place. Each makes one bounded query."""

from dataclasses import dataclass
from difflib import SequenceMatcher
from enum import IntEnum
from typing import Any

from django.contrib.gis.db.models.functions import GeometryDistance
from django.contrib.gis.geos import Point
from django.contrib.postgres.search import TrigramSimilarity
from django.db.models import Q, QuerySet, Value

from geocoding.models import Place, PlaceKind
from geocoding.normalization import SearchTerm

MAX_RESULT_COUNT = 10
MAX_TYPO_CANDIDATE_COUNT = 40
MIN_TYPO_KEY_LENGTH = 4
MIN_TYPO_SIMILARITY = 0.75
# Ranks a typo in a whole name above the same typo in the start of a longer name.
TYPO_PREFIX_WEIGHT = 0.95


class MatchLevel(IntEnum):
    EXACT_LOCALITY = 0
    EXACT = 1
    PREFIX = 2
    WORD_PREFIXES = 3
    TYPO = 4


@dataclass(frozen=True)
class PlaceMatch:
    place: Place
    term: SearchTerm
    level: MatchLevel
    distance_meters: float
    similarity: float = 1.0

    @property
    def sort_key(self) -> tuple[int, float, bool, float]:
        has_other_spacing = (
            self.level == MatchLevel.EXACT and self.place.name_words != self.term.text
        )
        return (self.level, -self.similarity, has_other_spacing, self.distance_meters)


def match_prefix(term: SearchTerm, origin: Point | None) -> list[PlaceMatch]:
    """Matches names that equal or start with `term`, ignoring spaces."""
    is_exact = Q(name_key=term.name_key)
    places = (
        _filter_places(term, origin)
        .filter(name_key__startswith=term.name_key)
        .annotate(is_exact=is_exact, is_exact_locality=is_exact & Q(kind=PlaceKind.LOCALITY))
        .order_by("-is_exact_locality", "-is_exact", "distance_meters", "name_key")
    )
    return [
        PlaceMatch(place, term, _get_prefix_level(place, term), place.distance_meters)
        for place in places[:MAX_RESULT_COUNT]
    ]


def match_word_prefixes(term: SearchTerm, origin: Point | None) -> list[PlaceMatch]:
    """Matches names in which each word of `term` starts a word, in any order."""
    # Normalized words hold letters and digits only, so they need no escaping.
    conditions = [Q(name_words__regex=rf"\m{word}") for word in term.words]
    places = (
        _filter_places(term, origin).filter(*conditions).order_by("distance_meters", "name_key")
    )
    return [
        PlaceMatch(place, term, MatchLevel.WORD_PREFIXES, place.distance_meters)
        for place in places[:MAX_RESULT_COUNT]
    ]


def match_typos(term: SearchTerm, origin: Point | None) -> list[PlaceMatch]:
    """Takes candidates from the trigram index and scores them by their character sequence."""
    if len(term.name_key) < MIN_TYPO_KEY_LENGTH:
        return []
    text = term.text
    candidates = (
        _filter_places(term, origin)
        .filter(Q(name_words__trigram_similar=text) | Q(name_words__trigram_word_similar=text))
        .order_by(TrigramSimilarity("name_words", text).desc(), "distance_meters", "name_key")
    )
    matches = (
        PlaceMatch(place, term, MatchLevel.TYPO, place.distance_meters, _score_typo(place, term))
        for place in candidates[:MAX_TYPO_CANDIDATE_COUNT]
    )
    return [match for match in matches if match.similarity >= MIN_TYPO_SIMILARITY]


def _filter_places(term: SearchTerm, origin: Point | None) -> QuerySet[Any]:
    distance = Value(0.0) if origin is None else GeometryDistance("point", origin)
    return Place.objects.filter(house_number_key=term.house_number_key).annotate(
        distance_meters=distance
    )


def _get_prefix_level(place: Place, term: SearchTerm) -> MatchLevel:
    if place.name_key != term.name_key:
        return MatchLevel.PREFIX
    return MatchLevel.EXACT_LOCALITY if place.kind == PlaceKind.LOCALITY else MatchLevel.EXACT


def _score_typo(place: Place, term: SearchTerm) -> float:
    """Compares `term` with the whole name, and with the text that starts at each of its words."""
    words = place.name_words.split()
    prefixes = ("".join(words[index:])[: len(term.name_key)] for index in range(len(words)))
    return max(
        _get_similarity(term.name_key, place.name_key),
        *(TYPO_PREFIX_WEIGHT * _get_similarity(term.name_key, prefix) for prefix in prefixes),
    )


def _get_similarity(first: str, second: str) -> float:
    return SequenceMatcher(None, first, second, autojunk=False).ratio()
