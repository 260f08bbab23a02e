// The rest of the remark: the class ladder, the retakes, and the working behind the figure.
import { StyleSheet, View } from 'react-native';
import { corner, gap, usePalette } from '../../theme';
import { Action, Cluster, ListLine, Pair, Panel, Pile, Words } from '../../ui';

import { assumption, creditsPassed, placeOnLadder, working } from '../../wording/remarks';
import { boundsOf } from '../../wording/scales';
import { goTo, openProfileEditor, openTerm } from '../navigation';

function ClassLadder({ ladder, current, gpa }) {
  const palette = usePalette();
  return (
    <Pile space="tiny">
      <Words kind="section">Classes</Words>
      {ladder.map((rung) => (
        <View
          key={rung.minCgpa}
          style={[styles.rung, rung === current && { backgroundColor: palette.primaryTint }]}
        >
          <Pair name={rung.label} value={boundsOf(rung)} strong={rung === current} />
          {rung === current && (
            <Words kind="choice" tone="primary">
              {placeOnLadder(gpa)}
            </Words>
          )}
        </View>
      ))}
    </Pile>
  );
}

export function RemarkDetails({ standing, remark: { ladder, current, retakes, outlook } }) {
  return (
    <Pile space="large">
      {ladder.length > 0 && <ClassLadder ladder={ladder} current={current} gpa={standing.gpa} />}
      {retakes.length > 0 && (
        <Panel flush title="To retake">
          {retakes.map(({ code, termId, termLabel }) => (
            <ListLine
              key={code}
              title={code}
              caption={`Last taken in ${termLabel}`}
              onPress={() => openTerm(termId)}
            />
          ))}
        </Panel>
      )}
      <Pile space="tiny">
        <Words kind="section">The working</Words>
        <Words>{working(standing)}</Words>
        <Words>{creditsPassed(standing)}</Words>
      </Pile>
      {outlook && (
        <Pile>
          <Words kind="caption">{assumption(outlook, standing.profile)}</Words>
          <Cluster>
            <Action label="Change programme length" look="outlined" onPress={openProfileEditor} />
            <Action label="Try a target" look="outlined" onPress={() => goTo('/prediction')} />
          </Cluster>
        </Pile>
      )}
    </Pile>
  );
}

const styles = StyleSheet.create({
  rung: {
    marginHorizontal: -gap.small,
    paddingHorizontal: gap.small,
    paddingVertical: gap.tiny,
    borderRadius: corner.control,
  },
});
