import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { gap, size } from '../theme';

/**
 * The base of every control: Paper's press feedback on a thumb-sized target. Paper's own Button
 * and Chip cut their label to one line, which clips large text.
 */
export function Tappable({ style, rowStyle, children, ...props }) {
  return (
    <TouchableRipple role="button" borderless style={[styles.target, style]} {...props}>
      <View style={[styles.row, rowStyle]}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.small },
});
