/**
 * Makes a screen's `goBack` and `replace` act on that screen, where they would act on the top one.
 * The two differ when an alert opens another screen while the first is asking or saving.
 */
export const ownScreenRouter = (router) => ({
  getStateForAction(state, action, options) {
    const isOwn =
      ['GO_BACK', 'REPLACE'].includes(action.type) &&
      state.routes.some(({ key }, index) => index > 0 && key === action.source);
    return router.getStateForAction(
      state,
      isOwn ? { ...action, target: state.key } : action,
      options,
    );
  },
});
