// Two-column facts.
import { Cluster } from './layout';
import { Words } from './Words';

/** A line of a small table: a name, and its value at the far side. */
export function Pair({ name, value, strong, testID }) {
  return (
    <Cluster justify="space-between" style={{ rowGap: 0 }}>
      <Words kind={strong ? 'strong' : 'body'}>{name}</Words>
      <Words kind={strong ? 'strong' : 'body'} tone={strong ? 'text' : 'secondary'} testID={testID}>
        {value}
      </Words>
    </Cluster>
  );
}
