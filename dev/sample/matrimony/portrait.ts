import sharp from 'sharp';

/** Returns a PNG drawing of a woman in a headscarf. */
export function renderPortrait(scarfColor: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800" viewBox="0 0 200 200">
    <rect width="200" height="200" fill="#FFF7ED"/>
    <rect width="200" height="200" fill="${scarfColor}" opacity="0.14"/>
    <circle cx="100" cy="100" r="72" fill="#FFFFFF" opacity="0.55"/>
    <path d="M28 200q4-48 38-62q-8-18-7-42q2-48 41-48t41 48q1 24-7 42q34 14 38 62z" fill="${scarfColor}"/>
    <path d="M66 138q34 28 68 0q-4 30-40 38q-22-12-28-38z" fill="#000000" opacity="0.14"/>
    <ellipse cx="100" cy="100" rx="27" ry="33" fill="#E0AC83"/>
    <path d="M73 94q4-29 27-29t27 29q-12-16-27-18q-15 2-27 18z" fill="#FFF7ED"/>
    <circle cx="89" cy="100" r="2.6" fill="#3B2416"/>
    <circle cx="111" cy="100" r="2.6" fill="#3B2416"/>
    <path d="M91 116q9 8 18 0" fill="none" stroke="#9F3A3A" stroke-width="2.4" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
