import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

/** "Could not save" for a form or a sheet, where a toast would cover the controls. */
export function SaveFailureNotice({ detail }: { detail: string }) {
  const { couldNotSave } = useStrings().common;
  useAnnouncement(couldNotSave);

  return (
    <View role="alert">
      <Notice icon={CircleAlert} tone="danger" text={couldNotSave} detail={detail} />
    </View>
  );
}
