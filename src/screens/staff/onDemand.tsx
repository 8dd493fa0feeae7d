import * as staffScreens from './staffScreens';

export type StaffScreens = typeof staffScreens;

const INSTALLED: StaffScreens = staffScreens;

/** A phone app has every screen installed. */
export function staffScreen<Name extends keyof StaffScreens>(name: Name): StaffScreens[Name] {
  return INSTALLED[name];
}
