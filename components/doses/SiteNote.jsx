import { Text } from '@/components/ui/Text';

/** A review's `siteNote`, which stands where the site is chosen. */
export const SiteNote = ({ note: { tone, message } }) => (
  <Text testID={tone === 'caution' ? 'warning-same-site' : undefined} variant="caption" tone={tone}>
    {message}
  </Text>
);
