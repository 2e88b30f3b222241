import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getTitleError } from '../../domain/groups/groupMessages';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useEditGroupPlan } from '../../hooks/useGroupActions';
import { useGroupOverview } from '../../hooks/useGroups';
import type { Group } from '../../models/Group';
import type { ScreenProps } from '../../models/routes/RootStackParams';
import { DiscardGuard } from './DiscardGuard';
import { GroupTitleField } from './formFields';
import { GroupQueryScreen } from './GroupQueryScreen';
import { PlanDateList } from './PlanDateList';

function EditGroupForm({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const editPlan = useEditGroupPlan(group.id);
  const [initialValues] = useState({
    title: group.failedEdit?.request.title ?? group.title,
    dates: group.failedEdit?.request.dates ?? group.days.map((day) => day.date),
  });
  const [values, setValues] = useState(initialValues);
  const titleError = getTitleError(values.title);

  // In an effect, so that DiscardGuard has released the screen first.
  useEffect(() => {
    if (editPlan.isSuccess) navigation.goBack();
  }, [editPlan.isSuccess, navigation]);

  return (
    <Screen
      header={<ScreenHeader title="Edit group" />}
      footer={
        <ScreenFooter>
          <Button
            label="Save changes"
            isDisabled={titleError !== null}
            isLoading={editPlan.isPending}
            onPress={() => editPlan.mutate(values)}
          />
        </ScreenFooter>
      }
    >
      <PlanDateList
        schedule={group.days.map((day) => day.refs)}
        dates={values.dates}
        currentDate={currentDate}
        onChange={(dates) => setValues({ ...values, dates })}
      >
        <GroupTitleField
          value={values.title}
          error={titleError}
          onChangeText={(title) => setValues({ ...values, title })}
        />
      </PlanDateList>
      <DiscardGuard hasChanges={values !== initialValues && !editPlan.isSuccess} />
    </Screen>
  );
}

export function EditGroupScreen({ route }: ScreenProps<'EditGroup'>): ReactElement {
  return (
    <GroupQueryScreen query={useGroupOverview(route.params.groupId)}>
      {({ group }) => <EditGroupForm group={group} />}
    </GroupQueryScreen>
  );
}
