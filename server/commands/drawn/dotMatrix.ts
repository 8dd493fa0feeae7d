const CHARACTERS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ./-:';
/** Five columns for each character, as bytes whose lowest bit is the top dot. */
const COLUMNS = Buffer.from(
  '3e4141413e 00427f4000 4261514946 2141454b31 1814127f10 2745454539 3c4a494930 0171090503 3649494936 064949291e \
7e1111117e 7f49494936 3e41414122 7f4141221c 7f49494941 7f09090901 3e4149497a 7f0808087f 00417f4100 2040413f01 \
7f08142241 7f40404040 7f020c027f 7f0408107f 3e4141413e 7f09090906 3e4151215e 7f09192946 4649494931 01017f0101 \
3f4040403f 1f2040201f 3f4038403f 6314081463 0708700807 6151494543 0060600000 2010080402 0808080808 0036360000'.replaceAll(
    ' ',
    '',
  ),
  'hex',
);

/** A line as an inkjet coder sprays it, centred on `x`, with its dots `pitch` apart. */
export function svgDots(text: string, x: number, top: number, pitch: number): string {
  const left = x - (text.length * 6 * pitch) / 2;
  const dots: string[] = [];
  [...text].forEach((character, place) => {
    const index = CHARACTERS.indexOf(character);
    if (index < 0) return;
    COLUMNS.subarray(index * 5, index * 5 + 5).forEach((bits, column) => {
      for (let row = 0; row < 7; row++) {
        const centre = `cx="${left + (place * 6 + column) * pitch}" cy="${top + row * pitch}"`;
        if (bits & (1 << row)) dots.push(`<circle ${centre} r="${pitch * 0.36}"/>`);
      }
    });
  });
  return dots.join('');
}
