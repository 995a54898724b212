import math

from dev.town.pictures.canvas import Canvas
from dev.town.pictures.scenery import CREAM, SHADOW, create_tabletop, draw_houses


def draw_buns() -> Canvas:
    canvas = Canvas("#f9a03f", "#ee6c4d")
    for offset in range(10, 400, 40):
        canvas.draw_box(offset, 0, 18, 300, "#ffffff1c")
        canvas.draw_box(0, offset, 400, 18, "#ffffff1c")
    canvas.draw_disc(205, 157, 126, SHADOW)
    canvas.draw_disc(200, 150, 126, CREAM)
    canvas.draw_ring(200, 150, 112, "#f0dfc2", 2)
    for x, y in ((200, 98), (153, 178), (247, 178)):
        canvas.draw_disc(x + 2, y + 4, 45, SHADOW)
        canvas.draw_disc(x, y, 45, "#dd9a4a")
        canvas.draw_disc(x - 2, y - 2, 40, "#edb565")
        spiral = (
            f"{n * 1.9 * math.cos(n * 0.8 + x)},{n * 1.9 * math.sin(n * 0.8 + x)}"
            for n in range(21)
        )
        canvas.draw_curve(" ".join(spiral), "#9a5524", 4.5, at=(x, y))
        for n in range(3, 20):
            radius = 8.5 * math.sqrt(n)
            canvas.draw_disc(
                x + radius * math.cos(n * 2.4), y + radius * math.sin(n * 2.4), 1.7, "#ffffff"
            )
    return canvas


def draw_coffee() -> Canvas:
    canvas = Canvas("#9c6b4a", "#6d4430")
    for y in range(30, 300, 60):
        canvas.draw_box(0, y, 400, 2, SHADOW)
    canvas.draw_disc(205, 157, 116, SHADOW)
    canvas.draw_disc(200, 150, 116, "#2a9d8f")
    canvas.draw_ring(200, 150, 104, "#58b8ab", 2)
    canvas.draw_disc(204, 156, 82, SHADOW)
    canvas.draw_line("265,175 302,190", CREAM, 24)
    canvas.draw_disc(200, 150, 82, CREAM)
    canvas.draw_disc(200, 150, 71, "#a8622c")
    canvas.draw_disc(200, 150, 63, "#cf9153")
    canvas.draw_blob("200,128 200,128 222,98 258,138 200,196 200,196 142,138 178,98", CREAM)
    canvas.draw_curve("200,174 168,140 184,124 200,144", "#e5bd8c", 2.5)
    canvas.draw_curve("200,174 232,140 216,124 200,144", "#e5bd8c", 2.5)
    return canvas


def draw_bread() -> Canvas:
    canvas = create_tabletop("#3fa796", "#f2d7ae")
    for x, tilt in ((92, -14), (112, 4), (305, 12)):
        canvas.draw_line(f"0,200 {tilt},78", "#f6d47c", 2.5, at=(x, 0))
        for y in range(76, 130, 13):
            for side in (-6, 6):
                canvas.draw_oval(x + tilt * (200 - y) / 122 + side, y, 4.5, 8, "#f6d47c")
    canvas.draw_box(62, 222, 280, 22, SHADOW, radius=11)
    canvas.draw_box(60, 212, 280, 22, "#9a6138", radius=11)
    canvas.draw_blob("82,220 100,120 200,88 300,120 318,220 300,222 100,222", "#b96a2b")
    canvas.draw_blob("100,190 115,120 200,92 285,120 300,190 200,204", "#d98f42")
    for x in (142, 186, 230):
        canvas.draw_blob("0,176 0,176 2,136 34,114 34,114 24,152", "#fbe7bd", at=(x, 0))
    return canvas


def draw_noodles() -> Canvas:
    canvas = Canvas("#d64550", "#a82c48")
    canvas.draw_disc(205, 157, 122, SHADOW)
    canvas.draw_disc(200, 150, 122, "#2b2438")
    canvas.draw_disc(200, 150, 110, CREAM)
    canvas.draw_disc(200, 150, 101, "#dd9440")
    for radius in range(18, 62, 9):
        canvas.draw_ring(184, 176, radius, "#fbe3a1", 5.5)
    canvas.draw_polygon("128,112 166,64 200,92 162,138", "#24493a")
    for x, y in ((226, 100), (260, 142)):
        canvas.draw_oval(x, y, 23, 28, "#ffffff")
        canvas.draw_disc(x, y + 4, 13, "#ffab1f")
    for x, y in ((190, 140), (207, 152), (192, 162), (252, 198), (238, 214), (122, 146)):
        canvas.draw_ring(x, y, 7, "#4c9f50", 3.5)
    canvas.draw_line("215,268 378,128", "#f2d7ae", 6)
    canvas.draw_line("226,276 386,146", "#f2d7ae", 6)
    return canvas


def draw_market_stall() -> Canvas:
    canvas = Canvas("#bfe6ee", "#fdf3d8")
    draw_houses(canvas, 240, ("#f3d3b5", "#ecc2c0", "#d5e3c8"), CREAM)
    canvas.draw_box(0, 240, 400, 60, "#cdbfae")
    canvas.draw_box(88, 90, 224, 110, "#5a3d3a")
    for index, color in enumerate(("#e63946", "#ffb627", "#7cb518", "#9d4edd")):
        left_x = 92 + index * 55
        for x, y in ((10, 186), (25, 186), (40, 186), (17, 174), (33, 174), (25, 162)):
            canvas.draw_disc(left_x + x, y, 8, color)
            canvas.draw_disc(left_x + x - 2.5, y - 2.5, 2, "#ffffff77")
        canvas.draw_box(left_x, 188, 51, 20, "#e2b178", radius=2)
    canvas.draw_box(80, 206, 240, 56, "#2a7f62", radius=4)
    for index in range(8):
        color = "#e63946" if index % 2 else CREAM
        canvas.draw_disc(88 + index * 32, 104, 16, color)
        top_x, bottom_x = 96 + index * 26, 72 + index * 32
        canvas.draw_polygon(f"{top_x},58 {top_x + 26},58 {bottom_x + 32},104 {bottom_x},104", color)
    return canvas
