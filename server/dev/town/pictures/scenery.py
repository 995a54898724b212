"""Parts that several scenes share."""

from dev.town.pictures.canvas import Canvas

INK = "#2b2438"
CREAM = "#fff8ec"
SHADOW = "#00000022"
FESTIVE_COLORS = ("#ef5b5b", "#ffc857", "#2ec4a5", "#fff8ec", "#a98bf5")


def create_tabletop(wall_color: str, table_color: str, *, table_y: int = 190) -> Canvas:
    canvas = Canvas(wall_color, wall_color)
    canvas.draw_disc(200, 150, 128, "#ffffff2e")
    canvas.draw_box(0, table_y, 400, 300 - table_y, table_color)
    canvas.draw_box(0, table_y, 400, 4, "#ffffff33")
    return canvas


def create_park() -> Canvas:
    canvas = Canvas("#b9e4ee", "#fdf3d8")
    canvas.draw_disc(320, 55, 26, "#fff1b8")
    for x, y in ((70, 50), (215, 34)):
        canvas.draw_box(x - 34, y, 76, 16, "#ffffff", radius=8)
        canvas.draw_disc(x, y + 1, 14, "#ffffff")
    canvas.draw_oval(70, 230, 220, 85, "#a5d28a")
    canvas.draw_oval(360, 240, 220, 85, "#8cc475")
    for x, y, size in ((32, 170, 34), (84, 158, 22), (326, 172, 24), (374, 180, 38)):
        draw_tree(canvas, x, y, size)
    canvas.draw_oval(200, 320, 340, 115, "#6fb261")
    return canvas


def draw_tree(canvas: Canvas, x: float, y: float, size: float) -> None:
    canvas.draw_disc(x, y - size * 1.5, size, "#3f8f5b")
    canvas.draw_disc(x - size * 0.25, y - size * 1.7, size * 0.68, "#55a56b")
    canvas.draw_line(f"0,0 0,{-size * 1.3}", "#6b4a35", size / 6, at=(x, y))


def draw_bunting(canvas: Canvas, y: float) -> None:
    for index, x in enumerate(range(-10, 410, 30)):
        left_y, right_y = (y + 26 - (edge - 200) ** 2 / 1600 for edge in (x, x + 30))
        color = FESTIVE_COLORS[index % len(FESTIVE_COLORS)]
        canvas.draw_polygon(f"{x + 3},{left_y} {x + 27},{right_y} {x + 15},{right_y + 22}", color)
        canvas.draw_line(f"{x},{left_y} {x + 30},{right_y}", CREAM, 1.4)


def draw_houses(
    canvas: Canvas, ground_y: float, colors: tuple[str, ...], window_color: str
) -> None:
    for index, x in enumerate(range(-10, 400, 70)):
        top_y = ground_y - (105, 135, 115)[index % 3]
        outline = f"0,{ground_y} 0,{top_y} 35,{top_y - 28} 70,{top_y} 70,{ground_y}"
        canvas.draw_polygon(outline, colors[index % len(colors)], at=(x, 0))
        canvas.draw_line(f"0,{top_y} 35,{top_y - 28} 70,{top_y}", "#6e4050", 4, at=(x, 0))
        for window_y in range(int(top_y) + 10, int(ground_y) - 50, 32):
            for window_x in (x + 13, x + 42):
                canvas.draw_box(window_x, window_y, 15, 20, window_color, radius=2)
        canvas.draw_box(x + 26, ground_y - 30, 18, 30, "#6e4050", radius=2)
