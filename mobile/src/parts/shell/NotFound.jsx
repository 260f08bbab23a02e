// For a link to something that is not there.
import { Action, Page, Panel, Words } from '../../ui';
import { goBack, goHome } from '../navigation';

export function NotFound({ what }) {
  return (
    <Page title="Not found" onBack={goBack}>
      <Panel>
        <Words>There is no such {what} here.</Words>
        <Action label="Go to Dashboard" onPress={goHome} />
      </Panel>
    </Page>
  );
}
