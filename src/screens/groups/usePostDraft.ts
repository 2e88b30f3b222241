import { useRef, useState } from 'react';

import { useDraftAutosave, type DraftAutosave } from '../../hooks/useDraftAutosave';
import { useSaveGroupDraft } from '../../hooks/useGroups';
import type { GroupDayKey } from '../../models/Group';

interface PostDraft {
  text: string;
  autosave: DraftAutosave;
  changeText(text: string): void;
  /**
   * Empties the field at once, so that a second tap sends nothing and later typing starts a new draft. The
   * stored draft is replaced once `sendText` settles. `sendText` reports its own failure, and its text returns.
   */
  submitText(sendText: (text: string) => Promise<void>): Promise<void>;
}

export function usePostDraft(day: GroupDayKey, initialText: string): PostDraft {
  const autosave = useDraftAutosave();
  const saveDraft = useSaveGroupDraft(day);
  const [text, setText] = useState(initialText);
  const latestTextRef = useRef(initialText);

  function changeText(nextText: string): void {
    latestTextRef.current = nextText;
    setText(nextText);
    autosave.scheduleWrite(() => saveDraft(nextText));
  }

  async function submitText(sendText: (text: string) => Promise<void>): Promise<void> {
    const submittedText = latestTextRef.current;
    if (submittedText === '') return;
    latestTextRef.current = '';
    setText('');
    const unsentText = await sendText(submittedText).then(
      () => '',
      () => submittedText,
    );
    changeText([unsentText, latestTextRef.current].filter(Boolean).join('\n'));
    await autosave.flushWrite();
  }

  return { text, autosave, changeText, submitText };
}
