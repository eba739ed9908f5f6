import type { Flag } from '@foreword/domain/dossier';
import type { BadgeTone } from '../ui/Badge';

import { strings } from '../strings';
import { Badge } from '../ui/Badge';

const TONES: Record<Flag, BadgeTone> = {
  unlisted: 'secondary',
  resultCorrected: 'market',
  resultWithdrawn: 'market',
  ruleChanged: 'market',
  marketMoved: 'market',
  pastHorizon: 'no',
};

export const FlagBadges = ({ flags }: { flags: Flag[] }) =>
  flags.map((flag) => <Badge key={flag} tone={TONES[flag]} label={strings.dossiers.flags[flag]} />);
