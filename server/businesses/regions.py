"""The countries and time zones that the editor offers, from the IANA time zone database."""

from functools import cache
from importlib.resources import files

import phonenumbers
from anyascii import anyascii

from businesses.schemas import Region

# The database's own name, "Britain (UK)", is not one that people search for.
COUNTRY_NAME_OVERRIDES = {"GB": "United Kingdom"}


@cache
def list_regions() -> list[Region]:
    country_names = {row[0]: row[1] for row in read_table("iso3166.tab")} | COUNTRY_NAME_OVERRIDES
    regions = [
        Region(
            country_code=country_code,
            country_name=country_names[country_code],
            calling_code=phonenumbers.country_code_for_region(country_code),
            time_zone=time_zone,
        )
        for country_code, _, time_zone, *_ in read_table("zone.tab")
        if country_code in phonenumbers.SUPPORTED_REGIONS
    ]
    return sorted(regions, key=lambda region: (anyascii(region.country_name), region.time_zone))


def read_table(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]
