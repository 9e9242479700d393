import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE, TOUCH } from '../theme';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import { Inline } from './Stack';
import { Heading, Text } from './Text';
import { Tile } from './Tile';

/** A "?" that opens an explanation. */
export function HelpButton({ title, text, color }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = t('common.about', { title });
  return (
    <>
      <IconButton
        testID="help"
        icon="help-circle-outline"
        color={color}
        label={label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={title} cancel={{ label: t('common.close') }} onCancel={() => setOpen(false)}>
          <Text>{text}</Text>
        </Dialog>
      )}
    </>
  );
}

/** A tile with a title, a "?" if it has `help`, and then any `menu`. */
export function Section({ title, help, menu, children }) {
  return (
    <Tile style={styles.section}>
      <Inline style={styles.heading}>
        <Heading style={styles.title}>{title}</Heading>
        {help && <HelpButton title={title} text={help} />}
        {menu}
      </Inline>
      {children}
    </Tile>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 0 },
  heading: { gap: 0, minHeight: TOUCH, marginRight: -SPACE.m, marginBottom: -SPACE.m },
  title: { flex: 1 },
});
