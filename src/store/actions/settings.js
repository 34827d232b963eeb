import { habits } from '@/src/lib/time/habits';

export const updateSettings = (state, fields) => ({ settings: { ...state.settings, ...fields } });

export const acceptNotice = (state, choices, now) =>
  updateSettings(state, {
    weightUnit: habits().weightUnit,
    ...choices,
    disclaimerAcceptedAt: now,
    mustAskForReminders: true,
  });

export function setSiteSuggested(state, { siteId, suggested }) {
  const others = state.settings.excludedSiteIds.filter((id) => id !== siteId);
  return updateSettings(state, { excludedSiteIds: suggested ? others : [...others, siteId] });
}

/** A vial's own syringe overrules the setting, so a choice made for that vial replaces both. */
export function rememberSyringe(state, { syringeId, vialId }) {
  const vial = state.vials.get(vialId);
  return {
    ...updateSettings(state, { syringeId }),
    vials: state.vials.update(vial?.syringeId ? vial : [], { syringeId }),
  };
}

export const dismissExportOffer = (state, input, now) =>
  updateSettings(state, { exportOfferDismissedAt: now });
