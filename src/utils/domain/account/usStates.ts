import { accepted, type Parsed, refused } from '../parsed';

export const STATE_MESSAGE = 'Enter a US state, like CA.';

// Airwallex takes a state by its ISO 3166-2 code, and the postal service's AA, AE and AP have none.
const MILITARY = /^([AFD]PO,?)?A[AEP]$|^[AFD]PO$|^ARMEDFORCES/;
const MILITARY_MESSAGE =
  'Our payments need an address in a state or territory, so a military one (APO, FPO, DPO) will not do. Use your US home address.';

const STATE_NAMES = `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut,
DE Delaware, DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois, IN Indiana, IA Iowa,
KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland, MA Massachusetts, MI Michigan, MN Minnesota,
MS Mississippi, MO Missouri, MT Montana, NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey, NM New Mexico,
NY New York, NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania, RI Rhode Island,
SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah, VT Vermont, VA Virginia, WA Washington,
WV West Virginia, WI Wisconsin, WY Wyoming, AS American Samoa, GU Guam, MP Northern Mariana Islands, PR Puerto Rico,
VI Virgin Islands`;

function lettersOf(text: string): string {
  return text.toUpperCase().replace(/[\s.]/g, '');
}

const CODES = new Map(
  STATE_NAMES.split(',').flatMap((entry): [string, string][] => {
    const letters = lettersOf(entry);
    const code = letters.slice(0, 2);
    return [
      [code, code],
      [letters.slice(2), code],
    ];
  }),
);

/** "ca", "N.Y." and "New Mexico" give their two-letter codes. */
export function parseState(typed: string): Parsed<string> {
  const letters = lettersOf(typed);
  const code = CODES.get(letters);
  if (code) return accepted(code);
  return refused(MILITARY.test(letters) ? MILITARY_MESSAGE : STATE_MESSAGE);
}
