import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LibraryKey } from '../core/data/dishLibrary';

export interface PlanParams {
  planId: string;
}

export type Routes = {
  Plans: undefined;
  Templates: undefined;
  NewPlan: undefined;
  Settings: undefined;
  Rules: undefined;
  Plan: PlanParams;
  PlanDetails: PlanParams;
  Library: PlanParams;
  /** A dish of the plan, one from the library, or else a new one of the cook's own. */
  Dish: PlanParams & {
    dishId?: string;
    libraryKey?: LibraryKey;
    name?: string;
  };
  Timeline: PlanParams & { asList?: boolean };
  Cooking: PlanParams;
  Shopping: PlanParams;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useStack = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
