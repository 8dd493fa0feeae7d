import type { Size } from './geometry';
import type { Model, Models, Recogniser } from './models/models';

/**
 * Work that may still be done, in milliseconds of an ordinary core. It is counted from the sizes of the models' inputs
 * and not by the clock, so that a photo reads the same on a busy machine.
 */
export type Allowance = { ms: number };

export function costOfLine({ width, height }: Size): number {
  return 0.6 + (width * height) / 800;
}

function costOfDetection({ width, height }: Size): number {
  return (width * height) / 4500;
}

/** The same models, with each run taken out of `allowance`. */
export function chargedTo(allowance: Allowance, models: Models): Models {
  const charged =
    (model: Model, costOf: (size: Size) => number): Model =>
    (planes, size) => {
      allowance.ms -= costOf(size);
      return model(planes, size);
    };
  const chargedRecogniser = ({ recognise, alphabet }: Recogniser): Recogniser => ({
    recognise: charged(recognise, costOfLine),
    alphabet,
  });
  return {
    detect: charged(models.detect, costOfDetection),
    ascii: chargedRecogniser(models.ascii),
    anyScript: async () => chargedRecogniser(await models.anyScript()),
  };
}
