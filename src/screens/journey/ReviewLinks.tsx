import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function CurrentReviewRow({ year }: { year: number }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup tone="primary">
      <ListRow
        icon="gift"
        tone="solid"
        title={`${year} in review`}
        subtitle="Your year is ready to look back on"
        onPress={() => navigation.navigate('YearReview', { year })}
      />
    </ListGroup>
  );
}

export function EarlierReviews({
  reviewYears,
  currentYear,
}: {
  reviewYears: number[];
  currentYear: number;
}): ReactElement {
  const navigation = useAppNavigation();
  const earlierYears = reviewYears.filter((year) => year < currentYear);
  return (
    <>
      {earlierYears.length > 0 && (
        <ListGroup label="Looking back">
          {earlierYears.map((year) => (
            <ListRow
              key={year}
              icon="gift"
              title={`${year} in review`}
              onPress={() => navigation.navigate('YearReview', { year })}
            />
          ))}
        </ListGroup>
      )}
      {!reviewYears.includes(currentYear) && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {`Your review of ${currentYear} opens on December 1.`}
        </AppText>
      )}
    </>
  );
}
