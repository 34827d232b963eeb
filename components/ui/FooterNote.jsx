import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { NOTICE_ICONS } from './Notice';
import { Text } from './Text';

/** A line beside a screen's Save button, where it cannot scroll out of sight. */
export function FooterNote({ text, tone, action, ...props }) {
  return (
    <Row nowrap={!action} style={styles.note} {...props}>
      {tone ? <Icon name={NOTICE_ICONS[tone]} tone={tone} size={18} /> : null}
      <Text tone={tone} grow style={styles.words}>
        {text}
      </Text>
      {action ? <Button kind="quiet" {...action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { rowGap: 0 },
  words: { flexBasis: 180, fontSize: 14, lineHeight: 19 },
});
