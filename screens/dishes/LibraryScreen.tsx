import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import AppText from '../../components/AppText';
import DeadEnd from '../../components/DeadEnd';
import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import Page from '../../components/Page';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import TextBox from '../../components/TextBox';
import { groupBy } from '../../core/collections';
import { DISH_LIBRARY } from '../../core/data/dishLibrary';
import { CATEGORY_LABELS } from '../../core/format/labels';
import { capitalise } from '../../core/format/words';
import { isFull, PLAN_IS_FULL } from '../../core/plans/editDishes';
import { searchLibrary } from '../../core/plans/searchLibrary';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { usePlan } from '../../hooks/usePlan';
import type { ScreenProps } from '../../navigation/routes';
import LibraryRow from './LibraryRow';

export default function LibraryScreen({
  navigation,
  route: { params },
}: ScreenProps<'Library'>) {
  const { meal } = usePlan();
  const [query, setQuery] = useState('');
  const name = capitalise(query.trim());
  const byCategory = groupBy(
    searchLibrary(query),
    key => DISH_LIBRARY[key].dish.category,
  );
  const groups = useFirstScreenful([...byCategory], 1);

  if (isFull(meal)) {
    return (
      <DeadEnd
        title="This plan is full"
        message={PLAN_IS_FULL}
        wayOn={{ label: 'Back to the plan', onPress: navigation.goBack }}
      />
    );
  }
  return (
    <Screen header={<Header title="Add dish" />}>
      <Page>
        <TextBox
          aria-label="Search dishes"
          placeholder="Search dishes"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
        <RowGroup>
          <Row
            title="A dish of your own"
            detail="With its own time and temperature"
            leading={<IconTile glyph={Pencil} tint="accent" />}
            onPress={() => navigation.navigate('Dish', { ...params, name })}
          />
        </RowGroup>
        {groups.length === 0 && (
          <AppText tone="muted">
            Nothing here is called “{name}”. Add it as a dish of your own.
          </AppText>
        )}
        {groups.map(([category, keys]) => (
          <Section key={category} title={CATEGORY_LABELS[category]}>
            <RowGroup>
              {keys.map(libraryKey => (
                <LibraryRow key={libraryKey} libraryKey={libraryKey} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </Page>
    </Screen>
  );
}
