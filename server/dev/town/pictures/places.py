from dev.town.pictures.canvas import Canvas
from dev.town.pictures.scenery import CREAM, INK, SHADOW, create_park, draw_bunting, draw_houses

HOUSE_COLORS = ("#f4a261", "#e9c46a", "#e5989b", "#84c3b2")


def draw_sunset() -> Canvas:
    canvas = Canvas("#6f4a9e", "#ffd08a")
    canvas.draw_disc(200, 128, 78, "#ffb38a55")
    canvas.draw_disc(200, 128, 48, "#ffe3a3")
    canvas.draw_polygon(
        "0,200 0,130 24,130 24,108 40,70 56,108 56,140 92,122 120,146 120,200", "#8a4f86"
    )
    canvas.draw_polygon(
        "285,200 285,140 310,120 335,140 335,104 372,104 372,128 400,118 400,200", "#8a4f86"
    )
    canvas.draw_box(0, 160, 400, 60, "#4a2f63")
    for x in range(0, 401, 100):
        canvas.draw_oval(x, 220, 39, 44, "#f6ad7b")
        canvas.draw_line("50,160 50,134", "#4a2f63", 2.5, at=(x, 0))
        canvas.draw_disc(x + 50, 131, 4.5, "#fff3c9")
    canvas.draw_box(0, 218, 400, 82, "#b5628c")
    for index, half_width in enumerate((46, 62, 38, 24, 12)):
        canvas.draw_line(
            f"{-half_width},0 {half_width},0", "#ffd9a0", 4, at=(200, 228 + index * 13)
        )
    for x, y in ((120, 62), (282, 50), (304, 68)):
        canvas.draw_line("-8,-4 0,0 8,-4", "#4a2f63", 1.8, at=(x, y))
    return canvas


def draw_street_party() -> Canvas:
    canvas = Canvas("#8fd0e8", "#fdf3d8")
    draw_houses(canvas, 245, HOUSE_COLORS, CREAM)
    canvas.draw_box(0, 245, 400, 55, "#b8aca4")
    canvas.draw_box(0, 245, 400, 10, "#e4dad0")
    draw_bunting(canvas, 24)
    for x, y, color in ((178, 176, "#ef5b5b"), (222, 168, "#a98bf5"), (200, 150, CREAM)):
        canvas.draw_line(f"{x},{y} 200,262", INK, 0.8)
        canvas.draw_oval(x, y, 17, 21, color)
    return canvas


def draw_roadworks() -> Canvas:
    canvas = Canvas("#cfdde6", "#f3ede2")
    draw_houses(canvas, 200, ("#d9c7b8", "#c9c3cf"), CREAM)
    canvas.draw_box(0, 200, 400, 100, "#5f6275")
    for x in (136, 264):
        canvas.draw_line("0,130 0,244", INK, 7, at=(x, 0))
        canvas.draw_disc(x, 122, 17, "#ffc85766")
        canvas.draw_disc(x, 122, 10, "#ffb400")
    for y in (142, 186):
        canvas.draw_box(112, y, 176, 28, "#ffffff", radius=3)
        for x in range(116, 270, 42):
            canvas.draw_polygon("0,28 18,0 38,0 20,28", "#e63946", at=(x, y))
    for x in (78, 322):
        canvas.draw_polygon("-5,200 5,200 21,264 -21,264", "#ff7b29", at=(x, 0))
        canvas.draw_polygon("-10,222 10,222 14,238 -14,238", "#ffffff", at=(x, 0))
        canvas.draw_box(x - 28, 262, 56, 7, INK, radius=3)
    return canvas


def draw_concert() -> Canvas:
    canvas = Canvas("#2d1b5e", "#8a3f96")
    canvas.draw_polygon("170,0 230,0 330,262 70,262", "#ffe9a830")
    canvas.draw_box(0, 256, 400, 44, "#241545")
    canvas.draw_oval(200, 262, 130, 12, "#ffe9a844")
    for x in range(10, 400, 38):
        y = 44 - (x - 200) ** 2 / 1400
        canvas.draw_disc(x, y, 10, "#ffd76a33")
        canvas.draw_disc(x, y, 4.5, "#ffe9a8")
    canvas.draw_curve("138,84 170,72 180,104", "#e9a72c", 9)
    canvas.draw_line("126,88 140,83", INK, 8)
    canvas.draw_line("178,100 176,150", "#ffc241", 19)
    canvas.draw_curve("176,140 168,240 228,244 234,186", "#ffc241", 28)
    canvas.draw_polygon("219,198 208,160 276,178 248,206", "#ffc241")
    canvas.draw_blob("204,148 284,166 280,190 200,170", "#b8741a")
    for y in range(112, 200, 19):
        canvas.draw_disc(184 - (y - 112) / 30, y, 5, CREAM)
    for x, y in ((268, 126), (306, 100), (104, 170)):
        canvas.draw_oval(x, y, 8, 6, CREAM)
        canvas.draw_line("7,0 7,-28 18,-20", CREAM, 2.6, at=(x, y))
    return canvas


def draw_stage() -> Canvas:
    canvas = Canvas("#1d1a3d", "#3a2f66")
    canvas.draw_box(0, 236, 400, 64, "#8a5236")
    canvas.draw_disc(200, 136, 82, "#ffe9a838")
    canvas.draw_disc(200, 136, 54, "#ffe9a8")
    canvas.draw_blob("150,184 150,184 250,184 250,184 232,210 168,210", "#5b3524")
    canvas.draw_polygon("202,178 202,96 248,178", "#c1304a")
    canvas.draw_polygon("196,178 196,112 162,178", "#33386b")
    for x in range(70, 340, 44):
        canvas.draw_oval(x, 222, 28, 18, "#2a9d8f")
    canvas.draw_box(0, 232, 400, 12, "#6e3f2a")
    for edge_x, side in ((0, 1), (400, -1)):
        for width, color in ((125, "#c1304a"), (85, "#a5233d"), (45, "#c1304a")):
            top_x, waist_x = side * width, side * width * 0.45
            outline = f"0,0 0,0 {top_x},0 {top_x},0 {top_x},110 {waist_x},180 {waist_x * 1.4},256"
            canvas.draw_blob(f"{outline} {waist_x * 1.4},256 0,256 0,256", color, at=(edge_x, 0))
    for x in range(0, 401, 80):
        canvas.draw_oval(x, 0, 48, 36, "#ffc857")
        canvas.draw_oval(x, 0, 45, 32, "#8f1d35")
    return canvas


def draw_football_pitch() -> Canvas:
    canvas = create_park()
    for x in range(112, 290, 14):
        canvas.draw_line("0,112 0,212", "#eef7ee", 0.8, at=(x, 0))
    for y in range(112, 212, 14):
        canvas.draw_line("104,0 296,0", "#eef7ee", 0.8, at=(0, y))
    canvas.draw_line("104,220 104,110 296,110 296,220", "#ffffff", 6)
    canvas.draw_oval(204, 266, 38, 6, SHADOW)
    canvas.draw_disc(200, 228, 38, "#ffffff")
    canvas.draw_polygon("0,-15 14,-5 9,12 -9,12 -14,-5", INK, at=(200, 228))
    for x, y in ((0, -31), (29, -10), (18, 25), (-18, 25), (-29, -10)):
        canvas.draw_line(f"0,0 {x},{y}", INK, 1.5, at=(200, 228))
        canvas.draw_disc(200 + x, 228 + y, 7, INK)
    return canvas
