// The files in the seeded chat, drawn in code.
import { crc32, deflateSync } from "node:zlib";

import { clamp, range, sumBy } from "es-toolkit";

const WIDTH = 960;
const HEIGHT = 720;
const HORIZON_Y = 400;
const SUN = { x: 610, y: 345, radius: 70, color: [255, 244, 205] };

function mixColors(from, to, fraction) {
  const weight = clamp(fraction, 0, 1);
  return from.map((value, index) => value + (to[index] - value) * weight);
}

function getSkyColor(x, y) {
  const sunDistance = Math.hypot(x - SUN.x, y - SUN.y) - SUN.radius;
  const sky = mixColors([139, 170, 214], [250, 196, 150], y / HORIZON_Y);
  const glow = 0.55 * Math.exp(-sunDistance / 110);
  return mixColors(sky, SUN.color, Math.max(glow, -sunDistance));
}

function getSeaColor(x, y) {
  const depth = y - HORIZON_Y;
  const ripple = Math.sin(Math.sqrt(depth) * 7 + Math.sin(x / 45 + depth / 9));
  const sea = mixColors([120, 165, 190], [34, 108, 134], depth / 220);
  const reflection = Math.exp(-(((x - SUN.x) / (55 + depth / 3)) ** 2));
  return mixColors(sea, SUN.color, (ripple + 1) * (0.03 + 0.33 * reflection));
}

function getPixelColor(x, y) {
  const shoreY = 560 + x / 9 + 16 * Math.sin(x / 110);
  const background = y < HORIZON_Y ? getSkyColor(x, y) : getSeaColor(x, y);
  const foam = mixColors(background, [245, 248, 246], (y - shoreY + 22) / 22);
  return mixColors(foam, [226, 200, 160], (y - shoreY) / 3);
}

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodePngChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return [encodeUint32(data.length), body, encodeUint32(crc32(body))];
}

export function drawSunrisePng() {
  const noFilter = 0;
  const rgb8Format = Buffer.from([8, 2, 0, 0, 0]);
  const header = [encodeUint32(WIDTH), encodeUint32(HEIGHT), rgb8Format];
  const scanlines = range(HEIGHT).map((y) =>
    Buffer.from([
      noFilter,
      ...range(WIDTH).flatMap((x) => getPixelColor(x, y)),
    ]),
  );
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    ...encodePngChunk("IHDR", Buffer.concat(header)),
    ...encodePngChunk("IDAT", deflateSync(Buffer.concat(scanlines))),
    ...encodePngChunk("IEND", Buffer.alloc(0)),
  ]);
}

/** Returns a one-page PDF of `lines`, which are ASCII without parentheses. */
export function buildTextPdf(lines) {
  const text = lines.map((line) => `(${line}) '`).join("\n");
  const content = `BT /F1 14 Tf 28 TL 72 780 Td\n${text}\nET`;
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
  ].map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`);
  const parts = ["%PDF-1.4\n", ...objects];
  const getOffset = (index) =>
    String(sumBy(parts.slice(0, index), (part) => part.length));
  const references = range(1, parts.length).map(
    (index) => `${getOffset(index).padStart(10, "0")} 00000 n \n`,
  );
  return Buffer.from(
    [
      ...parts,
      `xref\n0 ${parts.length}\n0000000000 65535 f \n`,
      ...references,
      `trailer\n<< /Size ${parts.length} /Root 1 0 R >>\n`,
      `startxref\n${getOffset(parts.length)}\n%%EOF\n`,
    ].join(""),
  );
}
