import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

/** Behind a swipe, and in each plan's menu too. */
export const PLAN_ACTIONS = [
  { action: 'clone', label: 'Clone', glyph: Copy, tint: 'good' },
  { action: 'share', label: 'Share', glyph: Share, tint: 'info' },
  { action: 'delete', label: 'Delete', glyph: Trash, tint: 'danger' },
] as const;

export type PlanAction = (typeof PLAN_ACTIONS)[number]['action'] | 'menu';
