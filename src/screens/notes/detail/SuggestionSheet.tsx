import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardLabel } from '../../../components/CardLabel';
import { Sheet } from '../../../components/modals/Sheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMoveNote } from '../../../hooks/useFolders';
import { useDeclineSuggestions } from '../../../hooks/useNoteSuggestions';
import type { NoteSuggestions, SuggestionKind } from '../../../models/NoteSuggestions';
import { SeriesSuggestionCard } from './SeriesSuggestionCard';

interface SuggestionSheetProps {
  noteId: string;
  suggestions: NoteSuggestions;
  onDone(): void;
}

export function SuggestionSheet({ noteId, suggestions, onDone }: SuggestionSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const moveMutation = useMoveNote(noteId);
  const { mutate: declineSuggestions } = useDeclineSuggestions(noteId);
  const [joinedSeriesId, setJoinedSeriesId] = useState<string | null>(null);
  const series = joinedSeriesId ? null : suggestions.series;
  const folder = moveMutation.isSuccess ? null : suggestions.folder;

  function closeSheet(seriesId = joinedSeriesId): void {
    onDone();
    if (seriesId) navigation.navigate('SeriesDetail', { seriesId });
  }

  function declineRemaining(): void {
    const remaining = { series, folder };
    declineSuggestions((['series', 'folder'] satisfies SuggestionKind[]).filter((kind) => remaining[kind]));
    closeSheet();
  }

  return (
    <Sheet
      title="Note saved"
      subtitle="Would you like to keep it with others like it?"
      onClose={declineRemaining}
    >
      {series && (
        <SeriesSuggestionCard
          noteId={noteId}
          suggestion={series}
          onJoined={folder ? setJoinedSeriesId : closeSheet}
        />
      )}
      {folder && (
        <Card>
          <CardLabel icon="folder" color="primary">
            Suggested folder
          </CardLabel>
          <AppText>Similar notes are in “{folder.name}”.</AppText>
          <Button
            label={`Move to ${folder.name}`}
            variant={series ? 'tonal' : 'primary'}
            isLoading={moveMutation.isPending}
            onPress={() =>
              moveMutation.mutate(folder.id, { onSuccess: series ? undefined : () => closeSheet() })
            }
          />
        </Card>
      )}
      <Button label="No thanks" variant="quiet" onPress={declineRemaining} />
    </Sheet>
  );
}
