from django.contrib.gis.db import models
from django.contrib.postgres.indexes import GinIndex


class PlaceKind(models.TextChoices):
    """In order of precedence: of several merged objects, the first kind represents the rest."""

    LOCALITY = "locality"
    STREET = "street"
    PARK = "park"
    WATER = "water"
    STOP = "stop"
    LANDMARK = "landmark"
    ADDRESS = "address"


class PlaceSource(models.TextChoices):
    OPENSTREETMAP = "osm"
    SAMPLE = "sample"


class Place(models.Model):
    """A gazetteer row. For an address, `name` and the keys derived from it are the street's."""

    source = models.TextField(choices=PlaceSource)
    kind = models.TextField(choices=PlaceKind)
    name = models.TextField()
    house_number = models.TextField(blank=True)
    locality = models.TextField(blank=True)
    point = models.PointField(geography=True, spatial_index=False)

    name_words = models.TextField(help_text="Normalized words of name, separated by spaces.")
    name_key = models.TextField(help_text="name_words without the spaces.")
    house_number_key = models.TextField(blank=True, help_text="Empty unless kind is address.")

    class Meta:
        indexes = (
            models.Index(
                name="place_prefix_index",
                fields=["house_number_key", "name_key"],
                opclasses=["text_pattern_ops", "text_pattern_ops"],
            ),
            # Separate indexes keep a name search from scanning every address of a street.
            GinIndex(
                name="place_name_trigram_index",
                fields=["name_words"],
                opclasses=["gin_trgm_ops"],
                condition=models.Q(house_number_key=""),
            ),
            GinIndex(
                name="place_address_trigram_index",
                fields=["name_words"],
                opclasses=["gin_trgm_ops"],
                condition=~models.Q(house_number_key=""),
            ),
        )

    def __str__(self) -> str:
        return f"{self.name} {self.house_number}".strip()
