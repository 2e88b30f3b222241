import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenList } from '../../components/ScreenList';
import { SPACING } from '../../constants/dimensions';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import type { PrayerSummary } from '../../models/Prayer';
import { PrayerCard } from './PrayerCard';

interface PrayerCardListProps extends Pick<
  ComponentProps<typeof ScreenList>,
  'pagedQuery' | 'hasFloatingButton'
> {
  prayers: PrayerSummary[];
  header?: ReactElement | null;
  footer?: ReactElement | null;
}

export function PrayerCardList({ prayers, header, footer, ...listProps }: PrayerCardListProps): ReactElement {
  const currentDate = useCurrentDate();
  return (
    <ScreenList
      {...listProps}
      data={prayers}
      keyExtractor={(prayer) => prayer.id}
      renderItem={({ item }) => <PrayerCard prayer={item} currentDate={currentDate} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
