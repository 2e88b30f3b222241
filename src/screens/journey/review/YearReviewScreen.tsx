import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { listReviewPages } from '../../../domain/journey/listReviewPages';
import { isReviewOpen } from '../../../domain/journey/reviewYears';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useShareYearReview, useYearReview } from '../../../hooks/useJourney';
import type { ScreenProps } from '../../../models/routes/RootStackParams';
import { showSnackbar } from '../../../stores/snackbarStore';
import { ReviewCard } from './ReviewCard';
import { ReviewPager } from './ReviewPager';

export function YearReviewScreen({ navigation, route }: ScreenProps<'YearReview'>): ReactElement {
  const { year } = route.params;
  const isOpen = isReviewOpen(year, useCurrentDate());
  const reviewQuery = useYearReview(year);
  const shareMutation = useShareYearReview(year);
  const pages = isOpen && reviewQuery.data ? listReviewPages(reviewQuery.data) : [];

  function savePdf(): void {
    shareMutation.mutate(undefined, {
      onSuccess: (result) => {
        if (result === 'empty')
          showSnackbar({ message: 'Private prayers stay out of the PDF, so there is nothing to save yet.' });
      },
    });
  }

  const saveButton = (
    <HeaderButton
      icon="download"
      label="Save review as PDF"
      isDisabled={shareMutation.isPending}
      onPress={savePdf}
    />
  );
  return (
    <Screen header={<ScreenHeader title={`${year} in review`} actions={pages.length > 0 && saveButton} />}>
      <QueryView query={reviewQuery}>
        {(review) =>
          pages.length > 0 ? (
            <ReviewPager
              key={pages.length}
              finalAction={
                <Button
                  icon="download"
                  label="Save as PDF"
                  isLoading={shareMutation.isPending}
                  onPress={savePdf}
                />
              }
            >
              {pages.map((page) => (
                <ReviewCard key={page.kind} page={page} review={review} />
              ))}
            </ReviewPager>
          ) : (
            <ScrollContent>
              <EmptyState
                title={isOpen ? 'A quiet year so far' : 'This year is still being written'}
                message={
                  isOpen
                    ? `Whatever you read, note or pray in ${year} is gathered into this review.`
                    : `Your review of ${year} opens on December 1.`
                }
              >
                <Button variant="tonal" label="Back to your journey" onPress={() => navigation.goBack()} />
              </EmptyState>
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
