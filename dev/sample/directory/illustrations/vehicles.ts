import { createOutdoorSvg, drawTree } from './scenery';
import {
  drawCircle,
  drawEllipse,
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
} from './shapes';

function drawWheel(x: number): string {
  return drawGroup(
    x,
    232,
    drawCircle(0, 0, 24, INK),
    drawCircle(0, 0, 12, '#E2E8F0'),
    drawCircle(0, 0, 4, '#64748B'),
  );
}

function createVehicleSvg(...bodyLayers: string[]): string {
  return createOutdoorSvg(
    '#64748B',
    drawTree(30, 225),
    drawTree(374, 225),
    repeatShape(6, index => drawRect(10 + index * 70, 278, 38, 4, WHITE, 2)),
    drawEllipse(200, 255, 150, 7, '#475569'),
    ...bodyLayers,
    drawWheel(122),
    drawWheel(280),
  );
}

export function drawCar(color: string): string {
  return createVehicleSvg(
    fillPath(
      'M58 232v-32q0-14 18-16l26-4l32-38q6-6 16-6h76q10 0 18 8l36 36l46 8q18 4 18 20v24z',
      color,
    ),
    fillPath('M120 180l26-33h38v33zM192 147h38l32 33h-70z', GLASS),
    strokePath('M166 194h12M200 194h12', WHITE, 3),
    drawRect(326, 196, 18, 9, GOLD, 4),
    drawRect(58, 196, 10, 10, GOLD, 3),
    drawRect(54, 222, 294, 11, '#334155', 5),
  );
}

function drawVanBody(color: string, stripeColor: string): string {
  return [
    fillPath(
      'M62 232v-100q0-16 16-16h196q14 0 22 14l26 44q18 6 18 24v34z',
      color,
    ),
    fillPath('M254 130h26l26 44h-52z', '#5BA9D6'),
    drawRect(62, 190, 277, 10, stripeColor),
    drawRect(326, 204, 14, 9, GOLD, 3),
    drawRect(58, 222, 286, 11, '#334155', 5),
  ].join('');
}

export function drawMicrobus(): string {
  return createVehicleSvg(
    drawVanBody('#F8FAFC', '#7C3AED'),
    repeatShape(3, index =>
      drawRect(78 + index * 58, 130, 50, 44, '#5BA9D6', 5),
    ),
  );
}

export function drawAmbulance(): string {
  return createVehicleSvg(
    drawRect(236, 102, 30, 18, RED, 6),
    strokePath('M251 92v-10M230 96l-7-7M272 96l7-7', RED, 3),
    drawVanBody(WHITE, RED),
    fillPath('M146 128h18v16h16v18h-16v16h-18v-16h-16v-18h16z', RED),
  );
}

export function drawTruck(): string {
  return createVehicleSvg(
    fillPath('M62 140q8-44 50-44h84q40 0 48 44z', '#2563EB'),
    drawRect(56, 136, 194, 82, GOLD, 4),
    repeatShape(4, index =>
      drawGroup(
        66 + index * 45,
        150,
        drawRect(0, 0, 38, 48, '#0F8A6B', 4),
        drawCircle(19, 24, 11, WHITE),
        drawCircle(19, 24, 6, RED),
      ),
    ),
    fillPath('M256 226v-100h52q10 0 14 10l20 46v44z', RED),
    fillPath('M270 140h38l17 40h-55z', GLASS),
    drawRect(330, 198, 12, 10, GOLD, 3),
    drawRect(54, 218, 292, 13, '#334155', 5),
  );
}
