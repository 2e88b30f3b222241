import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { getDisplayNameError, getTitleError } from '../../domain/groups/groupMessages';
import { buildSchedule } from '../../domain/groups/groupSchedules';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCreateGroup } from '../../hooks/useGroupActions';
import { useAreGroupsAvailable } from '../../hooks/useGroups';
import type { VerseRef } from '../../models/VerseRef';
import { useSettingsStore } from '../../stores/settingsStore';
import { CreateDatesStep, type DateValues } from './CreateDatesStep';
import { DiscardGuard } from './DiscardGuard';
import { DisplayNameField, GroupTitleField } from './formFields';
import { GroupsUnavailableScreen } from './GroupsUnavailableScreen';
import { ScheduleFields, type ScheduleValues } from './ScheduleFields';

const MARK = 41;
const DEFAULT_SCHEDULE_VALUES: ScheduleValues = { kind: 'book', book: MARK, chaptersPerDay: 1, text: '' };

function CreateGroupForm(): ReactElement {
  const navigation = useAppNavigation();
  const createGroup = useCreateGroup();
  const storedName = useSettingsStore((settings) => settings.groupDisplayName);
  const [title, setTitle] = useState('');
  const [displayName, setDisplayName] = useState(storedName);
  const [scheduleValues, setScheduleValues] = useState(DEFAULT_SCHEDULE_VALUES);
  const [dateValues, setDateValues] = useState<DateValues>({ cadence: 'daily', dates: [] });
  const [isSubmitted, setIsSubmitted] = useState(false);
  // Set on the second step.
  const [schedule, setSchedule] = useState<VerseRef[][] | null>(null);
  const titleError = isSubmitted ? getTitleError(title) : null;
  const nameError = isSubmitted ? getDisplayNameError(displayName) : null;
  const scheduleError = isSubmitted ? (buildSchedule(scheduleValues).error ?? null) : null;
  const groupId = createGroup.data;

  // In an effect, so that DiscardGuard has released the screen first.
  useEffect(() => {
    if (groupId) navigation.replace('GroupDetail', { groupId });
  }, [groupId, navigation]);

  function submitDetails(): void {
    setIsSubmitted(true);
    if (getTitleError(title) ?? getDisplayNameError(displayName)) return;
    setSchedule(buildSchedule(scheduleValues).schedule ?? null);
  }

  const footer = (
    <ScreenFooter>
      {(titleError ?? nameError ?? scheduleError) !== null && (
        <AppText variant="caption" color="error" isCentered>
          Check the marked fields above.
        </AppText>
      )}
      <Button label="Choose dates" onPress={submitDetails} />
    </ScreenFooter>
  );

  return (
    <>
      {schedule ? (
        <CreateDatesStep
          schedule={schedule}
          values={dateValues}
          onChange={setDateValues}
          isSubmitting={createGroup.isPending || createGroup.isSuccess}
          onSubmit={(days) => createGroup.mutate({ title, displayName: displayName.trim(), days })}
          onBack={() => setSchedule(null)}
        />
      ) : (
        <Screen header={<ScreenHeader title="Start a group" />} footer={footer}>
          <ScrollContent>
            <GroupTitleField value={title} error={titleError} onChangeText={setTitle} />
            <DisplayNameField value={displayName} error={nameError} onChangeText={setDisplayName} />
            <ScheduleFields
              values={scheduleValues}
              error={scheduleError}
              onChange={(changes) => setScheduleValues({ ...scheduleValues, ...changes })}
            />
          </ScrollContent>
        </Screen>
      )}
      <DiscardGuard hasChanges={!groupId && (title + scheduleValues.text).trim() !== ''} />
    </>
  );
}

export function CreateGroupScreen(): ReactElement {
  return useAreGroupsAvailable() ? <CreateGroupForm /> : <GroupsUnavailableScreen />;
}
