import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { gap, size } from '../../theme';
import { columnOf, fit, Panel, Words } from '../../ui';
import { CourseRow } from './CourseRow';

const EMPTY = (
  <Panel>
    <Words>No courses yet — add your first course.</Words>
  </Panel>
);

export function CourseList({ entries, scale, header, footer }) {
  const columns = useWindowDimensions().width >= size.twoColumnsFrom ? 2 : 1;
  const drawRow = ({ item: { course, band, duplicate } }) => (
    <View style={columns > 1 && styles.half}>
      <CourseRow course={course} band={band} duplicate={duplicate} scale={scale} />
    </View>
  );
  return (
    <GestureHandlerRootView style={fit.rest}>
      <FlatList
        // A FlatList cannot change its number of columns.
        key={columns}
        numColumns={columns}
        data={entries}
        keyExtractor={({ course }) => course.id}
        renderItem={drawRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={EMPTY}
        columnWrapperStyle={columns > 1 ? styles.pair : undefined}
        contentContainerStyle={[columnOf(true), styles.list]}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0, gap: gap.small },
  pair: { marginHorizontal: -gap.tiny },
  half: { width: '50%', paddingHorizontal: gap.tiny },
});
