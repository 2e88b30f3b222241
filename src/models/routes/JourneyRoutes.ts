export type JourneyRoutes = {
  YearReview: { year: number };
};
