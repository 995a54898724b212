from dev.town.pictures.canvas import Canvas
from dev.town.pictures.scenery import CREAM, INK, SHADOW, create_park, create_tabletop

TAN = "#d18f45"
DARK_TAN = "#8a5226"
RED = "#d9352f"


def draw_beagle_portrait() -> Canvas:
    canvas = Canvas("#ffdf9e", "#f7b267")
    canvas.draw_disc(200, 150, 125, "#ffffff38")
    canvas.draw_blob("150,180 250,180 300,330 100,330", TAN)
    canvas.draw_blob("172,200 228,200 245,330 155,330", CREAM)
    canvas.draw_curve("152,205 200,240 248,205", RED, 15)
    canvas.draw_disc(200, 241, 11, "#ffd23f")
    canvas.draw_blob("140,55 260,55 270,160 235,215 165,215 130,160", TAN)
    canvas.draw_blob("195,52 205,52 210,125 250,160 238,216 162,216 150,160 190,125", CREAM)
    canvas.draw_blob("165,58 120,62 88,170 125,205 150,140", DARK_TAN)
    canvas.draw_blob("235,58 280,62 312,170 275,205 250,140", DARK_TAN)
    for x in (172, 228):
        canvas.draw_disc(x, 119, 9.5, INK)
        canvas.draw_disc(x + 3, 116, 3, "#ffffff")
    canvas.draw_box(190, 182, 20, 26, "#f27b8b", radius=10)
    canvas.draw_curve("200,165 200,186 182,190 173,178", INK, 3)
    canvas.draw_curve("200,165 200,186 218,190 227,178", INK, 3)
    canvas.draw_blob("178,146 222,146 214,166 200,174 186,166", INK)
    canvas.draw_oval(195, 153, 6, 2.5, "#ffffff66")
    return canvas


def draw_beagle_in_park() -> Canvas:
    canvas = create_park()
    canvas.draw_oval(195, 252, 85, 8, SHADOW)
    canvas.draw_curve("140,178 118,160 122,134", DARK_TAN, 9)
    canvas.draw_line("121,142 122,130", CREAM, 9)
    for x, color in ((163, "#eadfcb"), (215, "#eadfcb"), (144, CREAM), (233, CREAM)):
        canvas.draw_line("0,200 0,244 5,245", color, 14, at=(x, 0))
    canvas.draw_box(130, 163, 118, 54, TAN, radius=26)
    canvas.draw_blob("145,160 222,158 218,200 150,200", "#45342e")
    canvas.draw_blob("228,160 258,155 252,215 218,215", CREAM)
    canvas.draw_line("227,160 254,174", RED, 8)
    canvas.draw_disc(248, 138, 28, TAN)
    canvas.draw_box(252, 135, 43, 26, CREAM, radius=13)
    canvas.draw_blob("244,110 220,114 212,170 242,174", DARK_TAN)
    canvas.draw_disc(258, 130, 3.6, INK)
    canvas.draw_disc(292, 141, 6, INK)
    canvas.draw_disc(305, 242, 12, "#e4f14f")
    return canvas


def draw_cat() -> Canvas:
    canvas = create_tabletop("#8fd3c7", "#f4e3c8", table_y=245)
    fur, dark_fur = "#5d5a70", "#454256"
    canvas.draw_curve("240,242 305,250 310,195 282,182", dark_fur, 15)
    canvas.draw_blob("170,130 230,130 272,254 255,256 145,256 128,254", fur)
    canvas.draw_blob("180,150 220,150 218,225 182,225", CREAM)
    for side in (-1, 1):
        canvas.draw_polygon(f"{side * 55},100 {side * 52},42 {side * 12},74", fur, at=(200, 0))
        canvas.draw_polygon(f"{side * 47},85 {side * 46},56 {side * 26},74", "#f5a9b8", at=(200, 0))
    canvas.draw_oval(200, 116, 60, 50, fur)
    for side in (-1, 1):
        canvas.draw_oval(200 + side * 18, 250, 16, 9, CREAM)
        canvas.draw_disc(200 + side * 24, 111, 11, "#e9e36b")
        canvas.draw_oval(200 + side * 24, 111, 4, 9, INK)
        canvas.draw_curve(f"0,132 0,144 {side * 13},142", CREAM, 1.8, at=(200, 0))
        for tip_y in (126, 140):
            canvas.draw_line(f"{side * 32},134 {side * 78},{tip_y}", CREAM, 1.4, at=(200, 0))
    canvas.draw_polygon("193,127 207,127 200,135", "#f5a9b8")
    return canvas


def draw_swans() -> Canvas:
    canvas = create_park()
    canvas.draw_oval(200, 262, 270, 82, "#5fb7c4")
    for x, y in ((60, 232), (300, 282), (110, 280), (330, 220)):
        canvas.draw_line("0,0 34,0", "#a5dde2", 2.5, at=(x, y))
    canvas.draw_oval(180, 244, 72, 7, "#4aa2b2")
    canvas.draw_blob("108,186 108,186 170,208 236,204 240,246 125,246", "#ffffff")
    canvas.draw_curve("222,222 238,190 204,158 212,130 234,136", "#ffffff", 15)
    canvas.draw_polygon("238,131 260,146 234,144", "#f58634")
    canvas.draw_disc(232, 135, 2.2, INK)
    canvas.draw_blob("128,182 128,182 205,200 205,234 145,232", "#e6eef2")
    for x, y in ((272, 246), (310, 254)):
        canvas.draw_oval(x, y, 15, 9, "#d8d2cc")
        canvas.draw_disc(x + 9, y - 13, 7, "#d8d2cc")
        canvas.draw_polygon("15,-16 23,-12 15,-10", INK, at=(x, y))
        canvas.draw_disc(x + 11, y - 14, 1.3, INK)
    return canvas
