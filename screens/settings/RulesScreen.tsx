import { useState } from 'react';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import Page from '../../components/Page';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { DEFAULT_RULES } from '../../core/data/cookingRules';
import { cutName } from '../../core/format/labels';
import { formatTemp } from '../../core/format/temperature';
import { dotted } from '../../core/format/words';
import { ruleKey, type CookingRule } from '../../core/records/cookingRule';
import { describeRule } from '../../core/schedule/describeDish';
import { ruleFor } from '../../core/schedule/rules';
import { useDisplay } from '../../hooks/useDisplay';
import { useRules } from '../../hooks/useRules';
import RuleSheet from './RuleSheet';

export default function RulesScreen() {
  const { overrides } = useRules();
  const display = useDisplay();
  const [editing, setEditing] = useState<CookingRule | null>(null);
  const isOwn = (rule: CookingRule) => !DEFAULT_RULES.includes(rule);

  return (
    <Screen header={<Header title="Cooking rules" />}>
      <Page>
        <AppText tone="muted">
          Times and temperatures are for a conventional oven, and apply to every
          plan. A rest applies to dishes that you add from now on.
        </AppText>
        <RowGroup>
          {DEFAULT_RULES.map(cut => ruleFor(cut, overrides)).map(rule => (
            <Row
              key={ruleKey(rule)}
              title={dotted(cutName(rule), isOwn(rule) && 'your own')}
              tone={isOwn(rule) ? 'accent' : 'ink'}
              detail={dotted(
                describeRule(rule, display.weightUnit),
                formatTemp(rule.convTempC, display),
                `rest ${rule.restMin}`,
              )}
              onPress={() => setEditing(rule)}
            />
          ))}
        </RowGroup>
      </Page>
      {editing && (
        <RuleSheet
          rule={editing}
          isOwn={isOwn(editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
