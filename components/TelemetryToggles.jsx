import { Toggle } from '@/components/ui/Toggle';

export function TelemetryToggles({ values, onChange }) {
  return (
    <>
      <Toggle
        label="Analytics"
        detail="Which features are used. Never a health value."
        value={values.analyticsOptIn}
        onChange={(analyticsOptIn) => onChange({ analyticsOptIn })}
      />
      <Toggle
        label="Crash reporting"
        detail="That the app failed. Never what was on screen."
        value={values.crashOptIn}
        onChange={(crashOptIn) => onChange({ crashOptIn })}
      />
    </>
  );
}
