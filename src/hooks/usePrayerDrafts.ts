import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';

import { createPrayerDraftRepository } from '../database/prayers/createPrayerDraftRepository';
import { createPrayerRepository } from '../database/prayers/createPrayerRepository';
import type { Prayer, PrayerAnswer, PrayerContent, PrayerDraft, PrayerLookup } from '../models/Prayer';
import { useRepository } from './useRepository';

const DRAFT_LIST_KEY = ['prayers', 'drafts'];

export interface PrayerEditorSource {
  savedPrayer: Prayer | null;
  draft: PrayerContent | null;
}

export interface AnswerEditorSource {
  prayer: Prayer;
  draft: PrayerAnswer | null;
}

type LookupQuery<Value> = Pick<UseQueryResult<PrayerLookup<Value>>, 'data' | 'isError' | 'refetch'>;

export function usePrayerDraftList(): UseQueryResult<PrayerDraft[]> {
  const repository = useRepository(createPrayerDraftRepository);
  return useQuery({ queryKey: DRAFT_LIST_KEY, queryFn: repository.listDrafts, meta: { reads: ['prayers'] } });
}

/** Autosaves invalidate nothing, so that typing re-renders only the editor; the list catches up on leaving it. */
export function useDraftListRefreshOnExit(): void {
  const queryClient = useQueryClient();
  useEffect(() => () => void queryClient.invalidateQueries({ queryKey: DRAFT_LIST_KEY }), [queryClient]);
}

/** Retains the first found value, so that a cache purge cannot unmount an editor that holds unwritten text. */
function useEditorSource<Value>(
  queryKey: string[],
  queryFn: () => Promise<PrayerLookup<Value>>,
): LookupQuery<Value> {
  const [retainedLookup, setRetainedLookup] = useState<PrayerLookup<Value>>();
  const editorId = useId();
  const { data, isError, refetch } = useQuery({
    // Keyed per editor: autosaves do not invalidate, so another editor's entry may be outdated.
    queryKey: [...queryKey, editorId],
    queryFn,
    enabled: !retainedLookup,
    gcTime: 0,
    meta: { reads: ['prayers'] },
  });
  if (!retainedLookup && data?.status === 'found') setRetainedLookup(data);
  return { data: retainedLookup ?? data, isError, refetch };
}

export function usePrayerEditorSource(prayerId: string, isNew: boolean): LookupQuery<PrayerEditorSource> {
  const prayers = useRepository(createPrayerRepository);
  const drafts = useRepository(createPrayerDraftRepository);

  return useEditorSource<PrayerEditorSource>(['prayers', 'editor', prayerId], async () => {
    const [prayerLookup, draftLookup] = await Promise.all([
      prayers.findPrayer(prayerId),
      drafts.findDraft(prayerId),
    ]);
    if (prayerLookup.status === 'locked' || draftLookup.status === 'locked') return { status: 'locked' };
    const savedPrayer = prayerLookup.status === 'found' ? prayerLookup.value : null;
    const draft = draftLookup.status === 'found' ? draftLookup.value : null;
    return isNew || savedPrayer || draft
      ? { status: 'found', value: { savedPrayer, draft } }
      : { status: 'missing' };
  });
}

export function useAnswerEditorSource(prayerId: string): LookupQuery<AnswerEditorSource> {
  const prayers = useRepository(createPrayerRepository);
  const drafts = useRepository(createPrayerDraftRepository);

  return useEditorSource<AnswerEditorSource>(['prayers', 'answerEditor', prayerId], async () => {
    const [lookup, draft] = await Promise.all([
      prayers.findPrayer(prayerId),
      drafts.findAnswerDraft(prayerId),
    ]);
    return lookup.status === 'found' ? { status: 'found', value: { prayer: lookup.value, draft } } : lookup;
  });
}
