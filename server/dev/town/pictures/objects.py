import math

from dev.town.pictures.canvas import Canvas
from dev.town.pictures.scenery import CREAM, INK, SHADOW, create_tabletop


def draw_bicycle() -> Canvas:
    canvas = create_tabletop("#ffd166", "#e9b44c", table_y=238)
    canvas.draw_oval(200, 243, 135, 6, SHADOW)
    for x in (122, 278):
        for angle in range(0, 360, 24):
            spoke = f"0,0 {48 * math.cos(math.radians(angle))},{48 * math.sin(math.radians(angle))}"
            canvas.draw_line(spoke, CREAM, 1.2, at=(x, 188))
        canvas.draw_ring(x, 188, 54, INK, 7)
    canvas.draw_line("122,188 190,190 255,118 168,118 122,188", "#13837a", 7)
    canvas.draw_line("190,190 162,98", "#13837a", 7)
    canvas.draw_line("278,188 246,90", "#13837a", 7)
    canvas.draw_curve("246,90 244,76 220,78", INK, 6)
    canvas.draw_line("146,95 178,95", "#8a4b2a", 10)
    canvas.draw_disc(190, 190, 13, INK)
    canvas.draw_line("190,190 202,212 212,212", CREAM, 4)
    for x, y, color in ((270, 88, "#ef5b5b"), (284, 82, CREAM), (296, 90, "#ef5b5b")):
        canvas.draw_disc(x, y, 8, color)
    canvas.draw_polygon("258,94 306,94 299,124 266,124", "#b9783f")
    return canvas


def draw_books() -> Canvas:
    canvas = create_tabletop("#7d6bb3", "#e8c9a0", table_y=236)
    canvas.draw_oval(200, 246, 115, 7, SHADOW)
    books = (
        (105, 190, "#e76f51"),
        (120, 165, "#2a9d8f"),
        (110, 170, "#ffc857"),
        (130, 140, "#33386b"),
    )
    for index, (x, width, color) in enumerate(books):
        y = 214 - index * 31
        canvas.draw_box(x, y, width, 31, color, radius=6)
        canvas.draw_box(x + 10, y + 6, width - 10, 19, CREAM, radius=3)
        for line_y in (12, 19):
            canvas.draw_line(f"24,{line_y} {width - 8},{line_y}", "#e3d5bd", 1, at=(x, y))
    canvas.draw_polygon("238,165 252,165 252,198 245,191 238,198", "#d9352f")
    canvas.draw_ring(226, 98, 15, CREAM, 5)
    canvas.draw_box(174, 75, 48, 46, CREAM, radius=9)
    for x in (190, 206):
        canvas.draw_curve("0,66 -7,56 7,48 0,38", "#cfc6ec", 3, at=(x, 0))
    return canvas


def draw_plants() -> Canvas:
    canvas = create_tabletop("#fbd3c4", "#b97a56", table_y=240)
    for x, height, pot_color in ((112, 70, CREAM), (288, 84, "#2a9d8f"), (200, 128, "#e07a4f")):
        canvas.draw_line(f"0,0 0,{-height}", "#2f7a4d", 3.5, at=(x, 196))
        canvas.draw_blob("0,4 0,4 -16,-16 0,-38 0,-38 16,-16", "#57ab6b", at=(x, 196 - height))
        for offset in range(12, height, 28):
            canvas.draw_blob(
                "0,0 0,0 -12,-28 -42,-26 -42,-26 -28,2", "#3f9460", at=(x, 196 - offset)
            )
            canvas.draw_blob("0,0 0,0 12,-28 42,-26 42,-26 28,2", "#57ab6b", at=(x, 188 - offset))
        canvas.draw_polygon("-29,200 29,200 22,250 -22,250", pot_color, at=(x, 0))
        canvas.draw_box(x - 28, 205, 56, 4, SHADOW)
        canvas.draw_box(x - 33, 191, 66, 14, pot_color, radius=4)
    return canvas


def draw_keys() -> Canvas:
    canvas = Canvas("#46557f", "#2e3558")
    canvas.draw_disc(200, 150, 125, "#ffffff18")
    canvas.draw_ring(200, 88, 42, "#d9dee8", 6)
    for x, y, color in ((152, 126, "#c5ccd9"), (202, 146, "#ffc857")):
        canvas.draw_ring(x, y, 26, color, 15)
        canvas.draw_line("0,24 0,108", color, 13, at=(x, y))
        for tooth_y in (72, 92):
            canvas.draw_box(x - 22, y + tooth_y, 22, 11, color, radius=2)
    canvas.draw_line("234,106 264,138", "#d9dee8", 4)
    canvas.draw_polygon("236,132 258,150 282,150 304,132 302,176 270,208 238,176", "#f2762e")
    canvas.draw_polygon("238,176 260,178 270,198 280,178 302,176 270,208", CREAM)
    for x, y in ((257, 170), (283, 170), (270, 203)):
        canvas.draw_disc(x, y, 4, INK)
    return canvas


def draw_vases() -> Canvas:
    canvas = create_tabletop("#e9c9a8", "#7d5a50", table_y=232)
    for tip in ("170,42", "204,30", "232,52"):
        canvas.draw_line(f"200,110 {tip}", "#55743f", 2.5)
        canvas.draw_line(f"{tip} {tip}", "#f6b93b", 20)
    canvas.draw_blob(
        "178,96 178,96 222,96 222,96 212,132 264,182 232,244 168,244 136,182 188,132", "#c8553d"
    )
    canvas.draw_curve("152,182 176,198 200,180 224,198 248,182", CREAM, 4)
    canvas.draw_blob(
        "98,150 98,150 122,150 122,150 120,186 146,208 134,250 86,250 74,208 100,186", "#2a7f7a"
    )
    canvas.draw_blob("256,204 256,204 344,204 344,204 332,252 268,252", CREAM)
    canvas.draw_line("264,217 336,217", "#33386b", 4)
    return canvas
