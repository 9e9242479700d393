import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Heading, Inline, MoreMenu } from '../../components';
import { SPACE } from '../../theme';

/** A card's title, what goes beside it, and its menu if it has `menuItems`. */
export function CardTop({ title, menuItems, children }) {
  const { t } = useTranslation();
  return (
    <Inline gap="xs" style={menuItems && styles.withMenu}>
      <Inline fill spread wrap gap="xs">
        <Heading style={styles.title}>{title}</Heading>
        {children}
      </Inline>
      {menuItems && <MoreMenu label={t('insights.more', { title })} items={menuItems} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  withMenu: { marginTop: -SPACE.s, marginRight: -SPACE.m },
  title: { flexShrink: 1 },
});
