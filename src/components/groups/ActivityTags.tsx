import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text/formatText';
import { Tag } from '../Tag';

export interface Activity {
  postCount?: number;
  newPostCount: number;
  failedPostCount: number;
  isPending: boolean;
}

type ActivityTag = Pick<Parameters<typeof Tag>[0], 'label' | 'icon' | 'tone'>;

function listTags({ postCount = 0, newPostCount, failedPostCount, isPending }: Activity): ActivityTag[] {
  const tags: ActivityTag[] = [];
  if (newPostCount > 0) {
    tags.push({ label: formatCount(newPostCount, 'new post'), icon: 'message-circle', tone: 'primary' });
  } else if (postCount > 0) {
    tags.push({ label: formatCount(postCount, 'post'), icon: 'message-circle' });
  }
  if (failedPostCount > 0)
    tags.push({ label: `${failedPostCount} not sent`, icon: 'alert-circle', tone: 'accent' });
  if (isPending) tags.push({ label: 'Pending', icon: 'clock' });
  return tags;
}

/** The tags' text, for the label of the button that holds them. */
export function listActivityLabels(activity: Activity): string[] {
  return listTags(activity).map((tag) => tag.label);
}

/** Tags for the row that holds it. */
export function ActivityTags({ activity }: { activity: Activity }): ReactElement[] {
  return listTags(activity).map((tag) => <Tag key={tag.label} {...tag} />);
}
