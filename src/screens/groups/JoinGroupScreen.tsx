import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { TextField } from '../../components/TextField';
import { parseGroupCode } from '../../domain/groups/groupCodes';
import { FAILURE_MESSAGES, getDisplayNameError, PRIVACY_MESSAGE } from '../../domain/groups/groupMessages';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGroupAction, useJoinGroup } from '../../hooks/useGroupActions';
import { useAreGroupsAvailable } from '../../hooks/useGroups';
import type { Group } from '../../models/Group';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { useSettingsStore } from '../../stores/settingsStore';
import { DisplayNameField } from './formFields';
import { GroupsUnavailableScreen } from './GroupsUnavailableScreen';

function JoinGroupForm({ initialCode }: { initialCode: string }): ReactElement {
  const navigation = useAppNavigation();
  const joinGroup = useJoinGroup();
  const discardAction = useDiscardGroupAction();
  const storedName = useSettingsStore((settings) => settings.groupDisplayName);
  const [codeText, setCodeText] = useState(parseGroupCode(initialCode) ?? initialCode);
  const [displayName, setDisplayName] = useState(storedName);
  const [codeError, setCodeError] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameError = getDisplayNameError(displayName);

  function showResult(group: Group | null): void {
    if (!group) return;
    if (!group.failedAction) return navigation.replace('GroupDetail', { groupId: group.id });
    setCodeError(FAILURE_MESSAGES[group.failedAction.failure]);
    discardAction.mutate({ groupId: group.id, actionId: group.failedAction.actionId });
  }

  function submitForm(): void {
    const code = parseGroupCode(codeText);
    const invalidCodeMessage = codeText.trim() ? FAILURE_MESSAGES.groupNotFound : 'Enter your group’s code.';
    setIsSubmitted(true);
    setCodeError(code ? null : invalidCodeMessage);
    if (code && !nameError)
      joinGroup.mutate({ code, displayName: displayName.trim() }, { onSuccess: showResult });
  }

  return (
    <Screen
      header={<ScreenHeader title="Join a group" />}
      footer={
        <ScreenFooter>
          <Button label="Join group" isLoading={joinGroup.isPending} onPress={submitForm} />
        </ScreenFooter>
      }
    >
      <ScrollContent>
        <TextField
          label="Group code"
          hint="Six letters and digits, from someone in the group."
          error={codeError}
          variant="title"
          autoFocus={!initialCode}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          value={codeText}
          onChangeText={(text) => {
            // A pasted invitation shrinks to its code.
            setCodeText(text.includes('/') ? (parseGroupCode(text) ?? text) : text);
            setCodeError(null);
          }}
        />
        <DisplayNameField
          value={displayName}
          error={isSubmitted ? nameError : null}
          onChangeText={setDisplayName}
        />
        <Notice icon="shield" message={PRIVACY_MESSAGE} />
      </ScrollContent>
    </Screen>
  );
}

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>): ReactElement {
  const initialCode = route.params?.code ?? '';
  return useAreGroupsAvailable() ? (
    <JoinGroupForm key={initialCode} initialCode={initialCode} />
  ) : (
    <GroupsUnavailableScreen />
  );
}
