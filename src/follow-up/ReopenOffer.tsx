import { View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Checkbox } from '../ui/Checkbox';
import { FieldMessage } from '../ui/Field';

interface ReopenOfferProps {
  isAccepted: boolean;
  onChange: (isAccepted: boolean) => void;
}

/** Says that a completed patient's date is ignored, and offers to reopen in the same save. */
export function ReopenOffer({ isAccepted, onChange }: ReopenOfferProps) {
  const strings = useStrings().followUp;

  return (
    <View className="rounded-tile bg-warningSubtle px-3.5 pb-1 pt-3">
      <FieldMessage tone="warning" text={strings.dateIgnored} />
      <Checkbox label={strings.reopenPatient} isChecked={isAccepted} onChange={onChange} />
    </View>
  );
}
