"""The sample town's pictures, drawn on demand so that the repository holds no image files."""

from functools import cache

from PIL import ImageOps

from common.images import encode_jpeg
from dev.town.pictures import animals, food, objects, places
from dev.town.pictures.canvas import SCENE_HEIGHT, SCENE_WIDTH

LOGO_EDGE_PIXELS = 384

_SCENES = {
    "beagle_portrait": (animals.draw_beagle_portrait, "A tan and white beagle in a red collar"),
    "beagle_in_park": (animals.draw_beagle_in_park, "A beagle on the grass with a tennis ball"),
    "cat": (animals.draw_cat, "A grey cat with a white chest"),
    "swans": (animals.draw_swans, "A swan and two cygnets on a pond"),
    "buns": (food.draw_buns, "Three cardamom buns on a plate"),
    "coffee": (food.draw_coffee, "A coffee with a heart in the foam"),
    "bread": (food.draw_bread, "A sourdough loaf on a board"),
    "noodles": (food.draw_noodles, "A bowl of noodles with egg"),
    "market_stall": (food.draw_market_stall, "A fruit stall under a striped awning"),
    "bicycle": (objects.draw_bicycle, "A green bicycle with a basket"),
    "books": (objects.draw_books, "A mug on a stack of books"),
    "plants": (objects.draw_plants, "Three potted plants"),
    "keys": (objects.draw_keys, "Two keys on a fox key ring"),
    "vases": (objects.draw_vases, "Two vases and a bowl"),
    "sunset": (places.draw_sunset, "The sun setting behind a bridge"),
    "street_party": (places.draw_street_party, "Bunting and balloons in front of houses"),
    "roadworks": (places.draw_roadworks, "A barrier and cones across a street"),
    "concert": (places.draw_concert, "A saxophone under a spotlight"),
    "stage": (places.draw_stage, "A stage set with a sailing boat and the moon"),
    "football_pitch": (places.draw_football_pitch, "A football in front of a goal"),
}


@cache
def render_picture(name: str) -> bytes:
    draw_scene, _ = _SCENES[name]
    canvas = draw_scene()
    canvas.draw_box(SCENE_WIDTH // 2 - 21, SCENE_HEIGHT - 20, 42, 14, "#00000055", radius=7)
    canvas.draw_text(SCENE_WIDTH // 2, SCENE_HEIGHT - 13, "Sample", "#ffffff", size=8)
    return encode_jpeg(canvas.render())


@cache
def render_logo(name: str) -> bytes:
    """The centre of the picture `name`."""
    draw_scene, _ = _SCENES[name]
    return encode_jpeg(ImageOps.fit(draw_scene().render(), (LOGO_EDGE_PIXELS, LOGO_EDGE_PIXELS)))


def get_alt_text(name: str) -> str:
    return _SCENES[name][1]
