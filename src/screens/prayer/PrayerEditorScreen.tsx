import { type ReactElement, useState } from 'react';

import { useDraftListRefreshOnExit, usePrayerEditorSource } from '../../hooks/usePrayerDrafts';
import { useServices } from '../../hooks/useServices';
import type { PrayerContent } from '../../models/Prayer';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { PrayerEditor } from './PrayerEditor';
import { UnavailablePrayerScreen } from './UnavailablePrayerScreen';

export function PrayerEditorScreen({ route }: ScreenProps<'PrayerEditor'>): ReactElement {
  const { randomSource } = useServices();
  const [prayerId] = useState(() => route.params?.prayerId ?? randomSource.createId());
  const query = usePrayerEditorSource(prayerId, route.params?.prayerId === undefined);
  useDraftListRefreshOnExit();
  if (query.data?.status !== 'found') return <UnavailablePrayerScreen query={query} />;

  const { savedPrayer, draft } = query.data.value;
  const {
    title = '',
    body = '',
    themes = [],
    ref = null,
    isPrivate = false,
  }: Partial<PrayerContent> = savedPrayer ?? route.params ?? {};
  const baseContent = { title, body, themes, ref, isPrivate };
  return (
    <PrayerEditor
      prayerId={prayerId}
      isNew={savedPrayer === null}
      initialRevision={{ content: draft ?? baseContent, baseContent }}
    />
  );
}
