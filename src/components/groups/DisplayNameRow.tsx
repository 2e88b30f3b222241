import { useState, type ReactElement } from 'react';

import { MAX_DISPLAY_NAME_LENGTH } from '../../../contract/limits';
import { useSetGroupDisplayName } from '../../hooks/useGroupActions';
import { useSettingsStore } from '../../stores/settingsStore';
import { ListRow } from '../ListRow';
import { TextPromptSheet } from '../modals/TextPromptSheet';

/** Changes the name in the settings and in every group. `currentName` overrides the name shown. */
export function DisplayNameRow({ currentName }: { currentName?: string }): ReactElement {
  const storedName = useSettingsStore((settings) => settings.groupDisplayName);
  const displayName = currentName ?? storedName;
  const setDisplayName = useSetGroupDisplayName();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon="user"
        title="Your name in groups"
        subtitle={displayName || 'Not set yet'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextPromptSheet
          title="Your name in groups"
          label="Your name"
          submitLabel="Save name"
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          initialValue={displayName}
          isSubmitting={setDisplayName.isPending}
          onSubmit={(name) => setDisplayName.mutate(name, { onSuccess: () => setIsEditing(false) })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
