// Any address that is not a screen.
import { NotFound } from '../src/parts/shell/NotFound';

export default function MissingPage() {
  return <NotFound what="page" />;
}
