import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE, TOUCH, themedStyles } from '../theme';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import { Inline } from './Stack';
import { Heading, Text } from './Text';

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
        <Dialog title={title} cancelLabel={t('common.close')} onCancel={() => setOpen(false)}>
          <Text>{text}</Text>
        </Dialog>
      )}
    </>
  );
}

/** A titled part of a sheet, ruled off from the one above. */
export function Section({ title, help, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Inline style={styles.heading}>
        <Heading style={styles.title}>{title}</Heading>
        {help && <HelpButton title={title} text={help} />}
      </Inline>
      {children}
    </View>
  );
}

const useStyles = themedStyles((roles) => ({
  section: {
    borderTopWidth: 1,
    borderColor: roles.line,
    paddingHorizontal: SPACE.l,
    paddingBottom: SPACE.l,
    gap: SPACE.s,
  },
  heading: { minHeight: TOUCH, marginRight: -SPACE.m, marginBottom: -SPACE.s },
  title: { flex: 1 },
}));
