// News, warnings and errors.
import { StyleSheet, View } from 'react-native';
import { corner, gap, usePalette } from '../theme';
import { Glyph } from './Glyph';
import { fit, Pile } from './layout';
import { Words } from './Words';

const ICONS = {
  good: 'check-circle',
  bad: 'alert-circle',
  caution: 'alert-triangle',
  primary: 'info',
};

/** A message of one or more lines, with any controls under it. With no message it draws nothing. */
export function Notice({ tone = 'primary', title, message, children, testID }) {
  const palette = usePalette();
  const lines = [message].flat().filter(Boolean);
  if (lines.length === 0 && !title) return null;
  return (
    <View
      testID={testID}
      style={[
        styles.notice,
        { backgroundColor: palette[`${tone}Tint`], borderColor: palette[tone] },
      ]}
    >
      <View style={styles.message} role={tone === 'bad' ? 'alert' : 'status'} aria-live="polite">
        <Glyph name={ICONS[tone]} tone={tone} />
        <Pile space="tiny" style={fit.rest}>
          {title && <Words kind="strong">{title}</Words>}
          {lines.map((line) => (
            <Words key={line}>{line}</Words>
          ))}
        </Pile>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: corner.card, padding: gap.medium, gap: gap.small },
  message: { flexDirection: 'row', gap: gap.small },
});
