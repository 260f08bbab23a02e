import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { corner, gap, size, usePalette } from '../theme';
import { Glyph } from './Glyph';

function Underside() {
  return (
    <View aria-hidden style={[styles.underside, { backgroundColor: usePalette().bad }]}>
      <Glyph name="trash-2" tone="onPrimary" />
    </View>
  );
}

const drawUnderside = () => <Underside />;

/** Swiping left deletes. `onDrag` tells the content, since a browser ends a drag with a click. */
export function SwipeAway({ onAway, onDrag, children }) {
  return (
    <ReanimatedSwipeable
      renderRightActions={drawUnderside}
      rightThreshold={size.touch * 1.5}
      onSwipeableOpenStartDrag={onDrag}
      onSwipeableWillOpen={onAway}
      containerStyle={styles.row}
      childrenContainerStyle={styles.content}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: corner.card, flexGrow: 1 },
  content: { flexGrow: 1 },
  underside: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: gap.wide },
});
