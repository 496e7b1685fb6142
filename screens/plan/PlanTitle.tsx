import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import AppText, { nameVariant } from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { formatOvens, OCCASION_LABELS } from '../../core/format/labels';
import { count, dotted } from '../../core/format/words';
import { usePlan } from '../../hooks/usePlan';
import { useStack } from '../../navigation/routes';

export default function PlanTitle() {
  const navigation = useStack();
  const { plan } = usePlan();
  return (
    <View>
      <View className="flex-row items-center">
        <AppText
          role="heading"
          variant={nameVariant(plan.name)}
          className="shrink"
        >
          {plan.name}
        </AppText>
        <IconButton
          variant="bare"
          tone="muted"
          icon={Pencil}
          label="Edit plan details"
          onPress={() =>
            navigation.navigate('PlanDetails', { planId: plan.id })
          }
        />
      </View>
      <AppText variant="small" tone="muted">
        {dotted(
          OCCASION_LABELS[plan.occasion],
          count(plan.guests, 'guest'),
          formatOvens(plan.ovens),
        )}
      </AppText>
    </View>
  );
}
