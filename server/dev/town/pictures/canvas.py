"""Antialiased flat drawing. Coordinates are units of a 400 by 300 scene."""

from PIL import Image, ImageDraw, ImageFont, ImageOps

SCENE_WIDTH = 400
SCENE_HEIGHT = 300
# Pillow does not antialias shapes, so they are drawn larger and then reduced.
PIXELS_PER_UNIT = 5
SUPERSAMPLING_FACTOR = 2
SMOOTHING_PASS_COUNT = 4

Vertex = tuple[float, float]


class Canvas:
    """A path is a string of "x,y" pairs. A colour is "#rrggbb" or "#rrggbbaa"."""

    def __init__(self, top_color: str, bottom_color: str) -> None:
        gradient = ImageOps.colorize(Image.linear_gradient("L"), top_color, bottom_color)
        size = (SCENE_WIDTH * PIXELS_PER_UNIT, SCENE_HEIGHT * PIXELS_PER_UNIT)
        self._image = gradient.resize(size, Image.Resampling.NEAREST)
        self._draw = ImageDraw.Draw(self._image, "RGBA")

    def draw_box(
        self, x: float, y: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        corners = _scale([(x, y), (x + width, y + height)])
        self._draw.rounded_rectangle(corners, radius * PIXELS_PER_UNIT, fill=color)

    def draw_oval(self, x: float, y: float, radius_x: float, radius_y: float, color: str) -> None:
        corners = _scale([(x - radius_x, y - radius_y), (x + radius_x, y + radius_y)])
        self._draw.ellipse(corners, fill=color)

    def draw_disc(self, x: float, y: float, radius: float, color: str) -> None:
        self.draw_oval(x, y, radius, radius, color)

    def draw_ring(self, x: float, y: float, radius: float, color: str, width: float) -> None:
        corners = _scale([(x - radius, y - radius), (x + radius, y + radius)])
        self._draw.ellipse(corners, outline=color, width=round(width * PIXELS_PER_UNIT))

    def draw_polygon(self, path: str, color: str, at: Vertex = (0, 0)) -> None:
        self._draw.polygon(_scale(_parse_path(path, at)), fill=color)

    def draw_blob(self, path: str, color: str, at: Vertex = (0, 0)) -> None:
        """Fills `path` with rounded corners. A repeated vertex stays sharp."""
        self._draw.polygon(_scale(_smooth(_parse_path(path, at), is_closed=True)), fill=color)

    def draw_line(self, path: str, color: str, width: float, at: Vertex = (0, 0)) -> None:
        self._stroke(_parse_path(path, at), color, width)

    def draw_curve(self, path: str, color: str, width: float, at: Vertex = (0, 0)) -> None:
        self._stroke(_smooth(_parse_path(path, at), is_closed=False), color, width)

    def draw_text(self, x: float, y: float, text: str, color: str, size: float) -> None:
        font = ImageFont.load_default(size * PIXELS_PER_UNIT)
        self._draw.text(_scale([(x, y)])[0], text, fill=color, font=font, anchor="mm")

    def render(self) -> Image.Image:
        return self._image.reduce(SUPERSAMPLING_FACTOR)

    def _stroke(self, vertices: list[Vertex], color: str, width: float) -> None:
        self._draw.line(_scale(vertices), fill=color, width=round(width * PIXELS_PER_UNIT))
        for x, y in vertices:
            self.draw_disc(x, y, width / 2, color)


def _parse_path(path: str, origin: Vertex) -> list[Vertex]:
    pairs = (pair.split(",") for pair in path.split())
    return [(origin[0] + float(x), origin[1] + float(y)) for x, y in pairs]


def _scale(vertices: list[Vertex]) -> list[Vertex]:
    return [(x * PIXELS_PER_UNIT, y * PIXELS_PER_UNIT) for x, y in vertices]


def _smooth(vertices: list[Vertex], *, is_closed: bool) -> list[Vertex]:
    """Chaikin's corner cutting."""
    for _ in range(SMOOTHING_PASS_COUNT):
        edges = zip(vertices, vertices[1:] + (vertices[:1] if is_closed else []), strict=False)
        cut_vertices = [
            (x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction)
            for (x1, y1), (x2, y2) in edges
            for fraction in (0.25, 0.75)
        ]
        vertices = cut_vertices if is_closed else [vertices[0], *cut_vertices, vertices[-1]]
    return vertices
