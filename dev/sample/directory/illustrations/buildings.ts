import { createOutdoorSvg, drawPalm, drawTree } from './scenery';
import {
  drawCircle,
  drawGroup,
  drawRect,
  fillPath,
  GLASS,
  GOLD,
  INK,
  RED,
  repeatShape,
  strokePath,
  WHITE,
  WOOD,
} from './shapes';

const PAVEMENT = '#CBD5E1';
const GRASS = '#86CB82';

/** Sign emblems, centred on the origin. */
export const EMBLEMS = {
  cross: fillPath('M-4-11h8v7h7v8h-7v7h-8v-7h-7v-8h7z', WHITE),
  bed:
    strokePath('M-14-8v16M-14 3h28v5M-2-2h14', WHITE, 4) +
    drawCircle(-8, -3, 3, WHITE),
  home: fillPath('M0-11l13 11h-4v10h-18v-10h-4z', WHITE),
  basket:
    fillPath('M-13-2h26l-4 13h-18z', WHITE) +
    strokePath('M-7-2q7-16 14 0', WHITE, 2),
};

export function drawMultistoreyBuilding(
  wallColor: string,
  accentColor: string,
  emblem: string,
): string {
  const drawFloor = (floor: number) =>
    drawGroup(
      112,
      90 + floor * 36,
      repeatShape(5, column => drawRect(column * 37, 0, 28, 22, '#7CC4EE', 3)),
      drawRect(-6, 20, 188, 5, accentColor, 2),
    );
  return createOutdoorSvg(
    PAVEMENT,
    drawRect(98, 76, 204, 166, wallColor),
    drawRect(92, 70, 216, 10, accentColor, 3),
    drawRect(170, 42, 60, 34, accentColor, 8),
    drawGroup(200, 58, emblem),
    repeatShape(3, drawFloor),
    drawRect(174, 206, 52, 36, INK),
    drawRect(178, 210, 20, 32, GLASS),
    drawRect(202, 210, 20, 32, GLASS),
    drawRect(160, 198, 80, 10, accentColor, 4),
    drawRect(112, 206, 38, 22, GLASS, 3),
    drawRect(250, 206, 38, 22, GLASS, 3),
    drawRect(86, 242, 228, 7, '#94A3B8', 3),
    drawTree(50, 246),
    drawPalm(350, 248),
  );
}

export function drawShop(accentColor: string, emblem: string): string {
  const drawShelf = (row: number) =>
    drawGroup(
      104,
      146 + row * 27,
      repeatShape(11, column =>
        drawRect(
          column * 18,
          (column % 3) * 2,
          12,
          18 - (column % 3) * 2,
          (column + row) % 2 ? GOLD : '#60A5FA',
          2,
        ),
      ),
      drawRect(-6, 18, 204, 3, WOOD),
    );
  return createOutdoorSvg(
    PAVEMENT,
    drawRect(84, 84, 232, 162, '#F8FAFC'),
    drawRect(96, 124, 208, 110, '#FEF3C7'),
    repeatShape(2, drawShelf),
    drawRect(78, 60, 244, 42, accentColor, 8),
    drawGroup(200, 81, emblem),
    strokePath('M110 81h56M234 81h56', WHITE, 4),
    repeatShape(9, index =>
      fillPath(
        `M${74 + index * 28} 102h28v20a14 14 0 0 1-28 0z`,
        index % 2 ? WHITE : GOLD,
      ),
    ),
    drawRect(92, 208, 216, 40, accentColor),
    drawRect(86, 202, 228, 8, INK, 3),
    drawTree(40, 248),
    drawTree(362, 248),
  );
}

export function drawHouse(): string {
  return createOutdoorSvg(
    GRASS,
    drawRect(100, 146, 200, 94, '#FFF3D6'),
    fillPath('M78 150l48-58h148l48 58z', '#C2502E'),
    drawRect(76, 146, 248, 7, '#8F351C', 3),
    drawRect(182, 174, 36, 66, WOOD, 3),
    drawCircle(211, 210, 2, GOLD),
    repeatShape(2, index =>
      drawGroup(
        120 + index * 118,
        174,
        drawRect(0, 0, 42, 36, '#7CC4EE', 3),
        strokePath('M21 0v36M0 18h42', WHITE, 3),
      ),
    ),
    fillPath('M182 240h36l26 60h-88z', '#E7CFA3'),
    drawPalm(52, 250),
    drawTree(350, 250),
  );
}

export function drawCottages(): string {
  const drawCottage = (index: number) =>
    drawGroup(
      136 + index * 128,
      236,
      fillPath('M-52 0L0-112L52 0z', '#E9B878'),
      fillPath('M-14-58L0-88l14 30z', GLASS),
      drawRect(-14, -44, 28, 44, WOOD, 3),
      strokePath('M-56 0L0-116L56 0', index ? RED : '#0F766E', 9),
      drawRect(-62, 0, 124, 7, WOOD, 2),
    );
  return createOutdoorSvg(
    GRASS,
    drawPalm(44, 244),
    drawPalm(358, 244),
    repeatShape(2, drawCottage),
    fillPath('M0 262q100-14 200 0t200-2v40H0z', '#5DB2E0'),
    strokePath('M50 280h46M220 284h60', WHITE, 3),
  );
}

export function drawMosque(): string {
  const domeColor = '#0F8A6B';
  const drawMinaret = (index: number) =>
    drawGroup(
      82 + index * 236,
      0,
      drawRect(-10, 90, 20, 152, WHITE),
      fillPath('M-13 92q-2-18 13-30q15 12 13 30z', domeColor),
      drawRect(-15, 124, 30, 6, GOLD, 2),
      drawRect(-15, 176, 30, 6, GOLD, 2),
    );
  return createOutdoorSvg(
    GRASS,
    strokePath('M200 50v24', GOLD, 3),
    fillPath('M152 150q-18-50 48-82q66 32 48 82z', domeColor),
    drawRect(100, 150, 200, 92, '#FFFBEB'),
    drawRect(96, 146, 208, 8, GOLD, 3),
    repeatShape(5, index =>
      fillPath(
        `M${112 + index * 37} 242v-48q0-14 14-22q14 8 14 22v48z`,
        domeColor,
      ),
    ),
    repeatShape(2, drawMinaret),
    drawRect(62, 242, 276, 8, '#E2E8F0', 3),
  );
}
