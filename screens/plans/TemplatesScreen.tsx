import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import { OCCASION_TILES } from '../../components/tiles';
import { DISH_LIBRARY } from '../../core/data/dishLibrary';
import { TEMPLATES, type Template } from '../../core/data/templates';
import { count, dotted } from '../../core/format/words';
import { usePlans } from '../../hooks/usePlans';
import type { ScreenProps } from '../../navigation/routes';

export default function TemplatesScreen({
  navigation,
}: ScreenProps<'Templates'>) {
  const { createFromTemplate } = usePlans();

  function choose(template: Template) {
    // A second tap can land while the next screen slides in.
    const planId = navigation.isFocused() && createFromTemplate(template);
    if (planId) {
      navigation.replace('Plan', { planId });
    }
  }

  return (
    <Screen header={<Header title="Templates" />}>
      <Page>
        <AppText tone="muted">
          Each is a whole meal, already fitted into your oven. Change anything
          you like.
        </AppText>
        {Object.values(TEMPLATES).map(template => (
          <Card key={template.name}>
            <Pressable
              role="button"
              onPress={() => choose(template)}
              className="gap-3 p-4 active:opacity-60"
            >
              <View className="flex-row items-center gap-3">
                <IconTile {...OCCASION_TILES[template.occasion]} />
                <View className="flex-1">
                  <AppText variant="heading">{template.name}</AppText>
                  <AppText variant="small" tone="muted">
                    {dotted(
                      count(template.dishes.length, 'dish', 'dishes'),
                      count(template.guests, 'guest'),
                    )}
                  </AppText>
                </View>
              </View>
              <AppText variant="small">
                {dotted(
                  ...template.dishes.map(key => DISH_LIBRARY[key].dish.name),
                )}
              </AppText>
            </Pressable>
          </Card>
        ))}
      </Page>
    </Screen>
  );
}
