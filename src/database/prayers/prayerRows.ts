import type { Prayer, PrayerStatus, PrayerSummary } from '../../models/Prayer';

export interface PrayerSummaryRow {
  id: string;
  title: string;
  ref: string | null;
  is_private: number;
  status: PrayerStatus;
  date: string;
  answered_date: string | null;
  prayed_day_count: number;
  last_prayed_date: string | null;
  schedules: string;
}

export interface PrayerRow extends PrayerSummaryRow {
  body: string;
  themes: string;
  answer_text: string;
  created_at: string;
}

export const LAST_PRAYED_DATE = '(SELECT max(day) FROM prayer_logs WHERE prayer_id = prayer.id)';

/** Expects the alias `prayer`. */
export const SUMMARY_COLUMNS = `
  prayer.id, title, ref, is_private, status, date, answered_date,
  (SELECT count(*) FROM prayer_logs WHERE prayer_id = prayer.id) AS prayed_day_count,
  ${LAST_PRAYED_DATE} AS last_prayed_date,
  (
    SELECT json_group_array(json_object('time', time, 'weekdays', json(weekdays)) ORDER BY time)
    FROM reminders WHERE target_type = 'prayer' AND target_id = prayer.id
  ) AS schedules`;

export function toPrayerSummary(row: PrayerSummaryRow): PrayerSummary {
  return {
    id: row.id,
    title: row.title,
    ref: row.ref === null ? null : JSON.parse(row.ref),
    isPrivate: row.is_private === 1,
    status: row.status,
    date: row.date,
    answeredDate: row.answered_date,
    prayedDayCount: row.prayed_day_count,
    lastPrayedDate: row.last_prayed_date,
    schedules: JSON.parse(row.schedules),
  };
}

export function toPrayer(row: PrayerRow): Prayer {
  return {
    ...toPrayerSummary(row),
    body: row.body,
    themes: JSON.parse(row.themes),
    answerText: row.answer_text,
    createdAt: row.created_at,
  };
}
