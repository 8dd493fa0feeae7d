import { type Frame, upsideDown } from '../../text/geometry';
import type { TextBox } from '../../text/page';
import type { Photo } from '../../text/photo';
import type { TextReader } from '../../text/textReader';
import { blurred, grown, inverted, lineAlone, thickened, wholeFrame } from '../retouch';

const HEIGHT = 48;

function darkOnLight(line: Photo): Photo {
  const middle = line.pixels.toSorted()[line.pixels.length >> 1] as number;
  const mean = line.pixels.reduce((sum, level) => sum + level, 0) / line.pixels.length;
  // Print is the lesser part of a line, and pulls the mean away from the median.
  return mean > middle ? inverted(line) : line;
}

/** Further readings of one line, in two rounds: as it is, and then with the dots of inkjet print joined. */
export async function* readingsOfLine(reader: TextReader, photo: Photo, box: TextBox): AsyncGenerator<TextBox[]> {
  const [upright, turned] = [
    await reader.readLine(photo, grown(box.frame, 0.3), { stretch: 1, contrast: true }),
    await reader.readLine(photo, upsideDown(grown(box.frame, 0.3)), { stretch: 1, contrast: true }),
  ];
  const isTurned = turned.confidence > upright.confidence + 0.05 && turned.text.length >= upright.text.length;
  const frame: Frame = isTurned ? upsideDown(box.frame) : box.frame;
  const read = async (line: Photo, stretch: number): Promise<TextBox> => ({
    ...(await reader.readLine(line, wholeFrame(line), { stretch, contrast: true })),
    frame,
  });
  const [tight, loose, long] = [grown(frame, 0.5), grown(frame, 1.2, 0.12), grown(frame, 3)].map((part) =>
    darkOnLight(lineAlone(photo, part, HEIGHT)),
  ) as [Photo, Photo, Photo];

  yield [isTurned ? turned : upright, await read(await blurred(loose, 1), 0.9)];
  yield [
    await read(tight, 1.3),
    await read(loose, 0.7),
    await read(long, 1),
    await read(await blurred(tight, 1.6), 0.7),
    await read(await blurred(thickened(tight, 1), 1), 1),
    await read(await blurred(thickened(loose, 1), 1), 0.6),
  ];
}
