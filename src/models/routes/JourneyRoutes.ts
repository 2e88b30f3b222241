export type JourneyRoutes = {
  AnsweredPrayers: undefined;
  Lessons: undefined;
  YearReview: { year: number };
};
