import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components';

const CONE_SIZE = 22;
// A side cone stands a big step inside its post.
const ALONG_GOAL_LINE = { left: '17%', center: '50%', right: '83%' };

const Cone = ({ place, style }) => (
  <View testID={`cone-${place}`} style={style}>
    <Icon name="traffic-cone" color="weak" size={CONE_SIZE} />
  </View>
);

/** Goes straight after a goal: cones on its line, or one behind the ball to mark the run-up. */
export const Cones = ({ places }) =>
  places.map((place) =>
    place === 'runUp' ? (
      <View key={place} style={styles.runUp}>
        <Icon name="soccer" color="text" size={16} />
        <Icon name="dots-vertical" color="quiet" size={16} />
        <Cone place={place} />
      </View>
    ) : (
      <Cone key={place} place={place} style={[styles.onLine, { left: ALONG_GOAL_LINE[place] }]} />
    ),
  );

const styles = StyleSheet.create({
  onLine: { position: 'absolute', bottom: 6, marginLeft: -CONE_SIZE / 2 },
  runUp: { alignItems: 'center', paddingTop: 6 },
});
