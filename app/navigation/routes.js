// Each route but Today has its screen in later.js.

export const TABS = {
  Today: { path: 'today', icon: 'today' },
  Protocols: { path: 'protocols', icon: 'repeat' },
  Inventory: { path: 'inventory', icon: 'flask' },
  Insights: { path: 'insights', icon: 'stats-chart' },
};

export const STACKED = {
  Achievements: { path: 'achievements' },
  BodyMap: { path: 'body-map' },
  Calculators: { path: 'calculators/:kind?' },
  Calendar: { path: 'calendar' },
  CheckIn: { path: 'check-in' },
  CheckIns: { path: 'check-ins' },
  Community: { path: 'community' },
  Post: { path: 'community/posts/:postId' },
  FirstReminder: { path: 'first-reminder' },
  History: { path: 'history' },
  Vial: { path: 'vials/:vialId' },
  VialForm: { path: 'edit-vial/:vialId?' },
  StartVial: { path: 'vials/:vialId/start' },
  Restock: { path: 'vials/:vialId/restock' },
  CorrectAmount: { path: 'vials/:vialId/correct' },
  LostLiquid: { path: 'vials/:vialId/lost' },
  FinishedVials: { path: 'finished-vials' },
  Needs: { path: 'needs' },
  Library: { path: 'library' },
  LibraryEntry: { path: 'library/:entryId' },
  Log: { path: 'log' },
  ProtocolEditor: { path: 'edit-protocol/:protocolId?' },
  Settings: { path: 'settings' },
  Import: { path: 'import' },
  EarlierDoses: { path: 'protocols/:protocolId/earlier-doses' },
  Summary: { path: 'summary' },
};
