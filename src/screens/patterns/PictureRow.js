import { StyleSheet } from 'react-native';

import { Icon, Inline, Stack, Tappable, Text } from '../../components';
import { SPACE } from '../../theme';

/** A row that opens something, led by a small goal. A `badge` takes the place of its chevron. */
export function PictureRow({ picture, title, description, badge, ...props }) {
  return (
    <Tappable style={styles.row} {...props}>
      {picture}
      <Inline fill wrap gap="xs">
        <Stack style={styles.words}>
          <Text variant="heading">{title}</Text>
          <Text variant="detail" color="quiet">
            {description}
          </Text>
        </Stack>
        {badge}
      </Inline>
      {!badge && <Icon name="chevron-right" color="quiet" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.m,
  },
  // On a narrow screen the badge drops below the words rather than squeeze them. Yoga would never
  // wrap the line if the words could shrink as well as grow.
  words: { flexGrow: 1, flexBasis: 140 },
});
