export interface LabelledCount {
  label: string;
  count: number;
}
