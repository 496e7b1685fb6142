import Banner from '../../components/Banner';
import Working from '../../components/Working';
import { sentences } from '../../core/format/words';
import {
  describeLongWaits,
  describeRemedy,
  describeTooSmall,
} from '../../core/oven/describeProposal';
import type { SortedMeal } from '../../core/oven/sortOven';
import type { Dish } from '../../core/records/dish';
import type { Proposal } from '../../hooks/useOvenProposal';

interface LongWaitsProps extends Pick<Proposal, 'remedy'> {
  sorted: SortedMeal;
  onAirFry: (dish: Dish) => void;
}

export default function LongWaits({
  sorted: { verdict, schedule },
  remedy,
  onAirFry,
}: LongWaitsProps) {
  const longWaits = describeLongWaits(schedule);
  if (verdict === 'works' && longWaits.length === 0) {
    return null;
  }
  const found = remedy === 'looking' ? null : remedy;
  const message =
    verdict === 'works'
      ? ({
          tint: 'warning',
          title: "It fits, but it's a squeeze.",
          body: sentences(...longWaits),
        } as const)
      : ({
          tint: 'danger',
          title: 'The oven is too small for this menu.',
          body: describeTooSmall(schedule),
        } as const);

  return (
    <>
      <Banner
        {...message}
        more={found ? [{ title: describeRemedy(found) }] : []}
        actions={
          found?.fitsAirFryer
            ? [
                {
                  label: 'Use the air fryer',
                  onPress: () => onAirFry(found.dish),
                },
              ]
            : []
        }
      />
      {remedy === 'looking' && (
        <Working label="Looking for what would help most…" />
      )}
    </>
  );
}
