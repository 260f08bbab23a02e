// The average that a target needs.
import { goBack } from '../src/parts/navigation';
import { Predictor } from '../src/parts/prediction/Predictor';
import { NotFound } from '../src/parts/shell/NotFound';
import { useStanding } from '../src/store/current';
import { Page } from '../src/ui';
import { counted } from '../src/wording/phrases';

export default function Prediction() {
  const standing = useStanding();
  if (!standing || standing.scale.missing) return <NotFound what="profile" />;
  const soFar = standing.gpa
    ? `CGPA ${standing.gpa} over ${counted(standing.credits, 'credit')}`
    : 'No results yet';
  return (
    <Page title="Prediction" caption={soFar} onBack={goBack}>
      <Predictor key={standing.profile.id} standing={standing} />
    </Page>
  );
}
