import { createOutdoorSvg, drawPalm, drawTree } from './scenery';
import {
  drawCircle,
  drawGroup,
  drawRect,
  fillPath,
  GOLD,
  INK,
  RED,
  repeatShape,
  strokePath,
  WHITE,
  WOOD,
} from './shapes';

const GRASS = '#7CC576';
const BRICK = '#C2603E';
const DARK_BRICK = '#8F3F27';
const SAND = '#F3DFB2';

function drawArch(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string {
  const radius = width / 2;
  return fillPath(
    `M${x} ${y}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0v${height - radius}z`,
    fill,
  );
}

function drawSpire(x: number, height: number): string {
  return drawGroup(
    x,
    240,
    fillPath(`M-26-56L0 ${-height}L26-56z`, BRICK),
    fillPath(`M0-56V${-height}L26-56z`, DARK_BRICK),
    drawCircle(0, -height, 5, GOLD),
    drawRect(-31, -60, 62, 60, BRICK),
    drawRect(-35, -64, 70, 8, DARK_BRICK, 2),
    drawArch(-11, 0, 22, 40, INK),
  );
}

export function drawSpires(): string {
  return createOutdoorSvg(
    GRASS,
    drawTree(44, 240),
    drawSpire(122, 140),
    drawSpire(278, 122),
    drawSpire(200, 178),
    drawPalm(356, 244),
  );
}

export function drawManor(): string {
  return createOutdoorSvg(
    GRASS,
    drawPalm(34, 238),
    drawRect(70, 112, 260, 124, '#FBE8C8'),
    fillPath('M146 112l54-40 54 40z', BRICK),
    drawCircle(200, 98, 7, WHITE),
    drawRect(64, 108, 272, 9, DARK_BRICK, 2),
    drawRect(64, 170, 272, 7, BRICK, 2),
    repeatShape(7, index => drawArch(84 + index * 35, 164, 22, 38, '#2F6F5B')),
    repeatShape(7, index => drawArch(84 + index * 35, 236, 22, 48, WOOD)),
    fillPath('M180 236h40l34 64H146z', SAND),
    drawTree(368, 244),
  );
}

export function drawDomedMosque(): string {
  return createOutdoorSvg(
    GRASS,
    drawPalm(52, 240),
    fillPath('M146 142q0-52 54-66q54 14 54 66z', WHITE),
    strokePath('M200 76V60', GOLD, 4),
    drawRect(110, 140, 180, 98, BRICK),
    drawRect(104, 136, 192, 9, DARK_BRICK, 2),
    repeatShape(2, index =>
      drawArch(98 + index * 186, 238, 18, 122, DARK_BRICK),
    ),
    repeatShape(3, index => drawArch(134 + index * 51, 238, 30, 64, INK)),
    drawTree(352, 244),
  );
}

export function drawMemorial(): string {
  return createOutdoorSvg(
    GRASS,
    drawTree(62, 238),
    drawTree(338, 240),
    drawRect(172, 66, 56, 156, '#E2E8F0'),
    drawRect(208, 66, 20, 156, '#CBD5E1'),
    repeatShape(3, index =>
      drawGroup(
        192,
        80 + index * 44,
        fillPath('M0 0q26 34 0 36q-26-2 0-36z', RED),
      ),
    ),
    repeatShape(3, index =>
      drawRect(
        150 - index * 20,
        218 + index * 10,
        100 + index * 40,
        10,
        index % 2 ? DARK_BRICK : BRICK,
      ),
    ),
  );
}

export function drawRiverbank(): string {
  return createOutdoorSvg(
    SAND,
    drawRect(0, 160, 400, 66, '#5DB2E0'),
    strokePath('M30 182h50M180 176h60M300 196h50', WHITE, 3),
    fillPath('M0 226q140-34 400-10v30H0z', SAND),
    repeatShape(3, index =>
      drawGroup(
        90 + index * 96,
        250 - index * 6,
        strokePath('M0 0v-70', WOOD, 4),
        fillPath('M-40-58q40-52 80 0z', index % 2 ? GOLD : RED),
        drawRect(-26, -8, 52, 7, WHITE, 3),
      ),
    ),
    drawPalm(362, 250),
  );
}

export function drawSculpture(): string {
  return createOutdoorSvg(
    '#5DB2E0',
    drawTree(56, 226),
    drawPalm(350, 226),
    strokePath('M30 256h56M300 270h60M120 284h44', WHITE, 3),
    drawRect(134, 226, 132, 18, DARK_BRICK, 3),
    drawRect(154, 210, 92, 18, BRICK, 3),
    fillPath('M180 210l6-76h28l8 76z', '#94A3B8'),
    strokePath('M132 130l140-44', INK, 8),
    drawRect(175, 94, 50, 46, '#CBD5E1', 14),
    strokePath('M188 97v18M200 96v18M212 97v18', '#94A3B8', 2),
  );
}
