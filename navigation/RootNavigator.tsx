import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAlertDestination } from '../hooks/useAlertDestination';
import CookingScreen from '../screens/cooking/CookingScreen';
import DishScreen from '../screens/dishes/DishScreen';
import LibraryScreen from '../screens/dishes/LibraryScreen';
import NewPlanScreen from '../screens/plan/NewPlanScreen';
import PlanDetailsScreen from '../screens/plan/PlanDetailsScreen';
import PlanScreen from '../screens/plan/PlanScreen';
import PlansScreen from '../screens/plans/PlansScreen';
import TemplatesScreen from '../screens/plans/TemplatesScreen';
import RulesScreen from '../screens/settings/RulesScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import ShoppingScreen from '../screens/shopping/ShoppingScreen';
import TimelineScreen from '../screens/timeline/TimelineScreen';
import { useColors } from '../theme/tones';
import PlanScope from './PlanScope';
import type { PlanParams, Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

const inPlan = ({
  route,
  children,
}: {
  route: { params: PlanParams };
  children: ReactElement;
}) => <PlanScope planId={route.params.planId}>{children}</PlanScope>;

const cookingStack = (planId: string) => ({
  routes: [
    { name: 'Plans' },
    { name: 'Plan', params: { planId } },
    { name: 'Cooking', params: { planId } },
  ],
});

export default function RootNavigator() {
  const navigation = useNavigationContainerRef<Routes>();
  const { cookingPlanId, tapped } = useAlertDestination();
  const [isReady, setReady] = useState(false);
  const animation = useReducedMotion() ? 'none' : 'default';
  const { page } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [page],
  );

  const openPlan = useEffectEvent(({ planId }: PlanParams) =>
    planId === cookingPlanId
      ? navigation.navigate('Cooking', { planId }, { pop: true })
      : navigation.navigate('Plan', { planId }),
  );
  useEffect(() => {
    if (isReady && tapped) {
      openPlan(tapped);
    }
  }, [isReady, tapped]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      initialState={cookingPlanId ? cookingStack(cookingPlanId) : undefined}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="NewPlan" component={NewPlanScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} layout={inPlan} />
        <Stack.Screen
          name="PlanDetails"
          component={PlanDetailsScreen}
          layout={inPlan}
        />
        <Stack.Screen
          name="Library"
          component={LibraryScreen}
          layout={inPlan}
        />
        <Stack.Screen name="Dish" component={DishScreen} layout={inPlan} />
        <Stack.Screen
          name="Timeline"
          component={TimelineScreen}
          layout={inPlan}
          // A drag across the chart scrolls it, and must not go back.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="Cooking"
          component={CookingScreen}
          layout={inPlan}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="Shopping"
          component={ShoppingScreen}
          layout={inPlan}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
