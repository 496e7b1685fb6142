import type { Settings } from '../records/settings';

/** How the cook likes figures shown. */
export interface Display extends Pick<
  Settings,
  'tempUnit' | 'weightUnit' | 'showGasMark'
> {
  uses24Hour: boolean;
}
