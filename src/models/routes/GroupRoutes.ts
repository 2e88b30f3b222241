export type GroupRoutes = {
  JoinGroup: { code?: string } | undefined;
};
