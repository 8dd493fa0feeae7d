import { existsSync } from 'node:fs';
import path from 'node:path';

/** The program that `setting` names, or else the first of `names` on PATH. The first is also Debian's package. */
export function findBrowser(title: string, setting: string, names: string[]): string {
  const { [setting]: given, PATH = '' } = process.env;
  const onPath = names.flatMap((name) => PATH.split(path.delimiter).map((folder) => path.join(folder, name)));
  const found = (given ? [given] : onPath).find((file) => existsSync(file));
  if (found) return found;
  throw new Error(
    given
      ? `${setting} is ${given}, which does not exist.`
      : `The browser journeys need ${title}, and none is on PATH. ` +
          `Install it (on Debian: apt-get install ${names[0]}), or set ${setting} to its program.`,
  );
}
