// Reads the subset of PDF that PDFKit writes, so that the tests need no system package.
import { inflateSync } from 'node:zlib';
import jsQR from 'jsqr';

const PAGE_HEIGHT = 841.89;
const PIXELS_PER_POINT = 3;
const QUIET_ZONE_MODULE_COUNT = 4;
/** Stands for glyph 0, which a font draws for a character that it lacks. */
export const MISSING_GLYPH = '\ufffd';

function parseObjects(content) {
  const matches = content.toString('latin1').matchAll(/(\d+) 0 obj\n(.*?)\nendobj\n/gs);
  return new Map([...matches].map(([, id, body]) => [id, body]));
}

function getReferencedObject(objects, body, key) {
  return objects.get(body.match(new RegExp(`/${key} (\\d+) 0 R`))[1]);
}

function readStream(body) {
  return inflateSync(Buffer.from(body.match(/stream\n(.*)\nendstream/s)[1], 'latin1')).toString('latin1');
}

function listHexStrings(text) {
  return [...text.matchAll(/<([\da-f ]*)>/g)].map(([, digits]) => digits.replaceAll(' ', ''));
}

/** The text of each glyph, by glyph id. */
function readGlyphTexts(objects, font) {
  const characterMap = readStream(getReferencedObject(objects, font, 'ToUnicode'));
  const [, ...codes] = listHexStrings(characterMap.match(/\[.*\]/g).join());
  return [MISSING_GLYPH, ...codes.map((code) => Buffer.from(code, 'hex').swap16().toString('utf16le'))];
}

function listTextRuns(objects, resources, operators) {
  const fontNames = resources.match(/(?<=\/)F\d+/g) ?? [];
  const glyphTextsByFont = new Map(
    fontNames.map((name) => [name, readGlyphTexts(objects, getReferencedObject(objects, resources, name))]),
  );
  const matches = operators.matchAll(/BT\n1 0 0 1 (\S+) (\S+) Tm\n\/(F\d+) (\S+) Tf\n(.*?)ET/gs);
  return [...matches].map(([, x, y, fontName, size, body]) => {
    const glyphIds = listHexStrings(body).join('').match(/.{4}/g);
    const text = glyphIds.map((glyphId) => glyphTextsByFont.get(fontName)[parseInt(glyphId, 16)]).join('');
    return { text, x: Number(x), y: PAGE_HEIGHT - Number(y), size: Number(size) };
  });
}

/** A QR code is the only path that is filled with pure black. Its bounds include the quiet zone. */
function listQrCodes(operators) {
  const matches = operators.matchAll(/^((?:[\d. ]+ re\n)+)\/DeviceRGB cs\n0 0 0 scn\nf$/gm);
  return [...matches].map(([, path]) => {
    const rectangles = path
      .trim()
      .split('\n')
      .map((line) => line.split(' ').map(Number));
    const [x, y, , moduleSize] = rectangles[0];
    const margin = QUIET_ZONE_MODULE_COUNT * moduleSize;
    const size = rectangles.at(-1)[1] + moduleSize - y + 2 * margin;
    return { rectangles, left: x - margin, top: y - margin, size };
  });
}

/** The end points of straight lines, such as a label's outline. */
function listLinePoints(operators) {
  return [...operators.matchAll(/^(\S+) (\S+) [ml]$/gm)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

export function decodeQrCode({ rectangles, left, top, size }) {
  const toPixels = (length) => Math.round(length * PIXELS_PER_POINT);
  const pixelSize = toPixels(size);
  const pixels = new Uint32Array(pixelSize * pixelSize).fill(0xffffffff);
  for (const [x, y, width, height] of rectangles) {
    for (let rowIndex = toPixels(y - top); rowIndex < toPixels(y + height - top); rowIndex++) {
      pixels.fill(0, rowIndex * pixelSize + toPixels(x - left), rowIndex * pixelSize + toPixels(x + width - left));
    }
  }
  return jsQR(new Uint8ClampedArray(pixels.buffer), pixelSize, pixelSize)?.data;
}

/** In `text`, a space separates the runs. Coordinates are in points from the top left corner. */
export async function getPdf(user, path) {
  const objects = parseObjects(await user.get(path));
  const bodies = [...objects.values()];
  const pages = bodies
    .filter((body) => body.includes('/Type /Page\n'))
    .map((page) => {
      const operators = readStream(getReferencedObject(objects, page, 'Contents'));
      const textRuns = listTextRuns(objects, getReferencedObject(objects, page, 'Resources'), operators);
      const text = textRuns
        .map((run) => run.text)
        .join(' ')
        .replaceAll('\u00a0', ' ');
      return { text, textRuns, qrCodes: listQrCodes(operators), linePoints: listLinePoints(operators) };
    });
  return {
    pages,
    text: pages.map((page) => page.text).join(' '),
    textRuns: pages.flatMap((page) => page.textRuns),
    qrCodes: pages.flatMap((page) => page.qrCodes),
    imageCount: bodies.filter((body) => body.includes('/Subtype /Image')).length,
  };
}
