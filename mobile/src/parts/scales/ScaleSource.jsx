// Where a built-in format comes from.
import { openPage } from '../../services/browser';
import { Action, fit, Panel, Words } from '../../ui';
import { EVIDENCE } from '../../wording/scales';

const siteOf = (url) => new URL(url).hostname.replace(/^www\./, '');

export function ScaleSource({ scale }) {
  return (
    <Panel title="About this format">
      <Words>{scale.note}</Words>
      <Words kind="caption">{EVIDENCE[scale.evidence]}</Words>
      {scale.sources.map((url) => (
        <Action
          key={url}
          role="link"
          label={siteOf(url)}
          icon="external-link"
          look="quiet"
          onPress={() => openPage(url)}
          style={[fit.start, fit.tucked]}
        />
      ))}
    </Panel>
  );
}
