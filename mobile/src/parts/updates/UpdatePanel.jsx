// The update check in Settings. It tells the truth even while the banner is hidden.
import { checkNow, skip, useUpdate } from '../../flows/updates';
import { runningVersion } from '../../services/installed';
import { useUpdateCheck } from '../../store/activity';
import { useUpdateMemory } from '../../store/preferences';
import { Action, Cluster, Notice, Panel, Pile, Words } from '../../ui';
import { moment } from '../../wording/phrases';
import { availability, UpdateButton } from './UpdateBanner';

function statusOf(update, checkedAt) {
  if (update)
    return `${availability(update)}${update.hidden === 'skipped' ? ' You chose to skip it.' : ''}`;
  return checkedAt === null ? 'Not checked yet.' : 'Up to date.';
}

export function UpdatePanel() {
  const update = useUpdate();
  const checkedAt = useUpdateMemory((memory) => memory.checkedAt);
  const { checking, failed } = useUpdateCheck();
  return (
    <Panel title="Updates">
      <Pile space="tiny" testID="update-status" aria-live="polite">
        <Words kind="strong">{statusOf(update, checkedAt)}</Words>
        {update?.notes ? <Words>{update.notes}</Words> : null}
        <Words kind="caption">Installed version {runningVersion()}</Words>
        {checkedAt !== null && <Words kind="caption">Last checked {moment(checkedAt)}</Words>}
        {failed && (
          <Notice
            tone="caution"
            message="Could not check for updates. Try again when you are connected."
          />
        )}
      </Pile>
      <Cluster>
        {update && <UpdateButton update={update} />}
        <Action
          label="Check now"
          look="outlined"
          busy={checking && 'Checking…'}
          onPress={checkNow}
        />
        {update && !update.important && update.hidden !== 'skipped' && (
          <Action label="Skip this version" look="quiet" onPress={() => skip(update.version)} />
        )}
      </Cluster>
    </Panel>
  );
}
