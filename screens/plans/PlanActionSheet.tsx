import ConfirmSheet from '../../components/ConfirmSheet';
import MenuSheet from '../../components/MenuSheet';
import { usePlan } from '../../hooks/usePlan';
import { usePlans } from '../../hooks/usePlans';
import ExportSheet from '../sharing/ExportSheet';
import { PLAN_ACTIONS, type PlanAction } from './planActions';

interface PlanActionSheetProps {
  action: PlanAction;
  onAction: (action: PlanAction) => void;
  onClose: () => void;
}

export default function PlanActionSheet({
  action,
  onAction,
  onClose,
}: PlanActionSheetProps) {
  const { meal, plan } = usePlan();
  const { remove } = usePlans();

  if (action === 'share') {
    return <ExportSheet onClose={onClose} />;
  }
  if (action === 'delete') {
    return (
      <ConfirmSheet
        isDestructive
        title={`Delete ${plan.name}?`}
        message="Its dishes and shopping list go with it. This can't be undone."
        confirm={{ label: 'Delete', onPress: () => remove(meal) }}
        onClose={onClose}
      />
    );
  }
  return (
    <MenuSheet
      title={plan.name}
      items={PLAN_ACTIONS.map(item => ({
        ...item,
        onPress: () => onAction(item.action),
      }))}
      onClose={onClose}
    />
  );
}
