import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatCount } from '../../domain/text/formatText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useImportOutlines, usePickOutlineFile } from '../../hooks/useNoteImport';
import type { PickedOutlineFile } from '../../models/Outline';
import { showSnackbar } from '../../stores/snackbarStore';
import { ImportErrorList } from './import/ImportErrorList';
import { ImportIntroduction } from './import/ImportIntroduction';
import { ImportPreviewList } from './import/ImportPreviewList';

export function NoteImportScreen(): ReactElement {
  const navigation = useAppNavigation();
  const pickFile = usePickOutlineFile();
  const importOutlines = useImportOutlines();
  const [file, setFile] = useState<PickedOutlineFile | null>(null);
  const [toggledIndexes, setToggledIndexes] = useState<readonly number[]>([]);

  const candidates = file?.ok ? file.candidates : [];
  const selections = candidates.map(
    ({ repeats }, index) => (repeats === null) !== toggledIndexes.includes(index),
  );
  const outlines = candidates.filter((_, index) => selections[index]).map((candidate) => candidate.outline);

  function toggleCandidate(index: number): void {
    setToggledIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  }

  function chooseFile(): void {
    pickFile.mutate(undefined, {
      onSuccess(pickedFile) {
        if (!pickedFile) return;
        setFile(pickedFile);
        setToggledIndexes([]);
      },
    });
  }

  function addNotes(): void {
    importOutlines.mutate(outlines, {
      onSuccess() {
        navigation.goBack();
        showSnackbar({ message: `${formatCount(outlines.length, 'note')} added` });
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader title="Import notes" />}
      footer={
        <ScreenFooter>
          {file?.ok && (
            <Button
              label={outlines.length > 0 ? `Add ${formatCount(outlines.length, 'note')}` : 'Nothing selected'}
              isDisabled={outlines.length === 0 || importOutlines.isSuccess}
              isLoading={importOutlines.isPending}
              onPress={addNotes}
            />
          )}
          <Button
            label={file?.ok ? 'Choose another file' : 'Choose a file'}
            variant={file?.ok ? 'link' : 'primary'}
            size={file?.ok ? 'small' : 'regular'}
            isDisabled={importOutlines.isPending}
            isLoading={pickFile.isPending}
            onPress={chooseFile}
          />
        </ScreenFooter>
      }
    >
      {!file && <ImportIntroduction />}
      {file?.ok === false && <ImportErrorList fileName={file.fileName} errors={file.errors} />}
      {file?.ok && <ImportPreviewList preview={file} selections={selections} onToggle={toggleCandidate} />}
    </Screen>
  );
}
