from argparse import ArgumentParser
from collections.abc import Iterable, Iterator
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from geocoding.models import PlaceSource
from geocoding.openstreetmap import InvalidExtractError, read_extract
from geocoding.records import PlaceRecord
from geocoding.services import EmptyImportError, replace_places

PROGRESS_INTERVAL_RECORDS = 10_000


class Command(BaseCommand):
    help = "Replaces the imported places, streets and addresses with those of an .osm.pbf extract."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file", type=Path, help="OpenStreetMap extract in the PBF format")

    def handle(self, *args: Any, **options: Any) -> None:
        records = self._report_progress(read_extract(options["file"]))
        try:
            place_count = replace_places(source=PlaceSource.OPENSTREETMAP, records=records)
        except (InvalidExtractError, EmptyImportError) as error:
            raise CommandError(f"The gazetteer is unchanged. {error}") from error
        self.stdout.write(self.style.SUCCESS(f"Imported {place_count:,} places."))

    def _report_progress(self, records: Iterable[PlaceRecord]) -> Iterator[PlaceRecord]:
        record_count = 0
        for record_count, record in enumerate(records, start=1):
            if record_count % PROGRESS_INTERVAL_RECORDS == 0:
                self.stdout.write(f"Read {record_count:,} records...")
            yield record
        self.stdout.write(f"Read {record_count:,} records. Merging duplicates...")
