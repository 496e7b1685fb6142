import { SETTLE_MIN } from '../heat';
import { waitCost } from './cost';
import { canUse, OFF, type Oven, type OvenDraft } from './draft';
import { freeFor, HELD, occupy, type Shelves } from './shelves';
import type { Tray } from './trays';
import { earliestStartMin, isPressed } from './underway';

// A quick, rough finish of a draft: each dish in turn takes the cheapest shelf
// going, and the dial moves only when no more dishes suit it. It bends the
// rules, which is safe because it only decides what the search tries first.

interface Sketch {
  oven: Oven;
  shelves: Shelves;
  /** `OFF` suits any dish. */
  tempC: number;
  /** The hot end of an open turn-up, which lasts until `turnUpMin`. */
  hotC: number;
  turnUpMin: number;
}

function sketchOf({
  oven,
  shelves,
  tempC,
  emptyMin,
  openTurnUp,
}: OvenDraft): Sketch {
  if (!openTurnUp) {
    return { oven, shelves: shelves.slice(), tempC, hotC: OFF, turnUpMin: 0 };
  }
  const turnUpMin = emptyMin + SETTLE_MIN;
  // Free the riders' shelves, then take them again until a likely start.
  const released = shelves.slice();
  while (released[oven.room - 1] === HELD) {
    released.pop();
    released.unshift(0);
  }
  openTurnUp.riders.forEach(({ tray: { dish }, endMin }) =>
    occupy(
      released,
      dish.space,
      Math.max(turnUpMin + SETTLE_MIN, endMin + dish.cookMin),
    ),
  );
  return {
    oven,
    shelves: released,
    tempC: openTurnUp.fromC,
    hotC: tempC,
    turnUpMin,
  };
}

function slotIn(sketch: Sketch, { dish, settings }: Tray) {
  const { oven, turnUpMin } = sketch;
  const freeMin = freeFor(dish, sketch.shelves);
  let endMin = freeMin > dish.restMin ? freeMin : dish.restMin;
  const cool = settings.get(sketch.tempC === OFF ? dish.tempC : sketch.tempC);
  const hot =
    endMin < turnUpMin && !(cool && dish.isMeat)
      ? settings.get(sketch.hotC)
      : undefined;
  // A dish that suits both rides the turn-up, and pays for the further one.
  const setting = hot && (!cool || hot.cost > cool.cost) ? hot : cool;
  if (!setting) {
    return null;
  }
  if (!hot && endMin < turnUpMin) {
    endMin = turnUpMin;
  }
  const startMin =
    endMin + (hot && cool ? (hot.cookMin + cool.cookMin) / 2 : setting.cookMin);
  return {
    sketch,
    startMin,
    cost: setting.cost + waitCost(dish, endMin),
    lateMin: isPressed(oven)
      ? Math.max(
          0,
          startMin - earliestStartMin(oven, dish, (cool ?? setting).tempC),
        )
      : 0,
    needsHotOven: !cool,
  };
}

function cheapestSlot(sketches: Sketch[], tray: Tray) {
  let best = null;
  for (let i = 0; i < sketches.length; i++) {
    const sketch = sketches[i]!;
    const slot = canUse(tray, sketch.oven) ? slotIn(sketch, tray) : null;
    if (
      slot &&
      (!best || (slot.lateMin - best.lateMin || slot.cost - best.cost) < 0)
    ) {
      best = slot;
    }
  }
  return best;
}

const emptyMinOf = ({ shelves }: Sketch) => shelves[shelves.length - 1]!;

/** Sets the oven that empties first to a dish's own temperature. */
function moveDialFor(tray: Tray, sketches: Sketch[]) {
  const sketch = sketches
    .filter(({ oven }) => canUse(tray, oven))
    .reduce((a, b) => (emptyMinOf(b) < emptyMinOf(a) ? b : a));
  occupy(sketch.shelves, sketch.oven.room, emptyMinOf(sketch) + SETTLE_MIN);
  sketch.tempC = tray.dish.tempC;
}

/** The half-shelf minutes that are used before they are vacated. */
const overbookedMin = ({ oven, shelves }: Sketch) =>
  isPressed(oven)
    ? shelves.reduce(
        (sum, freeMin, i) =>
          sum +
          Math.max(
            0,
            freeMin - Math.max(0, oven.vacatedMin[oven.room - 1 - i]!),
          ),
        0,
      )
    : 0;

/** What the trays would cost, and by how many minutes in all they would overrun the time left. */
export function dryRun(ovens: OvenDraft[], trays: Tray[]) {
  const sketches = ovens.map(sketchOf);
  let cost = 0;
  let lateMin = 0;
  let queue = trays;
  while (queue.length > 0) {
    const unsuited: Tray[] = [];
    for (let i = 0; i < queue.length; i++) {
      const tray = queue[i]!;
      if (tray.dish.alreadyIn) {
        cost += waitCost(tray.dish, tray.leastEndMin);
        continue;
      }
      const slot = cheapestSlot(sketches, tray);
      if (!slot) {
        unsuited.push(tray);
        continue;
      }
      const { sketch, startMin } = slot;
      occupy(sketch.shelves, tray.dish.space, startMin);
      if (slot.needsHotOven) {
        sketch.turnUpMin = Math.max(sketch.turnUpMin, startMin + SETTLE_MIN);
      }
      cost += slot.cost;
      lateMin += slot.lateMin;
    }
    if (unsuited[0]) {
      moveDialFor(unsuited[0], sketches);
    }
    queue = unsuited;
  }
  return {
    cost,
    lateMin: sketches.reduce(
      (sum, sketch) => sum + overbookedMin(sketch),
      lateMin,
    ),
  };
}
