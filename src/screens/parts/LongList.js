import { FlatList } from 'react-native';

import { SPACE } from '../../theme';

/** A list that draws its rows only as they near the screen. */
export const LongList = (props) => (
  <FlatList tabIndex={0} windowSize={3} contentContainerStyle={{ padding: SPACE.s }} {...props} />
);
