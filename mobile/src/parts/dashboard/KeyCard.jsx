// The CGPA, its class and the two facts that matter most, with the whole remark a tap away.
import { remarkOf } from '@cgpa/core';
import { useState } from 'react';
import { Action, Cluster, Figure, fit, Panel, Pile, Words } from '../../ui';
import { NO_FIGURE } from '../../wording/phrases';
import { encouragement, NO_CLASS, NO_RESULTS_YET, sentenceFor } from '../../wording/remarks';
import { RemarkDetails } from './RemarkDetails';

const FACTS_AT_A_GLANCE = 2;

export function KeyCard({ standing }) {
  const [expanded, setExpanded] = useState(false);
  const remark = remarkOf(standing);
  const graded = standing.gpa !== null;
  const facts = expanded ? remark.facts : remark.facts.slice(0, FACTS_AT_A_GLANCE);
  return (
    <Panel keyCard>
      <Cluster justify="space-between" style={{ alignItems: 'flex-start' }}>
        <Figure
          label="CGPA"
          kind="hero"
          tone="primary"
          value={standing.gpa ?? NO_FIGURE}
          testID="cgpa"
        />
        <Figure label="Total credits" value={standing.credits} testID="total-credits" />
      </Cluster>
      <Pile testID="remark" space="tiny">
        {graded && (
          <Words kind="metric" tone="goldText" testID="cgpa-class">
            {standing.classLabel ?? NO_CLASS}
          </Words>
        )}
        {facts.map((fact) => (
          <Words key={fact.kind}>{sentenceFor(fact)}</Words>
        ))}
        {remark.belowAPass && <Words>{encouragement(remark)}</Words>}
        {!graded && facts.length === 0 && <Words tone="secondary">{NO_RESULTS_YET}</Words>}
      </Pile>
      {graded && expanded && <RemarkDetails standing={standing} remark={remark} />}
      {graded && (
        <Action
          label={expanded ? 'Less' : 'More'}
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          look="quiet"
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          style={[fit.start, fit.tucked]}
        />
      )}
    </Panel>
  );
}
