import { Screen } from './Screen';

/**
 * The Screen of a `form`. A form draws itself again once it is ready, before its first frame, so
 * nothing is drawn until then.
 */
export function FormScreen({ form, ...props }) {
  return form.formState.isReady ? <Screen {...props} /> : null;
}
