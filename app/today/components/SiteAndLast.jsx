import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SiteNote } from '@/components/doses/SiteNote';
import { SiteSheet } from '@/components/doses/SiteSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';

/** The site, which opens the body map, beside the words on the `last` dose. */
export function SiteAndLast({ site, note, last, onSite }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row spread style={styles.row}>
        <Button
          title={site.label}
          label={`Site: ${site.label}`}
          icon="body-outline"
          kind="quiet"
          style={styles.site}
          onPress={() => setChoosing(true)}
        />
        <Text testID="last-dose" variant="caption" tone="muted" style={styles.last}>
          {last}
        </Text>
      </Row>
      {note ? <SiteNote note={note} /> : null}
      {choosing ? (
        <SiteSheet value={site.id} onChange={onSite} onClose={() => setChoosing(false)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: space.xs },
  site: { maxWidth: '100%', marginVertical: -space.sm, paddingHorizontal: 0 },
  last: { maxWidth: '100%', paddingVertical: space.xs },
});
