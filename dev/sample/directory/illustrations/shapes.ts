export const INK = '#1E293B';
export const WHITE = '#FFFFFF';
export const GLASS = '#BAE6FD';
export const WOOD = '#92552B';
export const GOLD = '#FFB800';
export const RED = '#DC2626';
export const LEAF = '#2F8F5B';

/** Wraps `layers`, back to front, in an SVG document with a 400 × 300 view box. */
export function createSvg(background: string, ...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="880" height="660" viewBox="0 0 400 300">${drawRect(0, 0, 400, 300, background)}${layers.join('')}</svg>`;
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Draws `layers` with their origin at (`x`, `y`). */
export function drawGroup(x: number, y: number, ...layers: string[]): string {
  return `<g transform="translate(${x} ${y})">${layers.join('')}</g>`;
}

export function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}
