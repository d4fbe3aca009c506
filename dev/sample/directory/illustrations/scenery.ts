import {
  createSvg,
  drawCircle,
  drawGroup,
  drawRect,
  fillPath,
  GOLD,
  INK,
  LEAF,
  RED,
  repeatShape,
  strokePath,
  WHITE,
  WOOD,
} from './shapes';

function drawCloud(x: number, y: number): string {
  return drawGroup(
    x,
    y,
    drawRect(0, 0, 64, 16, WHITE, 8),
    drawCircle(22, 1, 12, WHITE),
    drawCircle(39, -1, 15, WHITE),
  );
}

export function drawTree(x: number, y: number): string {
  return drawGroup(
    x,
    y,
    drawRect(-3, -40, 6, 40, WOOD),
    drawCircle(-13, -46, 18, LEAF),
    drawCircle(14, -48, 18, LEAF),
    drawCircle(0, -64, 21, '#45A86F'),
  );
}

export function drawPalm(x: number, y: number): string {
  return drawGroup(
    x,
    y,
    strokePath('M0 0q-6-50 4-100', WOOD, 6),
    fillPath(
      'M4-100q-28-18-46 12q22-12 46-12q-14-32-40-24q24 6 40 24q10-34 38-26q-24 8-38 26q32-14 46 16q-22-14-46-16q-26 4-26 34q10-22 26-34q24 8 22 36q-8-24-22-36z',
      LEAF,
    ),
  );
}

/** Draws `layers` in front of a daytime sky and ground that starts at y = 225. */
export function createOutdoorSvg(
  groundColor: string,
  ...layers: string[]
): string {
  return createSvg(
    '#D8F0FD',
    drawCircle(340, 58, 34, '#FEF3C7'),
    drawCircle(340, 58, 23, '#FDD663'),
    drawCloud(22, 56),
    drawCloud(268, 76),
    repeatShape(9, index =>
      drawCircle(index * 52, 218 + (index % 2) * 10, 44, '#A9DDBB'),
    ),
    drawRect(0, 225, 400, 75, groundColor),
    ...layers,
  );
}

export function drawRiver(): string {
  return createSvg(
    '#FFD98A',
    drawRect(0, 70, 400, 110, '#FFE7B3'),
    drawCircle(120, 150, 66, '#FFF1D0'),
    drawCircle(120, 150, 42, '#FB923C'),
    repeatShape(6, index =>
      drawCircle(250 + index * 30, 176 + (index % 2) * 5, 22, LEAF),
    ),
    drawRect(0, 172, 400, 128, '#5DB2E0'),
    drawRect(0, 240, 400, 60, '#489FD3'),
    strokePath('M84 184h72M96 198h48M108 212h24', '#FFE7B3', 4),
    strokePath('M24 232h40M120 266h54M320 262h46', '#CDEBFA', 3),
    strokePath('M60 72q8-8 14 0q8-8 14 0M160 56q6-6 11 0q6-6 11 0', WOOD, 2),
    strokePath('M266 84v136', INK, 3),
    fillPath('M232 96l70-8q16 56 2 112l-74 2q16-52 2-106z', RED),
    fillPath('M256 93l22-2q16 56 2 110h-24q14-54 0-108z', GOLD),
    fillPath('M184 204q82 24 164-4q-22 42-82 42t-82-38z', INK),
  );
}

export function drawLand(): string {
  return createOutdoorSvg(
    '#7CC576',
    drawRect(0, 170, 400, 60, '#7CC576'),
    drawTree(44, 176),
    drawTree(100, 172),
    drawPalm(356, 180),
    fillPath('M112 180h176l72 78H40z', '#C9E27A'),
    repeatShape(7, index =>
      strokePath(
        `M${134 + index * 22} 184L${82 + index * 39.5} 254`,
        '#9FC653',
        3,
      ),
    ),
    strokePath('M112 170h176l72 74H40z', WHITE, 1.5),
    strokePath('M112 180v-16M288 180v-16M360 258v-22M40 258v-22', WHITE, 6),
    strokePath('M112 166v-2M288 166v-2M360 239v-3M40 239v-3', RED, 6),
    drawRect(0, 270, 400, 30, '#D9BC8C'),
  );
}
