// Edits the scale in `edit`, or a copy of the one in `copy`.
import { scaleOf } from '@cgpa/core';
import { useLocalSearchParams } from 'expo-router';
import { ScaleEditor } from '../../src/parts/scales/ScaleEditor';
import { NotFound } from '../../src/parts/shell/NotFound';
import { useCurrentShelf } from '../../src/store/current';

export default function ScaleEditing() {
  const { copy, edit } = useLocalSearchParams();
  const source = scaleOf(useCurrentShelf(), copy ?? edit);
  if (source.missing) return <NotFound what="scale" />;
  return <ScaleEditor source={source} copying={Boolean(copy) || source.builtIn} />;
}
