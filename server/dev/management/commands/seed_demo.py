from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from dev.town.geography import DEFAULT_CENTER, TOWN_NAME, Town
from dev.town.seeding.gazetteer import find_seeded_center
from dev.town.seeding.town import has_active_sample_balloon, seed_town
from posts.geometry import GeoPoint

# Keeps the whole town within the latitudes at which posts are accepted.
MAX_CENTER_LATITUDE_DEGREES = 84


class Command(BaseCommand):
    help = "Fills an invented town with sample data, unless its balloons are still active."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--lat", type=float, help="moves the town's centre; requires --lng")
        parser.add_argument("--lng", type=float, help="moves the town's centre; requires --lat")

    def handle(self, *args: Any, **options: Any) -> None:
        seeded_center = find_seeded_center()
        center = parse_center(options["lat"], options["lng"]) or seeded_center or DEFAULT_CENTER
        description = f"the sample town {TOWN_NAME} at {center.lat}, {center.lng}"
        if center == seeded_center and has_active_sample_balloon():
            self.stdout.write(f"Kept {description}: its posts are still active.")
            return
        post_count = seed_town(Town(center))
        self.stdout.write(self.style.SUCCESS(f"Seeded {description} with {post_count} posts."))


def parse_center(lat: float | None, lng: float | None) -> GeoPoint | None:
    if lat is None and lng is None:
        return None
    if lat is None or lng is None:
        raise CommandError("--lat and --lng are required together.")
    if not (abs(lat) <= MAX_CENTER_LATITUDE_DEGREES and abs(lng) <= 180):
        raise CommandError(
            f"--lat must be within ±{MAX_CENTER_LATITUDE_DEGREES} and --lng within ±180, "
            f"got {lat}, {lng}."
        )
    return GeoPoint(round(lat, 6), round(lng, 6))
