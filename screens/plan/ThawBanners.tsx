import Snowflake from 'lucide-react-native/icons/snowflake';
import Banner from '../../components/Banner';
import {
  describeMissedThaw,
  describeThaw,
  thawTimes,
} from '../../core/plans/thawing';
import { MINUTE } from '../../core/time';
import { useNow } from '../../hooks/useNow';
import { usePlan } from '../../hooks/usePlan';
import { usePlanEdits } from '../../hooks/usePlanEdits';

export default function ThawBanners() {
  const { schedule, words } = usePlan();
  const { markThawed } = usePlanEdits();
  const now = useNow(MINUTE);
  const { uses24Hour } = words.display;

  return thawTimes(schedule).map(thaw =>
    thaw.at >= now ? (
      <Banner
        key={thaw.dish.id}
        tint="info"
        icon={Snowflake}
        title="Frozen."
        body={describeThaw(thaw, uses24Hour)}
      />
    ) : (
      <Banner
        key={thaw.dish.id}
        tint="danger"
        icon={Snowflake}
        title="The time to start thawing has passed."
        body={describeMissedThaw(thaw, uses24Hour)}
        actions={[
          { label: 'It went in on time', onPress: () => markThawed(thaw.dish) },
        ]}
      />
    ),
  );
}
