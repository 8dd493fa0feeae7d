import { numbers } from './files';

// sharp has no HEVC encoder, so these are x265's output for two plain squares of 64 pixels.
const DECODER_SETUP = Buffer.from(
  'AQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAAAwAeoCCBBZbqSSmubAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQA==',
  'base64',
);
const SQUARES = {
  red: Buffer.from('AAAAGSgBrxOA5qhw0//+JpR//Vjnh+nl0tJ5v3w=', 'base64'),
  blue: Buffer.from('AAAAGSgBrxOA5TPAn//4ZCiv/gIdX+/UK1Q9T4A=', 'base64'),
};

/** An image that claims any `side` but 64 cannot be decoded. */
type Image = { colour: keyof typeof SQUARES; side?: number; isPrimary?: boolean };

function box(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([numbers(4, body.length + 4), body]);
}

/** The boxes of ISO/IEC 23008-12 that a reader needs. Images are numbered from 1. */
export function heicFile(images: Image[]): Buffer {
  const version0 = numbers(4, 0);
  const type = box('ftyp', Buffer.from('heic\0\0\0\0mif1heic'));
  const entries = images.map((_, at) =>
    box('infe', numbers(1, 2, 0, 0, 0), numbers(2, at + 1, 0), Buffer.from('hvc1\0')),
  );
  const sizes = images.map(({ side = 64 }) => box('ispe', version0, numbers(4, side, side)));
  const properties = images.flatMap((_, at) => [numbers(2, at + 1), numbers(1, 2, 0x81, at + 2)]);
  const { length } = SQUARES.red;
  const meta = (dataStart: number): Buffer =>
    box(
      'meta',
      version0,
      box('hdlr', version0, numbers(4, 0), Buffer.from('pict'), Buffer.alloc(13)),
      box('pitm', version0, numbers(2, images.findIndex(({ isPrimary }) => isPrimary) + 1)),
      box(
        'iloc',
        version0,
        numbers(2, 0x4400, images.length),
        ...images.flatMap((_, at) => [numbers(2, at + 1, 0, 1), numbers(4, dataStart + at * length, length)]),
      ),
      box('iinf', version0, numbers(2, images.length), ...entries),
      box(
        'iprp',
        box('ipco', box('hvcC', DECODER_SETUP), ...sizes),
        box('ipma', version0, numbers(4, images.length), ...properties),
      ),
    );
  const data = box('mdat', ...images.map(({ colour }) => SQUARES[colour]));
  return Buffer.concat([type, meta(type.length + meta(0).length + 8), data]);
}
