export type ImportRoutes = {
  NoteImport: undefined;
};
