import { useState } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Sheet, { type Closable } from '../../components/Sheet';
import Working from '../../components/Working';
import { describeNoFit } from '../../core/oven/describeProposal';
import type { Dish } from '../../core/records/dish';
import { useOvenEdits } from '../../hooks/useOvenEdits';
import { useOvenProposal } from '../../hooks/useOvenProposal';
import LongWaits from './LongWaits';
import ProposedChanges from './ProposedChanges';

export default function ProposalSheet({ onClose }: Closable) {
  const [airFried, setAirFried] = useState<Dish | null>(null);
  const proposal = useOvenProposal(airFried);
  const { apply } = useOvenEdits();
  const sorted = proposal?.sorted;

  return (
    <Sheet
      title="Sort out my oven"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label="Cancel"
            onPress={onClose}
            className="grow"
          />
          {sorted?.verdict === 'works' && (
            <Button
              label="Apply"
              onPress={() => apply(sorted.meal) && onClose()}
              className="grow"
            />
          )}
        </ButtonRow>
      }
    >
      {!proposal && <Working label="Fitting it all in…" />}
      {proposal && !sorted && (
        <Banner
          tint="danger"
          title="It doesn't fit."
          body={describeNoFit(proposal.basis)}
        />
      )}
      {proposal && sorted && (
        <>
          <LongWaits
            sorted={sorted}
            remedy={proposal.remedy}
            onAirFry={setAirFried}
          />
          {sorted.verdict === 'works' && (
            <ProposedChanges proposed={sorted.schedule} />
          )}
        </>
      )}
    </Sheet>
  );
}
