import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import Banner from '../../components/Banner';
import { groupBy } from '../../core/collections';
import { sentences } from '../../core/format/words';
import { describeProblem } from '../../core/oven/describeProblem';
import {
  describeLongWaits,
  describeTooSmall,
} from '../../core/oven/describeProposal';
import { meatsOutTooLong } from '../../core/oven/outTooLong';
import { ovenProblems } from '../../core/oven/problems';
import { isSorted } from '../../core/oven/sortOven';
import type { Wording } from '../../core/schedule/wording';
import { useOvenEdits } from '../../hooks/useOvenEdits';
import { usePlan } from '../../hooks/usePlan';
import ProposalSheet from './ProposalSheet';

/** The first problem of each kind is enough to say why the oven needs sorting. */
function warnings(words: Wording) {
  const { schedule } = words;
  const problems = [
    ...groupBy(ovenProblems(schedule), problem => problem.kind).values(),
  ];
  const isUnsafe = meatsOutTooLong(schedule).length > 0;
  return [
    ...problems.map(([first]) => describeProblem(first, words)),
    ...(isUnsafe ? [{ title: describeTooSmall(schedule) }] : []),
  ];
}

interface OvenBannerProps {
  /** Says nothing of a plan that works, unless it has only just been sorted. */
  isQuiet?: boolean;
}

export default function OvenBanner({ isQuiet }: OvenBannerProps) {
  const { plan, schedule, words } = usePlan();
  const { undoApply, reset } = useOvenEdits();
  const [isProposing, setProposing] = useState(false);
  const [warning, ...more] = useMemo(() => warnings(words), [words]);
  const propose = () => setProposing(true);

  function banner() {
    if (warning) {
      return (
        <Banner
          tint="warning"
          {...warning}
          more={more}
          actions={[{ label: 'Sort out my oven', onPress: propose }]}
        />
      );
    }
    // Resetting would change the temperature on record for a dish that is already in.
    const canReset =
      !isQuiet &&
      isSorted(schedule) &&
      schedule.dishes.every(timed => timed.stage === 'to_cook');
    const actions = undoApply
      ? [{ label: 'Undo', onPress: undoApply }]
      : [
          { label: 'Sort again', onPress: propose },
          { label: 'Reset', onPress: reset },
        ];
    return (
      (undoApply || canReset) && (
        <Banner
          tint="good"
          icon={CircleCheck}
          title="Your oven is sorted."
          body={sentences('Everything fits.', ...describeLongWaits(schedule))}
          actions={actions}
        />
      )
    );
  }

  return (
    plan.status !== 'finished' && (
      <>
        {banner()}
        {isProposing && <ProposalSheet onClose={() => setProposing(false)} />}
      </>
    )
  );
}
