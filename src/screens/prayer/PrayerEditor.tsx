import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '../../components/AppTextInput';
import { DraftGuard } from '../../components/DraftGuard';
import { BodyField } from '../../components/editor/BodyField';
import { EditorHeader } from '../../components/editor/EditorHeader';
import { useBodyInput } from '../../components/editor/useBodyInput';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemesField } from '../../components/ThemesField';
import { SIZES } from '../../constants/dimensions';
import { getPrayerTitle } from '../../domain/prayers/getPrayerTitle';
import { parseVerseField } from '../../domain/prayers/parseVerseField';
import { formatReferences } from '../../domain/references/formatReferences';
import { useOpenReader } from '../../hooks/useOpenReader';
import { usePrayerThemeSuggestions } from '../../hooks/usePrayers';
import { showSnackbar } from '../../stores/snackbarStore';
import { PrayerVerseField } from './PrayerVerseField';
import { PrivateSwitch } from './PrivateSwitch';
import { LockedPrayerScreen } from './UnavailablePrayerScreen';
import { useIsEditorLocked } from './useIsEditorLocked';
import { type PrayerRevision, usePrayerEditor } from './usePrayerEditor';

const MAX_TITLE_LENGTH = 120;

interface PrayerEditorProps {
  prayerId: string;
  isNew: boolean;
  initialRevision: PrayerRevision;
}

export function PrayerEditor({ prayerId, isNew, initialRevision }: PrayerEditorProps): ReactElement {
  const editor = usePrayerEditor(prayerId, isNew, initialRevision);
  const { content, autosave, updateContent } = editor;
  const isLocked = useIsEditorLocked(prayerId, content.isPrivate || initialRevision.baseContent.isPrivate);
  const themeSuggestions = usePrayerThemeSuggestions();
  const openReader = useOpenReader();
  const bodyInput = useBodyInput({
    text: content.body,
    isInitiallyTyping: false,
    onChangeText: (body) => updateContent({ body }),
  });
  const [verseText, setVerseText] = useState(content.ref ? formatReferences([content.ref]) : '');
  const verseError = parseVerseField(verseText).error;
  const isBlank = getPrayerTitle(content) === '';

  if (isLocked) return <LockedPrayerScreen autosave={autosave} />;

  function changeVerseText(text: string): void {
    setVerseText(text);
    updateContent({ ref: parseVerseField(text).ref });
  }

  function submitPrayer(): void {
    if (verseError) showSnackbar({ message: 'Check the verse, or leave it empty.' });
    else editor.savePrayer();
  }

  const header = (
    <EditorHeader
      noun="prayer"
      isNew={isNew}
      hasChanges={editor.hasChanges}
      autosave={autosave}
      canSave={!isBlank}
      isSaving={editor.isSaving}
      onSave={submitPrayer}
      onDiscard={editor.discardChanges}
    />
  );

  return (
    <Screen background="surface" header={header}>
      <DraftGuard autosave={autosave} />
      <ScrollContent>
        <AppTextInput
          label="Title"
          variant="title"
          placeholder="Title"
          value={content.title}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus={isBlank}
          returnKeyType="next"
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          onSubmitEditing={() => bodyInput.startTyping()}
          onChangeText={(title) => updateContent({ title: title.replace(/\n/g, ' ') })}
          style={styles.title}
        />
        <View>
          <BodyField
            label="Prayer"
            placeholder="What’s on your heart?"
            input={bodyInput}
            onOpenReference={openReader}
          />
        </View>
        <PrivateSwitch isPrivate={content.isPrivate} onChange={editor.setPrivate} />
        <PrayerVerseField text={verseText} error={verseError} onChangeText={changeVerseText} />
        <ThemesField
          initialThemes={content.themes}
          suggestions={themeSuggestions}
          onChange={(themes) => updateContent({ themes })}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { minHeight: SIZES.touchTarget } });
