import type { PlanDay, PlanKind, PlanReading, PlanSummary } from '../../models/Plan';

export interface PlanRow {
  id: string;
  kind: PlanKind;
  title: string;
  start_date: string;
  counts_to_yearly: number;
}

export interface PlanDayRow {
  day_index: number;
  date: string;
  refs: string;
  read_at: string | null;
  is_credited: number;
}

export function toPlanFields(row: PlanRow): Omit<PlanSummary, 'dayCount' | 'readDayCount'> {
  return {
    id: row.id,
    kind: row.kind,
    title: row.title,
    startDate: row.start_date,
    countsToYearly: row.counts_to_yearly === 1,
  };
}

export function toPlanDay(row: PlanDayRow): PlanDay {
  return {
    index: row.day_index,
    date: row.date,
    refs: JSON.parse(row.refs),
    readAt: row.read_at,
    isCredited: row.is_credited === 1,
  };
}

export function toPlanReading(row: PlanRow & PlanDayRow): PlanReading {
  return { plan: { id: row.id, kind: row.kind, title: row.title }, day: toPlanDay(row) };
}
