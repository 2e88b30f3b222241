import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { MAX_POST_LENGTH } from '../../../contract/limits';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { DraftGuard } from '../../components/DraftGuard';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { RADIUS, SIZES, SPACING } from '../../constants/dimensions';
import { TEXT_VARIANTS } from '../../constants/typography';
import { getTextError } from '../../domain/groups/groupMessages';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAddGroupPost } from '../../hooks/useGroupActions';
import type { GroupDayKey } from '../../models/Group';
import { EncouragementSheet } from './EncouragementSheet';
import { usePostDraft } from './usePostDraft';

const MAX_INPUT_HEIGHT = 132;

/** What the typed text becomes, when it isn't a plain comment. */
export type ComposerMode =
  | { kind: 'comment'; parentId: string; label: string }
  | { kind: 'encouragement'; parentId?: undefined; label: string };

interface PostComposerProps {
  day: GroupDayKey;
  initialText: string;
  canSend: boolean;
  mode: ComposerMode | null;
  onModeChange(mode: ComposerMode | null): void;
  onPosted(postId: string): void;
}

export function PostComposer({
  day,
  initialText,
  canSend,
  mode,
  onModeChange,
  onPosted,
}: PostComposerProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const { text, autosave, changeText, submitText } = usePostDraft(day, initialText);
  const addPost = useAddGroupPost(day);
  const [isEncouraging, setIsEncouraging] = useState(false);
  const textError = getTextError(text, MAX_POST_LENGTH);

  useEffect(() => {
    if (mode) inputRef.current?.focus();
  }, [mode]);

  async function sendText(sentText: string): Promise<void> {
    const postId = await addPost.mutateAsync({
      kind: mode?.kind ?? 'comment',
      parentId: mode?.parentId,
      text: sentText,
    });
    onModeChange(null);
    onPosted(postId);
  }

  return (
    <>
      <DraftGuard autosave={autosave} />
      {mode && (
        <Row style={styles.mode}>
          <Icon name={mode.parentId ? 'corner-up-left' : 'sun'} size="small" />
          <Stack isFlexible>
            <AppText variant="captionMedium" color="textSecondary" numberOfLines={1}>
              {mode.label}
            </AppText>
          </Stack>
          <IconButton icon="x" label="Write a plain post instead" onPress={() => onModeChange(null)} />
        </Row>
      )}
      {textError !== null && (
        <AppText role="alert" variant="caption" color="error">
          {textError}
        </AppText>
      )}
      <Row style={styles.bar}>
        <IconButton
          icon="sun"
          label="Send encouragement"
          color="accent"
          background="accentContainer"
          isDisabled={!canSend}
          onPress={() => setIsEncouraging(true)}
        />
        <AppTextInput
          ref={inputRef}
          label="Your post"
          placeholder={mode?.kind === 'encouragement' ? 'A kind word…' : 'Share a thought…'}
          multiline
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
        <IconButton
          icon="send"
          label="Send"
          color="onPrimary"
          background="primary"
          isDisabled={!canSend || !text.trim() || textError !== null}
          onPress={() => void submitText(sendText)}
        />
      </Row>
      {isEncouraging && (
        <EncouragementSheet
          onSendPhrase={(phrase) =>
            addPost.mutate({ kind: 'encouragement', text: phrase }, { onSuccess: onPosted })
          }
          onWriteOwnWords={() => onModeChange({ kind: 'encouragement', label: 'Encouraging the group' })}
          onClose={() => setIsEncouraging(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mode: { marginVertical: -SPACING.sm },
  bar: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: (SIZES.touchTarget - TEXT_VARIANTS.input.lineHeight) / 2,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceVariant,
  },
}));
