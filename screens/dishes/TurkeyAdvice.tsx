import Info from 'lucide-react-native/icons/info';
import Banner from '../../components/Banner';
import { BIG_TURKEY } from '../../core/data/meats';
import { turkeyAdviceMin } from '../../core/plans/portions';
import type { DishFormProps } from '../../hooks/useDishForm';
import { usePlan } from '../../hooks/usePlan';

export default function TurkeyAdvice({ form }: DishFormProps) {
  const { words } = usePlan();
  const moreMin = turkeyAdviceMin(form.dish);
  return (
    moreMin > 0 && (
      <Banner
        tint="info"
        icon={Info}
        title="A big bird."
        body={`From ${words.weight(BIG_TURKEY.fromKg)}, British Turkey advises ${BIG_TURKEY.extraMin} minutes more.`}
        actions={[
          {
            label: `Add ${moreMin} min`,
            onPress: () => form.set({ extraMin: form.dish.extraMin + moreMin }),
          },
        ]}
      />
    )
  );
}
