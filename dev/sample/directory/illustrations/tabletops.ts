import {
  createSvg,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawRect,
  fillPath,
  GLASS,
  GOLD,
  INK,
  LEAF,
  RED,
  repeatShape,
  strokePath,
  WHITE,
  WOOD,
} from './shapes';

const STEAM = repeatShape(3, index =>
  strokePath(`M${172 + index * 28} 96q-10-12 0-24t0-24`, WHITE, 5),
);
const PLATE =
  drawEllipse(200, 214, 146, 46, '#D5DEE8') +
  drawEllipse(200, 207, 146, 44, WHITE);

function createTabletopSvg(wallColor: string, ...layers: string[]): string {
  return createSvg(
    wallColor,
    drawRect(0, 176, 400, 124, '#B9773F'),
    strokePath('M0 218h400M0 264h400', '#A76834', 2),
    ...layers,
  );
}

function drawLime(x: number, y: number): string {
  return drawGroup(
    x,
    y,
    drawCircle(0, 0, 15, LEAF),
    drawCircle(0, 0, 12, '#D9F99D'),
    strokePath('M-9 0h18M-5-8l10 16M5-8l-10 16', WHITE, 1.5),
  );
}

export function drawBiryani(): string {
  const drawGrain = (index: number) => {
    const spread = Math.sqrt(index / 90);
    const angle = index * 2.4;
    return drawEllipse(
      200 + 78 * spread * Math.cos(angle),
      178 + 42 * spread * Math.sin(angle),
      4,
      1.6,
      index % 3 ? '#FFF8DC' : '#EA7A1B',
    );
  };
  return createTabletopSvg(
    '#F9C9A0',
    STEAM,
    PLATE,
    fillPath('M92 206q20-96 108-96t108 96q-108 52-216 0z', '#F7C948'),
    repeatShape(90, drawGrain),
    drawRect(160, 122, 46, 34, '#7C3A16', 14),
    drawRect(216, 160, 44, 32, '#8F4519', 14),
    drawEllipse(152, 186, 20, 15, WHITE),
    drawCircle(152, 186, 9, GOLD),
    strokePath('M212 134q18-4 28 12', LEAF, 5),
    drawLime(312, 212),
  );
}

export function drawHilsa(): string {
  return createTabletopSvg(
    '#BFE6DD',
    STEAM,
    PLATE,
    drawEllipse(200, 204, 126, 33, LEAF),
    fillPath('M170 148l44-24l14 30zM278 184l50-34l-12 34l12 32z', '#7C93AD'),
    fillPath('M78 186q84-84 212-2q-124 70-212 2z', '#DCE5EE'),
    fillPath('M78 186q84-84 212-2q-118-42-212 2z', '#93AAC3'),
    repeatShape(6, index =>
      strokePath(`M${150 + index * 18} 174q8 6 0 12q8 6 0 12`, '#A9BACD', 2),
    ),
    strokePath('M126 164q14 22 0 42', '#7C93AD', 3),
    drawCircle(106, 181, 6, WHITE),
    drawCircle(106, 181, 3, INK),
    drawLime(262, 224),
    strokePath('M128 226q20 10 42 4', RED, 5),
  );
}

export function drawCoffee(): string {
  return createTabletopSvg(
    '#F3D5B5',
    STEAM,
    drawEllipse(200, 228, 104, 22, WHITE),
    strokePath('M258 142q46-4 36 30q-8 22-48 24', '#0F766E', 11),
    fillPath('M132 124h136q2 104-68 106q-70-2-68-106z', '#0F766E'),
    drawEllipse(200, 124, 68, 18, WHITE),
    drawEllipse(200, 125, 59, 13, WOOD),
    fillPath('M200 134q-34-12-16-17q10-2 16 4q6-6 16-4q18 5-16 17z', '#FDEBD0'),
    repeatShape(3, index =>
      drawEllipse(54 + index * 18, 246 + (index % 2) * 12, 9, 6, '#4A2511'),
    ),
  );
}

export function drawSweets(): string {
  const drawSweet = (x: number, y: number) =>
    drawCircle(x, y, 25, '#F1DDB4') + drawCircle(x - 2, y - 3, 22, '#FFFAEB');
  return createTabletopSvg(
    '#FBCFE0',
    drawEllipse(200, 252, 90, 10, WOOD),
    drawEllipse(200, 160, 112, 24, '#8F351C'),
    repeatShape(3, index => drawSweet(154 + index * 46, 122)),
    repeatShape(4, index => drawSweet(131 + index * 46, 156)),
    fillPath('M88 160q112 40 224 0q-10 92-112 92t-112-92z', '#C2502E'),
    repeatShape(7, index =>
      drawCircle(134 + index * 22, 212 - (index - 3) ** 2, 4, '#FDEBD0'),
    ),
  );
}

export function drawLaptop(): string {
  return createTabletopSvg(
    '#D6E4FD',
    drawRect(100, 76, 200, 138, INK, 10),
    drawRect(109, 85, 182, 118, WHITE, 4),
    repeatShape(5, index =>
      drawRect(
        128 + index * 30,
        168 - index * 14,
        20,
        24 + index * 14,
        index === 4 ? GOLD : '#60A5FA',
        3,
      ),
    ),
    strokePath('M126 102h56M126 114h34', '#CBD5E1', 5),
    fillPath('M100 212h200l24 24H76z', '#E2E8F0'),
    drawRect(76, 234, 248, 7, '#94A3B8', 3),
    strokePath('M366 198q18 8 0 20', RED, 5),
    drawRect(336, 190, 32, 38, RED, 6),
    drawRect(16, 216, 54, 11, LEAF, 2),
    drawRect(20, 205, 48, 11, GOLD, 2),
  );
}

export function drawCamera(): string {
  return createTabletopSvg(
    '#E4DBFC',
    drawEllipse(200, 232, 124, 10, WOOD),
    drawRect(112, 94, 28, 16, RED, 4),
    fillPath('M158 108l14-30h56l14 30z', '#334155'),
    drawRect(92, 104, 216, 126, '#334155', 18),
    drawRect(92, 138, 216, 66, INK),
    drawCircle(200, 168, 54, '#E2E8F0'),
    drawCircle(200, 168, 45, INK),
    drawCircle(200, 168, 30, '#2563EB'),
    drawCircle(200, 168, 14, INK),
    drawCircle(187, 155, 7, GLASS),
    drawRect(266, 116, 28, 14, GOLD, 4),
    strokePath('M306 88l12-14M320 104l18-6M288 82v-18', GOLD, 4),
  );
}
