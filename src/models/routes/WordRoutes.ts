export type WordRoutes = {
  Dictionary: undefined;
  WordEntry: { strongId: string };
};
