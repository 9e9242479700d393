import { StyleSheet, VirtualizedList } from 'react-native';

import { Tile } from '../../components';
import { SPACE } from '../../theme';

/** `count` rows, each fetched with `at(index)` only as it nears the screen. Items have an `id`. */
export function LongList({ count, at, renderRow, header, empty }) {
  return (
    <VirtualizedList
      tabIndex={0}
      data={at}
      getItemCount={() => count}
      getItem={(_, index) => at(index)}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <Tile flush style={styles.row}>
          {renderRow(item, index)}
        </Tile>
      )}
      initialNumToRender={7}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={{ padding: SPACE.s }}
    />
  );
}

const styles = StyleSheet.create({ row: { marginBottom: SPACE.xs } });
