import type { Patient } from './patient';

export interface Age {
  years: number;
  /** True when the age comes from the birth year, and so can be one year too high. */
  isApproximate: boolean;
}

/** A typed age is exact in the year it was typed, and afterwards advances with the birth year. */
export function getAge(
  { birthYear, ageYears }: Pick<Patient, 'birthYear' | 'ageYears'>,
  currentYear: number,
): Age | null {
  if (birthYear === null) {
    return ageYears === null ? null : { years: ageYears, isApproximate: false };
  }
  const years = Math.max(0, currentYear - birthYear);
  return { years, isApproximate: years !== ageYears };
}
