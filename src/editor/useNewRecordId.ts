import { useState } from 'react';

import { useDeviceServices } from '../device/DeviceServicesContext';
import type { Draft } from '../drafts/draft';
import { useDraftStore } from '../drafts/DraftStoreContext';

/** Returns the id for the record of an Add form: that of the latest matching draft, or a new one. */
export function useNewRecordId(isMatch: (draft: Draft) => boolean): string {
  const { generateId } = useDeviceServices();
  const { drafts } = useDraftStore();
  const [recordId] = useState(
    () =>
      drafts.getSnapshot().find((draft) => draft.isNewRecord && isMatch(draft))?.recordId ??
      generateId(),
  );
  return recordId;
}
