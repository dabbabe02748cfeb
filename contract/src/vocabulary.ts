export const CATEGORIES = ['top', 'bottom', 'dress', 'outerwear', 'shoes', 'bag', 'accessory', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const COLOURS = [
  'black',
  'white',
  'grey',
  'beige',
  'brown',
  'red',
  'pink',
  'orange',
  'yellow',
  'green',
  'blue',
  'navy',
  'purple',
  'gold',
  'silver',
] as const;
export type Colour = (typeof COLOURS)[number];

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const VISIBILITIES = ['public', 'private'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const LIFECYCLE_STATUSES = ['active', 'stored', 'lent', 'retired'] as const;
export type LifecycleStatus = (typeof LIFECYCLE_STATUSES)[number];

export const THEME_NAMES = ['light', 'dark', 'editorial', 'pastel'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];
