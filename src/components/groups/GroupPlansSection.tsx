import type { ReactElement } from 'react';

import { UNAVAILABLE_TEXT } from '../../domain/groups/groupMessages';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGroupListRefresh } from '../../hooks/useGroupPolling';
import { useAreGroupsAvailable, useGroupList } from '../../hooks/useGroups';
import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import { PLAN_ICONS } from '../plans/planIcons';
import { QueryView } from '../QueryView';
import { SectionLabel } from '../SectionLabel';
import { Row, Stack } from '../Stack';
import { GroupCard } from './GroupCard';

function GroupButtons(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ButtonRow
      buttons={[
        {
          label: 'Join a group',
          variant: 'tonal',
          size: 'small',
          onPress: () => navigation.navigate('JoinGroup'),
        },
        { label: 'Start a group', size: 'small', onPress: () => navigation.navigate('CreateGroup') },
      ]}
    />
  );
}

function GroupIntroCard(): ReactElement {
  return (
    <Card>
      <Stack>
        <Row gap="md">
          <IconTile icon={PLAN_ICONS.group} />
          <Stack gap="none" isFlexible>
            <AppText variant="heading">Read together</AppText>
            <AppText variant="caption" color="textSecondary">
              No account needed
            </AppText>
          </Stack>
        </Row>
        <AppText variant="excerpt">
          Share a plan with a six-character code and talk about each day. Your notes and prayers stay on your
          phone.
        </AppText>
        <GroupButtons />
      </Stack>
    </Card>
  );
}

export function GroupPlansSection(): ReactElement {
  const areGroupsAvailable = useAreGroupsAvailable();
  useGroupListRefresh();

  return (
    <>
      <SectionLabel>With a group</SectionLabel>
      {!areGroupsAvailable && <Notice icon={PLAN_ICONS.group} {...UNAVAILABLE_TEXT} />}
      <QueryView query={useGroupList()} layout="inline">
        {(groups) => (
          <>
            {groups.map((group) => (
              <GroupCard key={group.id} group={group} />
            ))}
            {areGroupsAvailable && (groups.length > 0 ? <GroupButtons /> : <GroupIntroCard />)}
          </>
        )}
      </QueryView>
    </>
  );
}
