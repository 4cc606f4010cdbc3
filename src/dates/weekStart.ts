const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

// Hermes has no `Intl.Locale`. These are the regions of Unicode CLDR 48 that do not start on Monday.
const REGIONS_BY_WEEKDAY_INDEX = [
  [FRIDAY, 'MV'],
  [SATURDAY, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
  [
    SUNDAY,
    'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  ],
] as const;

const WEEKDAY_CODES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** Returns the first day of the week in `locale`, from 0 for Sunday to 6 for Saturday. */
export function getFirstWeekdayIndex(locale: string): number {
  // Android's regional preferences add the user's own choice as `-fw-mon`.
  const preferredIndex = WEEKDAY_CODES.findIndex((code) => locale.includes(`-fw-${code}`));
  if (preferredIndex !== -1) return preferredIndex;

  // A region that differs from the language's own is added as `-rg-gbzzzz`.
  const regionOverride = /-rg-([a-z]{2})/.exec(locale)?.[1]?.toUpperCase();
  const region = regionOverride ?? /-([A-Z]{2})\b/.exec(locale)?.[1];
  const match = REGIONS_BY_WEEKDAY_INDEX.find(([, regions]) => region && regions.includes(region));
  return match?.[0] ?? MONDAY;
}
