import { fileName } from '../core/exports/fileName';
import { menuCsv } from '../core/exports/menuCsv';
import { scheduleText, shoppingText } from '../core/exports/texts';
import { share } from '../store/actions/fileActions';
import { usePlan } from './usePlan';
import { useAppDispatch } from './useStore';

export function useSharing() {
  const dispatch = useAppDispatch();
  const { words, schedule, meal, plan } = usePlan();
  const { tempUnit, weightUnit } = words.display;
  const shareText = (text: string) =>
    dispatch(share(sharer => sharer.shareText(plan.name, text)));
  return {
    shareMenu: () =>
      dispatch(
        share(sharer =>
          sharer.shareFile({
            name: fileName(plan.name, 'csv'),
            mimeType: 'text/csv',
            content: menuCsv(schedule, tempUnit),
          }),
        ),
      ),
    shareSchedule: () => shareText(scheduleText(words)),
    shareShopping: () => shareText(shoppingText(meal, weightUnit)),
  };
}
