"""Text normalization that the import and the search share."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass

from anyascii import anyascii

MAX_HOUSE_NUMBER_WORDS = 6

_HOUSE_NUMBER = re.compile(r"\d+[a-z]?( \d+[a-z]?| [a-z]| bis| ter)*")


@dataclass(frozen=True)
class SearchTerm:
    """One interpretation of a query: a name, or a street name and a house number."""

    words: tuple[str, ...]
    house_number_key: str = ""
    is_number_first: bool = False

    @property
    def text(self) -> str:
        return " ".join(self.words)

    @property
    def name_key(self) -> str:
        return "".join(self.words)


def split_words(text: str) -> tuple[str, ...]:
    """Returns the lower-case ASCII words of `text`, without accents or punctuation."""
    # anyascii spells symbols out (an emoji becomes its name), which nobody types.
    without_symbols = "".join(
        " " if unicodedata.category(character) == "So" else character for character in text
    )
    ascii_text = anyascii(without_symbols).lower()
    return tuple(re.findall(r"[a-z0-9]+", re.sub(r"['`]", "", ascii_text)))


def build_house_number_key(words: Sequence[str]) -> str:
    """Gives "12 a" and "12A" one key, and keeps "1-3" distinct from "13"."""
    return re.sub(r"-(?=[a-z])", "", "-".join(words))


def list_house_number_keys(house_number: str) -> list[str]:
    """Returns the key of `house_number`, then the key of each number in a list or range."""
    words = split_words(house_number)
    full_key = build_house_number_key(words)
    part_keys = [part for part in full_key.split("-") if part[:1].isdigit()]
    return [key for key in dict.fromkeys([full_key, *part_keys]) if key]


def parse_search_terms(words: tuple[str, ...]) -> list[SearchTerm]:
    """Returns every interpretation of `words`, since names contain numbers too."""
    terms = [SearchTerm(words)]
    for length in range(1, min(MAX_HOUSE_NUMBER_WORDS, len(words) - 1) + 1):
        if _HOUSE_NUMBER.fullmatch(" ".join(words[-length:])):
            terms.append(SearchTerm(words[:-length], build_house_number_key(words[-length:])))
        if _HOUSE_NUMBER.fullmatch(" ".join(words[:length])):
            key = build_house_number_key(words[:length])
            terms.append(SearchTerm(words[length:], key, is_number_first=True))
    return terms
