import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Page from '../../components/Page';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import TextButton from '../../components/TextButton';
import { count, dotted } from '../../core/format/words';
import type { ShoppingLine } from '../../core/shopping/shoppingList';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { usePlan } from '../../hooks/usePlan';
import { useSharing } from '../../hooks/useSharing';
import { useShoppingEdits } from '../../hooks/useShoppingEdits';
import { useShoppingList } from '../../hooks/useShoppingList';
import ItemRow from './ItemRow';
import ItemSheet from './ItemSheet';

export default function ShoppingScreen() {
  const { plan } = usePlan();
  const { lines, aisles, removedCount } = useShoppingList();
  const { newLine, save, putBackRemoved } = useShoppingEdits();
  const { shareShopping } = useSharing();
  const [editing, setEditing] = useState<ShoppingLine | null>(null);
  const shownAisles = useFirstScreenful(aisles, 2);
  const tickedCount = lines.filter(line => line.item.checked).length;

  return (
    <Screen
      header={<Header title="Shopping list" />}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon={Plus}
            label="Add item"
            onPress={() => setEditing(newLine())}
            className="grow"
          />
          {lines.length > 0 && (
            <Button
              icon={Share}
              label="Share"
              onPress={shareShopping}
              className="grow"
            />
          )}
        </ButtonRow>
      }
    >
      <Page>
        {lines.length === 0 ? (
          <EmptyState
            glyph={ShoppingBasket}
            tint="good"
            title="Nothing to buy"
            message="Add dishes to the plan and their ingredients show here."
          />
        ) : (
          <AppText tone="muted">
            {dotted(
              `For ${count(plan.guests, 'guest')}`,
              `${tickedCount} of ${lines.length} in the basket`,
            )}
          </AppText>
        )}
        {shownAisles.map(({ aisle, lines: inAisle }) => (
          <Section key={aisle} title={aisle}>
            <RowGroup>
              {inAisle.map(line => (
                <ItemRow
                  key={line.item.id}
                  line={line}
                  onSave={save}
                  onEdit={setEditing}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        {removedCount > 0 && (
          <TextButton
            label={`Put back ${count(removedCount, 'removed item')}`}
            onPress={putBackRemoved}
          />
        )}
      </Page>
      {editing && <ItemSheet line={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
