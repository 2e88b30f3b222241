export type BookCategory = 'law' | 'history' | 'poetry' | 'prophecy' | 'gospel' | 'letter';

export type Testament = 'old' | 'new';

export interface ScriptureBook {
  /** 1 (Genesis) to 66 (Revelation). */
  number: number;
  name: string;
  shortName: string;
  category: BookCategory;
  testament: Testament;
  /** Indexed by `chapter - 1`. */
  verseCounts: readonly number[];
}
