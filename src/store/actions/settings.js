export const updateSettings = (state, fields) => ({ settings: { ...state.settings, ...fields } });

export const acceptNotice = (state, choices, now) =>
  updateSettings(state, { ...choices, disclaimerAcceptedAt: now });

export function setSiteSuggested(state, { siteId, suggested }) {
  const others = state.settings.excludedSiteIds.filter((id) => id !== siteId);
  return updateSettings(state, { excludedSiteIds: suggested ? others : [...others, siteId] });
}
