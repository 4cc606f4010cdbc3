import type { Strings } from '../i18n/en';
import { useStrings } from '../i18n/I18nContext';
import type { FollowUpStatus } from '../records/followUp';
import { Badge } from '../ui/Badge';

const BADGES = {
  completed: { labelKey: 'completed', tone: 'neutral' },
  overdue: { labelKey: 'overdue', tone: 'danger' },
  upcoming: { labelKey: 'upcoming', tone: 'warning' },
  later: { labelKey: 'active', tone: 'primary' },
  noDate: { labelKey: 'active', tone: 'primary' },
} as const;

/** The color of a patient's follow-up date, or of the text that stands in for it. */
export const DATE_COLORS = {
  completed: 'textSecondary',
  overdue: 'danger',
  upcoming: 'textPrimary',
  later: 'textPrimary',
  noDate: 'warning',
} as const;

export function getBadgeLabel(status: FollowUpStatus, strings: Strings): string {
  return strings.patient.badges[BADGES[status].labelKey];
}

export function StatusBadge({ status }: { status: FollowUpStatus }) {
  return <Badge label={getBadgeLabel(status, useStrings())} tone={BADGES[status].tone} />;
}
