import type { Recipe } from '../oven/heat';
import type { OvenNeeds } from '../oven/needs';
import type { Dish } from '../records/dish';
import type { Meal } from '../records/meal';
import type { StepKind } from '../records/step';

// Times are epoch milliseconds. A `tempC` is the figure on the dial.

export interface Period {
  from: number;
  to: number;
}

export interface TimedDish {
  dish: Dish;
  recipe: Recipe;
  needs: OvenNeeds;
  /** Null in the air fryer and on the hob. */
  oven: number | null;
  /** As it goes in. Null on the hob. */
  tempC: number | null;
  cookMin: number;
  /** Whether it stays in while its oven is turned up. */
  ridesTurnUp: boolean;
  /** Worked back from serving, whatever has really happened. */
  planned: Period;
  stage: 'to_cook' | 'in' | 'out';
  /** When it really went in and came out, or else as planned. */
  startAt: number;
  endAt: number;
  /** When it will have had its cooking time. */
  readyAt: number;
}

export interface ScheduledTurnUp {
  stepId: string;
  oven: number;
  tempC: number;
  plannedAt: number;
  isDone: boolean;
  /** When it was really done, or else as planned. */
  at: number;
}

export interface PlannedStep {
  id: string;
  kind: StepKind;
  at: number;
  /** The dish that it belongs to. Oven steps and serving belong to the plan. */
  timed: TimedDish | null;
  tempC: number | null;
  /** The cook's words, for a dish's own step. */
  text: string | null;
  optional?: boolean;
  ovenChange?: {
    turn: 'on' | 'up' | 'down';
    /** The first dish that needs the new temperature. */
    neededBy: TimedDish;
    /** The dishes that have to come out first. */
    after: TimedDish[];
    /** The dishes that will still be in, wanting another temperature. */
    clashesWith: TimedDish[];
    isTurnUp?: boolean;
  };
}

export interface ScheduledStep extends PlannedStep {
  state: 'pending' | 'done' | 'skipped';
  snoozedUntil: number | null;
  /** Set on the copies in `Schedule.checks`. */
  isCheck?: boolean;
}

export interface Schedule {
  meal: Meal;
  serveAt: number;
  /** What `serveAt` adds to the plan's own lateness so that no dish is short. */
  shortfall: { minutes: number; dish: Dish } | null;
  dishes: TimedDish[];
  /** In the order that the cook does them. */
  steps: ScheduledStep[];
  /**
   * For each dish that is planned to stay in past its time: its removal and
   * foil steps again, at their true times.
   */
  checks: ScheduledStep[];
  turnUp: ScheduledTurnUp | null;
}
