/** The same in both appearances: a yellow sticker, and whatever lies over a photo. */
const FIXED_COLORS = {
  sticker: '#FFD23F',
  stickerTrack: '#33200F26',
  stickerPending: '#33200F66',
  onSticker: '#33200F',
  viewfinder: '#000000',
  onViewfinder: '#FFFFFF',
  shade: '#00000059',
  scrim: '#1C1410B3',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  ground: '#FFF6E5',
  surface: '#FFFFFF',
  separator: '#E6D8C0',
  outline: '#9C8A74',
  pressed: '#F1E6D1',
  plate: '#FFEFC7',
  ink: '#2B1B0E',
  secondaryInk: '#6B5843',
  tint: '#7B1F5C',
  tintWash: '#F8E1EE',
  green: '#1F6B32',
  greenWash: '#E0F1D8',
  amber: '#7F4B00',
  amberWash: '#FFE9BC',
  red: '#B8261A',
  redWash: '#FDE4DE',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  ground: '#1C1410',
  surface: '#2B211B',
  separator: '#493B31',
  outline: '#8A7866',
  pressed: '#3B2F27',
  plate: '#6B543C',
  ink: '#FFF4E2',
  secondaryInk: '#CDBAA4',
  tint: '#F7A8D6',
  tintWash: '#4A2339',
  green: '#8FD98A',
  greenWash: '#223A22',
  amber: '#FFC766',
  amberWash: '#46320F',
  red: '#FF9F91',
  redWash: '#4E221C',
};
