import type { DailyContent } from '../../models/DailyContent';
import january from './01-january.json';
import february from './02-february.json';
import march from './03-march.json';
import april from './04-april.json';
import may from './05-may.json';
import june from './06-june.json';
import july from './07-july.json';
import august from './08-august.json';
import september from './09-september.json';
import october from './10-october.json';
import november from './11-november.json';
import december from './12-december.json';

/** 366 rows in `dayOfYear` order. The thoughts are model-written. */
export const DAILY_CONTENT: readonly DailyContent[] = [
  january,
  february,
  march,
  april,
  may,
  june,
  july,
  august,
  september,
  october,
  november,
  december,
].flat();
