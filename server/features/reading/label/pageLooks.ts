import type { Allowance } from '../text/allowance';
import { cornersOf, QUARTER_TURN, regionOf } from '../text/geometry';
import type { Page } from '../text/page';
import type { Photo } from '../text/photo';
import type { TextReader } from '../text/textReader';
import { tidy } from './date/datesInLine';
import { labelsIn } from './date/packWords';
import { blurred, evened, grown, inverted, thickened } from './retouch';

/** With less, a look would find its lines and have nothing left to read them with. */
const LEFT_FOR_ANOTHER_MS = 500;
const MOST_CLOSE_LOOKS = 3;
const CLOSE_PIXELS = 250_000;
/** Where a shopper aims. */
const MIDDLE = { x: 0.15, y: 0.15, width: 0.7, height: 0.7 };

/** The photo's text, and then the text that other looks find, for as long as the caller asks and work is left. */
export async function* pagesOf(reader: TextReader, photo: Photo, allowance: Allowance): AsyncGenerator<Page> {
  const reach = Math.max(1, Math.round(Math.sqrt(photo.width * photo.height) / 700));
  let [angle, closeLooks] = [0, 0];
  const looks: (() => Promise<Page>)[] = [
    async () => reader.read(photo),
    async () => reader.read(photo, { pixels: 1_500_000 }),
    async () => reader.read(thickened(photo, reach), { pixels: 600_000 }),
    async () => reader.read(await evened(photo), { region: MIDDLE, pixels: 1_000_000 }),
    async () => reader.read(photo, { angle: angle + QUARTER_TURN }),
    async () => reader.read(await blurred(thickened(photo, 2 * reach), reach), { pixels: 150_000, contrast: true }),
    async () => reader.read(thickened(inverted(photo), reach), { pixels: 600_000 }),
  ];
  for (const [index, look] of looks.entries()) {
    if (allowance.ms < LEFT_FOR_ANOTHER_MS) return;
    const page = await look();
    if (index === 0) angle = page.angle;
    yield page;
    // A label with no date found by it shows where to look closer.
    for (const { frame } of page.boxes.filter(({ text }) =>
      labelsIn(tidy(text)).some(({ kind }) => kind !== 'other'),
    )) {
      if (closeLooks++ >= MOST_CLOSE_LOOKS || allowance.ms < LEFT_FOR_ANOTHER_MS) break;
      const region = regionOf(cornersOf(grown(frame, 8, 3.5)), photo);
      yield await reader.read(photo, { region, angle: frame.angle, pixels: CLOSE_PIXELS, contrast: true });
    }
  }
}
