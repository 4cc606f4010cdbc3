import type { ColorScheme } from '../../src/ui/tokens';
import { type Phone, PHONES } from '../support/display';

export interface Variant {
  name: string;
  locale: string;
  colorScheme: ColorScheme;
  phone: Phone;
  fontScale?: number;
}

/** The variants of a locale share a page load. `fontScale` cannot be undone, so it comes last. */
const VARIANTS: Variant[] = [
  { name: 'light', locale: 'en-GB', colorScheme: 'light', phone: PHONES.regular },
  { name: 'dark', locale: 'en-GB', colorScheme: 'dark', phone: PHONES.regular },
  { name: 'small', locale: 'en-GB', colorScheme: 'light', phone: PHONES.small },
  {
    name: 'large-text',
    locale: 'en-GB',
    colorScheme: 'light',
    phone: PHONES.regular,
    fontScale: 2,
  },
  { name: 'french-light', locale: 'fr-FR', colorScheme: 'light', phone: PHONES.regular },
  { name: 'french-dark', locale: 'fr-FR', colorScheme: 'dark', phone: PHONES.regular },
];

/** Returns the variants that the comma-separated `nameList` names, or all of them without it. */
export function selectVariants(nameList: string | undefined): Variant[] {
  if (!nameList) return VARIANTS;
  const names = nameList.split(',');
  const knownNames = VARIANTS.map(({ name }) => name);
  const unknownName = names.find((name) => !knownNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Variant "${unknownName}" is not one of ${knownNames.join(', ')}`);
  }
  return VARIANTS.filter(({ name }) => names.includes(name));
}
