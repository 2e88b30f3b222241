import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { Button } from '../../components/Button';
import { DraftGuard } from '../../components/DraftGuard';
import { DraftStatusLabel } from '../../components/DraftStatusLabel';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { Screen } from '../../components/Screen';
import { HeaderButton, ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemesField } from '../../components/ThemesField';
import { SIZES } from '../../constants/dimensions';
import { getPrayerTitle } from '../../domain/prayers/getPrayerTitle';
import { usePrayerThemeSuggestions } from '../../hooks/usePrayers';
import { useIsPrivateUnlocked } from '../../hooks/usePrivateUnlock';
import type { Prayer, PrayerContent } from '../../models/Prayer';
import { showSnackbar } from '../../stores/snackbarStore';
import { PrayerVerseField } from './PrayerVerseField';
import { PrivateSwitch } from './PrivateSwitch';
import { LockedPrayerScreen } from './UnavailablePrayerScreen';
import { usePrayerEditor } from './usePrayerEditor';

const MAX_TITLE_LENGTH = 120;

interface PrayerEditorProps {
  prayerId: string;
  savedPrayer: Prayer | null;
  initialContent: PrayerContent;
  hasDraft: boolean;
}

export function PrayerEditor({
  prayerId,
  savedPrayer,
  initialContent,
  hasDraft,
}: PrayerEditorProps): ReactElement {
  const { content, autosave, isSaving, changeContent, savePrayer, discardDraft } = usePrayerEditor(
    prayerId,
    initialContent,
  );
  const themeSuggestions = usePrayerThemeSuggestions();
  const isPrivateUnlocked = useIsPrivateUnlocked();
  const bodyInputRef = useRef<TextInput>(null);
  const [isVerseValid, setIsVerseValid] = useState(true);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isBlank = getPrayerTitle(content) === '';
  const draftStatus = hasDraft && autosave.status === 'untouched' ? 'saved' : autosave.status;

  if ((content.isPrivate || savedPrayer?.isPrivate) && !isPrivateUnlocked)
    return <LockedPrayerScreen autosave={autosave} />;

  function submitPrayer(): void {
    if (isBlank) showSnackbar({ message: 'Write a title or a few words first.' });
    else if (!isVerseValid) showSnackbar({ message: 'Check the verse, or leave it empty.' });
    else savePrayer();
  }

  const headerActions = (
    <>
      {draftStatus !== 'untouched' && (
        <HeaderButton icon="trash-2" label="Discard draft" onPress={() => setIsConfirmingDiscard(true)} />
      )}
      <Button variant="header" size="small" label="Save" isLoading={isSaving} onPress={submitPrayer} />
    </>
  );

  return (
    <Screen
      background="surface"
      header={
        <ScreenHeader title={savedPrayer ? 'Edit prayer' : 'New prayer'} actions={headerActions}>
          {draftStatus === 'untouched' ? undefined : <DraftStatusLabel status={draftStatus} />}
        </ScreenHeader>
      }
    >
      <DraftGuard autosave={autosave} />
      <ScrollContent>
        <AppTextInput
          label="Title"
          variant="title"
          placeholder="Title"
          value={content.title}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus={getPrayerTitle(initialContent) === ''}
          returnKeyType="next"
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          onSubmitEditing={() => bodyInputRef.current?.focus()}
          onChangeText={(title) => changeContent({ title: title.replace(/\n/g, ' ') })}
          style={styles.title}
        />
        <AppTextInput
          ref={bodyInputRef}
          label="Prayer"
          variant="note"
          placeholder="What’s on your heart?"
          multiline
          scrollEnabled={false}
          value={content.body}
          onChangeText={(body) => changeContent({ body })}
          style={styles.body}
        />
        <PrivateSwitch isPrivate={content.isPrivate} onChange={(isPrivate) => changeContent({ isPrivate })} />
        <PrayerVerseField
          initialRef={content.ref}
          onChange={(ref) => changeContent({ ref })}
          onValidityChange={setIsVerseValid}
        />
        <ThemesField
          initialThemes={content.themes}
          suggestions={themeSuggestions}
          onChange={(themes) => changeContent({ themes })}
        />
      </ScrollContent>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this draft?"
          message={
            savedPrayer
              ? 'The prayer goes back to how you last saved it.'
              : 'What you’ve written here will be gone.'
          }
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          isDestructive
          onConfirm={discardDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: SIZES.touchTarget },
  body: { minHeight: 4 * SIZES.button },
});
