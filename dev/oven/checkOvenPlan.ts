import type {
  OvenDish,
  OvenMenu,
  OvenPlan,
  Placement,
} from '../../core/oven/planner/types';

// A second opinion on the planner, so it shares nothing with it but types. It
// cooks the plan minute by minute. Times count down to serving, and "minute m"
// is the one that begins m minutes before it.

const SETTLE = 5;
const PREHEAT = 15;
const STEP = 5;

interface Cooked extends Placement {
  label: string;
  dish: OvenDish;
  outAt: number;
  /** When the schedule will show it going in. */
  dueInAt: number;
  /** When it takes its shelf, which is earlier for some dishes already in. */
  inAt: number;
  /** The turn-up, if it is inside for it. */
  ride: OvenPlan['turnUp'];
}

/** The messages of the rules that are broken. */
const broken = (label: string, rules: [isBroken: boolean, message: string][]) =>
  rules
    .filter(([isBroken]) => isBroken)
    .map(([, message]) => `${label} ${message}`);

const isInSteps = (minutes: number) => minutes >= 0 && minutes % STEP === 0;

function layOut(menu: OvenMenu, plan: OvenPlan): Cooked[] {
  const { turnUp } = plan;
  return plan.placements.map((placement, i) => {
    const dish = menu.dishes[i]!;
    const outAt = dish.restMin + placement.waitMin;
    const dueInAt = outAt + placement.cookMin;
    const inAt = dish.alreadyIn
      ? dish.alreadyIn.startMin + plan.delayMin
      : dueInAt;
    const rides =
      turnUp?.oven === placement.oven &&
      inAt > turnUp.beforeServingMin &&
      outAt < turnUp.beforeServingMin;
    return {
      ...placement,
      label: `dish ${i}`,
      dish,
      outAt,
      dueInAt,
      inAt,
      ride: rides ? turnUp : null,
    };
  });
}

function isDone({ dish, tempC, ride }: Cooked, inAt: number, outAt: number) {
  let heat = 0;
  for (let minute = inAt; minute > outAt; minute--) {
    heat +=
      ride && minute <= ride.beforeServingMin - SETTLE ? ride.tempC : tempC;
  }
  return heat >= dish.cookMin * dish.tempC;
}

function dishFaults(cooked: Cooked, menu: OvenMenu) {
  const { dish, tempC, cookMin, dueInAt, outAt, ride } = cooked;
  const isAsWritten = tempC === dish.tempC && !ride;
  return broken(cooked.label, [
    [
      menu.ovens[cooked.oven] === undefined,
      'is in an oven that does not exist',
    ],
    [!isInSteps(cooked.waitMin), 'has a wait that is not in steps of 5'],
    [
      tempC !== dish.tempC && (tempC < dish.minTempC || tempC > dish.maxTempC),
      'goes in outside its range',
    ],
    [!!ride && ride.tempC > dish.maxTempC, 'is turned up beyond its range'],
    [
      !!ride && ride.tempC <= tempC,
      'is inside for a turn-up that is not upward',
    ],
    [
      !!ride && dueInAt <= ride.beforeServingMin,
      'rides a turn-up that comes before it is due in',
    ],
    [!isDone(cooked, dueInAt, outAt), 'is short of heat'],
    [isDone(cooked, dueInAt - STEP, outAt), 'has 5 minutes to spare'],
    [isAsWritten && cookMin !== dish.cookMin, 'does not keep its own time'],
    [
      !isAsWritten && !isInSteps(cookMin),
      'has a new time that is not in steps of 5',
    ],
  ]);
}

function meatFaults(
  { label, dish, oven, tempC, ride }: Cooked,
  meats: Cooked[],
) {
  const isChosen = !dish.alreadyIn;
  const suitsAMeat = meats.some(
    meat => meat.oven === oven && meat.dish.tempC === tempC,
  );
  return broken(label, [
    [!!ride, 'is meat, and inside at the turn-up'],
    [
      isChosen && tempC > dish.tempC,
      'is meat, and hotter than its own temperature',
    ],
    [
      isChosen && !suitsAMeat,
      'is meat, and not at the temperature of any meat in its oven',
    ],
  ]);
}

/** Whether a dish already in would be done a step sooner, on a time that the schedule can show. */
function couldComeOutSooner(cooked: Cooked) {
  const { dish, tempC, inAt, ride } = cooked;
  const outAt = cooked.outAt + STEP;
  const isAsWritten =
    tempC === dish.tempC && outAt >= (ride?.beforeServingMin ?? 0);
  const oddMin = isAsWritten ? 0 : (inAt - outAt) % STEP;
  return isDone(cooked, inAt - oddMin, outAt);
}

function startFaults(cooked: Cooked, now: number) {
  const { alreadyIn } = cooked.dish;
  return broken(
    cooked.label,
    alreadyIn
      ? [
          [cooked.oven !== alreadyIn.oven, 'is already in another oven'],
          [
            cooked.tempC !== alreadyIn.tempC,
            'is already in at another temperature',
          ],
          [
            cooked.dueInAt > cooked.inAt,
            'counts on time from before it went in',
          ],
          [couldComeOutSooner(cooked), 'is left in after it is done'],
        ]
      : [[cooked.inAt > now, 'goes in before now']],
  );
}

/** Runs one oven from its first dish to serving, as a cook following the plan would. */
function ovenFaults(
  oven: number,
  room: number,
  dishes: Cooked[],
  plan: OvenPlan,
  now: number,
) {
  const turnUp = plan.turnUp?.oven === oven ? plan.turnUp : null;
  const isTurnedUp = (minute: number) =>
    !!turnUp && minute <= turnUp.beforeServingMin;
  const underway = dishes.filter(({ dish }) => dish.alreadyIn);
  const warmAt = underway.length > 0 ? now : now - PREHEAT;
  // For each temperature, the moment when the dial was last needed there.
  // Nobody can have moved it before now.
  const heldUntil = new Map(underway.map(({ tempC }) => [tempC, now]));
  const faults: string[] = [];

  for (
    let minute = Math.max(0, ...dishes.map(each => each.inAt));
    minute > 0;
    minute--
  ) {
    const inside = dishes.filter(
      each => each.inAt >= minute && each.outAt < minute,
    );
    const temps = new Set(
      inside.map(({ ride, tempC }) =>
        ride && isTurnedUp(minute) ? ride.tempC : tempC,
      ),
    );
    // Dishes already in may clash with or crowd each other, but nothing may join them while they do.
    const planned = inside.filter(({ dish }) => !dish.alreadyIn);
    const goingIn = planned.find(each => each.inAt === minute);
    if (planned.length > 0) {
      faults.push(
        ...broken(`oven ${oven}`, [
          [temps.size > 1, 'is at two temperatures at once'],
          [
            inside.reduce((sum, { dish }) => sum + dish.space, 0) > room,
            'is overfull',
          ],
          [
            !!turnUp && isTurnedUp(minute) && !temps.has(turnUp.tempC),
            'changes again after its turn-up',
          ],
        ]),
      );
    }
    if (goingIn) {
      const isSettling = [...heldUntil].some(
        ([tempC, until]) => tempC !== goingIn.tempC && until - minute < SETTLE,
      );
      faults.push(
        ...broken(goingIn.label, [
          [isSettling, 'goes in before the oven has settled'],
          [minute > warmAt, 'goes in before the oven has preheated'],
        ]),
      );
    }
    temps.forEach(tempC => heldUntil.set(tempC, Math.min(now, minute - 1)));
  }
  return [...new Set(faults)];
}

function costOf({ dish, waitMin, tempC, ride }: Cooked) {
  let cost = 0;
  for (let minute = 1; minute <= waitMin; minute++) {
    cost += minute > dish.maxWaitMin ? 5 : 1;
  }
  const gaps = [tempC, ride?.tempC ?? tempC].map(each =>
    Math.abs(each - dish.tempC),
  );
  return cost + (Math.max(...gaps) * 5) / 10;
}

/** Everything that is wrong with a plan. A plan that works has no faults. */
export function checkOvenPlan(menu: OvenMenu, plan: OvenPlan): string[] {
  if (plan.placements.length !== menu.dishes.length) {
    return ['the plan does not place each dish once'];
  }
  const { turnUp, delayMin } = plan;
  const now = (menu.timeLeftMin ?? Infinity) + delayMin;
  const all = layOut(menu, plan);
  const meats = all.filter(({ dish }) => dish.isMeat);
  const cost = all.reduce((sum, each) => sum + costOf(each), 0);
  return [
    ...all.flatMap(each => [
      ...dishFaults(each, menu),
      ...startFaults(each, now),
    ]),
    ...meats.flatMap(meat => meatFaults(meat, meats)),
    ...menu.ovens.flatMap((room, oven) =>
      ovenFaults(
        oven,
        room,
        all.filter(each => each.oven === oven),
        plan,
        now,
      ),
    ),
    ...broken('the plan', [
      [
        !!turnUp && all.every(each => !each.ride),
        'has a turn-up with nothing inside',
      ],
      [!!turnUp && turnUp.beforeServingMin > now, 'has a turn-up before now'],
      [!isInSteps(delayMin), 'has a delay that is not in steps of 5'],
      [
        delayMin > 0 && menu.timeLeftMin === undefined,
        'delays a dinner that has no time limit',
      ],
      [plan.cost !== cost, `costs ${cost}, not ${plan.cost}`],
    ]),
  ];
}
