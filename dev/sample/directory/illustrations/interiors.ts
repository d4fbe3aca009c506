import {
  createSvg,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawRect,
  fillPath,
  GLASS,
  GOLD,
  LEAF,
  RED,
  repeatShape,
  strokePath,
  WHITE,
  WOOD,
} from './shapes';

const FLOOR = drawRect(0, 232, 400, 68, '#DDB68A');

function drawWindow(curtainColor: string): string {
  return drawGroup(
    130,
    44,
    drawRect(0, 0, 140, 80, GLASS),
    drawCircle(92, 44, 15, GOLD),
    drawRect(0, 52, 140, 28, '#5DB2E0'),
    strokePath('M0 0h140v80H0zM70 0v80', WHITE, 5),
    fillPath(
      'M-14-6h36q0 54-20 96h-16zM154-6h-36q0 54 20 96h16z',
      curtainColor,
    ),
    strokePath('M-20-6h180', WOOD, 4),
  );
}

function drawPlant(x: number): string {
  return drawGroup(
    x,
    246,
    fillPath(
      'M0-28q-34-16-26-52q24 14 26 52q-14-44 2-70q14 30-2 70q4-38 28-48q4 34-28 48z',
      LEAF,
    ),
    fillPath('M-16-30h32l-5 30h-22z', '#C2502E'),
  );
}

function drawLamp(x: number): string {
  return drawGroup(
    x,
    246,
    drawCircle(0, -104, 34, '#FFF8DC'),
    strokePath('M0-90V0M-12 0h24', WOOD, 4),
    fillPath('M-12-122h24l10 34h-44z', GOLD),
  );
}

function drawBed(x: number, pillowCount: number, blanketColor: string): string {
  const width = pillowCount * 80 + 20;
  return drawGroup(
    x,
    146,
    drawRect(0, 0, width, 70, WOOD, 10),
    drawRect(-4, 40, width + 8, 40, '#F1F5F9', 10),
    repeatShape(pillowCount, index =>
      drawRect(16 + index * 80, 20, 68, 26, WHITE, 11),
    ),
    drawRect(-8, 58, width + 16, 52, blanketColor, 10),
    drawRect(-8, 80, width + 16, 12, GOLD),
  );
}

export function drawBedroom(): string {
  return createSvg(
    '#FDEBD0',
    FLOOR,
    drawWindow('#0F766E'),
    drawLamp(52),
    drawBed(110, 2, '#0F766E'),
    drawPlant(350),
  );
}

export function drawTwinRoom(): string {
  return createSvg(
    '#E3E8FB',
    FLOOR,
    drawWindow('#4F46E5'),
    drawBed(80, 1, '#4F46E5'),
    drawBed(220, 1, '#4F46E5'),
    drawPlant(36),
    drawPlant(364),
  );
}

function drawSofa(color: string, cushionColor: string): string {
  return drawGroup(
    110,
    160,
    strokePath('M10 76v12M170 76v12', WOOD, 6),
    drawRect(6, 0, 168, 60, color, 16),
    drawRect(-10, 30, 200, 48, color, 14),
    repeatShape(
      2,
      index =>
        drawRect(18 + index * 74, 12, 70, 30, cushionColor, 9) +
        drawRect(18 + index * 74, 46, 70, 16, cushionColor, 7),
    ),
  );
}

export function drawLivingRoom(): string {
  return createSvg(
    '#E4F4EC',
    FLOOR,
    drawEllipse(200, 264, 130, 20, '#FFF3D6'),
    drawWindow('#F59E0B'),
    drawLamp(348),
    drawSofa('#1D5FA8', '#4C8FD6'),
    drawPlant(54),
  );
}

export function drawStage(backdropColor: string, drapeColor: string): string {
  const drawGarland = (column: number) =>
    repeatShape(5 + Math.abs(column - 5), row =>
      drawCircle(90 + column * 22, 44 + row * 11, 4.5, row % 2 ? WHITE : GOLD),
    );
  return createSvg(
    backdropColor,
    repeatShape(11, drawGarland),
    fillPath(
      'M0 0h96q-6 110-62 160l12 90H0zM400 0h-96q6 110 62 160l-12 90h46z',
      drapeColor,
    ),
    repeatShape(5, index =>
      drawEllipse(40 + index * 80, 8, 50, 36, drapeColor),
    ),
    drawRect(0, 244, 400, 56, '#7F1D1D'),
    drawRect(0, 244, 400, 6, GOLD),
    drawSofa(GOLD, '#FFF8E7'),
    repeatShape(
      17,
      index =>
        drawCircle(8 + index * 24, 268, 9, index % 2 ? '#FDA4AF' : WHITE) +
        drawCircle(8 + index * 24, 268, 3, GOLD),
    ),
  );
}

export function drawParlour(): string {
  return createSvg(
    '#FCE0EE',
    FLOOR,
    drawCircle(200, 110, 66, '#BE185D'),
    drawCircle(200, 110, 52, '#E0F2FE'),
    strokePath('M176 112l34-34M190 124l26-26', WHITE, 5),
    repeatShape(12, index =>
      drawCircle(
        200 + 59 * Math.cos((index * Math.PI) / 6),
        110 + 59 * Math.sin((index * Math.PI) / 6),
        4,
        '#FEF3C7',
      ),
    ),
    drawRect(112, 162, 20, 28, '#A78BFA', 6),
    drawRect(118, 154, 8, 9, GOLD),
    drawRect(274, 172, 10, 18, GOLD),
    drawRect(275, 160, 8, 13, RED, 3),
    strokePath('M112 216l-6 40M288 216l6 40', WOOD, 6),
    drawRect(96, 190, 208, 32, WHITE, 6),
    strokePath('M140 206h20M240 206h20', GOLD, 4),
    drawPlant(50),
    drawLamp(352),
  );
}
