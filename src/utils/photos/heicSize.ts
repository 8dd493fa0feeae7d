import type { Size } from './photoChecks';

type Box = { type: string; body: DataView };

/** The version and flags with which some boxes begin. */
const VERSION_BYTES = 4;

function boxesIn(parent: DataView, skip = 0): Box[] {
  const boxes: Box[] = [];
  for (let start = skip; start + 8 <= parent.byteLength; ) {
    const size = parent.getUint32(start);
    // Size 1 puts a 64-bit size after the type, and 0 means the rest.
    const length = size === 1 ? parent.getUint32(start + 12) : size || parent.byteLength - start;
    if (length < 8 || start + length > parent.byteLength) break;
    const type = String.fromCharCode(...[4, 5, 6, 7].map((at) => parent.getUint8(start + at)));
    boxes.push({ type, body: new DataView(parent.buffer, parent.byteOffset + start + 8, length - 8) });
    start += length;
  }
  return boxes;
}

function bodyOf(boxes: Box[], type: string): DataView {
  const box = boxes.find((one) => one.type === type);
  if (!box) throw new Error(`The HEIC has no ${type} box`);
  return box.body;
}

/** Reads one number of `bytes` bytes after another. */
function numbersIn(body: DataView): (bytes: number) => number {
  let at = 0;
  return (bytes) => {
    let value = 0;
    for (const end = at + bytes; at < end; at++) value = value * 256 + body.getUint8(at);
    return value;
  };
}

/** The places, from 1, of an image's properties. */
function propertiesOf(imageId: number, associations: DataView): number[] {
  const next = numbersIn(associations);
  const idBytes = next(1) === 0 ? 2 : 4;
  const placeBytes = next(3) % 2 === 0 ? 1 : 2;
  for (let left = next(4); left > 0; left--) {
    const id = next(idBytes);
    // The top bit marks a property as essential.
    const places = Array.from({ length: next(1) }, () => next(placeBytes) % 2 ** (placeBytes * 8 - 1));
    if (id === imageId) return places;
  }
  return [];
}

/** The size of the primary image, which is the one that the server keeps (ISO/IEC 23008-12). Throws if there is none. */
export function heicSize(bytes: Uint8Array): Size {
  const meta = boxesIn(
    bodyOf(boxesIn(new DataView(bytes.buffer, bytes.byteOffset, bytes.length)), 'meta'),
    VERSION_BYTES,
  );
  const primary = bodyOf(meta, 'pitm');
  const imageId = primary.getUint8(0) === 0 ? primary.getUint16(VERSION_BYTES) : primary.getUint32(VERSION_BYTES);
  const itemProperties = boxesIn(bodyOf(meta, 'iprp'));
  const properties = boxesIn(bodyOf(itemProperties, 'ipco'));
  const own = propertiesOf(imageId, bodyOf(itemProperties, 'ipma')).flatMap((place) => properties[place - 1] ?? []);
  const extent = bodyOf(own, 'ispe');
  return { width: extent.getUint32(VERSION_BYTES), height: extent.getUint32(VERSION_BYTES + 4) };
}
